import { callFunctionAs, HOSTING_URL, readOwnedDocuments } from '../../support/emulators';
import { buildSeason } from '../../support/season';
import { expect, test } from '../support/fixtures';
import { openPublicPage } from '../support/publicPage';

test('acceptance check 11: deleting the account ends its sign-in, its link and its data', async ({
  app,
  page,
  createDevice,
}) => {
  const records = buildSeason({ matchCount: 1 });
  const { account, toServerId } = await app.openAsOrganiser({ records, path: '/settings' });
  const matchId = toServerId(records.matches[0].id);
  const { link } = await callFunctionAs(account, 'createLink', { matchId });
  const linkUrl = `${HOSTING_URL}/m/${link.slug}`;
  const visitor = await createDevice();
  await openPublicPage(visitor.page, linkUrl);
  await expect(visitor.page.getByText('Riverside 3G')).toBeVisible();
  const website = await createDevice();
  await website.signIn(account);
  await website.tap('Players', 'tab');
  await expect(website.page.getByText('Dev Patel').last()).toBeVisible();

  await app.tap('Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByLabel('Password').fill(account.password);
  await app.tap('Delete my account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Dev Patel');

  await app.tap('Sign in');
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByLabel('Password').fill(account.password);
  await app.tap('Sign in');
  await expect(page.getByText(/email and password don’t match/)).toBeVisible();

  await openPublicPage(visitor.page, linkUrl);
  await expect(visitor.page.getByText(/This match is no longer shared/)).toBeVisible();

  await expect(website.page.getByText('Guest · saved on this device')).toBeVisible();
  await website.tap('Players', 'tab');
  await expect(website.page.getByText('Dev Patel')).toHaveCount(0);
  for (const collection of ['squads', 'players', 'matches', 'links']) {
    expect(await readOwnedDocuments(account, collection)).toEqual([]);
  }
});
