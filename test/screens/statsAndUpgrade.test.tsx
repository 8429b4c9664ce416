import { act, screen } from '@testing-library/react-native';

import { ServerError } from '@/domain/serverApi';
import { DEFAULT_STYLE_IDS } from '@/domain/teamStyles';
import { openTeamStyleSheet } from '@/screens/teamStyles/TeamStyleSheet';
import { unavailableBilling } from '@/services/unavailableBilling';

import {
  buildLineup,
  buildMatch,
  buildPlayers,
  buildSquad,
  buildTeamStyle,
  NOW,
} from '../support/factories';
import { enterText, getRouteName, press, renderApp } from '../support/renderApp';
import { buildSeason } from '../support/season';
import { createTestServices } from '../support/testServices';

describe('stats', () => {
  const players = buildPlayers([5, 5, 5, 5]);
  const [dev, luka, marcus, sam] = players;
  const lineup = buildLineup([dev, luka], [marcus, sam]);
  const matches = [3, 3, 0].map((scoreA, index) =>
    buildMatch({ lineup, kickoff: NOW - index - 1, scoreA, scoreB: 1 }),
  );
  const records = { squads: [buildSquad()], players, matches };

  test('the free tier shows three players and an upgrade notice', async () => {
    await renderApp({ records, route: 'Stats' });
    expect(screen.getByText('See all 4 players')).toBeOnTheScreen();
    expect(screen.queryByText('Sam Okafor')).toBeNull();
  });

  test('the paid tier shows the whole table', async () => {
    await renderApp({ records, tier: 'paid', route: 'Stats' });
    expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
  });

  test('too few games shows the missing count', async () => {
    await renderApp({ records: { ...records, matches: [matches[0]] }, route: 'Stats' });
    await press('Partnerships', 'tab');
    expect(screen.getByText('2 more games to go')).toBeOnTheScreen();
  });

  test('a rivalry opens its head-to-head', async () => {
    await renderApp({ records, tier: 'paid', route: 'Stats' });
    await press('Rivalries', 'tab');
    await press(/Dev v Sam/);
    expect(getRouteName()).toBe('HeadToHead');
    expect(screen.getByText('3 played')).toBeOnTheScreen();
  });

  test('a head-to-head is mirrored when opened from the other player', async () => {
    const params = { playerId: sam.id, otherPlayerId: dev.id, relation: 'rivals' };
    await renderApp({ records, route: 'HeadToHead', params });
    expect(screen.getByText('1–2')).toBeOnTheScreen();
    expect(screen.getByText('Dev leads')).toBeOnTheScreen();
  });

  test('Player Detail shows the form in kick-off order', async () => {
    await renderApp({ records, route: 'PlayerDetail', params: { playerId: dev.id } });
    expect(screen.getByLabelText('Form, oldest first: lost, won, won')).toBeOnTheScreen();
  });

  test('Player Detail counts matches that the free tier hides', async () => {
    const season = buildSeason({ matchCount: 20 });
    await renderApp({
      records: season,
      route: 'PlayerDetail',
      params: { playerId: season.players[0].id },
    });
    expect(screen.getByText('20 played')).toBeOnTheScreen();
    expect(screen.getByText('7 older matches hidden')).toBeOnTheScreen();
  });
});

describe('upgrade', () => {
  test('a verified purchase shows the paid plan', async () => {
    await renderApp({
      tier: 'free',
      route: 'Upgrade',
      functions: { verifyPurchase: () => ({ tier: 'paid' }) },
    });
    await press(/^Upgrade for/);
    expect(screen.getByText('You’re on the paid plan')).toBeOnTheScreen();
  });

  test('a purchase that could not be verified can be restored', async () => {
    const verifyPurchase = jest
      .fn()
      .mockRejectedValueOnce(new ServerError('unavailable', 'Needs connection'))
      .mockResolvedValue({ tier: 'paid' });
    await renderApp({ tier: 'free', route: 'Upgrade', functions: { verifyPurchase } });
    await press(/^Upgrade for/);
    expect(screen.getByText(/Tap Restore purchase/)).toBeOnTheScreen();

    await press('Restore purchase');

    expect(screen.getByText('You’re on the paid plan')).toBeOnTheScreen();
  });

  test('a build without a store adapter offers no purchase', async () => {
    const services = { ...createTestServices({ tier: 'free' }), billing: unavailableBilling };
    await renderApp({ services, route: 'Upgrade' });
    expect(screen.getByText('Subscriptions are not on sale in this build.')).toBeOnTheScreen();
  });

  test('the purchase button is disabled offline', async () => {
    await renderApp({ tier: 'free', isOnline: false, route: 'Upgrade' });
    expect(screen.getByRole('button', { name: /^Upgrade for/ })).toBeDisabled();
  });

  test('a guest is sent to sign-in', async () => {
    await renderApp({ route: 'Upgrade' });
    await press('Sign in to upgrade');
    expect(getRouteName()).toBe('SignIn');
  });
});

describe('team styles', () => {
  async function openStyleSheet(options) {
    await renderApp(options);
    const onChange = jest.fn();
    await act(async () =>
      openTeamStyleSheet({ side: 'teamA', styleIds: DEFAULT_STYLE_IDS, onChange }),
    );
    return onChange;
  }

  test('a preset can be selected on the free tier', async () => {
    const onChange = await openStyleSheet({});
    await press('Bibs', 'radio');
    expect(onChange).toHaveBeenCalledWith({ teamAStyleId: 'bibs', teamBStyleId: 'blues' });
  });

  test('a custom team on the free tier prompts an upgrade', async () => {
    await openStyleSheet({ tier: 'free' });
    await press('Your own name and colour');
    await press('Upgrade');
    expect(getRouteName()).toBe('Upgrade');
  });

  test('a custom team is saved by the server and then selected', async () => {
    const saveTeamStyle = jest.fn((request) => ({ teamStyle: buildTeamStyle(request) }));
    const onChange = await openStyleSheet({ tier: 'paid', functions: { saveTeamStyle } });
    await press('New team');
    await enterText('Team name', ' Tigers ');
    await press('Amber', 'radio');
    await press('Save team');

    const [request] = saveTeamStyle.mock.lastCall;
    expect(request).toMatchObject({ name: 'Tigers', colour: '#F5B301' });
    expect(onChange).toHaveBeenCalledWith({ teamAStyleId: request.id, teamBStyleId: 'blues' });
  });

  test('a team name over the limit is kept with a message', async () => {
    await openStyleSheet({ tier: 'paid' });
    await press('New team');
    await enterText('Team name', 'x'.repeat(21));
    await press('Save team');
    expect(screen.getByText('A team name can be up to 20 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('x'.repeat(21));
  });
});
