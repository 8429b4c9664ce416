import { DAY_MS } from '@/domain/dates';
import { beginDeletion } from '@/store/deletion';
import {
  createFixture,
  editFixture,
  pickTeamFor,
  setOccurrenceSkipped,
} from '@/store/fixtureActions';
import { findNextOccurrence, findUnpickedOccurrenceToday, toMatchDetails } from '@/store/fixtures';
import { getPickDetails, selectPickState } from '@/store/pick';
import { deleteRecord, saveRecord } from '@/store/recordActions';
import { getActiveSquad } from '@/store/squads';

import { buildMatch, buildSquad, NOW, SQUAD_ID } from '../support/factories';
import { openTestApp } from '../support/openTestApp';
import { buildFixtureMatch, FIXTURE, parseLocalTime } from '../support/schedules';

async function openDatabase(records = {}) {
  const app = await openTestApp({
    records: { squads: [buildSquad()], fixtures: [FIXTURE], ...records },
  });
  const findNext = (now = NOW) => findNextOccurrence(app.database.getState(), SQUAD_ID, now);
  const getPickState = () => selectPickState(app.database.getState(), SQUAD_ID);
  return { database: app.database, findNext, getPickState };
}

test('pickTeamFor prefills the size and the details from the fixture', async () => {
  const fixtures = [{ ...FIXTURE, size: 7, teamAStyleId: 'bibs' }];
  const { database, findNext, getPickState } = await openDatabase({ fixtures });
  await pickTeamFor(database, findNext());
  expect(getPickState()).toMatchObject({
    size: 7,
    details: {
      kickoff: parseLocalTime('2027-01-14 19:00'),
      pitch: FIXTURE.pitch,
      teamAStyleId: 'bibs',
      fixtureId: FIXTURE.id,
      fixtureDate: '2027-01-14',
    },
  });
});

test('the details of a week with a draft hold the id and the pitch of that draft', async () => {
  const draft = buildFixtureMatch({ status: 'draft', pitch: 'Sports hall' });
  const { findNext } = await openDatabase({ matches: [draft] });
  expect(toMatchDetails(findNext())).toMatchObject({ id: draft.id, pitch: 'Sports hall' });
});

test('the details of the next week hold no match id, so no link, reply or fee carries over', async () => {
  const { findNext } = await openDatabase({ matches: [buildFixtureMatch({ status: 'draft' })] });
  const details = toMatchDetails(findNext(NOW + DAY_MS));
  expect(details.fixtureDate).toBe('2027-01-21');
  expect(details).not.toHaveProperty('id');
});

test('findNextOccurrence ignores the fixtures of other squads', async () => {
  const { findNext } = await openDatabase({ fixtures: [{ ...FIXTURE, squadId: 'squad-2' }] });
  expect(findNext()).toBeNull();
});

test.each([
  ['on the morning of the game', '2027-01-14 08:00', [], '2027-01-14'],
  ['on the day before', '2027-01-13 23:00', [], undefined],
  ['once the week has teams', '2027-01-14 08:00', [buildFixtureMatch()], undefined],
])('findUnpickedOccurrenceToday %s', async (_, now, matches, expectedDate) => {
  const { database } = await openDatabase({ matches });
  const occurrence = findUnpickedOccurrenceToday(
    database.getState(),
    SQUAD_ID,
    parseLocalTime(now),
  );
  expect(occurrence?.date).toBe(expectedDate);
});

