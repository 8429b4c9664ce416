import { deleteRecord } from '@/store/recordActions';
import { getActiveSquad, saveDefaultSquad, setActiveSquad } from '@/store/squads';

import { buildSquad } from '../support/factories';
import { openTestApp } from '../support/openTestApp';

test('reading the default squad stores nothing', async () => {
  const { database } = await openTestApp();
  expect(getActiveSquad(database).name).toBe('My squad');
  expect(database.listEntries()).toEqual([]);
});

test('concurrent calls store the default squad once, with its displayed id', async () => {
  const { database } = await openTestApp();
  const { id } = getActiveSquad(database);
  await Promise.all([saveDefaultSquad(database), saveDefaultSquad(database)]);
  expect([...database.getState().squads.keys()]).toEqual([id]);
});

test('a deleted default squad is replaced by one with a new id', async () => {
  const { database } = await openTestApp();
  await saveDefaultSquad(database);
  const { id } = getActiveSquad(database);
  await deleteRecord(database, 'squads', id);
  expect(getActiveSquad(database).id).not.toBe(id);
});

test('the oldest squad becomes active when the active one is deleted', async () => {
  const squads = [buildSquad({ id: 'first' }), buildSquad({ id: 'second' })];
  const { database } = await openTestApp({ records: { squads } });
  await setActiveSquad(database, 'second');
  await deleteRecord(database, 'squads', 'second');
  expect(getActiveSquad(database).id).toBe('first');
});
