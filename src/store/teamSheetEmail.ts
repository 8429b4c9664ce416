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

/**
 * Emails the team sheet once, without retries. `recipients` are remembered first, so that a failed
 * request does not lose them.
 */
export async function sendTeamSheet(
  app: AppContextValue,
  match: Match,
  format: AttachmentFormat,
  recipients: string[],
) {
  await rememberRecipients(app.database, match.squadId, recipients);
  await syncMatch(app, match.id);
  const request = { matchId: match.id, format, recipients };
  return app.services.serverApi.callFunction('sendTeamSheet', request);
}
