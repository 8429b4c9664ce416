import { toNameKey } from '@/domain/text';
import type { Player } from '@/domain/records';
import { getRemainingPlayerCount } from '@/domain/tiers';

import type { DatabaseState } from './databaseState';
import { LocalDatabase, type DatabaseServices } from './localDatabase';
import { selectPlayers, selectPlayerStats, selectTier } from './selectors';
import { GUEST_OWNER_ID } from './storageFormat';

export interface GuestPlayer {
  player: Player;
  gameCount: number;
  /** True when the account has another player with the same name. */
  isDuplicate: boolean;
}

export interface GuestUploadPlan {
  /** The guest's players that the account lacks, in alphabetical order. */
  candidates: GuestPlayer[];
  /** How many of them fit in the account; Infinity on the paid tier. */
  capacity: number;
  /** Those with the most games that fit, without duplicates. */
  suggestedPlayerIds: string[];
}

export function openGuestDatabase(services: DatabaseServices): Promise<LocalDatabase> {
  return LocalDatabase.open(GUEST_OWNER_ID, services);
}

export function hasGuestData({ players, matches, fixtures }: DatabaseState): boolean {
  return players.size + matches.size + fixtures.size > 0;
}

export function planGuestUpload(guest: DatabaseState, database: LocalDatabase): GuestUploadPlan {
  const state = database.getState();
  const nameKeys = new Set(selectPlayers(state).map(({ name }) => toNameKey(name)));
  const stats = selectPlayerStats(guest);
  const candidates = selectPlayers(guest)
    .filter(({ id }) => !database.getEntry('players', id))
    .map((player) => ({
      player,
      gameCount: stats.get(player.id)?.gameCount ?? 0,
      isDuplicate: nameKeys.has(toNameKey(player.name)),
    }));
  const capacity = getRemainingPlayerCount(selectTier(state), state.players.size);
  const suggestedPlayerIds = candidates
    .filter(({ isDuplicate }) => !isDuplicate)
    .sort((first, second) => second.gameCount - first.gameCount)
    .slice(0, capacity)
    .map(({ player }) => player.id);
  return { candidates, capacity, suggestedPlayerIds };
}
