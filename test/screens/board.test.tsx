import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DAY_MS } from '@/domain/dates';
import { MAX_POOL_SIZE } from '@/domain/limits';
import { computeBoardLayout } from '@/screens/board/boardLayout';
import { getScrollSpeed } from '@/screens/board/useAutoScroll';
import { selectBoard } from '@/store/board';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

import { buildLevelTeams, toUnsavedBoard } from '../support/boards';
import { buildLineup, buildPlayer, buildPlayers, buildRsvp, NOW } from '../support/factories';
import { advanceTime, enterText, getRouteName, press, renderApp } from '../support/renderApp';

const MATCH_ID = 'tonight';
const buildRecords = (fields = {}) => buildLevelTeams({ id: MATCH_ID, ...fields });
const pressPlayer = (name) => press(new RegExp(`^${name}.*, rated`));
const readTotals = () =>
  ['teamA', 'teamB'].map((side) => screen.getByTestId(`total-${side}`).props.children);
const listNames = (players) => players.map(({ name }) => name);

function renderBoard(records = buildRecords()) {
  return renderApp({ ...toUnsavedBoard(records), route: 'TeamBoard' });
}

async function moveOwenToBlues() {
  await pressPlayer('Owen');
  await press('Move here: Owen Price to Blues');
}

describe('the unsaved board', () => {
  it('leads to Pick when no board exists', async () => {
    await renderApp({ route: 'TeamBoard' });
    await press('Pick players');
    expect(getRouteName()).toBe('Pick');
  });

  it('stores a swap of two tapped players', async () => {
    const { readState } = await renderBoard();
    await pressPlayer('Marcus');
    await pressPlayer('Ravi');
    expect(readTotals()).toEqual([27.5, 31.5]);
    expect(listNames(selectBoard(await readState()).match.lineup.bench)).toEqual(['Marcus Lee']);
  });

  it('undoes a move', async () => {
    await renderBoard();
    await moveOwenToBlues();
    await press('Undo');
    expect(readTotals()).toEqual([31.5, 31.5]);
  });

  it('adds a player through an empty slot', async () => {
    await renderBoard();
    await press('Add a player to Reds');
    await pressPlayer('Eli');
    expect(readTotals()).toEqual([34.5, 31.5]);
  });

  it('removes the selected player', async () => {
    await renderBoard();
    await pressPlayer('Joe');
    await press('Remove Joe Byrne from this match');
    expect(readTotals()).toEqual([27.5, 31.5]);
  });

  it('displays the current rating of a player edited since Balance', async () => {
    const records = buildRecords();
    records.players[0].rating = 7;
    await renderBoard(records);
    expect(readTotals()).toEqual([32.5, 31.5]);
  });

  it('reports that Re-balance has no other split', async () => {
    const lineup = buildLineup(buildPlayers([10, 10, 4, 0]), buildPlayers([6, 6, 6, 6]));
    await renderBoard(buildRecords({ lineup }));
    await press('Re-balance');
    expect(screen.getByText('No other split is as close as this one.')).toBeOnTheScreen();
  });

  it('saves the edited pitch and team name', async () => {
    const { readState } = await renderBoard();
    await press(/^When and where/);
    await enterText('Pitch', 'Old Rec');
    await press('Done');
    await press('Reds, 5 of 5');
    await press('Bibs', 'radio');
    await press('Save match');
    expect((await readState()).matches.get(MATCH_ID)).toMatchObject({
      pitch: 'Old Rec',
      teamAStyleId: 'bibs',
    });
  });

  it('stores one match for a double tap on Save, opens it and discards the board', async () => {
    const { readState } = await renderBoard();
    const saveButton = screen.getByRole('button', { name: 'Save match' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(500);
    const state = await readState();
    expect([state.matches.size, getRouteName(), selectBoard(state)]).toEqual([
      1,
      'MatchDetail',
      null,
    ]);
  });

  it('keeps the board and reports a failed save', async () => {
    const { services } = await renderBoard();
    services.storage.failWrites = true;
    await press('Save match');
    expect(screen.getByText(/^Couldn’t save on this device/)).toBeOnTheScreen();
    expect(readTotals()).toEqual([31.5, 31.5]);
  });
});

describe('the bench of the largest pool', () => {
  const queryBenchPlayers = () => screen.queryAllByLabelText(/, Bench$/);

  function renderFullBench() {
    const records = buildRecords();
    const bench = Array.from({ length: MAX_POOL_SIZE - 10 }, (_, index) =>
      buildPlayer({ name: `Sub ${index + 1}` }),
    );
    records.matches[0].lineup.bench = bench;
    return renderBoard(records);
  }

  it('mounts only the players near the viewport', async () => {
    await renderFullBench();
    expect(queryBenchPlayers().length).toBeGreaterThan(10);
    expect(queryBenchPlayers().length).toBeLessThan(60);
  });

  it('mounts the last player after a scroll to the end', async () => {
    await renderFullBench();
    fireEvent.scroll(screen.getByLabelText(/^When and where/), {
      nativeEvent: { contentOffset: { x: 0, y: 6500 } },
    });
    await advanceTime(100);
    expect(screen.getByLabelText(/^Sub 190,/)).toBeOnTheScreen();
  });
});

describe('dragging', () => {
  /** Drags Owen (Reds, rated 7) to the point that `getTarget` returns for the board's layout. */
  async function dragOwen(getTarget, finalState = State.END) {
    const records = buildRecords();
    await renderBoard(records);
    const { width, fontScale } = Dimensions.get('window');
    const layout = computeBoardLayout(
      records.matches[0].lineup,
      Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.lg,
      fontScale,
    );
    const toEvent = ({ x, y }) => ({ x: x + 5, y: y + 5, absoluteX: x + 5, absoluteY: y + 5 });
    const [start, end] = [layout.cells[2].frame, getTarget(layout)].map(toEvent);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('board-long-press'), [
        { state: State.BEGAN, ...start },
        { state: State.ACTIVE, ...start },
        end,
        { state: finalState, ...end },
      ]),
    );
    await advanceTime(500);
  }

  it('moves a player who is dropped on the other panel', async () => {
    await dragOwen(({ panels }) => panels.teamB);
    expect(readTotals()).toEqual([24.5, 38.5]);
  });

  it('changes nothing for a drop outside the board', async () => {
    await dragOwen(() => ({ x: 300, y: -100 }));
    expect(readTotals()).toEqual([31.5, 31.5]);
  });

  it('changes nothing when the system cancels the gesture', async () => {
    await dragOwen(({ panels }) => panels.teamB, State.CANCELLED);
    expect(readTotals()).toEqual([31.5, 31.5]);
  });

  it('treats a long press without movement as a tap', async () => {
    await dragOwen(({ cells }) => cells[2].frame);
    expect(
      screen.getByRole('button', { name: 'Owen Price, rated 7, Reds, selected' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['down at the bottom edge', 490, 100, 1],
    ['up at the top edge', 10, -100, -1],
    ['not in the middle', 250, 100, 0],
    ['not for a drag that starts at the edge', 490, 2, 0],
    ['not when leaving the edge', 470, -20, 0],
  ])('auto-scrolls %s', (_, pointerY, translationY, expectedDirection) => {
    expect(Math.sign(getScrollSpeed(pointerY, translationY, 500))).toBeCloseTo(expectedDirection);
  });
});

describe('the save warning sheet', () => {
  async function openUnevenWarning() {
    const app = await renderBoard();
    await moveOwenToBlues();
    await press('Save match');
    return app;
  }

  it('is announced on the board before Save', async () => {
    await renderBoard();
    await moveOwenToBlues();
    expect(screen.getByText('Uneven sides · 1 more to check')).toBeOnTheScreen();
  });

  it('reaches the all-good state after a fix and saves the fixed match', async () => {
    const { readState } = await openUnevenWarning();
    await press('Move Priya to Reds');
    expect(screen.getByText('5 v 5 · Dead level')).toBeOnTheScreen();
    await press('Save now');
    expect(listNames((await readState()).matches.get(MATCH_ID).lineup.teamA)).toContain(
      'Priya Shah',
    );
  });

  it('undoes a fix on the board too', async () => {
    await openUnevenWarning();
    await press('Move Priya to Reds');
    await press('Undo');
    await press('Back to teams');
    expect(readTotals()).toEqual([24.5, 38.5]);
  });

  it('opens the other match with the same kick-off', async () => {
    const records = buildRecords();
    await renderBoard({
      ...records,
      matches: [...records.matches, { ...records.matches[0], id: 'other' }],
    });
    await press('Save match');
    await press('Open that match');
    expect(getRouteName()).toBe('MatchDetail');
  });

  it('saves a past match before its score is entered', async () => {
    const { readState } = await renderBoard(buildRecords({ kickoff: NOW - DAY_MS }));
    await press('Save match');
    await press('Add the score');
    expect([(await readState()).matches.size, getRouteName()]).toEqual([1, 'MatchDetail']);
  });
});

describe('editing the teams of a saved match', () => {
  const options = { route: 'TeamBoard', params: { matchId: MATCH_ID } };

  async function swapOwenWithPriya() {
    await pressPlayer('Owen');
    await pressPlayer('Priya');
  }

  it('leaves the unsaved board unchanged', async () => {
    const { preferences } = toUnsavedBoard(buildLevelTeams());
    const { readState } = await renderApp({ ...options, records: buildRecords(), preferences });
    await swapOwenWithPriya();
    await press('Save teams');
    expect(selectBoard(await readState()).match.lineup).toEqual(preferences.board.match.lineup);
  });

  async function syncDuringEdit(remoteFields) {
    const { services, readState } = await renderApp({
      ...options,
      records: buildRecords(),
      tier: 'free',
    });
    await swapOwenWithPriya();
    const remoteMatch = services.server.getDocument('matches', MATCH_ID);
    await act(async () =>
      services.server.setDocument('matches', { ...remoteMatch, ...remoteFields, updatedAt: NOW }),
    );
    await advanceTime(100);
    return { readState };
  }

  it('keeps a score and a pitch that synced during the edit', async () => {
    const remoteFields = { scoreA: 3, scoreB: 2, status: 'played', pitch: 'Old Rec' };
    const { readState } = await syncDuringEdit(remoteFields);
    await press('Save teams');

    const match = (await readState()).matches.get(MATCH_ID);
    expect(match).toMatchObject(remoteFields);
    expect(listNames(match.lineup.teamA)).toContain('Priya Shah');
  });

  it('keeps a pitch that synced before an undo', async () => {
    const { readState } = await syncDuringEdit({ pitch: 'Old Rec' });
    await press('Undo');
    await press('Save teams');
    expect((await readState()).matches.get(MATCH_ID).pitch).toBe('Old Rec');
  });

  it('asks before discarding an edit', async () => {
    await renderApp({ ...options, records: buildRecords() });
    await swapOwenWithPriya();
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reports a missing match', async () => {
    await renderApp(options);
    expect(screen.getByText('Match not found')).toBeOnTheScreen();
  });
});

describe('late change', () => {
  const options = { route: 'LateChange', params: { matchId: MATCH_ID } };

  it('shares only the replacement', async () => {
    const { services } = await renderApp({ ...options, records: buildRecords() });
    await pressPlayer('Finn');
    await pressPlayer('Ravi');
    await press('Save and share');
    expect(services.share.shareText.mock.calls).toEqual([
      ['⚽ Team change for Thu 14 Jan, 19:00\nRavi in for Finn, Blues'],
    ]);
  });

  it('stores a removal once the uneven sides are confirmed', async () => {
    const { readState } = await renderApp({ ...options, records: buildRecords() });
    await pressPlayer('Joe');
    await press('Play one short');
    await press('Save');
    await press('Save anyway');
    expect((await readState()).matches.get(MATCH_ID).lineup.teamA).toHaveLength(4);
  });

  it('offers the whole pool under Someone else', async () => {
    await renderApp({ ...options, records: buildRecords() });
    await pressPlayer('Owen');
    await press('Someone else');
    await pressPlayer('Hana');
    expect(screen.getByText('Hana in for Owen, Reds')).toBeOnTheScreen();
  });

  it('names the picked player who replied Out', async () => {
    const rsvps = [buildRsvp({ matchId: MATCH_ID, displayName: 'Kofi', answer: 'out' })];
    await renderApp({ ...options, records: { ...buildRecords(), rsvps }, tier: 'free' });
    expect(screen.getByText('Kofi Addo replied Out')).toBeOnTheScreen();
  });
});
