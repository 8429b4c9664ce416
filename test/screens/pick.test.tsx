import { act, fireEvent, screen } from '@testing-library/react-native';

import { openSheet } from '@/components/sheetStack';
import { DAY_MS } from '@/domain/dates';
import { PlayerPickerSheet } from '@/screens/pick/PlayerPickerSheet';
import { selectBoard } from '@/store/board';
import { getSelectedPlayers } from '@/store/pick';
import { selectPlayers } from '@/store/selectors';

import {
  buildFixture,
  buildMatch,
  buildPlayer,
  buildSquad,
  NOW,
  SQUAD_ID,
} from '../support/factories';
import { buildPickPreferences } from '../support/pick';
import { advanceTime, enterText, getRouteName, press, renderApp } from '../support/renderApp';
import { buildSeason } from '../support/season';
import { createTestServices } from '../support/testServices';

function buildOptions({
  playerCount = 10,
  selectedCount = 0,
  records: extraRecords,
  ...pick
} = {}) {
  const records = { ...buildSeason({ playerCount, matchCount: 0 }), ...extraRecords };
  const preferences = buildPickPreferences(records.players.slice(0, selectedCount), pick);
  return { records, preferences };
}

const renderPick = (options?) => renderApp(buildOptions(options));

function countSides(state) {
  const { teamA, teamB, bench } = selectBoard(state).match.lineup;
  return [Math.max(teamA.length, teamB.length), Math.min(teamA.length, teamB.length), bench.length];
}

function listSelectedNames(state) {
  return getSelectedPlayers(state, SQUAD_ID).map(({ name }) => name);
}

