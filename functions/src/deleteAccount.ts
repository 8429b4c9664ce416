import { FirebaseAuthError } from 'firebase-admin/auth';
import type { CollectionReference, DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { ServerError } from '@/domain/serverApi';

import { getDeletionReference } from './accounts';
import type { CallableHandler } from './callable';
import type { ServerContext } from './serverContext';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;
/** Exceeds the one-hour lifetime of an ID token plus the timeout of any function. */
const MARKER_RETENTION_MS = 2 * HOUR_MS;
const BATCH_SIZE = 400;

async function deleteAuthUser({ auth }: ServerContext, accountId: string): Promise<void> {
  try {
    await auth.deleteUser(accountId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

async function deleteOwnedDocuments(collection: CollectionReference, accountId: string) {
  const query = collection.where('ownerId', '==', accountId).select().limit(BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = collection.firestore.batch();
    page.docs.forEach((document) => batch.delete(document.ref));
    await batch.commit();
  }
}

/** Listing the collections, rather than naming them, covers any collection that is added later. */
async function deleteAccountData(context: ServerContext, accountId: string): Promise<void> {
  await deleteAuthUser(context, accountId);
  const collections = await context.firestore.listCollections();
  await Promise.all(collections.map((collection) => deleteOwnedDocuments(collection, accountId)));
}

/** Succeeds once the marker is stored: from then on `retryAccountDeletions` finishes the work. */
export const deleteAccount: CallableHandler<'deleteAccount'> = async (context, caller) => {
  const now = context.getNow();
  if (now - caller.signedInAt > MAX_SIGN_IN_AGE_MS) {
    throw new ServerError('recentSignInRequired', 'Enter your password again to confirm.');
  }
  await getDeletionReference(context.firestore, caller.id).set({ requestedAt: now });
  try {
    await deleteAccountData(context, caller.id);
  } catch (error) {
    logger.error(`Deletion of account ${caller.id} was interrupted and will be retried`, error);
  }
  return null;
};

/**
 * Completes an interrupted deletion, and removes what a request in flight wrote afterwards. The
 * marker is removed `MARKER_RETENTION_MS` after completion, when every ID token has expired.
 */
export async function retryDeletion(context: ServerContext, marker: DocumentSnapshot) {
  await deleteAccountData(context, marker.id);
  const now = context.getNow();
  const completedAt: number | undefined = marker.get('completedAt');
  if (completedAt === undefined) await marker.ref.update({ completedAt: now });
  else if (now - completedAt >= MARKER_RETENTION_MS) await marker.ref.delete();
}

export async function retryAccountDeletions(context: ServerContext): Promise<void> {
  const markers = await context.firestore.collection('accountDeletions').get();
  for (const marker of markers.docs) {
    try {
      await retryDeletion(context, marker);
    } catch (error) {
      logger.error(`Deletion of account ${marker.id} failed and will be retried`, error);
    }
  }
}
