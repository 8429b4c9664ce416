import {
  OWNER_COLLECTIONS,
  parseRecord,
  type CollectionName,
  type OwnerCollection,
  type ServerCollection,
  type SyncedRecord,
} from '@/domain/collections';
import { isNewerVersion, mergeRecords } from '@/domain/merge';
import type { RemoteSnapshot } from '@/services/remoteDatabase';

import type { EntryChange } from './databaseState';
import type { LocalDatabase } from './localDatabase';
import { getEntryKey, type StoredEntry } from './storageFormat';

/** An entry of an owner-written collection; every pending entry is one. */
export interface SyncedEntry extends StoredEntry {
  collection: OwnerCollection;
  record: SyncedRecord;
}

export function isOwnerCollection(collection: CollectionName): collection is OwnerCollection {
  return OWNER_COLLECTIONS.some((name) => name === collection);
}

export function isSyncedEntry(entry: StoredEntry | undefined): entry is SyncedEntry {
  return entry !== undefined && isOwnerCollection(entry.collection);
}

export function isLivePlayer({ collection, record }: SyncedEntry): boolean {
  return collection === 'players' && !record.deleted;
}

/** Returns the change, if any, that merges the server's version of a record into `database`. */
export function mergeRemoteRecord(
  database: LocalDatabase,
  collection: OwnerCollection,
  remote: SyncedRecord,
): EntryChange[] {
  const local = database.getEntry(collection, remote.id);
  // An acknowledged record keeps its identity, so that no selector recomputes.
  const record = isSyncedEntry(local) ? mergeRecords(local.record, remote) : remote;
  const isAcknowledged = local?.pending && !isNewerVersion(record, remote);
  if (record === local?.record && !isAcknowledged) return [];
  return [{ collection, id: remote.id, entry: { collection, record, pending: false } }];
}

/** Absence never means deletion here: only a tombstone does. */
function mergeOwnerSnapshot(
  database: LocalDatabase,
  collection: OwnerCollection,
  { documents }: RemoteSnapshot,
): EntryChange[] {
  return [...documents.values()].flatMap((document) => {
    const remote = parseRecord(collection, document);
    return remote ? mergeRemoteRecord(database, collection, remote) : [];
  });
}

function replaceServerRecords(
  database: LocalDatabase,
  collection: ServerCollection,
  { isComplete, documents, removedIds }: RemoteSnapshot,
): EntryChange[] {
  const localRecords = database.getState()[collection];
  const absentIds = isComplete
    ? [...localRecords.keys()].filter((id) => !documents.has(id))
    : removedIds;
  const changes: EntryChange[] = absentIds.map((id) => ({ collection, id, entry: null }));
  for (const [id, document] of documents) {
    const record = parseRecord(collection, document);
    if (record && JSON.stringify(record) !== JSON.stringify(localRecords.get(id))) {
      changes.push({ collection, id, entry: { collection, record, pending: false } });
    }
  }
  return changes;
}

/** Returns the changes that apply `snapshot`; call it in `commitChanges`. */
export function computeSnapshotChanges(
  database: LocalDatabase,
  collection: CollectionName,
  snapshot: RemoteSnapshot,
): EntryChange[] {
  const changes = isOwnerCollection(collection)
    ? mergeOwnerSnapshot(database, collection, snapshot)
    : replaceServerRecords(database, collection, snapshot);
  const { unreadableKeys } = database.getState();
  return changes.filter(({ id }) => !unreadableKeys.has(getEntryKey(collection, id)));
}
