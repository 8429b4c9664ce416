import dayjs from 'dayjs';

import { toTimestamp } from '@/domain/dates';

import { buildFixture, buildMatch, NOW } from './factories';

/** Thursdays at 19:00 with a 60-minute reminder. */
export const FIXTURE = buildFixture({ id: 'fixture-1' });

/** Parses "2027-01-14 18:00" in the zone of the process, which Jest sets to London. */
export function parseLocalTime(text: string): number {
  return dayjs(text).valueOf();
}

export function formatLocalTime(timestamp: number): string {
  return dayjs(timestamp).format('YYYY-MM-DD HH:mm');
}

/** Formats a job as "before 2027-01-14 18:00". */
export function formatJob({ kind, fireAt }): string {
  return `${kind} ${formatLocalTime(fireAt)}`;
}

export function buildSchedule(fields = {}) {
  return { fixtures: [FIXTURE], matches: [], now: NOW, toTimestamp, ...fields };
}

/** Builds the match of `FIXTURE` on 14 January. */
export function buildFixtureMatch(fields = {}) {
  return buildMatch({ fixtureId: FIXTURE.id, fixtureDate: '2027-01-14', ...fields });
}
