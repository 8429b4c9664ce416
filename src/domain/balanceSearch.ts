import { RATING_STEP } from './limits';
import { isGoalkeeper } from './lineup';
import { shuffle, type Random } from './random';
import type { LineupPlayer } from './records';

const MAX_EXHAUSTIVE_PLAYER_COUNT = 16;
const MAX_START_COUNT = 2000;
/** The number of provably closest splits that gives the tie-breaks enough to choose from. */
const SUFFICIENT_SPLIT_COUNT = 24;
/** When this many starts have reached the bound with fewer distinct splits, few others exist. */
const MAX_HIT_COUNT = 120;

/**
 * A bit mask of the players on the same side as player 0; bit `index` stands for `players[index]`.
 * Bit 0 is always set, so a split and its mirror image have the same value.
 */
export type Split = number;

interface Pool {
  /** Integer half-points, in descending order. */
  ratings: number[];
  total: number;
  /** The mask of the goalkeepers, or 0 when there are too few to give each side one. */
  goalkeeperMask: number;
}

interface SearchResult {
  gap: number;
  splits: Set<Split>;
}

export function isInMask(mask: number, index: number): boolean {
  return (mask & (1 << index)) !== 0;
}

export function toMask<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.reduce((mask, item, index) => (predicate(item) ? mask | (1 << index) : mask), 0);
}

/** Converts the mask of either side to a `Split`. */
export function toSplit(sideMask: number, playerCount: number): Split {
  return isInMask(sideMask, 0) ? sideMask : sideMask ^ ((1 << playerCount) - 1);
}

function separatesGoalkeepers({ goalkeeperMask }: Pool, sideMask: number): boolean {
  const sideGoalkeepers = sideMask & goalkeeperMask;
  return goalkeeperMask === 0 || (sideGoalkeepers !== 0 && sideGoalkeepers !== goalkeeperMask);
}

/** Returns the total of the side in `sideMask` minus the total of the other side. */
function getDifference({ ratings }: Pool, sideMask: number): number {
  return ratings.reduce(
    (sum, rating, index) => sum + (isInMask(sideMask, index) ? rating : -rating),
    0,
  );
}

function recordSplit(result: SearchResult, split: Split, gap: number): void {
  if (gap < result.gap) {
    result.gap = gap;
    result.splits.clear();
  }
  if (gap === result.gap) result.splits.add(split);
}

function searchExhaustively(pool: Pool): SearchResult {
  const { ratings, total } = pool;
  const result: SearchResult = { gap: Infinity, splits: new Set() };
  const prefixSums = [0];
  for (const rating of ratings) prefixSums.push((prefixSums.at(-1) ?? 0) + rating);

  function fillSide(split: Split, sideTotal: number, startIndex: number, vacancyCount: number) {
    // Skips the branch when even the best, or the worst, remaining players leave a wider gap.
    const highestSum = (prefixSums[startIndex + vacancyCount] ?? 0) - (prefixSums[startIndex] ?? 0);
    const lowestSum = total - (prefixSums[ratings.length - vacancyCount] ?? 0);
    if (total - 2 * (sideTotal + highestSum) > result.gap) return;
    if (2 * (sideTotal + lowestSum) - total > result.gap) return;

    if (vacancyCount === 0) {
      if (separatesGoalkeepers(pool, split))
        recordSplit(result, split, Math.abs(2 * sideTotal - total));
      return;
    }
    for (let index = startIndex; index <= ratings.length - vacancyCount; index++) {
      fillSide(
        split | (1 << index),
        sideTotal + (ratings[index] ?? 0),
        index + 1,
        vacancyCount - 1,
      );
    }
  }

  // With an odd count, player 0 can be on the short side or on the long side.
  const sideSizes = new Set([Math.floor(ratings.length / 2), Math.ceil(ratings.length / 2)]);
  for (const sideSize of sideSizes) fillSide(1, ratings[0] ?? 0, 1, sideSize - 1);
  return result;
}

/** In `totals[count]`, bit `sum` is set when `count` of the players so far can total `sum`. */
function addToTotals(totals: readonly bigint[], rating: number): bigint[] {
  return [...totals, 0n].map((sums, count) => sums | ((totals[count - 1] ?? 0n) << BigInt(rating)));
}

/**
 * Returns the smallest gap that any side total allows, without finding the splits that have it.
 * The parity of the total is a simpler bound, but pools with a few outliers never reach it and would
 * use every random start.
 */
