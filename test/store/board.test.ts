import { DAY_MS } from '@/domain/dates';
import { listLineupPlayers } from '@/domain/lineup';
import {
  resolveBoardMatch,
  saveBoardMatch,
  selectBoard,
  startBoard,
  updateBoard,
} from '@/store/board';
import { beginDeletion } from '@/store/deletion';
import { deleteRecord, updateRecord } from '@/store/recordActions';
import { findWarningsForSave } from '@/store/saveWarnings';

import { buildLevelTeams } from '../support/boards';
import {
  buildLineup,
  buildMatch,
  buildPlayers,
  buildRsvp,
  buildSquad,
  NOW,
  SQUAD_ID,
} from '../support/factories';
import { openTestApp } from '../support/openTestApp';

const players = buildPlayers(Array(9).fill(5));
const playerIds = players.map(({ id }) => id);
const lastWeek = { kickoff: NOW - 7 * DAY_MS, scoreA: 1, scoreB: 0 };
const draft = buildMatch({ status: 'draft', pitch: 'Draft Park', fixtureId: 'fixture-1' });

function openSquad(records = {}) {
  return openTestApp({ records: { squads: [buildSquad()], players, ...records } });
}

async function balance(app, request = {}) {
  await startBoard(app, { squadId: SQUAD_ID, playerIds, size: 4, ...request });
  return selectBoard(app.database.getState()).match;
}

async function balanceForDraft() {
  const app = await openSquad({ matches: [draft] });
  return { app, match: await balance(app, { details: { id: draft.id } }) };
}

describe('startBoard', () => {
  it('stores a board that survives a restart', async () => {
    const app = await openSquad();
    const match = await balance(app);
    const restarted = await openTestApp({ services: app.services });
    expect(selectBoard(restarted.database.getState()).match).toEqual(match);
  });

  it('ignores repeated and unknown player ids', async () => {
    const { lineup } = await balance(await openSquad(), {
      playerIds: [...playerIds, playerIds[0], 'unknown'],
    });
    expect(listLineupPlayers(lineup)).toHaveLength(9);
  });

  it('takes the pitch and teams from the previous match', async () => {
    const fields = { pitch: 'Old Rec', teamAStyleId: 'bibs', teamBStyleId: 'shirts' };
    expect(
      await balance(await openSquad({ matches: [buildMatch({ ...lastWeek, ...fields })] })),
    ).toMatchObject(fields);
  });

  it('applies the squad’s bench policy to its game counts', async () => {
    const app = await openSquad({
      squads: [buildSquad({ benchPolicy: 'mostGames' })],
      matches: [buildMatch({ ...lastWeek, lineup: buildLineup([players[3]], []) })],
    });
    expect((await balance(app)).lineup.bench).toMatchObject([{ id: playerIds[3] }]);
  });

  it('avoids the split on the board and that of the previous match', async () => {
    const [first, second, third, fourth] = players;
    const app = await openSquad({
      matches: [buildMatch({ ...lastWeek, lineup: buildLineup([first, second], [third, fourth]) })],
    });
    const partnerIds = [];
    while (partnerIds.length < 10) {
      const { teamA, teamB } = (await balance(app, { playerIds: playerIds.slice(0, 4) })).lineup;
      const side = teamA.some(({ id }) => id === first.id) ? teamA : teamB;
      const partner = side.find(({ id }) => id !== first.id);
      expect([second.id, partnerIds.at(-1)]).not.toContain(partner.id);
      partnerIds.push(partner.id);
    }
  });

  it('keeps an edited pitch when balancing again', async () => {
    const app = await openSquad();
    await updateBoard(app.database, { ...(await balance(app)), pitch: 'Typed Park' });
    expect((await balance(app)).pitch).toBe('Typed Park');
  });

  it('replaces the kick-off of a board from an earlier day', async () => {
    const app = await openSquad();
    await balance(app);
    app.services.clock.now += DAY_MS;
    expect((await balance(app)).kickoff).toBe(NOW + DAY_MS);
  });

  it('prefers the stored draft to outdated details', async () => {
    const match = await balance(await openSquad({ matches: [draft] }), {
      details: { id: draft.id, pitch: 'Outdated' },
    });
    expect(match).toMatchObject({ id: draft.id, pitch: 'Draft Park', fixtureId: 'fixture-1' });
  });

  it('starts a new match when the previous board was saved but not discarded', async () => {
    const app = await openSquad();
    const savedId = await saveBoardMatch(app.database, await balance(app));
    expect((await balance(app)).id).not.toBe(savedId);
  });
});

