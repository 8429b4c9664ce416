import { parse } from 'csv-parse/sync';

import { toTimestamp } from '@/domain/dates';
import { groupByMonth, summarizeMatches, takeMatchesSince } from '@/domain/history';
import { formatHistoryCsv } from '@/domain/historyCsv';
import { searchMatches } from '@/domain/historySearch';
import { getMatchState } from '@/domain/matchState';
import { scoreTextsSchema } from '@/domain/scoreText';

import { buildLineup, buildMatch, buildPlayer, buildSquad, NOW } from '../support/factories';

const NO_LOOKUPS = { players: new Map(), teamStyles: new Map(), squads: new Map() };
const toMap = (records) => new Map(records.map((record) => [record.id, record]));

describe('getMatchState', () => {
  test.each([
    ['saved', 1, 'upcoming'],
    ['saved', 0, 'needsScore'],
    ['draft', -1, 'draft'],
    ['cancelled', -1, 'cancelled'],
  ])('status %s with kick-off at now + %i ms is %s', (status, offsetMs, expected) => {
    expect(getMatchState(buildMatch({ status, kickoff: NOW + offsetMs }), NOW)).toBe(expected);
  });
});

describe('scoreTextsSchema', () => {
  test.each([
    ['0', 0],
    ['99', 99],
    [' 07 ', 7],
    ['１２', 12],
  ])('parses %j as %i', (text, expected) => {
    expect(scoreTextsSchema.parse({ scoreA: text, scoreB: '1' }).scoreA).toBe(expected);
  });

  test.each(['100', '-1', '2.5', '1e1', 'three'])('rejects %j and names the range', (text) => {
    const { error } = scoreTextsSchema.safeParse({ scoreA: '1', scoreB: text });
    expect(error.issues[0].message).toBe('A score is a whole number from 0 to 99.');
  });

  test('rejects one blank score', () => {
    const { error } = scoreTextsSchema.safeParse({ scoreA: '3', scoreB: ' ' });
    expect(error.issues[0].message).toBe('Enter a score for both teams.');
  });

  test('parses two blank scores as null', () => {
    expect(scoreTextsSchema.parse({ scoreA: '', scoreB: '' })).toBeNull();
  });
});

describe('lists', () => {
  test('takeMatchesSince includes a kick-off equal to the cutoff', () => {
    const matches = [101, 100, 99].map((kickoff) => buildMatch({ kickoff }));
    expect(takeMatchesSince(matches, 100)).toEqual(matches.slice(0, 2));
  });

  test('groupByMonth splits at local midnight and between years', () => {
    const matches = [
      ['2026-07-31', '23:59'],
      ['2026-07-01', '00:00'],
      ['2026-06-30', '23:59'],
      ['2025-06-30', '19:00'],
    ].map(([date, time]) => buildMatch({ kickoff: toTimestamp(date, time) }));
    const items = groupByMonth(matches).map((item) => item.matchCount ?? item.kind);
    expect(items).toEqual([2, 'match', 'match', 1, 'match', 1, 'match']);
  });

  test('summarizeMatches counts wins by team, whichever side it was', () => {
    const matches = [
      buildMatch({ scoreA: 3, scoreB: 1 }),
      buildMatch({ scoreA: 0, scoreB: 2, teamAStyleId: 'blues', teamBStyleId: 'reds' }),
      buildMatch({ scoreA: 1, scoreB: 1 }),
    ];
    expect(summarizeMatches(matches, new Map())).toMatchObject({
      playedCount: 3,
      goalCount: 8,
      drawCount: 1,
      teamWins: [{ team: { name: 'Reds' }, winCount: 2 }],
    });
  });

  test('summarizeMatches ignores the score of a called-off match', () => {
    const matches = [buildMatch({ scoreA: 3, scoreB: 1, status: 'cancelled' })];
    expect(summarizeMatches(matches, new Map())).toMatchObject({ playedCount: 0, goalCount: 0 });
  });
});

describe('searchMatches', () => {
  const [okafor, reid, zoe, callum] = ['Sam Okafor', 'Sam Reid', 'Zoë Baker', 'Callum Reid'].map(
    (name) => buildPlayer({ name }),
  );
  const matches = [
    buildMatch({ id: 'first', lineup: buildLineup([okafor], [callum], [zoe]) }),
    buildMatch({
      id: 'second',
      lineup: buildLineup([reid], []),
      pitch: 'The Cage',
      teamAStyleId: 'bibs',
    }),
  ];
  const findIds = (query, lookups = NO_LOOKUPS) =>
    searchMatches(matches, query, lookups).map(({ id }) => id);

  test.each([
    ['sam', ['first', 'second']],
    ['  SAM\u00A0reid ', ['second']],
    ['zoe', ['first']],
    ['cage', ['second']],
    ['bibs', ['second']],
    ['sam, riverside', ['first']],
    ['zoe cage', []],
    ['.*', []],
    [' ', ['first', 'second']],
  ])('the query %j returns %j', (query, expected) => {
    expect(findIds(query)).toEqual(expected);
  });

  test('a renamed player is found by the current name', () => {
    const players = toMap([{ ...zoe, name: 'Zoë Hart' }]);
    expect(findIds('hart', { ...NO_LOOKUPS, players })).toEqual(['first']);
  });
});

describe('formatHistoryCsv', () => {
  const goalkeeper = buildPlayer({ name: 'Zoë Baker', position: 'gk', rating: 6.5 });
  const [al, bo, cy] = ['Al', '=1+1', 'Cy'].map((name) => buildPlayer({ name }));
  const exportRow = (fields, lookups = NO_LOOKUPS) => {
    const match = buildMatch({ lineup: buildLineup([al, goalkeeper], [bo], [cy]), ...fields });
    return parse(formatHistoryCsv([match], lookups, NOW), { bom: true, columns: true })[0];
  };

  test('a played match has separate goal columns, escaped names and no ratings', () => {
    const lookups = { ...NO_LOOKUPS, squads: toMap([buildSquad()]) };
    expect(exportRow({ scoreA: 0, scoreB: 2, pitch: 'Riverside, 2' }, lookups)).toEqual({
      Date: '2027-01-14',
      'Kick-off': '19:00',
      Squad: 'Thursday Fives',
      Pitch: 'Riverside, 2',
      Status: 'Played',
      'Team A': 'Reds',
      'Team A goals': '0',
      'Team B': 'Blues',
      'Team B goals': '2',
      Winner: 'Blues',
      'Team A players': 'Zoë Baker (GK), Al',
      'Team B players': "'=1+1",
      Bench: 'Cy',
    });
  });

  test('a called-off match has no goals and no winner', () => {
    expect(exportRow({ scoreA: 3, scoreB: 2, status: 'cancelled' })).toMatchObject({
      Status: 'Called off',
      'Team A goals': '',
      Winner: '',
    });
  });
});
