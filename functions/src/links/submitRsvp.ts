import { randomInt } from 'node:crypto';

import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';

import { MAX_RSVP_COUNT } from '@/domain/limits';
import { PublicApiError, type PublicMatch, type RsvpRequest } from '@/domain/publicApi';
import type { Match, Rsvp } from '@/domain/records';

import type { ServerContext } from '../serverContext';
import { loadPublicMatch } from './getPublicMatch';
import { createMatchQuery, getRsvpReference, getSlotReference } from './references';
import { readOpenMatch } from './sharedMatch';

const SLOT_INDEXES = Array.from({ length: MAX_RSVP_COUNT }, (_, index) => index);

/** Draws at random, so that concurrent requests seldom choose the same slot. */
function drawFreeSlotIndex(rsvps: DocumentSnapshot[]): number {
  const takenIndexes = new Set(rsvps.map((rsvp) => rsvp.get('slotIndex')));
  const freeIndexes = SLOT_INDEXES.filter((index) => !takenIndexes.has(index));
  return freeIndexes[randomInt(freeIndexes.length)]!;
}

/**
 * Creates the reply and its slot atomically. Each creation fails when its document exists, which
 * enforces both limits without a counter that every concurrent request would have to lock.
 */
function createRsvp(context: ServerContext, request: RsvpRequest): Promise<Match> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const match = await readOpenMatch(firestore, transaction, request.slug);
    const reference = getRsvpReference(firestore, match, request.deviceId);

    // Read outside the transaction: a lock on these documents would serialise all requests.
    const { docs } = await createMatchQuery(firestore, 'rsvps', match).select('slotIndex').get();
    if (docs.some(({ id }) => id === reference.id)) throw new PublicApiError('alreadyReplied');
    if (docs.length >= MAX_RSVP_COUNT) throw new PublicApiError('matchFull');

    const slotIndex = drawFreeSlotIndex(docs);
    const slot = { ownerId: match.ownerId, matchId: match.id };
    const now = context.getNow();
    const rsvp: Rsvp = {
      ...slot,
      id: reference.id,
      displayName: request.displayName,
      answer: request.answer,
      createdAt: now,
      updatedAt: now,
    };
    transaction.create(getSlotReference(firestore, match.id, slotIndex), slot);
    transaction.create(reference, { ...rsvp, slotIndex });
    return match;
  });
}

function isAlreadyExistsError(error: unknown): boolean {
  return (error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS;
}

/** Stores a device's first reply: one per device and `MAX_RSVP_COUNT` per match. */
export async function submitRsvp(
  context: ServerContext,
  request: RsvpRequest,
): Promise<PublicMatch> {
  // Each conflict means that another request stored a reply, which bounds the attempts.
  for (let conflictCount = 0; ; conflictCount += 1) {
    try {
      const match = await createRsvp(context, request);
      return await loadPublicMatch(context.firestore, match, request.deviceId);
    } catch (error) {
      if (!isAlreadyExistsError(error) || conflictCount === MAX_RSVP_COUNT) throw error;
    }
  }
}
