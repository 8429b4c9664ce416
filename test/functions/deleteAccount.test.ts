import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import { OWNER_COLLECTIONS, SERVER_COLLECTIONS } from '@/domain/collections';
import { HOUR_MS, MINUTE_MS } from '@/domain/dates';

import { writeRecords } from '../../dev/stack/admin';
import { getDeletionReference, isAccountDeleted } from '../../functions/src/accounts';
import { deleteAccount, retryDeletion } from '../../functions/src/deleteAccount';
import {
  callFunctionAs,
  createTestAccount,
  createTestContext,
  getAdminAuth,
  getAdminFirestore,
  readOwnedDocuments,
  signIn,
  toCaller,
  type TestAccount,
} from '../support/emulators';

jest.mock('firebase-functions/logger');

const COLLECTIONS = [...OWNER_COLLECTIONS, ...SERVER_COLLECTIONS, 'purchases', 'addedLater'];
const firestore = getAdminFirestore();

function createAccountWithDocuments() {
  const records = Object.fromEntries(COLLECTIONS.map((name) => [name, [{ id: randomUUID() }]]));
  return createTestAccount({ records });
}

async function countDocuments(account: TestAccount) {
  const lists = await Promise.all(COLLECTIONS.map((name) => readOwnedDocuments(account, name)));
  return lists.flat().length;
}

function deleteInProcess(account: TestAccount, callerFields = {}) {
  return deleteAccount(createTestContext(), toCaller(account, callerFields), {});
}

async function retryDeletionAt(account: TestAccount, now: number) {
  const marker = await getDeletionReference(firestore, account.id).get();
  await retryDeletion(createTestContext({ getNow: () => now }), marker);
}

afterEach(() => jest.restoreAllMocks());

test('removes the documents of every collection', async () => {
  const account = await createAccountWithDocuments();

  await callFunctionAs(account, 'deleteAccount', {});

  expect(await countDocuments(account)).toBe(0);
});

test('removes more documents than one batch holds', async () => {
  const squads = Array.from({ length: 450 }, () => ({ id: randomUUID() }));
  const account = await createTestAccount({ records: { squads } });

  await deleteInProcess(account);

  expect(await readOwnedDocuments(account, 'squads')).toEqual([]);
});

test('removes the Auth user', async () => {
  const account = await createTestAccount();

  await deleteInProcess(account);

  await expect(signIn(account)).rejects.toThrow('Sign-in failed');
});

test('leaves the documents of another account', async () => {
  const otherAccount = await createAccountWithDocuments();

  await deleteInProcess(await createAccountWithDocuments());

  expect(await countDocuments(otherAccount)).toBe(COLLECTIONS.length);
});

test('requires a sign-in within the last five minutes', async () => {
  const account = await createTestAccount();

  await expect(
    deleteInProcess(account, { signedInAt: Date.now() - 6 * MINUTE_MS }),
  ).rejects.toMatchObject({ reason: 'recentSignInRequired' });
  expect(await isAccountDeleted(firestore, account.id)).toBe(false);
});

test('the retry completes an interrupted deletion', async () => {
  const account = await createAccountWithDocuments();
  jest.spyOn(getAdminAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await deleteInProcess(account);
  expect(logger.error).toHaveBeenCalled();

  await retryDeletionAt(account, Date.now());

  expect(await countDocuments(account)).toBe(0);
  await expect(signIn(account)).rejects.toThrow('Sign-in failed');
});

test('the retry removes a document that was written after the deletion', async () => {
  const account = await createTestAccount();
  await deleteInProcess(account);
  await writeRecords(firestore, account.id, { squads: [{ id: randomUUID() }] });

  await retryDeletionAt(account, Date.now());

  expect(await countDocuments(account)).toBe(0);
});

test.each([
  { elapsedHours: 1, hasMarker: true },
  { elapsedHours: 2, hasMarker: false },
])('$elapsedHours h after completion, hasMarker is $hasMarker', async (expected) => {
  const account = await createTestAccount();
  const completedAt = Date.now();
  await deleteInProcess(account);
  await retryDeletionAt(account, completedAt);

  await retryDeletionAt(account, completedAt + expected.elapsedHours * HOUR_MS);

  expect(await isAccountDeleted(firestore, account.id)).toBe(expected.hasMarker);
});
