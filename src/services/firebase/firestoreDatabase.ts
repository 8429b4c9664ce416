import {
  collection,
  doc,
  onSnapshot,
  query,
  runTransaction,
  where,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';

import { isNewerVersion, type RecordVersion } from '@/domain/merge';

import type { RemoteDatabase, RemoteSnapshot } from '../remoteDatabase';
import { toFirestoreError } from './firebaseErrors';

function readAllDocuments(snapshot: QuerySnapshot): RemoteSnapshot {
  const documents = new Map(snapshot.docs.map((document) => [document.id, document.data()]));
  return { isComplete: true, documents, removedIds: [] };
}

function readChangedDocuments(snapshot: QuerySnapshot): RemoteSnapshot {
  const documents = new Map<string, unknown>();
  const removedIds: string[] = [];
  for (const change of snapshot.docChanges()) {
    if (change.type === 'removed') removedIds.push(change.doc.id);
    else documents.set(change.doc.id, change.doc.data());
  }
  return { isComplete: false, documents, removedIds };
}

export function createFirestoreDatabase(firestore: Firestore): RemoteDatabase {
  return {
    subscribe(collectionName, ownerId, observer) {
      let hasUnreportedDocuments = true;
      return onSnapshot(
        query(collection(firestore, collectionName), where('ownerId', '==', ownerId)),
        { includeMetadataChanges: true },
        (snapshot) => {
          // Offline, the SDK reports its in-memory cache, which is empty after every restart.
          if (snapshot.metadata.fromCache) {
            hasUnreportedDocuments ||= snapshot.docChanges().length > 0;
            observer.onDisconnect();
            return;
          }
          const readDocuments = hasUnreportedDocuments ? readAllDocuments : readChangedDocuments;
          hasUnreportedDocuments = false;
          observer.onSnapshot(readDocuments(snapshot));
        },
        (error) => observer.onError(toFirestoreError(error)),
      );
    },

    async writeRecord(collectionName, record, { canCreate }) {
      const reference = doc(firestore, collectionName, record.id);
      try {
        return await runTransaction(
          firestore,
          async (transaction) => {
            // The security rules guarantee the version fields of every stored document.
            const current = (await transaction.get(reference)).data() as RecordVersion | undefined;
            if (!current && !canCreate) return null;
            if (current && !isNewerVersion(record, current)) return current;
            transaction.set(reference, record);
            return record;
          },
          // The sync queue retries, so that one policy decides when "Needs connection" shows.
          { maxAttempts: 1 },
        );
      } catch (error) {
        throw toFirestoreError(error);
      }
    },
  };
}
