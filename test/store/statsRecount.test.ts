import { listPlayerPairs } from '@/domain/pairStats';
import { selectSquadPairs } from '@/store/pairs';
import { deleteRecord, updateRecord } from '@/store/recordActions';
import { selectPlayerStats } from '@/store/selectors';

import { SQUAD_ID } from '../support/factories';
import { openTestApp } from '../support/openTestApp';
import { buildSeason } from '../support/season';
import { createSeededRandom } from '../support/seededRandom';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

/** Applies random edits to the database and to a plain list, and returns both. */
async function applyRandomEdits(seed) {
  const random = createSeededRandom(seed);
  const drawInteger = (limit) => Math.floor(random() * limit);
  const season = buildSeason({ matchCount: 30, seed });
  const { database } = await openTestApp({ records: season });
  const matches = season.matches.map((match) => ({ ...match }));
  for (let step = 0; step < 40; step++) {
    const index = drawInteger(matches.length);
    const fields = [
      { status: 'played', scoreA: drawInteger(3), scoreB: drawInteger(3) },
      { status: 'played', scoreA: drawInteger(3), scoreB: drawInteger(3) },
      { status: 'saved', scoreA: null, scoreB: null },
      { status: 'cancelled' },
      { kickoff: drawInteger(1e12) },
      null,
    ][drawInteger(6)];
    if (fields)
      await updateRecord(
        database,
        'matches',
        Object.assign(matches[index], fields).id,
        () => fields,
      );
    else await deleteRecord(database, 'matches', matches.splice(index, 1)[0].id);
    selectPlayerStats(database.getState());
  }
  const playedMatches = matches
    .filter(({ status }) => status === 'played')
    .sort((first, second) => first.kickoff - second.kickoff);
  return {
    state: database.getState(),
    playedMatches,
    playerIds: season.players.map(({ id }) => id),
  };
}

/** Returns 1 for side A, -1 for side B and 0 for neither. */
function getSideSign({ lineup }, playerId) {
  return (
    lineup.teamA.filter(({ id }) => id === playerId).length -
    lineup.teamB.filter(({ id }) => id === playerId).length
  );
}

function listResults(matches, playerId) {
  return matches
    .filter((match) => getSideSign(match, playerId) !== 0)
    .map(
      (match) =>
        ['loss', 'draw', 'win'][
          1 + Math.sign(match.scoreA - match.scoreB) * getSideSign(match, playerId)
        ],
    );
}

function countResults(results) {
  const countResult = (expected) => results.filter((result) => result === expected).length;
  return {
    gameCount: results.length,
    wins: countResult('win'),
    draws: countResult('draw'),
    losses: countResult('loss'),
  };
}

test.each(SEEDS)('records, form and streaks equal a recount (seed %i)', async (seed) => {
  const { state, playedMatches, playerIds } = await applyRandomEdits(seed);
  for (const playerId of playerIds) {
    const results = listResults(playedMatches, playerId);
    const counts = countResults(results);
    const streakStart = results.findLastIndex((result) => result !== results.at(-1)) + 1;
    expect(selectPlayerStats(state).get(playerId)).toEqual({
      ...counts,
      winRate: counts.wins / results.length,
      form: results.slice(-5),
      streak: { result: results.at(-1), length: results.length - streakStart },
    });
  }
});

describe.each([
  ['partners', 1],
  ['rivals', -1],
])('%s', (relation, signProduct) => {
  const filterSharedMatches = (matches, firstId, secondId) =>
    matches.filter(
      (match) => getSideSign(match, firstId) * getSideSign(match, secondId) === signProduct,
    );

  test.each(SEEDS)('equal a recount (seed %i)', async (seed) => {
    const { state, playedMatches, playerIds } = await applyRandomEdits(seed);
    const listSharedMatches = (firstId, secondId) =>
      filterSharedMatches(playedMatches, firstId, secondId);
    const expectedPairCount = playerIds.flatMap((firstId, index) =>
      playerIds
        .slice(index + 1)
        .filter((secondId) => listSharedMatches(firstId, secondId).length > 0),
    ).length;

    const pairs = selectSquadPairs(state, SQUAD_ID, relation);

    expect(pairs).toHaveLength(expectedPairCount);
    for (const pair of pairs) {
      const sharedMatches = listSharedMatches(pair.playerId, pair.otherPlayerId);
      expect(pair).toMatchObject(countResults(listResults(sharedMatches, pair.playerId)));
    }
  });

  test.each(SEEDS)('of one player equal a recount (seed %i)', async (seed) => {
    const { state, playedMatches, playerIds } = await applyRandomEdits(seed);
    const [playerId, ...otherIds] = playerIds;
    const expectedPairs = otherIds.flatMap((otherPlayerId) => {
      const sharedMatches = filterSharedMatches(playedMatches, playerId, otherPlayerId);
      const counts = countResults(listResults(sharedMatches, playerId));
      return sharedMatches.length > 0 ? { playerId, otherPlayerId, ...counts } : [];
    });

    const pairs = listPlayerPairs([...state.matches.values()], relation, playerId);

    expect(new Set(pairs)).toEqual(new Set(expectedPairs));
  });
});

test('stats and pairs are not recomputed until a match changes', async () => {
  const season = buildSeason();
  const { database } = await openTestApp({ records: season });
  const selectResults = () => [
    selectPlayerStats(database.getState()),
    selectSquadPairs(database.getState(), SQUAD_ID, 'rivals'),
  ];
  const [stats, pairs] = selectResults();

  await updateRecord(database, 'players', season.players[0].id, () => ({ rating: 1 }));

  expect(selectResults()[0]).toBe(stats);
  expect(selectResults()[1]).toBe(pairs);
});
