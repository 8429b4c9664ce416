import * as z from 'zod';

import { balanceTeams, rebalanceLineup } from '@/domain/balance';
import { getChangedFields } from '@/domain/changedFields';
import { getDeviceTimeZone, toCalendarDate } from '@/domain/dates';
import { getDefaultKickoff } from '@/domain/defaultKickoff';
import { mapLineupGroups, toLineupPlayer } from '@/domain/lineup';
import { matchSchema, type Lineup, type Match, type MatchInput } from '@/domain/records';
import { DEFAULT_STYLE_IDS } from '@/domain/teamStyles';

import type { AppContextValue } from './appContext';
import type { DatabaseState } from './databaseState';
import { isDeleted } from './deletion';
import type { LocalDatabase } from './localDatabase';
import { definePreference } from './preferences';
import { createSaveChange } from './recordActions';
import { selectPlayerStats, selectSquadMatches } from './selectors';
import { saveDefaultSquad } from './squads';

export type MatchDetails = Partial<
  Pick<
    MatchInput,
    'id' | 'kickoff' | 'pitch' | 'teamAStyleId' | 'teamBStyleId' | 'fixtureId' | 'fixtureDate'
  >
>;

interface BoardRequest {
  squadId: string;
  playerIds: readonly string[];
  size: number;
  /** With the `id` of a draft match, saving the board completes that match. */
  details?: MatchDetails | null;
}

const draftFieldsSchema = matchSchema.pick({
  kickoff: true,
  pitch: true,
  teamAStyleId: true,
  teamBStyleId: true,
});

const boardSchema = z.object({
  match: matchSchema.omit({
    ownerId: true,
    createdAt: true,
    updatedAt: true,
    mutationId: true,
    deleted: true,
  }),
  /** The serialised squad id and details that the board was started with. */
  requestKey: z.string(),
  /** The fields of the stored draft, if one exists, at the board's last change. */
  draftFields: draftFieldsSchema.optional(),
});

export type Board = z.infer<typeof boardSchema>;

const boardPreference = definePreference<Board | null>('board', boardSchema.nullable(), null);

/** The teams that have been balanced but not saved, or null. */
export function selectBoard(state: DatabaseState): Board | null {
  return boardPreference.selectValue(state);
}

function getDraftFields(state: DatabaseState, matchId: string): Board['draftFields'] {
  return draftFieldsSchema.optional().parse(state.matches.get(matchId));
}

/** Returns the board's match with later edits of its players and of its stored draft applied. */
export function resolveBoardMatch(
  { match, draftFields }: Board,
  players: DatabaseState['players'],
  draft: Match | undefined,
): MatchInput {
  const draftEdits =
    draft && draftFields && getChangedFields(draftFields, draft, draftFieldsSchema.keyof().options);
  const lineup = mapLineupGroups(match.lineup, (group) =>
    group.map((player) => toLineupPlayer(players.get(player.id) ?? player)),
  );
  return { ...match, ...draftEdits, lineup };
}

/** Returns the squad's latest match with teams that kicked off no later than `kickoff`. */
function findPreviousMatch(
  state: DatabaseState,
  { id, squadId, kickoff }: Pick<MatchInput, 'id' | 'squadId' | 'kickoff'>,
): Match | undefined {
  return selectSquadMatches(state, squadId).find(
    (match) =>
      match.id !== id &&
      match.kickoff <= kickoff &&
      (match.status === 'saved' || match.status === 'played'),
  );
}

