import { toSearchKey } from './text';

export type SignupStatus = 'in' | 'reserve' | 'out';

/** What a heading, a note or an emoji says about a player. */
export interface Attributes {
  status?: SignupStatus;
  isGoalkeeper?: boolean;
}

const STATUSES_BY_PRECEDENCE: readonly SignupStatus[] = ['out', 'reserve', 'in'];
const PLACEHOLDER_NAME = /^player \d+$/i;
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

function createTerm(attributes: Attributes, ...alternatives: string[]) {
  return { attributes, pattern: new RegExp(`^(?:${alternatives.join('|')})(?: |$)`) };
}

/** Lower-case phrases without punctuation or digits. The first term that matches is used. */
const TERMS = [
  createTerm({}, 'subs? for .*', '(?:not |un)?paid(?: cash)?', 'to pay', '(?:running )?late'),
  createTerm(
    { isGoalkeeper: true },
    'gks?|g k|(?:goal ?)?keepers?|goalies?|in (?:goals?|nets?)|(?:goals?|nets?)$',
  ),
  createTerm(
    { status: 'out' },
    'outs?|(?:no|nope)(?= sorry|$)|injured|injuries|unavailable|absent|apologies|cancell?ed',
    '(?:dropped|dropping|pulled|drop) ?outs?|not (?:playing|coming|going|available|in$)',
    '(?:cant|cannot|can not|wont) (?:make it|make|play|come)|(?:count|take) me (?:out|off)',
  ),
  createTerm(
    { status: 'reserve' },
    'reserves?|res|subs?|substitutes?|bench|wait(?:ing)? ?list|waiting|stand ?bys?|back ?ups?',
    'maybes?|tbc|possibly|possibles?|unsure|not sure|doubtful|tentative',
  ),
  createTerm(
    { status: 'in' },
    'in|yes|yep|yeah|me(?: too)?|count me in|playing|confirmed|going|attending|available',
    'players?|names?|squad|starters|line ?up|outfield(?:ers)?|team (?:[ab]|one|two)',
    'reds|blues|bibs|non bibs|shirts|lights|darks',
  ),
  createTerm(
    {},
    'is|im|i am|i|sorry|please|pls|thanks|lads|guys|mate|all|for|so far|list|tonight|this week',
    'captain|capt|def|defender|mid|midfielder|fwd|striker|any|anywhere',
    WEEKDAY,
  ),
];

const SYMBOLS: readonly [RegExp, Attributes][] = [
  [/[🧤🥅]/u, { isGoalkeeper: true }],
  [/[❌❎✖✗✘🚫⛔👎🤕]/u, { status: 'out' }],
  [/[❓❔🤔🤷]/u, { status: 'reserve' }],
  [/[✅✔☑✓👍🙋]/u, { status: 'in' }],
];

/** Words of instructions and chatter. Those that are also names, such as "Will", are absent. */
const SENTENCE_WORDS = new Set(
  `please pls pay bring bringing brings add need needs needed let remember dont if the a is are be
  at by for from with of in it its we our your my me this that who whos anyone everyone else more
  hi hey hello thanks thank cheers ok okay sorry see same all no not only just free empty spare
  vacant open space spaces spot spots slot tbd etc note nb vs versus thats good full`.split(/\s+/),
);
/** Words that are a name when capitalised and a verb otherwise. */
const LOWER_CASE_VERBS = new Set(['will', 'may', 'might', 'can', 'has', 'was', 'but']);

/** Words of titles and match details. */
const DETAIL_WORD = new RegExp(
  `^(?:${WEEKDAY}s?|tonight|today|tomorrow|week|weekly|night|football|footy|footie|soccer|futsal` +
    '|fives|sevens|game|match|kick|pitch|venue|where|when|location|address|time|date|cost' +
    '|fee|each|account|list|signup|sign|teams?|players|lads|guys|total|deleted|omitted)$',
);

/** Returns the lower-case words of `text`, without accents, digits or punctuation. */
function splitWords(text: string): string[] {
  return (
    toSearchKey(text)
      .replace(/'/g, '')
      .match(/[\p{L}\p{M}]+/gu) ?? []
  );
}

/** "Out" overrides "reserve", which overrides "in". */
export function mergeAttributes(...list: Attributes[]): Attributes {
  return {
    status: STATUSES_BY_PRECEDENCE.find((status) => list.some((item) => item.status === status)),
    isGoalkeeper: list.some((item) => item.isGoalkeeper),
  };
}

export function parseSymbols(text: string): Attributes {
  const matches = SYMBOLS.filter(([pattern]) => pattern.test(text));
  return mergeAttributes(...matches.map(([, attributes]) => attributes));
}

/**
 * Reads the emoji in `text` and the known terms at its start. `isComplete` is true when no other
 * word follows them, as in "GK, paid".
 */
export function parseNote(text: string): Attributes & { isComplete: boolean } {
  let attributes = parseSymbols(text);
  let phrase = splitWords(text).join(' ');
  while (phrase !== '') {
    const term = TERMS.find(({ pattern }) => pattern.test(phrase));
    if (!term) break;
    attributes = mergeAttributes(attributes, term.attributes);
    phrase = phrase.replace(term.pattern, '');
  }
  return { ...attributes, isComplete: phrase === '' && !PLACEHOLDER_NAME.test(text) };
}

export function hasAttributes({ status, isGoalkeeper }: Attributes): boolean {
  return status !== undefined || !!isGoalkeeper;
}

/** A capital marks a name after the first word: "Tariq A", "Nguyen Thi My". */
export function isSentenceWord(word: string, index: number): boolean {
  if (index > 0 && LOWER_CASE_VERBS.has(word)) return true;
  const namePattern = index > 0 ? /^\p{Lu}\p{Ll}*\.?$/u : /^\p{Lu}\.?$/u;
  return !namePattern.test(word) && SENTENCE_WORDS.has(splitWords(word).join(''));
}

export function hasDetailWord(text: string): boolean {
  return splitWords(text).some((word) => DETAIL_WORD.test(word));
}
