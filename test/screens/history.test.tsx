import { act, fireEvent, screen } from '@testing-library/react-native';

import { KickoffFields } from '@/components/KickoffFields';
import { LONG_TIMEOUT_MS } from '@/components/ToastHost';
import { DAY_MS } from '@/domain/dates';
import { EMPTY_LINEUP } from '@/domain/lineup';

import { buildFixture, buildLink, buildMatch } from '../support/factories';
import { buildMatchRecords, LAST_KICKOFF, MATCH_ID } from '../support/history';
import {
  advanceTime,
  enterText,
  getRouteName,
  navigateTo,
  press,
  renderApp,
} from '../support/renderApp';
import { createSharingServices } from '../support/sharingServices';

const WEEK_MS = 7 * DAY_MS;
const PLAYED = { scoreA: 3, scoreB: 2 };
const DRAFT = { status: 'draft', lineup: EMPTY_LINEUP };
const OLD_KICKOFF = LAST_KICKOFF - 20 * WEEK_MS;

const listCardLabels = () =>
  screen
    .queryAllByRole('button', { name: /Reds v Blues/ })
    .map(({ props }) => props.accessibilityLabel);

async function openDetail(matchFields, { params, ...options } = {}) {
  const app = await renderApp({
    records: buildMatchRecords(matchFields),
    route: 'MatchDetail',
    params: { matchId: MATCH_ID, ...params },
    ...options,
  });
  return { ...app, readMatch: async () => (await app.readState()).matches.get(MATCH_ID) };
}

async function saveScore(scoreA, scoreB) {
  await enterText('Reds score', scoreA);
  await enterText('Blues score', scoreB);
  await press('Save score');
}

async function chooseOption(name) {
  await press('Match options');
  await press(name);
}

describe('Matches', () => {
  function openMatches(extraMatches = [], options = {}) {
    const records = buildMatchRecords(PLAYED);
    const [{ lineup }] = records.matches;
    records.matches.push(...extraMatches.map((fields) => buildMatch({ lineup, ...fields })));
    return renderApp({ records, route: 'Matches', ...options });
  }

  test('without matches, offers to add a past match', async () => {
    await renderApp({ route: 'Matches' });
    await press('Add a past match');
    expect(getRouteName()).toBe('PastMatch');
  });

  test('lists each state, newest first', async () => {
    await openMatches([
      { kickoff: LAST_KICKOFF - WEEK_MS, status: 'cancelled' },
      { kickoff: LAST_KICKOFF + DAY_MS },
      { kickoff: LAST_KICKOFF + WEEK_MS },
      { kickoff: LAST_KICKOFF + 2 * WEEK_MS, ...DRAFT },
    ]);
    expect(listCardLabels().map((label) => label.split('. ')[2])).toEqual([
      'No teams yet',
      'Upcoming',
      'Needs score',
      'Reds won 3–2',
      'Called off',
    ]);
  });

  test('the Needs score filter survives opening a match', async () => {
    await openMatches([{ kickoff: LAST_KICKOFF + DAY_MS }]);
    await press('Needs score · 1', 'checkbox');
    await press(/^Fri 8 Jan/);
    await press('Back');
    expect(listCardLabels()).toEqual([expect.stringMatching(/^Fri 8 Jan/)]);
  });

  test('the Needs score filter lists a draft whose game has ended', async () => {
    await openMatches([{ kickoff: LAST_KICKOFF + DAY_MS, ...DRAFT }, DRAFT]);
    await press('Needs score · 1', 'checkbox');
    expect(listCardLabels()).toEqual([expect.stringMatching(/^Fri 8 Jan/)]);
  });

  test('a search does not outlive its field when the last match is deleted', async () => {
    await openMatches();
    await press('Search matches');
    await enterText('Player, team or pitch', 'Wembley');
    await navigateTo('MatchDetail', { matchId: MATCH_ID });
    await chooseOption(/Delete match/);
    await press('Undo');
    expect(listCardLabels()).toHaveLength(1);
  });

  test('a match of a deleted squad is listed only under all squads', async () => {
    await openMatches([{ squadId: 'deleted-squad' }]);
    expect(listCardLabels()).toHaveLength(1);
    await press('Showing: Thursday Fives');
    await press(/All squads/, 'radio');
    expect(listCardLabels()).toContainEqual(expect.stringContaining('Deleted squad'));
  });

  test('the free tier counts old matches without listing them', async () => {
    await openMatches([{ kickoff: OLD_KICKOFF }, { kickoff: OLD_KICKOFF - WEEK_MS }]);
    expect(listCardLabels()).toHaveLength(1);
    expect(screen.getByText('2 older matches hidden')).toBeOnTheScreen();
  });

  test('the links of hidden matches can be revoked without the others', async () => {
    const records = buildMatchRecords(PLAYED);
    records.matches.push(buildMatch({ ...DRAFT, id: 'hidden', kickoff: OLD_KICKOFF }));
    const links = [MATCH_ID, 'hidden'].map((id) => buildLink({ id }));
    const services = createSharingServices({ records: { ...records, links } });
    await renderApp({ services, route: 'Matches' });
    await press('Turn off 1 old link');
    await press('Turn off');
    expect(services.server.listDocuments('links', 'account-1')).toMatchObject([{ id: MATCH_ID }]);
  });

  test('the paid tier lists old matches', async () => {
    await openMatches([{ kickoff: OLD_KICKOFF }], { tier: 'paid' });
    expect(listCardLabels()).toHaveLength(2);
  });

  test('the export holds only the listed matches', async () => {
    const { services } = await openMatches([
      { pitch: 'The Cage' },
      { pitch: 'The Cage', kickoff: OLD_KICKOFF },
    ]);
    await press('Search matches');
    await enterText('Player, team or pitch', 'cage');
    await press('Export as CSV');
    const [{ content }] = services.share.shareTextFile.mock.lastCall;
    expect(content.match(/^20[\d-]+/gm)).toEqual(['2027-01-14']);
  });
});

