import { DAY_MS } from '@/domain/dates';

import { HOSTING_URL } from '../../support/emulators';
import { NOW, PLAYER_NAMES } from '../../support/factories';
import { createSharedMatch, seedReplies } from '../../support/sharedMatches';
import { openPublicPage, sendReply } from '../support/publicPage';
import type { Scenes } from '../support/scenes';

const MATCH_REQUEST = '**/api/getPublicMatch*';
const LONG_NAMES = [
  'Maximilian Featherstonehaugh-Cholmondely',
  'محمد صلاح',
  'Γιώργος Παπαδόπουλος',
  'Wolfeschlegelsteinhausenbergerdorffsmith',
  ...PLAYER_NAMES.slice(0, 21),
];

async function openMatch(page, options = {}, inCount = 0) {
  const { match, url } = await createSharedMatch({ pitch: 'Riverside 3G, pitch 2', ...options });
  await seedReplies(match, inCount);
  await openPublicPage(page, url);
}

async function openWithResponse(page, handleRequest) {
  const { url } = await createSharedMatch();
  await page.route(MATCH_REQUEST, handleRequest);
  await page.goto(url);
}

export const scenes: Scenes = {
  lineups: async ({ page }) => {
    await openMatch(page, { names: PLAYER_NAMES.slice(0, 11) });
    await page.getByLabel('Your name').fill('Sam');
    await page.getByRole('radio', { name: 'In', exact: true }).tap();
  },
  'eleven-played': ({ page }) =>
    openMatch(page, {
      size: 11,
      names: LONG_NAMES,
      scoreA: 12,
      scoreB: 10,
      teamAStyleId: 'darks',
      teamBStyleId: 'lights',
    }),
  'draft-sent': async ({ page }) => {
    await openMatch(page, { status: 'draft', names: [] }, 6);
    await sendReply(page, 'Sam', 'In');
    await page.getByRole('button', { name: 'Change reply' }).waitFor();
  },
  'reply-offline': async ({ page }) => {
    await openMatch(page, { size: 4 });
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Send reply' }).tap();
    await page.getByText('Enter a name.').waitFor();
  },
  full: ({ page }) => openMatch(page, { status: 'draft', size: 11, names: [] }, 60),
  'called-off': ({ page }) => openMatch(page, { status: 'cancelled' }),
  ended: ({ page }) => openMatch(page, { status: 'draft', names: [], kickoff: NOW - DAY_MS }),
  loading: async ({ page }) => {
    await openWithResponse(page, () => {});
    await page.getByText('Loading the match').waitFor();
  },
  offline: async ({ page }) => {
    await openWithResponse(page, (route) => route.abort('internetdisconnected'));
    await page.getByText('You’re offline').waitFor();
  },
  'not-shared': ({ page }) => openPublicPage(page, `${HOSTING_URL}/m/Unknown000`),
};
