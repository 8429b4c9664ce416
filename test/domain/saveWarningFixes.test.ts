import { balanceTeams } from '@/domain/balance';
import { DAY_MS } from '@/domain/dates';
import { getRatingGap, LINEUP_GROUPS, listLineupPlayers, toLineupPlayer } from '@/domain/lineup';
import { createSeededRandom, getRandomIndex } from '@/domain/random';
import { matchSchema } from '@/domain/records';
import { findSaveWarnings, getWarningKey } from '@/domain/saveWarnings';

import { computeMinimumGap } from '../support/balanceOracle';
import { buildLineup, buildMatch, NOW } from '../support/factories';
import { drawVariedPool } from '../support/randomPools';

const MAX_FIX_COUNT = 20;

/** Deals a pool into random groups, with occasional duplicates, Out replies, dates and scores. */
function drawWarningOptions(seed) {
  const random = createSeededRandom(seed);
  const size = 4 + (seed % 6);
  const players = drawVariedPool(size, random).map(toLineupPlayer);
  if (random() < 0.2)
    players.push({ ...players[0], id: random() < 0.5 ? players[0].id : 'namesake' });
  const lineup = buildLineup([], []);
  for (const player of players)
    lineup[LINEUP_GROUPS[random() < 0.15 ? 2 : getRandomIndex(2, random)]].push(player);
  const score = random() < 0.3 ? { scoreA: 4, scoreB: 2 } : {};
  const kickoff = NOW + (getRandomIndex(3, random) - 1) * DAY_MS;
  return {
    match: buildMatch({ size, lineup, kickoff, ...score }),
    otherMatches: [],
    now: NOW,
    declinedPlayerIds: new Set(
      players
        .slice(1)
        .filter(() => random() < 0.05)
        .map(({ id }) => id),
    ),
  };
}

const allOptions = Array.from({ length: 200 }, (_, seed) => drawWarningOptions(seed));
const fixCases = allOptions.flatMap((options) =>
  findSaveWarnings(options)
    .filter(({ fix }) => fix)
    .map((warning) => ({ warning, before: options.match, after: warning.fix.match, options })),
);
const listNames = ({ lineup }) =>
  listLineupPlayers(lineup)
    .map(({ name }) => name)
    .sort();

describe('the fixes of seeded random matches', () => {
  it('cover all nine kinds that have a fix', () => {
    expect(new Set(fixCases.map(({ warning }) => warning.kind)).size).toBe(9);
  });

  it('clear their warning, or reach the minimum gap of the players', () => {
    for (const { warning, after, options } of fixCases) {
      if (warning.kind === 'ratingGap') {
        expect(getRatingGap(after.lineup)).toBe(
          computeMinimumGap([...after.lineup.teamA, ...after.lineup.teamB]),
        );
      } else {
        expect(findSaveWarnings({ ...options, match: after }).map(getWarningKey)).not.toContain(
          getWarningKey(warning),
        );
      }
    }
  });

  it('lose and add nobody', () => {
    for (const { warning, before, after } of fixCases) {
      const names = listNames(before);
      expect(listNames(after)).toEqual(
        warning.kind === 'duplicatePlayer' ? [...new Set(names)] : names,
      );
    }
  });

  it('return a valid match', () => {
    for (const { after } of fixCases) expect(matchSchema.parse(after)).toEqual(after);
  });

  it('terminate when the first one is applied repeatedly', () => {
    for (const options of allOptions) {
      const findFirstFix = (match) =>
        findSaveWarnings({ ...options, match }).find(({ fix }) => fix)?.fix;
      let fix = findFirstFix(options.match);
      for (let count = 0; fix && count < MAX_FIX_COUNT; count++) fix = findFirstFix(fix.match);
      expect(fix).toBeUndefined();
    }
  });
});

it('raises only an unavoidable gap for a full line-up from balanceTeams', () => {
  const random = createSeededRandom(1);
  for (let index = 0; index < 120; index++) {
    const size = 4 + (index % 8);
    const players = drawVariedPool(size, random);
    if (players.length < 2 * size) continue;
    const match = buildMatch({ size, lineup: balanceTeams({ players, size, random }) });
    const expected = getRatingGap(match.lineup) > 3 ? [{ kind: 'ratingGap', fix: null }] : [];
    expect(findSaveWarnings({ match, otherMatches: [], now: NOW })).toMatchObject(expected);
  }
});
