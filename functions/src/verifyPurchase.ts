import { createHash } from 'node:crypto';

import { ServerError } from '@/domain/serverApi';

import { createUserRecord, getUserReference } from './accounts';
import type { CallableHandler } from './callable';

/** Grants the paid tier for a store receipt, and binds its subscription to the caller's account. */
export const verifyPurchase: CallableHandler<'verifyPurchase'> = async (
  context,
  caller,
  { receipt },
) => {
  const { firestore } = context;
  const purchase = await context.purchaseVerifier.verifyReceipt(receipt);
  if (!purchase) {
    throw new ServerError('invalidReceipt', 'We couldn’t confirm that purchase with the store.');
  }

  // A store's identifier may contain characters that a document id must not.
  const purchaseId = createHash('sha256').update(purchase.subscriptionId).digest('hex');
  const purchaseReference = firestore.collection('purchases').doc(purchaseId);
  const userReference = getUserReference(firestore, caller.id);

  await firestore.runTransaction(async (transaction) => {
    const purchaseSnapshot = await transaction.get(purchaseReference);
    if (purchaseSnapshot.exists && purchaseSnapshot.get('ownerId') !== caller.id) {
      throw new ServerError('invalidReceipt', 'That subscription belongs to another account.');
    }
    const now = context.getNow();
    const createdAt = (await transaction.get(userReference)).get('createdAt') ?? now;
    transaction.set(purchaseReference, { ownerId: caller.id, verifiedAt: now });
    transaction.set(userReference, createUserRecord(caller, 'paid', createdAt));
  });
  return { tier: 'paid' };
};
