import { randomUUID } from 'node:crypto';

import { createTestAccount, getAdminAuth } from '../support/emulators';
import { connectToEmulators, disconnectFromEmulators } from '../support/sync/emulatorDevice';

const createEmail = () => `${randomUUID()}@example.com`;

afterEach(disconnectFromEmulators);

async function signInToEmulators(options = {}) {
  const account = await createTestAccount(options);
  const services = connectToEmulators();
  const reportedAccounts = [];
  services.auth.subscribe((reported) => reportedAccounts.push(reported));
  await services.auth.signIn(account.email, account.password);
  return { ...services, account, reportedAccounts };
}

test('signUp creates an unverified account', async () => {
  const email = createEmail();

  const account = await connectToEmulators().auth.signUp(email, 'a long password');

  const { uid } = await getAdminAuth().getUserByEmail(email);
  expect(account).toEqual({ id: uid, email, emailVerified: false });
});

test('signUp with a registered address rejects with emailInUse', async () => {
  const { email } = await createTestAccount();

  await expect(connectToEmulators().auth.signUp(email, 'a long password')).rejects.toMatchObject({
    reason: 'emailInUse',
  });
});

test('a wrong password and an unknown address give the same reason', async () => {
  const { email } = await createTestAccount();
  const { auth } = connectToEmulators();
  const expected = { reason: 'invalidCredentials' };

  await expect(auth.signIn(email, 'wrong password')).rejects.toMatchObject(expected);
  await expect(auth.signIn(createEmail(), 'wrong password')).rejects.toMatchObject(expected);
});

test('a password reset does not reveal that an address is unknown', async () => {
  const request = connectToEmulators().auth.sendPasswordResetEmail(createEmail());

  await expect(request).resolves.toBeUndefined();
});

test('refreshAccount reports an address that was verified elsewhere', async () => {
  const { auth, account, reportedAccounts } = await signInToEmulators({ emailVerified: false });
  await auth.sendVerificationEmail();
  await getAdminAuth().updateUser(account.id, { emailVerified: true });

  await auth.refreshAccount();

  expect(reportedAccounts.at(-1).emailVerified).toBe(true);
});

test('functions see the verified address after refreshAccount', async () => {
  const { auth, serverApi, account } = await signInToEmulators({ emailVerified: false });
  const request = { matchId: randomUUID(), format: 'txt', recipients: [createEmail()] };
  await getAdminAuth().updateUser(account.id, { emailVerified: true });

  await auth.refreshAccount();

  await expect(serverApi.callFunction('sendTeamSheet', request)).rejects.toMatchObject({
    reason: 'notFound',
  });
});

test('reauthenticate with a wrong password keeps the account signed in', async () => {
  const { auth, account, reportedAccounts } = await signInToEmulators();

  await expect(auth.reauthenticate('wrong')).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });
  expect(reportedAccounts.at(-1).id).toBe(account.id);
});
