import { test } from './support/fixtures';
import { listScenes, waitForFrames } from './support/scenes';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
];

test.use({ reducedMotion: 'reduce', deviceScaleFactor: 2 });

for (const { name, openScene } of listScenes()) {
  test(name, async ({ app, page }) => {
    await openScene({ app, page });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForFrames(page);
        await page.screenshot({
          path: `screenshots/${name}.${viewport.width}.${colorScheme}.png`,
          scale: viewport.width > 400 ? 'css' : 'device',
        });
      }
    }
  });
}
