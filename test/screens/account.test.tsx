import { act, screen } from '@testing-library/react-native';

import { selectSquadPlayers } from '@/store/selectors';

import { FAKE_PASSWORD } from '../fakes/fakeFirebaseServices';
import {
  buildFixture,
  buildMatch,
  buildPlayer,
  buildPlayers,
  buildSquad,
} from '../support/factories';
import {
  advanceTime,
  enterText,
  getRouteName,
  navigateTo,
  press,
  renderApp,
} from '../support/renderApp';
import { assignOwner, toStoragePairs } from '../support/storagePairs';
import { createTestServices, TEST_ACCOUNT } from '../support/testServices';

const guestRecords = { squads: [buildSquad()], players: buildPlayers([5, 6, 7]) };

/** Opens `route` for a guest, with `TEST_ACCOUNT` and `accountPlayers` on the server. */
async function openAsGuest({ accountPlayers = [], route = 'SignIn', params, ...options } = {}) {
  const services = createTestServices(options);
  services.server.accounts.set(TEST_ACCOUNT.id, { ...TEST_ACCOUNT, password: FAKE_PASSWORD });
  const { players } = assignOwner({ players: accountPlayers }, TEST_ACCOUNT.id);
  players.forEach((player) => services.server.setDocument('players', player));
  return renderApp({ services, route, params });
}

async function submitSignIn({ email = TEST_ACCOUNT.email, password = FAKE_PASSWORD } = {}) {
  await enterText('Email', email);
  await enterText('Password', password);
  await press('Sign in');
}

function buildAccountPlayers(count) {
  return Array.from({ length: count }, () => buildPlayer());
}

/** Opens `route` for a free account whose device holds `unsyncedRecords`. */
async function openWithUnsyncedRecords(route, unsyncedRecords, options) {
  const services = createTestServices({ tier: 'free', ...options });
  await services.storage.multiSet(
    toStoragePairs({ records: unsyncedRecords, ownerId: TEST_ACCOUNT.id, isPending: true }),
  );
  return renderApp({ services, route });
}

