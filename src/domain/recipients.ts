import * as z from 'zod';

import { emailAddressSchema } from './fields';
import { MAX_PASTED_TEXT_LENGTH, MAX_RECIPIENTS_PER_EMAIL } from './limits';
import { formatList, normalizeText } from './text';

export interface ParsedRecipients {
  /** Lower case, each once, in the order of the text. */
  addresses: string[];
  /** The parts of the text that hold no valid address. */
  unreadable: string[];
}

const LINE_BREAK = /[\r\n\u2028\u2029]+/;
/** A quoted display name, or Outlook's unquoted "Patel, Dev <…>", up to its angle bracket. */
const DISPLAY_NAME = /"[^"]*" ?(?=<)|(?:^|[,;]) ?[\p{L} '’-]+,[\p{L} .'’-]+(?=<)/gu;
const HEADER_NAME = /^(?:to|cc|bcc):/i;
const ENTRY_SEPARATOR = /[,;،、|]/;
const WORD_SEPARATOR = /[ <>()[\]"“”:]+/;
const EDGE_PUNCTUATION = /^[-'‘•*.]+|['.!?]+$/g;
const MAILTO_QUERY = /(mailto:[^ ?]*)\?[^ >)]*/gi;
/** A word of an entry that was probably meant as an address, such as "sam.example.com". */
const DOMAIN_LIKE = /\p{L}{2}\.(?:com|org|net|uk)$/iu;
/** A stray space, as in "sam. lee@…" or "…@example.co uk", leaves a valid but different address. */
const SPLIT_LOCAL_PART = /(?:^| )(?!and |or )(?:[a-z][a-z\d]*|[\w.]*[a-z][._]) [\w.+'-]+@/;
const SPLIT_DOMAIN = /@[\w.-]+ (?!and |or )\.?[a-z]+(?: |$)/;
const MAX_QUOTED_ENTRY_COUNT = 3;
const MAX_QUOTED_ENTRY_LENGTH = 60;

function parseEntry(entry: string): ParsedRecipients {
  const words = entry
    .replace(/’/g, "'")
    .split(WORD_SEPARATOR)
    .map((word) => word.replace(EDGE_PUNCTUATION, ''))
    .filter((word) => word.includes('@') || DOMAIN_LIKE.test(word));
  const results = words.map((word) => ({ word, address: emailAddressSchema.safeParse(word).data }));
  const addresses = results.flatMap(({ address }) => address ?? []);
  if (addresses.length === 0 || SPLIT_LOCAL_PART.test(entry) || SPLIT_DOMAIN.test(entry)) {
    return { addresses: [], unreadable: [entry] };
  }
  return { addresses, unreadable: results.flatMap(({ word, address }) => (address ? [] : word)) };
}

function splitLine(line: string): string[] {
  // A tab divides the cells of a spreadsheet row, as a colon divides a name from its address.
  return normalizeText(line.replace(/\t/g, ': '))
    .normalize('NFKC')
    .replace(HEADER_NAME, '')
    .replace(MAILTO_QUERY, '$1')
    .replace(DISPLAY_NAME, ',')
    .split(ENTRY_SEPARATOR)
    .map((entry) => entry.trim())
    .filter((entry) => /[\p{L}\p{N}@]/u.test(entry));
}

/** Reads addresses as people paste them from a mail header, a spreadsheet or a chat. */
export function parseRecipients(text: string): ParsedRecipients {
  const entries = text.split(LINE_BREAK).flatMap(splitLine).map(parseEntry);
  return {
    addresses: [...new Set(entries.flatMap((entry) => entry.addresses))],
    unreadable: [...new Set(entries.flatMap((entry) => entry.unreadable))],
  };
}

function describeUnreadable(entries: readonly string[]): string {
  const quoted = entries.slice(0, MAX_QUOTED_ENTRY_COUNT).map((entry) => {
    const start = [...entry].slice(0, MAX_QUOTED_ENTRY_LENGTH).join('');
    return `“${start}${start === entry ? '' : '…'}”`;
  });
  if (entries.length > quoted.length) quoted.push(`${entries.length - quoted.length} more`);
  return entries.length === 1
    ? `${formatList(quoted)} isn’t an email address. Fix it or take it out.`
    : `${formatList(quoted)} aren’t email addresses. Fix them or take them out.`;
}

export interface RecipientList {
  recipients: string[];
  /** The text that could not be added; it stays in the field. */
  remainingText: string;
  error?: string;
}

/** Moves the addresses in `text` into `recipients`. Past a limit, nothing moves. */
export function addRecipients(recipients: string[], text: string): RecipientList {
  const refuse = (error: string) => ({ recipients, remainingText: text, error });
  if (text.length > MAX_PASTED_TEXT_LENGTH) {
    return refuse(
      `You can paste up to ${MAX_PASTED_TEXT_LENGTH.toLocaleString('en-GB')} characters.`,
    );
  }
  const { addresses, unreadable } = parseRecipients(text);
  const merged = [...new Set([...recipients, ...addresses])];
  if (merged.length > MAX_RECIPIENTS_PER_EMAIL) {
    return refuse(
      `One email can go to ${MAX_RECIPIENTS_PER_EMAIL} people, and that makes ${merged.length}.`,
    );
  }
  const error = unreadable.length > 0 ? describeUnreadable(unreadable) : undefined;
  return { recipients: merged, remainingText: unreadable.join('\n'), error };
}

/** The recipient list and the text still in its field; the output includes the text's addresses. */
export const recipientFormSchema = z
  .object({ recipients: z.array(z.string()), text: z.string() })
  .transform((values, context) => {
    const { recipients, error } = addRecipients(values.recipients, values.text);
    const message = error ?? (recipients.length === 0 ? 'Add at least one address.' : undefined);
    if (message) context.addIssue({ code: 'custom', path: ['text'], message });
    return { recipients };
  });
