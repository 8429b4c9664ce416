import { findTable } from './signupListTable';
import { normalizeText } from './text';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** "[14/01/2027, 18:02:11] Ana: " on iOS and the web; "14/01/2027, 18:02 - Ana: " on Android. */
const MESSAGE_PREFIX =
  /^(?:\[\d[^\]]{3,30}\]|\d[\d/.-]{4,9},? \d\d?[:.]\d\d(?: ?[ap]\.?m\.?)? -) ([^:]{1,60}): ?/i;
/** Keycap emoji, circled numbers, "a)", or up to three digits of any script; then punctuation. */
const NUMBER_MARKER =
  /^[*_#([ ]{0,4}(?:((?:\d\uFE0F?\u20E3){1,3}|🔟|\p{No}|[a-z]\))|\p{Nd}{1,3}(?!\p{Nd}))([*_ ]{0,3}[.):\]\-–—,;|/．）、。]{1,3})?/u;
/** "5-a-side", "7v7", "8pm", "14th", "3G", "19:30", "14/1". */
const NUMERIC_DETAIL =
  /^[*_ ]{0,4}\d{1,3}(?:[ -]?(?:a[ -]?side|vs? ?\d|[ap]m\b)|(?:st|nd|rd|th|g)\b|[:./-]\d)/i;
const DAY_AND_MONTH =
  /^[*_ ]{0,4}\d\d?\.? (?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|(?:oct(?:ober)?|nov|dec)(?:ember)?)\b/i;
/** No script stacks this many marks, and normalising a longer run takes quadratic time. */
const EXCESS_MARKS = /(\p{M}{16})\p{M}+/gu;
const HTML_TAG = /<\/?[a-z]{1,6}>/gi;
const INLINE_NUMBER = / (?=\d\d?[.)] ?\p{L})/u;
const STRUCK_CHARACTERS = /(?:[^\u0336]\u0336)+/gu;
const STRUCK_TEXT = /~{1,2}([^~ ](?:[^~]{0,160}[^~ ])?)~{1,2}(?!\p{L})/gu;

export interface SignupLine {
  /** The line as pasted, for display. */
  source: string;
  /** The line without its message prefix and number. */
  text: string;
  /** `punctuated` is "1." or a table row; `bare` is "1 ", which may also start a sentence. */
  marker: 'punctuated' | 'bare' | 'none';
  /** Set on the first line of a copied chat message. */
  sender?: string;
}

/** Rewrites "~Dev~ Eli" as "Dev ❌, Eli". */
function markStruckText(text: string): string {
  return text
    .replace(STRUCK_CHARACTERS, (run) => `~${run.replaceAll('\u0336', '').trim()}~`)
    .replace(STRUCK_TEXT, (_, struck: string) => `${struck.replaceAll(',', ' ❌,')} ❌,`);
}

function splitMarker(text: string, isAfterNumber: boolean): Pick<SignupLine, 'text' | 'marker'> {
  // "14 Jan" is a date in a title, and a player in the middle of a numbered list.
  const isDate = !isAfterNumber && DAY_AND_MONTH.test(text) && !/^1\D/.test(text);
  const match = isDate || NUMERIC_DETAIL.test(text) ? null : NUMBER_MARKER.exec(text);
  if (!match) return { text, marker: 'none' };
  const [markerText, symbol, punctuation] = match;
  const marker = symbol || punctuation ? 'punctuated' : 'bare';
  return { text: text.slice(markerText.length).trim(), marker };
}

/** Splits pasted text into lines, and "1. Ana 2. Ben" into one line per number. */
export function splitSignupLines(pastedText: string): SignupLine[] {
  const lines: SignupLine[] = [];
  const rawLines = pastedText.replace(EXCESS_MARKS, '$1').replace(HTML_TAG, '').split(LINE_BREAK);
  const table = findTable(rawLines);
  for (const rawLine of rawLines.slice(0, table?.headerIndex)) {
    const source = normalizeText(rawLine);
    if (source === '') {
      if (lines.at(-1)?.source) lines.push({ source, text: '', marker: 'none' });
      continue;
    }
    const line = normalizeText(rawLine.trim().replaceAll('\t', '|'));
    const [prefix = '', sender] = MESSAGE_PREFIX.exec(line) ?? [];
    const body = markStruckText(line.slice(prefix.length));
    const parts = /(?:^| )1[.)]/.test(body) ? body.split(INLINE_NUMBER) : [body];
    parts.forEach((part, index) => {
      const isAfterNumber = (lines.at(-1)?.marker ?? 'none') !== 'none';
      lines.push({
        source: parts.length > 1 ? part : source,
        sender: index === 0 ? sender : undefined,
        ...splitMarker(part, isAfterNumber),
      });
    });
  }
  const tableLines = table?.rows.map((row) => ({ ...row, marker: 'punctuated' as const })) ?? [];
  return [...lines, ...tableLines];
}

/**
 * Groups pass a numbered list on by posting it again with one more name. Returns the index of the
 * chat message that holds its latest copy, or 0.
 */
export function findLatestCopyIndex(lines: readonly SignupLine[]): number {
  const messages: { startIndex: number; texts: string[] }[] = [];
  lines.forEach(({ sender, marker, text }, index) => {
    if (sender !== undefined) messages.push({ startIndex: index, texts: [] });
    if (marker !== 'none' && text !== '') messages.at(-1)?.texts.push(text);
  });
  const earlierTexts = new Set<string>();
  let latestIndex = 0;
  for (const { startIndex, texts } of messages) {
    const repeatCount = texts.filter((text) => earlierTexts.has(text)).length;
    const isCopy = repeatCount > 0 && texts.length > 1 && 2 * repeatCount >= earlierTexts.size;
    if (isCopy) latestIndex = startIndex;
    texts.forEach((text) => earlierTexts.add(text));
  }
  return latestIndex;
}