/** Takes each field from `details`, else from the squad's previous match. */
function createMatchFields(
  { services, database }: AppContextValue,
  squadId: string,
  details: MatchDetails,
) {
  const state = database.getState();
  const id = details.id ?? services.createId();
  const kickoff =
    details.kickoff ?? getDefaultKickoff(selectSquadMatches(state, squadId), services.getNow());
  const defaults = findPreviousMatch(state, { id, squadId, kickoff }) ?? {
    pitch: '',
    ...DEFAULT_STYLE_IDS,
  };
  return {
    id,
    squadId,
    kickoff,
    timeZone: state.matches.get(id)?.timeZone ?? getDeviceTimeZone(),
    pitch: details.pitch ?? defaults.pitch,
    teamAStyleId: details.teamAStyleId ?? defaults.teamAStyleId,
    teamBStyleId: details.teamBStyleId ?? defaults.teamBStyleId,
    fixtureId: details.fixtureId ?? null,
    fixtureDate: details.fixtureDate ?? null,
  };
}

/** A stored draft replaces the requested copy, which may predate an edit of the draft. */
function resolveDetails(state: DatabaseState, { details }: BoardRequest): MatchDetails {
  const storedMatch = details?.id ? state.matches.get(details.id) : undefined;
  return storedMatch ?? details ?? {};
}

/** Balances the requested players and stores the result as the board. */
export async function startBoard(app: AppContextValue, request: BoardRequest): Promise<void> {
  const { services, database } = app;
  const { squadId, playerIds, size } = request;
  await saveDefaultSquad(database);
  const state = database.getState();
  const board = selectBoard(state);
  const details = resolveDetails(state, request);

  // Balancing again for the same match keeps the date, pitch and teams that were entered for it.
  const requestKey = JSON.stringify([squadId, details]);
  const isSameMatch =
    board?.requestKey === requestKey &&
    toCalendarDate(board.match.kickoff) >= toCalendarDate(services.getNow()) &&
    (state.matches.get(board.match.id)?.status ?? 'draft') === 'draft';
  const fields = isSameMatch ? board.match : createMatchFields(app, squadId, details);

  const statsByPlayerId = selectPlayerStats(state, squadId);
  const lineup = balanceTeams({
    players: [...new Set(playerIds)]
      .flatMap((id) => state.players.get(id) ?? [])
      .map((player) => ({ ...player, gameCount: statsByPlayerId.get(player.id)?.gameCount ?? 0 })),
    size,
    random: services.random,
    benchPolicy: state.squads.get(squadId)?.benchPolicy,
    excludedLineups: [board?.match, findPreviousMatch(state, fields)].flatMap(
      (match) => match?.lineup ?? [],
    ),
  });
  const match: MatchInput = {
    ...fields,
    size,
    lineup,
    scoreA: null,
    scoreB: null,
    status: 'saved',
  };
  const draftFields = getDraftFields(state, match.id);
  await boardPreference.setValue(database, { match, requestKey, draftFields });
}

/** Returns another closest split of the sides of `match`, or null when there is none. */
export function rebalanceMatch(
  { services, database }: AppContextValue,
  match: MatchInput,
): Lineup | null {
  const previousMatch = findPreviousMatch(database.getState(), match);
  return rebalanceLineup(match.lineup, services.random, previousMatch && [previousMatch.lineup]);
}

export async function updateBoard(database: LocalDatabase, match: MatchInput): Promise<void> {
  const state = database.getState();
  const board = selectBoard(state);
  const draftFields = getDraftFields(state, match.id);
  if (board) await boardPreference.setValue(database, { ...board, match, draftFields });
}

export function discardBoard(database: LocalDatabase): Promise<void> {
  return boardPreference.setValue(database, null);
}

/**
 * Stores the board's match and returns its id; repeating the call stores no second match. The teams
 * of a draft that was deleted meanwhile become a new match, and a result that synced meanwhile is kept.
 */
export async function saveBoardMatch(database: LocalDatabase, match: MatchInput): Promise<string> {
  const id = isDeleted(database, 'matches', match.id) ? database.services.createId() : match.id;
  await database.commitChanges(() => {
    const stored = database.getState().matches.get(id);
    const { scoreA, scoreB, status } = stored?.status === 'played' ? stored : match;
    return [createSaveChange(database, 'matches', { ...match, id, scoreA, scoreB, status })];
  });
  return id;
}
