import { randomUUID } from 'node:crypto';

import { DEVICE_ID_HEADER, PUBLIC_API_PATHS, type VisitorReply } from '@/domain/publicApi';
import type { Match } from '@/domain/records';

import { writeRecords } from '../../dev/stack/admin';
import { createLink } from '../../functions/src/links/createLink';
import { submitRsvp } from '../../functions/src/links/submitRsvp';
import {
  createTestAccount,
  createTestContext,
  getAdminFirestore,
  HOSTING_URL,
  toCaller,
} from './emulators';
import { buildLineup, buildMatch, buildPlayer, buildRsvp, PLAYER_NAMES } from './factories';

export interface StoredMatchOptions extends Partial<Match> {
  /** Dealt to the sides in turn; the first two keep goal and those beyond 2 x size sit out. */
  names?: string[];
  emailVerified?: boolean;
}

/** Stores a match and its players under a new account. */
export async function createStoredMatch(options: StoredMatchOptions = {}) {
  const {
    size = 5,
    names = PLAYER_NAMES.slice(0, 2 * size),
    emailVerified = true,
    ...fields
  } = options;
  const players = names.map((name, index) =>
    buildPlayer({ id: randomUUID(), name, rating: 7.5, position: index < 2 ? 'gk' : 'outfield' }),
  );
  const getSide = (sideIndex: number) =>
    players.slice(0, 2 * size).filter((_, index) => index % 2 === sideIndex);
  const lineup = buildLineup(getSide(0), getSide(1), players.slice(2 * size));
  const match = buildMatch({ id: randomUUID(), size, lineup, ...fields });
  const account = await createTestAccount({
    emailVerified,
    records: { players, matches: [match] },
  });
  return { account, players, match: { ...match, ownerId: account.id } };
}

/** Like `createStoredMatch`, with the public link turned on. */
export async function createSharedMatch(options: StoredMatchOptions = {}) {
  const stored = await createStoredMatch(options);
  const caller = toCaller(stored.account);
  const { link } = await createLink(createTestContext(), caller, { matchId: stored.match.id });
  return { ...stored, slug: link.slug, url: `${HOSTING_URL}/m/${link.slug}` };
}

export function buildRsvpRequest(slug: string, fields: Partial<VisitorReply> = {}) {
  return { slug, deviceId: randomUUID(), displayName: 'Sam', answer: 'in' as const, ...fields };
}

/** Stores `count` replies from different devices and returns their requests. */
export async function addReplies(slug: string, count: number, fields: Partial<VisitorReply> = {}) {
  const requests = Array.from({ length: count }, () => buildRsvpRequest(slug, fields));
  for (const request of requests) await submitRsvp(createTestContext(), request);
  return requests;
}

/** Writes `count` In replies in one batch, which is faster than `addReplies` and claims no slots. */
export function seedReplies(match: Match, count: number) {
  const rsvps = Array.from({ length: count }, () =>
    buildRsvp({ id: randomUUID(), matchId: match.id }),
  );
  return writeRecords(getAdminFirestore(), match.ownerId, { rsvps });
}

export function fetchPublicMatch(slug: string, deviceId?: string) {
  return fetch(
    `${HOSTING_URL}${PUBLIC_API_PATHS.getPublicMatch}?${new URLSearchParams({ slug })}`,
    {
      headers: deviceId ? { [DEVICE_ID_HEADER]: deviceId } : {},
    },
  );
}

/** Sends `body` as JSON, or unchanged when it is a string. */
export function postRsvp(name: 'submitRsvp' | 'updateRsvp', body: unknown) {
  return fetch(`${HOSTING_URL}${PUBLIC_API_PATHS[name]}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}