function getGapLowerBound({ ratings, total, goalkeeperMask }: Pool): number {
  const goalkeepers = ratings.filter((_, index) => isInMask(goalkeeperMask, index));
  const outfield = ratings.filter((_, index) => !isInMask(goalkeeperMask, index));
  const isValidCount = (count: number) =>
    goalkeeperMask === 0 || (count > 0 && count < goalkeepers.length);
  const goalkeeperTotals = goalkeepers
    .reduce(addToTotals, [1n])
    .map((sums, count) => (isValidCount(count) ? sums : 0n));
  const sideTotals =
    outfield.reduce(addToTotals, goalkeeperTotals)[Math.floor(ratings.length / 2)] ?? 0n;

  const isReachable = (sideTotal: number) => ((sideTotals >> BigInt(sideTotal)) & 1n) === 1n;
  let gap = total % 2;
  while (gap < total && !isReachable((total - gap) / 2) && !isReachable((total + gap) / 2))
    gap += 2;
  return gap;
}

/** Returns the mask of a random half of the players that separates the goalkeepers. */
function drawSide({ ratings, goalkeeperMask }: Pool, random: Random): number {
  const indices = shuffle([...ratings.keys()], random);
  const [ownGoalkeeper, otherGoalkeeper] = indices.filter((index) =>
    isInMask(goalkeeperMask, index),
  );
  const outfield = indices.filter((index) => index !== ownGoalkeeper && index !== otherGoalkeeper);
  const candidates = ownGoalkeeper === undefined ? outfield : [ownGoalkeeper, ...outfield];
  return candidates
    .slice(0, Math.floor(ratings.length / 2))
    .reduce((mask, index) => mask | (1 << index), 0);
}

/** Applies the best pairwise swap until none narrows the gap. */
function improveBySwaps(pool: Pool, sideMask: number, lowerBound: number): number {
  const { ratings } = pool;
  const difference = getDifference(pool, sideMask);
  let bestMask = sideMask;
  let bestGap = Math.abs(difference);
  for (let outIndex = 0; outIndex < ratings.length && bestGap > lowerBound; outIndex++) {
    if (!isInMask(sideMask, outIndex)) continue;
    for (let inIndex = 0; inIndex < ratings.length; inIndex++) {
      const gap = Math.abs(difference + 2 * ((ratings[inIndex] ?? 0) - (ratings[outIndex] ?? 0)));
      if (gap >= bestGap || isInMask(sideMask, inIndex)) continue;
      const swappedMask = sideMask ^ (1 << outIndex) ^ (1 << inIndex);
      if (!separatesGoalkeepers(pool, swappedMask)) continue;
      bestMask = swappedMask;
      bestGap = gap;
    }
  }
  return bestMask === sideMask ? sideMask : improveBySwaps(pool, bestMask, lowerBound);
}

function searchFromRandomStarts(pool: Pool, random: Random): SearchResult {
  const lowerBound = getGapLowerBound(pool);
  const result: SearchResult = { gap: Infinity, splits: new Set() };
  let hitCount = 0;
  for (let startCount = 0; startCount < MAX_START_COUNT; startCount++) {
    const sideMask = improveBySwaps(pool, drawSide(pool, random), lowerBound);
    const gap = Math.abs(getDifference(pool, sideMask));
    recordSplit(result, toSplit(sideMask, pool.ratings.length), gap);
    if (gap > lowerBound) continue;
    hitCount += 1;
    if (result.splits.size >= SUFFICIENT_SPLIT_COUNT || hitCount >= MAX_HIT_COUNT) break;
  }
  return result;
}

/**
 * Returns splits that have the minimum rating gap, among those whose sides differ by at most one
 * player and, given two or more goalkeepers, each have one. `players` holds 2 to 30 players in
 * descending order of rating.
 */
export function findClosestSplits(players: readonly LineupPlayer[], random: Random): Split[] {
  const ratings = players.map(({ rating }) => Math.round(rating / RATING_STEP));
  const pool: Pool = {
    ratings,
    total: ratings.reduce((sum, rating) => sum + rating, 0),
    goalkeeperMask: players.filter(isGoalkeeper).length >= 2 ? toMask(players, isGoalkeeper) : 0,
  };
  const isSmall = players.length <= MAX_EXHAUSTIVE_PLAYER_COUNT;
  return [...(isSmall ? searchExhaustively(pool) : searchFromRandomStarts(pool, random)).splits];
}
