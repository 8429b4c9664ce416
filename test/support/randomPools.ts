import { getRandomIndex } from '@/domain/random';

const drawUniformRating = (random) => getRandomIndex(21, random) / 2;

/** Each entry returns the function that draws the ratings of one pool. */
export const RATING_DISTRIBUTIONS = {
  uniform: (random) => () => drawUniformRating(random),
  bell: (random) => () => 3 + Math.round(4 * (random() + random() + random())) / 2,
  integers: (random) => () => getRandomIndex(11, random),
  clustered: (random) => {
    const values = Array.from({ length: 2 + getRandomIndex(3, random) }, () =>
      drawUniformRating(random),
    );
    return () => values[getRandomIndex(values.length, random)];
  },
  outliers: (random) => () => (random() < 0.2 ? drawUniformRating(random) : 5),
  extremes: (random) => () => (random() < 0.5 ? 0 : 9) + getRandomIndex(3, random) / 2,
};

export function drawPool({ playerCount, goalkeeperCount, distribution, random }) {
  const drawRating = RATING_DISTRIBUTIONS[distribution](random);
  return Array.from({ length: playerCount }, (_, index) => ({
    id: `player-${index}`,
    name: `Player${index}`,
    rating: drawRating(),
    position: index < goalkeeperCount ? 'gk' : ['outfield', 'any'][index % 2],
    gameCount: getRandomIndex(4, random),
  }));
}

/** Draws a pool for `size` with 0 to 4 goalkeepers, from three players short to three spare. */
export function drawVariedPool(size, random) {
  const distributions = Object.keys(RATING_DISTRIBUTIONS);
  return drawPool({
    playerCount: 2 * size - 3 + getRandomIndex(7, random),
    goalkeeperCount: getRandomIndex(5, random),
    distribution: distributions[getRandomIndex(distributions.length, random)],
    random,
  });
}
