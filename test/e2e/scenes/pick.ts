import { buildFixture, buildMatch, buildSquad, NOW } from '../../support/factories';
import { buildLongSquad, buildPickPreferences } from '../../support/pick';
import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

function openPick(app, selectedCount, { records = buildSeason(), ...pickState } = {}) {
  const preferences = buildPickPreferences(records.players.slice(0, selectedCount), pickState);
  return app.openAsGuest({ records, preferences });
}

export const scenes: Scenes = {
  'first-run': ({ app }) => app.openAsGuest(),
  list: ({ app }) =>
    openPick(app, 11, { records: { ...buildSeason(), fixtures: [buildFixture()] } }),
  'empty-squad': ({ app }) => {
    const squads = [buildSquad(), buildSquad({ id: 'squad-2', name: 'Sunday Sevens' })];
    const records = { ...buildSeason({ matchCount: 0 }), squads };
    return app.openAsGuest({ records, preferences: { activeSquadId: 'squad-2' } });
  },
  'too-few': async ({ app, page }) => {
    await openPick(app, 9);
    await app.tap('Balance');
    await page.getByRole('dialog').waitFor();
  },
  'unsaved-board': async ({ app, page }) => {
    const details = { kickoff: NOW + 50 * 3_600_000, pitch: 'Hackney Marshes' };
    await openPick(app, 23, { records: buildLongSquad(), size: 11, details });
    await app.tap('Balance');
    await page.waitForURL('/teams');
    await app.tap('Back');
    await page.getByText('Back to your teams').waitFor();
  },
  'other-squad-board': async ({ app, page }) => {
    const records = buildSeason();
    records.squads.push(buildSquad({ id: 'squad-2', name: 'Over-50s Walking Football Club' }));
    const board = { match: buildMatch({ squadId: 'squad-2' }), requestKey: '' };
    const preferences = { ...buildPickPreferences(records.players), board };
    await app.openAsGuest({ records, preferences });
    await app.tap('Balance');
    await page.getByText('Discard your other teams?').waitFor();
  },
  search: async ({ app, page }) => {
    await openPick(app, 6, { records: buildLongSquad() });
    await app.tap('Search squad');
    await page.getByRole('searchbox').fill('luka');
    await page.getByText('Add “luka”').waitFor();
  },
  'add-from-pool': async ({ app, page }) => {
    const records = buildSeason({ matchCount: 0 });
    records.players.slice(2).forEach((player) => (player.squadIds = []));
    await app.openAsGuest({ records });
    await app.tap('Add someone new');
    await page.getByText('Not in this squad').first().waitFor();
  },
  scrolled: async ({ app, page }) => {
    await openPick(app, 6, { records: buildLongSquad() });
    await page.getByRole('checkbox').first().hover();
    await page.mouse.wheel(0, 500);
    await page.getByText('6 here · 10 needed').nth(1).waitFor();
  },
};
