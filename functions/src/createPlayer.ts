import { parseRecord } from '@/domain/collections';
import { FREE_PLAYER_LIMIT } from '@/domain/limits';
import { isNewerVersion } from '@/domain/merge';
import { ServerError } from '@/domain/serverApi';
import { getRemainingPlayerCount } from '@/domain/tiers';

import { getTier, getUserReference } from './accounts';
import type { CallableHandler } from './callable';

/** Concurrent calls of one account count the same players, so they abort one another. */
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

/** Creates a player within the tier's limit. A repeated call keeps the newer of both versions. */
export const createPlayer: CallableHandler<'createPlayer'> = async (context, caller, request) => {
  const { firestore } = context;
  const { player } = request;
  const players = firestore.collection('players');
  const reference = players.doc(player.id);

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (
      player.ownerId !== caller.id ||
      (snapshot.exists && snapshot.get('ownerId') !== caller.id)
    ) {
      throw new ServerError('permissionDenied', 'This player belongs to another account.');
    }

    const stored = parseRecord('players', snapshot.data());
    if (stored && !isNewerVersion(player, stored)) return { player: stored };

    const tier = getTier(await transaction.get(getUserReference(firestore, caller.id)));
    if (!snapshot.exists && tier === 'free') {
      const livePlayers = players.where('ownerId', '==', caller.id).where('deleted', '==', false);
      const { count } = (await transaction.get(livePlayers.count())).data();
      if (getRemainingPlayerCount(tier, count) === 0) {
        throw new ServerError(
          'playerLimit',
          `The free plan holds ${FREE_PLAYER_LIMIT} players. Upgrade, or delete a player first.`,
        );
      }
    }
    transaction.set(reference, player);
    return { player };
  }, TRANSACTION_OPTIONS);
};
