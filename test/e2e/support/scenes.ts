import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** Maps a scene name to the steps that bring the page into one screen and state. */
export type Scenes = Record<string, (context: { app: AppDriver; page: Page }) => Promise<unknown>>;

const SCENE_DIRECTORY = path.resolve('test/e2e/scenes');
const loadModule = createRequire(`${SCENE_DIRECTORY}/`);

/** Returns the `scenes` export of every file in test/e2e/scenes, named "<file>-<scene>". */
export function listScenes() {
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) =>
    Object.entries(loadModule(`./${fileName}`).scenes).map(([name, openScene]) => ({
      name: `${path.parse(fileName).name}-${name}`,
      openScene,
    })),
  );
}

/** Waits until React has rendered the last change and lists have measured their rows. */
export function waitForFrames(page: Page) {
  return page.evaluate(async () => {
    for (let index = 0; index < 6; index++) await new Promise(requestAnimationFrame);
  });
}
