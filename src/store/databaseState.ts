import { isTombstone, type CollectionName, type RecordTypes } from '@/domain/collections';

import { getEntryKey, type StoredEntry } from './storageFormat';

/** The live records of each collection by id. A map is replaced only when its records change. */
export type RecordMaps = {
  readonly [Name in CollectionName]: ReadonlyMap<string, RecordTypes[Name]>;
};

export interface DatabaseState extends RecordMaps {
  /** The sync queue by entry key, tombstones and rejected records included. */
  readonly pendingEntries: ReadonlyMap<string, StoredEntry>;
  /** Entry keys whose stored value failed validation. They are never overwritten. */
  readonly unreadableKeys: ReadonlySet<string>;
  /** Unvalidated device-only values by name; read them through `preferences.ts`. */
  readonly preferences: Readonly<Record<string, unknown>>;
}

export const EMPTY_DATABASE_STATE: DatabaseState = {
  squads: new Map(),
  players: new Map(),
  fixtures: new Map(),
  matches: new Map(),
  fees: new Map(),
  users: new Map(),
  teamStyles: new Map(),
  links: new Map(),
  rsvps: new Map(),
  pendingEntries: new Map(),
  unreadableKeys: new Set(),
  preferences: {},
};

export interface EntryChange {
  collection: CollectionName;
  id: string;
  /** Null removes the entry. */
  entry: StoredEntry | null;
}

/** Returns `state` with `changes` applied. Records in `hiddenKeys` are left out of the live maps. */
export function applyEntryChanges(
  state: DatabaseState,
  changes: readonly EntryChange[],
  hiddenKeys: ReadonlySet<string>,
): DatabaseState {
  let pendingEntries: Map<string, StoredEntry> | undefined;
  const changedMaps: Record<string, Map<string, unknown>> = {};
  for (const { collection, id, entry } of changes) {
    const key = getEntryKey(collection, id);
    if (entry?.pending || (pendingEntries ?? state.pendingEntries).has(key)) {
      pendingEntries ??= new Map(state.pendingEntries);
      if (entry?.pending) pendingEntries.set(key, entry);
      else pendingEntries.delete(key);
    }

    const isLive = entry && !isTombstone(entry.record) && !hiddenKeys.has(key);
    const record = isLive ? entry.record : undefined;
    if ((changedMaps[collection] ?? state[collection]).get(id) === record) continue;
    const records = (changedMaps[collection] ??= new Map<string, unknown>(state[collection]));
    if (record) records.set(id, record);
    else records.delete(id);
  }
  return { ...state, ...changedMaps, pendingEntries: pendingEntries ?? state.pendingEntries };
}
