import { ServerError } from '@/domain/serverApi';

import type { CallableHandler } from '../callable';
import { getSlotReference } from './references';

/** Deletes a reply and frees its slot. Removing a reply that does not exist succeeds. */
export const removeRsvp: CallableHandler<'removeRsvp'> = ({ firestore }, caller, { rsvpId }) =>
  firestore.runTransaction(async (transaction) => {
    const rsvp = await transaction.get(firestore.collection('rsvps').doc(rsvpId));
    if (!rsvp.exists) return null;
    if (rsvp.get('ownerId') !== caller.id) {
      throw new ServerError('permissionDenied', 'This reply belongs to another account.');
    }
    transaction.delete(rsvp.ref);
    transaction.delete(getSlotReference(firestore, rsvp.get('matchId'), rsvp.get('slotIndex')));
    return null;
  });
