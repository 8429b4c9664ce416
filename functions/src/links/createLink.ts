import { linkSchema } from '@/domain/records';

import type { CallableHandler } from '../callable';
import { getMatchReference, requireOwnedMatch } from '../matches';
import { getLinkReference } from './references';
import { createSlug } from './slug';

/** Returns the match's link, and creates it when there is none, so a repeated call is harmless. */
export const createLink: CallableHandler<'createLink'> = (context, caller, { matchId }) => {
  const { firestore } = context;
  const reference = getLinkReference(firestore, matchId);

  return firestore.runTransaction(async (transaction) => {
    requireOwnedMatch(await transaction.get(getMatchReference(firestore, matchId)), caller.id);
    const stored = linkSchema.safeParse((await transaction.get(reference)).data()).data;
    if (stored?.ownerId === caller.id) return { link: stored };

    const link = {
      id: matchId,
      ownerId: caller.id,
      createdAt: context.getNow(),
      slug: createSlug(),
    };
    transaction.set(reference, link);
    return { link };
  });
};
