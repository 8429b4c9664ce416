import { computeReminderJobs, isDueInApp } from '@/domain/reminders';
import { formatReminderOffset } from '@/domain/reminderText';

import { buildMatch, NOW } from '../support/factories';
import {
  buildFixtureMatch,
  buildSchedule,
  FIXTURE,
  formatJob,
  parseLocalTime,
} from '../support/schedules';

const TONIGHT_JOBS = ['before 2027-01-14 18:00', 'after 2027-01-14 20:30'];
const NEXT_WEEK_JOBS = ['before 2027-01-21 18:00', 'after 2027-01-21 20:30'];

const computeJobs = (fields = {}, weekCount = 1) =>
  computeReminderJobs(buildSchedule(fields), weekCount);
const formatJobs = (fields?, weekCount?) => computeJobs(fields, weekCount).map(formatJob);

describe('computeReminderJobs', () => {
  test('returns both jobs of a fixture without a match', () => {
    expect(formatJobs()).toEqual(TONIGHT_JOBS);
  });

  test('keeps the local time across the start of daylight saving time', () => {
    expect(formatJobs({ now: parseLocalTime('2027-03-24 12:00') }, 2)).toEqual([
      'before 2027-03-25 18:00',
      'after 2027-03-25 20:30',
      'before 2027-04-01 18:00',
      'after 2027-04-01 20:30',
    ]);
  });

  test.each([
    ['saved for the occurrence', buildFixtureMatch()],
    ['that is a draft', buildFixtureMatch({ status: 'draft' })],
    ['saved without its fixture', buildMatch()],
  ])('replaces the pair of the fixture with that of a match %s', (_, match) => {
    expect(computeJobs({ matches: [match] }).map((job) => job.matchId)).toEqual([
      match.id,
      match.id,
    ]);
  });

  test.each([
    ['has a score', { matches: [buildFixtureMatch({ scoreA: 0, scoreB: 0 })] }],
    ['is cancelled', { matches: [buildFixtureMatch({ status: 'cancelled' })] }],
    ['is skipped', { fixtures: [{ ...FIXTURE, skippedDates: ['2027-01-14'] }] }],
  ])('continues with the next week when this one %s', (_, fields) => {
    expect(formatJobs(fields)).toEqual(NEXT_WEEK_JOBS);
  });

  test.each([
    ['linked', buildFixtureMatch()],
    ['overlapping', buildMatch()],
  ])('applies the settings of the fixture to its %s match', (_, match) => {
    const fixtures = [{ ...FIXTURE, reminderMinutes: 30, emailReminders: true }];
    const [job] = computeJobs({ fixtures, matches: [match] });
    expect(job).toMatchObject({ fireAt: parseLocalTime('2027-01-14 18:30'), isEmailEnabled: true });
  });

  test('returns no job for a fixture with reminderMinutes null, nor for its match', () => {
    const fixtures = [{ ...FIXTURE, reminderMinutes: null }];
    expect(computeJobs({ fixtures, matches: [buildFixtureMatch()] }, 4)).toEqual([]);
  });

  test('uses the default offset for a match whose fixture is deleted', () => {
    expect(formatJobs({ fixtures: [], matches: [buildFixtureMatch()] })).toEqual(TONIGHT_JOBS);
  });

  test('includes this week when the previous match is postponed beyond it', () => {
    const kickoff = parseLocalTime('2027-01-16 11:00');
    const matches = [buildFixtureMatch({ fixtureDate: '2027-01-07', kickoff })];
    expect(formatJobs({ matches }).slice(0, 2)).toEqual(TONIGHT_JOBS);
  });

  test('gives a moved kick-off new job ids', () => {
    const match = buildFixtureMatch();
    const [original] = computeJobs({ matches: [match] });
    const [moved] = computeJobs({ matches: [{ ...match, kickoff: match.kickoff + 3_600_000 }] });
    expect(moved.id).not.toBe(original.id);
  });

  test.each([
    ['2027-01-14 19:14', ['before', 'after']],
    ['2027-01-14 19:15', ['after']],
    ['2027-01-17 18:59', ['after']],
    ['2027-01-17 19:00', []],
  ])('at %s the unexpired kinds are %j', (now, expected) => {
    const jobs = computeJobs({ fixtures: [], matches: [buildMatch()], now: parseLocalTime(now) });
    expect(jobs.map((job) => job.kind)).toEqual(expected);
  });
});

describe('isDueInApp', () => {
  const now = parseLocalTime('2027-01-15 09:00');
  const listDueJobs = (fields) =>
    computeJobs({ now, ...fields })
      .filter((job) => isDueInApp(job, fields.now ?? now))
      .map(formatJob);

  test('includes a job from the minute that it fires', () => {
    expect(listDueJobs({ now: NOW })).toEqual([TONIGHT_JOBS[0]]);
  });

  test('excludes a week that ended before the fixture was saved', () => {
    expect(listDueJobs({ fixtures: [{ ...FIXTURE, updatedAt: now }] })).toEqual([]);
  });

  test('includes the score job of a match that was edited after it fired', () => {
    const matches = [buildFixtureMatch({ updatedAt: now })];
    expect(listDueJobs({ matches })).toEqual([TONIGHT_JOBS[1]]);
  });
});

test.each([
  [0, 'At kick-off'],
  [90, '90 minutes before'],
  [60, '1 hour before'],
  [2880, '2 days before'],
])('formatReminderOffset formats %i as "%s"', (minutes, expected) => {
  expect(formatReminderOffset(minutes)).toBe(expected);
});
