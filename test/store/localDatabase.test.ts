import { LocalDatabase, StorageWriteError } from '@/store/localDatabase';
import { saveRecord } from '@/store/recordActions';

import { createMemoryStorage } from '../fakes/memoryStorage';
import { buildMatch, buildPlayer } from '../support/factories';
import { createDatabaseServices } from '../support/sync/testDevice';

const PLAYER_KEY = 'evensides:guest:players:sam';

function openDatabase(storage, ownerId = 'guest') {
  return LocalDatabase.open(ownerId, createDatabaseServices(storage));
}

function serialize(record, schemaVersion = 1) {
  return JSON.stringify({ schemaVersion, record, pending: true });
}

describe('writing', () => {
  test('a saved record is loaded by the next open', async () => {
    const storage = createMemoryStorage();
    const database = await openDatabase(storage);

    await saveRecord(database, 'players', buildPlayer({ id: 'sam' }));

    expect((await openDatabase(storage)).getState()).toEqual(database.getState());
  });

  test('an owner whose id is a prefix of another does not load its records', async () => {
    const storage = createMemoryStorage();
    await saveRecord(await openDatabase(storage, 'account-12'), 'players', buildPlayer());

    expect((await openDatabase(storage, 'account-1')).listEntries()).toEqual([]);
  });

  test('a failed storage write rejects and leaves the state unchanged', async () => {
    const storage = createMemoryStorage();
    const database = await openDatabase(storage);
    const stateBefore = database.getState();
    storage.failWrites = true;

    await expect(saveRecord(database, 'players', buildPlayer())).rejects.toThrow(StorageWriteError);
    expect(database.getState()).toBe(stateBefore);
  });

  test('a write succeeds after an earlier one failed', async () => {
    const storage = createMemoryStorage();
    const database = await openDatabase(storage);
    storage.failWrites = true;
    await saveRecord(database, 'players', buildPlayer()).catch(() => {});
    storage.failWrites = false;

    await saveRecord(database, 'players', buildPlayer({ id: 'sam' }));

    expect([...database.getState().players.keys()]).toEqual(['sam']);
  });

  test('a write keeps the identity of the other collections', async () => {
    const database = await openDatabase(createMemoryStorage());
    await saveRecord(database, 'matches', buildMatch());
    const { matches } = database.getState();

    await saveRecord(database, 'players', buildPlayer());

    expect(database.getState().matches).toBe(matches);
  });

  test('close waits for an earlier write and refuses a later one', async () => {
    const storage = createMemoryStorage();
    const database = await openDatabase(storage);
    void saveRecord(database, 'players', buildPlayer({ id: 'sam' }));

    await database.close();

    await expect(saveRecord(database, 'players', buildPlayer())).rejects.toThrow('wasn’t saved');
    expect([...storage.values.keys()]).toEqual([PLAYER_KEY]);
  });

  test('a hidden record leaves the state but stays stored', async () => {
    const storage = createMemoryStorage();
    const database = await openDatabase(storage);
    await saveRecord(database, 'players', buildPlayer({ id: 'sam' }));

    database.setRecordHidden('players', 'sam', true);

    expect(database.getState().players.size).toBe(0);
    expect(storage.values.has(PLAYER_KEY)).toBe(true);
  });
});

test('open rejects when the storage cannot be read', async () => {
  const storage = createMemoryStorage();
  storage.failReads = true;

  await expect(openDatabase(storage)).rejects.toThrow('read failure');
});

describe.each([
  ['truncated JSON', '{"schemaVersion":1,"rec'],
  ['an out-of-range field', serialize(buildPlayer({ id: 'sam', rating: 11 }))],
  ['a later schema version', serialize(buildPlayer({ id: 'sam' }), 2)],
  ['the id of another record', serialize(buildPlayer({ id: 'joe' }))],
])('a stored value with %s', (_, text) => {
  const createStorage = () =>
    createMemoryStorage([
      [PLAYER_KEY, text],
      ['evensides:guest:players:ana', serialize(buildPlayer({ id: 'ana' }))],
    ]);

  test('is reported while the other records load', async () => {
    const { unreadableKeys, players } = (await openDatabase(createStorage())).getState();

    expect([...unreadableKeys]).toEqual(['players:sam']);
    expect([...players.keys()]).toEqual(['ana']);
  });

  test('is not overwritten by a save', async () => {
    const storage = createStorage();
    const database = await openDatabase(storage);

    await expect(saveRecord(database, 'players', buildPlayer({ id: 'sam' }))).rejects.toThrow(
      'damaged',
    );
    expect(storage.values.get(PLAYER_KEY)).toBe(text);
  });

  test('survives a clear that keeps unsynced records', async () => {
    const storage = createStorage();

    await LocalDatabase.clear('guest', createDatabaseServices(storage), { keepUnsynced: true });

    expect(storage.values.get(PLAYER_KEY)).toBe(text);
  });
});
