import type { LocalDatabase } from './localDatabase';
import { isLivePlayer, type SyncedEntry } from './syncMerge';
import { pushEntry, type PushServices } from './syncPushEntry';
import { selectSyncQueue } from './syncStatus';
import { RECONNECT_INTERVAL_MS, type ScheduleTimeout } from './syncTimer';

const RETRY_DELAYS_MS = [500, 1000, 2000];
const MAX_CONCURRENT_PUSHES = 6;

export interface PushOptions {
  database: LocalDatabase;
  services: PushServices;
  scheduleTimeout: ScheduleTimeout;
  isOnline(): boolean;
  /** Called with true once every retry has failed, and with false after the next success. */
  onStallChange(isStalled: boolean): void;
  onPush(entry: SyncedEntry): void;
  onError(error: unknown): void;
}

function compareOldestFirst(first: SyncedEntry, second: SyncedEntry): number {
  const getCreatedAt = ({ record }: SyncedEntry) => (record.deleted ? 0 : record.createdAt);
  return getCreatedAt(first) - getCreatedAt(second);
}

/** Sends the pending entries of a database to the server, whenever there are any. */
export class PushQueue {
  private activeFlush: Promise<boolean> | null = null;
  private cancelRetry: (() => void) | null = null;
  private failureCount = 0;
  private isStopped = false;
  private readonly unsubscribe: () => void;

  constructor(private readonly options: PushOptions) {
    this.unsubscribe = options.database.store.subscribe((state, previous) => {
      if (state.pendingEntries !== previous.pendingEntries && !this.cancelRetry) void this.flush();
    });
  }

  /** Resolves with true when only rejected entries remain, and with false after a failure. */
  flush(): Promise<boolean> {
    this.cancelRetry?.();
    this.cancelRetry = null;
    this.activeFlush ??= this.runFlush();
    return this.activeFlush;
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.cancelRetry?.();
  }

  private async runFlush(): Promise<boolean> {
    let isSuccessful = true;
    // The first await precedes the reset of activeFlush, and no await follows the last check.
    do {
      isSuccessful = await this.pushBatch(this.selectNextBatch());
    } while (isSuccessful && this.selectNextBatch().length > 0);
    this.activeFlush = null;
    if (this.isStopped) return false;

    this.failureCount = isSuccessful ? 0 : this.failureCount + 1;
    this.options.onStallChange(this.failureCount > RETRY_DELAYS_MS.length);
    if (!isSuccessful) {
      const delayMs = RETRY_DELAYS_MS[this.failureCount - 1] ?? RECONNECT_INTERVAL_MS;
      this.cancelRetry = this.options.scheduleTimeout(() => void this.flush(), delayMs);
    }
    return isSuccessful;
  }

  /**
   * Tombstones go first, so that a deleted player no longer counts against a new one. Players go
   * last, so that an outage of the createPlayer function delays nothing else.
   */
  private selectNextBatch(): readonly SyncedEntry[] {
    const entries = selectSyncQueue(this.options.database.getState()).waiting;
    const tombstones = entries.filter((entry) => entry.record.deleted);
    if (tombstones.length > 0) return tombstones;
    const nonPlayers = entries.filter((entry) => entry.collection !== 'players');
    return nonPlayers.length > 0 ? nonPlayers : [...entries].sort(compareOldestFirst);
  }

  /** A worker ends at its first failure, so an outage costs one request per worker. */
  private async pushBatch(entries: readonly SyncedEntry[]): Promise<boolean> {
    const { database, services, isOnline, onPush, onError } = this.options;
    const isActive = () => !this.isStopped;
    let nextIndex = 0;
    const runWorker = async () => {
      for (let entry = entries[nextIndex++]; entry; entry = entries[nextIndex++]) {
        if (!isActive() || !isOnline()) return false;
        try {
          await pushEntry(services, database, entry, isActive);
          if (isActive()) onPush(entry);
        } catch (error) {
          if (isActive()) onError(error);
          return false;
        }
      }
      return true;
    };
    // Concurrent createPlayer calls of one account would contend for its player count.
    const workerCount = entries.some(isLivePlayer) ? 1 : MAX_CONCURRENT_PUSHES;
    const results = await Promise.all(Array.from({ length: workerCount }, runWorker));
    return !results.includes(false);
  }
}
