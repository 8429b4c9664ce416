import { playerNameSchema } from './fields';
import { MAX_ITEM_LENGTH, parseSignupItem, type SignupItem } from './signupListItem';
import { findLatestCopyIndex, splitSignupLines, type SignupLine } from './signupListLines';
import {
  hasAttributes,
  mergeAttributes,
  parseNote,
  type Attributes,
  type SignupStatus,
} from './signupListVocabulary';

export interface SignupEntry {
  name: string;
  status: SignupStatus;
  isGoalkeeper: boolean;
}

/** Group 1 is a bracketed note, whose separators do not count. */
const ITEM_SEPARATOR = /(\([^()]{0,160}\))|[,;/|&•，、،；]| and |\+(?= ?\p{L})/gu;
const LABELLED_LINE = /^(.{1,40}?)(?::(?!\/\/)| [-–—] )(.*)$/;
const PLACE_LABEL = /venue|where|location|address|pitch/i;
const DETAIL_EMOJI = /^[*_ ]{0,3}[📍🏟📅🗓📆⏰💷💶💵]/u;
const BULLET = /^[-–—•·>]/;
const LETTER = /\p{L}/u;

interface ParsedLine {
  items: SignupItem[];
  /** Parts of the line that are neither a name nor a known note. */
  ignoredTexts: string[];
  heading?: Attributes;
}

const UNPARSED_LINE: ParsedLine = { items: [], ignoredTexts: [] };

/** Reads "Ana, Ben (GK) and Cal". Text whose first part is no name is a sentence, and gives none. */
function parseItems(text: string, isNumbered: boolean): ParsedLine {
  const parts = text.includes('://')
    ? [text]
    : text.replace(ITEM_SEPARATOR, (_, note?: string) => note ?? '\n').split('\n');
  const items: SignupItem[] = [];
  const ignoredTexts: string[] = [];
  for (const part of parts.map((untrimmed) => untrimmed.trim()).filter(Boolean)) {
    const previous = items.at(-1);
    const isRemark = isNumbered && previous !== undefined && /^\p{Ll}/u.test(part);
    const item = parseSignupItem(part, isNumbered && !previous);
    if (item?.name && !isRemark) items.push(item);
    else if (!previous && item?.guestCount) items.push(item);
    else if (!previous && LETTER.test(part)) return UNPARSED_LINE;
    else if (previous && item?.name === null) {
      Object.assign(previous, mergeAttributes(previous, item));
      previous.guestCount ||= item.guestCount;
    } else if (LETTER.test(part)) ignoredTexts.push(part);
  }
  return { items, ignoredTexts };
}

function parseHeading(text: string): Attributes | undefined {
  if (text.length > MAX_ITEM_LENGTH || BULLET.test(text)) return undefined;
  const note = parseNote(text.replace(/\([^()]*\)/g, ''));
  return note.isComplete && hasAttributes(note) ? note : undefined;
}

/** Reads "Reserves", "Reserves: Hugo, Ana", "Thursday: Ana, Ben", or names. */
function parseUnnumberedLine(text: string): ParsedLine {
  if (DETAIL_EMOJI.test(text)) return UNPARSED_LINE;
  const heading = LETTER.test(text) ? parseHeading(text) : undefined;
  if (heading) return { ...UNPARSED_LINE, heading };
  const [, label, rest = ''] = LABELLED_LINE.exec(text) ?? [];
  if (label === undefined) return parseItems(text, false);

  const labelHeading = parseHeading(label);
  const restLine = parseItems(rest, false);
  if (labelHeading) return { ...restLine, heading: labelHeading };
  const isTitledList = restLine.items.length > 1 && !PLACE_LABEL.test(label);
  return isTitledList && !/[,;]/.test(label) ? restLine : parseItems(text, false);
}

/** True for "I’m in", "👍" and "can’t make it, working late"; false for "in the car park". */
function isReply(text: string): boolean {
  if (text.length > MAX_ITEM_LENGTH || text.includes(':')) return false;
  const note = parseNote(text);
  if (note.isComplete) return hasAttributes(note);
  // An emoji beside an unknown word, as in "Raf ❌", describes that person and not the sender.
  const { status = 'in' } = parseNote(text.replace(/\p{So}/gu, ''));
  return status !== 'in';
}

