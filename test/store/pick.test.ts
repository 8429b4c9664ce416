import { DAY_MS } from '@/domain/dates';
import { parseSignupList } from '@/domain/signupList';
import { buildSignupPlan, buildSignupRows } from '@/domain/signupPreview';
import { LocalDatabase } from '@/store/localDatabase';
import {
  getPickDetails,
  getSelectedPlayers,
  replaceSelection,
  selectPickState,
  setPlayerSelected,
  updatePickState,
} from '@/store/pick';
import { deleteRecord, saveRecord } from '@/store/recordActions';
import { selectPlayers } from '@/store/selectors';
import { applySignupList } from '@/store/signupActions';

import { buildMatch, buildPlayer, NOW, SQUAD_ID } from '../support/factories';
import { openTestApp } from '../support/openTestApp';
import { buildPickPreferences } from '../support/pick';
import { buildSeason } from '../support/season';

async function openPick({ playerCount = 4, selectedCount = 2, matches = [], tier, ...pick } = {}) {
  const records = { ...buildSeason({ playerCount, matchCount: 0 }), matches };
  const preferences = buildPickPreferences(records.players.slice(0, selectedCount), pick);
  const app = await openTestApp({ records, preferences, tier });
  return { app, database: app.database, players: records.players };
}

function listSelectedNames(database) {
  return getSelectedPlayers(database.getState(), SQUAD_ID).map(({ name }) => name);
}

describe('pick state', () => {
  test('is stored per squad', async () => {
    const { app, database } = await openPick();
    await updatePickState(database, 'squad-2', { size: 7 });
    const state = (await LocalDatabase.open('guest', app.services)).getState();
    expect(selectPickState(state, 'squad-2')).toEqual({ playerIds: [], size: 7, details: null });
    expect(selectPickState(state, SQUAD_ID).size).toBe(5);
  });

  test('excludes a deleted player from the selection', async () => {
    const { database, players } = await openPick();
    await deleteRecord(database, 'players', players[0].id);
    expect(listSelectedNames(database)).toEqual([players[1].name]);
  });

  test('rejects the 201st selected player and names the limit', async () => {
    const { database, players } = await openPick({ playerCount: 201, selectedCount: 200 });
    await expect(setPlayerSelected(database, SQUAD_ID, players[200].id, true)).rejects.toThrow(
      'up to 200 players',
    );
  });

  test('replaceSelection adds a player of another squad to this one', async () => {
    const { database } = await openPick();
    await saveRecord(database, 'players', buildPlayer({ id: 'jess', name: 'Jess', squadIds: [] }));
    await replaceSelection(database, SQUAD_ID, ['jess']);
    expect(listSelectedNames(database)).toEqual(['Jess']);
  });
});

describe('getPickDetails', () => {
  const draft = buildMatch({ status: 'draft' });
  const openDraftPick = () => openPick({ matches: [draft], details: { id: draft.id } });

  test('returns the current kick-off of a draft', async () => {
    const { database } = await openDraftPick();
    const kickoff = draft.kickoff + DAY_MS;
    await saveRecord(database, 'matches', { ...draft, kickoff });
    expect(getPickDetails(database, SQUAD_ID, NOW)).toEqual({ id: draft.id, kickoff });
  });

  test('returns null once the draft has teams', async () => {
    const { database } = await openDraftPick();
    await saveRecord(database, 'matches', { ...draft, status: 'saved' });
    expect(getPickDetails(database, SQUAD_ID, NOW)).toBeNull();
  });

  test('returns null once the draft is deleted', async () => {
    const { database } = await openDraftPick();
    await deleteRecord(database, 'matches', draft.id);
    expect(getPickDetails(database, SQUAD_ID, NOW)).toBeNull();
  });

  test('returns null a day after the kick-off', async () => {
    const { database } = await openDraftPick();
    expect(getPickDetails(database, SQUAD_ID, draft.kickoff + DAY_MS)).toBeNull();
  });

  test('returns null once the fixture occurrence has a match', async () => {
    const details = { fixtureId: 'fixture-1', fixtureDate: '2027-01-14' };
    const { database } = await openPick({ matches: [buildMatch(details)], details });
    expect(getPickDetails(database, SQUAD_ID, NOW)).toBeNull();
  });
});

describe('applySignupList', () => {
  function applyText(app, text, request = {}) {
    const players = selectPlayers(app.database.getState());
    const rows = buildSignupRows(parseSignupList(text), players, SQUAD_ID);
    const { people } = buildSignupPlan(rows, {}, Infinity);
    return applySignupList(app, {
      squadId: SQUAD_ID,
      people,
      ratings: {},
      keptPlayerIds: [],
      ...request,
    });
  }

  test('selects exactly those who are in', async () => {
    const { app, database } = await openPick();
    await applyText(app, 'Marcus, Jess, Hugo maybe, Dev out');
    expect(listSelectedNames(database)).toEqual(['Jess', 'Marcus Lee']);
  });

  test('adds new players with their rating and position', async () => {
    const { app, database } = await openPick({ playerCount: 0 });
    await applyText(app, 'Hugo maybe, Jess (GK)', { ratings: { 'jess:1': 0 } });
    expect(selectPlayers(database.getState())).toMatchObject([
      { name: 'Hugo', rating: 5, position: 'outfield' },
      { name: 'Jess', rating: 0, position: 'gk' },
    ]);
  });

  test('adds nobody when the selection would exceed its limit', async () => {
    const { app, database, players } = await openPick({ playerCount: 200, tier: 'paid' });
    const keptPlayerIds = players.map(({ id }) => id);
    await expect(applyText(app, 'Jess', { keptPlayerIds })).rejects.toThrow('up to 200');
    expect(database.getState().players.size).toBe(200);
  });
});
