import { readOwnedDocuments } from '../support/emulators';
import { buildSeason } from '../support/season';
import { expect, test } from './support/fixtures';

test('a purchase sets the tier on the server and unlocks the full table', async ({ app, page }) => {
  const { account } = await app.openAsOrganiser({ records: buildSeason(), path: '/stats' });
  await app.tap('Upgrade');
  await app.tap(/^Upgrade for/);
  await app.tap('Done');

  await expect(page.getByText(/^W\d+ D\d+ L\d+$/).first()).toBeVisible();
  expect(await readOwnedDocuments(account, 'users')).toMatchObject([{ tier: 'paid' }]);
});

test('a paid organiser saves a custom team through the server', async ({ app, page }) => {
  const { account } = await app.openAsOrganiser({ tier: 'paid', path: '/edit-fixture' });
  await app.tap('First team: Reds');
  await app.tap('New team');
  await page.getByRole('textbox', { name: 'Team name' }).fill('Tigers');
  await app.tap('Save team');

  await expect(page.getByRole('button', { name: 'First team: Tigers' })).toBeVisible();
  expect(await readOwnedDocuments(account, 'teamStyles')).toMatchObject([{ name: 'Tigers' }]);
});
