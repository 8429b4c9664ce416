import { balanceTeams, formatGapLabel, rebalanceLineup } from '@/domain/balance';
import { getRatingGap, isGoalkeeper, listLineupPlayers } from '@/domain/lineup';
import { createSeededRandom, shuffle } from '@/domain/random';
import { DEFAULT_STYLE_IDS, resolveTeams } from '@/domain/teamStyles';

import { computeMinimumGap } from '../support/balanceOracle';
import { buildLineup, buildPlayers } from '../support/factories';
import { drawVariedPool } from '../support/randomPools';

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);
const SIZES = [4, 5, 6, 7, 8, 9, 10, 11];

function buildPool(ratings, { goalkeeperCount = 0, gameCounts = [] } = {}) {
  return buildPlayers(ratings, goalkeeperCount).map((player, index) => ({
    ...player,
    gameCount: gameCounts[index] ?? 0,
  }));
}

/** Returns one line-up per seed. */
function balanceRepeatedly(players, size, options = {}) {
  return SEEDS.map((seed) =>
    balanceTeams({ players, size, random: createSeededRandom(seed), ...options }),
  );
}

const listIds = (players) => players.map(({ id }) => id).sort();
const listRatings = (players) => players.map(({ rating }) => rating);
/** Equal for a split and its mirror image. */
const toSplitKey = ({ teamA, teamB }) =>
  [listIds(teamA).join(), listIds(teamB).join()].sort().join('|');

describe.each(SIZES)('balanceTeams on seeded pools of size %i', (size) => {
  const random = createSeededRandom(size);
  const results = Array.from({ length: 120 }, () => {
    const players = drawVariedPool(size, random);
    return { players, lineup: balanceTeams({ players, size, random }) };
  });

  it('reaches the minimum gap of the exact oracle', () => {
    for (const { lineup } of results) {
      expect(getRatingGap(lineup)).toBe(computeMinimumGap([...lineup.teamA, ...lineup.teamB]));
    }
  });

  it('lists every player exactly once', () => {
    for (const { players, lineup } of results)
      expect(listIds(listLineupPlayers(lineup))).toEqual(listIds(players));
  });

  it('fills the sides up to the size, differing by at most one', () => {
    for (const { players, lineup } of results) {
      const starterCount = Math.min(players.length, 2 * size);
      const counts = [lineup.teamA.length, lineup.teamB.length].sort(
        (first, second) => first - second,
      );
      expect(counts).toEqual([Math.floor(starterCount / 2), Math.ceil(starterCount / 2)]);
    }
  });

  it('gives a goalkeeper to as many sides as possible', () => {
    for (const { players, lineup } of results) {
      const sides = [lineup.teamA, lineup.teamB].filter((side) => side.some(isGoalkeeper));
      expect(sides).toHaveLength(Math.min(2, players.filter(isGoalkeeper).length));
    }
  });
});

describe('balanceTeams', () => {
  it('separates the two highest-rated players when the gap ties', () => {
    for (const { teamA, teamB } of balanceRepeatedly(buildPool([9, 9, 5, 5, 5, 5, 1, 1]), 4)) {
      expect([listRatings(teamA), listRatings(teamB)]).toEqual([
        [9, 5, 5, 1],
        [9, 5, 5, 1],
      ]);
    }
  });

  it('gives the short side the better players', () => {
    for (const { teamA, teamB } of balanceRepeatedly(buildPool([8, 8, 7, 7, 6, 6, 6, 6, 6]), 5)) {
      expect([listRatings(teamA), listRatings(teamB)].sort()).toEqual([
        [6, 6, 6, 6, 6],
        [8, 8, 7, 7],
      ]);
    }
  });

  it('counts a rating of 0 as 0', () => {
    const [{ teamA, teamB }] = balanceRepeatedly(buildPool([0, 10, 10, 4, 6, 6, 6, 6]), 4);
    expect([listRatings(teamA), listRatings(teamB)].sort()).toEqual([
      [10, 10, 4, 0],
      [6, 6, 6, 6],
    ]);
  });

  it('separates two goalkeepers even when that widens the gap', () => {
    const [lineup] = balanceRepeatedly(
      buildPool([1, 9, 5, 5, 5, 5, 5, 5], { goalkeeperCount: 2 }),
      4,
    );
    expect(getRatingGap(lineup)).toBe(8);
  });

  it('assigns a lone goalkeeper to either side', () => {
    const lineups = balanceRepeatedly(buildPool(Array(8).fill(5), { goalkeeperCount: 1 }), 4);
    expect(new Set(lineups.map(({ teamA }) => teamA.some(isGoalkeeper)))).toEqual(
      new Set([true, false]),
    );
  });

  it.each([5, 11])('breaks ties at random at size %i', (size) => {
    const lineups = balanceRepeatedly(buildPool(Array(2 * size).fill(5)), size);
    expect(new Set(lineups.map(toSplitKey)).size).toBeGreaterThan(SEEDS.length / 2);
  });

  it('avoids every excluded line-up while another split is as close', () => {
    const players = buildPool([5, 5, 5, 5]);
    const [first, second, third, fourth] = players;
    const excludedLineups = [
      buildLineup([first, third], [second, fourth]),
      buildLineup([second, third], [first, fourth]),
    ];
    const keys = balanceRepeatedly(players, 4, { excludedLineups }).map(toSplitKey);
    expect(new Set(keys)).toEqual(
      new Set([toSplitKey(buildLineup([first, second], [third, fourth]))]),
    );
  });

  it('repeats an excluded line-up when no other split is as close', () => {
    const players = buildPool([10, 10, 4, 0, 6, 6, 6, 6]);
    const previous = buildLineup(players.slice(0, 4), players.slice(4));
    const [lineup] = balanceRepeatedly(players, 4, { excludedLineups: [previous] });
    expect(toSplitKey(lineup)).toBe(toSplitKey(previous));
  });

  it('stops the random starts early when only one closest split exists', () => {
    const players = buildPool([...Array(10).fill(5.5), ...Array(11).fill(5)]);
    const random = jest.fn(createSeededRandom(1));
    balanceTeams({ players, size: 11, random });
    expect(random.mock.calls.length / players.length).toBeLessThan(200);
  });

  it('stores only the snapshot fields of each player', () => {
    const [{ teamA }] = balanceRepeatedly(buildPool([5, 5]), 4);
    expect(Object.keys(teamA[0])).toEqual(['id', 'name', 'rating', 'position']);
  });

  it('rejects fewer than two players', () => {
    expect(() => balanceRepeatedly(buildPool([5]), 4)).toThrow('at least two players');
  });
});

