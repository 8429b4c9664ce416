import dayjs from 'dayjs';

import { toCalendarDate, toTimestamp } from './dates';
import { DEFAULT_KICKOFF_TIME } from './limits';

/**
 * Returns the kick-off to suggest when asking who is in: the next weekly repeat of `lastKickoff`
 * that follows both it and `now`, or tomorrow evening for a squad without matches.
 */
export function suggestDraftKickoff(lastKickoff: number | undefined, now: number): number {
  if (lastKickoff === undefined) {
    return toTimestamp(toCalendarDate(dayjs(now).add(1, 'day').valueOf()), DEFAULT_KICKOFF_TIME);
  }
  const elapsedWeekCount = Math.max(0, dayjs(now).diff(lastKickoff, 'week'));
  return dayjs(lastKickoff)
    .add(elapsedWeekCount + 1, 'week')
    .valueOf();
}
