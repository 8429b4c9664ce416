import { randomUUID } from 'node:crypto';

import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';

import { deleteAccount } from '@/store/accountActions';
import { deleteRecord, saveRecord, updateRecord } from '@/store/recordActions';

import { createTestAccount, getAdminFirestore, readOwnedDocuments } from '../support/emulators';
import {
  buildFee,
  buildFixture,
  buildLineup,
  buildLink,
  buildMatch,
  buildPlayer,
  buildPlayers,
  buildSquad,
  buildTeamStyle,
} from '../support/factories';
import {
  disconnectFromEmulators,
  startEmulatorDevice,
  waitForState,
} from '../support/sync/emulatorDevice';

afterEach(disconnectFromEmulators);

async function startTwoDevices(options = {}) {
  const account = await createTestAccount(options);
  const [phone, laptop] = await Promise.all([account, account].map(startEmulatorDevice));
  return { account, phone, laptop };
}

test('every field of every owner collection reaches another device unchanged', async () => {
  const { phone, laptop } = await startTwoDevices();
  const [keeper, striker, substitute] = buildPlayers([0, 7.5, 10], 1);
  const payer = { id: keeper.id, name: 'Łukasz "=1+1" <b>' };
  const inputs = {
    squads: buildSquad({ benchPolicy: 'mostGames', emailRecipients: ['sam@example.com'] }),
    players: buildPlayer({ name: 'Zoë 🧤', rating: 0, position: 'any', squadIds: [] }),
    fixtures: buildFixture({ pitch: '', reminderMinutes: null, skippedDates: ['2027-03-25'] }),
    matches: buildMatch({
      pitch: '',
      scoreA: 0,
      scoreB: 99,
      fixtureId: 'fixture-1',
      fixtureDate: '2027-01-14',
      lineup: buildLineup([keeper], [striker], [substitute]),
    }),
    fees: buildFee({
      exemptPlayerIds: [striker.id],
      extraPayers: [payer],
      payments: [{ ...payer, amountPence: 478 }],
    }),
  };
  const collections = Object.keys(inputs);

  for (const collection of collections) {
    await saveRecord(phone.database, collection, { ...inputs[collection], id: randomUUID() });
  }
  await waitForState(laptop.database.store, (state) =>
    collections.every((collection) => state[collection].size === 1),
  );

  for (const collection of collections) {
    expect(laptop.records[collection]).toEqual(phone.records[collection]);
  }
});

test('an edit and a deletion of a player reach another device', async () => {
  const id = randomUUID();
  const { phone, laptop } = await startTwoDevices({ records: { players: [buildPlayer({ id })] } });

  await updateRecord(phone.database, 'players', id, () => ({ rating: 9 }));
  await waitForState(laptop.database.store, ({ players }) => players.get(id).rating === 9);
  await deleteRecord(laptop.database, 'players', id);
  await waitForState(phone.database.store, ({ players }) => players.size === 0);

  expect(phone.database.getEntry('players', id).record.deleted).toBe(true);
});

test('a player that is deleted before its first push syncs as a tombstone', async () => {
  const account = await createTestAccount();
  const device = await startEmulatorDevice(account);
  const player = buildPlayer({ id: randomUUID() });
  await device.setOnline(false);
  await saveRecord(device.database, 'players', player);
  await deleteRecord(device.database, 'players', player.id);

  await device.setOnline(true);
  await device.session.syncNow();

  expect(await readOwnedDocuments(account, 'players')).toMatchObject([{ deleted: true }]);
});

test('writeRecord resolves with the stored version when that one is newer', async () => {
  const match = buildMatch({ id: randomUUID(), updatedAt: 9000 });
  const account = await createTestAccount({ records: { matches: [match] } });
  const { remoteDatabase } = await startEmulatorDevice(account);
  const stored = { ...match, ownerId: account.id };

  const result = await remoteDatabase.writeRecord(
    'matches',
    { ...stored, updatedAt: 8000, pitch: 'Stale' },
    { canCreate: true },
  );

  expect(result).toEqual(stored);
});

test('a 26th free player is rejected with the reason from the server', async () => {
  const players = buildPlayers(Array(25).fill(5)).map((item) => ({ ...item, id: randomUUID() }));
  const device = await startEmulatorDevice(await createTestAccount({ records: { players } }));
  const extraPlayer = buildPlayer({ id: randomUUID() });

  await saveRecord(device.database, 'players', extraPlayer);
  await device.session.syncNow();

  expect(device.database.getEntry('players', extraPlayer.id).rejection).toMatch(/25 players.*\.$/);
});

test('a record whose id another account owns is rejected', async () => {
  const match = buildMatch({ id: randomUUID() });
  await createTestAccount({ records: { matches: [match] } });
  const device = await startEmulatorDevice(await createTestAccount());

  await saveRecord(device.database, 'matches', match);
  await device.session.syncNow();

  expect(device.getSyncStatus()).toBe('rejected');
});

test('a server-written record that the server removes leaves the device', async () => {
  const link = buildLink({ id: randomUUID(), slug: randomUUID().slice(-10) });
  const device = await startEmulatorDevice(await createTestAccount({ records: { links: [link] } }));
  expect(device.records.links.size).toBe(1);

  await getAdminFirestore().doc(`links/${link.id}`).delete();
  await waitForState(device.database.store, ({ links }) => links.size === 0);

  expect(device.database.getEntry('links', link.id)).toBeUndefined();
});

describe('while Firestore is offline', () => {
  const buildUniqueStyle = () => buildTeamStyle({ id: randomUUID() });

  async function startOfflineDevice(records) {
    const device = await startEmulatorDevice(await createTestAccount({ tier: 'paid', records }));
    await disableNetwork(getFirestore(device.firebaseApp));
    await device.start();
    await waitForState(device.session.store, (state) => state.pullStatus === 'disconnected');
    await device.database.commitChanges(() => []);
    return device;
  }

  test('its empty cache does not replace the server-written records', async () => {
    const device = await startOfflineDevice({ teamStyles: [buildUniqueStyle()] });

    expect(device.records.teamStyles.size).toBe(1);
    expect(device.records.users.size).toBe(1);
  });

  test('a removal on the server applies after the reconnection', async () => {
    const removedStyle = buildUniqueStyle();
    const device = await startOfflineDevice({ teamStyles: [removedStyle, buildUniqueStyle()] });
    await getAdminFirestore().doc(`teamStyles/${removedStyle.id}`).delete();

    await enableNetwork(getFirestore(device.firebaseApp));
    await waitForState(device.database.store, ({ teamStyles }) => teamStyles.size === 1);

    expect(device.records.teamStyles.has(removedStyle.id)).toBe(false);
  });
});

test('deleting the account on one device signs the other out and clears it', async () => {
  const records = { squads: [buildSquad({ id: randomUUID() })] };
  const { account, phone, laptop } = await startTwoDevices({ records });

  await deleteAccount(phone.app, account.password);
  await waitForState(laptop.session.store, (state) => state.account === null);

  expect([...laptop.storage.values.keys()].join()).not.toContain(account.id);
});
