import { buildLongSquad } from '../../support/pick';
import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

function openEditor(app, records, playerIndex) {
  const path = `/edit-player?playerId=${records.players[playerIndex].id}`;
  return app.openAsGuest({ records, path });
}

export const scenes: Scenes = {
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
