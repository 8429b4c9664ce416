import { ServerError } from '@/domain/serverApi';
import { createUnavailableError } from '@/services/serverApi';
import { selectBoard } from '@/store/board';
import { openGuestDatabase, planGuestUpload } from '@/store/guestData';
import { uploadGuestData } from '@/store/guestUpload';
import { selectPickState, updatePickState } from '@/store/pick';
import { updateRecord } from '@/store/recordActions';
import { selectPlayerStats } from '@/store/selectors';
import { getActiveSquad } from '@/store/squads';

import {
  buildFee,
  buildFixture,
  buildLineup,
  buildMatch,
  buildPlayer,
  buildPlayers,
  buildSquad,
  buildUser,
  SQUAD_ID,
} from '../support/factories';
import { assignOwner, toStoragePairs } from '../support/storagePairs';
import { ACCOUNT, startSignedInDevice } from '../support/sync/testDevice';

const players = buildPlayers([5, 6, 7]);
const playerIds = players.map(({ id }) => id);
const fixture = buildFixture();
const match = buildMatch({
  lineup: buildLineup([players[1]], [players[2]]),
  scoreA: 1,
  scoreB: 0,
  fixtureId: fixture.id,
  fixtureDate: '2027-01-14',
});
const guestRecords = {
  squads: [buildSquad()],
  players,
  fixtures: [fixture],
  matches: [match],
  fees: [buildFee({ id: match.id })],
};

async function startDevice({ accountRecords = {}, preferences = {}, functions = {} } = {}) {
  const records = assignOwner(accountRecords, ACCOUNT.id);
  const device = await startSignedInDevice({ records, functions });
  await device.storage.multiSet(toStoragePairs({ records: guestRecords, preferences }));
  return device;
}

async function readGuestState(device) {
  return (await openGuestDatabase(device.services)).getState();
}

function listGuestPairs(device) {
  return [...device.storage.values].filter(([key]) => key.startsWith('evensides:guest:'));
}

function buildUnrelatedPlayers(count) {
  return Array.from({ length: count }, () => buildPlayer());
}

describe('planGuestUpload', () => {
  async function createPlan(accountRecords) {
    const device = await startDevice({ accountRecords });
    return planGuestUpload(await readGuestState(device), device.database);
  }

  test('suggests those with the most games when not all fit', async () => {
    const plan = await createPlan({ players: buildUnrelatedPlayers(23) });

    expect(plan).toMatchObject({ capacity: 2, suggestedPlayerIds: playerIds.slice(1) });
  });

  test('suggests everyone on the paid tier', async () => {
    const users = [buildUser({ tier: 'paid' })];

    const plan = await createPlan({ users, players: buildUnrelatedPlayers(30) });

    expect(plan.suggestedPlayerIds).toHaveLength(3);
  });

  test('does not suggest a name that the account already has', async () => {
    const plan = await createPlan({ players: [buildPlayer({ name: 'DEV patel' })] });

    expect(plan.suggestedPlayerIds).toEqual(playerIds.slice(1));
  });
});

test('every record reaches the server with only its owner changed', async () => {
  const device = await startDevice();

  await uploadGuestData(device.app, playerIds);

  for (const [collection, records] of Object.entries(assignOwner(guestRecords, ACCOUNT.id))) {
    expect(device.server.listDocuments(collection, ACCOUNT.id)).toEqual(records);
  }
});

test('a complete upload leaves nothing for the guest', async () => {
  const device = await startDevice({ preferences: { activeSquadId: SQUAD_ID } });

  await uploadGuestData(device.app, playerIds);

  expect(listGuestPairs(device)).toEqual([]);
});

test('a player who is not chosen stays, in a squad with a new id', async () => {
  const device = await startDevice();

  await uploadGuestData(device.app, playerIds.slice(1));

  const guest = await readGuestState(device);
  const [squad] = guest.squads.values();
  expect(squad.id).not.toBe(SQUAD_ID);
  expect([...guest.players.values()]).toEqual([{ ...players[0], squadIds: [squad.id] }]);
});

test('a later upload puts the remaining player in the same squad', async () => {
  const device = await startDevice();
  await uploadGuestData(device.app, playerIds.slice(1));

  await uploadGuestData(device.app, [playerIds[0]]);

  expect([...device.records.squads.keys()]).toEqual([SQUAD_ID]);
  expect(device.records.players.get(playerIds[0]).squadIds).toEqual([SQUAD_ID]);
});

test('a guest squad merges into the account’s squad of the same name', async () => {
  const squads = [buildSquad({ id: 'older', name: 'Sunday' }), buildSquad({ id: 'namesake' })];
  const preferences = { activeSquadId: SQUAD_ID };
  const device = await startDevice({ accountRecords: { squads }, preferences });

  await uploadGuestData(device.app, playerIds);

  expect(device.records.squads.size).toBe(2);
  expect(device.records.matches.get(match.id).squadId).toBe('namesake');
  expect(getActiveSquad(device.database).id).toBe('namesake');
});

