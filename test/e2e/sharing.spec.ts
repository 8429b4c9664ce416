import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { readInbox } from '../support/emulators';
import { buildMatchNight, MATCH_ID } from '../support/matchNight';
import { expect, test } from './support/fixtures';

const MATCH_PATH = `/matches/${MATCH_ID}`;

test.describe('in a browser without a share sheet', () => {
  test.use({ deviceScaleFactor: 3 });

  test.beforeEach(async ({ app, page }) => {
    await app.openAsGuest({ records: buildMatchNight(), path: MATCH_PATH });
    await page.evaluate(() => delete navigator.share);
    await app.tap('More ways to share');
  });

  test('the chat text is copied', async ({ app, page }) => {
    await app.tap('Send to chat');

    await expect(page.getByText('Copied. Paste it into your chat.')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Dev Patel (GK)');
  });

  test('the picture is downloaded as a PNG at the display’s resolution', async ({ app, page }) => {
    await app.tap('Picture');
    const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share picture')]);

    const png = await readFile(await download.path());
    expect(download.suggestedFilename()).toBe('team-sheet-2027-01-14.png');
    expect(png.toString('latin1', 1, 4)).toBe('PNG');
    expect(png.readUInt32BE(16)).toBe(1050);
  });
});

test('a pasted recipient receives the team sheet in the chosen format', async ({ app, page }) => {
  const address = `${randomUUID()}@example.com`;
  await app.openAsOrganiser({ records: buildMatchNight(), path: MATCH_PATH });
  await app.tap('More ways to share');
  await app.tap('Email');
  await app.tap('CSV', 'radio');
  await page.getByLabel('Email addresses').fill(`Dev Patel <${address}>;`);
  await app.tap('Send email');

  await expect(page.getByText('Sent to 1 person')).toBeVisible();
  const [message] = await readInbox(address);
  expect(message.attachments.map(({ filename }) => filename)).toEqual([
    expect.stringMatching(/\.csv$/),
  ]);
});
