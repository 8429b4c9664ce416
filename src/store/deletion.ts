import type { OwnerCollection } from '@/domain/collections';

import type { LocalDatabase } from './localDatabase';
import { createDeleteChanges } from './recordActions';

/** Hides the record `id` of each of `collections` at once. Nothing is written until `commit`. */
export function beginDeletion(
  database: LocalDatabase,
  collections: readonly OwnerCollection[],
  id: string,
) {
  function setHidden(isHidden: boolean) {
    collections.forEach((name) => database.setRecordHidden(name, id, isHidden));
  }
  setHidden(true);
  return {
    undo: () => setHidden(false),
    // After a failed write, the records are visible again.
    commit: () =>
      database
        .commitChanges(() =>
          collections.flatMap((name) => createDeleteChanges(database, name, [id])),
        )
        .finally(() => setHidden(false)),
  };
}

/** True for a tombstone, and for a record whose deletion can still be undone. */
export function isDeleted(
  database: LocalDatabase,
  collection: OwnerCollection,
  id: string,
): boolean {
  return !!database.getEntry(collection, id) && !database.getState()[collection].has(id);
}
