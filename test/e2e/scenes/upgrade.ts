import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  guest: ({ app }) => app.openAsGuest({ path: '/upgrade' }),
  async 'restore-failed'({ app, page }) {
    await app.openAsOrganiser({ path: '/upgrade' });
    await app.tap('Restore purchase');
    await page.getByRole('alert').waitFor();
  },
  paid: ({ app }) => app.openAsOrganiser({ tier: 'paid', path: '/upgrade' }),
  async 'team-presets'({ app }) {
    await app.openAsGuest({ path: '/edit-fixture' });
    await app.tap('First team: Reds');
  },
  async 'custom-team'({ app }) {
    await app.openAsOrganiser({ tier: 'paid', path: '/edit-fixture' });
    await app.tap('First team: Reds');
    await app.tap('New team');
  },
};