describe('the bench draw', () => {
  const players = buildPool(Array(9).fill(5), { gameCounts: [3, 3, 0, 3, 9, 3, 3, 3, 3] });
  const listBenchedIds = (lineups) => new Set(lineups.flatMap(({ bench }) => listIds(bench)));

  it('benches the player with the fewest games by default', () => {
    expect(listBenchedIds(balanceRepeatedly(players, 4))).toEqual(new Set([players[2].id]));
  });

  it('benches the player with the most games under mostGames', () => {
    const lineups = balanceRepeatedly(players, 4, { benchPolicy: 'mostGames' });
    expect(listBenchedIds(lineups)).toEqual(new Set([players[4].id]));
  });

  it('draws among equal game counts at random', () => {
    expect(listBenchedIds(balanceRepeatedly(buildPool(Array(9).fill(5)), 4)).size).toBeGreaterThan(
      5,
    );
  });

  it('reserves only two of three goalkeepers', () => {
    const pool = buildPool(Array(10).fill(5), {
      goalkeeperCount: 3,
      gameCounts: [0, 0, 0, 1, 1, 1, 1, 1, 1, 1],
    });
    for (const { bench } of balanceRepeatedly(pool, 4))
      expect(bench.filter(isGoalkeeper)).toHaveLength(1);
  });
});

describe('rebalanceLineup', () => {
  const players = buildPlayers(Array(11).fill(5));
  const lineup = buildLineup(players.slice(0, 5), players.slice(5, 10), players.slice(10));

  it('returns a different split of ten equal players, never the mirror image', () => {
    const random = createSeededRandom(1);
    for (let count = 0; count < 500; count++)
      expect(toSplitKey(rebalanceLineup(lineup, random))).not.toBe(toSplitKey(lineup));
  });

  it('keeps the bench', () => {
    expect(rebalanceLineup(lineup, createSeededRandom(1)).bench).toEqual(lineup.bench);
  });

  it('keeps most players on their side', () => {
    for (const seed of SEEDS) {
      const { teamA } = rebalanceLineup(lineup, createSeededRandom(seed));
      expect(
        listIds(teamA).filter((id) => listIds(lineup.teamA).includes(id)).length,
      ).toBeGreaterThanOrEqual(3);
    }
  });

  it('evens sides of six and four', () => {
    const { teamA } = rebalanceLineup(
      buildLineup(players.slice(0, 6), players.slice(6, 10)),
      createSeededRandom(1),
    );
    expect(teamA).toHaveLength(5);
  });

  it('returns null when no other split is as close', () => {
    const unique = buildLineup(buildPlayers([10, 10, 4, 0]), buildPlayers([6, 6, 6, 6]));
    expect(rebalanceLineup(unique, createSeededRandom(1))).toBeNull();
  });

  it('benches the players beyond eleven a side', () => {
    const crowded = buildLineup(buildPlayers(Array(20).fill(5)), buildPlayers(Array(20).fill(6)));
    const { teamA, teamB, bench } = rebalanceLineup(crowded, createSeededRandom(1));
    expect([teamA.length, teamB.length, bench.length]).toEqual([11, 11, 18]);
  });
});

it.each([
  [5, 'Dead level'],
  [7.5, 'Reds by 2.5'],
  [4, 'Blues by 1'],
])('formatGapLabel formats %d against 5 as "%s"', (rating, expected) => {
  const lineup = buildLineup(buildPlayers([rating]), buildPlayers([5]));
  expect(formatGapLabel(lineup, resolveTeams(DEFAULT_STYLE_IDS, new Map()))).toBe(expected);
});

it('shuffle returns each permutation with equal frequency', () => {
  const random = createSeededRandom(1);
  const counts = {};
  for (let count = 0; count < 6000; count++) {
    const key = shuffle([1, 2, 3], random).join();
    counts[key] = (counts[key] ?? 0) + 1;
  }
  expect(Object.values(counts).map((count) => Math.round(count / 250))).toEqual([4, 4, 4, 4, 4, 4]);
});
