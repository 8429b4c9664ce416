import type { Firestore } from 'firebase-admin/firestore';

import type { RsvpAnswer } from '@/domain/fields';
import { publicMatchSchema, type PublicMatch, type PublicMatchRequest } from '@/domain/publicApi';
import type { Match } from '@/domain/records';

import { loadTeamSheet } from '../matches';
import type { ServerContext } from '../serverContext';
import { createMatchQuery, getRsvpReference } from './references';
import { readSharedMatch } from './sharedMatch';

/** Builds the response of every public function. The schema strips each field it does not list. */
export async function loadPublicMatch(
  firestore: Firestore,
  match: Match,
  deviceId: string | undefined,
): Promise<PublicMatch> {
  const [sheet, { docs: rsvps }] = await Promise.all([
    loadTeamSheet(firestore, match),
    createMatchQuery(firestore, 'rsvps', match).get(),
  ]);
  const countAnswers = (answer: RsvpAnswer) =>
    rsvps.filter((rsvp) => rsvp.get('answer') === answer).length;
  const ownRsvpId = deviceId && getRsvpReference(firestore, match, deviceId).id;

  return publicMatchSchema.parse({
    sheet,
    replyCounts: { in: countAnswers('in'), maybe: countAnswers('maybe'), out: countAnswers('out') },
    reply: rsvps.find((rsvp) => rsvp.id === ownRsvpId)?.data() ?? null,
  });
}

export async function getPublicMatch(
  { firestore }: ServerContext,
  { slug, deviceId }: PublicMatchRequest,
): Promise<PublicMatch> {
  const match = await firestore.runTransaction(
    (transaction) => readSharedMatch(firestore, transaction, slug),
    { readOnly: true },
  );
  return loadPublicMatch(firestore, match, deviceId);
}
