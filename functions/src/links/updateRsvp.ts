import { PublicApiError, type PublicMatch, type RsvpRequest } from '@/domain/publicApi';

import type { ServerContext } from '../serverContext';
import { loadPublicMatch } from './getPublicMatch';
import { getRsvpReference } from './references';
import { readOpenMatch } from './sharedMatch';

/** Changes the reply of the requesting device, also when the match is full. */
export async function updateRsvp(
  context: ServerContext,
  { slug, deviceId, displayName, answer }: RsvpRequest,
): Promise<PublicMatch> {
  const { firestore } = context;
  const match = await firestore.runTransaction(async (transaction) => {
    const openMatch = await readOpenMatch(firestore, transaction, slug);
    const rsvp = await transaction.get(getRsvpReference(firestore, openMatch, deviceId));
    if (!rsvp.exists) throw new PublicApiError('replyNotFound');
    transaction.update(rsvp.ref, { displayName, answer, updatedAt: context.getNow() });
    return openMatch;
  });
  return loadPublicMatch(firestore, match, deviceId);
}
