import { LocalDatabase } from '@/store/localDatabase';
import { cacheServerRecord, deleteRecord, saveRecord, updateRecord } from '@/store/recordActions';

import { createMemoryStorage } from '../fakes/memoryStorage';
import { buildLink, buildPlayer } from '../support/factories';
import { createDatabaseServices } from '../support/sync/testDevice';

let now;
let database;

const getEntry = () => database.getEntry('players', 'sam');

beforeEach(async () => {
  now = 5000;
  const services = createDatabaseServices(createMemoryStorage(), () => now);
  database = await LocalDatabase.open('account-1', services);
  await saveRecord(database, 'players', buildPlayer({ id: 'sam', name: 'Sam', rating: 5 }));
});

test('saveRecord assigns the owner and the time, and queues the record', () => {
  expect(getEntry()).toMatchObject({
    pending: true,
    record: { ownerId: 'account-1', createdAt: 5000, updatedAt: 5000 },
  });
});

test('saveRecord rejects an invalid record and keeps the stored one', async () => {
  const save = saveRecord(database, 'players', buildPlayer({ id: 'sam', rating: 11 }));

  await expect(save).rejects.toThrow();
  expect(getEntry().record.rating).toBe(5);
});

test('an update keeps createdAt', async () => {
  now = 9000;

  await updateRecord(database, 'players', 'sam', () => ({ rating: 6 }));

  expect(getEntry().record).toMatchObject({ createdAt: 5000, updatedAt: 9000 });
});

test('updatedAt increases after the clock moves backwards', async () => {
  now = 1000;

  await updateRecord(database, 'players', 'sam', () => ({ rating: 6 }));

  expect(getEntry().record.updatedAt).toBe(5001);
});

test('concurrent updates each receive the result of the previous one', async () => {
  const incrementRating = () =>
    updateRecord(database, 'players', 'sam', ({ rating }) => ({ rating: rating + 1 }));

  await Promise.all([incrementRating(), incrementRating(), incrementRating()]);

  expect(getEntry().record.rating).toBe(8);
});

test('deleteRecord stores a tombstone without personal fields', async () => {
  await deleteRecord(database, 'players', 'sam');

  expect(getEntry().record).toEqual({
    id: 'sam',
    ownerId: 'account-1',
    updatedAt: 5001,
    mutationId: expect.any(String),
    deleted: true,
  });
});

test('deleteRecord ignores an unknown id', async () => {
  await deleteRecord(database, 'players', 'unknown');

  expect(database.getEntry('players', 'unknown')).toBeUndefined();
});

test.each([
  ['saveRecord', () => saveRecord(database, 'players', buildPlayer({ id: 'sam' }))],
  ['updateRecord', () => updateRecord(database, 'players', 'sam', () => ({ rating: 6 }))],
])('%s rejects a deleted record', async (_, write) => {
  await deleteRecord(database, 'players', 'sam');

  await expect(write()).rejects.toThrow('has been deleted');
});

test('cacheServerRecord stores a record without queueing it', async () => {
  const link = buildLink();

  await cacheServerRecord(database, 'links', link.id, link);

  expect(database.getEntry('links', link.id)).toMatchObject({ record: link, pending: false });
});
