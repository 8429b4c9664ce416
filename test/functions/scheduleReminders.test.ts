import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { DAY_MS } from '@/domain/dates';

import { writeRecords } from '../../dev/stack/admin';
import { getDeletionReference } from '../../functions/src/accounts';
import { handleMatchWrite } from '../../functions/src/reminders/createReminderFunctions';
import { scheduleReminders } from '../../functions/src/reminders/scheduleReminders';
import {
  createTestAccount,
  createTestContext,
  getAdminFirestore,
  readOwnedDocuments,
} from '../support/emulators';
import { buildMatch } from '../support/factories';
import { createReminderProject } from '../support/reminderProject';
import { buildFixtureMatch, FIXTURE, formatJob, parseLocalTime } from '../support/schedules';

const now = parseLocalTime('2027-01-14 12:00');
const formatUtcTime = ({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16);

async function createProject(records, options = {}) {
  const project = await createReminderProject({ now, ...options });
  await project.saveRecords(records);
  return project;
}

test('writes the unsent jobs of the next two weeks with the ownerId', async () => {
  const { account, readJobs } = await createProject({ fixtures: [FIXTURE] });
  const jobs = await readJobs();
  expect(jobs.map(formatJob)).toEqual([
    'before 2027-01-14 18:00',
    'after 2027-01-14 20:30',
    'before 2027-01-21 18:00',
    'after 2027-01-21 20:30',
  ]);
  jobs.forEach((job) => expect(job).toMatchObject({ ownerId: account.id, sent: false }));
});

test.each([
  ['Europe/London', '2027-03-24', ['2027-03-25T18:00', '2027-04-01T17:00']],
  ['America/New_York', '2027-03-10', ['2027-03-11T23:00', '2027-03-18T22:00']],
  ['Pacific/Auckland', '2027-03-30', ['2027-04-01T05:00', '2027-04-08T06:00']],
  ['Unknown/Zone', '2027-03-24', ['2027-03-25T18:00', '2027-04-01T18:00']],
])('fires at 18:00 local time in %s after %s', async (timeZone, date, expected) => {
  const fixtures = [{ ...FIXTURE, timeZone }];
  const jobs = await (await createProject({ fixtures }, { now: Date.parse(date) })).readJobs();
  expect(jobs.filter(({ kind }) => kind === 'before').map(formatUtcTime)).toEqual(expected);
});

test('a process in UTC converts London time on both sides of the clock change', () => {
  const script = `
    const { toZonedTimestamp } = require('./functions/src/reminders/toZonedTimestamp');
    for (const date of ['2027-03-25', '2027-04-01'])
      console.log(new Date(toZonedTimestamp(date, '19:00', 'Europe/London')).toISOString());`;
  const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    env: { ...process.env, TZ: 'UTC' },
  });
  expect(String(output)).toBe('2027-03-25T19:00:00.000Z\n2027-04-01T18:00:00.000Z\n');
});

test('a saved match replaces the pair of its fixture', async () => {
  const { saveRecords, readJobs } = await createProject({ fixtures: [FIXTURE] });
  const match = buildFixtureMatch();
  await saveRecords({ matches: [match] });
  const nextWeekId = 'fixture-1_2027-01-21';
  const matchIds = (await readJobs()).map((job) => job.matchId);
  expect(matchIds).toEqual([match.id, match.id, nextWeekId, nextWeekId]);
});

test('a tombstone removes the jobs of the fixture', async () => {
  const { saveRecords, readJobs } = await createProject({ fixtures: [FIXTURE] });
  await saveRecords({ fixtures: [{ id: FIXTURE.id, deleted: true }] });
  expect(await readJobs()).toEqual([]);
});

test('an invalid fixture does not affect the jobs of valid records', async () => {
  const records = { fixtures: [{ ...FIXTURE, skippedDates: [7] }], matches: [buildMatch()] };
  expect(await (await createProject(records)).readJobs()).toHaveLength(2);
});

test('creates no job that is already due', async () => {
  const options = { now: parseLocalTime('2027-01-14 18:10') };
  const { readJobs } = await createProject({ matches: [buildMatch()] }, options);
  expect((await readJobs()).map(formatJob)).toEqual(['after 2027-01-14 20:30']);
});

test('removes all jobs of an account with a deletion marker', async () => {
  const { firestore, account, saveRecords, readJobs } = await createProject({
    fixtures: [FIXTURE],
  });
  await getDeletionReference(firestore, account.id).set({ requestedAt: now });
  await saveRecords({ matches: [buildMatch()] });
  expect(await readJobs()).toEqual([]);
});

test('runs that overlap with edits converge on the last edit', async () => {
  const { context, firestore, account, readJobs } = await createProject({});
  const runs = [];
  for (const kickoffTime of ['19:00', '20:00', '19:00', '21:00']) {
    await writeRecords(firestore, account.id, { fixtures: [{ ...FIXTURE, kickoffTime }] });
    runs.push(scheduleReminders(context, account.id));
  }
  await Promise.all(runs);
  const times = (await readJobs()).map((job) => formatJob(job).slice(-5));
  expect(times).toEqual(['20:00', '22:30', '20:00', '22:30']);
});

test('a write of an old match causes no Firestore access', async () => {
  const firestore = { collection: jest.fn() };
  const match = buildMatch({ kickoff: now - 30 * DAY_MS });
  await handleMatchWrite(createTestContext({ firestore, getNow: () => now }), [undefined, match]);
  expect(firestore.collection).not.toHaveBeenCalled();
});

describe('deployed triggers', () => {
  async function waitForJobCount(account, expectedCount) {
    const deadline = Date.now() + 50_000;
    const countJobs = async () => (await readOwnedDocuments(account, 'reminderJobs')).length;
    while ((await countJobs()) !== expectedCount && Date.now() < deadline) await setTimeout(200);
    expect(await countJobs()).toBe(expectedCount);
  }

  test('a fixture write creates jobs', async () => {
    const weekday = (new Date().getDay() + 3) % 7;
    const fixtures = [{ ...FIXTURE, id: randomUUID(), weekday }];
    await waitForJobCount(await createTestAccount({ records: { fixtures } }), 4);
  });

  test('a match write creates jobs, and its tombstone removes them', async () => {
    const match = buildMatch({ id: randomUUID(), kickoff: Date.now() + DAY_MS });
    const account = await createTestAccount({ records: { matches: [match] } });
    await waitForJobCount(account, 2);
    const matches = [{ id: match.id, deleted: true, updatedAt: 9000, mutationId: 'mutation' }];
    await writeRecords(getAdminFirestore(), account.id, { matches });
    await waitForJobCount(account, 0);
  });
});
