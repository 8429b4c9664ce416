import { RATING_STEP } from './limits';
import { isGoalkeeper } from './lineup';
import { shuffle, type Random } from './random';
import type { LineupPlayer } from './records';

const MAX_EXHAUSTIVE_PLAYER_COUNT = 16;
const MAX_START_COUNT = 2000;
/** The number of provably closest splits that gives the tie-breaks enough to choose from. */
const SUFFICIENT_SPLIT_COUNT = 24;

/**
 * A bit mask of the players on the same side as player 0; bit `index` stands for `players[index]`.
 * Bit 0 is always set, so a split and its mirror image have the same value.
 */
export type Split = number;

interface Pool {
  /** Integer half-points. */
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

  function fillSide(split: Split, sideTotal: number, startIndex: number, vacancyCount: number) {
    if (vacancyCount === 0) {
      const gap = Math.abs(2 * sideTotal - total);
      if (gap <= result.gap && separatesGoalkeepers(pool, split)) recordSplit(result, split, gap);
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

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/**
 * Returns a gap that no split can beat. When all ratings differ by multiples of `step`, a swap
 * changes the difference between the sides by a multiple of `2 * step`, so its remainder is fixed.
 */
function getGapLowerBound({ ratings, total }: Pool): number {
  const lowest = Math.min(...ratings);
  const step = ratings.reduce(
    (divisor, rating) => getGreatestCommonDivisor(divisor, rating - lowest),
    0,
  );
  const difference = Math.abs(total - 2 * lowest * Math.floor(ratings.length / 2));
  if (step === 0) return difference;
  const remainder = difference % (2 * step);
  return Math.min(remainder, 2 * step - remainder);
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
  for (let startCount = 0; startCount < MAX_START_COUNT; startCount++) {
    const sideMask = improveBySwaps(pool, drawSide(pool, random), lowerBound);
    const gap = Math.abs(getDifference(pool, sideMask));
    recordSplit(result, toSplit(sideMask, pool.ratings.length), gap);
    if (result.gap === lowerBound && result.splits.size >= SUFFICIENT_SPLIT_COUNT) break;
  }
  return result;
}

/**
 * Returns splits of 2 to 30 `players` that have the minimum rating gap, among those whose sides
 * differ by at most one player and, given two or more goalkeepers, each have one.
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
