import { buildSeason } from '../support/season';
import { expect, test } from './support/fixtures';
import { waitForFrames } from './support/scenes';

test('the filter and scroll position survive editing a score', async ({ app, page }) => {
  const records = buildSeason();
  records.matches[0].pitch = 'The Cage';
  await app.openAsGuest({ records, path: '/matches' });
  await app.tap('Search matches');
  await page.getByRole('searchbox').fill('riverside');
  await page.getByText(/^11 played/).waitFor();
  const card = page.getByRole('button', { name: /^Thu 26 Nov/ });
  await page.getByTestId('match-list').hover();
  await page.mouse.wheel(0, 700);
  await expect(card).toBeInViewport({ ratio: 1 });
  await waitForFrames(page);
  const { y } = await card.boundingBox();

  await card.tap();
  await app.tap('Edit score');
  await page.getByLabel('Reds score').fill('15');
  await app.tap('Save score');
  await app.tap('Back');

  await expect(card).toHaveAccessibleName(/Reds won 15/);
  await waitForFrames(page);
  expect((await card.boundingBox()).y).toBeCloseTo(y, 0);
  await expect(page.getByRole('searchbox')).toHaveValue('riverside');
});

test('a card opens its score sheet without opening it again after a reload', async ({
  app,
  page,
}) => {
  const records = buildSeason({ matchCount: 1 });
  Object.assign(records.matches[0], { scoreA: null, scoreB: null, status: 'saved' });
  await app.openAsGuest({ records, path: '/matches' });
  await app.tap('Add score for Thu 7 Jan');
  await app.tap('Add a goal for Blues');
  await app.tap('Save score');
  await page.getByRole('heading', { name: 'Blues won 1–0' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Blues won 1–0' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
