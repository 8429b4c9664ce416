import * as z from 'zod';

import { formatRelativeKickoff } from '@/domain/fixtures';
import { computeReminderJobs, type ReminderJob } from '@/domain/reminders';
import { formatReminder } from '@/domain/reminderText';
import type { PushJob } from '@/services/pushGateway';

import type { DatabaseState } from './databaseState';
import { getSchedule } from './fixtures';
import type { LocalDatabase } from './localDatabase';
import { definePreference } from './preferences';

const MAX_DISMISSED_COUNT = 50;

export const dismissedRemindersPreference = definePreference(
  'dismissedReminderIds',
  z.array(z.string()),
  [],
);

export function listReminderJobs(
  records: Pick<DatabaseState, 'fixtures' | 'matches'>,
  now: number,
  weekCount: number,
): ReminderJob[] {
  return computeReminderJobs(getSchedule(records, now), weekCount);
}

/** `displayedAt` is the time that "Tonight" and "Tomorrow" in the text refer to. */
export function toPushJob(
  job: ReminderJob,
  squads: DatabaseState['squads'],
  displayedAt: number,
): PushJob {
  const { id, matchId, fixtureId, fixtureDate, kind, fireAt } = job;
  const text = formatReminder(job, {
    squadName: squads.size > 1 ? squads.get(job.squadId)?.name : undefined,
    kickoffLabel: formatRelativeKickoff(job.kickoff, displayedAt),
  });
  return { id, matchId, fixtureId, fixtureDate, kind, fireAt, ...text };
}

export function dismissReminder(database: LocalDatabase, jobId: string): Promise<void> {
  const dismissedIds = dismissedRemindersPreference.selectValue(database.getState());
  return dismissedRemindersPreference.setValue(
    database,
    [...dismissedIds, jobId].slice(-MAX_DISMISSED_COUNT),
  );
}
