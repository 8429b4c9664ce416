import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { playerNameSchema } from '@/domain/fields';
import { parseSignupList } from '@/domain/signupList';
import { findSignupTextError } from '@/domain/signupText';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/signup-lists');
const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
const expectedEntries = JSON.parse(readFixture('expected.json'));
const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.txt'));

/** Formats the entries of `text` as "Ana; Ben [gk]; Cal [out]". */
function summarizeList(text) {
  return parseSignupList(text)
    .map(({ name, status, isGoalkeeper }) =>
      [name, isGoalkeeper && '[gk]', status !== 'in' && `[${status}]`].filter(Boolean).join(' '),
    )
    .join('; ');
}

function listIgnoredTexts(text) {
  const ignoredTexts = [];
  parseSignupList(text, (ignoredText) => ignoredTexts.push(ignoredText));
  return ignoredTexts;
}

function testCases(groupName, cases) {
  describe(groupName, () => {
    test.each(cases)('parses %j as %j', (text, expected) => {
      expect(summarizeList(text)).toBe(expected);
    });
  });
}

describe.each(fileNames)('%s', (fileName) => {
  const text = readFixture(fileName);

  test('gives the expected entries', () => {
    expect(parseSignupList(text)).toEqual(expectedEntries[fileName]);
  });

  test.each([
    ['CRLF', text.replace(/\r?\n/g, '\r\n')],
    ['CR', text.replace(/\r?\n/g, '\r')],
    ['a byte order mark', `\uFEFF${text}`],
    ['decomposed accents', text.normalize('NFD')],
    ['no-break spaces', text.replaceAll(' ', '\u00A0')],
    ['indentation', text.replace(/^/gm, ' \t')],
    ['double spacing', text.replaceAll('\n', '\n\n')],
  ])('gives the same entries with %s', (_, variant) => {
    expect(parseSignupList(variant)).toEqual(expectedEntries[fileName]);
  });
});

testCases('numbering', [
  ['1.Ana\n2)Ben\n(3) Cal\n#4 Dev\n5: Eli\n6Finn\n*7.* Gus', 'Ana; Ben; Cal; Dev; Eli; Finn; Gus'],
  ['١. أحمد\n٢- سامي\n۳) رضا', 'أحمد; سامي; رضا'],
  ['१. राहुल\n２．太郎\n③ Ana\n🔟 Ben\n1️⃣1️⃣ Cal', 'राहुल; 太郎; Ana; Ben; Cal'],
  ['a) Ana\nb) Ben', 'Ana; Ben'],
  ['Tonight: 1. Ana 2. Ben 3. Cal', 'Ana; Ben; Cal'],
  ['1. Ana\n2. Ben\nCal\n\nRiverside', 'Ana; Ben; Cal'],
  ['1 Ana\n2 Jan\n3 May', 'Ana; Jan; May'],
  ['1. Ana\n2. -\n3. ?\n4. free\n5. TBC\n6. ____', 'Ana'],
  ['☐ Ana\n* Ben\n> Cal\n⚽ Dev\n- [x] Eli', 'Ana; Ben; Cal; Dev; Eli'],
]);

testCases('titles and footers', [
  ['📍 Hackney Marshes\nAna\nvs\nBen\nThat’s us full', 'Ana; Ben'],
  ['5-a-side\n14 Jan\n8pm\n19:30\n3G\n7v7\nAna\nBen', 'Ana; Ben'],
  ['Thu 14th Jan\nVenue: Riverside, London\n£5 each\nAna\nBen\n2 more needed', 'Ana; Ben'],
  ['Hi all, who’s in?\nAna\nBen\nCheers, Dave', 'Ana; Ben'],
  ['Riverside\n1. Ana\n2. Ben\nhttps://maps.example/abc\ndave@example.com', 'Ana; Ben'],
  ['1. Ana\n2. Ben\n\nRules\n1. Bring a dark shirt\n2. No slide tackles', 'Ana; Ben'],
  ['Thursday: Ana, Ben and Cal', 'Ana; Ben; Cal'],
  ['', ''],
]);

