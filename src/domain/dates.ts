import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

// The functions below use device-local time: dayjs's timezone plugin is incorrect on Hermes.

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "2027-01-07". */
export function toCalendarDate(timestamp: number): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

/** Returns "19:00". */
export function formatTime(timestamp: number): string {
  return dayjs(timestamp).format('HH:mm');
}

/** Returns "Thu 7 Jan", followed by the year when it differs from the year of `now`. */
export function formatDate(timestamp: number, now: number): string {
  const date = dayjs(timestamp);
  return date.format(date.isSame(now, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

/** Returns "Thu 7 Jan, 19:00". */
export function formatKickoff(timestamp: number, now: number): string {
  return `${formatDate(timestamp, now)}, ${formatTime(timestamp)}`;
}

/** Converts a local "YYYY-MM-DD" date and "HH:mm" time to epoch milliseconds. */
export function toTimestamp(calendarDate: string, timeOfDay: string): number {
  return dayjs(`${calendarDate}T${timeOfDay}`).valueOf();
}
