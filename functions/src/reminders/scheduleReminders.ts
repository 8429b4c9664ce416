import { GrpcStatus, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { getRecentBounds } from '@/domain/fixtures';
import { fixtureSchema } from '@/domain/records';
import { computeReminderJobs, type ReminderJob } from '@/domain/reminders';

import { isAccountDeleted } from '../accounts';
import { tryWrite } from '../conditionalWrite';
import { parseMatch } from '../matches';
import type { ServerContext } from '../serverContext';
import { toZonedTimestamp } from './toZonedTimestamp';

/** The longest reminder offset is shorter than a week, so the second game's jobs are never due. */
const STORED_WEEK_COUNT = 2;
const MAX_PASS_COUNT = 10;

/** An account's current jobs by the id of their `reminderJobs` document. */
export type JobsByDocumentId = ReadonlyMap<string, ReminderJob>;

export function getJobCollection(firestore: Firestore) {
  return firestore.collection('reminderJobs');
}

async function loadJobs(firestore: Firestore, ownerId: string, now: number) {
  const bounds = getRecentBounds(now);
  const queryOwned = (name: string) => firestore.collection(name).where('ownerId', '==', ownerId);
  const [isDeleted, fixtures, matchesByKickoff, matchesByFixtureDate] = await Promise.all([
    isAccountDeleted(firestore, ownerId),
    queryOwned('fixtures').where('deleted', '==', false).get(),
    queryOwned('matches').where('kickoff', '>=', bounds.kickoff).get(),
    queryOwned('matches').where('fixtureDate', '>=', bounds.fixtureDate).get(),
  ]);
  const matchDocuments = new Map(
    [...matchesByKickoff.docs, ...matchesByFixtureDate.docs].map((match) => [match.id, match]),
  );
  const schedule = {
    fixtures: fixtures.docs.flatMap(
      (fixture) => fixtureSchema.safeParse(fixture.data()).data ?? [],
    ),
    matches: [...matchDocuments.values()].flatMap((match) => parseMatch(match) ?? []),
    now,
    toTimestamp: toZonedTimestamp,
  };
  const jobs = isDeleted ? [] : computeReminderJobs(schedule, STORED_WEEK_COUNT);
  // Owners choose their record ids, so the prefix keeps one from occupying another's document.
  return new Map(jobs.map((job) => [`${ownerId}_${job.id}`, job]));
}

function createJobDocument(reference: DocumentReference, ownerId: string, job: ReminderJob) {
  const { matchId, kind, fireAt } = job;
  const document = {
    id: reference.id,
    ownerId,
    matchId,
    kind,
    fireAt,
    sent: false,
    failureCount: 0,
  };
  return tryWrite(reference.create(document), [GrpcStatus.ALREADY_EXISTS]);
}

/**
 * Makes the account's `reminderJobs` match its fixtures and matches. A job that is already due is
 * kept but never created, so a sent job cannot come back. Every pass that writes is followed by
 * another, so concurrent runs converge without locking the records that the owner is editing.
 */
export async function scheduleReminders(
  { firestore, getNow }: ServerContext,
  ownerId: string,
): Promise<JobsByDocumentId> {
  const collection = getJobCollection(firestore);
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const stored = await collection.where('ownerId', '==', ownerId).select().get();
    const storedIds = new Set(stored.docs.map(({ id }) => id));
    const now = getNow();
    const jobs = await loadJobs(firestore, ownerId, now);
    const writes = [
      ...stored.docs.filter(({ id }) => !jobs.has(id)).map(({ ref }) => ref.delete()),
      ...[...jobs]
        .filter(([id, job]) => !storedIds.has(id) && job.fireAt > now)
        .map(([id, job]) => createJobDocument(collection.doc(id), ownerId, job)),
    ];
    if (writes.length === 0) return jobs;
    await Promise.all(writes);
  }
  throw new Error(`Reminder jobs of ${ownerId} still differ after ${MAX_PASS_COUNT} passes.`);
}
