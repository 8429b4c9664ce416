import { DAY_MS } from '@/domain/dates';
import { EMPTY_LINEUP } from '@/domain/lineup';
import { NO_SCORE } from '@/domain/matchState';

import {
  buildFee,
  buildLink,
  buildMatch,
  buildSquad,
  buildTeamStyle,
} from '../../support/factories';
import { buildMatchRecords, LAST_KICKOFF, MATCH_ID } from '../../support/history';
import { buildSeason } from '../../support/season';
import type { Scenes } from '../support/scenes';

const WEEK_MS = 7 * DAY_MS;
const MATCH_PATH = `/matches/${MATCH_ID}`;
const PLAYED = { scoreA: 7, scoreB: 5 };
const DRAFT = { status: 'draft', lineup: EMPTY_LINEUP, kickoff: LAST_KICKOFF + 2 * WEEK_MS };

function buildEveryState() {
  const records = buildMatchRecords();
  const [{ lineup }] = records.matches;
  const buildWeek = (weekOffset, fields = {}) =>
    buildMatch({ lineup, kickoff: LAST_KICKOFF + weekOffset * WEEK_MS, ...fields });
  records.matches.push(buildMatch(DRAFT), buildWeek(1), buildWeek(-1, { status: 'cancelled' }));
  return { ...records, fees: [buildFee({ id: MATCH_ID })] };
}

function buildLongNames(size, matchFields = {}) {
  const season = buildSeason({ matchCount: 3, playerCount: 2 * size + 2, size });
  season.players.slice(0, 5).forEach((player, index) => {
    player.name = `Maximiliano Wolfeschlegelsteinhausen ${'ABCDE'[index]}jr`;
  });
  const teamStyles = ['Wednesday Wanderers', 'Athletico Marmalade'].map((name, index) =>
    buildTeamStyle({ name, colour: ['#F59E0B', '#F1F5FB'][index] }),
  );
  Object.assign(season.matches[0], {
    id: MATCH_ID,
    scoreA: 12,
    scoreB: 10,
    pitch: 'Hackney Marshes Centre, the floodlit pitch behind the north car park',
    teamAStyleId: teamStyles[0].id,
    teamBStyleId: teamStyles[1].id,
    ...matchFields,
  });
  return {
    ...season,
    teamStyles,
    squads: [buildSquad({ name: 'Thursday Night Veterans League' })],
  };
}

const openMatch = (app, fields, search = '') =>
  app.openAsGuest({ records: buildMatchRecords(fields), path: MATCH_PATH + search });

export const scenes: Scenes = {
  empty: ({ app }) => app.openAsGuest({ path: '/matches' }),
  played: ({ app }) => app.openAsGuest({ records: buildSeason(), path: '/matches' }),
  states: ({ app }) => app.openAsGuest({ records: buildEveryState(), path: '/matches' }),
  'free-limit': ({ app }) =>
    app.openAsGuest({ records: buildSeason({ matchCount: 20 }), path: '/matches' }),
  async 'hidden-links'({ app }) {
    const records = buildSeason({ matchCount: 16 });
    const links = records.matches.map(({ id }) => buildLink({ id }));
    await app.openAsOrganiser({ records: { ...records, links }, path: '/matches' });
  },
  'long-names': ({ app }) => app.openAsGuest({ records: buildLongNames(11), path: '/matches' }),
  async 'no-results'({ app, page }) {
    await app.openAsGuest({ records: buildSeason(), path: '/matches' });
    await app.tap('Search matches');
    await page.getByRole('searchbox').fill('Wembley');
    await page.getByText('Nothing found').waitFor();
  },
  'detail-played': ({ app }) =>
    app.openAsGuest({
      records: { ...buildMatchRecords(PLAYED), fees: [buildFee({ id: MATCH_ID })] },
      path: MATCH_PATH,
    }),
  async 'detail-ratings'({ app, page }) {
    await openMatch(app, { kickoff: LAST_KICKOFF + WEEK_MS });
    await page.getByRole('button', { name: /^Tariq Aziz, rated/ }).scrollIntoViewIfNeeded();
  },
  'detail-needs-score': ({ app }) =>
    app.openAsGuest({
      records: buildLongNames(5, { ...NO_SCORE, status: 'saved' }),
      path: MATCH_PATH,
    }),
  'detail-eleven': ({ app }) => app.openAsGuest({ records: buildLongNames(11), path: MATCH_PATH }),
  'detail-draft': ({ app }) => openMatch(app, DRAFT, '?tab=lineups'),
  'detail-called-off': ({ app }) => openMatch(app, { status: 'cancelled' }),
  'detail-hidden': ({ app }) => openMatch(app, { kickoff: LAST_KICKOFF - 20 * WEEK_MS }),
  async score({ app, page }) {
    await openMatch(app, PLAYED, '?action=score');
    await page.getByRole('dialog', { name: 'Final score' }).waitFor();
  },
  async 'past-match'({ app, page }) {
    await app.openAsGuest({ records: buildMatchRecords(PLAYED), path: '/past-match' });
    await app.tap('Add a goal for Reds');
    await app.tap('Dev Patel on Reds', 'checkbox');
    await app.tap('Finn Doyle on Blues', 'checkbox');
    await page.getByText('1 v 1').waitFor();
  },
  async 'past-match-errors'({ app, page }) {
    await app.openAsGuest({ path: '/past-match' });
    await page.getByLabel('Reds score').fill('3');
    await app.tap('Save');
    await page.getByText('Enter a score for both teams.').waitFor();
  },
};
