import { ServerError } from '@/domain/serverApi';
import { AuthError } from '@/services/authService';
import { createUnavailableError } from '@/services/serverApi';
import { deleteAccount, signIn, signUp } from '@/store/accountActions';
import { saveRecord } from '@/store/recordActions';

import { createFakeFirebaseServices, FAKE_PASSWORD } from '../fakes/fakeFirebaseServices';
import { buildMatch, buildPlayer } from '../support/factories';
import { ACCOUNT, createTestDevice, startSignedInDevice } from '../support/sync/testDevice';

const credentials = { email: 'new@example.com', password: FAKE_PASSWORD };
const startGuestDevice = () => createTestDevice({ firebase: createFakeFirebaseServices() }).start();

test('a refused sign-in leaves the guest data untouched', async () => {
  const device = await startGuestDevice();
  await saveRecord(device.database, 'players', buildPlayer());
  const valuesBefore = new Map(device.storage.values);

  await expect(signIn(device.app, credentials)).rejects.toThrow(AuthError);
  expect(device.storage.values).toEqual(valuesBefore);
  expect(device.records.players.size).toBe(1);
});

test('signUp signs in and sends the verification email', async () => {
  const device = await startGuestDevice();

  await signUp(device.app, credentials);

  expect(device.state.account).toMatchObject({ email: credentials.email, emailVerified: false });
  expect(device.auth.sentEmails).toEqual([{ kind: 'verification', email: credentials.email }]);
});

test('signUp succeeds when the verification email fails', async () => {
  const device = await startGuestDevice();
  device.auth.sendVerificationEmail = () => Promise.reject(new AuthError('unavailable'));

  expect(await signUp(device.app, credentials)).toEqual({ isVerificationSent: false });
});

describe('deleteAccount', () => {
  async function startDeviceWithUnsyncedMatch(functions = {}) {
    const records = { players: [buildPlayer({ ownerId: ACCOUNT.id })] };
    const device = await startSignedInDevice({ records, functions });
    device.remoteDatabase.writeRecord = () => new Promise(() => {});
    await saveRecord(device.database, 'matches', buildMatch());
    return device;
  }

  test('signs out and leaves no trace of the account in storage', async () => {
    const device = await startDeviceWithUnsyncedMatch();

    await deleteAccount(device.app, FAKE_PASSWORD);
    await device.clock.advance(0);

    expect(device.state.account).toBeNull();
    expect(JSON.stringify([...device.storage.values])).not.toContain(ACCOUNT.id);
  });

  test('deletes nothing with a wrong password', async () => {
    const device = await startDeviceWithUnsyncedMatch();

    await expect(deleteAccount(device.app, 'wrong')).rejects.toThrow(AuthError);
    expect(device.server.accounts.has(ACCOUNT.id)).toBe(true);
  });

  test('keeps the device signed in when the server is unavailable', async () => {
    const device = await startDeviceWithUnsyncedMatch({
      deleteAccount: () => Promise.reject(createUnavailableError()),
    });

    await expect(deleteAccount(device.app, FAKE_PASSWORD)).rejects.toThrow('Needs connection');
    expect(device.records.matches.size).toBe(1);
  });

  test('succeeds when an earlier request already deleted the account', async () => {
    const device = await startDeviceWithUnsyncedMatch({
      deleteAccount: () => Promise.reject(new ServerError('accountDeleted', 'Deleted.')),
    });

    await deleteAccount(device.app, FAKE_PASSWORD);

    expect(device.state.account).toBeNull();
  });
});
