import { deleteRecord, saveRecord, updateRecord } from '@/store/recordActions';
import {
  MAX_SCHEDULED_JOB_COUNT,
  RECONCILE_DELAY_MS,
  SCHEDULED_WEEK_COUNT,
  startReminderScheduler,
  usePushStatus,
} from '@/store/reminderScheduler';

import { buildFixture, buildMatch, buildPlayer, buildSquad } from '../support/factories';
import { openTestApp } from '../support/openTestApp';
import { buildFixtureMatch, FIXTURE, formatJob, parseLocalTime } from '../support/schedules';

const TONIGHT_JOBS = ['before 2027-01-14 18:00', 'after 2027-01-14 20:30'];
const NOON = parseLocalTime('2027-01-14 12:00');

const waitForPass = () => jest.advanceTimersByTimeAsync(3 * RECONCILE_DELAY_MS);

async function startScheduler({
  records = { fixtures: [FIXTURE] },
  gateway = {},
  ...options
} = {}) {
  const app = await openTestApp({
    records: { squads: [buildSquad()], ...records },
    now: NOON,
    ...options,
  });
  const { pushGateway } = app.services;
  Object.assign(pushGateway, gateway);
  startReminderScheduler(app.services, app.database);
  await waitForPass();
  const listJobs = async () => {
    await waitForPass();
    return pushGateway.listScheduledJobs();
  };
  const listTonightJobs = async () =>
    (await listJobs()).map(formatJob).filter((text) => text.includes('2027-01-14'));
  const countCalls = (name) => pushGateway.calls.filter(({ method }) => method === name).length;
  return { ...app, pushGateway, listJobs, listTonightJobs, countCalls };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  usePushStatus.setState(usePushStatus.getInitialState());
});
afterEach(() => jest.clearAllTimers());

describe('scheduling', () => {
  test('schedules the coming weeks of a fixture at launch', async () => {
    const { listJobs } = await startScheduler();
    const jobs = await listJobs();
    expect(jobs).toHaveLength(2 * SCHEDULED_WEEK_COUNT);
    expect(jobs.slice(0, 2).map(formatJob)).toEqual(TONIGHT_JOBS);
  });

  test('words each job for the time at which it fires', async () => {
    const { listJobs } = await startScheduler();
    expect((await listJobs())[2]).toMatchObject({
      title: 'Time to pick the teams',
      body: 'Tonight, 19:00 · Riverside 3G, pitch 2',
    });
  });

  test('schedules only the earliest jobs up to the iOS limit', async () => {
    const fixtures = [0, 1, 2, 3, 4, 5, 6].map((weekday) => buildFixture({ weekday }));
    const jobs = await (await startScheduler({ records: { fixtures } })).listJobs();
    expect(jobs).toHaveLength(MAX_SCHEDULED_JOB_COUNT);
    expect(formatJob(jobs.at(-1))).toBe('after 2027-02-14 20:30');
  });

  test('replaces the pair of the fixture when its match is saved', async () => {
    const { database, listJobs } = await startScheduler();
    const match = buildFixtureMatch();
    await saveRecord(database, 'matches', match);
    const matchIds = (await listJobs()).slice(0, 3).map((job) => job.matchId);
    expect(matchIds).toEqual([match.id, match.id, 'fixture-1_2027-01-21']);
  });

  test('does not repeat a fired reminder when the match is saved afterwards', async () => {
    const { database, services, pushGateway, listTonightJobs } = await startScheduler();
    services.clock.now = parseLocalTime('2027-01-14 18:10');
    pushGateway.fireDueJobs(services.clock.now);
    await saveRecord(database, 'matches', buildFixtureMatch());
    expect(await listTonightJobs()).toEqual([TONIGHT_JOBS[1]]);
  });

  test('reminds again when the kick-off moves after its reminder fired', async () => {
    const { database, services, pushGateway, listTonightJobs } = await startScheduler();
    services.clock.now = parseLocalTime('2027-01-14 18:10');
    pushGateway.fireDueJobs(services.clock.now);
    await updateRecord(database, 'fixtures', FIXTURE.id, () => ({ kickoffTime: '21:00' }));
    expect(await listTonightJobs()).toEqual(['before 2027-01-14 20:00', 'after 2027-01-14 22:30']);
  });

  test('keeps a due job that the system has not delivered yet', async () => {
    const { services, listTonightJobs } = await startScheduler();
    services.clock.now = parseLocalTime('2027-01-14 18:10');
    services.foreground.emit();
    expect(await listTonightJobs()).toEqual(TONIGHT_JOBS);
  });

  test('updates the text when only the pitch changes', async () => {
    const { database, listJobs } = await startScheduler();
    await updateRecord(database, 'fixtures', FIXTURE.id, () => ({ pitch: 'Sports hall' }));
    expect((await listJobs())[0].body).toBe('Tonight, 19:00 · Sports hall');
  });

  test('makes no gateway call for changes that affect no job', async () => {
    const { database, pushGateway } = await startScheduler();
    pushGateway.calls.length = 0;
    await saveRecord(database, 'players', buildPlayer());
    await saveRecord(database, 'matches', buildMatch({ kickoff: 1000, scoreA: 1, scoreB: 0 }));
    await waitForPass();
    expect(pushGateway.calls).toEqual([]);
  });

  test('schedules every job again on return to the foreground', async () => {
    const { services, countCalls } = await startScheduler();
    services.foreground.emit();
    await waitForPass();
    expect(countCalls('schedule')).toBe(4 * SCHEDULED_WEEK_COUNT);
  });

  test('completes a save while the gateway hangs', async () => {
    const { database } = await startScheduler({
      gateway: { schedule: () => new Promise(() => {}) },
    });
    await expect(saveRecord(database, 'matches', buildMatch())).resolves.toBeUndefined();
  });

  test('reports a gateway failure, so that the banner takes over', async () => {
    await startScheduler({ gateway: { schedule: () => Promise.reject(new Error('Failed')) } });
    expect(usePushStatus.getState().hasFailed).toBe(true);
  });
});

