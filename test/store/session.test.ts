import { ServerError } from '@/domain/serverApi';
import { signIn } from '@/store/accountActions';
import { saveRecord } from '@/store/recordActions';

import { createFakeFirebaseServices, FAKE_PASSWORD } from '../fakes/fakeFirebaseServices';
import { buildMatch, buildPlayer } from '../support/factories';
import {
  ACCOUNT,
  createTestDevice,
  OTHER_ACCOUNT,
  startSignedInDevice,
} from '../support/sync/testDevice';
import { flushMicrotasks } from '../support/sync/virtualClock';

const records = { matches: [buildMatch({ id: 'synced', ownerId: ACCOUNT.id })] };
const hang = () => new Promise(() => {});

function listAccountKeys(device) {
  return [...device.storage.values.keys()].filter((key) => key.includes(ACCOUNT.id));
}

async function signInAs(device, account) {
  device.server.accounts.set(account.id, { ...account, password: FAKE_PASSWORD });
  await signIn(device.app, { email: account.email, password: FAKE_PASSWORD });
  await flushMicrotasks();
}

/** Returns an offline device with one synced and one unsynced match. */
async function startDeviceWithUnsyncedMatch() {
  const device = await startSignedInDevice({ records });
  await device.setOnline(false);
  await saveRecord(device.database, 'matches', buildMatch({ id: 'unsynced' }));
  return device;
}

describe('start', () => {
  test('a guest who saves, reconnects and returns causes no request', async () => {
    const device = createTestDevice({ firebase: createFakeFirebaseServices() });
    const sendRequest = jest.fn(hang);
    Object.assign(device.remoteDatabase, { subscribe: sendRequest, writeRecord: sendRequest });
    device.serverApi.callFunction = sendRequest;
    device.auth.refreshAccount = sendRequest;
    await device.start();

    await saveRecord(device.database, 'players', buildPlayer());
    await device.setOnline(false);
    await device.setOnline(true);
    await device.enterForeground();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('the stored account opens while the auth service and the server hang', async () => {
    const device = await startSignedInDevice({ records });
    device.auth.subscribe = () => () => {};
    device.remoteDatabase.subscribe = () => () => {};

    await device.start();

    expect(device.state.account).toEqual(ACCOUNT);
    expect(device.records.matches.has('synced')).toBe(true);
  });

  test('a storage read failure is reported', async () => {
    const device = createTestDevice();
    device.storage.failReads = true;

    await device.start();

    expect(device.state).toMatchObject({ loadFailed: true, database: null });
  });

  test('retryLoad opens the account after a storage read failure', async () => {
    const device = await startSignedInDevice({ records });
    device.storage.failReads = true;
    await device.start();
    device.storage.failReads = false;

    device.session.retryLoad();
    await flushMicrotasks();

    expect(device.state).toMatchObject({ loadFailed: false, account: ACCOUNT });
  });

  test('the account opens when the storage is full', async () => {
    const device = await startSignedInDevice({ records });
    device.storage.failWrites = true;

    await device.start();

    expect(device.records.matches.has('synced')).toBe(true);
  });
});

describe('signOut', () => {
  test('switches to the guest while the auth service hangs', async () => {
    const device = await startDeviceWithUnsyncedMatch();
    device.auth.signOut = hang;

    await device.session.signOut();

    expect(device.state.account).toBeNull();
    expect(device.records.matches.size).toBe(0);
  });

  test('is completed by the next start when the auth service never answered', async () => {
    const device = await startSignedInDevice({ records });
    jest.spyOn(device.auth, 'signOut').mockImplementationOnce(hang);
    await device.session.signOut();

    await device.start();

    expect(device.state.account).toBeNull();
    expect(device.auth.currentAccount).toBeNull();
  });

  test('keeps only the unsynced records', async () => {
    const device = await startDeviceWithUnsyncedMatch();

    await device.session.signOut();

    expect(listAccountKeys(device)).toEqual(['evensides:account-1:matches:unsynced']);
  });

  test('unsynced records sync when the same account returns', async () => {
    const device = await startDeviceWithUnsyncedMatch();
    await device.session.signOut();
    await device.setOnline(true);

    await signInAs(device, ACCOUNT);

    expect(device.server.getDocument('matches', 'unsynced').ownerId).toBe(ACCOUNT.id);
  });

  test('unsynced records are neither shown to nor sent by another account', async () => {
    const device = await startDeviceWithUnsyncedMatch();
    await device.session.signOut();
    await device.setOnline(true);

    await signInAs(device, OTHER_ACCOUNT);

    expect(device.records.matches.size).toBe(0);
    expect(device.server.getDocument('matches', 'unsynced')).toBeUndefined();
  });

  test('a response that arrives after another account signs in is discarded', async () => {
    const device = await startSignedInDevice();
    let respond;
    device.remoteDatabase.writeRecord = (collection, record) =>
      new Promise((resolve) => (respond = () => resolve(record)));
    await saveRecord(device.database, 'matches', buildMatch());
    await device.session.signOut();
    await signInAs(device, OTHER_ACCOUNT);
    const valuesBefore = new Map(device.storage.values);

    respond();
    await flushMicrotasks();

    expect(device.storage.values).toEqual(valuesBefore);
    expect(device.records.matches.size).toBe(0);
  });
});

describe('changes made elsewhere', () => {
  test('a verified email address shows on return to the foreground', async () => {
    const device = await startSignedInDevice({ account: { ...ACCOUNT, emailVerified: false } });
    const { database } = device;
    device.server.accounts.get(ACCOUNT.id).emailVerified = true;

    await device.enterForeground();

    expect(device.state.account.emailVerified).toBe(true);
    expect(device.database).toBe(database);
  });

  test('deleting the account signs the device out and clears it', async () => {
    const device = await startSignedInDevice({ records });

    device.server.deleteAccount(ACCOUNT.id);
    await flushMicrotasks();

    expect(device.state.account).toBeNull();
    expect(listAccountKeys(device)).toEqual([]);
  });

  test('a revoked sign-in keeps the unsynced records', async () => {
    const device = await startDeviceWithUnsyncedMatch();

    await device.auth.signOut();
    await flushMicrotasks();

    expect(device.state.account).toBeNull();
    expect(listAccountKeys(device)).toEqual(['evensides:account-1:matches:unsynced']);
  });

  test('the reason accountDeleted removes the unsynced records too', async () => {
    const createPlayer = () => Promise.reject(new ServerError('accountDeleted', 'Deleted.'));
    const device = await startSignedInDevice({ functions: { createPlayer } });

    await saveRecord(device.database, 'players', buildPlayer());
    await flushMicrotasks();

    expect(device.state.account).toBeNull();
    expect(listAccountKeys(device)).toEqual([]);
  });
});
