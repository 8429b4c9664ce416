import { buildLeaderboard } from '@/domain/leaderboards';
import {
  countMissingSharedGames,
  filterPairMatches,
  listPairs,
  listPlayerPairs,
  rankPairs,
} from '@/domain/pairStats';
import { computePlayerStats, createEmptyStats } from '@/domain/playerStats';

import { buildLineup, buildMatch, buildPlayers } from '../support/factories';

const players = buildPlayers([5, 5, 5, 5, 5]);
const [dev, luka, marcus, sam, owen] = players;
const lineup = buildLineup([dev, luka], [marcus, sam], [owen]);

function buildResults(scores, matchLineup = lineup) {
  return scores.map(([scoreA, scoreB], index) =>
    buildMatch({ lineup: matchLineup, kickoff: index, scoreA, scoreB }),
  );
}

describe('computePlayerStats', () => {
  test('orders form and streak by kick-off, not by entry', () => {
    const win = buildMatch({ lineup, kickoff: Date.UTC(2026, 6, 14), scoreA: 1, scoreB: 0 });
    const loss = buildMatch({ lineup, kickoff: Date.UTC(2026, 6, 7), scoreA: 0, scoreB: 1 });
    expect(computePlayerStats([win, loss]).get(dev.id)).toMatchObject({
      form: ['loss', 'win'],
      streak: { result: 'win', length: 1 },
    });
  });

  test('changing 3-2 to 2-3 leaves side A with no win and one loss', () => {
    const [match] = buildResults([[3, 2]]);
    const stats = computePlayerStats([{ ...match, scoreA: 2, scoreB: 3 }]);
    expect(stats.get(dev.id)).toMatchObject({ wins: 0, losses: 1 });
  });

  test('a streak can exceed the form length', () => {
    const stats = computePlayerStats(buildResults(Array(7).fill([1, 0]))).get(dev.id);
    expect([stats.form.length, stats.streak.length]).toEqual([5, 7]);
  });

  test('ignores the bench', () => {
    expect(computePlayerStats(buildResults([[1, 0]])).has(owen.id)).toBe(false);
  });

  test('counts a player on both sides on neither', () => {
    const matches = buildResults([[1, 0]], buildLineup([dev, luka], [dev, sam]));
    expect([...computePlayerStats(matches).keys()]).toEqual([luka.id, sam.id]);
  });

  test.each(['draft', 'saved', 'cancelled'])('ignores a %s match', (status) => {
    expect(computePlayerStats([buildMatch({ lineup, scoreA: 1, scoreB: 0, status })]).size).toBe(0);
  });
});

describe('pairs', () => {
  const matches = buildResults([
    [0, 1],
    [0, 1],
    [1, 0],
    [2, 2],
  ]);
  const buildPair = (wins, gameCount) => ({ playerId: 'a', otherPlayerId: 'b', wins, gameCount });

  test('a rivalry is mirrored between its players', () => {
    const findRivalry = (player, rival) =>
      listPlayerPairs(matches, 'rivals', player.id).find((pair) => pair.otherPlayerId === rival.id);
    expect(findRivalry(dev, sam)).toMatchObject({ wins: 1, draws: 1, losses: 2 });
    expect(findRivalry(sam, dev)).toMatchObject({ wins: 2, draws: 1, losses: 1 });
  });

  test.each([dev, luka])('$name has the results of their side with a partner', ({ id }) => {
    expect(listPlayerPairs(matches, 'partners', id)).toMatchObject([
      { playerId: id, wins: 1, draws: 1, losses: 2 },
    ]);
  });

  test('each rivalry is listed once, leader first', () => {
    const pairs = listPairs(matches, 'rivals');
    expect(pairs.map(({ playerId }) => playerId)).toEqual([marcus.id, marcus.id, sam.id, sam.id]);
  });

  test('ranking by win rate breaks ties by games and requires three games', () => {
    const pairs = [buildPair(2, 2), buildPair(2, 4), buildPair(4, 8), buildPair(3, 3)];
    expect(rankPairs(pairs, 'winRate').map(({ gameCount }) => gameCount)).toEqual([3, 8, 4]);
  });

  test('ranking by games breaks ties by win rate', () => {
    const pairs = [buildPair(3, 3), buildPair(2, 4), buildPair(3, 4)];
    expect(rankPairs(pairs, 'gameCount')).toEqual([pairs[2], pairs[1], pairs[0]]);
  });

  test('the missing game count follows the closest pair', () => {
    expect(countMissingSharedGames([buildPair(0, 1), buildPair(0, 2)])).toBe(1);
  });

  test.each([
    ['partners', 4],
    ['rivals', 0],
  ])('two team-mates have %s matches: %i', (relation, expectedCount) => {
    const pair = { playerId: dev.id, otherPlayerId: luka.id };
    expect(filterPairMatches(matches, pair, relation)).toHaveLength(expectedCount);
  });
});

describe('buildLeaderboard', () => {
  function buildStats(records) {
    return new Map(
      records.map(([wins, gameCount], index) => [
        players[index].id,
        { ...createEmptyStats(), wins, gameCount, winRate: wins / gameCount },
      ]),
    );
  }

  test('a single win does not rank first by win rate', () => {
    const leaderboard = buildLeaderboard(
      players,
      buildStats([
        [1, 1],
        [2, 4],
      ]),
      'winRate',
    );
    expect(leaderboard).toMatchObject({ rows: [{ player: luka }], unrankedCount: 1 });
  });

  test.each([
    [4, 3],
    [24, 6],
    [400, 10],
  ])('after %i games, a win rate requires %i', (gameCount, expected) => {
    expect(buildLeaderboard(players, buildStats([[1, gameCount]]), 'winRate').minGameCount).toBe(
      expected,
    );
  });

  test('equal values share a rank', () => {
    const { rows } = buildLeaderboard(
      players,
      buildStats([
        [3, 5],
        [3, 4],
        [1, 5],
      ]),
      'wins',
    );
    expect(rows.map(({ rank }) => rank)).toEqual([1, 1, 3]);
  });

  test('the streak table lists only winning streaks', () => {
    const stats = computePlayerStats(
      buildResults([
        [1, 0],
        [1, 0],
      ]),
    );
    expect(buildLeaderboard(players, stats, 'streak').rows.map(({ player }) => player)).toEqual([
      dev,
      luka,
    ]);
  });
});
