import { buildFixture, buildPlayer } from '../../support/factories';
import { buildMatchNight, buildReplyRecords, MATCH_ID } from '../../support/matchNight';
import type { Scenes } from '../support/scenes';

const REPLIES_PATH = `/matches/${MATCH_ID}?tab=replies`;

/** The replies are matched, ambiguous, new and repeated. */
function buildRepliedMatch(fields = {}) {
  const records = buildMatchNight(fields);
  records.players.push(buildPlayer({ name: 'Sam Reid' }));
  const replies = buildReplyRecords({
    in: ['Dev', 'Jordan', 'sam', 'Priya Shah', 'Maximilian Featherstonehaugh-Cholmondely', 'dev'],
    maybe: ['Ravi'],
    out: ['Kofi'],
  });
  return { ...records, ...replies };
}

export const scenes: Scenes = {
  async guest({ app, page }) {
    await app.openAsGuest({ records: buildMatchNight(), path: REPLIES_PATH });
    await page.getByText('Find out who’s coming').waitFor();
  },
  async 'none-offline'({ app, page }) {
    const records = { ...buildMatchNight(), ...buildReplyRecords() };
    await app.openAsOrganiser({ records, path: REPLIES_PATH });
    await page.context().setOffline(true);
    await page.getByText(/back online/).waitFor();
  },
  async list({ app, page }) {
    await app.openAsOrganiser({ records: buildRepliedMatch(), path: REPLIES_PATH });
    await page
      .getByText('In · 6')
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  },
  async choose({ app, page }) {
    await app.openAsOrganiser({ records: buildRepliedMatch(), path: REPLIES_PATH });
    await app.tap('Choose: sam');
    await page.getByText('Who is sam?').waitFor();
  },
  async 'ask-counts'({ app, page }) {
    const fixture = buildFixture({ reminderMinutes: null });
    const draftFields = { status: 'draft', fixtureId: fixture.id, fixtureDate: '2027-01-14' };
    const records = { ...buildRepliedMatch(draftFields), fixtures: [fixture] };
    await app.openAsOrganiser({ records });
    await page.getByRole('button', { name: 'Tick them' }).waitFor();
  },
  async 'ask-unresolved'({ app, page }) {
    await app.openAsOrganiser({ records: buildRepliedMatch({ status: 'draft' }) });
    await app.tap('Tick them');
    await page.getByText('2 ticked').waitFor();
  },
};
