import {
  DEVICE_ID_HEADER,
  PUBLIC_API_PATHS,
  PublicApiError,
  publicErrorSchema,
  publicMatchSchema,
  type PublicErrorReason,
  type PublicMatch,
  type RsvpRequest,
} from '@/domain/publicApi';

export type FailureReason = PublicErrorReason | 'offline';

const REQUEST_TIMEOUT_MS = 20_000;

/** Any error other than a response from the server is a failed or timed-out connection. */
export function getFailureReason(error: unknown): FailureReason {
  return error instanceof PublicApiError ? error.reason : 'offline';
}

async function requestMatch(url: string, init: RequestInit): Promise<PublicMatch> {
  // `AbortSignal.timeout` needs iOS 16.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  const response = await fetch(url, { ...init, signal: controller.signal });
  const body: unknown = await response.json().catch(() => null);
  const match = publicMatchSchema.safeParse(body).data;
  if (response.ok && match) return match;
  throw new PublicApiError(publicErrorSchema.safeParse(body).data?.reason ?? 'unavailable');
}

export function fetchMatch(slug: string, deviceId: string): Promise<PublicMatch> {
  const url = `${PUBLIC_API_PATHS.getPublicMatch}?${new URLSearchParams({ slug })}`;
  return requestMatch(url, { headers: { [DEVICE_ID_HEADER]: deviceId } });
}

function postReply(name: 'submitRsvp' | 'updateRsvp', request: RsvpRequest): Promise<PublicMatch> {
  return requestMatch(PUBLIC_API_PATHS[name], {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
}

/**
 * Creates or changes this device's reply. `hasReplied` can be stale: a response was lost, another
 * tab replied, or the organiser removed the reply.
 */
export async function postOwnReply(
  request: RsvpRequest,
  hasReplied: boolean,
): Promise<PublicMatch> {
  try {
    return await postReply(hasReplied ? 'updateRsvp' : 'submitRsvp', request);
  } catch (error) {
    const reason = getFailureReason(error);
    if (reason === 'alreadyReplied') return postReply('updateRsvp', request);
    if (reason === 'replyNotFound') return postReply('submitRsvp', request);
    throw error;
  }
}
