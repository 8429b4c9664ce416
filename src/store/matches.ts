import { listLineupPlayers } from '@/domain/lineup';
import { deriveStatus } from '@/domain/matchState';
import type { Match, MatchInput } from '@/domain/records';

import type { LocalDatabase } from './localDatabase';
import { updatePickState } from './pick';
import { createDeleteChanges, saveRecord, updateRecord } from './recordActions';
import { getActiveSquad, saveDefaultSquad, setActiveSquad } from './squads';

export type MatchChanges = Partial<Pick<MatchInput, 'kickoff' | 'pitch' | 'scoreA' | 'scoreB'>>;

/** A fee has the id of its match. */
const MATCH_COLLECTIONS = ['matches', 'fees'] as const;

/** Returns `match` with `changes` and the status that they imply. */
export function applyMatchChanges(match: MatchInput, changes: MatchChanges): MatchInput {
  const changed = { ...match, ...changes };
  return match.status === 'cancelled' ? changed : { ...changed, status: deriveStatus(changed) };
}

/** Writes only `changes`, so that an edit that synced while the form was open is kept. */
export function updateMatch(
  database: LocalDatabase,
  matchId: string,
  changes: MatchChanges,
): Promise<void> {
  return updateRecord(database, 'matches', matchId, (match) => applyMatchChanges(match, changes));
}

export async function addPastMatch(database: LocalDatabase, match: MatchInput): Promise<void> {
  await saveDefaultSquad(database);
  await saveRecord(database, 'matches', match);
}

/** The line-up and score are kept, so reinstating restores the match as it was. */
export function setMatchCancelled(
  database: LocalDatabase,
  matchId: string,
  isCancelled: boolean,
): Promise<void> {
  return updateRecord(database, 'matches', matchId, (match) => ({
    status: isCancelled ? 'cancelled' : deriveStatus(match),
  }));
}

/** Hides a match and its fee at once. Nothing is written until `commit`. */
export function beginMatchDeletion(database: LocalDatabase, matchId: string) {
  function setHidden(isHidden: boolean) {
    MATCH_COLLECTIONS.forEach((name) => database.setRecordHidden(name, matchId, isHidden));
  }
  setHidden(true);
  return {
    undo: () => setHidden(false),
    // After a failed write, the match is visible again.
    commit: () =>
      database
        .commitChanges(() =>
          MATCH_COLLECTIONS.flatMap((name) => createDeleteChanges(database, name, [matchId])),
        )
        .finally(() => setHidden(false)),
  };
}

/** Activates the squad of `match`, unless it was deleted, and returns the active squad's id. */
async function activateMatchSquad(database: LocalDatabase, match: Match): Promise<string> {
  if (database.getState().squads.has(match.squadId)) await setActiveSquad(database, match.squadId);
  return getActiveSquad(database).id;
}

/** Returns the fields that a match keeps from the draft that it completes. */
export function getDraftDetails(draft: Match) {
  const { id, kickoff, pitch, teamAStyleId, teamBStyleId, fixtureId, fixtureDate } = draft;
  return { id, kickoff, pitch, teamAStyleId, teamBStyleId, fixtureId, fixtureDate };
}

/** Prepares Pick so that the saved teams complete the draft `match`. */
export async function preparePickForDraft(database: LocalDatabase, match: Match): Promise<void> {
  await updatePickState(database, await activateMatchSquad(database, match), {
    size: match.size,
    details: getDraftDetails(match),
  });
}

/** Ticks the players of `match` on Pick, except those who are no longer in the squad. */
export async function pickPlayersAgain(database: LocalDatabase, match: Match) {
  const squadId = await activateMatchSquad(database, match);
  const { players } = database.getState();
  const lineupIds = new Set(listLineupPlayers(match.lineup).map(({ id }) => id));
  const playerIds = [...lineupIds].filter((id) => players.get(id)?.squadIds.includes(squadId));
  await updatePickState(database, squadId, { playerIds, size: match.size });
  return { tickedCount: playerIds.length, missingCount: lineupIds.size - playerIds.length };
}
