import * as logger from 'firebase-functions/logger';
import { onRequest, type Request } from 'firebase-functions/v2/https';
import type * as z from 'zod';

import {
  DEVICE_ID_HEADER,
  PUBLIC_ERROR_STATUSES,
  PublicApiError,
  type PublicErrorReason,
  type PublicMatch,
} from '@/domain/publicApi';
import { FUNCTIONS_REGION } from '@/domain/serverApi';

import type { ServerContext } from '../serverContext';

const MAX_BODY_BYTES = 2048;
/** Bounds the bill for functions that anyone can call. */
const MAX_INSTANCE_COUNT = 10;

const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'X-Robots-Tag': 'noindex',
  'X-Content-Type-Options': 'nosniff',
};

function parseRequest<Input>(request: Request, method: string, schema: z.ZodType<Input>): Input {
  if (request.method !== method) throw new PublicApiError('methodNotAllowed');
  if (request.rawBody?.length > MAX_BODY_BYTES) throw new PublicApiError('requestTooLarge');
  const result = schema.safeParse(
    method === 'GET'
      ? { slug: request.query.slug, deviceId: request.get(DEVICE_ID_HEADER) }
      : request.body,
  );
  if (!result.success) throw new PublicApiError('invalidRequest');
  return result.data;
}

function toErrorReason(error: unknown): PublicErrorReason {
  if (error instanceof PublicApiError) return error.reason;
  logger.error('Unhandled error in a public function', error);
  return 'unavailable';
}

/** Wraps `handleRequest` as an HTTP function that needs no sign-in and validates before any read. */
export function createPublicEndpoint<Input>(
  context: ServerContext,
  method: 'GET' | 'POST',
  schema: z.ZodType<Input>,
  handleRequest: (context: ServerContext, input: Input) => Promise<PublicMatch>,
) {
  const options = { region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT };
  return onRequest(options, async (request, response) => {
    response.set({ ...RESPONSE_HEADERS, Allow: method });
    try {
      response.json(await handleRequest(context, parseRequest(request, method, schema)));
    } catch (error) {
      const reason = toErrorReason(error);
      response.status(PUBLIC_ERROR_STATUSES[reason]).json({ reason });
    }
  });
}
