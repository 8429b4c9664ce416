import * as logger from 'firebase-functions/logger';

import { writeRecords } from '../../dev/stack/admin';
import indexConfiguration from '../../firestore.indexes.json';
import { getDeletionReference } from '../../functions/src/accounts';
import {
  MAX_DELIVERY_ATTEMPTS,
  SWEEP_PAGE_SIZE,
  sweepReminderJobs,
} from '../../functions/src/reminders/sweepReminderJobs';
import { readInbox } from '../support/emulators';
import { buildMatch, buildSquad } from '../support/factories';
import { createReminderProject } from '../support/reminderProject';
import { buildFixtureMatch, FIXTURE, formatJob, parseLocalTime } from '../support/schedules';

jest.mock('firebase-functions/logger');

const BEFORE_SUBJECT = 'Time to pick the teams';
const BEFORE_TIME = parseLocalTime('2027-01-14 18:00');
const AFTER_TIME = parseLocalTime('2027-01-14 20:30');
const fixture = { ...FIXTURE, emailReminders: true };

async function createProject(records = {}, options = {}) {
  const now = parseLocalTime('2027-01-14 12:00');
  const project = await createReminderProject({ now, ...options });
  await project.saveRecords({ squads: [buildSquad()], fixtures: [fixture], ...records });
  return project;
}

function sweepWithoutMail({ context }) {
  const getMailSettings = () => {
    throw new Error('SMTP is unavailable');
  };
  return sweepReminderJobs({ ...context, getMailSettings, getNow: () => BEFORE_TIME });
}

beforeEach(() => jest.clearAllMocks());

test('the email names the pitch time, the squad and the pitch, and links to the match', async () => {
  const match = buildFixtureMatch({ pitch: '<b>Hall</b>' });
  const { account, context, sweepAt } = await createProject({ matches: [match] });
  await sweepAt(BEFORE_TIME);
  const [{ text, html }] = await readInbox(account.email);
  expect(text).toContain('Thursday 14 January 2027, 19:00 GMT · Thursday Fives · <b>Hall</b>');
  expect(text).toContain(`${context.getWebsiteUrl()}/matches/${match.id}`);
  expect(html).toBe(false);
});

test('the email omits the name of a squad that another account owns', async () => {
  const { account, firestore, sweepAt } = await createProject();
  await writeRecords(firestore, 'other-account', { squads: [buildSquad()] });
  await sweepAt(BEFORE_TIME);
  expect((await readInbox(account.email))[0].text).not.toContain('Thursday Fives');
});

test('overlapping runs send one email', async () => {
  const { sweepAt, readSubjects } = await createProject();
  await Promise.all([1, 2, 3, 4].map(() => sweepAt(BEFORE_TIME)));
  expect(await readSubjects()).toEqual([BEFORE_SUBJECT]);
  expect(logger.error).not.toHaveBeenCalled();
});

test('an edit that keeps the kick-off does not repeat a sent job', async () => {
  const { sweepAt, saveRecords, readSubjects } = await createProject();
  await sweepAt(BEFORE_TIME);
  await saveRecords({ fixtures: [{ ...fixture, pitch: 'Sports hall' }] });
  await saveRecords({ matches: [buildFixtureMatch()] });
  await sweepAt(BEFORE_TIME + 60_000);
  expect(await readSubjects()).toEqual([BEFORE_SUBJECT]);
});

test('a kick-off that moves after its reminder fired is reminded of again', async () => {
  const { sweepAt, saveRecords, readSubjects } = await createProject();
  await sweepAt(BEFORE_TIME);
  await saveRecords({ fixtures: [{ ...fixture, kickoffTime: '21:00' }] });
  await sweepAt(parseLocalTime('2027-01-14 20:00'));
  expect(await readSubjects()).toEqual([BEFORE_SUBJECT, BEFORE_SUBJECT]);
});

test('a score suppresses the job even when its trigger has not run', async () => {
  const { account, firestore, sweepAt, readSubjects } = await createProject();
  const matches = [buildFixtureMatch({ scoreA: 3, scoreB: 2 })];
  await writeRecords(firestore, account.id, { matches });
  await sweepAt(AFTER_TIME);
  expect(await readSubjects()).toEqual([]);
});

test.each([
  ['emailReminders is false', { fixtures: [FIXTURE] }, {}],
  ['the address is unverified', {}, { emailVerified: false }],
])('marks the job as sent without an email when %s', async (_, records, options) => {
  const { sweepAt, readSubjects, readJobs } = await createProject(records, options);
  await sweepAt(BEFORE_TIME);
  expect(await readSubjects()).toEqual([]);
  expect((await readJobs()).map((job) => job.sent)).toEqual([true, false, false, false]);
});

test('sends nothing to an account with a deletion marker', async () => {
  const { account, firestore, sweepAt, readSubjects } = await createProject();
  await getDeletionReference(firestore, account.id).set({ requestedAt: BEFORE_TIME });
  await sweepAt(BEFORE_TIME);
  expect(await readSubjects()).toEqual([]);
});

test('rolls the fixture forward when its last job of the week fires', async () => {
  const { sweepAt, readJobs } = await createProject();
  await sweepAt(AFTER_TIME);
  expect(formatJob((await readJobs()).at(-1))).toBe('after 2027-01-28 20:30');
});

test('after a month without runs, drops the expired jobs and resumes', async () => {
  const { sweepAt, readJobs, readSubjects } = await createProject();
  await sweepAt(parseLocalTime('2027-02-16 12:00'));
  expect(await readSubjects()).toEqual([]);
  expect(formatJob((await readJobs())[0])).toBe('before 2027-02-18 18:00');
});

test('retries a failed delivery on the next run', async () => {
  const project = await createProject();
  await sweepWithoutMail(project);
  await project.sweepAt(BEFORE_TIME + 60_000);
  expect(await project.readSubjects()).toEqual([BEFORE_SUBJECT]);
});

test('stops retrying after MAX_DELIVERY_ATTEMPTS', async () => {
  const project = await createProject();
  for (let index = 0; index <= MAX_DELIVERY_ATTEMPTS; index += 1) await sweepWithoutMail(project);
  expect(logger.error).toHaveBeenCalledTimes(MAX_DELIVERY_ATTEMPTS);
});

test('fires more due jobs than one page holds', async () => {
  const matches = Array.from({ length: SWEEP_PAGE_SIZE + 1 }, () => buildMatch());
  const { sweepAt, readJobs } = await createProject({ fixtures: [], matches });
  await sweepAt(BEFORE_TIME);
  expect((await readJobs()).filter((job) => job.sent)).toHaveLength(matches.length);
});

// The emulator does not enforce composite indexes.
test.each([
  ['reminderJobs', ['sent', 'fireAt']],
  ['matches', ['ownerId', 'kickoff']],
  ['matches', ['ownerId', 'fixtureDate']],
])('%s has a composite index on %j', (collectionGroup, fieldPaths) => {
  const fields = fieldPaths.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }));
  expect(indexConfiguration.indexes).toContainEqual({
    collectionGroup,
    queryScope: 'COLLECTION',
    fields,
  });
});
