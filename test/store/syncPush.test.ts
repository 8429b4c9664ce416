import { ServerError } from '@/domain/serverApi';
import { createUnavailableError } from '@/services/serverApi';
import { discardRejectedEntry } from '@/store/accountActions';
import { deleteRecord, saveRecord, updateRecord } from '@/store/recordActions';
import { selectSyncQueue } from '@/store/syncStatus';

import { buildMatch, buildPlayer, buildPlayers, buildUser } from '../support/factories';
import { toStoragePairs } from '../support/storagePairs';
import { ACCOUNT, startSignedInDevice } from '../support/sync/testDevice';
import { flushMicrotasks } from '../support/sync/virtualClock';

const ownerId = ACCOUNT.id;

async function saveMatch(device, fields = {}) {
  await saveRecord(device.database, 'matches', buildMatch({ id: 'match', ...fields }));
  await flushMicrotasks();
}

test('a saved record reaches the server and leaves the queue', async () => {
  const device = await startSignedInDevice();

  await saveMatch(device);

  expect(device.server.getDocument('matches', 'match')).toEqual(
    device.records.matches.get('match'),
  );
  expect(device.getSyncStatus()).toBe('synced');
});

test('a save resolves while the push hangs', async () => {
  const device = await startSignedInDevice();
  device.remoteDatabase.writeRecord = () => new Promise(() => {});

  await saveMatch(device);

  expect(device.records.matches.has('match')).toBe(true);
  expect(device.getSyncStatus()).toBe('waiting');
});

test('a retry after a lost response leaves one record and an empty queue', async () => {
  const device = await startSignedInDevice();
  jest.spyOn(device.remoteDatabase, 'writeRecord').mockImplementationOnce(async (...parameters) => {
    device.connection.isReachable = false;
    device.server.writeRecord(ownerId, ...parameters);
    throw createUnavailableError();
  });
  await saveMatch(device);
  device.connection.isReachable = true;

  await device.clock.advance(500);

  expect(device.server.listDocuments('matches', ownerId)).toHaveLength(1);
  expect(device.records.pendingEntries.size).toBe(0);
});

test('an edit made during a push is pushed afterwards', async () => {
  const device = await startSignedInDevice();
  jest.spyOn(device.remoteDatabase, 'writeRecord').mockImplementationOnce(async (...parameters) => {
    await updateRecord(device.database, 'matches', 'match', () => ({ pitch: 'Edited' }));
    return device.server.writeRecord(ownerId, ...parameters);
  });

  await saveMatch(device);

  expect(device.server.getDocument('matches', 'match').pitch).toBe('Edited');
});

test('an acknowledgement keeps the identity of the record map', async () => {
  const device = await startSignedInDevice();
  await device.setOnline(false);
  await saveMatch(device);
  const { matches } = device.records;

  await device.setOnline(true);

  expect(device.records.pendingEntries.size).toBe(0);
  expect(device.records.matches).toBe(matches);
});

test('an outage of createPlayer does not delay a match', async () => {
  const createPlayer = () => Promise.reject(createUnavailableError());
  const device = await startSignedInDevice({ functions: { createPlayer } });
  await device.setOnline(false);
  for (const player of buildPlayers(Array(10).fill(5))) {
    await saveRecord(device.database, 'players', player);
  }
  await saveMatch(device);

  await device.setOnline(true);

  expect(device.server.getDocument('matches', 'match')).toBeDefined();
});

test('the oldest queued player takes the last free slot', async () => {
  const players = buildPlayers(Array(24).fill(5)).map((player) => ({ ...player, ownerId }));
  const device = await startSignedInDevice({ records: { players } });
  const [older, newer] = buildPlayers([5, 5]);
  await device.storage.multiSet(
    toStoragePairs({ records: { players: [newer, older] }, ownerId, isPending: true }),
  );

  await device.start();

  expect(selectSyncQueue(device.records).rejected).toMatchObject([{ record: { id: newer.id } }]);
});

describe('with an unreachable server', () => {
  let device;
  let writeRecord;

  beforeEach(async () => {
    device = await startSignedInDevice();
    device.connection.isReachable = false;
    writeRecord = jest.spyOn(device.remoteDatabase, 'writeRecord');
    await saveMatch(device);
  });

  test('the status is waiting until the third retry', async () => {
    await device.clock.advance(3499);

    expect(writeRecord).toHaveBeenCalledTimes(3);
    expect(device.getSyncStatus()).toBe('waiting');
  });

  test('the status is needsConnection after the third retry', async () => {
    await device.clock.advance(3500);

    expect(writeRecord).toHaveBeenCalledTimes(4);
    expect(device.getSyncStatus()).toBe('needsConnection');
  });

  test('syncNow rejects with "Needs connection"', async () => {
    await expect(device.session.syncNow()).rejects.toMatchObject({
      reason: 'unavailable',
      message: 'Needs connection',
    });
  });

  test.each([
    ['10 seconds', () => device.clock.advance(10_000)],
    ['a return to the foreground', () => device.enterForeground()],
    ['a reconnection', () => device.setOnline(false).then(() => device.setOnline(true))],
    ['a restart', () => device.start()],
    ['syncNow', () => device.session.syncNow()],
  ])('the queue is flushed after %s', async (_, trigger) => {
    await device.clock.advance(60_000);
    device.connection.isReachable = true;

    await trigger();

    expect(device.server.getDocument('matches', 'match')).toBeDefined();
    expect(device.getSyncStatus()).toBe('synced');
  });
});

describe('with a 26th player on the free tier', () => {
  let device;
  let players;

  beforeEach(async () => {
    players = buildPlayers(Array(25).fill(5)).map((player) => ({ ...player, ownerId }));
    device = await startSignedInDevice({ records: { players } });
    await saveRecord(device.database, 'players', buildPlayer({ id: 'extra' }));
    await flushMicrotasks();
  });

  test('the player stays on the device with the reason', () => {
    expect(device.records.players.has('extra')).toBe(true);
    expect(device.database.getEntry('players', 'extra').rejection).toContain('25 players');
    expect(device.getSyncStatus()).toBe('rejected');
  });

  test('other records still sync', async () => {
    await saveMatch(device);

    expect(device.server.getDocument('matches', 'match')).toBeDefined();
  });

  test('the player is not sent again by a timer', async () => {
    const callFunction = jest.spyOn(device.serverApi, 'callFunction');

    await device.clock.advance(60_000);

    expect(callFunction).not.toHaveBeenCalled();
  });

  test('an upgrade syncs the player', async () => {
    device.server.setDocument('users', buildUser({ tier: 'paid' }));
    await flushMicrotasks();

    expect(device.server.getDocument('players', 'extra')).toBeDefined();
  });

  test('a deletion that was hidden for Undo syncs the player', async () => {
    device.database.setRecordHidden('players', players[0].id, true);
    await flushMicrotasks();

    await deleteRecord(device.database, 'players', players[0].id);
    await flushMicrotasks();

    expect(device.server.getDocument('players', 'extra')).toBeDefined();
  });
});

test('discarding a rejected edit restores the version on the server', async () => {
  const match = buildMatch({ id: 'match', ownerId });
  const device = await startSignedInDevice({ records: { matches: [match] } });
  device.remoteDatabase.writeRecord = () =>
    Promise.reject(new ServerError('permissionDenied', 'Refused.'));
  await saveMatch(device, { pitch: 'Edited' });

  await discardRejectedEntry(device.app, selectSyncQueue(device.records).rejected[0]);
  await flushMicrotasks();

  expect(device.records.matches.get('match')).toEqual(match);
  expect(device.getSyncStatus()).toBe('synced');
});