/** Reads a one-line chat message. A reply signs up its sender. */
function parseMessage(sender: string, text: string): ParsedLine {
  if (isReply(text)) return parseItems(`${sender} (${text})`, true);
  if (text === '+1') return parseItems(sender, true);
  const line = parseUnnumberedLine(text);
  const isSignup =
    line.heading !== undefined ||
    line.items.length > 1 ||
    line.items.some((item) => hasAttributes(item) || sender.includes(item.name ?? '+'));
  return isSignup ? line : UNPARSED_LINE;
}

function parseLine({ text, marker, sender }: SignupLine, nextLine?: SignupLine): ParsedLine {
  if (marker !== 'none') return parseItems(text, marker === 'punctuated');
  const isWholeMessage = !nextLine?.source || nextLine.sender !== undefined;
  return sender !== undefined && isWholeMessage
    ? parseMessage(sender, text)
    : parseUnnumberedLine(text);
}

/** Keeps the items of the lines that belong to the list, with their heading's attributes. */
function collectItems(lines: SignupLine[], onIgnore: (text: string) => void): SignupItem[] {
  const parsedLines = lines.map((line, index) => ({
    ...line,
    ...parseLine(line, lines[index + 1]),
  }));
  const isNumberedLine = ({ marker, items }: (typeof parsedLines)[number]) =>
    marker === 'punctuated' || (marker === 'bare' && items.length > 0);
  const isNumberedList = parsedLines.filter(isNumberedLine).length > 1;

  const collectedItems: SignupItem[] = [];
  let section: Attributes = {};
  // In a numbered list, a name without a number counts only directly below a heading or a name.
  let previousKind: 'heading' | 'names' | 'other' = 'other';
  for (const line of parsedLines) {
    const { source, heading, items } = line;
    if (line.sender !== undefined) section = {};
    if (source === '') {
      if (previousKind === 'heading') continue;
      section = { status: section.status };
      previousKind = 'other';
      continue;
    }
    const isListed: boolean =
      !isNumberedList ||
      isNumberedLine(line) ||
      previousKind !== 'other' ||
      heading !== undefined ||
      (line.sender !== undefined && items.some(hasAttributes));
    if (items.length > 0 && isListed) {
      const lineAttributes = heading ?? section;
      items.forEach((item) =>
        collectedItems.push({ ...item, ...mergeAttributes(item, lineAttributes) }),
      );
      line.ignoredTexts.forEach((text) => onIgnore(text));
      // "GK: Noah" describes its own line, while "Out: Petra" also covers the lines below.
      if (heading) section = { status: heading.status };
      previousKind = 'names';
    } else if (heading && !LETTER.test(LABELLED_LINE.exec(line.text)?.[2] ?? '')) {
      section = heading;
      previousKind = 'heading';
    } else {
      onIgnore(source);
      previousKind = 'other';
    }
  }
  return collectedItems;
}

/** Expands "Tom +2" to "Tom", "Tom +1" and "Tom +2". A host who is already listed is not repeated. */
function expandGuests(items: SignupItem[], onIgnore: (text: string) => void): SignupEntry[] {
  const entries: SignupEntry[] = [];
  const guestCountsByHost = new Map<string, number>();
  let hostName = '';
  for (const { name, status = 'in', isGoalkeeper = false, guestCount, isGuestOnly } of items) {
    hostName = name ?? hostName;
    const earlierGuestCount = guestCountsByHost.get(hostName);
    const isHostListed = guestCount > 0 && (isGuestOnly || earlierGuestCount !== undefined);
    if (name && !isHostListed) entries.push({ name, status, isGoalkeeper });
    guestCountsByHost.set(hostName, (earlierGuestCount ?? 0) + guestCount);

    for (let index = 1; index <= guestCount; index++) {
      const guestName = `${hostName || 'Guest'} +${(earlierGuestCount ?? 0) + index}`;
      if (playerNameSchema.safeParse(guestName).success) {
        entries.push({ name: guestName, status, isGoalkeeper: false });
      } else onIgnore(guestName);
    }
  }
  return entries;
}

/**
 * Reads the names in a list pasted from a chat or a spreadsheet, in order, repeats included.
 * `onIgnore` receives each line, or part of one, that gave neither a name nor a heading.
 */
export function parseSignupList(
  text: string,
  onIgnore: (text: string) => void = () => undefined,
): SignupEntry[] {
  const lines = splitSignupLines(text);
  const startIndex = findLatestCopyIndex(lines);
  for (const { source } of lines.slice(0, startIndex)) if (source !== '') onIgnore(source);
  return expandGuests(collectItems(lines.slice(startIndex), onIgnore), onIgnore);
}
