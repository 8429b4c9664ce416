import { createUnavailableError } from '@/services/serverApi';
import { removeDamagedEntries } from '@/store/accountActions';
import { deleteRecord, updateRecord } from '@/store/recordActions';
import { firstSyncPreference } from '@/store/syncStatus';

import { buildLink, buildMatch, buildUser } from '../support/factories';
import { ACCOUNT, createTestDevice, startSignedInDevice } from '../support/sync/testDevice';
import { flushMicrotasks } from '../support/sync/virtualClock';

const ownerId = ACCOUNT.id;
const match = buildMatch({ id: 'match', ownerId });
const link = buildLink({ id: 'match' });
const records = { matches: [match], links: [link], users: [buildUser({ tier: 'paid' })] };
const MATCH_KEY = 'evensides:account-1:matches:match';

async function editOnServer(device, fields) {
  device.server.setDocument('matches', { ...match, updatedAt: match.updatedAt + 1, ...fields });
  await flushMicrotasks();
}

test('the first sync stores the records of the account only', async () => {
  const otherMatch = buildMatch({ ownerId: 'account-2' });

  const device = await startSignedInDevice({ records: { matches: [match, otherMatch] } });

  expect([...device.records.matches.values()]).toEqual([match]);
  expect(firstSyncPreference.selectValue(device.records)).toBe(true);
});

test('the first sync is incomplete while the server is unreachable', async () => {
  const device = createTestDevice();
  device.connection.isReachable = false;

  await device.start();

  expect(firstSyncPreference.selectValue(device.records)).toBe(false);
  expect(device.getSyncStatus()).toBe('needsConnection');
});

test('a newer version on the server replaces the local one', async () => {
  const device = await startSignedInDevice({ records });

  await editOnServer(device, { pitch: 'Edited elsewhere' });

  expect(device.records.matches.get('match').pitch).toBe('Edited elsewhere');
});

test('an older version on the server leaves a queued edit in the queue', async () => {
  const device = await startSignedInDevice({ records });
  device.remoteDatabase.writeRecord = () => new Promise(() => {});
  await updateRecord(device.database, 'matches', 'match', () => ({ pitch: 'Edited here' }));

  await editOnServer(device, { pitch: 'Edited elsewhere' });

  expect(device.database.getEntry('matches', 'match')).toMatchObject({
    pending: true,
    record: { pitch: 'Edited here' },
  });
});

test('a later edit on the server does not restore a deleted record', async () => {
  const device = await startSignedInDevice({ records });
  await device.setOnline(false);
  await deleteRecord(device.database, 'matches', 'match');
  await editOnServer(device, { updatedAt: device.clock.now + 60_000 });

  await device.setOnline(true);

  expect(device.records.matches.size).toBe(0);
  expect(device.server.getDocument('matches', 'match').deleted).toBe(true);
});

test('an owner-written record that is absent from a snapshot stays', async () => {
  const device = await startSignedInDevice({ records });
  device.server.removeDocument('matches', 'match');

  await device.start();

  expect(device.records.matches.get('match')).toEqual(match);
});

test('a server-written record that is absent from a complete snapshot is removed', async () => {
  const device = await startSignedInDevice({ records });
  device.stop();
  device.server.removeDocument('links', 'match');

  await device.start();

  expect(device.records.links.size).toBe(0);
});

test('a server-written record that fails validation keeps its cached version', async () => {
  const device = await startSignedInDevice({ records });
  device.server.setDocument('links', { ...link, slug: '' });

  await device.start();

  expect(device.records.links.get('match')).toEqual(link);
});

test.each([
  ['reports a disconnection', (observer) => observer.onDisconnect()],
  ['fails', (observer) => observer.onError(createUnavailableError())],
])('local data is untouched when every read %s', async (_, notify) => {
  const device = await startSignedInDevice({ records });
  const recordsBefore = device.records;
  device.remoteDatabase.subscribe = (collection, accountId, observer) => {
    queueMicrotask(() => notify(observer));
    return () => {};
  };

  await device.start();

  expect(device.records).toEqual(recordsBefore);
  expect(device.getSyncStatus()).toBe('needsConnection');
});

test('a snapshot without changes writes no record', async () => {
  const device = await startSignedInDevice({ records });
  const multiSet = jest.spyOn(device.storage, 'multiSet');

  await device.session.restartSync();
  await flushMicrotasks();

  expect(multiSet).not.toHaveBeenCalled();
});

test('a snapshot with one changed record of 100 writes one key', async () => {
  const others = Array.from({ length: 99 }, () => buildMatch({ ownerId }));
  const device = await startSignedInDevice({ records: { matches: [match, ...others] } });
  const multiSet = jest.spyOn(device.storage, 'multiSet');

  await editOnServer(device, { pitch: 'Edited elsewhere' });

  expect(multiSet.mock.calls).toEqual([[[[MATCH_KEY, expect.any(String)]]]]);
});

test('a snapshot that could not be stored is downloaded again', async () => {
  const device = await startSignedInDevice({ records });
  device.storage.failWrites = true;
  await editOnServer(device, { pitch: 'Edited elsewhere' });
  device.storage.failWrites = false;

  await device.clock.advance(10_000);

  expect(device.records.matches.get('match').pitch).toBe('Edited elsewhere');
});

describe('with a corrupt stored record', () => {
  let device;

  beforeEach(async () => {
    device = createTestDevice();
    device.server.setDocument('matches', match);
    device.server.setDocument('matches', buildMatch({ id: 'other', ownerId }));
    device.storage.values.set(MATCH_KEY, '{"trunc');
    await device.start();
  });

  test('the rest of the snapshot applies and the corrupt value is kept', () => {
    expect([...device.records.matches.keys()]).toEqual(['other']);
    expect(device.storage.values.get(MATCH_KEY)).toBe('{"trunc');
  });

  test('removing it downloads the copy on the server', async () => {
    await removeDamagedEntries(device.app);
    await flushMicrotasks();

    expect(device.records.matches.get('match')).toEqual(match);
    expect(device.records.unreadableKeys.size).toBe(0);
  });
});
