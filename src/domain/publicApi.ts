import * as z from 'zod';

import { hasEnded } from './fixtures';
import { rsvpSchema, slugSchema } from './records';
import { teamSheetSchema, type TeamSheet } from './teamSheet';

/** Hosting rewrites each path to the HTTP function of the same name. */
export const PUBLIC_API_PATHS = {
  getPublicMatch: '/api/getPublicMatch',
  submitRsvp: '/api/submitRsvp',
  updateRsvp: '/api/updateRsvp',
} as const;

/** `getPublicMatch` takes the device id in a header, because request logs record the URL. */
export const DEVICE_ID_HEADER = 'X-Device-Id';

/** A random secret that a browser generates once; whoever holds it can change that reply. */
export const deviceIdSchema = z.string().regex(/^[A-Za-z0-9_-]{16,64}$/);

export const visitorReplySchema = rsvpSchema.pick({ displayName: true, answer: true });

export const publicMatchRequestSchema = z.object({
  slug: slugSchema,
  deviceId: deviceIdSchema.optional(),
});

/** The JSON body of `submitRsvp` and `updateRsvp`. */
export const rsvpRequestSchema = visitorReplySchema.extend({
  slug: slugSchema,
  deviceId: deviceIdSchema,
});

/** The allowlist of fields that a visitor receives. Other visitors appear only as counts. */
export const publicMatchSchema = z.object({
  sheet: teamSheetSchema,
  replyCounts: z.object({ in: z.int(), maybe: z.int(), out: z.int() }),
  /** The reply of the requesting device. */
  reply: visitorReplySchema.nullable(),
});

export const PUBLIC_ERROR_STATUSES = {
  invalidRequest: 400,
  notShared: 404,
  replyNotFound: 404,
  methodNotAllowed: 405,
  repliesClosed: 409,
  requestTooLarge: 413,
  alreadyReplied: 429,
  matchFull: 429,
  unavailable: 503,
} as const;

export type PublicErrorReason = keyof typeof PUBLIC_ERROR_STATUSES;

/** The JSON body of every failed response. */
export const publicErrorSchema = z.object({
  reason: z.enum(Object.keys(PUBLIC_ERROR_STATUSES) as PublicErrorReason[]),
});

export class PublicApiError extends Error {
  constructor(readonly reason: PublicErrorReason) {
    super(`Public API request failed with reason "${reason}".`);
  }
}

export type VisitorReply = z.infer<typeof visitorReplySchema>;
export type PublicMatchRequest = z.infer<typeof publicMatchRequestSchema>;
export type RsvpRequest = z.infer<typeof rsvpRequestSchema>;
export type PublicMatch = z.infer<typeof publicMatchSchema>;
export type ReplyCounts = PublicMatch['replyCounts'];

export function isAcceptingReplies({ status }: Pick<TeamSheet, 'status'>): boolean {
  return status === 'draft' || status === 'saved';
}

/**
 * Many matches never get a score, so the screens also stop asking once the game has ended.
 * Otherwise a visitor who opens the previous week's link replies to the wrong match.
 */
export function shouldAskForReplies(
  match: Pick<TeamSheet, 'status' | 'kickoff'>,
  now: number,
): boolean {
  return isAcceptingReplies(match) && !hasEnded(match, now);
}
