import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { getRatingGap } from '@/domain/lineup';
import { findNewSaveWarnings, findSaveWarnings } from '@/domain/saveWarnings';

import { buildLineup, buildMatch, buildPlayer, NOW, PLAYER_NAMES } from '../support/factories';

const START_OF_TODAY = NOW - 18 * HOUR_MS;
const FOUR = [5, 5, 5, 5];

/** Takes the ratings of each group, with `[rating]` for a goalkeeper. Names follow `PLAYER_NAMES`. */
function buildFours(ratingsA = FOUR, ratingsB = FOUR, benchRatings = [], fields = {}) {
  const names = [...PLAYER_NAMES];
  const groups = [ratingsA, ratingsB, benchRatings].map((ratings) =>
    ratings.map((entry) =>
      buildPlayer({
        name: names.shift(),
        rating: entry[0] ?? entry,
        position: Array.isArray(entry) ? 'gk' : 'any',
      }),
    ),
  );
  return buildMatch({ size: 4, lineup: buildLineup(...groups), ...fields });
}

const buildLevelMatch = (fields) => buildFours(FOUR, FOUR, [], fields);
const findWarnings = (match, options = {}) =>
  findSaveWarnings({ match, otherMatches: [], now: NOW, ...options });
const findWarning = (kind, match, options?) =>
  findWarnings(match, options).find((warning) => warning.kind === kind);
const listKinds = (warnings) => warnings.map(({ kind }) => kind);
const countGroups = ({ lineup }) => [lineup.teamA.length, lineup.teamB.length, lineup.bench.length];

describe('unevenSides', () => {
  it('names both counts', () => {
    const { message } = findWarning('unevenSides', buildFours([5, 5, 5, 5, 5], [5, 5, 5]));
    expect(message).toBe('Reds have 5 players and Blues have 3.');
  });

  it.each([
    [
      'moves the player who leaves the smallest gap',
      [9, 7, 5, 3, 1],
      [5, 5, 5],
      [],
      'Move Marcus to Blues',
    ],
    ['brings on the closest substitute', FOUR, [5, 5, 5], [9, 5.5], 'Bring Joe on for Blues'],
    ['benches the surplus player', [9, 5, 2, 4, 2], FOUR, [], 'Move Marcus to the bench'],
    [
      'keeps the only goalkeeper on their side',
      [[5], 5.5, 5.5, 4, 7],
      [[6], 5, 5],
      [],
      'Move Luka to Blues',
    ],
  ])('%s', (_, ratingsA, ratingsB, bench, expectedLabel) => {
    expect(findWarning('unevenSides', buildFours(ratingsA, ratingsB, bench)).fix.label).toBe(
      expectedLabel,
    );
  });

  it('re-balances when one change is not enough', () => {
    const { fix } = findWarning('unevenSides', buildFours([9, 8, 7, 4, 3, 2], [6, 5]));
    expect([fix.label, getRatingGap(fix.match.lineup)]).toEqual(['Even up and re-balance', 0]);
  });

  it('lowers the size when too few players exist', () => {
    const { fix } = findWarning('unevenSides', buildFours([5, 5, 5, 5, 5], FOUR, [], { size: 5 }));
    expect([fix.match.size, countGroups(fix.match)]).toEqual([4, [4, 4, 1]]);
  });

  it('brings on no substitute who declined', () => {
    const match = buildFours(FOUR, [5, 5, 5], [5]);
    const declinedPlayerIds = new Set([match.lineup.bench[0].id]);
    expect(countGroups(findWarning('unevenSides', match, { declinedPlayerIds }).fix.match)).toEqual(
      [3, 3, 2],
    );
  });
});

describe('benchedGoalkeeper', () => {
  it('offers the swap with the smallest gap', () => {
    expect(findWarnings(buildFours([[5], 5, 5, 5], [8, 6, 4, 2], [[4]]))).toMatchObject([
      {
        title: 'Blues have no goalkeeper',
        message: 'Joe is a goalkeeper and is on the bench.',
        fix: { label: 'Swap Joe in for Tariq' },
      },
    ]);
  });

  it('is absent when both sides have a goalkeeper', () => {
    expect(findWarnings(buildFours([[5], 5, 5, 5], [[5], 5, 5, 5], [[5]]))).toEqual([]);
  });

  it('is raised once for one benched goalkeeper', () => {
    expect(listKinds(findWarnings(buildFours(FOUR, FOUR, [[5]])))).toEqual(['benchedGoalkeeper']);
  });
});

