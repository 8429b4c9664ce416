import {
  DAY_MS,
  formatKickoff,
  formatTime,
  MINUTE_MS,
  toCalendarDate,
  WEEKDAY_NAMES,
} from './dates';
import { MAX_SKIPPED_DATE_COUNT } from './limits';
import type { Fixture, Match } from './records';
import { toNameKey } from './text';

/** From kick-off to the score reminder. Until then an occurrence is still the current one. */
export const MATCH_DURATION_MS = 90 * MINUTE_MS;
/** A week and a day, so that the previous occurrence is included in every time zone. */
const LOOKBACK_MS = 8 * DAY_MS;
const FIRST_EVENING_TIME = '17:00';

/** Converts a "YYYY-MM-DD" date and an "HH:mm" time in `timeZone` to epoch milliseconds. */
export type TimeConverter = (calendarDate: string, timeOfDay: string, timeZone: string) => number;

/** One week of a fixture. */
export interface Occurrence {
  fixture: Fixture;
  /** The scheduled date, which identifies the occurrence even when its match has been moved. */
  date: string;
  /** The kick-off of `match` when there is one. */
  kickoff: number;
  match: Match | undefined;
}

export interface Schedule {
  fixtures: readonly Fixture[];
  /** Must include every match that `filterRecentMatches` keeps. */
  matches: readonly Match[];
  now: number;
  toTimestamp: TimeConverter;
}

// Calendar dates are stepped in UTC, where every day has 24 hours.
function toUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

function addDays(calendarDate: string, dayCount: number): string {
  return toUtcDate(Date.parse(calendarDate) + dayCount * DAY_MS);
}

/** Returns 0 for a Sunday. */
export function getWeekday(calendarDate: string): number {
  return new Date(calendarDate).getUTCDay();
}

type FixtureIdentity = Pick<Fixture, 'squadId' | 'weekday' | 'kickoffTime' | 'pitch'>;

/** True when both fixtures describe the same weekly game, which would be reminded of twice. */
export function isSameFixture(first: FixtureIdentity, second: FixtureIdentity): boolean {
  return (
    first.squadId === second.squadId &&
    first.weekday === second.weekday &&
    first.kickoffTime === second.kickoffTime &&
    toNameKey(first.pitch) === toNameKey(second.pitch)
  );
}

/** A match below both bounds affects neither an upcoming occurrence nor a reminder. */
export function getRecentBounds(now: number): { kickoff: number; fixtureDate: string } {
  return { kickoff: now - LOOKBACK_MS, fixtureDate: toUtcDate(now - LOOKBACK_MS) };
}

export function filterRecentMatches(matches: Iterable<Match>, now: number): Match[] {
  const bounds = getRecentBounds(now);
  return [...matches].filter(
    ({ kickoff, fixtureDate }) =>
      kickoff >= bounds.kickoff || (fixtureDate !== null && fixtureDate >= bounds.fixtureDate),
  );
}

/** A draft only collects replies, so its week is still to be picked. */
export function isPicked(match: Match | undefined): match is Match {
  return match !== undefined && match.status !== 'draft';
}

/** A match takes precedence over `skippedDates`. */
export function isSkipped({ fixture, date, match }: Occurrence): boolean {
  return !match && fixture.skippedDates.includes(date);
}

/** False once the occurrence has ended, or is skipped, called off or played. */
function isUpcoming(occurrence: Occurrence, now: number): boolean {
  if (hasEnded(occurrence, now)) return false;
  const status = occurrence.match?.status;
  return !isSkipped(occurrence) && status !== 'cancelled' && status !== 'played';
}

export function hasEnded({ kickoff }: Pick<Occurrence, 'kickoff'>, now: number): boolean {
  return now >= kickoff + MATCH_DURATION_MS;
}

const STATUS_PRECEDENCE: Match['status'][] = ['played', 'saved', 'draft', 'cancelled'];

