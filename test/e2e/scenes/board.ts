import { DAY_MS } from '@/domain/dates';

import { buildLevelTeams, toUnsavedBoard } from '../../support/boards';
import { buildLineup, buildMatch, buildPlayers, buildSquad, NOW } from '../../support/factories';
import { getCentre, getPlayer, pickUpPlayer } from '../support/board';
import type { Scenes } from '../support/scenes';

const LONG_NAME = 'Maximilian Featherstonehaugh-Cholmondely';

function openBoard(app, records = buildLevelTeams()) {
  return app.openAsGuest({ ...toUnsavedBoard(records), path: '/teams' });
}

/** Six against four, with the second goalkeeper on the bench. */
function buildFaultyTeams(fields = {}) {
  const records = buildLevelTeams(fields);
  const { teamA, teamB, bench } = records.matches[0].lineup;
  records.matches[0].lineup = buildLineup(
    [...teamA, teamB[4]],
    [...teamB.slice(1, 4), ...bench],
    [teamB[0]],
  );
  return records;
}

function buildElevens() {
  const players = buildPlayers(
    Array.from({ length: 25 }, (_, index) => 10 - ((index * 7) % 11) / 2),
    2,
  );
  players[0].name = LONG_NAME;
  const getSide = (remainder) => players.slice(0, 22).filter((_, index) => index % 2 === remainder);
  const lineup = buildLineup(getSide(0), getSide(1), players.slice(22));
  const match = buildMatch({
    size: 11,
    lineup,
    pitch: '',
    teamAStyleId: 'lights',
    teamBStyleId: 'darks',
  });
  return { squads: [buildSquad()], players, matches: [match] };
}

async function openLateChange(app, records = buildLevelTeams()) {
  await app.openAsGuest({ records, path: `/matches/${records.matches[0].id}/late-change` });
}

export const scenes: Scenes = {
  level: ({ app }) => openBoard(app),
  selected: async ({ app, page }) => {
    await openBoard(app);
    await getPlayer(page, 'Owen Price').tap();
    await page.getByText('Move here').first().waitFor();
  },
  dragging: async ({ app, page }) => {
    await openBoard(app);
    const touch = await pickUpPlayer(page, 'Marcus Lee');
    const { x, y } = await getCentre(getPlayer(page, 'Priya Shah'));
    await touch.moveTo({ x: x - 45, y: y - 18 });
    await page.getByText('Blues by 4').waitFor();
  },
  marked: ({ app }) => openBoard(app, buildFaultyTeams({ kickoff: NOW - 2 * DAY_MS })),
  elevens: ({ app }) => openBoard(app, buildElevens()),
  warnings: async ({ app, page }) => {
    await openBoard(app, buildFaultyTeams());
    await app.tap('Save match');
    await page.getByText('3 things look off').waitFor();
  },
  'warnings-clear': async ({ app, page }) => {
    await openBoard(app, buildLevelTeams({ size: 6 }));
    await app.tap('Save match');
    await app.tap('Make it 5-a-side');
    await page.getByText('All good').waitFor();
  },
  'late-change': ({ app }) => openLateChange(app),
  'late-change-replacements': async ({ app, page }) => {
    await openLateChange(app);
    await getPlayer(page, 'Owen Price').tap();
    await page.getByText('Best fit from the squad').waitFor();
  },
  'late-change-made': async ({ app, page }) => {
    await openLateChange(app);
    await getPlayer(page, 'Owen Price').tap();
    await getPlayer(page, 'Eli Cohen').tap();
    await page.getByText('Eli in for Owen, Reds').waitFor();
  },
};
