import { Badge } from '@/components/Badge';
import type { OwnerCollection } from '@/domain/collections';
import { useDatabase, useSession } from '@/store/appContext';
import { getEntryKey } from '@/store/storageFormat';
import { getQueuedStatus } from '@/store/syncStatus';

import { SYNC_APPEARANCES } from './useSyncStatus';

/** Renders nothing for a guest or a synced record. */
export function SyncBadge({ collection, id }: { collection: OwnerCollection; id: string }) {
  const entry = useDatabase((state) => state.pendingEntries.get(getEntryKey(collection, id)));
  const status = useSession((state) => {
    if (!entry || !state.account) return null;
    return entry.rejection === undefined ? getQueuedStatus(state) : 'rejected';
  });
  return status && <Badge {...SYNC_APPEARANCES[status]} />;
}
