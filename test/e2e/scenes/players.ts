import { createTestAccount } from '../../support/emulators';
import { buildLongSquad } from '../../support/pick';
import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

function openEditor(app, records, playerIndex) {
  const path = `/edit-player?playerId=${records.players[playerIndex].id}`;
  return app.openAsGuest({ records, path });
}

export const scenes: Scenes = {
  empty: ({ app }) => app.openAsGuest({ path: '/players' }),
  loading: async ({ app, page }) => {
    // The first sync stays pending while its requests get no response.
    await page.route(/Firestore\/Listen/, () => undefined);
    await app.openAsGuest();
    await app.submitSignIn(await createTestAccount());
    await app.tap('Players', 'tab');
    await page.getByText('Loading', { exact: true }).waitFor();
  },
  'no-results': async ({ app, page }) => {
    await app.openAsGuest({ records: buildSeason(), path: '/players' });
    await page.getByRole('searchbox').fill('Xavier');
    await page.getByText('Nobody by that name').waitFor();
  },
  'limit-prompt': async ({ app, page }) => {
    await app.openAsGuest({ records: buildLongSquad(25), path: '/players' });
    await app.tap('Add a player');
    await page.getByRole('dialog').waitFor();
  },
  'new-sheet': async ({ app, page }) => {
    await app.openAsGuest({ records: buildSeason({ playerCount: 2, matchCount: 0 }) });
    await app.tap('Add someone new');
    await page.getByRole('textbox', { name: 'Name' }).waitFor();
  },
  list: async ({ app }) => {
    await app.openAsGuest({ records: buildSeason(), path: '/players' });
    await app.tap('Win rate', 'radio');
  },
  'over-limit': ({ app }) => app.openAsGuest({ records: buildLongSquad(28), path: '/players' }),
  'new-duplicate': async ({ app, page }) => {
    await app.openAsGuest({ records: buildSeason(), path: '/edit-player' });
    await page.getByRole('textbox', { name: 'Name' }).fill('sam okafor');
    await page.getByText('You already have').waitFor();
  },
  edit: ({ app }) => openEditor(app, buildSeason(), 3),
  'read-only': ({ app }) => openEditor(app, buildLongSquad(28), 27),
};
