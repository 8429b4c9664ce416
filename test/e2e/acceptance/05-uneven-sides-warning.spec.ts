import { buildPlayers } from '../../support/factories';
import { balancePlayers, getGroupPlayers } from '../support/board';
import { expect, test } from '../support/fixtures';

test('acceptance check 5: 6 v 4 warns of uneven sides, and Save anyway stores the match', async ({
  app,
  page,
}) => {
  await balancePlayers(app, buildPlayers([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]));
  await getGroupPlayers(page, 'Blues').first().tap();
  await app.tap(/^Move here: .* to Reds/);

  await app.tap('Save match');
  const sheet = page.getByRole('dialog', { name: 'Check before you save' });
  await expect(sheet).toContainText('Uneven sides');
  await expect(sheet).toContainText('Reds have 6 players and Blues have 4.');
  await app.tap('Save anyway');

  await page.waitForURL(/\/matches\/[\w-]+$/);
  await app.openPath('/matches');
  await expect(page.getByText('6 v 4', { exact: true })).toHaveCount(1);
});
