import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { isAcceptingReplies, PublicApiError } from '@/domain/publicApi';
import { linkSchema, type Match } from '@/domain/records';

import { getDeletionReference } from '../accounts';
import { getMatchReference, parseMatch } from '../matches';

/** Throws the same `notShared` for an unknown slug, a revoked link, a deleted match or account. */
export async function readSharedMatch(
  firestore: Firestore,
  transaction: Transaction,
  slug: string,
): Promise<Match> {
  // Outside the transaction, so that a burst of replies holds no lock that delays `revokeLink`.
  const links = await firestore.collection('links').where('slug', '==', slug).get();
  const link = linkSchema.safeParse(links.docs[0]?.data()).data;
  if (!link) throw new PublicApiError('notShared');

  const [matchSnapshot, deletionSnapshot] = await Promise.all([
    transaction.get(getMatchReference(firestore, link.id)),
    transaction.get(getDeletionReference(firestore, link.ownerId)),
  ]);
  const match = parseMatch(matchSnapshot);
  if (match?.ownerId !== link.ownerId || deletionSnapshot.exists) {
    throw new PublicApiError('notShared');
  }
  return match;
}

/** Like `readSharedMatch`, and throws `repliesClosed` for a played or cancelled match. */
export async function readOpenMatch(
  firestore: Firestore,
  transaction: Transaction,
  slug: string,
): Promise<Match> {
  const match = await readSharedMatch(firestore, transaction, slug);
  if (!isAcceptingReplies(match)) throw new PublicApiError('repliesClosed');
  return match;
}
