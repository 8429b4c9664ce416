import { buildPlayers } from '../../support/factories';
import { balancePlayers, findRedsPlayerName, getGroupPlayers, getPlayer } from '../support/board';
import { expect, test } from '../support/fixtures';

test('acceptance check 4: tapping a player and then an empty slot moves the player there', async ({
  app,
  page,
}) => {
  await balancePlayers(app, buildPlayers([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]));
  const name = await findRedsPlayerName(page);

  await getPlayer(page, name).tap();
  await app.tap(`Move here: ${name} to Blues`);

  await expect(getPlayer(page, name)).toHaveAccessibleName(/, Blues$/);
  await expect(getGroupPlayers(page, 'Reds')).toHaveCount(4);
});
