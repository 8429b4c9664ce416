import fc from 'fast-check';

import { MAX_FEE_PENCE } from '@/domain/limits';
import { costSchema, formatMoney, parseMoney } from '@/domain/money';

describe('parseMoney', () => {
  test.each([
    ['50', 5000],
    ['52,50', 5250],
    ['£52.50', 5250],
    [' 52.5 ', 5250],
    ['£ 52.50\n', 5250],
    ['52.50£', 5250],
    ['GBP 52.50', 5250],
    ['50 quid', 5000],
    ['50.', 5000],
    ['.5', 50],
    ['0', 0],
    ['007', 700],
    ['19.99', 1999],
    ['5000p', 5000],
    ['1,250', 125000],
    ['1,250.00', 125000],
    ['1.250,00', 125000],
    ['1\u202F250,5', 125050],
    ['1’250.00', 125000],
    ['\uFEFF\u200E£52.50\u00A0', 5250],
    ['￡５２．５０', 5250],
    ['٥٢٫٥٠', 5250],
    ['५२.५०', 5250],
  ])('reads %j as %i pence', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  test.each([
    '',
    '£',
    '.',
    'abc',
    '-5',
    '1e3',
    '5 5',
    '1.250',
    '0,500',
    '12,34,56',
    '1.2.3',
    '5²',
    '½',
    '€50',
    '5.5p',
    '5 each',
  ])('returns null for %j', (text) => {
    expect(parseMoney(text)).toBeNull();
  });

  test('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.nat(MAX_FEE_PENCE), (pence) => parseMoney(formatMoney(pence)) === pence),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('costSchema', () => {
  test('accepts the maximum cost', () => {
    expect(costSchema.parse('100,000')).toBe(MAX_FEE_PENCE);
  });

  test.each([
    ['abc', 'Enter the cost as an amount'],
    ['€50', 'Costs are in pounds'],
    ['-5', 'can’t be less than nothing'],
    ['1.250', 'at most two digits after the point'],
    ['100000.01', 'up to £100,000.00'],
    ['9'.repeat(400), 'up to £100,000.00'],
  ])('names the cause of rejection %#', (text, expected) => {
    expect(costSchema.safeParse(text).error.issues[0].message).toContain(expected);
  });
});
