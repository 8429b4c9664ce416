import { buildLevelTeams, toUnsavedBoard } from '../support/boards';
import { buildLineup, buildPlayers, buildSquad } from '../support/factories';
import {
  findRedsPlayerName,
  getCentre,
  getGroupPlayers,
  getPlayer,
  pickUpPlayer,
  readTotals,
  startTouch,
} from './support/board';
import { expect, test } from './support/fixtures';

const openLevelBoard = (app) =>
  app.openAsGuest({ ...toUnsavedBoard(buildLevelTeams()), path: '/teams' });

async function openElevens(app) {
  const players = buildPlayers(Array(22).fill(5));
  const records = buildLevelTeams({
    size: 11,
    lineup: buildLineup(players.slice(0, 11), players.slice(11)),
  });
  await app.openAsGuest({ ...toUnsavedBoard({ ...records, players }), path: '/teams' });
}

test('a sideways pull swaps two players without a hold, and the board survives a reload', async ({
  app,
  page,
}) => {
  await openLevelBoard(app);
  const target = await getCentre(getPlayer(page, 'Sam Okafor'));
  const touch = await startTouch(page, getPlayer(page, 'Marcus Lee'));
  await touch.moveTo(target);
  await touch.release();
  await expect(getPlayer(page, 'Sam Okafor')).toHaveAccessibleName(/, Reds$/);

  await page.reload();
  expect(await readTotals(page)).toEqual([31, 32]);
});

test('a drag that rests at the bottom edge scrolls an 11-a-side board to the bench', async ({
  app,
  page,
}) => {
  await openElevens(app);
  const benchSlot = page.getByRole('button', { name: /to the bench$/ });
  await expect(benchSlot).not.toBeInViewport();

  const touch = await pickUpPlayer(page, 'Dev Patel');
  await touch.moveTo({ x: 100, y: 760 });
  await expect(benchSlot).toBeInViewport({ ratio: 1 });
  await touch.moveTo(await getCentre(benchSlot));
  await touch.release();

  await expect(getGroupPlayers(page, 'Bench')).toHaveText(/Dev Patel/);
});

test('the core job works with the keyboard and labelled controls alone', async ({ app, page }) => {
  const activate = (name) => page.getByRole('button', { name, exact: true }).press('Enter');
  await app.openAsGuest({
    records: { squads: [buildSquad()], players: buildPlayers(Array(10).fill(5)) },
  });
  await activate('Select all');
  await activate('Balance');
  const name = await findRedsPlayerName(page);

  await getPlayer(page, name).press('Enter');
  await getGroupPlayers(page, 'Blues').first().press('Enter');
  await expect(getPlayer(page, name)).toHaveAccessibleName(/, Blues$/);
  await activate('Share teams');
  await activate('Save match');

  await page.waitForURL(/\/matches\/[\w-]+$/);
  expect(await app.getSharedTexts()).toEqual([
    expect.stringMatching(new RegExp(`\\nBlues\\n[^]*• ${name}`)),
  ]);
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false, viewport: { width: 1280, height: 900 } });

  test('a vertical drag benches a player and leaves nobody selected', async ({ app, page }) => {
    await openLevelBoard(app);
    const { x, y } = await getCentre(getPlayer(page, 'Ravi Nair'));
    await getPlayer(page, 'Joe Byrne').hover();
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 8 });
    await page.mouse.up();

    await expect(getPlayer(page, 'Joe Byrne')).toHaveAccessibleName('Joe Byrne, rated 4, Bench');
    await expect(page.getByText('Move here')).toHaveCount(0);
  });
});
