import { randomUUID } from 'node:crypto';

import { FREE_PLAYER_LIMIT } from '@/domain/limits';

import { createPlayer } from '../../functions/src/createPlayer';
import {
  callFunctionAs,
  createTestAccount,
  createTestContext,
  readOwnedDocuments,
  toCaller,
  type TestAccount,
} from '../support/emulators';
import { buildPlayer } from '../support/factories';

function buildUniquePlayers(count: number, ownerId = 'guest') {
  return Array.from({ length: count }, () => buildPlayer({ id: randomUUID(), ownerId }));
}

function buildTombstone(ownerId: string, id: string = randomUUID()) {
  return { id, ownerId, updatedAt: 1, mutationId: 'mutation', deleted: true };
}

function callCreatePlayer(account: TestAccount, fields = {}) {
  const player = buildPlayer({ id: randomUUID(), ownerId: account.id, ...fields });
  return callFunctionAs(account, 'createPlayer', { player });
}

test('stores and returns the player', async () => {
  const account = await createTestAccount();
  const player = buildPlayer({ id: randomUUID(), ownerId: account.id });

  expect(await callCreatePlayer(account, player)).toEqual({ player });
  expect(await readOwnedDocuments(account, 'players')).toEqual([player]);
});

test('rejects a 26th player on the free tier', async () => {
  const players = buildUniquePlayers(FREE_PLAYER_LIMIT);
  const account = await createTestAccount({ records: { players } });

  await expect(callCreatePlayer(account)).rejects.toMatchObject({ reason: 'playerLimit' });
  expect(await readOwnedDocuments(account, 'players')).toHaveLength(FREE_PLAYER_LIMIT);
});

test('accepts a 26th player on the paid tier', async () => {
  const players = buildUniquePlayers(FREE_PLAYER_LIMIT);
  const account = await createTestAccount({ tier: 'paid', records: { players } });

  await callCreatePlayer(account);

  expect(await readOwnedDocuments(account, 'players')).toHaveLength(FREE_PLAYER_LIMIT + 1);
});

test('does not count tombstones towards the limit', async () => {
  const players = [...buildUniquePlayers(FREE_PLAYER_LIMIT - 1), buildTombstone('guest')];
  const account = await createTestAccount({ records: { players } });

  await expect(callCreatePlayer(account)).resolves.toMatchObject({ player: { deleted: false } });
});

test('accepts a repeated call for the 25th player', async () => {
  const players = buildUniquePlayers(FREE_PLAYER_LIMIT - 1);
  const account = await createTestAccount({ records: { players } });
  const { player } = await callCreatePlayer(account);

  expect(await callCreatePlayer(account, player)).toEqual({ player });
});

test('replaces an older stored version, even at the limit', async () => {
  const players = buildUniquePlayers(FREE_PLAYER_LIMIT);
  const account = await createTestAccount({ records: { players } });

  await callCreatePlayer(account, { id: players[0]!.id, name: 'Renamed', updatedAt: 9e9 });

  expect(await readOwnedDocuments(account, 'players')).toContainEqual(
    expect.objectContaining({ name: 'Renamed' }),
  );
});

test('returns a newer stored version unchanged', async () => {
  const account = await createTestAccount();
  const { player } = await callCreatePlayer(account, { updatedAt: 2 });

  expect(await callCreatePlayer(account, { id: player.id, updatedAt: 1 })).toEqual({ player });
});

test('does not revive a tombstone', async () => {
  const id = randomUUID();
  const account = await createTestAccount({ records: { players: [buildTombstone('guest', id)] } });

  expect(await callCreatePlayer(account, { id })).toEqual({
    player: buildTombstone(account.id, id),
  });
});

test("rejects the id of another account's player", async () => {
  const { player } = await callCreatePlayer(await createTestAccount());

  await expect(
    callCreatePlayer(await createTestAccount(), { id: player.id }),
  ).rejects.toMatchObject({ reason: 'permissionDenied' });
});

test("rejects an ownerId other than the caller's", async () => {
  await expect(
    callCreatePlayer(await createTestAccount(), { ownerId: 'other-account' }),
  ).rejects.toMatchObject({ reason: 'permissionDenied' });
});

// In-process, because the Functions emulator limits the number of concurrent requests.
test('30 concurrent calls on a free account leave exactly 25 players', async () => {
  const account = await createTestAccount();

  const results = await Promise.allSettled(
    buildUniquePlayers(30, account.id).map((player) =>
      createPlayer(createTestContext(), toCaller(account), { player }),
    ),
  );

  const errors = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
  expect(errors.map((error) => error.reason ?? error.message)).toEqual(
    Array(5).fill('playerLimit'),
  );
  expect(await readOwnedDocuments(account, 'players')).toHaveLength(FREE_PLAYER_LIMIT);
});

test('concurrent repeats of the call for the 25th player all succeed', async () => {
  const players = buildUniquePlayers(FREE_PLAYER_LIMIT - 1);
  const account = await createTestAccount({ records: { players } });
  const player = buildPlayer({ id: randomUUID(), ownerId: account.id });

  const responses = await Promise.all(
    Array.from({ length: 5 }, () =>
      createPlayer(createTestContext(), toCaller(account), { player }),
    ),
  );

  expect(responses).toEqual(Array(5).fill({ player }));
});
