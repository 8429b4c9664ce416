import type { PlayerStats } from './playerStats';
import type { Player } from './records';

export type LeaderboardMetric = 'winRate' | 'wins' | 'gameCount' | 'streak';

export interface LeaderboardRow {
  player: Player;
  stats: PlayerStats;
  value: number;
  /** Starts at 1; rows with an equal `value` share a rank. */
  rank: number;
}

export interface Leaderboard {
  rows: LeaderboardRow[];
  /** The number of games that a player needs to be ranked. */
  minGameCount: number;
  /** The number of players with at least one game, but fewer than `minGameCount`. */
  unrankedCount: number;
  /** How many more games the most active player needs to be ranked. */
  missingGameCount: number;
}

const MIN_GAME_COUNT_RANGE = { lowest: 3, highest: 10 };

/** A quarter of the most active player's games, so that a few lucky games cannot rank first. */
function getWinRateMinGameCount(maxGameCount: number): number {
  const { lowest, highest } = MIN_GAME_COUNT_RANGE;
  return Math.min(highest, Math.max(lowest, Math.ceil(maxGameCount / 4)));
}

function getMetricValue(stats: PlayerStats, metric: LeaderboardMetric): number {
  if (metric !== 'streak') return stats[metric];
  return stats.streak?.result === 'win' ? stats.streak.length : 0;
}

/** Ranks `players` by `metric`. Ties are ordered by win rate, games, then the order of `players`. */
export function buildLeaderboard(
  players: readonly Player[],
  statsByPlayerId: ReadonlyMap<string, PlayerStats>,
  metric: LeaderboardMetric,
): Leaderboard {
  const entries = players.flatMap((player) => {
    const stats = statsByPlayerId.get(player.id);
    return stats ? { player, stats, value: getMetricValue(stats, metric) } : [];
  });
  const maxGameCount = Math.max(0, ...entries.map(({ stats }) => stats.gameCount));
  const minGameCount = metric === 'winRate' ? getWinRateMinGameCount(maxGameCount) : 1;
  const eligibleEntries = entries.filter(({ stats }) => stats.gameCount >= minGameCount);
  const sortedEntries = eligibleEntries
    .filter(({ value }) => metric !== 'streak' || value > 0)
    .sort(
      (first, second) =>
        second.value - first.value ||
        second.stats.winRate - first.stats.winRate ||
        second.stats.gameCount - first.stats.gameCount,
    );
  return {
    rows: sortedEntries.map((entry) => ({
      ...entry,
      rank: sortedEntries.findIndex(({ value }) => value === entry.value) + 1,
    })),
    minGameCount,
    unrankedCount: entries.length - eligibleEntries.length,
    missingGameCount: Math.max(0, minGameCount - maxGameCount),
  };
}
