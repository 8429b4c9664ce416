import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  empty: ({ app }) => app.openAsGuest({ path: '/stats' }),
  'table-paid': ({ app }) =>
    app.openAsOrganiser({ tier: 'paid', records: buildSeason({ matchCount: 24 }), path: '/stats' }),
};
