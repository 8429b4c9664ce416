import type { RecordTypes } from '@/domain/collections';
import { isSameFixture } from '@/domain/fixtures';
import { isNewerVersion } from '@/domain/merge';
import { toNameKey } from '@/domain/text';

import type { AppContextValue } from './appContext';
import type { EntryChange, RecordMaps } from './databaseState';
import { openGuestDatabase, planGuestUpload } from './guestData';
import { LocalDatabase } from './localDatabase';
import { setSquadMembership } from './players';
import { selectSquadPlayers } from './selectors';
import { GUEST_OWNER_ID } from './storageFormat';
import { isSyncedEntry, type SyncedEntry } from './syncMerge';

type IdReplacements = ReadonlyMap<string, string>;

/** Returns a copy of the JSON `value` in which every string and key in `replacements` is replaced. */
function replaceIds<Value>(value: Value, replacements: IdReplacements): Value {
  let text = JSON.stringify(value);
  for (const [oldId, newId] of replacements) text = text.split(`"${oldId}"`).join(`"${newId}"`);
  return JSON.parse(text) as Value;
}

function isPlainObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listLiveEntries(database: LocalDatabase): SyncedEntry[] {
  return database
    .listEntries()
    .filter(isSyncedEntry)
    .filter(({ record }) => !record.deleted);
}

function toPendingChange({ collection, record }: SyncedEntry): EntryChange {
  return { collection, id: record.id, entry: { collection, record, pending: true } };
}

/** Maps each of `guestRecords` that the account lacks to the account's equivalent record, if any. */
function matchRecords<Name extends 'squads' | 'fixtures'>(
  database: LocalDatabase,
  collection: Name,
  guestRecords: Iterable<RecordTypes[Name]>,
  isEquivalent: (first: RecordTypes[Name], second: RecordTypes[Name]) => boolean,
): IdReplacements {
  const recordMaps: RecordMaps = database.getState();
  const accountRecords = [...recordMaps[collection].values()];
  const replacements = new Map<string, string>();
  for (const record of guestRecords) {
    const equivalent = accountRecords.find((other) => isEquivalent(other, record));
    if (equivalent && !database.getEntry(collection, record.id)) {
      replacements.set(record.id, equivalent.id);
    }
  }
  return replacements;
}

function isSameName(first: { name: string }, second: { name: string }): boolean {
  return toNameKey(first.name) === toNameKey(second.name);
}

/** Maps each guest player who is not in `playerIds` to their namesake in the account, if any. */
function matchPlayersByName(
  guest: LocalDatabase,
  database: LocalDatabase,
  playerIds: readonly string[],
): IdReplacements {
  const replacements = new Map<string, string>();
  for (const { player, namesakeId } of planGuestUpload(guest.getState(), database).candidates) {
    if (namesakeId && !playerIds.includes(player.id)) replacements.set(player.id, namesakeId);
  }
  return replacements;
}

/** Adds each namesake to the squads of the guest player whom they replace. */
async function copySquadMemberships(
  guest: LocalDatabase,
  database: LocalDatabase,
  replacements: IdReplacements,
): Promise<void> {
  for (const squadId of guest.getState().squads.keys()) {
    const namesakeIds = selectSquadPlayers(guest.getState(), squadId).flatMap(
      ({ id }) => replacements.get(id) ?? [],
    );
    await setSquadMembership(database, replacements.get(squadId) ?? squadId, namesakeIds, true);
  }
}

/** Records keep their ids and versions, so a repeated upload overwrites no later edit. */
function copyEntries(database: LocalDatabase, entries: SyncedEntry[]): Promise<void> {
  return database.commitChanges(() =>
    entries
      .filter(({ collection, record }) => {
        const existing = database.getEntry(collection, record.id);
        return !isSyncedEntry(existing) || isNewerVersion(record, existing.record);
      })
      .map((entry) => ({ ...entry, record: { ...entry.record, ownerId: database.ownerId } }))
      .map(toPendingChange),
  );
}

/** Carries over the unsaved board, the ticks and the active squad, unless the account has its own. */
async function copyPreferences(
  guest: LocalDatabase,
  database: LocalDatabase,
  replacements: IdReplacements,
): Promise<void> {
  const preferences = replaceIds(guest.getState().preferences, replacements);
  for (const [name, value] of Object.entries(preferences)) {
    const accountValue = database.getState().preferences[name];
    // A preference that is an object may be keyed by squad, so it merges key by key.
    const merged =
      isPlainObject(value) && isPlainObject(accountValue)
        ? { ...value, ...accountValue }
        : (accountValue ?? value);
    await database.writePreference(name, merged);
  }
}

/**
 * Removes the guest's records that the server has accepted or `replacements` has merged. If any
 * others remain, so do the squads, under new ids: ids are global, and the old ones are the account's.
 */
async function removeUploadedEntries(
  guest: LocalDatabase,
  database: LocalDatabase,
  replacements: IdReplacements,
): Promise<void> {
  const entries = listLiveEntries(guest);
  const squads = entries.filter(({ collection }) => collection === 'squads');
  const remaining = entries.filter(
    ({ collection, record }) =>
      collection !== 'squads' &&
      !replacements.has(record.id) &&
      database.getEntry(collection, record.id)?.pending !== false,
  );
  const newSquadIds = new Map(squads.map(({ record }) => [record.id, guest.services.createId()]));
  const remainingSet = new Set(remaining);
  const rewritten = remaining.length > 0 ? replaceIds([...squads, ...remaining], newSquadIds) : [];
  await guest.commitChanges(() => [
    ...rewritten.map(toPendingChange),
    ...entries
      .filter((entry) => !remainingSet.has(entry))
      .map(({ collection, record }) => ({ collection, id: record.id, entry: null })),
  ]);
  // Every guest record counts as unsynced, so this removes only the preferences.
  await LocalDatabase.clear(GUEST_OWNER_ID, guest.services, { keepUnsynced: true });
}

/**
 * Moves the guest's records into the signed-in account, of the players only `playerIds`. The
 * guest's data stays untouched until the server has answered for every record.
 */
export async function uploadGuestData(
  { services, session, database }: AppContextValue,
  playerIds: readonly string[],
): Promise<void> {
  await session.syncNow();
  const guest = await openGuestDatabase(services);
  const { squads, fixtures } = guest.getState();
  const squadReplacements = matchRecords(database, 'squads', squads.values(), isSameName);
  const guestFixtures = replaceIds([...fixtures.values()], squadReplacements);
  const replacements = new Map([
    ...squadReplacements,
    ...matchRecords(database, 'fixtures', guestFixtures, isSameFixture),
    ...matchPlayersByName(guest, database, playerIds),
  ]);
  const entries = listLiveEntries(guest).filter(({ collection, record: { id } }) =>
    collection === 'players' ? playerIds.includes(id) : !replacements.has(id),
  );
  await copyEntries(database, replaceIds(entries, replacements));
  await copySquadMemberships(guest, database, replacements);
  await copyPreferences(guest, database, replacements);
  await session.syncNow();
  await removeUploadedEntries(guest, database, replacements);
}
