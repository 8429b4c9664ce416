import { setTimeout } from 'node:timers/promises';

import type { Firestore } from 'firebase-admin/firestore';

import { parseRecord } from '@/domain/collections';
import { FREE_PLAYER_LIMIT } from '@/domain/limits';
import { isNewerVersion } from '@/domain/merge';
import type { Player } from '@/domain/records';
import { ServerError } from '@/domain/serverApi';

import { getTier, getUserReference } from './accounts';
import type { CallableHandler } from './callable';
import { commitIfUnchanged, type ConditionalWrite } from './conditionalWrite';

/** Spreads the retries of concurrent calls, which would otherwise collide again. */
const RETRY_JITTER_MS = 500;

/**
 * Returns null on the paid tier. Every creation on the free tier rewrites the quota document, so
 * `playerCount` cannot have risen while `snapshot` is current.
 */
async function readQuota(firestore: Firestore, ownerId: string) {
  if (getTier(await getUserReference(firestore, ownerId).get()) === 'paid') return null;
  const snapshot = await firestore.collection('playerQuotas').doc(ownerId).get();
  const livePlayers = firestore
    .collection('players')
    .where('ownerId', '==', ownerId)
    .where('deleted', '==', false);
  return { snapshot, playerCount: (await livePlayers.count().get()).data().count };
}

function assertOwner(ownerId: unknown, callerId: string): void {
  if (ownerId !== callerId) {
    throw new ServerError('permissionDenied', 'This player belongs to another account.');
  }
}

/** Returns the version that the server holds afterwards, or null if a concurrent write won. */
async function storePlayer(firestore: Firestore, player: Player) {
  // The quota is read first, so that a repeated call never counts its own player against it.
  const quota = await readQuota(firestore, player.ownerId);
  const snapshot = await firestore.collection('players').doc(player.id).get();
  const writes: ConditionalWrite[] = [{ snapshot, data: player }];

  if (snapshot.exists) {
    assertOwner(snapshot.get('ownerId'), player.ownerId);
    const stored = parseRecord('players', snapshot.data());
    if (stored && !isNewerVersion(player, stored)) return stored;
  } else if (quota) {
    if (quota.playerCount >= FREE_PLAYER_LIMIT) {
      throw new ServerError(
        'playerLimit',
        `The free plan holds ${FREE_PLAYER_LIMIT} players. Upgrade, or delete a player first.`,
      );
    }
    const data = { ownerId: player.ownerId, lastPlayerId: player.id };
    writes.push({ snapshot: quota.snapshot, data });
  }
  return (await commitIfUnchanged(firestore, writes)) ? player : null;
}

/**
 * Creates a player within the tier's limit; a repeated call keeps the newer of both versions.
 * It uses preconditions because transactions that count the same players wait on each other.
 * An attempt fails only when another has succeeded, so the loop ends.
 */
export const createPlayer: CallableHandler<'createPlayer'> = async (context, caller, request) => {
  assertOwner(request.player.ownerId, caller.id);
  for (let conflictCount = 1; ; conflictCount += 1) {
    const player = await storePlayer(context.firestore, request.player);
    if (player) return { player };
    await setTimeout(Math.random() * conflictCount * RETRY_JITTER_MS);
  }
};
