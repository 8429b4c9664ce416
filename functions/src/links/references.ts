import { createHash } from 'node:crypto';

import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import type { Match } from '@/domain/records';

export function getLinkReference(firestore: Firestore, matchId: string): DocumentReference {
  return firestore.collection('links').doc(matchId);
}

/**
 * The id is a hash of the match and the device, so a device has one reply per match, and the
 * organiser can neither learn the device id nor follow a device from one match to the next.
 */
export function getRsvpReference(
  firestore: Firestore,
  match: Pick<Match, 'id' | 'ownerId'>,
  deviceId: string,
): DocumentReference {
  const hash = createHash('sha256').update(`${match.ownerId}/${match.id}/${deviceId}`);
  return firestore.collection('rsvps').doc(hash.digest('hex'));
}

/** Each reply holds one of `MAX_RSVP_COUNT` slots of its match; see `submitRsvp`. */
export function getSlotReference(
  firestore: Firestore,
  matchId: string,
  slotIndex: number,
): DocumentReference {
  return firestore.collection('rsvpSlots').doc(`${matchId}.${slotIndex}`);
}

export function createMatchQuery(
  firestore: Firestore,
  collection: 'rsvps' | 'rsvpSlots',
  match: Pick<Match, 'id' | 'ownerId'>,
): Query {
  return firestore
    .collection(collection)
    .where('ownerId', '==', match.ownerId)
    .where('matchId', '==', match.id);
}
