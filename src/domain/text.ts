// ZWJ and ZWNJ (U+200C, U+200D) are excluded: emoji sequences and Persian spelling need them.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFE\uFFFF]/g;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const UNPAIRED_SURROGATES = /\p{Cs}/gu;
// The lookbehind tries each run once, which keeps a long run in the middle linear.
const EDGE_SPACES_AND_JOINERS = /^[ \u200C\u200D]+|(?<![ \u200C\u200D])[ \u200C\u200D]+$/g;
const MARKS_AND_JOINERS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F\u200C\u200D]|\uFE0F/g;

/** Text that normalisation leaves unchanged; most names, so lists skip that work. */
const CLEAN_ASCII = /^[!-~]+(?: [!-~]+)*$/;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

/** Returns single-line NFC text without invisible characters or surplus whitespace. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNPAIRED_SURROGATES, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .replace(EDGE_SPACES_AND_JOINERS, '')
    .normalize('NFC');
}

/** Returns lower-case text without accents, for substring search and sorting. */
export function toSearchKey(text: string): string {
  if (CLEAN_ASCII.test(text)) return text.toLowerCase();
  return normalizeText(text)
    .normalize('NFKD')
    .replace(MARKS_AND_JOINERS, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => LETTER_REPLACEMENTS[character] ?? character);
}

/** Returns a key that is equal for names that differ only in case, accents or spaces. */
export function toNameKey(name: string): string {
  return toSearchKey(name).replace(/ /g, '');
}

/** Formats `count` with the matching noun: "1 match", "3 matches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats `items` as "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the non-empty `details` as "A · B". */
export function joinDetails(details: readonly (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
