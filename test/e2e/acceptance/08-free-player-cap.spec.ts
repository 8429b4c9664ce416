import { readOwnedDocuments } from '../../support/emulators';
import { buildSeason } from '../../support/season';
import { expect, test } from '../support/fixtures';

test('acceptance check 8: a free organiser’s 26th player is blocked with an upgrade prompt', async ({
  app,
  page,
}) => {
  const records = buildSeason({ playerCount: 24, matchCount: 0 });
  const { account } = await app.openAsOrganiser({ tier: 'free', records, path: '/players' });
  await app.tap('Add a player');
  await page.getByRole('textbox', { name: 'Name' }).fill('Jess Moore');
  await app.tap('Save');
  await expect(page.getByText('25 of 25 on the free plan')).toBeVisible();
  await expect.poll(() => readOwnedDocuments(account, 'players')).toHaveLength(25);

  await app.tap('Add a player');

  await expect(page.getByRole('dialog', { name: 'You’ve reached 25 players' })).toBeVisible();
  await app.tap('Upgrade');
  await expect(page).toHaveURL('/upgrade');
});
