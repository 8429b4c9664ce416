import { MINUTE_MS } from '@/domain/dates';

import { buildFixture, buildMatch, buildPlayers, buildSquad, NOW } from '../../support/factories';
import type { Scenes } from '../support/scenes';

const fixture = buildFixture({ id: 'fixture-1', skippedDates: ['2027-01-28'] });
const records = {
  squads: [buildSquad()],
  players: buildPlayers([6, 6.5, 9, 8.5, 7, 7, 5.5, 5, 4, 4.5], 2),
  fixtures: [fixture],
};
const busyRecords = {
  squads: [buildSquad(), buildSquad({ id: 'squad-2', name: 'Over-50s Walking Football Club' })],
  fixtures: [
    fixture,
    buildFixture({
      squadId: 'squad-2',
      weekday: 3,
      kickoffTime: '10:30',
      size: 11,
      pitch: 'Queen Elizabeth II Jubilee Playing Fields, the far pitch behind the car park',
      teamAStyleId: 'lights',
      teamBStyleId: 'darks',
      reminderMinutes: null,
    }),
  ],
  matches: [buildMatch({ fixtureId: fixture.id, fixtureDate: '2027-01-14' })],
};
const AFTERNOON = NOW - 180 * MINUTE_MS;

export const scenes: Scenes = {
  empty: ({ app }) => app.openAsGuest({ path: '/fixtures' }),
  list: async ({ app, page }) => {
    await app.openAsGuest({ records: busyRecords, path: '/fixtures' });
    await page.getByText('Notifications are off').waitFor();
  },
  'editor-new': ({ app }) => app.openAsGuest({ path: '/edit-fixture' }),
  'editor-error': async ({ app, page }) => {
    await app.openAsGuest({ records: busyRecords, path: '/edit-fixture?fixtureId=fixture-1' });
    await page.getByRole('textbox', { name: 'Pitch' }).fill('Riverside 3G '.repeat(7));
    await page.getByText('The pitch can be up to 80 characters.').waitFor();
  },
  'editor-unverified': async ({ app, page }) => {
    await app.openAsOrganiser({
      emailVerified: false,
      records: { ...records, fixtures: [{ ...fixture, emailReminders: true }] },
      path: '/edit-fixture?fixtureId=fixture-1',
    });
    await page.getByRole('button', { name: 'Delete fixture' }).scrollIntoViewIfNeeded();
  },
  picking: async ({ app, page }) => {
    await app.openAsGuest({ records, now: AFTERNOON });
    await app.tap('Pick Team');
    await page.getByText('Picking for tonight, 19:00').waitFor();
  },
  'card-menu': async ({ app, page }) => {
    await app.openAsGuest({ records, now: AFTERNOON });
    await app.tap(/^Tonight, 19:00/);
    await page.getByText('Skip this week').waitFor();
  },
  'card-due': async ({ app, page }) => {
    await app.openAsGuest({ records });
    await page.getByText('Time to pick the teams').waitFor();
  },
  'banner-after': async ({ app, page }) => {
    await app.openAsGuest({ records, now: NOW + 150 * MINUTE_MS, path: '/matches' });
    await page.getByText('What was the score?').last().waitFor();
  },
};
