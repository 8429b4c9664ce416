import { buildPlayers } from '../../support/factories';
import {
  balancePlayers,
  findRedsPlayerName,
  getCentre,
  getGroupPlayers,
  pickUpPlayer,
  readTotals,
} from '../support/board';
import { expect, test } from '../support/fixtures';

test('acceptance check 3: dragging a player rated 7 moves 7 points from A to B', async ({
  app,
  page,
}) => {
  // The two highest-rated players are separated, so each side has a 7 and totals 25.
  await balancePlayers(app, buildPlayers([7, 7, 5, 5, 5, 5, 4, 4, 4, 4]));
  expect(await readTotals(page)).toEqual([25, 25]);
  const target = await getCentre(page.getByRole('button', { name: 'Add a player to Blues' }));

  const touch = await pickUpPlayer(page, await findRedsPlayerName(page, '7'));
  await touch.moveTo(target);
  await touch.release();

  await expect(getGroupPlayers(page, 'Blues')).toHaveCount(6);
  expect(await readTotals(page)).toEqual([18, 32]);
});
