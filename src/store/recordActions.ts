import {
  isTombstone,
  recordSchemas,
  type OwnerCollection,
  type RecordTypes,
  type ServerCollection,
} from '@/domain/collections';
import { UserFacingError } from '@/domain/errors';
import type { RecordInput } from '@/domain/records';

import type { EntryChange, RecordMaps } from './databaseState';
import type { LocalDatabase } from './localDatabase';

export type InputOf<Name extends OwnerCollection> = RecordInput<RecordTypes[Name]> & { id: string };

function createVersion(database: LocalDatabase, collection: OwnerCollection, id: string) {
  const previous = database.getEntry(collection, id)?.record;
  const previousUpdatedAt = previous && 'updatedAt' in previous ? previous.updatedAt : 0;
  return {
    id,
    ownerId: database.ownerId,
    updatedAt: Math.max(database.services.getNow(), previousUpdatedAt + 1),
    mutationId: database.services.createId(),
  };
}

function createDeletedError(): UserFacingError {
  return new UserFacingError('This has been deleted, so it can’t be changed.');
}

/** Returns the change that stores `input` as a new pending version; call it in `commitChanges`. */
export function createSaveChange<Name extends OwnerCollection>(
  database: LocalDatabase,
  collection: Name,
  input: InputOf<Name>,
): EntryChange {
  const previous = database.getEntry(collection, input.id)?.record;
  if (isTombstone(previous)) throw createDeletedError();
  const version = createVersion(database, collection, input.id);
  const record = recordSchemas[collection].parse({
    ...input,
    ...version,
    createdAt: previous?.createdAt ?? version.updatedAt,
    deleted: false,
  });
  return { collection, id: input.id, entry: { collection, record, pending: true } };
}

/** Returns the tombstone changes for those `ids` that exist; call it in `commitChanges`. */
export function createDeleteChanges(
  database: LocalDatabase,
  collection: OwnerCollection,
  ids: readonly string[],
): EntryChange[] {
  return ids.flatMap((id) => {
    const previous = database.getEntry(collection, id)?.record;
    if (!previous || isTombstone(previous)) return [];
    const record = { ...createVersion(database, collection, id), deleted: true as const };
    return { collection, id, entry: { collection, record, pending: true } };
  });
}

/** Creates or replaces a record. */
export function saveRecord<Name extends OwnerCollection>(
  database: LocalDatabase,
  collection: Name,
  input: InputOf<Name>,
): Promise<void> {
  return database.commitChanges(() => [createSaveChange(database, collection, input)]);
}

/** Applies the fields from `computeFields`, which receives the version left by all earlier writes. */
export function updateRecord<Name extends OwnerCollection>(
  database: LocalDatabase,
  collection: Name,
  id: string,
  computeFields: (current: RecordTypes[Name]) => Partial<InputOf<Name>>,
): Promise<void> {
  return database.commitChanges(() => {
    const recordMaps: RecordMaps = database.getState();
    const current = recordMaps[collection].get(id);
    if (!current) throw createDeletedError();
    return [createSaveChange(database, collection, { ...current, ...computeFields(current) })];
  });
}

export function deleteRecord(
  database: LocalDatabase,
  collection: OwnerCollection,
  id: string,
): Promise<void> {
  return database.commitChanges(() => createDeleteChanges(database, collection, [id]));
}

/** Caches a function's result ahead of the next server snapshot. A null `record` removes `id`. */
export function cacheServerRecord<Name extends ServerCollection>(
  database: LocalDatabase,
  collection: Name,
  id: string,
  record: RecordTypes[Name] | null,
): Promise<void> {
  const entry = record && { collection, record, pending: false };
  return database.commitChanges(() => [{ collection, id, entry }]);
}
