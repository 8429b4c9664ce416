import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import type { Tier } from '@/domain/fields';
import { userSchema, type User } from '@/domain/records';

export function getUserReference(firestore: Firestore, accountId: string): DocumentReference {
  return firestore.collection('users').doc(accountId);
}

/** An account without a user document is on the free tier. */
export function getTier(userSnapshot: DocumentSnapshot): Tier {
  return userSchema.safeParse(userSnapshot.data()).data?.tier ?? 'free';
}

export function createUserRecord(
  account: { id: string; email: string },
  tier: Tier,
  createdAt: number,
): User {
  return { id: account.id, ownerId: account.id, email: account.email, tier, createdAt };
}

export function getDeletionReference(firestore: Firestore, accountId: string): DocumentReference {
  return firestore.collection('accountDeletions').doc(accountId);
}

/** An ID token outlives its account by up to an hour, so a valid token does not prove one exists. */
export async function isAccountDeleted(firestore: Firestore, accountId: string): Promise<boolean> {
  return (await getDeletionReference(firestore, accountId).get()).exists;
}