describe('resolveBoardMatch', () => {
  const editDraft = (app, fields) => updateRecord(app.database, 'matches', draft.id, () => fields);

  function resolveMatch(app) {
    const state = app.database.getState();
    return resolveBoardMatch(selectBoard(state), state.players, state.matches.get(draft.id));
  }

  it('merges an edit of the draft with an earlier edit of the board', async () => {
    const { app, match } = await balanceForDraft();
    await updateBoard(app.database, { ...match, pitch: 'Typed Park' });
    await editDraft(app, { kickoff: NOW + DAY_MS });
    expect(resolveMatch(app)).toMatchObject({ kickoff: NOW + DAY_MS, pitch: 'Typed Park' });
  });

  it('prefers an edit of the board to an earlier edit of the draft', async () => {
    const { app, match } = await balanceForDraft();
    await editDraft(app, { pitch: 'Old Rec' });
    await updateBoard(app.database, { ...match, pitch: 'Typed Park' });
    expect(resolveMatch(app).pitch).toBe('Typed Park');
  });
});

describe('saveBoardMatch', () => {
  const listMatches = (app) => [...app.database.getState().matches.values()];

  it('stores one match for two concurrent calls', async () => {
    const app = await openSquad();
    const match = await balance(app);
    await Promise.all([saveBoardMatch(app.database, match), saveBoardMatch(app.database, match)]);
    expect(listMatches(app)).toMatchObject([match]);
  });

  it('completes a draft under its id', async () => {
    const { app, match } = await balanceForDraft();
    await saveBoardMatch(app.database, match);
    expect(listMatches(app)).toMatchObject([
      { id: draft.id, status: 'saved', lineup: match.lineup },
    ]);
  });

  it('stores a new match when the draft was deleted', async () => {
    const { app, match } = await balanceForDraft();
    await deleteRecord(app.database, 'matches', draft.id);
    const id = await saveBoardMatch(app.database, match);
    expect(listMatches(app)).toMatchObject([{ id, lineup: match.lineup }]);
  });

  it('stores a new match while the deletion of the draft can be undone', async () => {
    const { app, match } = await balanceForDraft();
    const deletion = beginDeletion(app.database, ['matches'], draft.id);
    const id = await saveBoardMatch(app.database, match);
    await deletion.commit();
    expect(listMatches(app)).toMatchObject([{ id, lineup: match.lineup }]);
  });

  it('keeps a score that the match received meanwhile', async () => {
    const { app, match } = await balanceForDraft();
    const result = { scoreA: 3, scoreB: 2, status: 'played' };
    await updateRecord(app.database, 'matches', draft.id, () => result);
    await saveBoardMatch(app.database, match);
    expect(listMatches(app)).toMatchObject([result]);
  });
});

it('findWarningsForSave reports a picked player who replied Out to the draft', async () => {
  const records = buildLevelTeams({ id: draft.id });
  const rsvps = [buildRsvp({ matchId: draft.id, displayName: 'owen', answer: 'out' })];
  const { database } = await openTestApp({
    tier: 'free',
    records: { ...records, matches: [draft], rsvps },
  });
  expect(findWarningsForSave(database.getState(), records.matches[0], NOW)).toMatchObject([
    { title: 'Owen can’t make it' },
  ]);
});
