import { useShallow } from 'zustand/react/shallow';

import { Notice } from '@/components/Notice';
import { formatRelativeKickoff } from '@/domain/fixtures';
import { useNow } from '@/hooks/useNow';
import { useApp, useDatabase } from '@/store/appContext';
import { findNextOccurrence } from '@/store/fixtures';
import { getPickDetails, updatePickState } from '@/store/pick';
import { findTodayDetails } from '@/store/todayDetails';

/** Names the match that Balance picks for, unless the fixture card or the replies row does. */
export function PickDetailsNotice({ squadId, draftId }: { squadId: string; draftId?: string }) {
  const { database } = useApp();
  const now = useNow();
  const details = useDatabase(useShallow(() => getPickDetails(database, squadId, now)));
  const isNextOccurrence = useDatabase((state) => {
    if (!details?.fixtureId) return false;
    const occurrence = findNextOccurrence(state, squadId, now);
    return occurrence?.fixture.id === details.fixtureId && occurrence.date === details.fixtureDate;
  });
  // With another game today, the replies row does not tell which of the two the teams are for.
  const isOnlyDraft = useDatabase((state) => {
    if (!draftId || details?.id !== draftId) return false;
    const todayDetails = findTodayDetails(state, squadId, now);
    return !todayDetails || todayDetails.id === draftId;
  });
  if (!details || isNextOccurrence || isOnlyDraft) return null;

  const kickoffLabel = formatRelativeKickoff(details.kickoff ?? now, now);
  return (
    <Notice
      icon="calendar"
      message={`Picking for: ${kickoffLabel}`}
      onDismiss={() => updatePickState(database, squadId, { details: null })}
    />
  );
}
