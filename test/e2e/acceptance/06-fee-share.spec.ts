import { buildMatchNight, MATCH_ID } from '../../support/matchNight';
import { expect, test } from '../support/fixtures';

test('acceptance check 6: 5000p among 10 is 500p each, and 3 ticks leave 3500p', async ({
  app,
  page,
}) => {
  await app.openAsGuest({ records: buildMatchNight(), path: `/matches/${MATCH_ID}` });
  await app.tap('Fee', 'tab');
  await app.tap('Enter the cost');
  await page.getByRole('textbox', { name: 'Pitch cost' }).fill('50');
  await app.tap('Save cost');

  await expect(page.getByText('£5.00 each', { exact: true })).toBeVisible();
  await expect(page.getByTestId('outstanding')).toHaveText('£50.00');

  for (const name of [/^Dev Patel/, /^Finn Doyle/, /^Joe Byrne/]) await app.tap(name, 'checkbox');

  await expect(page.getByTestId('outstanding')).toHaveText('£35.00');
  await page.reload();
  await expect(page.getByText('3 of 10 paid')).toBeVisible();
});
