import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { tombstoneSchema, type Tombstone } from '@/domain/records';
import { FUNCTIONS_REGION } from '@/domain/serverApi';

import type { ServerContext } from '../serverContext';
import { createMatchQuery, getLinkReference } from './references';

/** Deletes the link and the replies of a deleted match, so that no visitor's name outlives it. */
export async function deleteMatchReplies({ firestore }: ServerContext, match: Tombstone) {
  const results = await Promise.all([
    createMatchQuery(firestore, 'rsvps', match).select().get(),
    createMatchQuery(firestore, 'rsvpSlots', match).select().get(),
  ]);
  const batch = firestore.batch().delete(getLinkReference(firestore, match.id));
  results.flatMap((result) => result.docs).forEach((document) => batch.delete(document.ref));
  await batch.commit();
}

export function createMatchDeletionTrigger(context: ServerContext) {
  const options = { region: FUNCTIONS_REGION, document: 'matches/{matchId}', retry: true };
  return onDocumentUpdated(options, async (event) => {
    const tombstone = tombstoneSchema.safeParse(event.data?.after.data()).data;
    if (tombstone) await deleteMatchReplies(context, tombstone);
  });
}
