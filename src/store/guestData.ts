import { toMatchKey } from '@/domain/nameMatching';
import type { Player } from '@/domain/records';

import type { DatabaseState } from './databaseState';
import { LocalDatabase, type DatabaseServices } from './localDatabase';
import { selectRemainingPlayerCount } from './players';
import { groupByKeys, selectPlayers, selectPlayerStats } from './selectors';
import { GUEST_OWNER_ID } from './storageFormat';

export interface GuestPlayer {
  player: Player;
  gameCount: number;
  /** True when the account has another player with the same name. */
  isDuplicate: boolean;
  /** The account's player who takes over this player's games, unless this one is uploaded too. */
  namesakeId: string | undefined;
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

function groupPlayersByName(state: DatabaseState) {
  return groupByKeys(selectPlayers(state), ({ name }) => [toMatchKey(name)]);
}

function listCandidates(guest: DatabaseState, database: LocalDatabase): GuestPlayer[] {
  const state = database.getState();
  const accountPlayersByName = groupPlayersByName(state);
  const guestPlayersByName = groupPlayersByName(guest);
  return selectPlayers(guest)
    .filter(({ id }) => !database.getEntry('players', id))
    .map((player) => {
      const nameKey = toMatchKey(player.name);
      const namesakes = accountPlayersByName.get(nameKey) ?? [];
      const isUnambiguous = namesakes.length === 1 && guestPlayersByName.get(nameKey)?.length === 1;
      // Matches from an earlier upload refer to this player's own id.
      const hasUploadedGames = selectPlayerStats(state).has(player.id);
      return {
        player,
        gameCount: selectPlayerStats(guest).get(player.id)?.gameCount ?? 0,
        isDuplicate: namesakes.length > 0,
        namesakeId: isUnambiguous && !hasUploadedGames ? namesakes[0]?.id : undefined,
      };
    });
}

export function planGuestUpload(guest: DatabaseState, database: LocalDatabase): GuestUploadPlan {
  const candidates = listCandidates(guest, database);
  const capacity = selectRemainingPlayerCount(database.getState());
  const suggestedPlayerIds = candidates
    .filter(({ isDuplicate }) => !isDuplicate)
    .sort((first, second) => second.gameCount - first.gameCount)
    .slice(0, capacity)
    .map(({ player }) => player.id);
  return { candidates, capacity, suggestedPlayerIds };
}
