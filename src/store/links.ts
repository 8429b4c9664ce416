import { UserFacingError } from '@/domain/errors';
import { createUnavailableError } from '@/services/serverApi';

import type { AppContextValue } from './appContext';
import type { DatabaseState } from './databaseState';
import { cacheServerRecord } from './recordActions';

/** Returns the address of the public page of `matchId`, or undefined while its link is off. */
export function selectLinkUrl(
  state: DatabaseState,
  matchId: string,
  websiteUrl: string,
): string | undefined {
  const link = state.links.get(matchId);
  return link && `${websiteUrl}/m/${link.slug}`;
}

/** Returns the ids of the matches that have a link and a kick-off before `cutoff`. */
export function listLinkIdsBefore({ links, matches }: DatabaseState, cutoff: number): string[] {
  return [...links.keys()].filter((id) => (matches.get(id)?.kickoff ?? cutoff) < cutoff);
}

/** Throws "Needs connection" while offline, so that no request waits for its timeout. */
export function requireConnection({ session }: AppContextValue): void {
  if (!session.store.getState().isOnline) throw createUnavailableError();
}

/** Resolves once the server holds this device's version of `matchId`. */
export async function syncMatch(app: AppContextValue, matchId: string): Promise<void> {
  requireConnection(app);
  // The entry below tells the outcome; a failure of another queued record does not matter here.
  await app.session.syncNow().catch(() => undefined);
  const entry = app.database.getEntry('matches', matchId);
  if (entry?.rejection !== undefined) {
    throw new UserFacingError(`This match hasn’t synced. ${entry.rejection}`);
  }
  if (entry?.pending) throw createUnavailableError();
}

export async function enableLink(app: AppContextValue, matchId: string): Promise<void> {
  await syncMatch(app, matchId);
  const { link } = await app.services.serverApi.callFunction('createLink', { matchId });
  await cacheServerRecord(app.database, 'links', matchId, link);
}

export async function disableLink(app: AppContextValue, matchId: string): Promise<void> {
  requireConnection(app);
  await app.services.serverApi.callFunction('revokeLink', { matchId });
  await cacheServerRecord(app.database, 'links', matchId, null);
}