describe('Pick', () => {
  test('first run offers sign-in to a guest', async () => {
    await renderApp();
    await press('Sign in');
    expect(getRouteName()).toBe('SignIn');
  });

  test('the count follows ticks and size', async () => {
    await renderPick();
    await press('Select all');
    await press(/^Dev Patel/, 'checkbox');
    await press('4-a-side', 'radio');
    expect(screen.getByText('9 here · 8 needed, 1 on the bench')).toBeOnTheScreen();
  });

  test('Undo restores cleared ticks', async () => {
    await renderPick({ selectedCount: 3 });
    await press('Clear');
    expect(screen.getByText(/^0 here ·/)).toBeOnTheScreen();
    await press('Undo');
    expect(screen.getByText(/^3 here ·/)).toBeOnTheScreen();
  });

  test('Balance with one ticked player names the minimum', async () => {
    await renderPick({ selectedCount: 1 });
    await press('Balance');
    expect(screen.getByText(/Tick at least two players/)).toBeOnTheScreen();
  });

  test.each([
    [/Play 4-a-side/, [4, 4, 1]],
    [/Everyone plays, 5 v 4/, [5, 4, 0]],
  ])('with too few players, %s gives the counts %j', async (option, expectedCounts) => {
    const { readState } = await renderPick({ selectedCount: 9 });
    await press('Balance');
    await press(option);
    expect(countSides(await readState())).toEqual(expectedCounts);
  });

  test('Auto-select ticks 2 x size players and opens the board', async () => {
    const { readState } = await renderPick({ playerCount: 12 });
    await press('Auto-select');
    expect(getRouteName()).toBe('TeamBoard');
    expect(listSelectedNames(await readState())).toHaveLength(10);
  });

  test('Balance on the day of a fixture picks for that fixture', async () => {
    const fixture = buildFixture();
    const { readState } = await renderPick({ selectedCount: 10, records: { fixtures: [fixture] } });
    await press('Balance');
    expect(selectBoard(await readState()).match.fixtureId).toBe(fixture.id);
  });

  test('Balance uses the match that Pick names', async () => {
    const details = { kickoff: NOW + DAY_MS };
    const { readState } = await renderPick({ selectedCount: 10, details });
    expect(screen.getByText('Picking for: Tomorrow, 18:00')).toBeOnTheScreen();
    await press('Balance');
    expect(selectBoard(await readState()).match.kickoff).toBe(details.kickoff);
  });

  test('Balance on the day of a draft completes that draft', async () => {
    const draft = buildMatch({ status: 'draft' });
    const { readState } = await renderPick({ selectedCount: 10, records: { matches: [draft] } });
    await press('Balance');
    expect(selectBoard(await readState()).match.id).toBe(draft.id);
  });

  test('a later draft that takes precedence over today’s fixture is named', async () => {
    const draft = buildMatch({ status: 'draft', kickoff: NOW + DAY_MS });
    const records = { fixtures: [buildFixture()], matches: [draft] };
    await renderPick({ records, details: { id: draft.id } });
    expect(screen.getByText('Picking for: Tomorrow, 18:00')).toBeOnTheScreen();
  });

  describe('with an unsaved board of another squad', () => {
    async function renderWithOtherBoard() {
      const squads = [buildSquad(), buildSquad({ id: 'squad-2', name: 'Sunday Sevens' })];
      const { records, preferences } = buildOptions({ selectedCount: 10, records: { squads } });
      const match = buildMatch({ squadId: 'squad-2', kickoff: NOW - 7 * DAY_MS });
      const board = { match, requestKey: '' };
      const { readState } = await renderApp({ records, preferences: { ...preferences, board } });
      return async () => selectBoard(await readState()).match.squadId;
    }

    test('the notice names its squad and kick-off', async () => {
      await renderWithOtherBoard();
      expect(screen.getByText(/Sunday Sevens · Thu 7 Jan, 18:00/)).toBeOnTheScreen();
    });

    test.each([
      ['Cancel', 'squad-2'],
      ['Discard', SQUAD_ID],
    ])('Balance and then %s leaves the board of %s', async (answer, expectedSquadId) => {
      const readBoardSquadId = await renderWithOtherBoard();
      await press('Balance');
      await press(answer);
      expect(await readBoardSquadId()).toBe(expectedSquadId);
    });
  });

  test('an unsaved board can be reopened after a restart', async () => {
    const { services } = await renderPick({ selectedCount: 10 });
    await press('Balance');
    screen.unmount();
    await renderApp({ services });
    await press(/Back to your teams/);
    expect(getRouteName()).toBe('TeamBoard');
  });

  test('a name that a search does not find can be added and is ticked', async () => {
    const { readState } = await renderPick({ playerCount: 16 });
    await press('Search squad');
    await enterText('Search squad', 'Jess');
    await press('Add “Jess”');
    await press('Add player');
    expect(listSelectedNames(await readState())).toEqual(['Jess']);
  });

  test('a player from outside the squad can be added and is ticked', async () => {
    const players = [buildPlayer(), buildPlayer({ name: 'Jess', squadIds: [] })];
    const { readState } = await renderPick({ records: { players } });
    await press('Add someone new');
    await press(/^Jess/);
    expect(listSelectedNames(await readState())).toEqual(['Jess']);
  });

  test('an empty squad takes players from the pool', async () => {
    await renderPick({ records: { squads: [buildSquad({ id: 'squad-2' })] } });
    await press('Choose from your players');
    await press(/^Dev Patel/, 'checkbox');
    await press('Done');
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test('PlayerPickerSheet omits excluded players and returns the chosen one', async () => {
    const options = buildOptions({ playerCount: 2 });
    const [excludedPlayer, otherPlayer] = options.records.players;
    await renderApp(options);
    const props = {
      title: 'Add',
      squadId: SQUAD_ID,
      excludedIds: [excludedPlayer.id],
      onSelect: jest.fn(),
    };
    await act(async () => openSheet((close) => <PlayerPickerSheet {...props} onClose={close} />));

    expect(screen.queryByRole('button', { name: /^Dev Patel/ })).toBeNull();
    await press(/^Luka Maric/);

    expect(props.onSelect).toHaveBeenCalledWith(otherPlayer);
  });
});

describe('Paste a list', () => {
  async function pasteList(readText, options = { playerCount: 0 }) {
    const services = createTestServices(buildOptions(options));
    services.clipboard.readText = typeof readText === 'string' ? async () => readText : readText;
    const result = await renderApp({ services });
    await press(/^Paste (list|names)/);
    return result;
  }

  test('a new player is rated in the preview', async () => {
    const { readState } = await pasteList('Ana, Ben');
    fireEvent(screen.getByRole('adjustable', { name: 'Rating of Ana' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await press('Add 2 and tick 2');
    expect(selectPlayers(await readState()).map(({ rating }) => rating)).toEqual([5.5, 5]);
  });

  test('ignored lines are listed', async () => {
    await pasteList('Kick-off 19:30\nAna');
    expect(screen.getByText('Kick-off 19:30')).toBeOnTheScreen();
  });

  test('a repeated name blocks confirmation until it is answered', async () => {
    const { readState } = await pasteList('Ben, Ben');
    expect(screen.getByRole('button', { name: '1 question to answer' })).toBeDisabled();
    await press('Someone else', 'radio');
    await press('Add 2 and tick 2');
    expect(listSelectedNames(await readState())).toEqual(['Ben', 'Ben 2']);
  });

  test('a first-name match can be changed to a new player', async () => {
    const { readState } = await pasteList('Dev', { playerCount: 1 });
    await press(/Listed as “Dev”/);
    await press('Someone new', 'radio');
    await press('Add 1 and tick 1');
    expect(listSelectedNames(await readState())).toEqual(['Dev']);
  });

  test('earlier ticks can be kept', async () => {
    const { readState } = await pasteList('Luka', { playerCount: 2, selectedCount: 1 });
    fireEvent(screen.getByLabelText('Keep my other ticks'), 'valueChange', true);
    await press('Tick 1 player');
    expect(listSelectedNames(await readState())).toEqual(['Dev Patel', 'Luka Maric']);
  });

  test('over the free limit, the organiser chooses who is added', async () => {
    const { readState } = await pasteList('Jess, Raf', { playerCount: 24 });
    await press(/^Raf/, 'checkbox');
    await press('Not now');
    await press(/^Jess/, 'checkbox');
    await press(/^Raf/, 'checkbox');
    await press('Add 1 and tick 1');
    expect(listSelectedNames(await readState())).toEqual(['Raf']);
  });

  test('a refused clipboard gives a text box', async () => {
    await pasteList(() => Promise.reject(new Error('NotAllowedError')));
    await enterText('The list from your chat', 'Ana\nBen');
    await press('Find the names');
    expect(screen.getByRole('button', { name: 'Add 2 and tick 2' })).toBeOnTheScreen();
  });

  test('a clipboard over the limit is refused with the limit named', async () => {
    await pasteList('Ana\n'.repeat(5001));
    expect(screen.getByText(/up to 20,000 characters/)).toBeOnTheScreen();
  });

  test('the Paste button fills the text box', async () => {
    const { services } = await pasteList('');
    services.clipboard.readText = async () => 'Ana';
    await press('Paste');
    expect(screen.getByLabelText('The list from your chat')).toHaveDisplayValue('Ana');
  });

  test('text over the limit is refused at once and kept', async () => {
    await pasteList('');
    await enterText('The list from your chat', 'a'.repeat(20_001));
    await advanceTime();
    expect(screen.getByText(/up to 20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('The list from your chat').props.value).toHaveLength(20_001);
  });

  test('ratings survive an edit of the text', async () => {
    await pasteList('Ana');
    await press('Rating of Ana: lower');
    await press('Edit text');
    await enterText('The list from your chat', 'Ben\nAna');
    await press('Find the names');
    expect(screen.getByRole('adjustable', { name: 'Rating of Ana' })).toHaveAccessibilityValue({
      text: '4.5 out of 10',
    });
  });
});
