import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ReminderJob } from '@/domain/reminders';

import { tryWrite } from '../conditionalWrite';
import type { ServerContext } from '../serverContext';
import { emailReminder } from './emailReminder';
import { getJobCollection, scheduleReminders } from './scheduleReminders';

/** Also the number of jobs that are processed concurrently. */
export const SWEEP_PAGE_SIZE = 25;
export const MAX_DELIVERY_ATTEMPTS = 5;

/** The precondition lets exactly one of several overlapping runs mark the job as sent. */
function claimJob({ ref, updateTime }: QueryDocumentSnapshot): Promise<boolean> {
  return tryWrite(ref.update({ sent: true }, { lastUpdateTime: updateTime }), [
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
  ]);
}

async function deliverJob(
  context: ServerContext,
  document: QueryDocumentSnapshot,
  job: ReminderJob,
) {
  try {
    await emailReminder(context, document.get('ownerId'), job);
  } catch (error) {
    const failureCount: number = document.get('failureCount') + 1;
    await document.ref.update({ sent: failureCount >= MAX_DELIVERY_ATTEMPTS, failureCount });
    throw error;
  }
}

async function fireJob(context: ServerContext, document: QueryDocumentSnapshot): Promise<void> {
  try {
    // Rescheduling rolls the fixture forward, and drops the job if a trigger has not yet done so.
    const jobs = await scheduleReminders(context, document.get('ownerId'));
    const job = jobs.get(document.id);
    if (job && (await claimJob(document)) && job.isEmailEnabled) {
      await deliverJob(context, document, job);
    }
  } catch (error) {
    logger.error(`Reminder job ${document.id} failed`, error);
  }
}

/** Fires every unsent job that is due. A job that fails stays due for the next run. */
export async function sweepReminderJobs(context: ServerContext): Promise<void> {
  const query = getJobCollection(context.firestore)
    .where('sent', '==', false)
    .where('fireAt', '<=', context.getNow())
    .orderBy('fireAt')
    .limit(SWEEP_PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    await Promise.all(page.docs.map((document) => fireJob(context, document)));
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
