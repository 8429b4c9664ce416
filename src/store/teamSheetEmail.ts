import { MAX_RECIPIENTS_PER_EMAIL } from '@/domain/limits';
import type { Match } from '@/domain/records';
import { attachmentFormatSchema, type AttachmentFormat } from '@/domain/serverApi';

import type { AppContextValue } from './appContext';
import { syncMatch } from './links';
import type { LocalDatabase } from './localDatabase';
import { definePreference } from './preferences';
import { updateRecord } from './recordActions';

export const attachmentFormatPreference = definePreference(
  'attachmentFormat',
  attachmentFormatSchema,
  'pdf',
);

/** Does nothing when the list is unchanged or the squad has been deleted. */
async function rememberRecipients(database: LocalDatabase, squadId: string, recipients: string[]) {
  const squad = database.getState().squads.get(squadId);
  if (!squad || squad.emailRecipients.join() === recipients.join()) return;
  await updateRecord(database, 'squads', squadId, () => ({ emailRecipients: recipients }));
}

interface EmailRequest {
  match: Match;
  format: AttachmentFormat;
  recipients: string[];
  /** Addresses that an earlier attempt reached: they stay remembered but get no second email. */
  deliveredRecipients?: string[];
}

/**
 * Emails the team sheet once, without retries. The recipients are remembered first, so that a
 * failed request does not lose them.
 */
export async function sendTeamSheet(
  app: AppContextValue,
  { match, format, recipients, deliveredRecipients = [] }: EmailRequest,
) {
  const allRecipients = [...new Set([...deliveredRecipients, ...recipients])];
  await rememberRecipients(
    app.database,
    match.squadId,
    allRecipients.slice(0, MAX_RECIPIENTS_PER_EMAIL),
  );
  await syncMatch(app, match.id);
  const request = { matchId: match.id, format, recipients };
  return app.services.serverApi.callFunction('sendTeamSheet', request);
}
