import fc from 'fast-check';

import { emailAddressSchema } from '@/domain/fields';
import { addRecipients, parseRecipients } from '@/domain/recipients';

describe('parseRecipients', () => {
  test.each([
    'dev@example.com, sam@example.org',
    'dev@example.com;sam@example.org;',
    'dev@example.com sam@example.org',
    'dev@example.com and sam@example.org.',
    '\uFEFFdev@example.com\r\n\r\nsam@example.org\r\n',
    'dev@example.com\tsam@example.org',
    'Dev@Example.COM, sam@example.org, dev@example.com',
    'Dev Patel <dev@example.com>, sam o <sam@example.org>',
    'To: "Patel, Dev" <dev@example.com>, "Sam; GK" <sam@example.org>',
    'Patel, Dev <dev@example.com>; O’Neil, Sam <sam@example.org>',
    "'dev@example.com' <dev@example.com>; ‘sam@example.org’",
    'mailto:dev@example.com,sam@example.org?subject=Teams',
    '[dev@example.com](mailto:dev@example.com) sam@example.org<mailto:sam@example.org>',
    'dev\tdev@example.com\tpaid\nSam Okafor\tsam@example.org\tpaid',
    '1. dev@example.com\n2) Sam: sam@example.org',
    '• dev@example.com (keeper)\n- Sam Okafor sam@example.org',
    '"dev@example.com","sam@example.org"',
    'dev＠example.com，\u200Bsam@example.org\u00A0',
  ])('reads both addresses in %j', (text) => {
    expect(parseRecipients(text)).toEqual({
      addresses: ['dev@example.com', 'sam@example.org'],
      unreadable: [],
    });
  });

  test.each([
    ['sam.o+fives@mail.example.co.uk', 'sam.o+fives@mail.example.co.uk'],
    ['o’neil@example.com', "o'neil@example.com"],
  ])('keeps the punctuation inside %j', (text, expected) => {
    expect(parseRecipients(text).addresses).toEqual([expected]);
  });

  test.each([
    'Sam Okafor',
    'sam@example',
    'sam@@example.com',
    'sam @example.com',
    'sam.example.com',
    'sam okafor@example.com',
    'Sam. okafor@example.com',
    'sam@example.co uk',
    'sam@example.co. uk',
    'zoë@example.com',
  ])('reports %j as unreadable and keeps its neighbour', (entry) => {
    expect(parseRecipients(`dev@example.com, ${entry}`)).toEqual({
      addresses: ['dev@example.com'],
      unreadable: [entry],
    });
  });

  test('reports an invalid address in a space-separated list', () => {
    expect(parseRecipients('dev@example.com sam@example').unreadable).toEqual(['sam@example']);
  });

  test('returns only valid addresses for arbitrary text', () => {
    const token = fc.constantFrom('sam', '@example.com', ...'@.,;<>"\n\t ', 'mailto:', '⚽');
    fc.assert(
      fc.property(fc.array(token, { maxLength: 20 }), (tokens) =>
        parseRecipients(tokens.join('')).addresses.every(
          (address) => emailAddressSchema.parse(address) === address,
        ),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('addRecipients', () => {
  const createAddresses = (count) =>
    Array.from({ length: count }, (_, index) => `p${index}@example.com`);

  test('leaves the unreadable text in the field and names it', () => {
    expect(addRecipients(['dev@example.com'], 'luka@example.com; sam@example')).toEqual({
      recipients: ['dev@example.com', 'luka@example.com'],
      remainingText: 'sam@example',
      error: '“sam@example” isn’t an email address. Fix it or take it out.',
    });
  });

  test('does not count a duplicate against the limit', () => {
    expect(addRecipients(createAddresses(25), 'P0@example.com').error).toBeUndefined();
  });

  test('refuses a 26th recipient and keeps the text', () => {
    expect(addRecipients(createAddresses(25), 'sam@example.com')).toMatchObject({
      remainingText: 'sam@example.com',
      error: 'One email can go to 25 people, and that makes 26.',
    });
  });

  test('refuses text past the length limit', () => {
    expect(addRecipients([], 'a'.repeat(20_001)).error).toContain('20,000 characters');
  });
});
