import { createSlug } from '../../functions/src/links/slug';
import {
  callFunctionAs,
  createTestAccount,
  getAdminFirestore,
  readOwnedDocuments,
} from '../support/emulators';
import {
  addReplies,
  createSharedMatch,
  createStoredMatch,
  fetchPublicMatch,
} from '../support/sharedMatches';

describe('createSlug', () => {
  it('draws all 62 characters uniformly', () => {
    const counts = new Map<string, number>();
    for (const character of Array.from({ length: 62_000 }, createSlug).join('')) {
      counts.set(character, (counts.get(character) ?? 0) + 1);
    }

    // The expected count is 10,000 with a deviation of 99; `byte % 62` would give 12,109.
    expect(counts.size).toBe(62);
    expect(Math.max(...counts.values())).toBeLessThan(10_800);
    expect(Math.min(...counts.values())).toBeGreaterThan(9_200);
  });
});

describe('createLink', () => {
  it('stores a link with a 10-character slug that serves the match', async () => {
    const { account, match } = await createStoredMatch();

    const { link } = await callFunctionAs(account, 'createLink', { matchId: match.id });

    expect(link).toMatchObject({ id: match.id, slug: expect.stringMatching(/^[A-Za-z0-9]{10}$/) });
    expect(await readOwnedDocuments(account, 'links')).toEqual([link]);
    expect((await fetchPublicMatch(link.slug)).status).toBe(200);
  });

  it('returns the existing link when called again', async () => {
    const { account, match, slug } = await createSharedMatch();

    const { link } = await callFunctionAs(account, 'createLink', { matchId: match.id });

    expect(link.slug).toBe(slug);
  });

  it('issues a new slug after a revocation, and the old slug stays revoked', async () => {
    const { account, match, slug } = await createSharedMatch();
    await callFunctionAs(account, 'revokeLink', { matchId: match.id });

    const { link } = await callFunctionAs(account, 'createLink', { matchId: match.id });

    expect((await fetchPublicMatch(link.slug)).status).toBe(200);
    expect((await fetchPublicMatch(slug)).status).toBe(404);
  });

  it('rejects the match of another account', async () => {
    const { match } = await createStoredMatch();

    const result = callFunctionAs(await createTestAccount(), 'createLink', { matchId: match.id });

    await expect(result).rejects.toMatchObject({ reason: 'permissionDenied' });
    expect((await getAdminFirestore().doc(`links/${match.id}`).get()).exists).toBe(false);
  });

  it('rejects a match that is not on the server', async () => {
    const result = callFunctionAs(await createTestAccount(), 'createLink', { matchId: 'unsynced' });

    await expect(result).rejects.toMatchObject({ reason: 'notFound' });
  });
});

describe('revokeLink', () => {
  it('deletes the link and keeps the replies', async () => {
    const { account, match, slug } = await createSharedMatch();
    await addReplies(slug, 2);

    await callFunctionAs(account, 'revokeLink', { matchId: match.id });

    expect(await readOwnedDocuments(account, 'links')).toEqual([]);
    expect(await readOwnedDocuments(account, 'rsvps')).toHaveLength(2);
  });

  it('succeeds when the match has no link', async () => {
    const { account, match } = await createStoredMatch();

    expect(await callFunctionAs(account, 'revokeLink', { matchId: match.id })).toBeNull();
  });

  it('rejects the link of another account', async () => {
    const { match, slug } = await createSharedMatch();

    const result = callFunctionAs(await createTestAccount(), 'revokeLink', { matchId: match.id });

    await expect(result).rejects.toMatchObject({ reason: 'permissionDenied' });
    expect((await fetchPublicMatch(slug)).status).toBe(200);
  });
});

describe('deleteMatchReplies', () => {
  it('deletes the link, replies and slots when the match becomes a tombstone', async () => {
    const { account, match, slug } = await createSharedMatch();
    await addReplies(slug, 3);
    const link = getAdminFirestore().doc(`links/${match.id}`);

    await getAdminFirestore()
      .doc(`matches/${match.id}`)
      .set({ id: match.id, ownerId: account.id, updatedAt: 9999, mutationId: 'm', deleted: true });
    await new Promise<void>((resolve, reject) => {
      const unsubscribe = link.onSnapshot(({ exists }) => {
        if (exists) return;
        unsubscribe();
        resolve();
      }, reject);
    });

    expect(await readOwnedDocuments(account, 'rsvps')).toEqual([]);
    expect(await readOwnedDocuments(account, 'rsvpSlots')).toEqual([]);
  });
});
