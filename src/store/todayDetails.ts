import { toCalendarDate } from '@/domain/dates';

import type { MatchDetails } from './board';
import type { DatabaseState } from './databaseState';
import { selectOpenDraft } from './drafts';
import { findUnpickedOccurrenceToday, toMatchDetails } from './fixtures';
import { getDraftDetails } from './matches';

/** Returns the details of the squad's earliest fixture or draft that is today and has no teams. */
export function findTodayDetails(
  state: DatabaseState,
  squadId: string,
  now: number,
): MatchDetails | null {
  const occurrence = findUnpickedOccurrenceToday(state, squadId, now);
  const draft = selectOpenDraft(state, squadId, now);
  const isDraftToday = draft && toCalendarDate(draft.kickoff) <= toCalendarDate(now);
  if (isDraftToday && draft.kickoff < (occurrence?.kickoff ?? Infinity)) {
    return getDraftDetails(draft);
  }
  return occurrence && toMatchDetails(occurrence);
}
