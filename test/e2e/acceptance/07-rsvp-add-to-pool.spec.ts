import { readOwnedDocuments } from '../../support/emulators';
import { buildMatchNight, MATCH_ID } from '../../support/matchNight';
import { expect, test } from '../support/fixtures';
import { openPublicPage } from '../support/publicPage';

test('acceptance check 7: a visitor replies In as Sam, and Add to pool creates the player', async ({
  app,
  page,
  createDevice,
}) => {
  const records = buildMatchNight();
  records.players.find(({ name }) => name === 'Sam Okafor').name = 'Tom Okafor';
  const { account } = await app.openAsOrganiser({ records, path: `/matches/${MATCH_ID}` });
  await app.tap('More ways to share');
  await app.tap('Public link', 'switch');
  await app.tap('Create link');
  await app.tap('Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  await app.tap('Close');
  await app.tap('Replies', 'tab');

  const { page: visitorPage } = await createDevice();
  await openPublicPage(visitorPage, url);
  await visitorPage.getByLabel('Your name').fill('Sam');
  await visitorPage.getByRole('radio', { name: 'In', exact: true }).check();
  await visitorPage.getByRole('button', { name: 'Send reply' }).tap();
  await visitorPage.getByRole('heading', { name: 'You’re in, Sam' }).waitFor();

  await expect(page.getByRole('heading', { name: 'In · 1' })).toBeVisible();
  await app.tap('Add to pool: Sam');
  await expect(page.getByRole('button', { name: 'Sam In your pool' })).toBeVisible();
  await expect
    .poll(async () =>
      (await readOwnedDocuments(account, 'players')).filter(({ name }) => name === 'Sam'),
    )
    .toHaveLength(1);
});
