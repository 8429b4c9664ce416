/** Returns a uniformly distributed number in [0, 1). */
export type Random = () => number;

/** Returns a uniformly distributed integer from 0 to `count - 1`. */
export function getRandomIndex(count: number, random: Random): number {
  return Math.floor(random() * count);
}

/** Returns the items in a uniformly random order, by inserting each at a random index. */
export function shuffle<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffled: Item[] = [];
  for (const item of items) {
    shuffled.splice(getRandomIndex(shuffled.length + 1, random), 0, item);
  }
  return shuffled;
}

/** Returns a deterministic generator (mulberry32) of numbers in [0, 1). */
export function createSeededRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
