import * as z from 'zod';

import { memoizeByIdentity } from '@/domain/memoize';

import type { DatabaseState } from './databaseState';
import { definePreference } from './preferences';
import type { SyncState } from './syncEngine';
import { isSyncedEntry, type SyncedEntry } from './syncMerge';

/** True once this device has received every collection of the account from the server. */
export const firstSyncPreference = definePreference('firstSyncComplete', z.boolean(), false);

export type SyncStatus = 'synced' | 'waiting' | 'needsConnection' | 'rejected';

export interface ConnectionState extends SyncState {
  isOnline: boolean;
}

export interface SyncQueue {
  waiting: readonly SyncedEntry[];
  rejected: readonly SyncedEntry[];
}

const partitionQueue = memoizeByIdentity((pendingEntries: DatabaseState['pendingEntries']) => {
  const entries = [...pendingEntries.values()].filter(isSyncedEntry);
  return {
    waiting: entries.filter((entry) => entry.rejection === undefined),
    rejected: entries.filter((entry) => entry.rejection !== undefined),
  };
});

export function selectSyncQueue(state: DatabaseState): SyncQueue {
  return partitionQueue(state.pendingEntries);
}

/** Returns the status of an entry that is queued and not rejected. */
export function getQueuedStatus({ isOnline, isPushStalled }: ConnectionState): SyncStatus {
  return isOnline && !isPushStalled ? 'waiting' : 'needsConnection';
}

/** Returns the status of the whole account. */
export function getSyncStatus(queue: SyncQueue, connection: ConnectionState): SyncStatus {
  if (queue.rejected.length > 0) return 'rejected';
  if (queue.waiting.length > 0) return getQueuedStatus(connection);
  if (!connection.isOnline || connection.pullStatus === 'disconnected') return 'needsConnection';
  return connection.pullStatus === 'loading' ? 'waiting' : 'synced';
}
