import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/dates';
import { ServerError } from '@/domain/serverApi';

import {
  buildFixture,
  buildPlayer,
  buildPlayers,
  buildRsvp,
  NOW,
  PLAYER_NAMES,
} from '../support/factories';
import { buildMatchNight, buildReplyRecords, MATCH_ID } from '../support/matchNight';
import { advanceTime, getRouteName, press, renderApp } from '../support/renderApp';
import { createSharingServices } from '../support/sharingServices';

describe('replies panel', () => {
  async function renderReplies(records, options = {}) {
    const services = createSharingServices({
      records: { ...buildMatchNight(), ...records },
      ...options,
    });
    await renderApp({
      services,
      route: 'MatchDetail',
      params: { matchId: MATCH_ID, tab: 'replies' },
    });
    return services;
  }

  test('a reply appears in its group as it arrives', async () => {
    const { server } = await renderReplies(buildReplyRecords());
    expect(screen.getByText('No replies yet')).toBeOnTheScreen();

    await act(async () =>
      server.setDocument('rsvps', buildRsvp({ matchId: MATCH_ID, answer: 'maybe' })),
    );
    await advanceTime(100);

    expect(screen.getByText('Maybe · 1')).toBeOnTheScreen();
  });

  test('a matched reply shows its player and team and offers no Add to pool', async () => {
    await renderReplies(buildReplyRecords({ in: ['sam '] }));

    expect(screen.getByText('Sam Okafor · Blues')).toBeOnTheScreen();
    expect(screen.queryByText('Add to pool')).toBeNull();
  });

  test('Add to pool at the free limit prompts for an upgrade', async () => {
    await renderReplies({
      ...buildReplyRecords({ in: ['Jordan'] }),
      players: buildPlayers(Array(25).fill(5)),
    });

    await press('Add to pool: Jordan');

    expect(screen.getByText('You’ve reached 25 players')).toBeOnTheScreen();
  });

  test('a picked player’s Out leads to a late change', async () => {
    await renderReplies(buildReplyRecords({ out: ['Kofi'] }));
    expect(screen.getByText('Kofi Addo is picked but replied Out.')).toBeOnTheScreen();

    await press('Make a late change');

    expect(getRouteName()).toBe('LateChange');
  });

  test('a reply is removed after confirmation', async () => {
    await renderReplies(buildReplyRecords({ in: ['Jordan'] }));

    await press(/Not in your pool/);
    await press(/Remove reply/);
    await press('Remove');

    expect(screen.getByText('No replies yet')).toBeOnTheScreen();
  });

  test('replies stay listed offline', async () => {
    await renderReplies(buildReplyRecords({ in: ['Jordan'] }), { isOnline: false });

    expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();
    expect(screen.getByText('Jordan')).toBeOnTheScreen();
  });

  test('without a link, the panel turns one on', async () => {
    await renderReplies({}, { preferences: { linkNoticeAccepted: true } });

    await press(/Turn on the link/);

    expect(screen.getByText('No replies yet')).toBeOnTheScreen();
  });

  test('a match that has ended without a score asks for no replies', async () => {
    await renderReplies(buildMatchNight({ kickoff: NOW - DAY_MS }));

    expect(screen.getByText('This match is over, so replies are closed.')).toBeOnTheScreen();
  });

  test('a guest is prompted to sign in', async () => {
    await renderReplies({}, { tier: undefined });

    await press(/Sign in for a link/);

    expect(screen.getByText('Sign in to share a link')).toBeOnTheScreen();
  });
});

describe('asking who is in', () => {
  async function renderPick(records) {
    const services = createSharingServices({ records, preferences: { linkNoticeAccepted: true } });
    await renderApp({ services });
    return services;
  }

  const recordsWithoutMatch = { ...buildMatchNight(), matches: [] };

  test('a chosen kick-off creates a draft and shares its link', async () => {
    const { share } = await renderPick(recordsWithoutMatch);

    await press(/Ask who’s in/);
    await press('Get the link');

    expect(share.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Fri 15 Jan, 19:00[^]*\/m\/\w{10}$/),
    );
    expect(screen.getByText('No replies yet')).toBeOnTheScreen();
  });

  test('a failed link restores the invitation', async () => {
    const { functions } = await renderPick({ ...recordsWithoutMatch, fixtures: [buildFixture()] });
    functions.createLink.mockRejectedValue(new ServerError('unavailable', 'Needs connection'));

    await press(/Ask who’s in/);
    await press(/Tonight, 19:00/);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByText('Send a link to the group')).toBeOnTheScreen();
  });

  test('an ambiguous In is ticked once the organiser chooses the player', async () => {
    const records = buildMatchNight({ status: 'draft' });
    records.players.push(buildPlayer({ name: 'Sam Reid' }));
    await renderPick({ ...records, ...buildReplyRecords({ in: ['Dev', 'Sam'] }) });

    await press('Tick them');
    await press('Choose: Sam');
    await press(/^Sam Reid/);
    await press('Done');

    expect(screen.getByRole('checkbox', { name: /^Sam Reid/ })).toBeChecked();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('ticking by hand and balancing completes a draft from another device', async () => {
    const { server } = await renderPick({
      ...buildMatchNight({ status: 'draft' }),
      ...buildReplyRecords(),
    });

    for (const name of PLAYER_NAMES.slice(0, 10)) await press(new RegExp(`^${name}`), 'checkbox');
    await press(/Balance/);
    await press('Save match');

    expect(server.listDocuments('matches', 'account-1')).toMatchObject([
      { id: MATCH_ID, status: 'saved' },
    ]);
  });
});