/** A match without a fixture also replaces an occurrence of its squad that it overlaps. */
export function getOccurrence(
  fixture: Fixture,
  date: string,
  { matches, toTimestamp }: Pick<Schedule, 'matches' | 'toTimestamp'>,
): Occurrence {
  const kickoff = toTimestamp(date, fixture.kickoffTime, fixture.timeZone);
  const getRank = (match: Match) => STATUS_PRECEDENCE.indexOf(match.status);
  const [match] = matches
    .filter((candidate) =>
      candidate.fixtureId === null
        ? candidate.squadId === fixture.squadId &&
          Math.abs(candidate.kickoff - kickoff) < MATCH_DURATION_MS
        : candidate.fixtureId === fixture.id && candidate.fixtureDate === date,
    )
    .sort((first, second) => getRank(first) - getRank(second));
  return { fixture, date, kickoff: match?.kickoff ?? kickoff, match };
}

/** Lists the weeks from the previous one until `upcomingCount` of them are still to be played. */
export function listOccurrences(
  fixture: Fixture,
  schedule: Omit<Schedule, 'fixtures'>,
  upcomingCount: number,
): Occurrence[] {
  const startDate = getRecentBounds(schedule.now).fixtureDate;
  let date = addDays(startDate, (fixture.weekday - getWeekday(startDate) + 7) % 7);
  const occurrences: Occurrence[] = [];
  for (let count = 0; count < upcomingCount; date = addDays(date, 7)) {
    const occurrence = getOccurrence(fixture, date, schedule);
    occurrences.push(occurrence);
    // A match that is postponed beyond the following week must not end the list before that week.
    const nextKickoff = schedule.toTimestamp(
      addDays(date, 7),
      fixture.kickoffTime,
      fixture.timeZone,
    );
    if (isUpcoming(occurrence, schedule.now) && occurrence.kickoff < nextKickoff) count += 1;
  }
  return occurrences;
}

/** Returns the earliest occurrence that is still to be played, or is in progress. */
export function findEarliestOccurrence(schedule: Schedule): Occurrence | null {
  // Two weeks, because the match of the second can have been brought forward.
  const [earliest] = schedule.fixtures
    .flatMap((fixture) => listOccurrences(fixture, schedule, 2))
    .filter((occurrence) => isUpcoming(occurrence, schedule.now))
    .sort((first, second) => first.kickoff - second.kickoff);
  return earliest ?? null;
}

/** Returns `skippedDates` with `date` added or removed, and without dates that no longer matter. */
export function updateSkippedDates(
  skippedDates: readonly string[],
  { date, isSkipped, now }: { date: string; isSkipped: boolean; now: number },
): string[] {
  const startDate = getRecentBounds(now).fixtureDate;
  const otherDates = skippedDates.filter((other) => other !== date && other >= startDate);
  return (isSkipped ? [...otherDates, date] : otherDates).slice(-MAX_SKIPPED_DATE_COUNT);
}

/** Returns "Tonight, 19:00", "Tomorrow, 19:00" or "Thu 21 Jan, 19:00", in device-local time. */
export function formatRelativeKickoff(kickoff: number, now: number): string {
  const date = toCalendarDate(kickoff);
  const today = toCalendarDate(now);
  const time = formatTime(kickoff);
  if (date === today) return `${time >= FIRST_EVENING_TIME ? 'Tonight' : 'Today'}, ${time}`;
  if (date === addDays(today, 1)) return `Tomorrow, ${time}`;
  if (date === addDays(today, -1)) return `Yesterday, ${time}`;
  return formatKickoff(kickoff, now);
}

/** Returns "Thursdays, 19:00". */
export function formatFixtureTime(fixture: Pick<Fixture, 'weekday' | 'kickoffTime'>): string {
  return `${WEEKDAY_NAMES[fixture.weekday]}s, ${fixture.kickoffTime}`;
}
