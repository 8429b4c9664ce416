import { useDatabase, useSession } from '@/store/appContext';
import { firstSyncPreference } from '@/store/syncStatus';

/** True while an account's data is downloading to this device for the first time. */
export function useIsAwaitingFirstSync(): boolean {
  const isDownloading = useSession(
    ({ account, isOnline, pullStatus }) => account !== null && isOnline && pullStatus === 'loading',
  );
  return !useDatabase(firstSyncPreference.selectValue) && isDownloading;
}
