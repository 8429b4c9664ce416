import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { EMPTY_LINEUP } from '@/domain/lineup';
import { ServerError } from '@/domain/serverApi';

import { buildSquad, SQUAD_ID } from '../support/factories';
import { buildMatchNight, buildReplyRecords, MATCH_ID } from '../support/matchNight';
import { advanceTime, enterText, getRouteName, press, renderApp } from '../support/renderApp';
import { createSharingServices } from '../support/sharingServices';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0K' }));

const LINK_URL = 'https://evensides.example/m/aB3dE5gH7j';
/** Each rating in `buildMatchNight` is 7.5, and each total 37.5. */
const RATING_OR_TOTAL = /7\.5/;

async function renderRoute(route, options = {}) {
  const services = createSharingServices({ records: buildMatchNight(), ...options });
  await renderApp({ services, route, params: { matchId: MATCH_ID } });
  return services;
}

describe('share sheet', () => {
  const linkedRecords = { ...buildMatchNight(), ...buildReplyRecords() };

  async function openShareSheet(options = {}) {
    const services = await renderRoute('MatchDetail', options);
    await press('More ways to share');
    return services;
  }

  async function switchLink(value) {
    fireEvent(screen.getByLabelText('Public link'), 'valueChange', value);
    await advanceTime(100);
  }

  test('the chat text includes the link and no rating', async () => {
    const { share } = await openShareSheet({ records: linkedRecords });

    await press('Send to chat');

    const [message] = share.shareText.mock.lastCall;
    expect(message).toContain(LINK_URL);
    expect(message).not.toMatch(RATING_OR_TOTAL);
  });

  test('the text file holds the teams and no rating', async () => {
    const { share } = await openShareSheet();

    await press('Text file');

    const [{ content }] = share.shareTextFile.mock.lastCall;
    expect(content).toContain('Dev Patel (GK)');
    expect(content).not.toMatch(RATING_OR_TOTAL);
  });

  test('the picture holds the result and no rating', async () => {
    const { share } = await openShareSheet({ records: buildMatchNight({ scoreA: 3, scoreB: 2 }) });

    await press('Picture');
    const preview = within(screen.getByLabelText('Result picture'));
    expect(preview.getByText('3 – 2')).toBeOnTheScreen();
    expect(preview.queryByText(RATING_OR_TOTAL)).toBeNull();
    await press('Share picture');

    expect(share.shareImage).toHaveBeenCalledWith({
      fileName: 'team-sheet-2027-01-14.png',
      base64Png: 'iVBORw0K',
    });
  });

  test('a cancelled draft offers no team sheet formats', async () => {
    await openShareSheet({
      records: buildMatchNight({ status: 'cancelled', lineup: EMPTY_LINEUP }),
    });

    expect(screen.queryByRole('button', { name: 'Picture' })).toBeNull();
  });

  test('a failure of the system share sheet is reported', async () => {
    const { share } = await openShareSheet();
    share.shareText.mockRejectedValue(new Error('No activity found'));

    await press('Send to chat');

    expect(screen.getByText('Couldn’t share that. Please try again.')).toBeOnTheScreen();
  });

  test('declining the privacy notice creates no link', async () => {
    const { functions } = await openShareSheet();

    await switchLink(true);
    await press('Cancel');

    expect(functions.createLink).not.toHaveBeenCalled();
  });

  test('the privacy notice precedes only the first link', async () => {
    await openShareSheet();
    await switchLink(true);
    await press('Create link');
    await switchLink(false);
    await press('Turn off');
    expect(screen.queryByText(LINK_URL)).toBeNull();

    await switchLink(true);

    expect(screen.getByText(LINK_URL)).toBeOnTheScreen();
  });

  describe.each([
    ['the link', () => switchLink(true)],
    ['email', () => press('Email')],
  ])('%s', (_, requestFeature) => {
    test('prompts a guest to sign in', async () => {
      await openShareSheet({ tier: undefined });

      await requestFeature();

      expect(screen.getByRole('heading', { name: /^Sign in to/ })).toBeOnTheScreen();
    });

    test('shows "Needs connection" as a toast when offline', async () => {
      await openShareSheet({ isOnline: false });
      const labelCount = screen.getAllByText('Needs connection').length;

      await requestFeature();

      expect(screen.getAllByText('Needs connection')).toHaveLength(labelCount + 1);
    });
  });
});