describe('with a fixture in the account’s squad of the same name', () => {
  async function uploadWithFixture(fields = {}) {
    const squads = [buildSquad({ id: 'namesake' })];
    const fixtures = [buildFixture({ id: 'account-fixture', squadId: 'namesake', ...fields })];
    const device = await startDevice({ accountRecords: { squads, fixtures } });
    await uploadGuestData(device.app, playerIds);
    return device.records;
  }

  test('the same weekly game is not added again', async () => {
    expect([...(await uploadWithFixture()).fixtures.keys()]).toEqual(['account-fixture']);
  });

  test('the matches of the same weekly game refer to the account’s fixture', async () => {
    expect((await uploadWithFixture()).matches.get(match.id).fixtureId).toBe('account-fixture');
  });

  test('a game at another time is added', async () => {
    expect((await uploadWithFixture({ kickoffTime: '06:00' })).fixtures.size).toBe(2);
  });
});

describe('with a namesake in the account', () => {
  const guestPlayer = players[1];
  const otherIds = playerIds.filter((id) => id !== guestPlayer.id);
  const namesake = buildPlayer({ name: guestPlayer.name.toUpperCase(), rating: 9, squadIds: [] });

  async function uploadWithNamesake(chosenIds, accountRecords = {}) {
    const device = await startDevice({
      accountRecords: { players: [namesake], ...accountRecords },
    });
    await uploadGuestData(device.app, chosenIds);
    return device;
  }

  test('the games of an unticked player count for the namesake', async () => {
    const device = await uploadWithNamesake(otherIds);

    expect(selectPlayerStats(device.records).get(namesake.id)?.gameCount).toBe(1);
  });

  test('the namesake joins the squads of an unticked player and keeps its rating', async () => {
    const device = await uploadWithNamesake(otherIds);

    expect(device.server.getDocument('players', namesake.id)).toMatchObject({
      rating: 9,
      squadIds: [SQUAD_ID],
    });
  });

  test('an unticked player does not stay with the guest', async () => {
    expect(listGuestPairs(await uploadWithNamesake(otherIds))).toEqual([]);
  });

  test('a ticked player keeps their own games', async () => {
    const device = await uploadWithNamesake(playerIds);

    expect(device.records.matches.get(match.id).lineup).toEqual(match.lineup);
  });

  test.each([
    ['two namesakes', { players: [namesake, { ...namesake, id: 'second' }] }],
    ['their games under their own id', { matches: [{ ...match, id: 'uploaded-earlier' }] }],
  ])('an unticked player stays with the guest when the account has %s', async (_, records) => {
    const device = await uploadWithNamesake(otherIds, records);

    expect([...(await readGuestState(device)).players.keys()]).toEqual([guestPlayer.id]);
  });
});

test('the unsaved board carries over', async () => {
  const preferences = { board: { match: buildMatch({ id: 'unsaved' }), requestKey: '' } };
  const device = await startDevice({ preferences });

  await uploadGuestData(device.app, playerIds);

  expect(selectBoard(device.records).match.id).toBe('unsaved');
});

test('the ticks carry over beside those of the account’s own squads', async () => {
  const pickStates = { [SQUAD_ID]: { playerIds, size: 4, details: null } };
  const device = await startDevice({ preferences: { pickStates } });
  await updatePickState(device.database, 'other-squad', { size: 7 });

  await uploadGuestData(device.app, playerIds);

  expect(selectPickState(device.records, SQUAD_ID).playerIds).toEqual(playerIds);
  expect(selectPickState(device.records, 'other-squad').size).toBe(7);
});

test('an upload while offline changes neither the guest nor the account', async () => {
  const device = await startDevice();
  await device.setOnline(false);
  const valuesBefore = new Map(device.storage.values);

  await expect(uploadGuestData(device.app, playerIds)).rejects.toThrow('Needs connection');
  expect(device.storage.values).toEqual(valuesBefore);
});

test('a player that the server rejects stays with the guest', async () => {
  const createPlayer = () => Promise.reject(new ServerError('playerLimit', 'Full.'));
  const device = await startDevice({ functions: { createPlayer } });

  await uploadGuestData(device.app, playerIds);

  expect([...(await readGuestState(device)).players.keys()]).toEqual(playerIds);
});

describe('after an upload that fails part-way', () => {
  let device;
  let guestPairsBefore;

  beforeEach(async () => {
    device = await startDevice();
    guestPairsBefore = listGuestPairs(device);
    const callFunction = jest.spyOn(device.serverApi, 'callFunction');
    callFunction.mockRejectedValue(createUnavailableError());
    await expect(uploadGuestData(device.app, playerIds)).rejects.toThrow('Needs connection');
    callFunction.mockRestore();
  });

  test('the guest data is untouched', () => {
    expect(listGuestPairs(device)).toEqual(guestPairsBefore);
  });

  test('a retry completes it without duplicates', async () => {
    await uploadGuestData(device.app, []);

    expect(device.server.listDocuments('players', ACCOUNT.id)).toHaveLength(3);
    expect(listGuestPairs(device)).toEqual([]);
  });

  test('a retry keeps an edit that was made in the account meanwhile', async () => {
    await updateRecord(device.database, 'matches', match.id, () => ({ scoreA: 9 }));

    await uploadGuestData(device.app, playerIds);

    expect(device.records.matches.get(match.id).scoreA).toBe(9);
  });
});
