import { readOwnedDocuments } from '../../support/emulators';
import { buildPlayers, buildSquad } from '../../support/factories';
import { expect, test } from '../support/fixtures';

test('acceptance check 12: a match saved offline reaches the website within 30 s', async ({
  app,
  page,
  context,
  createDevice,
}) => {
  const records = { squads: [buildSquad()], players: buildPlayers(Array(10).fill(5), 2) };
  const { account } = await app.openAsOrganiser({ records, now: null });
  const website = await createDevice();
  await website.signIn(account);
  await website.tap('Matches', 'tab');

  await context.setOffline(true);
  await app.tap('Select all');
  await app.tap('Balance');
  await app.tap('Save match');
  await expect(page.getByText('Needs connection').filter({ visible: true })).toBeVisible();
  expect(await readOwnedDocuments(account, 'matches')).toEqual([]);

  await context.setOffline(false);

  await expect(website.page.getByRole('button', { name: /Reds.*Blues/ })).toBeVisible({
    timeout: 30_000,
  });
  await expect(page.getByText('Needs connection')).toHaveCount(0);
});
