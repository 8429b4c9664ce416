import { buildSeason } from '../support/season';
import { expect, test } from './support/fixtures';

test('the rating slider follows a tap and a drag', async ({ app, page }) => {
  await app.openAsGuest({ path: '/edit-player' });
  const slider = page.getByRole('slider', { name: 'Rating' });
  const { x, y, width, height } = await slider.boundingBox();

  await slider.tap({ position: { x: 10, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuetext', '0 out of 10');

  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', '10 out of 10');
});

test('deleting a player returns to the list without them', async ({ app, page }) => {
  await app.openAsGuest({ records: buildSeason(), path: '/players' });
  await app.tap(/^Dev Patel/);
  await app.tap('Edit player');
  await app.tap('Delete player');
  await app.tap('Delete');

  await expect(page).toHaveURL('/players');
  await expect(page.getByText('11 of 25 on the free plan')).toBeVisible();
});

test('the count stays visible while a long squad scrolls', async ({ app, page }) => {
  await app.openAsGuest({ records: buildSeason({ playerCount: 25 }) });
  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 3000);
  await app.tap(/^Zoë Baker/, 'checkbox');

  await expect(page.getByText('1 here · 10 needed').last()).toBeInViewport();
  await expect(page.getByRole('radio', { name: '5-a-side' })).not.toBeInViewport();
});
