import { buildMatchRecords, MATCH_ID } from '../../support/history';
import { expect, test } from '../support/fixtures';

test('acceptance check 9: a score and its edit update the record of each player', async ({
  app,
  page,
}) => {
  const records = buildMatchRecords();
  const { teamA, teamB } = records.matches[0].lineup;

  async function expectRecord({ name }, wins, drawsAndLosses) {
    await app.tap(new RegExp(`^${name}, rated`));
    await expect(page.getByText(wins, { exact: true })).toBeVisible();
    await expect(page.getByText(drawsAndLosses, { exact: true })).toBeVisible();
    await app.tap('Back');
  }

  await app.openAsGuest({ records, path: `/matches/${MATCH_ID}` });
  await app.tap('Add score');
  await page.getByLabel('Reds score').fill('3');
  await page.getByLabel('Blues score').fill('2');
  await app.tap('Save score');
  for (const player of teamA) await expectRecord(player, '1 won', '0 drawn · 0 lost');
  await expectRecord(teamB[0], '0 won', '0 drawn · 1 lost');

  await app.tap('Edit score');
  await app.tap('Remove a goal from Reds');
  await app.tap('Save score');
  for (const player of teamA) await expectRecord(player, '0 won', '1 drawn · 0 lost');
});
