import type { ReminderJob } from './reminders';
import { formatCount } from './text';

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

export function joinDetails(details: readonly (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the text of a notification, a banner or an email. */
export function formatReminder(
  { kind, pitch, hasTeams }: ReminderJob,
  { squadName, kickoffLabel }: ReminderLabels,
): ReminderText {
  const beforeTitle = hasTeams ? 'Kick-off is coming up' : 'Time to pick the teams';
  return {
    title: kind === 'before' ? beforeTitle : 'What was the score?',
    body: joinDetails([kickoffLabel, squadName, pitch]),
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
