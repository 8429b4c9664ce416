import { useMemo } from 'react';

import type { MatchInput } from '@/domain/records';
import type { SaveWarning } from '@/domain/saveWarnings';
import { useNow } from '@/hooks/useNow';
import { useDatabase } from '@/store/appContext';
import { findWarningsForSave } from '@/store/saveWarnings';

/** Returns the warnings that saving `match` would raise, and follows the stored data. */
export function useWarnings(match: MatchInput): SaveWarning[] {
  const state = useDatabase((current) => current);
  const now = useNow();
  return useMemo(() => findWarningsForSave(state, match, now), [state, match, now]);
}
