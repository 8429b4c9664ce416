import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { writeRecords } from '../../dev/stack/admin';
import { PROJECT_ID } from '../../dev/stack/settings';
import { scheduleReminders } from '../../functions/src/reminders/scheduleReminders';
import { sweepReminderJobs } from '../../functions/src/reminders/sweepReminderJobs';
import { createTestAccount, createTestContext, readInbox } from './emulators';

/**
 * Creates an account and an empty Firestore project with a controlled clock. No trigger runs in
 * that project, and its sweep sees no job of another test.
 */
export async function createReminderProject({ now, emailVerified = true }) {
  const projectId = `${PROJECT_ID}-${randomUUID().slice(0, 8)}`;
  const firestore = getFirestore(initializeApp({ projectId }, projectId));
  const clock = { now };
  const context = createTestContext({ firestore, getNow: () => clock.now });
  const account = await createTestAccount({ emailVerified });
  return {
    account,
    clock,
    context,
    firestore,
    /** Writes `records` and does the work of their trigger. */
    async saveRecords(records) {
      await writeRecords(firestore, account.id, records);
      await scheduleReminders(context, account.id);
    },
    async sweepAt(timestamp) {
      clock.now = timestamp;
      await sweepReminderJobs(context);
    },
    async readJobs() {
      const { docs } = await firestore.collection('reminderJobs').orderBy('fireAt').get();
      return docs.map((document) => document.data());
    },
    readSubjects: async () => (await readInbox(account.email)).map(({ subject }) => subject),
  };
}
