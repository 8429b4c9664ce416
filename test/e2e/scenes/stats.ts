import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

const season = buildSeason({ matchCount: 24 });
season.players[4].name = 'Maximiliana Featherstonehaugh-Cholmondel';
const [, , marcus, sam, longNamePlayer] = season.players;
const shortSeason = buildSeason({ matchCount: 1 });

export const scenes: Scenes = {
  empty: ({ app }) => app.openAsGuest({ path: '/stats' }),
  'too-few-games': ({ app }) => app.openAsGuest({ records: shortSeason, path: '/stats' }),
  'table-free': ({ app }) => app.openAsGuest({ records: season, path: '/stats' }),
  'table-paid': ({ app }) => app.openAsOrganiser({ tier: 'paid', records: season, path: '/stats' }),
  async 'partnerships-free'({ app }) {
    await app.openAsGuest({ records: season, path: '/stats' });
    await app.tap('Partnerships', 'tab');
  },
  async 'rivalries-paid'({ app }) {
    await app.openAsOrganiser({ tier: 'paid', records: season, path: '/stats' });
    await app.tap('Rivalries', 'tab');
  },
  player: ({ app }) => app.openAsGuest({ records: season, path: `/players/${sam.id}` }),
  'player-without-games': ({ app }) =>
    app.openAsGuest({ records: { ...season, matches: [] }, path: `/players/${longNamePlayer.id}` }),
  'player-not-found': ({ app }) => app.openAsGuest({ path: '/players/unknown' }),
  'head-to-head': ({ app }) =>
    app.openAsGuest({ records: season, path: `/players/${marcus.id}/rivals/${longNamePlayer.id}` }),
};