describe('email screen', () => {
  async function sendTo(text) {
    await enterText('Email addresses', text);
    await press('Send email');
  }

  test('sends the chosen format to the remembered and the pasted addresses', async () => {
    const squads = [buildSquad({ emailRecipients: ['dev@example.com', 'old@example.com'] })];
    const { functions } = await renderRoute('EmailTeamSheet', {
      records: { ...buildMatchNight(), squads },
    });

    await press(/Excel/, 'radio');
    await press('Remove old@example.com');
    await sendTo('Sam <SAM@example.com>; dev@example.com');

    expect(functions.sendTeamSheet.mock.calls).toEqual([
      [{ matchId: MATCH_ID, format: 'xlsx', recipients: ['dev@example.com', 'sam@example.com'] }],
    ]);
    expect(getRouteName()).not.toBe('EmailTeamSheet');
  });

  test.each([
    ['dev@example.com, sam@example', /“sam@example” isn’t an email address/],
    ['', /Add at least one address/],
  ])('sends nothing for %j and names the cause', async (text, expected) => {
    const { functions } = await renderRoute('EmailTeamSheet');

    await sendTo(text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(functions.sendTeamSheet).not.toHaveBeenCalled();
  });

  test('after a partial refusal, a second attempt goes only to the refused address', async () => {
    const { functions } = await renderRoute('EmailTeamSheet');
    functions.sendTeamSheet.mockReturnValueOnce({
      accepted: ['dev@example.com'],
      rejected: ['sam@example.con'],
    });
    await sendTo('dev@example.com sam@example.con');
    expect(screen.getByText(/refused sam@example\.con/)).toBeOnTheScreen();

    await press('OK');
    await sendTo('sam@example.com');

    expect(functions.sendTeamSheet.mock.lastCall[0].recipients).toEqual(['sam@example.com']);
  });

  test('after a partial refusal and a correction, the whole list is remembered', async () => {
    const { functions, server } = await renderRoute('EmailTeamSheet');
    functions.sendTeamSheet.mockReturnValueOnce({
      accepted: ['dev@example.com'],
      rejected: ['sam@example.con'],
    });

    await sendTo('dev@example.com sam@example.con');
    await press('OK');
    await sendTo('sam@example.com');

    expect(server.getDocument('squads', SQUAD_ID).emailRecipients).toEqual([
      'dev@example.com',
      'sam@example.com',
    ]);
  });

  test('a full refusal shows the server’s message and keeps the recipients', async () => {
    const { functions } = await renderRoute('EmailTeamSheet');
    functions.sendTeamSheet.mockRejectedValue(
      new ServerError('mailRefused', 'Refused dev@example.com.'),
    );

    await sendTo('dev@example.com');

    expect(screen.getByText('Refused dev@example.com.')).toBeOnTheScreen();
    await press('OK');
    expect(screen.getByRole('button', { name: 'Remove dev@example.com' })).toBeOnTheScreen();
  });

  test.each([
    ['a guest', { tier: undefined }, 'You’re not signed in'],
    ['a draft', { records: buildMatchNight({ status: 'draft' }) }, 'No teams yet'],
  ])('the form is replaced for %s', async (_, options, expectedTitle) => {
    await renderRoute('EmailTeamSheet', options);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('an unverified account cannot send', async () => {
    await renderRoute('EmailTeamSheet', { emailVerified: false });

    expect(screen.getByText('Confirm your email')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Send email/ })).toBeDisabled();
  });

  test('going offline disables sending', async () => {
    const { network } = await renderRoute('EmailTeamSheet');

    await act(async () => network.setOnline(false));

    expect(screen.getByRole('button', { name: /Needs connection/ })).toBeDisabled();
  });
});
