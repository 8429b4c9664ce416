import { getHistoryCutoff } from '@/domain/tiers';
import { useDatabase } from '@/store/appContext';
import { selectTier } from '@/store/selectors';

import { useNow } from './useNow';

/** Returns the earliest kick-off that the account's tier displays. */
export function useHistoryCutoff(): number {
  return getHistoryCutoff(useDatabase(selectTier), useNow());
}
