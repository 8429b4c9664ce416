import { findClosestSplits, isInMask, toMask, toSplit, type Split } from './balanceSearch';
import { UserFacingError } from './errors';
import type { BenchPolicy } from './fields';
import { MAX_TEAM_SIZE } from './limits';
import { isGoalkeeper, sumRatings, toLineupPlayer } from './lineup';
import { getRandomIndex, shuffle, type Random } from './random';
import type { Lineup, LineupPlayer } from './records';
import type { MatchTeams } from './teamStyles';

export interface PoolPlayer extends LineupPlayer {
  gameCount: number;
}

export interface BalanceOptions {
  players: readonly PoolPlayer[];
  size: number;
  random: Random;
  benchPolicy?: BenchPolicy;
  /** Splits to avoid when another is as close, in order of priority. */
  excludedLineups?: readonly Lineup[];
}

/** Goalkeepers first, then the highest rating. */
function sortForBoard(players: readonly LineupPlayer[]): LineupPlayer[] {
  return players
    .map(toLineupPlayer)
    .sort(
      (first, second) =>
        Number(isGoalkeeper(second)) - Number(isGoalkeeper(first)) || second.rating - first.rating,
    );
}

/** Reserves up to two goalkeepers, then ranks the others by `benchPolicy`, with random ties. */
function drawBench({ players, size, random, benchPolicy = 'fewestGames' }: BalanceOptions) {
  const shuffled = shuffle(players, random);
  const goalkeepers = shuffled.filter(isGoalkeeper).slice(0, 2);
  const direction = benchPolicy === 'fewestGames' ? 1 : -1;
  const bench = shuffled
    .filter((player) => !goalkeepers.includes(player))
    .sort((first, second) => direction * (first.gameCount - second.gameCount))
    .slice(0, Math.max(0, players.length - 2 * size));
  return { starters: shuffled.filter((player) => !bench.includes(player)), bench };
}

/** Returns the split of `starters` that `lineup` holds, or null when its players differ. */
function findSplit({ teamA, teamB }: Lineup, starters: readonly LineupPlayer[]): Split | null {
  const toSideMask = (side: readonly LineupPlayer[]) =>
    toMask(starters, ({ id }) => side.some((player) => player.id === id));
  const [maskA, maskB] = [toSideMask(teamA), toSideMask(teamB)];
  const hasSamePlayers =
    teamA.length + teamB.length === starters.length &&
    (maskA | maskB) === (1 << starters.length) - 1;
  return hasSamePlayers ? toSplit(maskA, starters.length) : null;
}

/** `starters` is in descending order of rating, so indices 0 and 1 are the two best players. */
function chooseSplit(
  starters: readonly LineupPlayer[],
  excludedLineups: readonly Lineup[],
  random: Random,
): Split {
  const tieBreaks = [
    ...excludedLineups
      .map((lineup) => findSplit(lineup, starters))
      .map((excludedSplit) => (split: Split) => split !== excludedSplit),
    (split: Split) => !isInMask(split, 1),
  ];
  let candidates = findClosestSplits(starters, random);
  for (const tieBreak of tieBreaks) {
    const remaining = candidates.filter(tieBreak);
    if (remaining.length > 0) candidates = remaining;
  }
  return candidates[getRandomIndex(candidates.length, random)] ?? 0;
}

function mirrorLineup({ teamA, teamB, bench }: Lineup): Lineup {
  return { teamA: teamB, teamB: teamA, bench };
}

/**
 * Splits `players` into the two sides with the smallest gap between their rating totals. Players
 * beyond `2 * size` go to the bench; with fewer, everyone plays and the sides differ by at most one.
 */
export function balanceTeams(options: BalanceOptions): Lineup {
  const { players, random, excludedLineups = [] } = options;
  if (players.length < 2) throw new UserFacingError('You need at least two players to make teams.');
  const { starters, bench } = drawBench(options);
  starters.sort((first, second) => second.rating - first.rating);
  const split = chooseSplit(starters, excludedLineups, random);
  const lineup = {
    teamA: sortForBoard(starters.filter((_, index) => isInMask(split, index))),
    teamB: sortForBoard(starters.filter((_, index) => !isInMask(split, index))),
    bench: sortForBoard(bench),
  };
  return random() < 0.5 ? lineup : mirrorLineup(lineup);
}

/** Counts the players who are on one side in `before` and on the other side in `after`. */
function countSideChanges(before: Lineup, after: Lineup): number {
  const countShared = (first: LineupPlayer[], second: LineupPlayer[]) =>
    first.filter(({ id }) => second.some((player) => player.id === id)).length;
  return countShared(before.teamA, after.teamB) + countShared(before.teamB, after.teamA);
}

/**
 * Splits the players of both sides again and keeps the bench, which also takes any player beyond
 * the largest team size. Returns null when no other split is as close as `lineup`.
 */
export function rebalanceLineup(
  lineup: Lineup,
  random: Random,
  excludedLineups: readonly Lineup[] = [],
): Lineup | null {
  const players = [...lineup.teamA, ...lineup.teamB].map((player) => ({ ...player, gameCount: 0 }));
  if (players.length < 2) return null;
  const balanced = balanceTeams({
    players,
    size: MAX_TEAM_SIZE,
    random,
    excludedLineups: [lineup, ...excludedLineups],
  });
  // Of the split and its mirror image, the one in which fewer players change shirts.
  const mirrored = mirrorLineup(balanced);
  const next =
    countSideChanges(lineup, mirrored) < countSideChanges(lineup, balanced) ? mirrored : balanced;
  if (countSideChanges(lineup, next) === 0 && next.bench.length === 0) return null;
  return { ...next, bench: [...lineup.bench, ...next.bench] };
}

/** Returns "Dead level" or "Reds by 2.5". */
export function formatGapLabel({ teamA, teamB }: Lineup, teams: MatchTeams): string {
  const difference = sumRatings(teamA) - sumRatings(teamB);
  if (difference === 0) return 'Dead level';
  return `${teams[difference > 0 ? 'teamA' : 'teamB'].name} by ${Math.abs(difference)}`;
}
