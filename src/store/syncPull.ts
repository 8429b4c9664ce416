import { OWNER_COLLECTIONS, SERVER_COLLECTIONS, type CollectionName } from '@/domain/collections';
import type { RemoteDatabase, RemoteSnapshot } from '@/services/remoteDatabase';

import type { LocalDatabase } from './localDatabase';
import { computeSnapshotChanges, isOwnerCollection } from './syncMerge';
import { RECONNECT_INTERVAL_MS, type ScheduleTimeout } from './syncTimer';

export type PullStatus = 'loading' | 'current' | 'disconnected';

export interface PullOptions {
  database: LocalDatabase;
  remoteDatabase: RemoteDatabase;
  scheduleTimeout: ScheduleTimeout;
  onStatusChange(status: PullStatus): void;
  /** Called on a failure or removal that the deletion of the account would explain. */
  onAccountCheckNeeded(): void;
}

const COLLECTIONS = [...SERVER_COLLECTIONS, ...OWNER_COLLECTIONS];

/** Keeps `database` up to date with the server. Returns the function that stops it. */
export function startPull(options: PullOptions): () => void {
  const { database, remoteDatabase, scheduleTimeout } = options;
  const statuses = new Map<CollectionName, PullStatus>(
    COLLECTIONS.map((collection) => [collection, 'loading']),
  );
  const stopFunctions = new Map<CollectionName, () => void>();

  function setStatus(collection: CollectionName, status: PullStatus): void {
    if (statuses.get(collection) === status) return;
    statuses.set(collection, status);
    const values = new Set(statuses.values());
    if (values.has('disconnected')) options.onStatusChange('disconnected');
    else options.onStatusChange(values.has('loading') ? 'loading' : 'current');
  }

  function subscribe(collection: CollectionName): void {
    let isActive = true;

    function stop(): void {
      isActive = false;
      unsubscribe();
    }

    /** A new subscription begins with a complete snapshot, which covers whatever was missed. */
    function resubscribeLater(): void {
      if (!isActive) return;
      stop();
      setStatus(collection, 'disconnected');
      stopFunctions.set(
        collection,
        scheduleTimeout(() => subscribe(collection), RECONNECT_INTERVAL_MS),
      );
    }

    async function applySnapshot(snapshot: RemoteSnapshot): Promise<void> {
      await database.commitChanges(() =>
        isActive ? computeSnapshotChanges(database, collection, snapshot) : [],
      );
      if (!isActive) return;
      setStatus(collection, 'current');
      // Only the deletion of the account removes an owner-written document.
      if (isOwnerCollection(collection) && snapshot.removedIds.length > 0) {
        options.onAccountCheckNeeded();
      }
    }

    const unsubscribe = remoteDatabase.subscribe(collection, database.ownerId, {
      onSnapshot: (snapshot) => void applySnapshot(snapshot).catch(resubscribeLater),
      onDisconnect: () => setStatus(collection, 'disconnected'),
      onError: () => {
        resubscribeLater();
        options.onAccountCheckNeeded();
      },
    });
    stopFunctions.set(collection, stop);
  }

  COLLECTIONS.forEach(subscribe);
  return () => stopFunctions.forEach((stop) => stop());
}
