import { createStore } from 'zustand/vanilla';

import type { CollectionName } from '@/domain/collections';
import { UserFacingError } from '@/domain/errors';
import type { DeviceServices } from '@/services/services';

import {
  applyEntryChanges,
  EMPTY_DATABASE_STATE,
  type DatabaseState,
  type EntryChange,
} from './databaseState';
import {
  getEntryKey,
  getKeyPrefix,
  parseEntry,
  parseJson,
  PREFERENCES_SEGMENT,
  serializeEntry,
  type StoredEntry,
} from './storageFormat';

export type DatabaseServices = Pick<DeviceServices, 'storage' | 'getNow' | 'createId'>;

const CLOSED_MESSAGE = 'That wasn’t saved, because you signed in or out. Please try again.';

export class StorageWriteError extends UserFacingError {
  constructor(cause: unknown) {
    super('Couldn’t save on this device. Free up some space and try again.', { cause });
  }
}

/** The records of one account, or of the guest: in memory, and one storage key per record. */
export class LocalDatabase {
  readonly store = createStore<DatabaseState>(() => EMPTY_DATABASE_STATE);
  private readonly entries = new Map<string, StoredEntry>();
  private readonly hiddenKeys = new Set<string>();
  private writeQueue: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    readonly ownerId: string,
    readonly services: DatabaseServices,
  ) {}

  /** Loads everything stored for `ownerId`. Rejects when the storage cannot be read. */
  static async open(ownerId: string, services: DatabaseServices): Promise<LocalDatabase> {
    const database = new LocalDatabase(ownerId, services);
    await database.loadEntries();
    return database;
  }

  /** Removes what is stored for `ownerId`. An unreadable value counts as unsynced. */
  static async clear(
    ownerId: string,
    services: DatabaseServices,
    { keepUnsynced }: { keepUnsynced: boolean },
  ): Promise<void> {
    const database = await LocalDatabase.open(ownerId, services);
    const { pendingEntries, unreadableKeys, preferences } = database.getState();
    const keys = [
      ...database.entries.keys(),
      ...unreadableKeys,
      ...Object.keys(preferences).map((name) => getEntryKey(PREFERENCES_SEGMENT, name)),
    ];
    const isUnsynced = (key: string) => pendingEntries.has(key) || unreadableKeys.has(key);
    await database.writeStorage([], keepUnsynced ? keys.filter((key) => !isUnsynced(key)) : keys);
  }

  getState(): DatabaseState {
    return this.store.getState();
  }

  getEntry(collection: CollectionName, id: string): StoredEntry | undefined {
    return this.entries.get(getEntryKey(collection, id));
  }

  listEntries(): StoredEntry[] {
    return [...this.entries.values()];
  }

  /**
   * Runs `computeChanges` after all earlier writes, stores its result, then updates the state.
   * When the storage write fails, the state is unchanged and the promise rejects.
   */
  commitChanges(computeChanges: () => readonly EntryChange[]): Promise<void> {
    if (this.isClosed) return Promise.reject(new UserFacingError(CLOSED_MESSAGE));
    return this.enqueueWrite(async () => {
      const changes = computeChanges();
      if (changes.length === 0) return;
      const pairs: [string, string][] = [];
      const removedKeys: string[] = [];
      for (const { collection, id, entry } of changes) {
        const key = getEntryKey(collection, id);
        if (this.getState().unreadableKeys.has(key)) {
          throw new UserFacingError('This item is damaged on this device, so it can’t be changed.');
        }
        if (entry) pairs.push([key, serializeEntry(entry)]);
        else removedKeys.push(key);
      }
      await this.writeStorage(pairs, removedKeys);
      this.applyChanges(changes);
    });
  }

  /** Updates the state synchronously, so that a tap shows at once, then stores `value`. */
  writePreference(name: string, value: unknown): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    this.store.setState(({ preferences }) => ({ preferences: { ...preferences, [name]: value } }));
    const key = getEntryKey(PREFERENCES_SEGMENT, name);
    return this.enqueueWrite(() => this.writeStorage([[key, JSON.stringify(value)]], []));
  }

  /** Removes a record from the live state, or restores it, without a storage write. */
  setRecordHidden(collection: CollectionName, id: string, isHidden: boolean): void {
    const key = getEntryKey(collection, id);
    if (isHidden) this.hiddenKeys.add(key);
    else this.hiddenKeys.delete(key);
    this.applyChanges([{ collection, id, entry: this.entries.get(key) ?? null }]);
  }

  /** Removes the values that failed validation, so that the server's copies can replace them. */
  removeUnreadableEntries(): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.writeStorage([], [...this.getState().unreadableKeys]);
      this.store.setState({ unreadableKeys: new Set() });
    });
  }

  /** Refuses further writes, and resolves when the earlier ones have finished. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueueWrite(async () => undefined);
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.writeQueue.then(write);
    // The caller receives the rejection through `result`; later writes must still run.
    this.writeQueue = result.catch(() => undefined);
    return result;
  }

  private async writeStorage(pairs: [string, string][], removedKeys: string[]): Promise<void> {
    const { storage } = this.services;
    const prefix = getKeyPrefix(this.ownerId);
    try {
      if (pairs.length > 0)
        await storage.multiSet(pairs.map(([key, text]) => [prefix + key, text]));
      if (removedKeys.length > 0) await storage.multiRemove(removedKeys.map((key) => prefix + key));
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  private applyChanges(changes: readonly EntryChange[]): void {
    for (const { collection, id, entry } of changes) {
      if (entry) this.entries.set(getEntryKey(collection, id), entry);
      else this.entries.delete(getEntryKey(collection, id));
    }
    this.store.setState((state) => applyEntryChanges(state, changes, this.hiddenKeys));
  }

  private async loadEntries(): Promise<void> {
    const { storage } = this.services;
    const prefix = getKeyPrefix(this.ownerId);
    const preferencePrefix = getEntryKey(PREFERENCES_SEGMENT, '');
    const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const changes: EntryChange[] = [];
    const unreadableKeys = new Set<string>();
    const preferences: Record<string, unknown> = {};
    for (const [storageKey, text] of await storage.multiGet(storageKeys)) {
      const key = storageKey.slice(prefix.length);
      if (key.startsWith(preferencePrefix)) {
        preferences[key.slice(preferencePrefix.length)] = parseJson(text);
        continue;
      }
      const entry = parseEntry(key, text);
      if (entry) changes.push({ collection: entry.collection, id: entry.record.id, entry });
      else unreadableKeys.add(key);
    }
    this.store.setState({ unreadableKeys, preferences });
    this.applyChanges(changes);
  }
}
