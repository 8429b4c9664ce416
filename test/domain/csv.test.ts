import { parse } from 'csv-parse/sync';

import { formatCsv } from '@/domain/csv';

const parseRows = (text) => parse(text, { bom: true });

test('the output has a byte order mark and CRLF line endings', () => {
  expect(
    formatCsv([
      ['Zoë', 7],
      ['Ana', 0],
    ]),
  ).toBe('\uFEFFZoë,7\r\nAna,0\r\n');
});

test.each(['Riverside, pitch 2', 'The "Cage"', 'a;=1+1', 'two\nlines'])(
  'the cell %j survives a round trip',
  (cell) => expect(parseRows(formatCsv([[cell, 'next']]))).toEqual([[cell, 'next']]),
);

test.each(['=1+1', '+44 7700', '-Al', '@SUM(A1)', ' =1', '\tAl', '＝1+1'])(
  'the formula prefix in %j is escaped',
  (cell) => expect(parseRows(formatCsv([[cell]]))).toEqual([[`'${cell}`]]),
);

test('a negative number is not escaped', () => {
  expect(parseRows(formatCsv([[-2]]))).toEqual([['-2']]);
});