describe('goalkeepersOnOneSide', () => {
  it('names the goalkeepers and swaps one across', () => {
    expect(findWarnings(buildFours([[3], [7], 5, 5], [7, 5, 4, 4]))).toMatchObject([
      {
        title: 'Reds have both goalkeepers',
        message: 'Dev and Luka are together, and Blues have none.',
        fix: { label: 'Swap Luka with Owen' },
      },
    ]);
  });

  it.each([
    ['one against none', [[5], 5, 5, 5], FOUR],
    ['two against one', [[5], [5], 5, 5], [[5], 5, 5, 5]],
  ])('is absent for %s', (_, ratingsA, ratingsB) => {
    expect(findWarnings(buildFours(ratingsA, ratingsB))).toEqual([]);
  });
});

describe('ratingGap', () => {
  it('is absent at a gap of 3', () => {
    expect(findWarnings(buildFours([7, 6, 5, 5]))).toEqual([]);
  });

  it('offers Re-balance at a gap of 3.5', () => {
    expect(findWarnings(buildFours([7, 6.5, 5, 5]))).toMatchObject([
      {
        title: 'Reds are much stronger',
        message: '23.5 against 20, a gap of 3.5.',
        fix: { label: 'Re-balance' },
      },
    ]);
  });

  it('has no fix when no closer split exists', () => {
    expect(findWarnings(buildFours(FOUR, [10, 5, 5, 5]))).toMatchObject([
      { message: '25 against 20, a gap of 5. No closer split of these players exists.', fix: null },
    ]);
  });

  it('states the minimum gap when that would still warn', () => {
    expect(findWarning('ratingGap', buildFours([10, 6, 5, 5])).message).toContain(
      'closest split has a gap of 4.',
    );
  });
});

describe('duplicatePlayer', () => {
  function addToBench(match, fields) {
    return {
      ...match,
      lineup: { ...match.lineup, bench: [{ ...match.lineup.teamA[0], ...fields }] },
    };
  }

  it.each([
    ['the same id', {}],
    ['the same id under an older name', { name: 'Devan' }],
    ['a name that differs in case, accents and spaces', { id: 'other', name: 'DÉVPATEL' }],
  ])('removes the bench copy of %s', (_, fields) => {
    const match = buildFours();
    expect(findWarnings(addToBench(match, fields))).toMatchObject([
      { title: 'Dev Patel is listed twice', fix: { match } },
    ]);
  });

  it('removes the copy on the longer side', () => {
    const match = buildFours();
    const { teamA, teamB } = match.lineup;
    const lineup = buildLineup([teamB[0], ...teamA], teamB);
    expect(findWarning('duplicatePlayer', { ...match, lineup }).fix.match).toEqual(match);
  });

  it('is absent for a shared first name', () => {
    expect(findWarnings(addToBench(buildFours(), { id: 'other', name: 'Dev Singh' }))).toEqual([]);
  });
});

describe('declinedPlayer', () => {
  const findDeclined = (match, player) =>
    findWarnings(match, { declinedPlayerIds: new Set([player.id]) });

  it('swaps in the closest substitute', () => {
    const match = buildFours(FOUR, FOUR, [9, 5]);
    expect(findDeclined(match, match.lineup.teamA[0])).toMatchObject([
      {
        message: 'Dev Patel replied Out but is picked for Reds.',
        fix: { label: 'Swap Kofi in for Dev' },
      },
    ]);
  });

  it('benches the player when there is no substitute', () => {
    const match = buildFours();
    expect(findDeclined(match, match.lineup.teamB[0])[0].fix.label).toBe('Move Owen to the bench');
  });

  it('raises nothing for a declined goalkeeper on the bench', () => {
    const match = buildFours(FOUR, FOUR, [[5]]);
    expect(findDeclined(match, match.lineup.bench[0])).toEqual([]);
  });
});

