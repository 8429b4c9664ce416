import { randomUUID } from 'node:crypto';

import { getAdminAuth, readOwnedDocuments, STACK } from '../support/emulators';
import { buildLineup, buildMatch, buildPlayers, buildSquad } from '../support/factories';
import { expect, test } from './support/fixtures';

const BACKEND_PORTS = [STACK.ports.auth, STACK.ports.firestore, STACK.ports.functions].map(String);

function buildPool(playerCount = 10) {
  const squad = buildSquad({ id: randomUUID() });
  const players = buildPlayers(Array(playerCount).fill(5), 2).map((player) => ({
    ...player,
    id: randomUUID(),
    squadIds: [squad.id],
  }));
  return { squads: [squad], players };
}

test.describe('in a phone browser', () => {
  // Firebase Auth's popup resolver loads its iframe at start-up only for such a user agent.
  test.use({ userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1' });

  test('a guest requests nothing but the files of the website', async ({ app, page, baseURL }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request));
    await app.openAsGuest({ records: buildPool() });

    await app.tap('Settings', 'tab');
    await app.tap('Sign in');
    await app.tap('Back');
    await app.tap('Pick', 'tab');
    await app.tap('Select all');
    await app.tap('Balance');
    await app.tap('Save match');
    await page.waitForURL(/\/matches\//);

    const isWebsiteFile = (request) =>
      request.url().startsWith(baseURL) && !['fetch', 'xhr'].includes(request.resourceType());
    const otherRequests = requests.filter((request) => !isWebsiteFile(request));
    expect(otherRequests.map((request) => request.url())).toEqual([]);
  });
});

test('a guest who signs up keeps the players and the unsaved board', async ({ app, page }) => {
  const email = `${randomUUID()}@example.com`;
  const records = buildPool(2);
  const lineup = buildLineup(records.players.slice(0, 1), records.players.slice(1));
  const board = { match: buildMatch({ squadId: records.squads[0].id, lineup }), requestKey: '' };
  await app.openAsGuest({ records, preferences: { board }, path: '/sign-up' });

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password').fill('a long password');
  await app.tap('Create account');
  await app.tap('Upload');
  await page.waitForURL('/');

  const { uid } = await getAdminAuth().getUserByEmail(email);
  const uploadedPlayers = await readOwnedDocuments({ id: uid }, 'players');
  expect(uploadedPlayers.map(({ id }) => id).sort()).toEqual(
    records.players.map(({ id }) => id).sort(),
  );
  await app.openPath('/teams');
  await expect(page.getByRole('button', { name: 'Save match' })).toBeVisible();
});

test('start-up and sign-out complete while every server request hangs', async ({ app, page }) => {
  const { account } = await app.openAsOrganiser({ records: buildPool() });
  await page.route(
    (url) => BACKEND_PORTS.includes(url.port),
    () => {},
  );

  await app.openPath('/settings');
  await expect(page.getByText(account.email)).toBeVisible();
  await expect(page.getByText('10 of 25 players')).toBeVisible();
  await app.tap('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByText('Guest · saved on this device')).toBeVisible();

  await page.unrouteAll();
  await app.openPath('/settings');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(account.id);
});
