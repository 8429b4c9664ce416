import { test } from './support/fixtures';
import { listScenes, waitForFrames } from './support/scenes';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
];

/** SCREENSHOT_VARIANTS selects some of these by name, such as "390.light 320.dark". */
const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    viewport,
    colorScheme,
    name: `${viewport.width}.${colorScheme}`,
  })),
).filter(({ name }) => process.env.SCREENSHOT_VARIANTS?.includes(name) ?? true);

test.use({ reducedMotion: 'reduce', deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) });

for (const scene of listScenes()) {
  test(scene.name, async ({ app, page }) => {
    await scene.openScene({ app, page });
    for (const { viewport, colorScheme, name } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await waitForFrames(page);
      await page.screenshot({ path: `screenshots/${scene.name}.${name}.png` });
    }
  });
}
