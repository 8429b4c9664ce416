import { listLineupPlayers } from '@/domain/lineup';
import { deriveStatus } from '@/domain/matchState';
import type { Match, MatchInput } from '@/domain/records';

import { beginDeletion, isDeleted } from './deletion';
import type { LocalDatabase } from './localDatabase';
import { updatePickState } from './pick';
import { saveRecord, updateRecord } from './recordActions';
import { getActiveSquad, saveDefaultSquad, setActiveSquad } from './squads';

export type MatchChanges = Partial<Pick<MatchInput, 'kickoff' | 'pitch' | 'scoreA' | 'scoreB'>>;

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

/** The result of a draft that was deleted while the form was open becomes a new match. */
export async function addPastMatch(database: LocalDatabase, match: MatchInput): Promise<void> {
  await saveDefaultSquad(database);
  const id = isDeleted(database, 'matches', match.id) ? database.services.createId() : match.id;
  await saveRecord(database, 'matches', { ...match, id });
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

/** A fee has the id of its match, and is deleted with it. */
export function beginMatchDeletion(database: LocalDatabase, matchId: string) {
  return beginDeletion(database, ['matches', 'fees'], matchId);
}

/** Returns the squad of `match`, or the active squad when that one was deleted. */
export function getMatchSquadId(database: LocalDatabase, { squadId }: Match): string {
  return database.getState().squads.has(squadId) ? squadId : getActiveSquad(database).id;
}

async function activateMatchSquad(database: LocalDatabase, match: Match): Promise<string> {
  const squadId = getMatchSquadId(database, match);
  await setActiveSquad(database, squadId);
  return squadId;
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
