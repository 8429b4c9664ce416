import { Notice } from '@/components/Notice';
import { formatRelativeKickoff } from '@/domain/fixtures';
import { useNow } from '@/hooks/useNow';
import { useApp, useDatabase } from '@/store/appContext';
import { findNextOccurrence } from '@/store/fixtures';
import { getPickDetails, updatePickState } from '@/store/pick';

/** Names the match that Balance picks for, unless the fixture card already does. */
export function PickDetailsNotice({ squadId }: { squadId: string }) {
  const { database } = useApp();
  const now = useNow();
  const details = useDatabase(() => getPickDetails(database, squadId, now));
  const isNextOccurrence = useDatabase((state) => {
    if (!details?.fixtureId) return false;
    const occurrence = findNextOccurrence(state, squadId, now);
    return occurrence?.fixture.id === details.fixtureId && occurrence.date === details.fixtureDate;
  });
  if (!details || isNextOccurrence) return null;

  const kickoffLabel = formatRelativeKickoff(details.kickoff ?? now, now);
  return (
    <Notice
      icon="calendar"
      message={`Picking for: ${[kickoffLabel, details.pitch].filter(Boolean).join(' · ')}`}
      onDismiss={() => updatePickState(database, squadId, { details: null })}
    />
  );
}
