import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listScenes, waitForFrames } from './support/scenes';

test.use({ reducedMotion: 'reduce' });

for (const { name, openScene } of listScenes()) {
  test(`axe reports no violation in ${name}`, async ({ app, page }) => {
    await openScene({ app, page });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForFrames(page);
      // Legacy mode analyses in the page itself, which suffices without cross-origin frames.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const summaries = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${colorScheme} ${id}: ${failureSummary} ${html}`),
      );
      expect(summaries).toEqual([]);
    }
  });
}
