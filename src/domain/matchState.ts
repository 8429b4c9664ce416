import type { Side } from './lineup';
import type { MatchInput } from './records';

export type MatchState = 'draft' | 'upcoming' | 'needsScore' | 'played' | 'cancelled';

export interface Score {
  scoreA: number;
  scoreB: number;
}

export const NO_SCORE = { scoreA: null, scoreB: null };

export const MATCH_STATE_LABELS: Record<MatchState, string> = {
  draft: 'No teams yet',
  upcoming: 'Upcoming',
  needsScore: 'Needs score',
  played: 'Played',
  cancelled: 'Called off',
};

export function getMatchState({ status, kickoff }: MatchInput, now: number): MatchState {
  if (status !== 'saved') return status;
  return kickoff > now ? 'upcoming' : 'needsScore';
}

export function hasTeams({ lineup }: Pick<MatchInput, 'lineup'>): boolean {
  return lineup.teamA.length + lineup.teamB.length > 0;
}

export function hasScore<Value extends Pick<MatchInput, 'scoreA' | 'scoreB'>>(
  match: Value,
): match is Value & Score {
  return match.scoreA !== null && match.scoreB !== null;
}

export function isPlayed<Value extends MatchInput>(match: Value): match is Value & Score {
  return match.status === 'played' && hasScore(match);
}

/** Returns the status that the line-up and score imply for a match that is not called off. */
export function deriveStatus(
  match: Pick<MatchInput, 'lineup' | 'scoreA' | 'scoreB'>,
): MatchInput['status'] {
  if (hasScore(match)) return 'played';
  return hasTeams(match) ? 'saved' : 'draft';
}

/** Returns the score of a played match. A called-off match keeps its score, but has none to show. */
export function getScore(match: MatchInput): Score | null {
  return isPlayed(match) ? { scoreA: match.scoreA, scoreB: match.scoreB } : null;
}

/** Returns null for a draw and for a missing score. */
export function getWinningSide(score: Score | null): Side | null {
  if (!score || score.scoreA === score.scoreB) return null;
  return score.scoreA > score.scoreB ? 'teamA' : 'teamB';
}

/** Returns "Reds won 7–5" or "Drawn 2–2". */
export function formatResult(score: Score, teams: Record<Side, { name: string }>): string {
  const goals = `${Math.max(score.scoreA, score.scoreB)}–${Math.min(score.scoreA, score.scoreB)}`;
  const winningSide = getWinningSide(score);
  return winningSide ? `${teams[winningSide].name} won ${goals}` : `Drawn ${goals}`;
}

/** Returns the actual side counts, "6 v 5"; without teams, the chosen size. */
export function formatSideCounts(match: Pick<MatchInput, 'lineup' | 'size'>): string {
  const { teamA, teamB } = match.lineup;
  return hasTeams(match) ? `${teamA.length} v ${teamB.length}` : `${match.size}-a-side`;
}
