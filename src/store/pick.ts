import * as z from 'zod';

import { HOUR_MS } from '@/domain/dates';
import { UserFacingError } from '@/domain/errors';
import { idSchema, teamSizeSchema } from '@/domain/fields';
import { getWeekday, isPicked, isSkipped } from '@/domain/fixtures';
import { DEFAULT_TEAM_SIZE, MAX_POOL_SIZE } from '@/domain/limits';
import { memoizeByIdentity } from '@/domain/memoize';
import { matchSchema, type Match, type MatchInput, type Player } from '@/domain/records';

import type { MatchDetails } from './board';
import type { DatabaseState } from './databaseState';
import { findOccurrence, toMatchDetails } from './fixtures';
import type { LocalDatabase } from './localDatabase';
import { setSquadMembership } from './players';
import { definePreference } from './preferences';
import { selectSquadPlayers } from './selectors';

const DETAILS_EXPIRY_AFTER_KICKOFF_MS = 12 * HOUR_MS;

const detailsSchema = matchSchema
  .pick({
    id: true,
    kickoff: true,
    pitch: true,
    teamAStyleId: true,
    teamBStyleId: true,
    fixtureId: true,
    fixtureDate: true,
  })
  .partial();

const pickStateSchema = z.object({
  /** May hold ids of players who were deleted or left the squad; see `getSelectedPlayers`. */
  playerIds: z.array(idSchema),
  size: teamSizeSchema,
  /** The match that the teams are for; null for a match that starts about now. */
  details: detailsSchema.nullable(),
});

export type PickState = z.infer<typeof pickStateSchema>;

const DEFAULT_PICK_STATE: PickState = { playerIds: [], size: DEFAULT_TEAM_SIZE, details: null };

const pickStatesPreference = definePreference(
  'pickStates',
  z.record(z.string(), pickStateSchema),
  {},
);

function getOccurrenceKey({ fixtureId, fixtureDate }: Partial<Match>): string {
  return `${fixtureId}:${fixtureDate}`;
}

/** The ids and fixture occurrence keys of all matches that are no longer drafts. */
const getCompletedKeys = memoizeByIdentity((matches: DatabaseState['matches']) => {
  const keys = new Set<string | undefined>();
  for (const match of matches.values()) {
    if (match.status === 'draft') continue;
    keys.add(match.id);
    if (match.fixtureId) keys.add(getOccurrenceKey(match));
  }
  return keys;
});

const removeDetails = memoizeByIdentity((pick: PickState) => ({ ...pick, details: null }));

/** Returns a stable reference. `details` is null once the match that it describes has teams. */
export function selectPickState(state: DatabaseState, squadId: string): PickState {
  const pick = pickStatesPreference.selectValue(state)[squadId] ?? DEFAULT_PICK_STATE;
  if (!pick.details) return pick;
  const completedKeys = getCompletedKeys(state.matches);
  const hasTeams =
    completedKeys.has(pick.details.id) || completedKeys.has(getOccurrenceKey(pick.details));
  return hasTeams ? removeDetails(pick) : pick;
}

/** Tests whether Pick is prefilled from the given week of a fixture. */
export function selectIsPicking(
  state: DatabaseState,
  week: Pick<MatchInput, 'squadId' | 'fixtureId' | 'fixtureDate'>,
): boolean {
  const { details } = selectPickState(state, week.squadId);
  if (!details?.fixtureId) return false;
  return details.fixtureId === week.fixtureId && details.fixtureDate === week.fixtureDate;
}

/** The stored `details` are a copy; their draft or fixture may have changed on any device since. */
function refreshDetails(
  state: DatabaseState,
  squadId: string,
  details: MatchDetails,
): MatchDetails | null {
  const { id, fixtureId, fixtureDate } = details;
  const draft = id && state.matches.get(id);
  if (draft) return { ...details, kickoff: draft.kickoff };
  if (!fixtureId || !fixtureDate) return id ? null : details;

  const occurrence = findOccurrence(state, fixtureId, fixtureDate);
  if (!occurrence || isSkipped(occurrence) || isPicked(occurrence.match)) return null;
  const { fixture } = occurrence;
  const isScheduled = fixture.squadId === squadId && fixture.weekday === getWeekday(fixtureDate);
  return isScheduled ? toMatchDetails(occurrence) : null;
}

/** Returns the game that Pick is prefilled from; null once it is picked, off, deleted or expired. */
export function getPickDetails(
  database: LocalDatabase,
  squadId: string,
  now: number,
): MatchDetails | null {
  const state = database.getState();
  const storedDetails = selectPickState(state, squadId).details;
  const details = storedDetails && refreshDetails(state, squadId, storedDetails);
  const hasExpired = (details?.kickoff ?? now) + DETAILS_EXPIRY_AFTER_KICKOFF_MS < now;
  return hasExpired ? null : details;
}

/** Returns the ticked members of the squad in alphabetical order. */
export function getSelectedPlayers(state: DatabaseState, squadId: string): Player[] {
  const selectedIds = new Set(selectPickState(state, squadId).playerIds);
  return selectSquadPlayers(state, squadId).filter(({ id }) => selectedIds.has(id));
}

export function checkSelectionSize(playerIds: readonly string[]): void {
  if (new Set(playerIds).size > MAX_POOL_SIZE) {
    throw new UserFacingError(`You can tick up to ${MAX_POOL_SIZE} players at once.`);
  }
}

/** Rejects when `changes.playerIds` exceeds `MAX_POOL_SIZE`. */
export async function updatePickState(
  database: LocalDatabase,
  squadId: string,
  changes: Partial<PickState>,
): Promise<void> {
  checkSelectionSize(changes.playerIds ?? []);
  const state = database.getState();
  await pickStatesPreference.setValue(database, {
    ...pickStatesPreference.selectValue(state),
    [squadId]: { ...selectPickState(state, squadId), ...changes },
  });
}

export function setPlayerSelected(
  database: LocalDatabase,
  squadId: string,
  playerId: string,
  isSelected: boolean,
): Promise<void> {
  const otherIds = getSelectedPlayers(database.getState(), squadId)
    .map(({ id }) => id)
    .filter((id) => id !== playerId);
  const playerIds = isSelected ? [...otherIds, playerId] : otherIds;
  return updatePickState(database, squadId, { playerIds });
}

/** Ticks exactly `playerIds`, first adding to the squad those who are not in it. */
export async function replaceSelection(
  database: LocalDatabase,
  squadId: string,
  playerIds: string[],
): Promise<void> {
  await setSquadMembership(database, squadId, playerIds, true);
  await updatePickState(database, squadId, { playerIds });
}
