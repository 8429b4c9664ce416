import type { Tier } from '@/domain/fields';
import { memoizeByIdentity } from '@/domain/memoize';
import { sortByName } from '@/domain/names';
import { compareNewestFirst, computePlayerStats, type PlayerStats } from '@/domain/playerStats';
import type { Match, Player } from '@/domain/records';

import type { DatabaseState } from './databaseState';

// Every selector returns the same reference until the records that it reads change.

const NO_RECORDS: readonly never[] = [];

export function groupByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => readonly string[],
) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

const sortPlayers = memoizeByIdentity((players: DatabaseState['players']) =>
  sortByName(players.values()),
);
const groupPlayersBySquad = memoizeByIdentity((players: readonly Player[]) =>
  groupByKeys(players, (player) => player.squadIds),
);
const sortMatches = memoizeByIdentity((matches: DatabaseState['matches']) =>
  [...matches.values()].sort(compareNewestFirst),
);
const groupMatchesBySquad = memoizeByIdentity((matches: readonly Match[]) =>
  groupByKeys(matches, (match) => [match.squadId]),
);
const getPlayerStats = memoizeByIdentity(computePlayerStats);

/** A guest, and an account without a user document, are on the free tier. */
export function selectTier({ users }: DatabaseState): Tier {
  const [user] = users.values();
  return user?.tier ?? 'free';
}

/** All players in alphabetical order. */
export function selectPlayers(state: DatabaseState): readonly Player[] {
  return sortPlayers(state.players);
}

/** The players of one squad in alphabetical order. */
export function selectSquadPlayers(state: DatabaseState, squadId: string): readonly Player[] {
  return groupPlayersBySquad(selectPlayers(state)).get(squadId) ?? NO_RECORDS;
}

/** All matches, newest kick-off first, including those that the free tier hides. */
export function selectMatches(state: DatabaseState): readonly Match[] {
  return sortMatches(state.matches);
}

/** The matches of one squad, newest kick-off first, including those that the free tier hides. */
export function selectSquadMatches(state: DatabaseState, squadId: string): readonly Match[] {
  return groupMatchesBySquad(selectMatches(state)).get(squadId) ?? NO_RECORDS;
}

/** The matches of `squadId`, or of every squad when it is undefined. */
export function selectScopedMatches(state: DatabaseState, squadId?: string): readonly Match[] {
  return squadId === undefined ? selectMatches(state) : selectSquadMatches(state, squadId);
}

/** Records by player id, over the matches of `squadId` or of every squad. */
export function selectPlayerStats(
  state: DatabaseState,
  squadId?: string,
): ReadonlyMap<string, PlayerStats> {
  return getPlayerStats(selectScopedMatches(state, squadId));
}
