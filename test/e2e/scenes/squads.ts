import { buildSquad } from '../../support/factories';
import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

function openSquads(app) {
  const records = buildSeason();
  records.squads.push(
    buildSquad({ id: 'squad-2', name: 'Sunday Sevens', benchPolicy: 'mostGames' }),
  );
  records.players.slice(2, 7).forEach(({ squadIds }) => squadIds.push('squad-2'));
  return app.openAsGuest({ records, path: '/squads' });
}

export const scenes: Scenes = {
  list: ({ app }) => openSquads(app),
  members: async ({ app, page }) => {
    await openSquads(app);
    await app.tap('Players in Sunday Sevens');
    await page.getByRole('checkbox').first().waitFor();
  },
  'duplicate-name': async ({ app, page }) => {
    await openSquads(app);
    await app.tap('Add a squad');
    await page.getByRole('textbox', { name: 'Squad name' }).fill('Sunday sevens');
    await page.getByRole('alert').waitFor();
  },
};
