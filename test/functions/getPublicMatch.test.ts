import { randomUUID } from 'node:crypto';

import { callFunctionAs, createTestAccount, getAdminFirestore } from '../support/emulators';
import { buildLineup, buildPlayer, buildTeamStyle } from '../support/factories';
import { addReplies, createSharedMatch, fetchPublicMatch } from '../support/sharedMatches';

const firestore = getAdminFirestore();

async function readPublicMatch(slug: string, deviceId?: string) {
  return (await fetchPublicMatch(slug, deviceId)).json();
}

describe('getPublicMatch', () => {
  it('returns exactly the allowlisted fields, without ratings or ids', async () => {
    const names = ['Zed', 'Yan', 'Cy', 'Di', 'Al', 'Bo', 'Ed', 'Flo', 'Gus'];
    const { slug, match } = await createSharedMatch({ size: 4, names, scoreA: 3, scoreB: 2 });
    const colour = expect.stringMatching(/^#[0-9A-F]{6}$/);
    const toPlayers = (...sortedNames: string[]) =>
      sortedNames.map((name, index) => ({ name, isGoalkeeper: index === 0 }));

    expect(await readPublicMatch(slug)).toEqual({
      sheet: {
        kickoff: match.kickoff,
        timeZone: 'Europe/London',
        pitch: 'Riverside 3G',
        size: 4,
        status: 'played',
        scoreA: 3,
        scoreB: 2,
        teamA: { name: 'Reds', colour, players: toPlayers('Zed', 'Al', 'Cy', 'Ed') },
        teamB: { name: 'Blues', colour, players: toPlayers('Yan', 'Bo', 'Di', 'Flo') },
        bench: [{ name: 'Gus', isGoalkeeper: false }],
      },
      replyCounts: { in: 0, maybe: 0, out: 0 },
      reply: null,
    });
  });

  it('forbids caching and indexing', async () => {
    const { headers } = await fetchPublicMatch((await createSharedMatch()).slug);

    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.get('X-Robots-Tag')).toBe('noindex');
  });

  it('counts the replies of a draft without naming the visitors', async () => {
    const { slug } = await createSharedMatch({ status: 'draft', names: [] });
    await addReplies(slug, 2, { displayName: 'Visitor' });
    await addReplies(slug, 1, { displayName: 'Visitor', answer: 'out' });

    const body = await readPublicMatch(slug, randomUUID());

    expect(body.replyCounts).toEqual({ in: 2, maybe: 0, out: 1 });
    expect(JSON.stringify(body)).not.toContain('Visitor');
  });

  it('returns the reply of the requesting device', async () => {
    const { slug } = await createSharedMatch();
    await addReplies(slug, 1);
    const [request] = await addReplies(slug, 1, { displayName: 'Eli', answer: 'maybe' });

    const body = await readPublicMatch(slug, request.deviceId);

    expect(body.reply).toEqual({ displayName: 'Eli', answer: 'maybe' });
  });

  it('shows the current name of a renamed player', async () => {
    const { slug, players } = await createSharedMatch();
    await firestore.doc(`players/${players[0].id}`).update({ name: 'Renamed' });

    expect((await readPublicMatch(slug)).sheet.teamA.players[0].name).toBe('Renamed');
  });

  it('shows a custom team style of the owner', async () => {
    const style = buildTeamStyle({ id: randomUUID() });
    const { slug, account } = await createSharedMatch({ teamAStyleId: style.id });
    await firestore.doc(`teamStyles/${style.id}`).set({ ...style, ownerId: account.id });

    expect((await readPublicMatch(slug)).sheet.teamA.name).toBe('Tigers');
  });

  it('ignores players and team styles of another account', async () => {
    const player = buildPlayer({ id: randomUUID(), name: 'Private Name' });
    const style = buildTeamStyle({ id: randomUUID(), name: 'Private Team' });
    await createTestAccount({ records: { players: [player], teamStyles: [style] } });
    const lineup = buildLineup([{ ...player, name: 'Snapshot' }], []);
    const { slug } = await createSharedMatch({ lineup, teamAStyleId: style.id });

    const { sheet } = await readPublicMatch(slug);

    expect(sheet.teamA).toMatchObject({ name: 'Reds', players: [{ name: 'Snapshot' }] });
  });

  it.each([
    [
      'a revoked link',
      ({ account, match }) => callFunctionAs(account, 'revokeLink', { matchId: match.id }),
    ],
    [
      'a deleted match',
      ({ match }) => firestore.doc(`matches/${match.id}`).update({ deleted: true }),
    ],
    [
      'an account whose deletion has started',
      ({ account }) =>
        firestore.doc(`accountDeletions/${account.id}`).set({ requestedAt: Date.now() }),
    ],
  ])('answers %s with the 404 of an unknown slug', async (_, unshareMatch) => {
    const shared = await createSharedMatch();
    await unshareMatch(shared);

    for (const slug of [shared.slug, 'Unknown000']) {
      const response = await fetchPublicMatch(slug);
      expect([response.status, await response.text()]).toEqual([404, '{"reason":"notShared"}']);
    }
  });

  it.each(['', 'short', '../links/x', 'a'.repeat(2000)])(
    'rejects malformed slug %#',
    async (slug) => {
      expect((await fetchPublicMatch(slug)).status).toBe(400);
    },
  );
});
