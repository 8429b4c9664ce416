import { PUBLIC_API_PATHS, PUBLIC_ERROR_STATUSES } from '@/domain/publicApi';

import { submitRsvp } from '../../functions/src/links/submitRsvp';
import {
  callFunctionAs,
  createTestAccount,
  createTestContext,
  HOSTING_URL,
  readOwnedDocuments,
} from '../support/emulators';
import {
  addReplies,
  buildRsvpRequest,
  createSharedMatch,
  postRsvp,
  seedReplies,
} from '../support/sharedMatches';

async function readFailure(response: Response) {
  return [response.status, (await response.json()).reason];
}

/** Runs the handler in this process: the Functions emulator forks once per concurrent request. */
async function countConcurrentStatuses(requests) {
  const counts = {};
  await Promise.all(
    requests.map(async (request) => {
      const status = await submitRsvp(createTestContext(), request).then(
        () => 200,
        (error) => PUBLIC_ERROR_STATUSES[error.reason] ?? String(error),
      );
      counts[status] = (counts[status] ?? 0) + 1;
    }),
  );
  return counts;
}

describe('submitRsvp', () => {
  it('stores the normalised reply for the owner of the match', async () => {
    const { account, match, slug } = await createSharedMatch();

    const response = await postRsvp(
      'submitRsvp',
      buildRsvpRequest(slug, { displayName: 'sam\u200B ' }),
    );

    expect((await response.json()).reply).toEqual({ displayName: 'sam', answer: 'in' });
    expect(await readOwnedDocuments(account, 'rsvps')).toMatchObject([
      { matchId: match.id, displayName: 'sam', answer: 'in' },
    ]);
  });

  it('stores the device id only as a hash that differs between matches', async () => {
    const [first, second] = [await createSharedMatch(), await createSharedMatch()];
    const [request] = await addReplies(first.slug, 1);
    await postRsvp('submitRsvp', { ...request, slug: second.slug });

    const [firstRsvp] = await readOwnedDocuments(first.account, 'rsvps');
    const [secondRsvp] = await readOwnedDocuments(second.account, 'rsvps');

    expect(JSON.stringify([firstRsvp, secondRsvp])).not.toContain(request.deviceId);
    expect(firstRsvp.id).not.toBe(secondRsvp.id);
  });

  it('answers 429 to a second reply from a device', async () => {
    const { slug } = await createSharedMatch();
    const [request] = await addReplies(slug, 1);

    expect(await readFailure(await postRsvp('submitRsvp', request))).toEqual([
      429,
      'alreadyReplied',
    ]);
  });

  it('stores exactly 60 of 100 concurrent replies from different devices', async () => {
    const { account, slug } = await createSharedMatch();
    const requests = Array.from({ length: 100 }, () => buildRsvpRequest(slug));

    expect(await countConcurrentStatuses(requests)).toEqual({ 200: 60, 429: 40 });
    expect(await readOwnedDocuments(account, 'rsvps')).toHaveLength(60);
  }, 180_000);

  it('stores exactly one of 20 concurrent replies from one device', async () => {
    const { account, slug } = await createSharedMatch();
    const requests = Array(20).fill(buildRsvpRequest(slug));

    expect(await countConcurrentStatuses(requests)).toEqual({ 200: 1, 429: 19 });
    expect(await readOwnedDocuments(account, 'rsvps')).toHaveLength(1);
    expect(await readOwnedDocuments(account, 'rsvpSlots')).toHaveLength(1);
  });

  it.each(['played', 'cancelled'] as const)('answers 409 for a %s match', async (status) => {
    const { slug } = await createSharedMatch({ status });

    const response = await postRsvp('submitRsvp', buildRsvpRequest(slug));

    expect(await readFailure(response)).toEqual([409, 'repliesClosed']);
  });

  it('answers 404 for an unknown slug', async () => {
    const response = await postRsvp('submitRsvp', buildRsvpRequest('Unknown000'));

    expect(await readFailure(response)).toEqual([404, 'notShared']);
  });

  // An unknown slug would give 404, so these statuses prove that validation precedes any read.
  const request = buildRsvpRequest('Unknown000');
  it.each([
    ['invalid JSON', '{"slug":', 400],
    ['an array', [], 400],
    ['a blank name', { ...request, displayName: ' \u200B ' }, 400],
    ['a 41-character name', { ...request, displayName: 'a'.repeat(41) }, 400],
    ['an unknown answer', { ...request, answer: 'yes' }, 400],
    ['a short device id', { ...request, deviceId: 'abc' }, 400],
    ['a 50 KB body', { ...request, padding: 'a'.repeat(50_000) }, 413],
  ])('rejects %s', async (_, body, expectedStatus) => {
    expect((await postRsvp('submitRsvp', body)).status).toBe(expectedStatus);
  });

  it('answers 405 to a GET request', async () => {
    expect((await fetch(`${HOSTING_URL}${PUBLIC_API_PATHS.submitRsvp}`)).status).toBe(405);
  });
});

