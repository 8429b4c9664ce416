import { createLink } from '../../functions/src/links/createLink';
import { buildLevelTeams } from '../support/boards';
import { createTestContext, HOSTING_URL, readOwnedDocuments, toCaller } from '../support/emulators';
import { buildFee } from '../support/factories';
import { getPlayer, readTotals } from './support/board';
import { expect, test } from './support/fixtures';

test('a late replacement is shared, and the fee and the public page follow', async ({
  app,
  page,
  createDevice,
}) => {
  const records = buildLevelTeams();
  const matchId = records.matches[0].id;
  const { account, toServerId } = await app.openAsOrganiser({
    records: { ...records, fees: [buildFee({ id: matchId })] },
    path: `/matches/${matchId}/late-change`,
  });
  const { link } = await createLink(createTestContext(), toCaller(account), {
    matchId: toServerId(matchId),
  });

  await getPlayer(page, 'Owen Price').tap();
  await getPlayer(page, 'Eli Cohen').tap();
  await expect(page.getByText('Cuts the gap to 0.')).toBeVisible();
  await app.tap('Swap Eli with Finn');
  await expect.poll(() => readTotals(page)).toEqual([29.5, 29.5]);
  await app.tap('Save and share');

  await expect
    .poll(() => app.getSharedTexts())
    .toEqual([
      '⚽ Team change for Thu 14 Jan, 19:00\nOwen out, Reds\nEli in, Blues\nFinn moves to Reds',
    ]);
  await app.tap('Fee', 'tab');
  await expect(page.getByRole('checkbox', { name: /^Eli Cohen/ })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Owen Price/ })).toHaveCount(0);

  await expect
    .poll(async () => JSON.stringify(await readOwnedDocuments(account, 'matches')))
    .toContain('Eli Cohen');
  const visitor = await createDevice();
  await visitor.page.goto(`${HOSTING_URL}/m/${link.slug}`);
  await expect(visitor.page.getByText('Eli Cohen')).toBeVisible();
  await expect(visitor.page.getByText('Owen Price')).toHaveCount(0);
});