testCases('names', [
  [
    '1. Nguyen Thi My\n2. José María de la Cruz Pérez',
    'Nguyen Thi My; José María de la Cruz Pérez',
  ],
  ['Max\nOwen Price\nKo Itakura\nMax 14\nPrice: £5', 'Max; Owen Price; Ko Itakura'],
  ['1. Tom’s mate\n2. Guest', 'Tom’s mate; Guest'],
  ['Will\nMay\nJi-sung Park\nVirgil van Dijk', 'Will; May; Ji-sung Park; Virgil van Dijk'],
  ['Tariq A\nSam I.\nBen 2\nPlayer 1\nJ', 'Tariq A; Sam I; Ben 2; Player 1; J'],
  ['1. Sunday Oliseh\n2. Matty Cash\n3. D’Arcy', 'Sunday Oliseh; Matty Cash; D’Arcy'],
  ['Ana, callum, idris', 'Ana; callum; idris'],
  ['1. Ana & Ben\n2. Cal / Dev\n3. Eli + Finn', 'Ana; Ben; Cal; Dev; Eli; Finn'],
  ['1. *Ana*\n2. _Ben_\n3. "Cal"\n4. Dev 👨‍👩‍👦🔥', 'Ana; Ben; Cal; Dev'],
  ['@\u2068~Wei Chen\u2069, @\u2068~Ana\u2069', 'Wei Chen; Ana'],
  ['太郎、花子，健', '太郎; 花子; 健'],
  [`1. ${'a'.repeat(41)}\n2. Ben`, 'Ben'],
]);

testCases('notes', [
  [
    '1. Ana paid\n2. Ben (paid)\n3. Cal £5 ✅\n4. Dev - PAID\n5. Eli, paid',
    'Ana; Ben; Cal; Dev; Eli',
  ],
  ['1. Ana will be 10 mins late\n2. Ben (from 7:15)\n3. Cal, bringing balls', 'Ana; Ben; Cal'],
  ['Ana keeper\nGK Ben\nCal - in goal\nDev 🥅', 'Ana [gk]; Ben [gk]; Cal [gk]; Dev [gk]'],
  ['Ana (paid, GK)\nBen-gk\nCal (not in goal)', 'Ana [gk]; Ben [gk]; Cal'],
  ['Ana (no boots)\nBen (sub for Dev)', 'Ana; Ben'],
]);

testCases('statuses', [
  [
    '1. Ana ❌\n2. ❌ Ben\n3. Cal OUT\n4. Dev (injured)',
    'Ana [out]; Ben [out]; Cal [out]; Dev [out]',
  ],
  ['Ana can’t make it\nBen: no\nCal: in', 'Ana [out]; Ben [out]; Cal'],
  ['1. ~Ana~\n~2. Ben~\n3. ~~Cal~~\n4. D̶e̶v̶', 'Ana [out]; Ben [out]; Cal [out]; Dev [out]'],
  ['1. ~Dev~ Eli\n2. Ana', 'Dev [out]; Eli; Ana'],
  ['Ana maybe\nBen?\nCal (tbc)', 'Ana [reserve]; Ben [reserve]; Cal [reserve]'],
  [
    '✅ IN (2)\nAna\nBen\n❓ Maybe\nCal\n❌ Can’t make it\nDev',
    'Ana; Ben; Cal [reserve]; Dev [out]',
  ],
  ['In: Ana, Ben\nSubs: Cal\nOut - Dev', 'Ana; Ben; Cal [reserve]; Dev [out]'],
  ['1. Ana\n2. Ben\n\n*Waiting list*\n\nCal\nDev', 'Ana; Ben; Cal [reserve]; Dev [reserve]'],
  ['GK: Noah\n1. Ana\n2. Ben', 'Noah [gk]; Ana; Ben'],
  ['Keepers\nNoah\n\nAna\nBen', 'Noah [gk]; Ana; Ben'],
  ['Ana\n???\nBen', 'Ana; Ben'],
]);

testCases('guests', [
  ['Tom +2', 'Tom; Tom +1; Tom +2'],
  ['Tom (+1)\nAna plus one', 'Tom; Tom +1; Ana; Ana +1'],
  ['1. Tom\n2. Tom +1\n3. Tom +1', 'Tom; Tom +1; Tom +2'],
  ['1. Tom\n2. +1', 'Tom; Tom +1'],
  ['1. Tom’s +1\n2. Ana', 'Tom +1; Ana'],
  ['Tom (GK) +1', 'Tom [gk]; Tom +1'],
  ['1. Ana\n2. @+44 7700 900123', 'Ana'],
]);

