import { UserFacingError } from '@/domain/errors';
import { FREE_PLAYER_LIMIT, MAX_SQUADS_PER_PLAYER } from '@/domain/limits';
import { memoizeByIdentity } from '@/domain/memoize';
import type { Player, RecordInput } from '@/domain/records';
import { getReadOnlyPlayerIds, getRemainingPlayerCount } from '@/domain/tiers';

import type { AppContextValue } from './appContext';
import type { DatabaseState, EntryChange } from './databaseState';
import type { LocalDatabase } from './localDatabase';
import { createSaveChange, updateRecord } from './recordActions';
import { selectTier } from './selectors';
import { saveDefaultSquad } from './squads';

export type PlayerFields = Omit<RecordInput<Player>, 'id'>;
export type NewPlayer = PlayerFields & { id?: string };

const NO_IDS: ReadonlySet<string> = new Set();

export class PlayerLimitError extends UserFacingError {
  constructor() {
    super(`The free plan holds ${FREE_PLAYER_LIMIT} players. Upgrade, or delete a player first.`);
  }
}

const getFreeReadOnlyIds = memoizeByIdentity((players: DatabaseState['players']) =>
  getReadOnlyPlayerIds('free', players.values()),
);

export function selectReadOnlyPlayerIds(state: DatabaseState): ReadonlySet<string> {
  return selectTier(state) === 'free' ? getFreeReadOnlyIds(state.players) : NO_IDS;
}

/** How many more players the tier allows; Infinity on the paid tier. */
export function selectRemainingPlayerCount(state: DatabaseState): number {
  return getRemainingPlayerCount(selectTier(state), state.players.size);
}

/**
 * Adds all of `inputs` or none, and resolves with their ids. An existing `id` is left unchanged.
 * Rejects with `PlayerLimitError` when the new players exceed the tier's limit.
 */
export async function addPlayers(
  { database }: Pick<AppContextValue, 'database'>,
  inputs: readonly NewPlayer[],
): Promise<string[]> {
  const players = inputs.map((input) => ({
    ...input,
    id: input.id ?? database.services.createId(),
  }));
  await saveDefaultSquad(database);
  await database.commitChanges(() => {
    const state = database.getState();
    const newPlayers = players.filter(({ id }) => !state.players.has(id));
    if (newPlayers.length > selectRemainingPlayerCount(state)) throw new PlayerLimitError();
    return newPlayers.map((player) => createSaveChange(database, 'players', player));
  });
  return players.map(({ id }) => id);
}

export async function updatePlayer(
  database: LocalDatabase,
  playerId: string,
  fields: Partial<PlayerFields>,
): Promise<void> {
  await saveDefaultSquad(database);
  await updateRecord(database, 'players', playerId, () => {
    if (selectReadOnlyPlayerIds(database.getState()).has(playerId)) {
      throw new UserFacingError('This player is read-only on the free plan.');
    }
    return fields;
  });
}

function createMembershipChange(
  database: LocalDatabase,
  player: Player,
  squadId: string,
  isMember: boolean,
): EntryChange {
  const otherSquadIds = player.squadIds.filter((id) => id !== squadId);
  const squadIds = isMember ? [...otherSquadIds, squadId] : otherSquadIds;
  if (squadIds.length > MAX_SQUADS_PER_PLAYER) {
    throw new UserFacingError(`A player can be in up to ${MAX_SQUADS_PER_PLAYER} squads.`);
  }
  return createSaveChange(database, 'players', { ...player, squadIds });
}

/** Adds players to a squad or removes them. Read-only players qualify: picking needs membership. */
export async function setSquadMembership(
  database: LocalDatabase,
  squadId: string,
  playerIds: readonly string[],
  isMember: boolean,
): Promise<void> {
  await saveDefaultSquad(database);
  await database.commitChanges(() =>
    playerIds
      .flatMap((id) => database.getState().players.get(id) ?? [])
      .filter((player) => player.squadIds.includes(squadId) !== isMember)
      .map((player) => createMembershipChange(database, player, squadId, isMember)),
  );
}
