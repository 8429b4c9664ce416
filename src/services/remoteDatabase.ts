import type { CollectionName, OwnerCollection, SyncedRecord } from '@/domain/collections';

/** Data that the server has confirmed; never the contents of a client-side cache. */
export interface RemoteSnapshot {
  /** True when `documents` is the whole collection, false when it holds only changes. */
  isComplete: boolean;
  /** Unvalidated document data by id. */
  documents: ReadonlyMap<string, unknown>;
  removedIds: readonly string[];
}

export interface CollectionObserver {
  onSnapshot(snapshot: RemoteSnapshot): void;
  /** The server is unreachable. The subscription resumes by itself. */
  onDisconnect(): void;
  /** The subscription has ended. */
  onError(error: unknown): void;
}

export interface RemoteDatabase {
  /** Observes the documents of `ownerId`. Returns the unsubscribe function. */
  subscribe(collection: CollectionName, ownerId: string, observer: CollectionObserver): () => void;
  /**
   * Atomically writes `record` unless the server holds the same or a newer version, and resolves
   * with the unvalidated version that the server then holds. Resolves with null when the document
   * is missing and `canCreate` is false. Rejects with `ServerError`.
   */
  writeRecord(
    collection: OwnerCollection,
    record: SyncedRecord,
    options: { canCreate: boolean },
  ): Promise<unknown>;
}
