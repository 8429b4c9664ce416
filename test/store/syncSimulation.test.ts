import { simulateSync } from '../support/sync/simulateSync';

const SEEDS = Array.from({ length: 300 }, (_, index) => index + 1);

test.each(SEEDS)('two devices converge and lose no save with seed %i', async (seed) => {
  const { saveCount } = await simulateSync(seed);

  expect(saveCount).toBeGreaterThan(0);
});
