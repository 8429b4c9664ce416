import { toCalendarDate, toTimestamp } from '@/domain/dates';
import {
  filterRecentMatches,
  findEarliestOccurrence,
  getOccurrence,
  isPicked,
  type Occurrence,
  type Schedule,
} from '@/domain/fixtures';
import type { MatchInput } from '@/domain/records';

import type { DatabaseState } from './databaseState';

type ScheduleRecords = Pick<DatabaseState, 'fixtures' | 'matches'>;

type FixtureMatchDetails = Partial<Pick<MatchInput, 'id'>> &
  Pick<
    MatchInput,
    'kickoff' | 'pitch' | 'teamAStyleId' | 'teamBStyleId' | 'fixtureId' | 'fixtureDate'
  >;

/** Returns the input of the fixture and reminder functions, in device-local time. */
export function getSchedule({ fixtures, matches }: ScheduleRecords, now: number): Schedule {
  return {
    fixtures: [...fixtures.values()],
    matches: filterRecentMatches(matches.values(), now),
    now,
    toTimestamp,
  };
}

/** Returns the squad's next game. The result is a new object, so this is not a store selector. */
export function findNextOccurrence(
  records: ScheduleRecords,
  squadId: string,
  now: number,
): Occurrence | null {
  const schedule = getSchedule(records, now);
  const fixtures = schedule.fixtures.filter((fixture) => fixture.squadId === squadId);
  return findEarliestOccurrence({ ...schedule, fixtures });
}

/** Returns the squad's next game if it is today, or in progress, and has no teams yet. */
export function findUnpickedOccurrenceToday(
  records: ScheduleRecords,
  squadId: string,
  now: number,
): Occurrence | null {
  const occurrence = findNextOccurrence(records, squadId, now);
  if (!occurrence || isPicked(occurrence.match)) return null;
  return toCalendarDate(occurrence.kickoff) <= toCalendarDate(now) ? occurrence : null;
}

/** Returns one week of a fixture, or null when the fixture does not exist. */
export function findOccurrence(
  { fixtures, matches }: ScheduleRecords,
  fixtureId: string,
  date: string,
): Occurrence | null {
  const fixture = fixtures.get(fixtureId);
  if (!fixture) return null;
  return getOccurrence(fixture, date, { matches: [...matches.values()], toTimestamp });
}

/** Returns the fields that prefill a match. They include the id of a draft, which is completed. */
export function toMatchDetails({ fixture, date, kickoff, match }: Occurrence): FixtureMatchDetails {
  const { pitch, teamAStyleId, teamBStyleId } = match ?? fixture;
  return {
    ...(match?.status === 'draft' && { id: match.id }),
    kickoff,
    pitch,
    teamAStyleId,
    teamBStyleId,
    fixtureId: fixture.id,
    fixtureDate: date,
  };
}
