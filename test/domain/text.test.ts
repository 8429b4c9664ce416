import { getInitials, getShortNames, sortByName } from '@/domain/names';
import { formatList, normalizeText, toNameKey, toSearchKey } from '@/domain/text';

test.each([
  ['surplus whitespace', '  Sam \u00A0\t Okafor\n', 'Sam Okafor'],
  ['invisible characters', '\u2060Sam\u200B\uFEFF', 'Sam'],
  ['a decomposed accent', 'Zoe\u0308', 'Zoë'],
  ['an unpaired surrogate', 'Sam\uD83D', 'Sam'],
  ['an emoji sequence', 'Sam 🏃‍♂️', 'Sam 🏃‍♂️'],
])('normalizeText handles %s', (_description, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['Zoë', 'zoe'],
  ['ŁUKASZ', 'lukasz'],
  ['O’Neill', "o'neill"],
  ['İlkay', 'ilkay'],
])('toSearchKey maps %s to %s', (text, expected) => {
  expect(toSearchKey(text)).toBe(expected);
});

test('toNameKey ignores spaces', () => {
  expect(toNameKey('Mary Jane')).toBe(toNameKey('maryjane '));
});

test('formatList joins the last item with "and"', () => {
  expect(formatList(['Ana', 'Ben', 'Cy'])).toBe('Ana, Ben and Cy');
});

test.each([
  ['Dev Patel', 'DP'],
  ['ana', 'A'],
  ['Tom +1', 'T'],
  ['⚽', '⚽'],
])('getInitials maps %s to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('getShortNames returns the shortest unique form of each name', () => {
  const names = ['Dev Patel', 'Sam Okafor', 'Sam Owen', 'Sam Lee'];
  const shortNames = getShortNames(names.map((name) => ({ id: name, name })));
  expect([...shortNames.values()]).toEqual(['Dev', 'Sam Okafor', 'Sam Owen', 'Sam L']);
});

test('sortByName ignores case and accents', () => {
  const sorted = sortByName([{ name: 'Zoë' }, { name: 'Łukasz' }, { name: 'ana' }]);
  expect(sorted.map(({ name }) => name)).toEqual(['ana', 'Łukasz', 'Zoë']);
});

it('removes U+FFFE and U+FFFF, which XML attachments must not contain', () => {
  expect(normalizeText('Sam\uFFFE\uFFFF')).toBe('Sam');
});
