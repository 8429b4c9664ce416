import { randomUUID } from 'node:crypto';

import { OWNER_COLLECTIONS, SERVER_COLLECTIONS } from '@/domain/collections';
import { updateRecord } from '@/store/recordActions';

import { retryDeletion } from '../../functions/src/deleteAccount';
import { scheduleReminders } from '../../functions/src/reminders/scheduleReminders';
import releasedDocuments from '../fixtures/release-1.0.0/firestore.json';
import {
  createTestAccount,
  createTestContext,
  getAdminFirestore,
  readOwnedDocuments,
} from '../support/emulators';
import { disconnectFromEmulators, startEmulatorDevice } from '../support/sync/emulatorDevice';

// Production holds this data. When a test here fails, add a migration; never edit the fixture.

const CAPTURED_AT = releasedDocuments.users['account-1'].createdAt;

let account;
let documents;
let device;

beforeAll(async () => {
  account = await createTestAccount();
  // Document ids and slugs are global, so each run needs its own.
  const suffix = randomUUID().slice(-10);
  documents = JSON.parse(
    JSON.stringify(releasedDocuments)
      .replaceAll('account-1', account.id)
      .replaceAll('deleted-account', `deleted-${suffix}`)
      .replaceAll('Release100', suffix)
      .replaceAll('-v1', `-${suffix}`),
  );
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  for (const [collection, documentsById] of Object.entries(documents)) {
    for (const [id, document] of Object.entries(documentsById)) {
      batch.set(firestore.collection(collection).doc(id), document);
    }
  }
  await batch.commit();
  device = await startEmulatorDevice(account);
});

afterAll(disconnectFromEmulators);

test.each([...OWNER_COLLECTIONS, ...SERVER_COLLECTIONS])(
  'all %s sync to a device',
  (collection) => {
    const entries = device.database
      .listEntries()
      .filter((entry) => entry.collection === collection);

    expect(entries.map(({ record }) => record.id).sort()).toEqual(
      Object.keys(documents[collection]).sort(),
    );
  },
);

test.each(OWNER_COLLECTIONS)('the rules accept a new version of all %s', async (collection) => {
  for (const id of device.records[collection].keys()) {
    await updateRecord(device.database, collection, id, () => ({}));
  }

  await device.session.syncNow();

  expect(device.getSyncStatus()).toBe('synced');
});

test('rescheduling keeps the stored reminder jobs', async () => {
  await scheduleReminders(createTestContext({ getNow: () => CAPTURED_AT }), account.id);

  const jobs = await readOwnedDocuments(account, 'reminderJobs');
  expect(jobs.map(({ id }) => id)).toEqual(
    expect.arrayContaining(Object.keys(documents.reminderJobs)),
  );
});

test('a stored deletion marker is completed', async () => {
  const [markerId] = Object.keys(documents.accountDeletions);
  const reference = getAdminFirestore().doc(`accountDeletions/${markerId}`);

  await retryDeletion(createTestContext(), await reference.get());

  expect((await reference.get()).get('completedAt')).toEqual(expect.any(Number));
});
