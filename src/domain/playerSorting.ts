import type { PlayerStats } from './playerStats';
import type { Player } from './records';

export type PlayerSortKey = 'name' | 'rating' | 'winRate' | 'gameCount';

/**
 * Sorts alphabetically ordered `players` by `sortKey`, highest first; ties stay alphabetical.
 * Equal win rates are ordered by games, which puts players without a game last.
 */
export function sortPlayers(
  players: readonly Player[],
  sortKey: PlayerSortKey,
  statsByPlayerId: ReadonlyMap<string, PlayerStats>,
): readonly Player[] {
  if (sortKey === 'name') return players;
  if (sortKey === 'rating') {
    return [...players].sort((first, second) => second.rating - first.rating);
  }
  const getStat = ({ id }: Player, key: typeof sortKey) => statsByPlayerId.get(id)?.[key] ?? 0;
  return [...players].sort(
    (first, second) =>
      getStat(second, sortKey) - getStat(first, sortKey) ||
      getStat(second, 'gameCount') - getStat(first, 'gameCount'),
  );
}