describe('Match Detail', () => {
  test('shows current names with the stored ratings and totals', async () => {
    const records = buildMatchRecords(PLAYED);
    Object.assign(records.players[2], { name: 'Marcus Hart', rating: 1 });
    await openDetail({}, { records });
    expect(screen.getByRole('button', { name: 'Marcus Hart, rated 9' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Reds total 31.5')).toBeOnTheScreen();
  });

  test('shows a deleted player under the stored name', async () => {
    await openDetail({}, { records: { ...buildMatchRecords(PLAYED), players: [] } });
    expect(screen.getByText('Marcus Lee')).toBeOnTheScreen();
  });

  test('a match hidden by the free tier does not open', async () => {
    await openDetail({ kickoff: OLD_KICKOFF }, { params: { action: 'score' } });
    expect(screen.getByText('This match is hidden')).toBeOnTheScreen();
    expect(screen.queryByText('Final score')).toBeNull();
  });

  test('an unknown id shows the missing-record screen', async () => {
    await openDetail({}, { params: { matchId: 'unknown' } });
    expect(screen.getByText('Match not found')).toBeOnTheScreen();
  });

  test('one press shares the team sheet', async () => {
    const { services } = await openDetail({});
    await press('Share team sheet');
    expect(services.share.shareText).toHaveBeenCalledWith(expect.stringContaining('Dev Patel'));
  });

  test('the score action opens score entry', async () => {
    const { readMatch } = await openDetail({}, { params: { action: 'score' } });
    await saveScore('4', '0');
    expect(await readMatch()).toMatchObject({ scoreA: 4, scoreB: 0, status: 'played' });
  });

  test('a score of 100 is rejected and the input is kept', async () => {
    const { readMatch } = await openDetail({}, { params: { action: 'score' } });
    await saveScore('100', '0');
    expect(screen.getByRole('alert')).toHaveTextContent(/0 to 99/);
    expect(screen.getByLabelText('Reds score')).toHaveDisplayValue('100');
    expect((await readMatch()).scoreA).toBeNull();
  });

  test('the score sheet keeps its input behind a warning', async () => {
    await openDetail({}, { params: { action: 'score' } });
    await saveScore('33', '2');
    await press('Edit the score');
    expect(screen.getByLabelText('Reds score')).toHaveDisplayValue('33');
  });

  test('a date fix from the warning is saved together with the score', async () => {
    const kickoff = LAST_KICKOFF + 2 * WEEK_MS;
    const { readMatch } = await openDetail({ kickoff }, { params: { action: 'score' } });
    await saveScore('3', '2');
    await press('Change to today');
    await press('Save now');
    expect(await readMatch()).toMatchObject({ ...PLAYED, kickoff: kickoff - WEEK_MS });
  });

  test('a failed write keeps the score sheet open', async () => {
    const { services } = await openDetail({}, { params: { action: 'score' } });
    services.storage.failWrites = true;
    await saveScore('3', '2');
    expect(
      screen.getByText(/Couldn’t save on this device/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Reds score')).toHaveDisplayValue('3');
  });

  test('clearing the score can be undone', async () => {
    const { readMatch } = await openDetail(PLAYED, { params: { action: 'score' } });
    await press('Clear score');
    expect((await readMatch()).scoreA).toBeNull();
    await press('Undo');
    expect(await readMatch()).toMatchObject({ ...PLAYED, status: 'played' });
  });

  test('the pitch can be edited', async () => {
    const { readMatch } = await openDetail(PLAYED);
    await chooseOption(/Edit date/);
    await enterText('Pitch', ' The  Cage ');
    await press('Save');
    expect(await readMatch()).toMatchObject({ pitch: 'The Cage', kickoff: LAST_KICKOFF });
  });

  test('a called-off match can be reinstated', async () => {
    const { readMatch } = await openDetail(PLAYED);
    await chooseOption(/Call off/);
    expect((await readMatch()).status).toBe('cancelled');
    await press('Reinstate');
    expect((await readMatch()).status).toBe('played');
  });

  test('a deletion is written when its toast expires', async () => {
    const { readMatch } = await openDetail(PLAYED);
    await chooseOption(/Delete match/);
    await advanceTime(LONG_TIMEOUT_MS);
    expect(await readMatch()).toBeUndefined();
  });

  test('Undo cancels a deletion', async () => {
    await openDetail(PLAYED);
    await chooseOption(/Delete match/);
    await press('Undo');
    await advanceTime(LONG_TIMEOUT_MS);
    await navigateTo('Matches');
    expect(listCardLabels()).toHaveLength(1);
  });

  test('picking the players again opens Pick', async () => {
    await openDetail(PLAYED);
    await press(/Pick these players again/);
    expect(getRouteName()).toBe('Pick');
    expect(screen.getByText('11 players ticked')).toBeOnTheScreen();
  });

  test('adding the score of a draft that moved into the past asks for its teams', async () => {
    const { readMatch } = await openDetail({ ...DRAFT, kickoff: LAST_KICKOFF + WEEK_MS });
    await chooseOption(/Edit date/);
    await act(async () => screen.UNSAFE_getByType(KickoffFields).props.onChange(LAST_KICKOFF));
    await press('Save');
    await press('Add the score');
    expect(getRouteName()).toBe('PastMatch');
    expect(await readMatch()).toMatchObject({ status: 'draft', kickoff: LAST_KICKOFF });
  });

  test('an upcoming draft leads to Pick', async () => {
    await openDetail({ ...DRAFT, kickoff: LAST_KICKOFF + WEEK_MS });
    await press('Pick teams');
    expect(getRouteName()).toBe('Pick');
  });
});

describe('Past match', () => {
  async function openForm({ params, matchFields = PLAYED, records = {} } = {}) {
    const { readState } = await renderApp({
      records: { ...buildMatchRecords(matchFields), ...records },
      route: 'PastMatch',
      params,
    });
    return async () =>
      [...(await readState()).matches.values()].filter(({ id }) => id !== MATCH_ID);
  }

  async function enterResult() {
    await press('Same as before');
    await press('Add a goal for Reds');
  }

  test('saves consecutive weeks with the pitch and time of the last match', async () => {
    const readNewMatches = await openForm();
    await enterResult();
    await press('Save and add another');
    await enterResult();
    await press('Save');
    const expected = { pitch: 'Riverside 3G', scoreA: 1, scoreB: 0, size: 5, status: 'played' };
    expect(await readNewMatches()).toMatchObject([
      { ...expected, kickoff: LAST_KICKOFF - WEEK_MS },
      { ...expected, kickoff: LAST_KICKOFF - 2 * WEEK_MS },
    ]);
    expect(getRouteName()).not.toBe('PastMatch');
  });

  test('one press moves a player to the other side', async () => {
    await openForm();
    await press('Dev Patel on Reds', 'checkbox');
    await press('Dev Patel on Blues', 'checkbox');
    expect(screen.getByText('0 v 1')).toBeOnTheScreen();
  });

  test('an empty side is rejected', async () => {
    await openForm();
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Put at least one player on each side.');
  });

  test('fixture parameters prefill that occurrence', async () => {
    const fixture = buildFixture({ kickoffTime: '20:00' });
    const readNewMatches = await openForm({
      records: { fixtures: [fixture] },
      params: { fixtureId: fixture.id, fixtureDate: '2026-12-17' },
    });
    await enterResult();
    await press('Save');
    expect(await readNewMatches()).toMatchObject([
      { fixtureId: fixture.id, pitch: fixture.pitch, kickoff: Date.UTC(2026, 11, 17, 20) },
    ]);
  });

  test('a past draft is completed under its own id', async () => {
    const records = buildMatchRecords(PLAYED);
    records.matches.push(buildMatch({ ...DRAFT, id: 'draft', kickoff: LAST_KICKOFF + DAY_MS }));
    const { readState } = await openDetail({}, { records, params: { matchId: 'draft' } });
    await press('Add teams and score');
    await enterResult();
    await press('Save');
    const { matches } = await readState();
    expect([matches.size, matches.get('draft').status]).toEqual([2, 'played']);
  });

  test('a date outside the free history is reported before and after saving', async () => {
    await openForm({ matchFields: { ...PLAYED, kickoff: OLD_KICKOFF } });
    for (let count = 0; count < 13; count++) {
      fireEvent.press(screen.getByLabelText('A week earlier'));
    }
    await enterResult();
    expect(screen.getByText(/you won’t see it in Matches/)).toBeOnTheScreen();
    await press('Save');
    expect(screen.getByText(/hidden on the free plan/)).toBeOnTheScreen();
  });

  test('leaving with input asks first', async () => {
    await openForm();
    await press('Dev Patel on Reds', 'checkbox');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
