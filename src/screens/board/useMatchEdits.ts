import { useMemo, useState } from 'react';

import { getChangedFields } from '@/domain/changedFields';
import type { MatchInput } from '@/domain/records';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useApp, useDatabase } from '@/store/appContext';
import { updateRecord } from '@/store/recordActions';
import { resolvePlayerNames } from '@/store/saveWarnings';

const EDITABLE_FIELDS = [
  'lineup',
  'size',
  'kickoff',
  'pitch',
  'teamAStyleId',
  'teamBStyleId',
] as const;

/**
 * Holds unsaved edits of a stored match and guards them against leaving the screen. Only changed
 * fields are written, so a score or another field that syncs meanwhile is kept.
 */
export function useMatchEdits(storedMatch: MatchInput) {
  const { database } = useApp();
  const players = useDatabase((state) => state.players);
  const [changes, setChanges] = useState<Partial<MatchInput>>({});
  const original = useMemo(
    () => resolvePlayerNames({ players }, storedMatch),
    [players, storedMatch],
  );
  const match = useMemo(() => ({ ...original, ...changes }), [original, changes]);
  const hasChanges = Object.keys(changes).length > 0;
  const allowExit = useUnsavedChangesGuard(hasChanges);

  async function saveMatch(edited: MatchInput) {
    const changedFields = getChangedFields(original, edited, EDITABLE_FIELDS);
    if (Object.keys(changedFields).length > 0)
      await updateRecord(database, 'matches', original.id, () => changedFields);
    allowExit();
  }

  return {
    original,
    match,
    hasChanges,
    setMatch: (edited: MatchInput) =>
      setChanges(getChangedFields(original, edited, EDITABLE_FIELDS)),
    saveMatch,
  };
}
