import { SIDES, type Side } from './lineup';
import { getWinningSide, isPlayed, type Score } from './matchState';
import { memoizeByIdentity } from './memoize';
import type { Match } from './records';

const FORM_LENGTH = 5;

export type Result = 'win' | 'draw' | 'loss';

export interface ResultCounts {
  gameCount: number;
  wins: number;
  draws: number;
  losses: number;
}

export interface Streak {
  result: Result;
  length: number;
}

export interface PlayerStats extends ResultCounts {
  /** Wins divided by games, from 0 to 1. */
  winRate: number;
  /** The latest `FORM_LENGTH` results, oldest first. */
  form: Result[];
  streak: Streak | null;
}

export type PlayedMatch = Match & Score;

export function createEmptyStats(): PlayerStats {
  return { gameCount: 0, wins: 0, draws: 0, losses: 0, winRate: 0, form: [], streak: null };
}

/** Orders by kick-off, newest first; creation time and id make the order total. */
export function compareNewestFirst(first: Match, second: Match): number {
  return (
    second.kickoff - first.kickoff ||
    second.createdAt - first.createdAt ||
    (first.id < second.id ? 1 : -1)
  );
}

export function getSideResult(score: Score, side: Side): Result {
  const winningSide = getWinningSide(score);
  if (!winningSide) return 'draw';
  return winningSide === side ? 'win' : 'loss';
}

function subtractIds(ids: string[], excludedIds: string[]): string[] {
  return ids.filter((id, index) => ids.indexOf(id) === index && !excludedIds.includes(id));
}

/** Returns each player id of a side once. A player listed on both sides counts on neither. */
export const getCountedIds = memoizeByIdentity(({ lineup }: Match): Record<Side, string[]> => {
  const idsA = lineup.teamA.map(({ id }) => id);
  const idsB = lineup.teamB.map(({ id }) => id);
  return { teamA: subtractIds(idsA, idsB), teamB: subtractIds(idsB, idsA) };
});

export function addResult(counts: ResultCounts, result: Result): void {
  counts.gameCount += 1;
  if (result === 'win') counts.wins += 1;
  else if (result === 'draw') counts.draws += 1;
  else counts.losses += 1;
}

export function getWinRate({ wins, gameCount }: ResultCounts): number {
  return gameCount === 0 ? 0 : wins / gameCount;
}

/** Adds a result that is older than every result already in `stats`. */
function addOlderResult(stats: PlayerStats, result: Result): void {
  stats.streak ??= { result, length: 0 };
  const isStreakUnbroken = stats.streak.length === stats.gameCount;
  if (isStreakUnbroken && stats.streak.result === result) stats.streak.length += 1;
  if (stats.form.length < FORM_LENGTH) stats.form.unshift(result);
  addResult(stats, result);
  stats.winRate = getWinRate(stats);
}

/** Derives the record of every player who counts in a played match, by player id. */
export function computePlayerStats(matches: readonly Match[]): Map<string, PlayerStats> {
  const statsByPlayerId = new Map<string, PlayerStats>();
  for (const match of matches.filter(isPlayed).sort(compareNewestFirst)) {
    const countedIds = getCountedIds(match);
    for (const side of SIDES) {
      const result = getSideResult(match, side);
      for (const playerId of countedIds[side]) {
        const stats = statsByPlayerId.get(playerId) ?? createEmptyStats();
        if (stats.gameCount === 0) statsByPlayerId.set(playerId, stats);
        addOlderResult(stats, result);
      }
    }
  }
  return statsByPlayerId;
}

/** Formats a rate from 0 to 1 as "63%". */
export function formatPercent(rate: number): string {
  return `${Math.round(rate * 100)}%`;
}
