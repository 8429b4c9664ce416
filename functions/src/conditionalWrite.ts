import { GrpcStatus, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

export interface ConditionalWrite {
  /** The state of the document on which the write was decided. */
  snapshot: DocumentSnapshot;
  data: object;
}

/** Resolves with false when `write` fails with one of `conflictCodes`: another write was faster. */
export async function tryWrite(write: Promise<unknown>, conflictCodes: GrpcStatus[]) {
  try {
    await write;
    return true;
  } catch (error) {
    if (conflictCodes.some((code) => code === (error as { code?: unknown }).code)) return false;
    throw error;
  }
}

/** Commits all `writes` atomically. Resolves with false if a document changed since its snapshot. */
export function commitIfUnchanged(firestore: Firestore, writes: ConditionalWrite[]) {
  const batch = firestore.batch();
  for (const { snapshot, data } of writes) {
    if (snapshot.exists) batch.update(snapshot.ref, data, { lastUpdateTime: snapshot.updateTime });
    else batch.create(snapshot.ref, data);
  }
  return tryWrite(batch.commit(), [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION]);
}
