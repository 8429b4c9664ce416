import { OWNER_COLLECTIONS, SERVER_COLLECTIONS } from '@/domain/collections';
import { getEntryKey, getKeyPrefix, GUEST_OWNER_ID, serializeEntry } from '@/store/storageFormat';

/** Returns a copy of `records` (arrays by collection name) that belongs to `ownerId`. */
export function assignOwner(records, ownerId) {
  return Object.fromEntries(
    Object.entries(records).map(([collection, list]) => [
      collection,
      list.map((record) => ({ ...record, ownerId })),
    ]),
  );
}

/** Returns the storage pairs of a device that holds `records` and `preferences`. */
export function toStoragePairs({
  records = {},
  preferences = {},
  ownerId = GUEST_OWNER_ID,
  isPending = ownerId === GUEST_OWNER_ID,
}) {
  const prefix = getKeyPrefix(ownerId);
  const ownedRecords = assignOwner(records, ownerId);
  const recordPairs = [...OWNER_COLLECTIONS, ...SERVER_COLLECTIONS].flatMap((collection) =>
    (ownedRecords[collection] ?? []).map((record) => [
      prefix + getEntryKey(collection, record.id),
      serializeEntry({ collection, record, pending: isPending }),
    ]),
  );
  const preferencePairs = Object.entries(preferences).map(([name, value]) => [
    prefix + getEntryKey('preferences', name),
    JSON.stringify(value),
  ]);
  return [...recordPairs, ...preferencePairs];
}