testCases('spreadsheets', [
  ['Name,Notes\nAna,"Knee is fine\nBrings bibs"\n<b>Ben</b>,', 'Ana; Ben'],
  ['Ana\tBen\tCal', 'Ana; Ben; Cal'],
  ['1\tAna Costa\t7.5\tGK\n2\tBen\t6\tDEF', 'Ana Costa [gk]; Ben'],
  ['Name\tTeam\tPaid\tPosition\nAna\tLions\tNo\tGK\nBen\tLions\tYes\t', 'Ana [gk]; Ben'],
  ['First name,Surname,Playing\nAna,Costa,yes\n,,\nBen,Walsh,no', 'Ana Costa; Ben Walsh [out]'],
  ['"Player";"GK"\n"Ana";"x"\n"Ben";""', 'Ana [gk]; Ben'],
]);

testCases('copied chat messages', [
  [
    '[14/01/2027, 18:02:11] Ana Costa: In\n[14/01/2027, 18:03:40] ~ Ben: 👍\n[14/01/2027, 18:04:00] Cal: Can’t make it, working late',
    'Ana Costa; Ben; Cal [out]',
  ],
  [
    '14/01/2027, 18:02 - Ana: I’m in +1\n14/01/2027, 18:03 - Ben: +1\n14/01/2027, 18:04 - Cal: Raf ❌',
    'Ana; Ana +1; Ben; Raf [out]',
  ],
  [
    '[6:02 pm, 14/01/2027] Ana: in the car park\n[6:03 pm, 14/01/2027] Ben: Lovely\n[6:04 pm, 14/01/2027] Cal Reid: Cal',
    'Cal',
  ],
  ['[14/01, 18:02] Dave: Footy\n1. Ana\n2. Ben\n[14/01, 18:05] Cal: 3. Cal', 'Ana; Ben; Cal'],
  [
    '[14/01, 18:02] Dave: 1. Ana\n2. Ben\n3. Dev\n[14/01, 18:05] Cal: 1. Ana\n2. Ben\n3. Cal',
    'Ana; Ben; Cal',
  ],
  ['[14/01, 18:02] Dave: Ana\nBen\nOut\nCal\n[14/01, 18:05] Dev: me', 'Ana; Ben; Cal [out]; Dev'],
]);

describe('ignored text', () => {
  test('includes titles, empty slots and footers, and excludes headings', () => {
    expect(listIgnoredTexts(readFixture('sections.txt'))).toEqual([
      '*Monday football* ⚽',
      'Kick-off: 19:30',
      '05-',
      '2 -',
      'Please pay by Friday, same account as always',
    ]);
  });

  test('includes the unreadable part of a line with names', () => {
    expect(listIgnoredTexts('Ana, Ben, see you there')).toEqual(['see you there']);
  });

  test('includes a guest whose name would exceed the limit', () => {
    expect(listIgnoredTexts(`${'a'.repeat(40)} +1`)).toEqual([`${'a'.repeat(40)} +1`]);
  });
});

describe('findSignupTextError', () => {
  test('accepts 20,000 characters', () => {
    expect(findSignupTextError('Ana'.padEnd(20_000))).toBeUndefined();
  });

  test.each([
    ['20,001 characters', 'Ana'.padEnd(20_001), 'up to 20,000 characters'],
    ['201 names', 'Ana\n'.repeat(201), 'up to 200 names'],
    ['no names', 'https://example.com', 'No names found'],
  ])('names the cause for %s', (_, text, expectedMessage) => {
    expect(findSignupTextError(text)).toContain(expectedMessage);
  });
});

test('returns only valid names for arbitrary text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...['\n', '\r\n', '\t', ' ', ',', ':', ' - ', '(', ')', '~', '*', '"', '?', '+1', "'s "],
      ...['1.', '2️⃣', '٣', 'Ana', 'Zoë', 'gk', 'out', 'Reserves', 'Name', '❌', '🧤', 'İ', 'ﬃ'],
      ...['\u2060', '\u200C', '\u200D', '\u0301', '\u0336', '\uD83E', '\0', 'x'.repeat(19)],
      '[14/01, 18:02] Ben: ',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const hasValidNames = (fragments) =>
    parseSignupList(fragments.join('')).every(
      ({ name }) => playerNameSchema.safeParse(name).data === name && /\p{L}/u.test(name),
    );
  fc.assert(fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), hasValidNames), {
    seed: 1,
    numRuns: 5000,
  });
});