describe('sign-in', () => {
  test('an address with capitals and spaces signs in and closes the screen', async () => {
    const { services } = await openAsGuest();

    await submitSignIn({ email: ' Organiser@Example.com ' });

    expect(services.auth.currentAccount.id).toBe(TEST_ACCOUNT.id);
    expect(getRouteName()).toBe('Pick');
  });

  test('an empty form shows an error beside each field', async () => {
    await openAsGuest();

    await press('Sign in');

    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test('a wrong password shows the reason and keeps the input', async () => {
    await openAsGuest();

    await submitSignIn({ password: 'wrong' });

    expect(screen.getByText(/email and password don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_ACCOUNT.email);
  });

  test('a second attempt succeeds after "Needs connection"', async () => {
    const { services } = await openAsGuest();
    services.connection.isReachable = false;
    await submitSignIn();
    expect(screen.getByText(/Needs connection/)).toBeOnTheScreen();
    services.connection.isReachable = true;

    await press('Sign in');

    expect(getRouteName()).toBe('Pick');
  });

  test('a password reset goes to the address that was typed', async () => {
    const { services } = await openAsGuest();
    await enterText('Email', 'sam@example.com');

    await press('Forgot password?');
    await press('Send reset link');

    expect(services.auth.sentEmails).toEqual([{ kind: 'passwordReset', email: 'sam@example.com' }]);
    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  async function submitSignUp(email, password) {
    await openAsGuest();
    await press('Create an account');
    await enterText('Email', email);
    await enterText('Password', password);
    await press('Create account');
  }

  test('a new account is asked to confirm its address', async () => {
    await submitSignUp('new@example.com', FAKE_PASSWORD);

    await navigateTo('Settings');

    expect(screen.getByText('Confirm your email')).toBeOnTheScreen();
  });

  test.each([
    ['a short password', 'new@example.com', 'short', 'Use at least 8 characters.'],
    ['a registered address', TEST_ACCOUNT.email, FAKE_PASSWORD, /already has an account/],
  ])('%s shows the reason', async (_, email, password, message) => {
    await submitSignUp(email, password);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('guest upload', () => {
  test('accepting the offer after sign-in uploads the players', async () => {
    const { services } = await openAsGuest({ records: guestRecords });
    await submitSignIn();

    await press('Upload');

    expect(services.server.listDocuments('players', TEST_ACCOUNT.id)).toHaveLength(3);
    expect(getRouteName()).toBe('Pick');
  });

  test('a declined offer stays available in Settings', async () => {
    await openAsGuest({ records: guestRecords });
    await submitSignIn();
    await press('Not now');

    await navigateTo('Settings');

    expect(screen.getByText('3 players on this device only')).toBeOnTheScreen();
  });

  test('over the limit, only the ticked player is uploaded', async () => {
    const { services } = await openAsGuest({
      records: guestRecords,
      accountPlayers: buildAccountPlayers(24),
    });
    await submitSignIn();

    await press(/Luka Maric/, 'checkbox');
    await press(/Dev Patel/, 'checkbox');
    await press(/Marcus Lee/, 'checkbox');
    await press('Upload');

    const uploaded = guestRecords.players.filter(({ id }) =>
      services.server.getDocument('players', id),
    );
    expect(uploaded.map(({ name }) => name)).toEqual(['Marcus Lee']);
  });

  test('players that a full account already has need no room', async () => {
    const namesakes = guestRecords.players.map(({ name }) => buildPlayer({ name }));
    const accountPlayers = [...namesakes, ...buildAccountPlayers(22)];
    await openAsGuest({ records: guestRecords, accountPlayers });

    await submitSignIn();

    expect(screen.getAllByText(/^Games go to the player/)).toHaveLength(3);
    expect(screen.queryByText(/^Room for/)).toBeNull();
  });

  test('a failed upload says that nothing is lost', async () => {
    const { services } = await openAsGuest({ records: guestRecords });
    await submitSignIn();
    services.connection.isReachable = false;

    await press('Upload');

    expect(screen.getByText(/Everything is still on this device/)).toBeOnTheScreen();
  });
});

describe('signing in above another screen', () => {
  async function signInAndAnswer(answer) {
    await navigateTo('SignIn');
    await submitSignIn();
    await press(answer);
  }

  test.each(['Not now', 'Back'])('%s closes the screen of a guest’s match', async (answer) => {
    const match = buildMatch();
    const records = { ...guestRecords, matches: [match] };
    await openAsGuest({ records, route: 'MatchDetail', params: { matchId: match.id } });

    await signInAndAnswer(answer);

    expect(getRouteName()).toBe('Pick');
  });

  test('the upload closes the screen of a player who merged into a namesake', async () => {
    const [{ id: playerId, name }] = guestRecords.players;
    const accountPlayers = [buildPlayer({ name })];
    await openAsGuest({
      records: guestRecords,
      accountPlayers,
      route: 'PlayerDetail',
      params: { playerId },
    });

    await signInAndAnswer('Upload');

    expect(getRouteName()).toBe('Pick');
  });

  async function editGuestFixture() {
    const fixture = buildFixture();
    const records = { ...guestRecords, fixtures: [fixture] };
    await openAsGuest({ records, route: 'FixtureEditor', params: { fixtureId: fixture.id } });
    await enterText('Pitch', 'Sports hall');
  }

  test('the fixture editor keeps its input across the upload', async () => {
    await editGuestFixture();

    await signInAndAnswer('Upload');

    expect(screen.getByLabelText('Pitch')).toHaveDisplayValue('Sports hall');
  });

  test('declining the upload asks before it discards an edit', async () => {
    await editGuestFixture();

    await signInAndAnswer('Not now');
    await press('Keep editing');

    expect(getRouteName()).toBe('GuestUpload');
  });

  test('a player who was typed as a guest joins the account’s squad', async () => {
    const { readState } = await openAsGuest({ records: guestRecords, route: 'PlayerEditor' });
    await enterText('Name', 'Jess');
    await signInAndAnswer('Not now');

    await press('Save');

    const state = await readState();
    const [squadId] = state.squads.keys();
    expect(selectSquadPlayers(state, squadId)).toMatchObject([{ name: 'Jess' }]);
  });
});

test.each(['SyncStatus', 'GuestUpload', 'DeleteAccount'])(
  'the route %s asks a guest to sign in',
  async (route) => {
    await renderApp({ route });

    expect(screen.getByText('You’re not signed in')).toBeOnTheScreen();
  },
);

describe('sync status', () => {
  const openWithRejectedPlayer = () =>
    openWithUnsyncedRecords(
      'SyncStatus',
      { players: [buildPlayer({ id: 'extra', name: 'Sam' })] },
      { records: { players: buildAccountPlayers(25) } },
    );

  test('an unsynced match is listed under "Needs connection" while offline', async () => {
    await openWithUnsyncedRecords('SyncStatus', { matches: [buildMatch()] }, { isOnline: false });

    expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
    expect(screen.getByText('Match')).toBeOnTheScreen();
  });

  test('a rejected player shows the reason and an upgrade', async () => {
    await openWithRejectedPlayer();

    expect(screen.getByText('The free plan holds 25 players.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  });

  test('discarding the rejected player empties the queue', async () => {
    await openWithRejectedPlayer();

    await press('Discard Sam');
    await press('Discard');

    expect(screen.getByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('sign-out warns about unsynced changes', async () => {
    await openWithUnsyncedRecords('Settings', { matches: [buildMatch()] }, { isOnline: false });

    await press('Sign out');
    expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
    await press('Sign out anyway');

    expect(screen.getByText('Guest · saved on this device')).toBeOnTheScreen();
  });

  test('sign-out writes a deletion whose Undo is still offered', async () => {
    const fixture = buildFixture();
    const { services } = await renderApp({
      tier: 'free',
      records: { fixtures: [fixture] },
      route: 'FixtureEditor',
      params: { fixtureId: fixture.id },
    });
    await press('Delete fixture');
    await navigateTo('Settings');

    await press('Sign out');
    await press('Sign out');

    expect(services.server.getDocument('fixtures', fixture.id).deleted).toBe(true);
  });

  test('sign-out warns about an unsaved board', async () => {
    const preferences = { board: { match: buildMatch(), requestKey: '' } };
    await renderApp({ tier: 'free', preferences, route: 'Settings' });

    await press('Sign out');

    expect(screen.getByText(/teams you haven’t saved will be lost/)).toBeOnTheScreen();
  });

  test('the verification notice closes once the address is verified', async () => {
    const { services } = await renderApp({ tier: 'free', emailVerified: false, route: 'Settings' });
    services.server.accounts.get(TEST_ACCOUNT.id).emailVerified = true;

    await press('I’ve done it');

    expect(screen.queryByText('Confirm your email')).toBeNull();
    expect(screen.getByText('Email confirmed.')).toBeOnTheScreen();
  });

  test('a corrupt record is reported beside the readable ones', async () => {
    const players = [buildPlayer({ rating: 99 }), buildPlayer()];

    await renderApp({ records: { players }, route: 'Settings' });

    expect(screen.getByText('1 saved item can’t be read')).toBeOnTheScreen();
    expect(screen.getByText(/^1 of 25 players/)).toBeOnTheScreen();
  });

  test('the privacy row opens the statement', async () => {
    await renderApp({ route: 'Settings' });

    await press(/Privacy/);

    expect(screen.getByText('Ratings are private')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function submitDeletion(confirmation, password) {
    const { services } = await renderApp({ tier: 'paid', route: 'DeleteAccount' });
    await enterText('Type DELETE to confirm', confirmation);
    await enterText('Password', password);
    await press('Delete my account');
    return services.server;
  }

  test.each([
    ['a wrong word', 'DELET', FAKE_PASSWORD, 'Type DELETE to confirm.'],
    ['a wrong password', 'DELETE', 'wrong', 'That password isn’t right.'],
  ])('%s deletes nothing', async (_, confirmation, password, message) => {
    const server = await submitDeletion(confirmation, password);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.accounts.has(TEST_ACCOUNT.id)).toBe(true);
  });

  test('the word with a trailing space deletes the account and returns to Settings', async () => {
    const server = await submitDeletion('DELETE ', FAKE_PASSWORD);

    expect(server.accounts.has(TEST_ACCOUNT.id)).toBe(false);
    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(getRouteName()).toBe('Settings');
  });

  test('a deletion on another device closes the open screen', async () => {
    const records = { squads: [buildSquad()] };
    const { services } = await renderApp({ tier: 'free', records, route: 'SyncStatus' });

    await act(async () => services.server.deleteAccount(TEST_ACCOUNT.id));
    await advanceTime(100);

    expect(screen.getByText('Guest · saved on this device')).toBeOnTheScreen();
  });
});
