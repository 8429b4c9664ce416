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
