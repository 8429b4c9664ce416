import type { Locator, Page } from '@playwright/test';

import { buildSquad } from '../../support/factories';
import type { AppDriver } from './appDriver';

/** Locates the players of the team, or of the bench, named `groupName`. */
export function getGroupPlayers(page: Page, groupName: string) {
  return page.getByRole('button', { name: new RegExp(`, rated [\\d.]+, ${groupName}`) });
}

export function getPlayer(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) });
}

export function getTotal(page: Page, side: 'teamA' | 'teamB') {
  return page.getByTestId(`total-${side}`);
}

export async function getCentre(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const MOVE_STEP_COUNT = 12;

/** Puts a finger on `locator` with real touch events, which Playwright has no API for. */
export async function startTouch(page: Page, locator: Locator) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  // Waits for the end of any animation.
  await locator.tap({ trial: true });
  let position = await getCentre(locator);
  await dispatchTouch('touchStart', [position]);
  return {
    async moveTo(target) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const interpolate = (axis) =>
          position[axis] + ((target[axis] - position[axis]) * step) / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', [{ x: interpolate('x'), y: interpolate('y') }]);
      }
      position = target;
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Holds the player `name` until the board has picked them up. */
export async function pickUpPlayer(page: Page, name: string) {
  const touch = await startTouch(page, getPlayer(page, name));
  await page.getByRole('button', { name: new RegExp(`^${name}, .*selected`) }).waitFor();
  return touch;
}

/** Opens Pick as a guest with `players`, ticks them all and taps Balance. */
export async function balancePlayers(app: AppDriver, players) {
  await app.openAsGuest({ records: { squads: [buildSquad()], players } });
  await app.tap('Select all');
  await app.tap('Balance');
  await getTotal(app.page, 'teamA').waitFor();
}

export async function readTotals(page: Page) {
  return [
    Number(await getTotal(page, 'teamA').innerText()),
    Number(await getTotal(page, 'teamB').innerText()),
  ];
}

/** Returns the name of the first Reds player whose rating matches `ratingPattern`. */
export async function findRedsPlayerName(page: Page, ratingPattern = '.+') {
  const player = page.getByRole('button', { name: new RegExp(`, rated ${ratingPattern}, Reds`) });
  return (await player.first().getAttribute('aria-label')).split(',')[0];
}
