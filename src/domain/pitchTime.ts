import type { Match } from './records';

type ZonedKickoff = Pick<Match, 'kickoff' | 'timeZone'>;

export interface PitchTime {
  /** "Thursday 14 January" */
  day: string;
  /** "2027" */
  year: string;
  /** "19:00" */
  time: string;
  /** "GMT" */
  zoneName: string;
}

/** Returns UTC for a zone that the organiser's device knows but this runtime's database lacks. */
export function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-GB', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return 'UTC';
  }
}

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  const options = {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZoneName: 'short',
  } as const;
  return new Intl.DateTimeFormat('en-GB', { ...options, timeZone: resolveTimeZone(timeZone) });
}

/** Formats `kickoff` in the match's `timeZone`, for the server and the public page. */
export function getPitchTime({ kickoff, timeZone }: ZonedKickoff): PitchTime {
  const parts = createFormatter(timeZone).formatToParts(kickoff);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    parts.find((part) => part.type === type)?.value ?? '';
  return {
    day: `${getPart('weekday')} ${getPart('day')} ${getPart('month')}`,
    year: getPart('year'),
    time: `${getPart('hour')}:${getPart('minute')}`,
    zoneName: getPart('timeZoneName'),
  };
}

/** Returns "Thursday 14 January 2027, 19:00 GMT". */
export function formatPitchTime(match: ZonedKickoff): string {
  const { day, year, time, zoneName } = getPitchTime(match);
  return `${day} ${year}, ${time} ${zoneName}`;
}
