import { ServerError } from '@/domain/serverApi';

import type { DatabaseState } from './databaseState';
import type { LocalDatabase } from './localDatabase';
import { isLivePlayer, type SyncedEntry } from './syncMerge';
import { startPull, type PullStatus } from './syncPull';
import { PushQueue } from './syncPush';
import type { PushServices } from './syncPushEntry';
import { firstSyncPreference, selectSyncQueue } from './syncStatus';
import type { ScheduleTimeout } from './syncTimer';

export interface SyncState {
  pullStatus: PullStatus;
  /** True while pending entries remain after the first attempt and three retries. */
  isPushStalled: boolean;
}

export const INITIAL_SYNC_STATE: SyncState = { pullStatus: 'loading', isPushStalled: false };

export interface SyncEngineOptions {
  database: LocalDatabase;
  services: PushServices;
  scheduleTimeout: ScheduleTimeout;
  isOnline(): boolean;
  onStateChange(changes: Partial<SyncState>): void;
  /** Called when the server's behaviour suggests that the account can no longer sign in. */
  onAccountCheckNeeded(): void;
  onAccountDeleted(): void;
}

export interface SyncEngine {
  /** Resolves with false when pending entries could not be sent. */
  flush(): Promise<boolean>;
  /** Queues the rejected entries again, and downloads whatever the device lacks. */
  restart(): Promise<void>;
  stop(): void;
}

/** A new tier or a deleted player can make room for a player that the server refused. */
function hasMorePlayerCapacity(state: DatabaseState, previous: DatabaseState): boolean {
  return state.users !== previous.users || state.players.size < previous.players.size;
}

function clearRejections(
  database: LocalDatabase,
  isIncluded: (entry: SyncedEntry) => boolean = () => true,
): Promise<void> {
  return database.commitChanges(() =>
    selectSyncQueue(database.getState())
      .rejected.filter(isIncluded)
      .map(({ collection, record }) => ({
        collection,
        id: record.id,
        entry: { collection, record, pending: true },
      })),
  );
}

/** Starts to sync the database of a signed-in account in both directions. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, services, scheduleTimeout, onStateChange, onAccountCheckNeeded } = options;
  // These writes are bookkeeping: after a storage failure the next start repeats them.
  const ignoreFailure = () => undefined;
  const retryRejectedPlayers = () => clearRejections(database, isLivePlayer).catch(ignoreFailure);

  const pushQueue = new PushQueue({
    database,
    services,
    scheduleTimeout,
    isOnline: options.isOnline,
    onStallChange: (isPushStalled) => onStateChange({ isPushStalled }),
    onPush: ({ collection, record }) => {
      if (collection === 'players' && record.deleted) void retryRejectedPlayers();
    },
    onError: (error) => {
      const reason = error instanceof ServerError && error.reason;
      if (reason === 'accountDeleted') options.onAccountDeleted();
      if (reason === 'unauthenticated') onAccountCheckNeeded();
    },
  });

  function onStatusChange(pullStatus: PullStatus): void {
    onStateChange({ pullStatus });
    if (pullStatus === 'current' && !firstSyncPreference.selectValue(database.getState())) {
      firstSyncPreference.setValue(database, true).catch(ignoreFailure);
    }
  }

  const { remoteDatabase } = services;
  const pullOptions = {
    database,
    remoteDatabase,
    scheduleTimeout,
    onStatusChange,
    onAccountCheckNeeded,
  };
  let stopPull = startPull(pullOptions);
  const unsubscribe = database.store.subscribe((state, previous) => {
    if (hasMorePlayerCapacity(state, previous)) void retryRejectedPlayers();
  });
  clearRejections(database).catch(ignoreFailure);
  void pushQueue.flush();

  return {
    flush: () => pushQueue.flush(),
    restart() {
      stopPull();
      stopPull = startPull(pullOptions);
      return clearRejections(database);
    },
    stop() {
      unsubscribe();
      stopPull();
      pushQueue.stop();
    },
  };
}
