import * as z from 'zod';

import { UserFacingError } from './errors';
import { colourSchema, emailAddressSchema, idSchema, teamNameSchema, type Tier } from './fields';
import { MAX_RECIPIENTS_PER_EMAIL } from './limits';
import { playerSchema, type Link, type Player, type TeamStyle, type Tombstone } from './records';

export const FUNCTIONS_REGION = 'europe-west2';

export const attachmentFormatSchema = z.enum(['pdf', 'docx', 'xlsx', 'csv', 'txt']);
export type AttachmentFormat = z.infer<typeof attachmentFormatSchema>;

/** The request schema of each callable function. */
export const callableRequestSchemas = {
  createPlayer: z.object({ player: playerSchema }),
  saveTeamStyle: z.object({ id: idSchema, name: teamNameSchema, colour: colourSchema }),
  verifyPurchase: z.object({ receipt: z.string().min(1).max(20_000) }),
  deleteAccount: z.object({}),
  createLink: z.object({ matchId: idSchema }),
  revokeLink: z.object({ matchId: idSchema }),
  removeRsvp: z.object({ rsvpId: idSchema }),
  sendTeamSheet: z.object({
    matchId: idSchema,
    format: attachmentFormatSchema,
    recipients: z.array(emailAddressSchema).min(1).max(MAX_RECIPIENTS_PER_EMAIL),
  }),
};

export type CallableName = keyof typeof callableRequestSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof callableRequestSchemas)[Name]
>;

export interface CallableResponses {
  /** The version that the server holds after the call. */
  createPlayer: { player: Player | Tombstone };
  saveTeamStyle: { teamStyle: TeamStyle };
  verifyPurchase: { tier: Tier };
  deleteAccount: null;
  createLink: { link: Link };
  revokeLink: null;
  removeRsvp: null;
  sendTeamSheet: { accepted: string[]; rejected: string[] };
}

/** Sent as `details.reason` of an `HttpsError`; the client assigns `unavailable` itself. */
export const serverErrorReasonSchema = z.enum([
  'unavailable',
  'unauthenticated',
  'accountDeleted',
  'recentSignInRequired',
  'invalidRequest',
  'permissionDenied',
  'notFound',
  'playerLimit',
  'paidTierRequired',
  'invalidReceipt',
  'emailNotVerified',
  'quotaExceeded',
  'unsupportedCharacters',
  'mailRefused',
]);
export type ServerErrorReason = z.infer<typeof serverErrorReasonSchema>;

/** A failed server request. Only `unavailable` can succeed when repeated unchanged. */
export class ServerError extends UserFacingError {
  constructor(
    readonly reason: ServerErrorReason,
    message: string,
  ) {
    super(message);
  }
}
