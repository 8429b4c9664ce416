import { DAY_MS, MINUTE_MS } from './dates';
import {
  isPicked,
  isSkipped,
  listOccurrences,
  MATCH_DURATION_MS,
  type Occurrence,
  type Schedule,
} from './fixtures';
import type { Fixture, Match } from './records';

/** The offset of a new fixture, and of a match without a fixture. */
export const DEFAULT_REMINDER_MINUTES = 60;
const BEFORE_EXPIRY_AFTER_KICKOFF_MS = 15 * MINUTE_MS;
const AFTER_EXPIRY_AFTER_KICKOFF_MS = 3 * DAY_MS;

export const REMINDER_KINDS = ['before', 'after'] as const;

export interface ReminderJob extends Pick<
  Match,
  'squadId' | 'fixtureId' | 'fixtureDate' | 'kickoff' | 'timeZone' | 'pitch'
> {
  /** Includes `fireAt`, so that a moved kick-off yields a new job. */
  id: string;
  /** "<fixtureId>_<fixtureDate>" for an occurrence that has no match yet. */
  matchId: string;
  kind: (typeof REMINDER_KINDS)[number];
  fireAt: number;
  hasTeams: boolean;
  isEmailEnabled: boolean;
  /** When the match or fixture that defines the job was last edited. */
  updatedAt: number;
}

type JobTarget = Omit<ReminderJob, 'id' | 'kind' | 'fireAt' | 'isEmailEnabled'>;

function createJobPair(target: JobTarget, fixture: Fixture | undefined): ReminderJob[] {
  const reminderMinutes = fixture ? fixture.reminderMinutes : DEFAULT_REMINDER_MINUTES;
  if (reminderMinutes === null) return [];
  const fireTimes = {
    before: target.kickoff - reminderMinutes * MINUTE_MS,
    after: target.kickoff + MATCH_DURATION_MS,
  };
  return REMINDER_KINDS.map((kind) => ({
    ...target,
    id: `${target.matchId}_${kind}_${fireTimes[kind]}`,
    kind,
    fireAt: fireTimes[kind],
    isEmailEnabled: fixture?.emailReminders ?? false,
  }));
}

function toMatchTarget(match: Match): JobTarget {
  const { id, squadId, fixtureId, fixtureDate, kickoff, timeZone, pitch, updatedAt } = match;
  const fields = { squadId, fixtureId, fixtureDate, kickoff, timeZone, pitch, updatedAt };
  return { ...fields, matchId: id, hasTeams: isPicked(match) };
}

function toOccurrenceTarget({ fixture, date, kickoff }: Occurrence): JobTarget {
  const { id, squadId, timeZone, pitch, updatedAt } = fixture;
  const fields = { squadId, kickoff, timeZone, pitch, updatedAt };
  return { ...fields, matchId: `${id}_${date}`, fixtureId: id, fixtureDate: date, hasTeams: false };
}

function hasExpired({ kind, kickoff }: ReminderJob, now: number): boolean {
  const expiryMs =
    kind === 'before' ? BEFORE_EXPIRY_AFTER_KICKOFF_MS : AFTER_EXPIRY_AFTER_KICKOFF_MS;
  return now >= kickoff + expiryMs;
}

/**
 * Returns the jobs of every match without a score and of the next `weekCount` games of each
 * fixture, earliest first. A job that is already due is included until it expires.
 */
export function computeReminderJobs(schedule: Schedule, weekCount: number): ReminderJob[] {
  const { fixtures, matches, now } = schedule;
  const occurrences = fixtures.flatMap((fixture) => listOccurrences(fixture, schedule, weekCount));
  const findFixture = (match: Match) =>
    fixtures.find((fixture) => fixture.id === match.fixtureId) ??
    occurrences.find((occurrence) => occurrence.match === match)?.fixture;

  const occurrenceJobs = occurrences
    .filter((occurrence) => !occurrence.match && !isSkipped(occurrence))
    .flatMap((occurrence) => createJobPair(toOccurrenceTarget(occurrence), occurrence.fixture));
  const matchJobs = matches
    .filter(({ status }) => status === 'draft' || status === 'saved')
    .flatMap((match) => createJobPair(toMatchTarget(match), findFixture(match)));
  return [...occurrenceJobs, ...matchJobs]
    .filter((job) => !hasExpired(job, now))
    .sort((first, second) => first.fireAt - second.fireAt);
}

/**
 * Tests whether the banner shows `job`. A match without a score always counts. Any other job must
 * have become due after the last edit, so a new fixture does not ask about the previous week.
 */
export function isDueInApp(job: ReminderJob, now: number): boolean {
  const needsScore = job.kind === 'after' && job.hasTeams;
  return job.fireAt <= now && (needsScore || job.updatedAt < job.fireAt);
}

export function isBeforeJobOf(job: ReminderJob, occurrence: Occurrence | null): boolean {
  if (!occurrence || job.kind !== 'before') return false;
  return job.matchId === (occurrence.match?.id ?? toOccurrenceTarget(occurrence).matchId);
}