describe('after pickTeamFor', () => {
  async function startPicking(records?) {
    const { database, findNext } = await openDatabase(records);
    await pickTeamFor(database, findNext());
    return { database, findNext, getDetails: () => getPickDetails(database, SQUAD_ID, NOW) };
  }

  test.each([
    ['an edit', (database) => editFixture(database, FIXTURE, { ...FIXTURE, kickoffTime: '20:00' })],
    ['a skip', (database, occurrence) => setOccurrenceSkipped(database, occurrence, true)],
    ['a deletion', (database) => beginDeletion(database, ['fixtures'], FIXTURE.id)],
  ])('%s of the fixture clears the details', async (_, changeFixture) => {
    const { database, findNext, getDetails } = await startPicking();
    await changeFixture(database, findNext());
    expect(getDetails()).toBeNull();
  });

  test('the details follow a time and a pitch that arrive by sync', async () => {
    const { database, getDetails } = await startPicking();
    await saveRecord(database, 'fixtures', { ...FIXTURE, kickoffTime: '20:00', pitch: 'Hall' });
    expect(getDetails()).toMatchObject({
      kickoff: parseLocalTime('2027-01-14 20:00'),
      pitch: 'Hall',
    });
  });

  test.each([
    ['a skip', 'fixtures', { ...FIXTURE, skippedDates: ['2027-01-14'] }],
    ['another weekday', 'fixtures', { ...FIXTURE, weekday: 5 }],
    ['another squad', 'fixtures', { ...FIXTURE, squadId: 'squad-2' }],
    ['an overlapping match', 'matches', buildMatch()],
  ])('%s that arrives by sync clears the details', async (_, collection, record) => {
    const { database, getDetails } = await startPicking();
    await saveRecord(database, collection, record);
    expect(getDetails()).toBeNull();
  });

  test('the details complete a draft that arrives by sync', async () => {
    const { database, getDetails } = await startPicking();
    const draft = buildFixtureMatch({ status: 'draft' });
    await saveRecord(database, 'matches', draft);
    expect(getDetails().id).toBe(draft.id);
  });

  test('the details stay those of the week when its draft is deleted', async () => {
    const draft = buildFixtureMatch({ status: 'draft' });
    const { database, getDetails } = await startPicking({ matches: [draft] });
    await deleteRecord(database, 'matches', draft.id);
    expect(getDetails()?.fixtureDate).toBe('2027-01-14');
    expect(getDetails()).not.toHaveProperty('id');
  });
});

test('createFixture stores the default squad and the time zone of the device', async () => {
  const { database } = await openTestApp();
  await createFixture(database, { ...FIXTURE, squadId: getActiveSquad(database).id });
  const [fixture] = database.getState().fixtures.values();
  expect(fixture.timeZone).toBe('Europe/London');
  expect(database.getState().squads.has(fixture.squadId)).toBe(true);
});

test.each([
  [{ pitch: 'Sports hall' }, 'Asia/Tokyo'],
  [{ kickoffTime: '20:00' }, 'Europe/London'],
])('editFixture with %j stores the time zone %s', async (changes, expected) => {
  const fixture = { ...FIXTURE, timeZone: 'Asia/Tokyo' };
  const { database } = await openDatabase({ fixtures: [fixture] });
  await editFixture(database, fixture, { ...fixture, ...changes });
  expect(database.getState().fixtures.get(fixture.id).timeZone).toBe(expected);
});

describe('duplicate fixtures', () => {
  const DUPLICATE_MESSAGE = 'This squad already has a fixture on Thursdays, 19:00.';

  test('createFixture rejects the same game, whatever the case and spacing of its pitch', async () => {
    const { database } = await openDatabase();
    const pitch = FIXTURE.pitch.toUpperCase().replaceAll(' ', '');
    await expect(createFixture(database, { ...FIXTURE, pitch })).rejects.toThrow(DUPLICATE_MESSAGE);
  });

  test.each([{ squadId: 'other' }, { weekday: 1 }, { kickoffTime: '20:00' }, { pitch: 'Hall' }])(
    'createFixture accepts a fixture that differs by %j',
    async (fields) => {
      const { database } = await openDatabase();
      await createFixture(database, { ...FIXTURE, ...fields });
      expect(database.getState().fixtures.size).toBe(2);
    },
  );

  test('editFixture rejects a change that duplicates another fixture', async () => {
    const monday = { ...FIXTURE, id: 'monday', weekday: 1 };
    const { database } = await openDatabase({ fixtures: [FIXTURE, monday] });
    await expect(editFixture(database, monday, { ...monday, weekday: 4 })).rejects.toThrow(
      DUPLICATE_MESSAGE,
    );
  });

  test('editFixture accepts other changes to a duplicate that synced from another device', async () => {
    const { database } = await openDatabase({ fixtures: [FIXTURE, { ...FIXTURE, id: 'copy' }] });
    await editFixture(database, FIXTURE, { ...FIXTURE, size: 7 });
    expect(database.getState().fixtures.get(FIXTURE.id).size).toBe(7);
  });
});
