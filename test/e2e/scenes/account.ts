import { randomUUID } from 'node:crypto';

import { createTestAccount } from '../../support/emulators';
import { buildMatch, buildPlayer, buildPlayers } from '../../support/factories';
import { buildSeason } from '../../support/season';
import { toStoragePairs } from '../../support/storagePairs';
import type { Scenes } from '../support/scenes';

function buildAccountPlayers(count) {
  return Array.from({ length: count }, () => buildPlayer({ id: randomUUID() }));
}

/** Stores `records` as unsynced changes of `account`, then opens the sync screen. */
async function openSyncWithQueue(app, account, records) {
  const pairs = toStoragePairs({ records, ownerId: account.id, isPending: true });
  await app.page.evaluate((items) => items.forEach((item) => localStorage.setItem(...item)), pairs);
  await app.openPath('/sync');
}

export const scenes: Scenes = {
  'sign-in': ({ app }) => app.openAsGuest({ path: '/sign-in' }),
  'sign-in-refused': async ({ app, page }) => {
    await app.openAsGuest({ path: '/sign-in' });
    await page.getByRole('textbox', { name: 'Email' }).fill('nobody@example.com');
    await page.getByLabel('Password').fill('wrong password');
    await app.tap('Sign in');
    await page.getByRole('alert').waitFor();
  },
  'sign-up-invalid': async ({ app, page }) => {
    await app.openAsGuest({ path: '/sign-up?email=sam%40example' });
    await app.tap('Create account');
    await page.getByRole('alert').first().waitFor();
  },
  reset: ({ app }) => app.openAsGuest({ path: '/reset-password' }),
  'reset-sent': async ({ app, page }) => {
    await app.openAsGuest({ path: '/reset-password?email=nobody%40example.com' });
    await app.tap('Send reset link');
    await page.getByText('Check your inbox').waitFor();
  },
  'upload-over-limit': async ({ app, page }) => {
    const [namesake] = buildPlayers([5]);
    const players = [...buildAccountPlayers(19), { ...namesake, id: randomUUID() }];
    await app.openAsGuest({ records: buildSeason(), path: '/settings' });
    await app.signIn(await createTestAccount({ records: { players } }));
    await page.getByText('Room for 5 more players').waitFor();
  },
  'sign-in-required': ({ app }) => app.openAsGuest({ path: '/sync' }),
  'sync-needs-connection': async ({ app, page }) => {
    const { account } = await app.openAsOrganiser();
    await page.route(/documents:batchGet/, (route) => route.abort());
    const records = { matches: [buildMatch()], players: buildPlayers([6, 7]) };
    await openSyncWithQueue(app, account, records);
    await page.context().setOffline(true);
    await page.getByRole('heading', { name: 'Needs connection' }).waitFor();
  },
  'sync-rejected': async ({ app, page }) => {
    const { account } = await app.openAsOrganiser({
      records: { players: buildAccountPlayers(25) },
    });
    const name = 'Maximilian Featherstonehaugh-Cholmondely';
    await openSyncWithQueue(app, account, { players: [buildPlayer({ id: randomUUID(), name })] });
    await page.getByRole('heading', { name: 'Not synced' }).waitFor();
  },
  delete: ({ app }) =>
    app.openAsOrganiser({ tier: 'paid', records: buildSeason(), path: '/delete-account' }),
};