describe('updateRsvp', () => {
  it('answers 404 to a device without a reply, and leaves other replies unchanged', async () => {
    const { account, slug } = await createSharedMatch();
    await addReplies(slug, 1);

    const response = await postRsvp('updateRsvp', buildRsvpRequest(slug, { answer: 'out' }));

    expect(await readFailure(response)).toEqual([404, 'replyNotFound']);
    expect(await readOwnedDocuments(account, 'rsvps')).toMatchObject([{ answer: 'in' }]);
  });

  it('recognises the device after the link is reissued', async () => {
    const { account, match, slug } = await createSharedMatch();
    const [request] = await addReplies(slug, 1);
    await callFunctionAs(account, 'revokeLink', { matchId: match.id });
    const { link } = await callFunctionAs(account, 'createLink', { matchId: match.id });

    await postRsvp('updateRsvp', { ...request, slug: link.slug, answer: 'maybe' });

    expect(await readOwnedDocuments(account, 'rsvps')).toMatchObject([{ answer: 'maybe' }]);
  });
});

describe('removeRsvp', () => {
  it('deletes the reply and frees its slot', async () => {
    const { account, slug } = await createSharedMatch();
    await addReplies(slug, 1);
    const [{ id }] = await readOwnedDocuments(account, 'rsvps');

    await callFunctionAs(account, 'removeRsvp', { rsvpId: id });

    expect(await readOwnedDocuments(account, 'rsvps')).toEqual([]);
    expect(await readOwnedDocuments(account, 'rsvpSlots')).toEqual([]);
  });

  it('rejects the reply of another account', async () => {
    const { account, slug } = await createSharedMatch();
    await addReplies(slug, 1);
    const [{ id }] = await readOwnedDocuments(account, 'rsvps');

    const result = callFunctionAs(await createTestAccount(), 'removeRsvp', { rsvpId: id });

    await expect(result).rejects.toMatchObject({ reason: 'permissionDenied' });
    expect(await readOwnedDocuments(account, 'rsvps')).toHaveLength(1);
  });

  it('succeeds when the reply is already removed', async () => {
    const account = await createTestAccount();

    expect(await callFunctionAs(account, 'removeRsvp', { rsvpId: 'removed' })).toBeNull();
  });
});

describe('a match with 60 replies', () => {
  let shared;
  let requests;

  beforeAll(async () => {
    shared = await createSharedMatch();
    await seedReplies(shared.match, 59);
    requests = await addReplies(shared.slug, 1);
  });

  it('answers 429 to a 61st device', async () => {
    const response = await postRsvp('submitRsvp', buildRsvpRequest(shared.slug));

    expect(await readFailure(response)).toEqual([429, 'matchFull']);
  });

  it('accepts a change to Out and still holds 60 replies', async () => {
    const response = await postRsvp('updateRsvp', { ...requests[0], answer: 'out' });

    expect((await response.json()).replyCounts).toEqual({ in: 59, maybe: 0, out: 1 });
  });

  it('accepts a new device after the organiser removes a reply', async () => {
    const [{ id }] = await readOwnedDocuments(shared.account, 'rsvps');
    await callFunctionAs(shared.account, 'removeRsvp', { rsvpId: id });

    const response = await postRsvp('submitRsvp', buildRsvpRequest(shared.slug));

    expect(response.status).toBe(200);
    expect(await readOwnedDocuments(shared.account, 'rsvps')).toHaveLength(60);
  });
});
