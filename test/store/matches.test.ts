import { EMPTY_LINEUP } from '@/domain/lineup';
import { NO_SCORE } from '@/domain/matchState';
import { LocalDatabase } from '@/store/localDatabase';
import {
  addPastMatch,
  beginMatchDeletion,
  pickPlayersAgain,
  preparePickForDraft,
  setMatchCancelled,
  updateMatch,
} from '@/store/matches';
import { selectPickState } from '@/store/pick';
import { deleteRecord, updateRecord } from '@/store/recordActions';
import { selectPlayerStats } from '@/store/selectors';
import { getActiveSquad } from '@/store/squads';

import { buildFee, buildSquad, SQUAD_ID } from '../support/factories';
import { buildMatchRecords, MATCH_ID } from '../support/history';
import { openTestApp } from '../support/openTestApp';
import { buildSeason } from '../support/season';

const PLAYED = { scoreA: 3, scoreB: 2 };

async function openMatch(matchFields, otherRecords = {}) {
  const records = { ...buildMatchRecords(matchFields), ...otherRecords };
  const { database, services } = await openTestApp({ records });
  return {
    database,
    services,
    players: records.players,
    getMatch: () => database.getState().matches.get(MATCH_ID),
    getTeamAStats: () => selectPlayerStats(database.getState()).get(records.players[0].id),
    readStoredState: async () => (await LocalDatabase.open('guest', services)).getState(),
  };
}

describe('scores', () => {
  test('changing 3-2 to 2-3 leaves side A with no win and one loss', async () => {
    const { database, getTeamAStats } = await openMatch(PLAYED);
    await updateMatch(database, MATCH_ID, { scoreA: 2, scoreB: 3 });
    expect(getTeamAStats()).toMatchObject({ wins: 0, draws: 0, losses: 1 });
  });

  test('0-0 sets the status to played', async () => {
    const { database, getMatch } = await openMatch();
    await updateMatch(database, MATCH_ID, { scoreA: 0, scoreB: 0 });
    expect(getMatch().status).toBe('played');
  });

  test('clearing the score removes the match from the stats', async () => {
    const { database, getMatch, getTeamAStats } = await openMatch(PLAYED);
    await updateMatch(database, MATCH_ID, NO_SCORE);
    expect(getMatch().status).toBe('saved');
    expect(getTeamAStats()).toBeUndefined();
  });
});

describe('calling off', () => {
  test('a called-off match does not count in the stats', async () => {
    const { database, getTeamAStats } = await openMatch(PLAYED);
    await setMatchCancelled(database, MATCH_ID, true);
    expect(getTeamAStats()).toBeUndefined();
  });

  test('an edit does not reinstate a match', async () => {
    const { database, getMatch } = await openMatch({ status: 'cancelled' });
    await updateMatch(database, MATCH_ID, { pitch: 'The Cage' });
    expect(getMatch().status).toBe('cancelled');
  });

  test.each([
    ['played', PLAYED],
    ['saved', {}],
    ['draft', { lineup: EMPTY_LINEUP }],
  ])('reinstating restores the status %s', async (expected, fields) => {
    const { database, getMatch } = await openMatch({ ...fields, status: 'cancelled' });
    await setMatchCancelled(database, MATCH_ID, false);
    expect(getMatch().status).toBe(expected);
  });
});

describe('deletion', () => {
  const FEES = { fees: [buildFee({ id: MATCH_ID })] };
  const countRecords = ({ matches, fees }) => [matches.size, fees.size];

  test('hides the match and its fee without a write', async () => {
    const { database, readStoredState } = await openMatch(PLAYED, FEES);
    beginMatchDeletion(database, MATCH_ID);
    expect(countRecords(database.getState())).toEqual([0, 0]);
    expect(countRecords(await readStoredState())).toEqual([1, 1]);
  });

  test('undo restores both', async () => {
    const { database } = await openMatch(PLAYED, FEES);
    beginMatchDeletion(database, MATCH_ID).undo();
    expect(countRecords(database.getState())).toEqual([1, 1]);
  });

  test('commit deletes both', async () => {
    const { database, readStoredState } = await openMatch(PLAYED, FEES);
    await beginMatchDeletion(database, MATCH_ID).commit();
    expect(countRecords(await readStoredState())).toEqual([0, 0]);
  });

  test('a failed commit makes the match visible again', async () => {
    const { database, services } = await openMatch(PLAYED, FEES);
    services.storage.failWrites = true;
    await expect(beginMatchDeletion(database, MATCH_ID).commit()).rejects.toThrow('Couldn’t save');
    expect(countRecords(database.getState())).toEqual([1, 1]);
  });
});

test('the result of a draft that was deleted meanwhile is stored as a new match', async () => {
  const { database, getMatch } = await openMatch({ status: 'draft' });
  const completedDraft = { ...getMatch(), ...PLAYED, status: 'played' };
  await deleteRecord(database, 'matches', MATCH_ID);
  await addPastMatch(database, completedDraft);
  expect([...database.getState().matches.values()]).toMatchObject([PLAYED]);
});

describe('picking from a match', () => {
  test('pickPlayersAgain ticks the remaining players and counts the deleted one', async () => {
    const { database, players, getMatch } = await openMatch({ size: 6 });
    await deleteRecord(database, 'players', players[0].id);
    const counts = await pickPlayersAgain(database, getMatch());
    const { playerIds, size } = selectPickState(database.getState(), SQUAD_ID);
    expect(counts).toEqual({ tickedCount: 10, missingCount: 1 });
    expect(new Set(playerIds)).toEqual(new Set(players.slice(1).map(({ id }) => id)));
    expect(size).toBe(6);
  });

  test('preparePickForDraft activates the squad of the draft and sets its details', async () => {
    const { database, getMatch } = await openMatch(
      { squadId: 'squad-2', status: 'draft', lineup: EMPTY_LINEUP },
      { squads: [buildSquad(), buildSquad({ id: 'squad-2' })] },
    );
    await preparePickForDraft(database, getMatch());
    expect(getActiveSquad(database).id).toBe('squad-2');
    expect(selectPickState(database.getState(), 'squad-2').details.id).toBe(MATCH_ID);
  });
});

describe('changes to a player', () => {
  test('re-rating leaves the stored line-up unchanged', async () => {
    const { database, players, getMatch } = await openMatch(PLAYED);
    const { lineup } = getMatch();
    await updateRecord(database, 'players', players[2].id, () => ({ rating: 1 }));
    expect(getMatch().lineup).toEqual(lineup);
  });

  test('deleting a player with three games leaves line-ups and records unchanged', async () => {
    const records = buildSeason({ matchCount: 3 });
    const { database } = await openTestApp({ records });
    const before = database.getState();
    expect(selectPlayerStats(before).get(records.players[0].id).gameCount).toBe(3);
    await deleteRecord(database, 'players', records.players[0].id);
    expect(database.getState().matches).toEqual(before.matches);
    expect(selectPlayerStats(database.getState())).toEqual(selectPlayerStats(before));
  });
});
