import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/tones';
import { formatCount } from '@/domain/text';
import { useDatabase, useSession } from '@/store/appContext';
import {
  getSyncStatus,
  selectSyncQueue,
  type SyncQueue,
  type SyncStatus,
} from '@/store/syncStatus';

export const SYNC_APPEARANCES: Record<SyncStatus, { label: string; icon: IconName; tone: Tone }> = {
  synced: { label: 'Synced', icon: 'cloud-done', tone: 'success' },
  waiting: { label: 'Waiting to sync', icon: 'cloud-upload', tone: 'neutral' },
  needsConnection: { label: 'Needs connection', icon: 'cloud-offline', tone: 'warning' },
  rejected: { label: 'Not synced', icon: 'alert-circle', tone: 'danger' },
};

function describeStatus(status: SyncStatus, { waiting, rejected }: SyncQueue): string {
  if (status === 'synced') return 'Everything is saved to your account.';
  if (status === 'rejected') {
    return `${formatCount(rejected.length, 'change needs', 'changes need')} your attention.`;
  }
  if (waiting.length > 0) {
    return `${formatCount(waiting.length, 'change is', 'changes are')} safe on this device.`;
  }
  return status === 'waiting' ? 'Checking for changes.' : 'Showing what’s on this device.';
}

/** Returns the sync state of the whole account, with its wording. */
export function useSyncStatus() {
  const queue = useDatabase(selectSyncQueue);
  const status = useSession((state) => getSyncStatus(queue, state));
  return { status, queue, detail: describeStatus(status, queue), ...SYNC_APPEARANCES[status] };
}
