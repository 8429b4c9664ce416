import { hasEnded } from './fixtures';
import { getMatchState, getScore, getWinningSide } from './matchState';
import type { Match } from './records';
import { resolveTeams, type TeamAppearance } from './teamStyles';
import { formatCount } from './text';

/** The records that give a stored match its current names. */
export interface HistoryLookups {
  players: ReadonlyMap<string, { name: string }>;
  teamStyles: ReadonlyMap<string, TeamAppearance>;
}

export interface MonthItem {
  kind: 'month';
  key: string;
  monthStart: number;
  matchCount: number;
}

export type HistoryItem = MonthItem | { kind: 'match'; key: string; match: Match };

export interface HistorySummary {
  playedCount: number;
  goalCount: number;
  drawCount: number;
  /** Teams with at least one win, most wins first. */
  teamWins: { team: TeamAppearance; winCount: number }[];
}

/** Returns the matches with a kick-off at or after `cutoff`. `matches` is ordered newest first. */
export function takeMatchesSince(matches: readonly Match[], cutoff: number): readonly Match[] {
  const index = matches.findIndex(({ kickoff }) => kickoff < cutoff);
  return index === -1 ? matches : matches.slice(0, index);
}

/** Includes a draft whose game has ended, which needs its teams as well. */
export function filterNeedingScore(matches: readonly Match[], now: number): Match[] {
  return matches.filter((match) =>
    match.status === 'draft' ? hasEnded(match, now) : getMatchState(match, now) === 'needsScore',
  );
}

/** Inserts an item before each local calendar month. `matches` is ordered newest first. */
export function groupByMonth(matches: readonly Match[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let month: MonthItem | undefined;
  for (const match of matches) {
    if (!month || match.kickoff < month.monthStart) {
      const date = new Date(match.kickoff);
      const monthStart = new Date(date.getFullYear(), date.getMonth()).getTime();
      month = { kind: 'month', key: `month:${monthStart}`, monthStart, matchCount: 0 };
      items.push(month);
    }
    month.matchCount += 1;
    items.push({ kind: 'match', key: match.id, match });
  }
  return items;
}

export function summarizeMatches(
  matches: readonly Match[],
  teamStyles: HistoryLookups['teamStyles'],
): HistorySummary {
  const totals = { playedCount: 0, goalCount: 0, drawCount: 0 };
  const winCounts = new Map<TeamAppearance, number>();
  for (const match of matches) {
    const score = getScore(match);
    if (!score) continue;
    totals.playedCount += 1;
    totals.goalCount += score.scoreA + score.scoreB;
    const winningSide = getWinningSide(score);
    const winner = winningSide && resolveTeams(match, teamStyles)[winningSide];
    if (winner) winCounts.set(winner, (winCounts.get(winner) ?? 0) + 1);
    else totals.drawCount += 1;
  }
  const teamWins = Array.from(winCounts, ([team, winCount]) => ({ team, winCount }));
  return {
    ...totals,
    teamWins: teamWins.sort((first, second) => second.winCount - first.winCount),
  };
}

export function formatMatchCount(count: number): string {
  return formatCount(count, 'match', 'matches');
}
