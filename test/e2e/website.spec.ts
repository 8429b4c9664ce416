import { buildSeason } from '../support/season';
import { expect, test } from './support/fixtures';

test('the browser back button returns from a player to the stats tab', async ({ app, page }) => {
  await app.openAsGuest({ records: buildSeason(), path: '/stats' });
  await page.getByRole('button', { name: /^1\. / }).first().tap();
  await expect(page).toHaveURL(/\/players\/player-\d+$/);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Stats' })).toBeVisible();
});

test('an unknown URL opens the first tab', async ({ app, page }) => {
  await app.openAsGuest({ path: '/unknown/path' });
  await expect(page.getByRole('tab', { name: 'Pick' })).toHaveAttribute('aria-selected', 'true');
});

test('the theme follows a change of the system colour scheme', async ({ app, page }) => {
  await app.openAsGuest();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('tablist', { name: 'Sections' })).toHaveCSS(
    'background-color',
    'rgb(20, 29, 47)',
  );
});

test('Escape closes a sheet', async ({ app, page }) => {
  await app.openAsGuest({ path: '/stats' });
  await app.tap(/^Squad:/);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the Tab key never reaches a control of an inactive tab', async ({ app, page }) => {
  await app.openAsGuest();
  await app.tap('Stats', 'tab');
  for (let index = 0; index < 12; index++) {
    await page.keyboard.press('Tab');
    expect(
      await page.evaluate(() => document.activeElement.closest('[aria-hidden=true]')),
    ).toBeNull();
  }
});

test('the space bar toggles a focused checkbox', async ({ app, page }) => {
  await app.openAsGuest({ records: buildSeason() });
  const checkbox = page.getByRole('checkbox', { name: /^Dev Patel/ });
  await checkbox.press('Space');
  await expect(checkbox).toBeChecked();
});
