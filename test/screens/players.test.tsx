import { screen } from '@testing-library/react-native';

import { selectPlayers, selectSquadPlayers } from '@/store/selectors';

import { buildFixture, buildPlayer, buildSquad, SQUAD_ID } from '../support/factories';
import { enterText, getRouteName, navigateTo, press, renderApp } from '../support/renderApp';
import { buildSeason } from '../support/season';

async function renderPool({
  playerCount = 4,
  route = 'Players',
  editedIndex = -1,
  ...options
} = {}) {
  const records = { ...buildSeason({ playerCount, matchCount: 0 }), ...options.records };
  const result = await renderApp({ ...options, records, route });
  const playerId = records.players[editedIndex]?.id;
  if (playerId) {
    await navigateTo('PlayerDetail', { playerId });
    await navigateTo('PlayerEditor', { playerId });
  }
  return { ...result, playerId };
}

const listRows = () => screen.getAllByRole('button', { name: /No games yet/ });

describe('Players', () => {
  test('search ignores case and accents', async () => {
    await renderPool({ playerCount: 15 });
    await enterText('Search players', 'ZOE');
    expect(listRows()).toEqual([screen.getByRole('button', { name: /Zoë Baker/ })]);
  });

  test('an empty pool offers the editor', async () => {
    await renderApp({ route: 'Players' });
    await press('Add a player');
    expect(getRouteName()).toBe('PlayerEditor');
  });

  test('a search without results shows the empty state', async () => {
    await renderPool();
    await enterText('Search players', 'xavier');
    expect(screen.getByText('Nobody by that name')).toBeOnTheScreen();
  });

  test('sorting by rating lists the highest-rated player first', async () => {
    await renderPool();
    await press('Rating', 'radio');
    expect(listRows()[0]).toHaveTextContent(/Marcus Lee/);
  });

  test('a player in no squad is listed and opens Player Detail', async () => {
    await renderPool({ records: { players: [buildPlayer({ name: 'Jess', squadIds: [] })] } });
    await press(/No squad/);
    expect(getRouteName()).toBe('PlayerDetail');
  });
});

describe('Player editor', () => {
  test('"Save and add another" stores the player and clears the form', async () => {
    const { readState } = await renderApp({ route: 'PlayerEditor' });
    await enterText('Name', '  Jess   Moore ');
    await press('Rating: raise');
    await press('Goalkeeper', 'radio');
    await press('Save and add another');

    const state = await readState();
    expect(selectPlayers(state)).toMatchObject([
      { name: 'Jess Moore', rating: 5.5, position: 'gk', squadIds: [...state.squads.keys()] },
    ]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('a 41-character name shows the limit', async () => {
    await renderApp({ route: 'PlayerEditor' });
    await enterText('Name', 'a'.repeat(41));
    expect(screen.getByText('A name can be up to 40 characters.')).toBeOnTheScreen();
  });

  test('an existing name is added only after confirmation', async () => {
    const { readState } = await renderPool({ route: 'PlayerEditor' });
    await enterText('Name', 'dev  patel');
    expect(screen.getByText('You already have a player called Dev Patel.')).toBeOnTheScreen();
    await press('Save');
    expect((await readState()).players.size).toBe(4);
    await press('Keep both');
    expect((await readState()).players.size).toBe(5);
  });

  test('"Save and add another" blocks the 26th player and keeps the input', async () => {
    await renderPool({ playerCount: 24, route: 'PlayerEditor' });
    for (const name of ['Jess', 'Raf']) {
      await enterText('Name', name);
      await press('Save and add another');
    }
    await press('Not now');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Raf');
  });

  test('a failed write is reported and keeps the input', async () => {
    const { services } = await renderPool({ route: 'PlayerEditor' });
    await enterText('Name', 'Jess');
    services.storage.failWrites = true;
    await press('Save');
    expect(screen.getByText(/Couldn’t save on this device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jess');
  });

  test('leaving with changes asks first', async () => {
    await renderApp({ route: 'PlayerEditor' });
    await enterText('Name', 'Jess');
    await press('Back');
    await press('Keep editing');
    expect(getRouteName()).toBe('PlayerEditor');
  });

  test('an edit stores the changed fields', async () => {
    const { readState, playerId } = await renderPool({ editedIndex: 0 });
    await press('Rating: lower');
    await press('Thursday Fives', 'checkbox');
    await press('Save');
    const player = (await readState()).players.get(playerId);
    expect(player).toMatchObject({ name: 'Dev Patel', rating: 5.5, squadIds: [] });
  });

  test('deleting an edited player also closes Player Detail', async () => {
    const { readState, playerId } = await renderPool({ editedIndex: 0 });
    await press('Rating: lower');
    await press('Delete player');
    await press('Delete');
    expect(getRouteName()).toBe('Players');
    expect((await readState()).players.has(playerId)).toBe(false);
  });

  test('a read-only player has no form and can be deleted', async () => {
    const { readState } = await renderPool({ playerCount: 26, editedIndex: 25, tier: 'free' });
    expect(screen.queryByLabelText('Name')).toBeNull();
    await press('Delete player');
    await press('Delete');
    expect((await readState()).players.size).toBe(25);
  });
});

describe('Squads', () => {
  test('the only squad has no delete button', async () => {
    await renderPool({ route: 'Squads' });
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('a squad is added under an unused name', async () => {
    const { readState } = await renderPool({ route: 'Squads' });
    await press('Add a squad');
    await enterText('Squad name', 'thursday fives');
    expect(screen.getByText('You already have a squad with this name.')).toBeOnTheScreen();
    await enterText('Squad name', 'Sunday Sevens');
    await press('Add squad');
    expect((await readState()).squads.size).toBe(2);
  });

  test('a squad is renamed', async () => {
    await renderPool({ route: 'Squads' });
    await press('Rename Thursday Fives');
    await enterText('Squad name', 'Work');
    await press('Save');
    expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
  });

  test('the bench policy is stored', async () => {
    const { readState } = await renderPool({ route: 'Squads' });
    await press(/^Bench of/);
    await press(/Most games sit out/, 'radio');
    expect((await readState()).squads.get(SQUAD_ID).benchPolicy).toBe('mostGames');
  });

  test('unticking a member removes them from the squad', async () => {
    const { readState } = await renderPool({ route: 'Squads' });
    await press('Players in Thursday Fives');
    await press(/^Dev Patel/, 'checkbox');
    expect(selectSquadPlayers(await readState(), SQUAD_ID)).toHaveLength(3);
  });

  test('the delete confirmation names the fixtures that go too', async () => {
    const squads = [buildSquad(), buildSquad({ id: 'squad-2', name: 'Work' })];
    const records = { squads, fixtures: [buildFixture()] };
    const { readState } = await renderPool({ route: 'Squads', records });
    await press('Delete Thursday Fives');
    expect(screen.getByText(/1 fixture will be deleted/)).toBeOnTheScreen();
    await press('Delete squad');
    expect([...(await readState()).squads.keys()]).toEqual(['squad-2']);
  });
});
