import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest as FirebaseRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/v2/https';
import type * as z from 'zod';

import {
  callableRequestSchemas,
  FUNCTIONS_REGION,
  ServerError,
  type CallableName,
  type CallableRequest,
  type CallableResponses,
  type ServerErrorReason,
} from '@/domain/serverApi';

import { isAccountDeleted } from './accounts';
import type { ServerContext } from './serverContext';

export interface Caller {
  id: string;
  email: string;
  emailVerified: boolean;
  /** When the caller last entered their password, in epoch milliseconds. */
  signedInAt: number;
}

/** Refuses a request by throwing `ServerError`, whose message the app displays. */
export type CallableHandler<Name extends CallableName> = (
  context: ServerContext,
  caller: Caller,
  request: CallableRequest<Name>,
) => Promise<CallableResponses[Name]>;

const ERROR_CODES: Record<ServerErrorReason, FunctionsErrorCode> = {
  unavailable: 'unavailable',
  unauthenticated: 'unauthenticated',
  accountDeleted: 'permission-denied',
  recentSignInRequired: 'failed-precondition',
  invalidRequest: 'invalid-argument',
  permissionDenied: 'permission-denied',
  notFound: 'not-found',
  playerLimit: 'resource-exhausted',
  paidTierRequired: 'permission-denied',
  invalidReceipt: 'invalid-argument',
  emailNotVerified: 'failed-precondition',
  quotaExceeded: 'resource-exhausted',
  unsupportedCharacters: 'failed-precondition',
  mailRefused: 'failed-precondition',
};

async function authenticateCaller(
  context: ServerContext,
  { auth }: FirebaseRequest,
): Promise<Caller> {
  if (!auth) throw new ServerError('unauthenticated', 'Sign in to do this.');
  if (await isAccountDeleted(context.firestore, auth.uid)) {
    throw new ServerError('accountDeleted', 'This account has been deleted.');
  }
  return {
    id: auth.uid,
    email: auth.token.email ?? '',
    emailVerified: auth.token.email_verified === true,
    signedInAt: auth.token.auth_time * 1000,
  };
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown) {
  const schema: z.ZodType = callableRequestSchemas[name];
  const result = schema.safeParse(data, {
    // Applies to the checks for which the schema has no user-facing message of its own.
    error: () => 'Some of those details aren’t valid. Check them and try again.',
  });
  if (!result.success) throw new ServerError('invalidRequest', result.error.issues[0]!.message);
  return result.data as CallableRequest<Name>;
}

function toHttpsError(error: unknown): HttpsError {
  if (error instanceof ServerError) {
    return new HttpsError(ERROR_CODES[error.reason], error.message, { reason: error.reason });
  }
  logger.error('Unhandled error in a callable function', error);
  return new HttpsError('internal', 'Something went wrong on our side. Please try again.');
}

/** Wraps `handleRequest` with authentication, request validation and error translation. */
export function createCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  handleRequest: CallableHandler<Name>,
  options: CallableOptions = {},
) {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    try {
      const caller = await authenticateCaller(context, request);
      return await handleRequest(context, caller, parseRequest(name, request.data));
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
