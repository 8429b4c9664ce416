import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LONG_TIMEOUT_MS } from '@/components/ToastHost';
import { navigationRef } from '@/navigation/navigationRef';

import { buildLineup, buildMatch, buildPlayers, buildSquad } from '../support/factories';
import {
  advanceTime,
  enterText,
  getRouteName,
  navigateTo,
  press,
  renderApp,
} from '../support/renderApp';
import { buildFixtureMatch, FIXTURE, parseLocalTime } from '../support/schedules';
import { createTestServices } from '../support/testServices';

const players = buildPlayers([5, 5, 5, 5, 5, 5, 5, 5, 5, 5]);
const match = buildFixtureMatch({ lineup: buildLineup(players.slice(0, 5), players.slice(5)) });
const NOON = parseLocalTime('2027-01-14 12:00');
const AFTER_TIME = parseLocalTime('2027-01-14 20:30');
const EDITOR = { route: 'FixtureEditor', params: { fixtureId: FIXTURE.id } };

async function renderFixtures({ records, route, params, permission, launchJob, ...options } = {}) {
  const services = createTestServices({
    records: { squads: [buildSquad()], players, fixtures: [FIXTURE], ...records },
    now: NOON,
    ...options,
  });
  if (permission) services.pushGateway.permission = permission;
  if (launchJob) services.pushGateway.tapJob(launchJob);
  const { readState } = await renderApp({ services, route, params });
  const readFixtures = async () => [...(await readState()).fixtures.values()];
  return { services, pushGateway: services.pushGateway, readState, readFixtures };
}

async function enableEmail() {
  fireEvent(screen.getByLabelText('Email me too'), 'valueChange', true);
  await advanceTime(100);
}

async function selectKickoffTime(time) {
  const date = new Date(`2027-01-14T${time}`);
  if (Platform.OS === 'ios') {
    return fireEvent(screen.getByLabelText('Kick-off'), 'valueChange', {}, date);
  }
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementationOnce(({ onValueChange }) => onValueChange({}, date));
  await press(/^Kick-off/);
}

