import { buildSquad } from '../../support/factories';
import { buildMatchNight, buildReplyRecords, MATCH_ID } from '../../support/matchNight';
import type { Scenes } from '../support/scenes';

const MATCH_PATH = `/matches/${MATCH_ID}`;
const EMAIL_PATH = `${MATCH_PATH}/email`;

async function openPicture({ app, page }, records) {
  await app.openAsGuest({ records, path: MATCH_PATH });
  await app.tap('More ways to share');
  await app.tap('Picture');
  await page.getByRole('button', { name: 'Share picture' }).waitFor();
}

export const scenes: Scenes = {
  async 'link-on'({ app, page }) {
    const records = { ...buildMatchNight(), ...buildReplyRecords() };
    await app.openAsOrganiser({ records, path: MATCH_PATH });
    await app.tap('More ways to share');
    await page.getByRole('button', { name: 'Copy link' }).waitFor();
  },
  picture: (context) => openPicture(context, buildMatchNight()),
  'picture-result-eleven'(context) {
    const records = buildMatchNight({ size: 11, scoreA: 12, scoreB: 10 });
    records.players[2].name = 'Maximilian Featherstonehaugh-Cholmondely';
    return openPicture(context, records);
  },
  async 'email-unverified'({ app, page }) {
    await app.openAsOrganiser({
      records: buildMatchNight(),
      emailVerified: false,
      path: EMAIL_PATH,
    });
    await page.getByText('Confirm your email').waitFor();
  },
  async 'email-recipients'({ app, page }) {
    const squads = [buildSquad({ emailRecipients: ['dev@example.com', 'luka@example.com'] })];
    await app.openAsOrganiser({ records: { ...buildMatchNight(), squads }, path: EMAIL_PATH });
    await page
      .getByLabel('Email addresses')
      .fill('Priya Shah <priya.shah@example.org>; sam@example');
    await app.tap('Add addresses');
    await page.getByText(/isn’t an email address/).waitFor();
  },
  async 'email-partly-refused'({ app, page }) {
    await app.openAsOrganiser({ records: buildMatchNight(), path: EMAIL_PATH });
    await app.tap('Text', 'radio');
    await page.getByLabel('Email addresses').fill('dev@example.com, sam@refused.example');
    await app.tap('Send email');
    await page.getByText(/The mail server refused/).waitFor();
  },
};
