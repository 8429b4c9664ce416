import { buildPlayer } from '../../support/factories';
import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  guest: ({ app }) => app.openAsGuest({ records: buildSeason(), path: '/settings' }),
  damaged: ({ app }) =>
    app.openAsGuest({ records: { players: [buildPlayer({ rating: 99 })] }, path: '/settings' }),
  unverified: async ({ app, page }) => {
    await app.openAsOrganiser({ emailVerified: false, records: buildSeason(), path: '/settings' });
    await page.getByText('Synced').waitFor();
  },
  'sign-out': async ({ app, page }) => {
    await app.openAsOrganiser({ tier: 'paid', records: buildSeason(), path: '/settings' });
    await page.getByText('Synced').waitFor();
    await app.tap('Sign out');
    await page.getByText('Sign out?').waitFor();
  },
  privacy: ({ app }) => app.openAsGuest({ path: '/privacy' }),
};
