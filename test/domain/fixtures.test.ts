import {
  filterRecentMatches,
  findEarliestOccurrence,
  formatRelativeKickoff,
  updateSkippedDates,
} from '@/domain/fixtures';

import { buildFixture, buildMatch, NOW } from '../support/factories';
import {
  buildFixtureMatch,
  buildSchedule,
  FIXTURE,
  formatLocalTime,
  parseLocalTime,
} from '../support/schedules';

const findNext = (fields) => findEarliestOccurrence(buildSchedule(fields));

describe('findEarliestOccurrence', () => {
  test.each([
    ['2027-01-11 09:00', '2027-01-14 19:00'],
    ['2027-01-14 19:20', '2027-01-14 19:00'],
    ['2027-01-14 20:29', '2027-01-14 19:00'],
    ['2027-01-14 20:30', '2027-01-21 19:00'],
    ['2027-03-26 09:00', '2027-04-01 19:00'],
    ['2027-10-29 09:00', '2027-11-04 19:00'],
    ['2027-12-31 09:00', '2028-01-06 19:00'],
  ])('at %s returns the kick-off %s', (now, expected) => {
    expect(formatLocalTime(findNext({ now: parseLocalTime(now) }).kickoff)).toBe(expected);
  });

  test('keeps an occurrence that is in progress after midnight', () => {
    const fixtures = [buildFixture({ kickoffTime: '23:30' })];
    expect(findNext({ fixtures, now: parseLocalTime('2027-01-15 00:15') }).date).toBe('2027-01-14');
  });

  test('treats weekday 0 as Sunday', () => {
    expect(findNext({ fixtures: [buildFixture({ weekday: 0 })] }).date).toBe('2027-01-17');
  });

  test('returns the earliest of several fixtures', () => {
    const fixtures = [buildFixture({ weekday: 1 }), buildFixture({ weekday: 6 })];
    expect(findNext({ fixtures }).date).toBe('2027-01-16');
  });

  test('returns null without a fixture', () => {
    expect(findNext({ fixtures: [] })).toBeNull();
  });

  test('omits consecutive skipped dates', () => {
    const fixtures = [{ ...FIXTURE, skippedDates: ['2027-01-14', '2027-01-21', '2027-01-28'] }];
    expect(findNext({ fixtures }).date).toBe('2027-02-04');
  });

  test('keeps a skipped date that has a match', () => {
    const fixtures = [{ ...FIXTURE, skippedDates: ['2027-01-14'] }];
    expect(findNext({ fixtures, matches: [buildFixtureMatch()] }).date).toBe('2027-01-14');
  });

  test.each(['played', 'cancelled'])('omits a week whose match is %s', (status) => {
    expect(findNext({ matches: [buildFixtureMatch({ status })] }).date).toBe('2027-01-21');
  });

  test('follows a postponed match to its new kick-off', () => {
    const match = buildFixtureMatch({ kickoff: parseLocalTime('2027-01-16 11:00') });
    const occurrence = findNext({ matches: [match], now: parseLocalTime('2027-01-15 12:00') });
    expect(occurrence).toMatchObject({ date: '2027-01-14', kickoff: match.kickoff, match });
  });

  test('returns the following week first when a match is postponed beyond it', () => {
    const match = buildFixtureMatch({ kickoff: parseLocalTime('2027-01-23 11:00') });
    expect(findNext({ matches: [match] }).date).toBe('2027-01-21');
  });

  test('prefers a saved match to a draft of the same week', () => {
    const saved = buildFixtureMatch();
    expect(findNext({ matches: [buildFixtureMatch({ status: 'draft' }), saved] }).match).toBe(
      saved,
    );
  });

  test('associates an overlapping match of the squad that has no fixture', () => {
    const match = buildMatch({ kickoff: parseLocalTime('2027-01-14 18:45') });
    expect(findNext({ matches: [match] }).match).toBe(match);
  });

  test.each([
    ['another squad', { squadId: 'squad-2' }],
    ['another fixture', { fixtureId: 'fixture-2', fixtureDate: '2027-01-14' }],
    ['the same morning', { kickoff: parseLocalTime('2027-01-14 10:00') }],
  ])('does not associate a match of %s', (_, fields) => {
    expect(findNext({ matches: [buildMatch(fields)] }).match).toBeUndefined();
  });
});

test('filterRecentMatches keeps a match with an old kick-off and an upcoming fixture date', () => {
  const kickoff = parseLocalTime('2026-12-01 19:00');
  const movedMatch = buildFixtureMatch({ kickoff });
  expect(filterRecentMatches([buildMatch({ kickoff }), movedMatch], NOW)).toEqual([movedMatch]);
});

test('updateSkippedDates removes expired dates and adds no duplicate', () => {
  const change = { date: '2027-01-21', isSkipped: true, now: NOW };
  expect(updateSkippedDates(['2026-12-24', '2027-01-21'], change)).toEqual(['2027-01-21']);
});

test.each([
  ['2027-01-14 19:00', 'Tonight, 19:00'],
  ['2027-01-14 12:30', 'Today, 12:30'],
  ['2027-01-15 00:15', 'Tomorrow, 00:15'],
  ['2027-01-13 19:00', 'Yesterday, 19:00'],
  ['2027-01-21 19:00', 'Thu 21 Jan, 19:00'],
])('formatRelativeKickoff formats %s as "%s"', (kickoff, expected) => {
  expect(formatRelativeKickoff(parseLocalTime(kickoff), NOW)).toBe(expected);
});