describe('fixture editor', () => {
  test('saves every field of a new fixture', async () => {
    const { readFixtures } = await renderFixtures({ records: { fixtures: [] }, tier: 'free' });
    await press(/Play every week/);
    await press('Sunday', 'radio');
    await selectKickoffTime('10:30');
    await enterText('Pitch', '  Sports\u00A0hall ');
    await press('7-a-side', 'radio');
    await press('First team: Reds');
    await press(/Bibs/, 'radio');
    await press(/1 hour before/);
    await press('1 day before', 'radio');
    await enableEmail();
    await press('Save fixture');
    expect(await readFixtures()).toMatchObject([
      {
        weekday: 0,
        kickoffTime: '10:30',
        pitch: 'Sports hall',
        size: 7,
        teamAStyleId: 'bibs',
        reminderMinutes: 1440,
        emailReminders: true,
      },
    ]);
  });

  test('names the pitch limit and keeps the input', async () => {
    const { readFixtures } = await renderFixtures(EDITOR);
    await enterText('Pitch', 'x'.repeat(81));
    await press('Save fixture');
    expect(screen.getByText('The pitch can be up to 80 characters.')).toBeVisible();
    expect(screen.getByLabelText('Pitch')).toHaveDisplayValue('x'.repeat(81));
    expect(await readFixtures()).toEqual([FIXTURE]);
  });

  test('names a duplicate and stays open', async () => {
    await renderFixtures({ route: 'FixtureEditor' });
    await enterText('Pitch', FIXTURE.pitch);
    await press('Save fixture');
    expect(screen.getByText(/already has a fixture on Thursdays, 19:00/)).toBeVisible();
    expect(getRouteName()).toBe('FixtureEditor');
  });

  test('stays open and reports a failed storage write', async () => {
    const { services } = await renderFixtures(EDITOR);
    services.storage.multiSet = () => Promise.reject(new Error('Full'));
    await press('Save fixture');
    expect(screen.getByText(/Couldn’t save on this device/)).toBeVisible();
    expect(getRouteName()).toBe('FixtureEditor');
  });

  async function editSizeWhilePitchSyncs() {
    const { services, readFixtures } = await renderFixtures({ ...EDITOR, tier: 'free' });
    await press('7-a-side', 'radio');
    const [fixture] = await readFixtures();
    services.server.setDocument('fixtures', { ...fixture, pitch: 'Hall', updatedAt: NOON - 1 });
    await advanceTime(100);
    return { readFixtures };
  }

  test('keeps a field that synced while another one was edited', async () => {
    const { readFixtures } = await editSizeWhilePitchSyncs();
    await press('Save fixture');
    expect(await readFixtures()).toMatchObject([{ size: 7, pitch: 'Hall' }]);
  });

  test('asks before discarding a change that preceded a sync', async () => {
    await editSizeWhilePitchSyncs();
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('asks before discarding a change', async () => {
    await renderFixtures(EDITOR);
    await press('Monday', 'radio');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('asks a guest to sign in for email reminders', async () => {
    await renderFixtures(EDITOR);
    await enableEmail();
    expect(screen.getByText('Sign in to get email reminders')).toBeVisible();
  });

  test('asks for verification when the address is unverified', async () => {
    await renderFixtures({ ...EDITOR, tier: 'free', emailVerified: false });
    await enableEmail();
    expect(screen.getByText(/To get email reminders, open the link/)).toBeVisible();
  });

  test('writes the deletion when its toast expires', async () => {
    const { readFixtures } = await renderFixtures(EDITOR);
    await press('Delete fixture');
    await advanceTime(LONG_TIMEOUT_MS);
    expect(await readFixtures()).toEqual([]);
  });

  test('Undo restores a deleted fixture', async () => {
    await renderFixtures(EDITOR);
    await press('Delete fixture');
    await press('Undo');
    expect(screen.getByText('Tonight, 19:00')).toBeVisible();
  });

  test('reports an unknown fixture id', async () => {
    await renderFixtures({ route: 'FixtureEditor', params: { fixtureId: 'unknown' } });
    expect(screen.getByText('Fixture not found')).toBeVisible();
  });
});

describe('fixture list', () => {
  const route = 'Fixtures';

  test('opens the editor from its empty state', async () => {
    await renderFixtures({ route, records: { fixtures: [] } });
    await press('Add a fixture');
    expect(getRouteName()).toBe('FixtureEditor');
  });

  test('skips a week and restores it', async () => {
    const { readFixtures } = await renderFixtures({ route });
    await press('Thu 21 Jan: On');
    expect(await readFixtures()).toMatchObject([{ skippedDates: ['2027-01-21'] }]);
    await press('Thu 21 Jan: Skipped');
    expect(await readFixtures()).toMatchObject([{ skippedDates: [] }]);
  });

  test('schedules reminders once notifications are turned on', async () => {
    const { pushGateway } = await renderFixtures({ route, permission: 'undetermined' });
    await press('Turn on notifications');
    expect(pushGateway.scheduledJobs.size).toBeGreaterThan(0);
  });

  test('opens the system settings when permission is denied', async () => {
    const { pushGateway } = await renderFixtures({ route, permission: 'denied' });
    await press('Open settings');
    expect(pushGateway.calls).toEqual([{ method: 'openSettings', argument: 'notifications' }]);
  });

  test('offers exact alarms only on Android', async () => {
    const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    await renderFixtures({ route });
    expect(screen.queryByText('Allow alarms') !== null).toBe(Platform.OS === 'android');
    versionSpy.mockRestore();
  });
});

describe('next fixture card', () => {
  test('Pick Team applies the size and shows the game being picked', async () => {
    await renderFixtures({ records: { fixtures: [{ ...FIXTURE, size: 7 }] } });
    await press('Pick Team');
    expect(screen.getByRole('radio', { name: '7-a-side' })).toBeChecked();
    expect(screen.getByText('Picking for tonight, 19:00')).toBeVisible();
  });

  test('the menu does not offer to stop picking on the day of the game', async () => {
    await renderFixtures();
    await press('Pick Team');
    await press(/Picking for tonight/);
    expect(screen.getByText('Skip this week')).toBeOnTheScreen();
    expect(screen.queryByText('Stop picking for this game')).toBeNull();
  });

  test('the menu reverts Pick Team for a later day', async () => {
    await renderFixtures({ records: { fixtures: [{ ...FIXTURE, weekday: 5 }] } });
    await press('Pick Team');
    await press(/Picking for tomorrow/);
    await press('Stop picking for this game');
    expect(screen.getByRole('button', { name: 'Pick Team' })).toBeVisible();
  });

  test('opens the match of the week when it has teams', async () => {
    await renderFixtures({ records: { matches: [match] } });
    await press('See teams');
    expect(navigationRef.getCurrentRoute().params).toEqual({ matchId: match.id });
  });

  test('skipping the week shows the next one, and Undo reverts it', async () => {
    await renderFixtures();
    await press(/Tonight, 19:00/);
    await press(/Skip this week/);
    expect(screen.getByText('Thu 21 Jan, 19:00')).toBeVisible();
    await press('Undo');
    expect(screen.getByText('Tonight, 19:00')).toBeVisible();
  });

  test('picking without Pick Team saves the match of today’s fixture', async () => {
    const { readState } = await renderFixtures();
    await press('Auto-select');
    await press('Save match');
    expect([...(await readState()).matches.values()]).toMatchObject([
      { fixtureId: FIXTURE.id, fixtureDate: '2027-01-14', kickoff: match.kickoff },
    ]);
  });
});

describe('notifications', () => {
  const job = { matchId: 'fixture-1_2027-01-14', fixtureId: FIXTURE.id, fixtureDate: '2027-01-14' };

  test('a tap on the first reminder returns to Pick and prefills it', async () => {
    const { pushGateway } = await renderFixtures({ route: 'Fixtures' });
    await act(async () => pushGateway.tapJob(pushGateway.fireJob()));
    expect(await screen.findByText('Picking for tonight, 19:00')).toBeVisible();
  });

  test('a launch from the score reminder opens score entry for a match saved since', async () => {
    await renderFixtures({
      records: { matches: [match] },
      now: AFTER_TIME,
      launchJob: { ...job, kind: 'after' },
    });
    expect(await screen.findByRole('button', { name: 'Save score' })).toBeVisible();
  });

  test('a launch from the score reminder without a match opens the past match form', async () => {
    await renderFixtures({ now: AFTER_TIME, launchJob: { ...job, kind: 'after' } });
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'PastMatch',
      params: { fixtureId: FIXTURE.id, fixtureDate: '2027-01-14' },
    });
  });

  test('a launch from the score reminder of a draft completes that draft', async () => {
    const draft = buildMatch({ status: 'draft' });
    const launchJob = { matchId: draft.id, fixtureId: null, fixtureDate: null, kind: 'after' };
    await renderFixtures({ records: { matches: [draft] }, now: AFTER_TIME, launchJob });
    expect(navigationRef.getCurrentRoute().params).toEqual({ draftId: draft.id });
  });

  test('a tap on the reminder of a deleted fixture shows a message', async () => {
    await renderFixtures({ records: { fixtures: [] }, launchJob: { ...job, kind: 'before' } });
    expect(screen.getByText('That match is no longer on this device.')).toBeVisible();
  });

  test('signing out cancels every notification', async () => {
    const { services, pushGateway } = await renderFixtures({ tier: 'free' });
    expect(pushGateway.scheduledJobs.size).toBeGreaterThan(0);
    await act(() => services.auth.signOut());
    await advanceTime(100);
    expect(pushGateway.scheduledJobs.size).toBe(0);
  });
});

describe('reminder banner', () => {
  test('appears when a job becomes due without permission', async () => {
    const { services } = await renderFixtures({ permission: 'denied' });
    expect(screen.queryByText('Time to pick the teams')).toBeNull();
    services.clock.now = parseLocalTime('2027-01-14 18:00');
    await advanceTime(60_000);
    expect(screen.getByText('Time to pick the teams')).toBeVisible();
  });

  test('leaves the reminder of the next game to the fixture card on Pick', async () => {
    await renderFixtures({ now: parseLocalTime('2027-01-14 18:00'), permission: 'denied' });
    expect(screen.getByRole('button', { name: /Time to pick the teams/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Dismiss reminder' })).toBeNull();
  });

  test('disappears after Pick Team', async () => {
    await renderFixtures({ now: parseLocalTime('2027-01-14 18:00'), permission: 'denied' });
    await press('Pick Team');
    expect(screen.queryByText('Time to pick the teams')).toBeNull();
  });

  test('is absent when notifications are permitted', async () => {
    await renderFixtures({ now: AFTER_TIME });
    expect(screen.queryByText('What was the score?')).toBeNull();
  });

  test('opens the past match form from Matches on the website', async () => {
    await renderFixtures({ now: AFTER_TIME, permission: 'unsupported', route: 'Matches' });
    await press(/What was the score/);
    expect(getRouteName()).toBe('PastMatch');
  });

  test('a dismissal applies to every tab', async () => {
    await renderFixtures({ now: AFTER_TIME, permission: 'denied' });
    await press('Dismiss reminder');
    await navigateTo('Matches');
    expect(screen.queryByText('What was the score?')).toBeNull();
  });
});
