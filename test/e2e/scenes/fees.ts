import { DAY_MS } from '@/domain/dates';

import { buildFee, buildMatch, NOW } from '../../support/factories';
import { buildMatchNight, buildPayments, MATCH_ID } from '../../support/matchNight';
import type { Scenes } from '../support/scenes';

const FEE_PATH = `/matches/${MATCH_ID}?tab=fee`;

/** Three of ten have paid £5.00. */
function buildFeeRecords({ totalPence = 5000, exemptCount = 0, ...matchFields } = {}) {
  const records = buildMatchNight(matchFields);
  const payments = buildPayments(records.players.slice(0, 3), 500);
  const exemptPlayerIds = payments.slice(0, exemptCount).map(({ id }) => id);
  return { ...records, fees: [buildFee({ id: MATCH_ID, totalPence, payments, exemptPlayerIds })] };
}

export const scenes: Scenes = {
  async 'no-cost'({ app, page }) {
    const records = buildMatchNight();
    const lastMatch = buildMatch({ kickoff: NOW - 7 * DAY_MS });
    records.matches.push(lastMatch);
    const fees = [buildFee({ id: lastMatch.id })];
    await app.openAsGuest({ records: { ...records, fees }, path: FEE_PATH });
    await page.getByText('Split the pitch cost').waitFor();
  },
  async cost({ app, page }) {
    await app.openAsGuest({ records: buildMatchNight(), path: FEE_PATH });
    await app.tap('Enter the cost');
    await page.getByRole('textbox', { name: 'Pitch cost' }).fill('52,50');
  },
  async collecting({ app, page }) {
    await app.openAsGuest({ records: buildFeeRecords(), path: FEE_PATH });
    await page.getByText('3 of 10 paid').waitFor();
  },
  async payers({ app, page }) {
    await app.openAsGuest({ records: buildFeeRecords(), path: FEE_PATH });
    await app.tap(/10 people paying/);
    await page.getByText('10 paying £5.00 each').waitFor();
  },
  async 'share-changed'({ app, page }) {
    await app.openAsGuest({ records: buildFeeRecords({ exemptCount: 1 }), path: FEE_PATH });
    await page
      .getByText('To square up')
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  },
  async 'called-off'({ app, page }) {
    await app.openAsGuest({ records: buildFeeRecords({ status: 'cancelled' }), path: FEE_PATH });
    await page
      .getByText('To square up')
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  },
};
