import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/dates';

import { buildFee, buildMatch, NOW } from '../support/factories';
import { buildMatchNight, buildPayments, MATCH_ID } from '../support/matchNight';
import { enterText, press, renderApp } from '../support/renderApp';

function renderFee(records, tab = 'fee') {
  return renderApp({ records, route: 'MatchDetail', params: { matchId: MATCH_ID, tab } });
}

/** Dev has paid £5.00 of £50.00. */
function buildFeeRecords(matchFields = {}) {
  const records = buildMatchNight(matchFields);
  const payments = buildPayments(records.players.slice(0, 1), 500);
  return { ...records, fees: [buildFee({ id: MATCH_ID, payments })] };
}

test('a cost with a decimal comma shows the share and the rounding surplus', async () => {
  await renderFee(buildMatchNight());

  await press('Enter the cost');
  await enterText('Pitch cost', '52,55');
  await press('Save cost');

  expect(screen.getByText('£5.26 each')).toBeOnTheScreen();
  expect(screen.getByText('Rounding up leaves £0.05 over')).toBeOnTheScreen();
});

test('an unreadable cost shows a message and keeps the input', async () => {
  await renderFee(buildMatchNight());

  await press('Enter the cost');
  await enterText('Pitch cost', 'abc');
  await press('Save cost');

  expect(screen.getByText(/Enter the cost as an amount/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('abc')).toBeOnTheScreen();
});

test('one tap applies the last cost, without the last payments', async () => {
  const { fees, ...records } = buildFeeRecords();
  const lastMatch = buildMatch({ kickoff: NOW - 7 * DAY_MS });
  await renderFee({
    ...records,
    matches: [...records.matches, lastMatch],
    fees: [{ ...fees[0], id: lastMatch.id }],
  });

  await press('£50.00, as last time');

  expect(screen.getByText('0 of 10 paid')).toBeOnTheScreen();
});

test('adding a payer after a payment states the new share and the refund', async () => {
  await renderFee(buildFeeRecords());

  await press(/10 people paying/);
  await press(/Ravi Nair/, 'checkbox');
  await press('Done');

  expect(screen.getByText('The share changed to £4.55 after 1 person had paid.')).toBeOnTheScreen();
  expect(screen.getByText('Paid £5.00, give back £0.45')).toBeOnTheScreen();
});

test('the message for the chat names only those who owe', async () => {
  const { services } = await renderFee(buildFeeRecords());

  await press('Send who owes');

  const [message] = services.share.shareText.mock.lastCall;
  expect(message).toContain('• Luka Maric');
  expect(message).not.toContain('Dev Patel');
});

test('a cancelled match has nothing to collect, and its refund can be settled', async () => {
  await renderFee(buildFeeRecords({ status: 'cancelled' }));
  expect(screen.getByText('Nothing to collect')).toBeOnTheScreen();

  await press('Settle with Dev Patel');

  expect(screen.queryByText('To square up')).toBeNull();
});

test('the summary card opens the fee tab', async () => {
  await renderFee(buildFeeRecords(), 'lineups');

  await press(/£45\.00/);

  expect(screen.getByText('Who’s paid')).toBeOnTheScreen();
});

test('the history card shows the outstanding total', async () => {
  await renderApp({ records: buildFeeRecords(), route: 'Matches' });

  expect(await screen.findByText('£45.00 to collect')).toBeOnTheScreen();
});