describe('cancellation', () => {
  const match = buildMatch();
  const updateMatch = (fields) => (database) =>
    updateRecord(database, 'matches', match.id, () => fields);

  test.each([
    ['a score', updateMatch({ scoreA: 3, scoreB: 2, status: 'played' })],
    ['a cancellation', updateMatch({ status: 'cancelled' })],
    ['a deletion', (database) => deleteRecord(database, 'matches', match.id)],
  ])('%s cancels the jobs of the match', async (_, changeMatch) => {
    const { database, listJobs, listTonightJobs } = await startScheduler({
      records: { matches: [match] },
    });
    expect(await listTonightJobs()).toEqual(TONIGHT_JOBS);
    await changeMatch(database);
    expect(await listJobs()).toEqual([]);
  });

  test('a score that arrives by sync cancels the jobs of the match', async () => {
    const { services, database, listJobs } = await startScheduler({
      records: { matches: [match] },
      tier: 'free',
    });
    const score = { scoreA: 3, scoreB: 2, status: 'played', updatedAt: NOON };
    services.server.setDocument('matches', { ...match, ...score, ownerId: database.ownerId });
    expect(await listJobs()).toEqual([]);
  });
});

describe('permission', () => {
  const gateway = { permission: 'undetermined' };

  test('is not requested at launch', async () => {
    const { countCalls } = await startScheduler({ gateway });
    expect(countCalls('register')).toBe(0);
  });

  test.each([
    ['fixtures', FIXTURE],
    ['matches', buildMatch()],
  ])('is requested when a record in %s sets the first reminder', async (collection, record) => {
    const { database, listTonightJobs } = await startScheduler({ records: {}, gateway });
    await saveRecord(database, collection, record);
    expect(await listTonightJobs()).toEqual(TONIGHT_JOBS);
  });

  test('is not requested for a fixture without reminders', async () => {
    const { database, countCalls } = await startScheduler({ records: {}, gateway });
    await saveRecord(database, 'fixtures', { ...FIXTURE, reminderMinutes: null });
    await waitForPass();
    expect(countCalls('register')).toBe(0);
  });

  test('schedules nothing when it is denied', async () => {
    const { database, listJobs } = await startScheduler({
      records: {},
      gateway: { ...gateway, promptAnswer: 'denied' },
    });
    await saveRecord(database, 'fixtures', FIXTURE);
    expect(await listJobs()).toEqual([]);
    expect(usePushStatus.getState().permission).toBe('denied');
  });

  test('takes effect on return from the system settings', async () => {
    const { services, pushGateway, listTonightJobs } = await startScheduler({
      gateway: { permission: 'denied' },
    });
    pushGateway.permission = 'granted';
    services.foreground.emit();
    expect(await listTonightJobs()).toEqual(TONIGHT_JOBS);
  });
});
