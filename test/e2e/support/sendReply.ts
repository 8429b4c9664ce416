import type { Page } from '@playwright/test';

/** Answers on the public page at `url`, as a visitor does. */
export async function sendReply(page: Page, url: string, name: string, answer: string) {
  await page.goto(url);
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('radio', { name: answer, exact: true }).check();
  await page.getByRole('button', { name: 'Send reply' }).tap();
  await page.getByRole('heading', { name: new RegExp(name.trim()) }).waitFor();
}
