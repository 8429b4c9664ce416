import type { ReminderJob } from './reminders';
import { formatCount, joinDetails } from './text';

const MINUTES_PER_DAY = 24 * 60;

export interface ReminderText {
  title: string;
  body: string;
}

interface ReminderLabels {
  squadName: string | undefined;
  /** The kick-off as the reader should see it when the job fires, such as "Tonight, 19:00". */
  kickoffLabel: string;
}

export function formatReminderTitle({ kind, hasTeams }: ReminderJob): string {
  if (kind === 'after') return 'What was the score?';
  return hasTeams ? 'Kick-off is coming up' : 'Time to pick the teams';
}

/** Returns the text of a notification, a banner or an email. */
export function formatReminder(
  job: ReminderJob,
  { squadName, kickoffLabel }: ReminderLabels,
): ReminderText {
  return {
    title: formatReminderTitle(job),
    body: joinDetails([kickoffLabel, squadName, job.pitch]),
  };
}

/** Returns "30 minutes before", "1 hour before" or "2 days before". */
export function formatReminderOffset(minutes: number): string {
  if (minutes === 0) return 'At kick-off';
  if (minutes % MINUTES_PER_DAY === 0)
    return `${formatCount(minutes / MINUTES_PER_DAY, 'day')} before`;
  if (minutes % 60 === 0) return `${formatCount(minutes / 60, 'hour')} before`;
  return `${formatCount(minutes, 'minute')} before`;
}
