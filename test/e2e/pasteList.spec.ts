import { readFileSync } from 'node:fs';

import { PLAYER_NAMES } from '../support/factories';
import { expect, test } from './support/fixtures';

/** Opens a fresh install with `text` on the clipboard, and counts every tap on the page. */
async function openWithClipboard({ app, page }, text) {
  await app.openAsGuest();
  await page.evaluate((clipboardText) => {
    window.tapCount = 0;
    window.addEventListener('touchstart', () => (window.tapCount += 1), true);
    return navigator.clipboard.writeText(clipboardText);
  }, text);
}

async function expectBoard(page, names, expectedTapCount) {
  await expect(page).toHaveURL('/teams');
  for (const name of names) {
    await expect(page.getByText(name, { exact: true }).filter({ visible: true })).toHaveCount(1);
  }
  expect(await page.evaluate(() => window.tapCount)).toBe(expectedTapCount);
}

test('a fresh install gets from ten pasted names to teams in 3 taps', async ({ app, page }) => {
  const names = PLAYER_NAMES.slice(0, 10);
  const lines = names.map((name, index) => `${index + 1}. ${name}`);
  await openWithClipboard({ app, page }, ['Thursday 7pm ⚽', ...lines].join('\n'));

  await app.tap('Paste names from chat');
  await app.tap('Add 10 and tick 10');
  await app.tap('Balance');

  await expectBoard(page, names, 3);
});

test('a short list with a repeated name takes 5 taps', async ({ app, page }) => {
  const text = readFileSync('test/fixtures/signup-lists/numbered.txt', 'utf8');
  await openWithClipboard({ app, page }, text);

  await app.tap('Paste names from chat');
  await app.tap('Someone else', 'radio');
  await app.tap('Add 7 and tick 7');
  await app.tap('Balance');
  await app.tap(/^Everyone plays, 4 v 3/);

  await expectBoard(page, ['Callum', 'Idris', 'Noah', 'Ben', 'YUSUF', 'Theo.b', 'Ben 2'], 5);
});
