import * as z from 'zod';

import { LocalDatabase, StorageWriteError } from '@/store/localDatabase';
import { definePreference } from '@/store/preferences';

import { createMemoryStorage } from '../fakes/memoryStorage';
import { createDatabaseServices } from '../support/sync/testDevice';

const preference = definePreference('sizes', z.array(z.number()), [5]);

const openDatabase = (storage = createMemoryStorage()) =>
  LocalDatabase.open('guest', createDatabaseServices(storage));

test('a value is readable before its storage write finishes', async () => {
  const database = await openDatabase();

  void preference.setValue(database, [7]);

  expect(preference.selectValue(database.getState())).toEqual([7]);
});

test('a value is loaded by the next open', async () => {
  const storage = createMemoryStorage();
  await preference.setValue(await openDatabase(storage), [7]);

  expect(preference.selectValue((await openDatabase(storage)).getState())).toEqual([7]);
});

test('selectValue returns the same reference until the value changes', async () => {
  const database = await openDatabase();
  await preference.setValue(database, [7]);

  expect(preference.selectValue(database.getState())).toBe(
    preference.selectValue(database.getState()),
  );
});

test.each(['[7', '["seven"]', 'null'])('the stored text %s yields the default', async (text) => {
  const database = await openDatabase(
    createMemoryStorage([['evensides:guest:preferences:sizes', text]]),
  );

  expect(preference.selectValue(database.getState())).toEqual([5]);
});

test('setValue rejects when the storage write fails', async () => {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  storage.failWrites = true;

  await expect(preference.setValue(database, [7])).rejects.toThrow(StorageWriteError);
});

test('setValue stores nothing once the database is closed', async () => {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  await database.close();

  await preference.setValue(database, [7]);

  expect(storage.values.size).toBe(0);
});
