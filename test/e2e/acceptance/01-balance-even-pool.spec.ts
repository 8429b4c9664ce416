import { buildPlayers } from '../../support/factories';
import { balancePlayers, getGroupPlayers, readTotals } from '../support/board';
import { expect, test } from '../support/fixtures';

test('acceptance check 1: ten players rated 1 to 10 make sides of five within 1 point', async ({
  app,
  page,
}) => {
  await balancePlayers(app, buildPlayers([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]));

  await expect(getGroupPlayers(page, 'Reds')).toHaveCount(5);
  await expect(getGroupPlayers(page, 'Blues')).toHaveCount(5);
  expect((await readTotals(page)).sort()).toEqual([27, 28]);
});
