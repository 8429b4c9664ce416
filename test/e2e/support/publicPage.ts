import type { Page } from '@playwright/test';

import { NOW } from '../../support/factories';

/** Opens a public link at `NOW` and waits until the page has loaded the match or failed to. */
export async function openPublicPage(page: Page, url: string) {
  await page.clock.setSystemTime(NOW);
  await page.goto(url);
  await page.locator('main:not([aria-busy])').waitFor();
}

export async function sendReply(page: Page, name: string, answer: 'In' | 'Maybe' | 'Out') {
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('radio', { name: answer, exact: true }).tap();
  await page.getByRole('button', { name: 'Send reply' }).tap();
}
