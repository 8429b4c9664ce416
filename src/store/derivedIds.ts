import { isTombstone, type OwnerCollection } from '@/domain/collections';

import type { LocalDatabase } from './localDatabase';

/**
 * Returns `prefix` with the lowest index that is neither deleted nor `isTaken`. Devices that create
 * a record for the same purpose thus choose the same id, and sync merges their records into one.
 */
export function deriveRecordId(
  database: LocalDatabase,
  collection: OwnerCollection,
  prefix: string,
  isTaken: (id: string) => boolean = () => false,
): string {
  for (let index = 0; ; index += 1) {
    const id = `${prefix}${index}`;
    if (!isTombstone(database.getEntry(collection, id)?.record) && !isTaken(id)) return id;
  }
}
