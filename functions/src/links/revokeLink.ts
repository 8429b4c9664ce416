import { ServerError } from '@/domain/serverApi';

import type { CallableHandler } from '../callable';
import { getLinkReference } from './references';

/** Deletes the link and keeps the replies. Revoking a link that does not exist succeeds. */
export const revokeLink: CallableHandler<'revokeLink'> = async ({ firestore }, caller, request) => {
  const snapshot = await getLinkReference(firestore, request.matchId).get();
  if (!snapshot.exists) return null;
  if (snapshot.get('ownerId') !== caller.id) {
    throw new ServerError('permissionDenied', 'This link belongs to another account.');
  }
  await snapshot.ref.delete();
  return null;
};
