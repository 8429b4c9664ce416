import {
  computeFeeStatement,
  computeFeeSummary,
  describeAdjustment,
  formatOwingText,
} from '@/domain/fees';
import { parseMoney } from '@/domain/money';

import { buildFee, buildLineup, buildMatch, buildPlayers } from '../support/factories';
import { buildPayments } from '../support/matchNight';

const createIds = (count) => Array.from({ length: count }, (_, index) => `player-${index}`);

describe('computeFeeSummary', () => {
  test('subtracts one share from the outstanding total per payment', () => {
    const summary = computeFeeSummary({
      totalPence: 5000,
      payers: createIds(10),
      paid: createIds(3),
    });

    expect(summary).toEqual({ sharePence: 500, outstandingPence: 3500, surplusPence: 0 });
  });

  test.each(['52,50', '£52.50', ' 52.5 '])('splits %j among 11 as 478p with 8p surplus', (text) => {
    const summary = computeFeeSummary({
      totalPence: parseMoney(text),
      payers: createIds(11),
      paid: [],
    });

    expect(summary).toMatchObject({ sharePence: 478, surplusPence: 8 });
  });

  test('returns zeros without payers', () => {
    const summary = computeFeeSummary({ totalPence: 5000, payers: [], paid: [] });

    expect(summary).toEqual({ sharePence: 0, outstandingPence: 0, surplusPence: 0 });
  });

  test('counts a duplicate payer once and ignores a payment by a non-payer', () => {
    const summary = computeFeeSummary({ totalPence: 1000, payers: ['a', 'a', 'b'], paid: ['c'] });

    expect(summary).toMatchObject({ sharePence: 500, outstandingPence: 1000 });
  });
});

describe('computeFeeStatement', () => {
  const [dev, luka, marcus, sam, owen] = buildPlayers([5, 5, 5, 5, 5]);
  const lineup = buildLineup([sam, dev], [luka, marcus], [owen]);
  const devPayments = buildPayments([dev], 500);

  function computeStatement(feeFields, matchFields = {}, players = new Map()) {
    const fee = buildFee({ totalPence: 2000, ...feeFields });
    return computeFeeStatement(fee, buildMatch({ lineup, ...matchFields }), players);
  }
  const listNames = ({ payers }) => payers.map(({ name }) => name);

  test('defaults the payers to both teams, alphabetically, without the bench', () => {
    expect(listNames(computeStatement({}))).toEqual([
      'Dev Patel',
      'Luka Maric',
      'Marcus Lee',
      'Sam Okafor',
    ]);
  });

  test('applies exemptions and extra payers', () => {
    const statement = computeStatement({ exemptPlayerIds: [dev.id, luka.id], extraPayers: [owen] });

    expect(listNames(statement)).toEqual(['Marcus Lee', 'Owen Price', 'Sam Okafor']);
  });

  test('counts an extra payer who has joined a team once', () => {
    expect(computeStatement({ extraPayers: [dev] }).payers).toHaveLength(4);
  });

  test('uses the current name of a renamed player', () => {
    const statement = computeStatement({}, {}, new Map([[dev.id, { name: 'Devan' }]]));

    expect(listNames(statement)).toContain('Devan');
  });

  test('adds the shortfall to the outstanding total when the share rises after a payment', () => {
    const statement = computeStatement({ totalPence: 2400, payments: devPayments });

    expect(statement.outstandingPence).toBe(1900);
    expect(statement.adjustments.map(describeAdjustment)).toEqual(['Paid £5.00, owes £1.00 more']);
  });

  test('reports a refund when the share falls after a payment', () => {
    const statement = computeStatement({ totalPence: 1600, payments: devPayments });

    expect(statement).toMatchObject({ outstandingPence: 1200, refundPence: 100 });
  });

  test('refunds in full a player who was replaced after paying', () => {
    const replaced = buildLineup([sam, owen], [luka, marcus]);
    const statement = computeStatement({ payments: devPayments }, { lineup: replaced });

    expect(statement).toMatchObject({ outstandingPence: 2000, paidCount: 0 });
    expect(statement.adjustments.map(describeAdjustment)).toEqual(['Paid £5.00, give back £5.00']);
  });

  test('has nothing outstanding for a cancelled match', () => {
    const statement = computeStatement({ payments: devPayments }, { status: 'cancelled' });

    expect(statement).toMatchObject({ outstandingPence: 0, refundPence: 500 });
  });

  test('formatOwingText lists the unpaid and the underpaid', () => {
    const payments = [...devPayments, ...buildPayments([luka, marcus], 600)];

    expect(formatOwingText(computeStatement({ totalPence: 2400, payments }), 'Thu 14 Jan')).toBe(
      'Pitch fee for Thu 14 Jan: £6.00 each\n\nStill to pay\n• Dev Patel (£1.00 more)\n• Sam Okafor\n\n£7.00 to collect. Thanks!',
    );
  });
});
