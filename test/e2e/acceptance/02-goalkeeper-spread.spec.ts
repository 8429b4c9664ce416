import { buildPlayers } from '../../support/factories';
import { balancePlayers } from '../support/board';
import { expect, test } from '../support/fixtures';

test('acceptance check 2: ten taps on Balance each give one goalkeeper per side', async ({
  app,
  page,
}) => {
  await balancePlayers(app, buildPlayers([2, 9, 1, 3, 4, 5, 6, 7, 8, 10], 2));

  for (let balanceCount = 1; balanceCount <= 10; balanceCount++) {
    if (balanceCount > 1) {
      await app.tap('Back');
      await app.tap('Balance');
    }
    await expect(page.getByRole('button', { name: /goalkeeper, .*, Reds$/ })).toHaveCount(1);
    await expect(page.getByRole('button', { name: /goalkeeper, .*, Blues$/ })).toHaveCount(1);
  }
});