describe('sizeMismatch', () => {
  it('offers the actual size', () => {
    expect(findWarnings(buildLevelMatch({ size: 5 }))).toMatchObject([
      { kind: 'sizeMismatch', fix: { label: 'Make it 4-a-side', match: { size: 4 } } },
    ]);
  });

  it('has no fix below the smallest size', () => {
    expect(findWarnings(buildFours([5, 5, 5], [5, 5, 5]))).toMatchObject([
      { kind: 'sizeMismatch', fix: null },
    ]);
  });
});

describe('date and score warnings', () => {
  const score = { scoreA: 3, scoreB: 2 };

  it.each([
    ['the start of today without a score', { kickoff: START_OF_TODAY }, []],
    [
      'the end of yesterday without a score',
      { kickoff: START_OF_TODAY - 1 },
      ['pastKickoffWithoutScore'],
    ],
    ['yesterday with a score of 0–0', { kickoff: NOW - DAY_MS, scoreA: 0, scoreB: 0 }, []],
    ['yesterday, cancelled', { kickoff: NOW - DAY_MS, status: 'cancelled' }, []],
    ['the end of today with a score', { kickoff: START_OF_TODAY + DAY_MS - 1, ...score }, []],
    [
      'the start of tomorrow with a score',
      { kickoff: START_OF_TODAY + DAY_MS, ...score },
      ['futureKickoffWithScore'],
    ],
    ['a margin of 20', { scoreA: 23, scoreB: 3 }, []],
    ['a margin of 21', { scoreA: 3, scoreB: 24 }, ['unlikelyScore']],
    ['a draft without teams', { status: 'draft', lineup: buildLineup([], []) }, []],
  ])('%s', (_, fields, expectedKinds) => {
    expect(listKinds(findWarnings(buildLevelMatch(fields)))).toEqual(expectedKinds);
  });

  it('moves the kick-off to today and keeps its local time across a clock change', () => {
    const [{ fix }] = findWarnings(buildLevelMatch({ kickoff: Date.UTC(2026, 6, 1, 18, 30) }));
    expect(fix.match.kickoff).toBe(Date.UTC(2027, 0, 14, 19, 30));
  });
});

describe('duplicateMatch', () => {
  const match = buildFours();

  it('refers to the other match with the same kick-off', () => {
    expect(
      findWarnings(match, { otherMatches: [match, buildMatch({ id: 'other' })] }),
    ).toMatchObject([
      {
        otherMatchId: 'other',
        message: 'This squad has another match on Thu 14 Jan, 19:00 at Riverside 3G.',
      },
    ]);
  });

  it.each([
    { squadId: 'other-squad' },
    { kickoff: match.kickoff + 60_000 },
    { status: 'cancelled' },
  ])('ignores a match with %j', (fields) => {
    expect(findWarnings(match, { otherMatches: [buildMatch(fields)] })).toEqual([]);
  });
});

describe('findNewSaveWarnings', () => {
  const findNew = (previousMatch, match) =>
    findNewSaveWarnings({ match, otherMatches: [], now: NOW }, previousMatch);
  const gapOfFive = buildFours([8, 7, 5, 5]);

  it('omits the warnings that the stored match already has', () => {
    expect(listKinds(findNew(gapOfFive, { ...gapOfFive, size: 6 }))).toEqual(['sizeMismatch']);
  });

  it('omits a gap that the edit narrowed', () => {
    expect(findNew(gapOfFive, buildFours([7, 7, 5, 5]))).toEqual([]);
  });

  it('raises a gap that the edit widened', () => {
    expect(listKinds(findNew(gapOfFive, buildFours([8, 8, 5, 5])))).toEqual(['ratingGap']);
  });

  it('raises line-up warnings when a draft gets its teams', () => {
    expect(listKinds(findNew(buildMatch({ status: 'draft' }), gapOfFive))).toEqual(['ratingGap']);
  });

  it('raises the past date of a draft that gets its teams', () => {
    const kickoff = NOW - DAY_MS;
    const warnings = findNew(
      buildMatch({ status: 'draft', kickoff }),
      buildLevelMatch({ kickoff }),
    );
    expect(listKinds(warnings)).toEqual(['pastKickoffWithoutScore']);
  });

  it('offers no rearrangement of a played match', () => {
    const played = buildFours([[9], [9], 9, 9, 9], FOUR, [], { scoreA: 5, scoreB: 1 });
    expect(findNew(undefined, played)).toMatchObject([{ kind: 'unevenSides', fix: null }]);
  });
});
