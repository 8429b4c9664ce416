import { selectBoard, startBoard } from '@/store/board';
import {
  addPlayers,
  PlayerLimitError,
  selectReadOnlyPlayerIds,
  setSquadMembership,
  updatePlayer,
} from '@/store/players';
import { addSquad, deleteSquad, updateSquad } from '@/store/squadActions';
import { getActiveSquad, getSquads } from '@/store/squads';

import { buildFixture, buildSquad, SQUAD_ID } from '../support/factories';
import { openTestApp } from '../support/openTestApp';
import { buildSeason } from '../support/season';

const NEW_PLAYER = { name: 'Jess', rating: 0, position: 'any', squadIds: [SQUAD_ID] };

async function openPool(playerCount, options = {}) {
  const records = buildSeason({ playerCount, matchCount: 0 });
  const app = await openTestApp({ records, ...options });
  return { app, database: app.database, players: records.players };
}

describe('addPlayers', () => {
  test('stores the default squad with the first player', async () => {
    const app = await openTestApp();
    const squadIds = [getActiveSquad(app.database).id];
    await addPlayers(app, [{ ...NEW_PLAYER, squadIds }]);
    expect([...app.database.getState().squads.keys()]).toEqual(squadIds);
  });

  test('adds nobody when the batch exceeds the free limit', async () => {
    const { app, database } = await openPool(24);
    await expect(addPlayers(app, [NEW_PLAYER, NEW_PLAYER])).rejects.toThrow(PlayerLimitError);
    expect(database.getState().players.size).toBe(24);
  });

  test('enforces the free limit across concurrent calls', async () => {
    const { app, database } = await openPool(24);
    await Promise.allSettled([addPlayers(app, [NEW_PLAYER]), addPlayers(app, [NEW_PLAYER])]);
    expect(database.getState().players.size).toBe(25);
  });

  test('adds a 26th player on the paid tier', async () => {
    const { app, database } = await openPool(25, { tier: 'paid' });
    const [id] = await addPlayers(app, [NEW_PLAYER]);
    expect(database.getState().players.get(id)).toMatchObject(NEW_PLAYER);
  });

  test('leaves an existing id unchanged, also at the limit', async () => {
    const { app, database, players } = await openPool(25);
    await addPlayers(app, [{ ...NEW_PLAYER, id: players[0].id }]);
    expect(database.getState().players.get(players[0].id)).toEqual(players[0]);
  });
});

describe('after a lapse', () => {
  test('only the players beyond the oldest 25 are read-only', async () => {
    const { database, players } = await openPool(26, { tier: 'free' });
    expect([...selectReadOnlyPlayerIds(database.getState())]).toEqual([players[25].id]);
  });

  test('updatePlayer rejects a read-only player', async () => {
    const { database, players } = await openPool(26, { tier: 'free' });
    await expect(updatePlayer(database, players[25].id, { rating: 1 })).rejects.toThrow(
      'read-only',
    );
  });

  test('a read-only player can join a squad', async () => {
    const { database, players } = await openPool(26, { tier: 'free' });
    await setSquadMembership(database, 'squad-2', [players[25].id], true);
    expect(database.getState().players.get(players[25].id).squadIds).toEqual([SQUAD_ID, 'squad-2']);
  });
});

describe('squad actions', () => {
  test('addSquad keeps the unsaved default squad', async () => {
    const { database } = await openTestApp();
    await addSquad(database, 'Sunday Sevens');
    expect(getSquads(database).map(({ name }) => name)).toEqual(['My squad', 'Sunday Sevens']);
  });

  test('updateSquad renames the unsaved default squad', async () => {
    const { database } = await openTestApp();
    await updateSquad(database, getActiveSquad(database).id, { name: 'Work' });
    expect(getSquads(database).map(({ name }) => name)).toEqual(['Work']);
  });

  test('deleteSquad removes its fixtures and keeps its players and matches', async () => {
    const records = {
      ...buildSeason({ matchCount: 3, playerCount: 10 }),
      squads: [buildSquad(), buildSquad({ id: 'squad-2' })],
      fixtures: [buildFixture(), buildFixture({ id: 'kept', squadId: 'squad-2' })],
    };
    const { database } = await openTestApp({ records });

    await deleteSquad(database, SQUAD_ID);

    const { squads, fixtures, players, matches } = database.getState();
    expect([...squads.keys(), ...fixtures.keys()]).toEqual(['squad-2', 'kept']);
    expect([players.size, matches.size]).toEqual([10, 3]);
  });

  test('deleteSquad discards the unsaved board of that squad', async () => {
    const { app, database, players } = await openPool(8);
    await addSquad(database, 'Sunday Sevens');
    await startBoard(app, { squadId: SQUAD_ID, playerIds: players.map(({ id }) => id), size: 4 });
    await deleteSquad(database, SQUAD_ID);
    expect(selectBoard(database.getState())).toBeNull();
  });

  test('deleteSquad rejects the last squad', async () => {
    const { database } = await openPool(2);
    await expect(deleteSquad(database, SQUAD_ID)).rejects.toThrow('at least one squad');
  });
});
