import { formatTime, MINUTE_MS, toCalendarDate, toTimestamp } from './dates';
import type { Match } from './records';

const KICKOFF_STEP_MS = 30 * MINUTE_MS;
/** For this long after the usual kick-off, teams are still being picked for that match. */
const LATE_START_MS = 60 * MINUTE_MS;

/**
 * Returns the kick-off of a new match: the squad's usual time when it last played on today's
 * weekday, otherwise the next half hour. It is never before today, nor that of another match.
 * `squadMatches` is ordered newest first.
 */
export function getDefaultKickoff(
  squadMatches: readonly Pick<Match, 'kickoff'>[],
  now: number,
): number {
  const isTaken = (time: number) => squadMatches.some(({ kickoff }) => kickoff === time);
  const lastMatch = squadMatches.find(({ kickoff }) => kickoff <= now);
  if (lastMatch && new Date(lastMatch.kickoff).getDay() === new Date(now).getDay()) {
    const usualKickoff = toTimestamp(toCalendarDate(now), formatTime(lastMatch.kickoff));
    if (usualKickoff >= now - LATE_START_MS && !isTaken(usualKickoff)) return usualKickoff;
  }
  let kickoff = Math.ceil(now / KICKOFF_STEP_MS) * KICKOFF_STEP_MS;
  while (isTaken(kickoff)) kickoff += KICKOFF_STEP_MS;
  return kickoff;
}
