import { playerNameSchema } from './fields';
import {
  hasDetailWord,
  isSentenceWord,
  mergeAttributes,
  parseNote,
  parseSymbols,
  type Attributes,
} from './signupListVocabulary';
import { normalizeText } from './text';

/** Longer text is never a name with notes. The limit also bounds the cost of every pattern. */
export const MAX_ITEM_LENGTH = 160;
const MAX_UNNUMBERED_WORD_COUNT = 5;

const GUESTS = /(['’]s )?(?:\+ ?|\bplus )([1-9]|one)(?![\d\p{L}])/iu;
const BRACKETED_NOTE = /[([{（]([^)\]}）]*)[)\]}）]?/g;
const NOTE_SEPARATOR = / -|- |[–—:=]|-(?=(?:gk|paid)\b)/i;
const MONEY = /[£$€] ?\d[\d.]*|\d[\d.]* ?[£$€]/g;
const NON_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N} .'’_\u200C-]|\uFE0F|\u20E3/gu;
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu;
const DATE_OR_TIME =
  /\d[:./]\d|\d ?(?:[ap]m|st|nd|rd|th)\b|\d{3}|\b(?:mon|tues?|wed|thu(?:rs?)?|fri|sat|sun) \d/i;
/** "Max" and "Price" are also names, so they count only before a number. */
const LIMIT_OR_PRICE = /^(?:price[ :-]+[£$€\d]|max[ :-]+\d\d)/i;
const POSSESSIVE = /['’]s$/;
const ADDRESS = /:\/\/|www\.|\w@\w/i;

/** One person on a list. */
export interface SignupItem extends Attributes {
  /** Null for text that only describes the previous person, such as "paid" or "+1". */
  name: string | null;
  guestCount: number;
  /** True for "Tom’s +1", which does not sign up Tom himself. */
  isGuestOnly: boolean;
}

function stripDecoration(text: string): string {
  const bareText = text.replace(MONEY, ' ').replace(NON_NAME_CHARACTERS, ' ');
  return normalizeText(bareText).replace(EDGE_PUNCTUATION, '');
}

/** Separates a note without punctuation from the name: "Idris gk", "GK Idris", "Ben is out". */
function splitNameAndNote(text: string, isNumbered: boolean): [name: string, note: string] {
  const words = text.split(' ');
  const [firstWord = '', ...otherWords] = words;
  if (otherWords.length > 0 && parseNote(firstWord).isGoalkeeper) {
    return [otherWords.join(' '), firstWord];
  }
  const noteIndex = words.findIndex((word, index) => {
    // A single letter is an initial.
    if (index === 0 || !/\p{L}.|^[a-z]$/u.test(word)) return false;
    if (POSSESSIVE.test(words[index - 1] ?? '')) return false;
    const isKnownNote = parseNote(words.slice(index).join(' ')).isComplete;
    return isKnownNote || (isNumbered && isSentenceWord(word, index));
  });
  if (noteIndex < 0) return [text, ''];
  return [words.slice(0, noteIndex).join(' '), words.slice(noteIndex).join(' ')];
}

/** A number in front is evidence of a name, so a numbered "Sunday Oliseh" passes. */
function isName(text: string, isNumbered: boolean): boolean {
  const words = text.split(' ');
  const isWellFormed =
    /^\p{L}/u.test(text) &&
    !words.some(isSentenceWord) &&
    !DATE_OR_TIME.test(text) &&
    playerNameSchema.safeParse(text).success;
  if (!isWellFormed || isNumbered) return isWellFormed;
  return words.length <= MAX_UNNUMBERED_WORD_COUNT && !hasDetailWord(text) && !/\d.* /.test(text);
}

/** Reads one name with its notes and marks. Returns null for any other text. */
export function parseSignupItem(text: string, isNumbered: boolean): SignupItem | null {
  if (text.length > MAX_ITEM_LENGTH || ADDRESS.test(text)) return null;
  const [, possessive, guestText = '0'] = GUESTS.exec(text) ?? [];
  const guestCount = /one/i.test(guestText) ? 1 : Number(guestText);

  const guestlessText = text.replace(GUESTS, ' ');
  const notes = Array.from(guestlessText.matchAll(BRACKETED_NOTE), ([, note = '']) => note);
  const unbracketedText = guestlessText
    .replace(BRACKETED_NOTE, ' ')
    .replace(/^[^\p{L}\p{N}]+/u, '');
  const [nameText = '', ...separatedNotes] = unbracketedText.split(NOTE_SEPARATOR);
  const isDetail = DATE_OR_TIME.test(unbracketedText) || LIMIT_OR_PRICE.test(unbracketedText);
  if (isDetail && !isNumbered) return null;

  const bareText = stripDecoration(nameText);
  const isNoteOnly = parseNote(bareText).isComplete && bareText.length !== 1;
  const [name, trailingNote] = isNoteOnly
    ? [null, bareText]
    : splitNameAndNote(bareText, isNumbered);
  if (name !== null && !isName(name, isNumbered)) return null;

  const attributes = mergeAttributes(
    parseSymbols(text),
    /\?/.test(nameText) || notes.includes('?') ? { status: 'reserve' } : {},
    ...[...notes, ...separatedNotes, trailingNote].map(parseNote),
  );
  return {
    name: name && normalizeText(name),
    ...attributes,
    guestCount,
    isGuestOnly: !!possessive,
  };
}
