import { FirebaseError } from 'firebase/app';
import * as z from 'zod';

import { ServerError, serverErrorReasonSchema } from '@/domain/serverApi';

import { AuthError, type AuthErrorReason } from '../authService';
import { createUnavailableError } from '../serverApi';

const AUTH_ERROR_REASONS: Partial<Record<string, AuthErrorReason>> = {
  'auth/network-request-failed': 'unavailable',
  'auth/timeout': 'unavailable',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'signedOut',
};

/** Returns the `AuthError` for a known Firebase Auth code, and any other `error` unchanged. */
export function toAuthError(error: unknown): unknown {
  const reason = error instanceof FirebaseError && AUTH_ERROR_REASONS[error.code];
  return reason ? new AuthError(reason) : error;
}

const callableErrorSchema = z.object({
  message: z.string(),
  details: z.object({ reason: serverErrorReasonSchema }),
});

/** An error without a reason did not come from a function's own checks, so a retry can succeed. */
export function toCallableError(error: unknown): ServerError {
  const refusal = callableErrorSchema.safeParse(error).data;
  if (!refusal) return createUnavailableError();
  // The SDK appends the HTTP status, such as " [403]", to the function's message.
  return new ServerError(refusal.details.reason, refusal.message.replace(/ \[\d{3}\]$/, ''));
}

export function toFirestoreError(error: unknown): ServerError {
  const code = error instanceof FirebaseError ? error.code : undefined;
  if (code === 'permission-denied') {
    return new ServerError('permissionDenied', 'Your account wouldn’t accept this change.');
  }
  if (code === 'invalid-argument') {
    return new ServerError('invalidRequest', 'This is too large or not in a form we can store.');
  }
  return createUnavailableError();
}
