import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './appDriver';

/** Adds `app`, and `createDevice` for a second browser context. An uncaught page error fails the test. */
export const test = baseTest.extend<{ app: AppDriver; createDevice(): Promise<AppDriver> }>({
  app: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
  createDevice: async ({ browser }, provide) => {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return new AppDriver(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
