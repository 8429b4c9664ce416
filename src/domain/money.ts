import * as z from 'zod';

import { MAX_FEE_PENCE } from './limits';
import { normalizeText } from './text';

/** The zero of each script whose digits a phone's numeric keypad can type. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const POUNDS = /^(?:£|gbp)? ?(.*?) ?(?:£|gbp|pounds?|quid)?$/;
const PENCE = /^(\d+) ?(?:p|pence)$/;
/** Each captures the whole pounds and the decimals. */
const AMOUNT_PATTERNS = [
  /^(\d*)[.,](\d{1,2})$/,
  /^(\d+)[.,]?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d{0,2}))?$/,
  // Without decimals, "1.250" could equally be a mistyped 1.25.
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizeMoneyText(text: string): string {
  return normalizeText(text)
    .replace(/[\uFF01-\uFF5E\uFFE1]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/\u066B/g, '.')
    .replace(/[’\u066C]/g, "'")
    .toLowerCase();
}

/** Returns the pence in an amount such as "£52.50", "52,5", "1,250" or "80p"; otherwise null. */
export function parseMoney(text: string): number | null {
  const normalized = normalizeMoneyText(text);
  const pence = PENCE.exec(normalized)?.[1];
  if (pence) return Number(pence);
  const amount = POUNDS.exec(normalized)?.[1] ?? '';
  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(amount);
    if (!match) continue;
    const [, pounds = '', decimals = ''] = match;
    return Number(pounds.replace(/\D/g, '')) * 100 + Number(decimals.padEnd(2, '0'));
  }
  return null;
}

/** Returns "1,250.00", which `parseMoney` reads back. */
export function formatAmount(pence: number): string {
  return (pence / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** Returns "£1,250.00". */
export function formatMoney(pence: number): string {
  return `£${formatAmount(pence)}`;
}

function describeUnreadableAmount(text: string): string {
  if (/(?!£)\p{Sc}/u.test(text)) return 'Costs are in pounds. Enter just the amount, like 52.50.';
  if (/^[£ ]*[-−–]/.test(text)) return 'The cost can’t be less than nothing.';
  if (/\.\d{3,}$/.test(text)) return 'Use at most two digits after the point, like 52.50 or 1250.';
  return 'Enter the cost as an amount, like 50 or 52.50.';
}

/** Converts a typed pitch cost to pence. */
export const costSchema = z.string().transform((text, context) => {
  const pence = parseMoney(text);
  if (pence !== null && pence <= MAX_FEE_PENCE) return pence;
  context.addIssue(
    pence === null
      ? describeUnreadableAmount(normalizeMoneyText(text))
      : `The cost can be up to ${formatMoney(MAX_FEE_PENCE)}.`,
  );
  return z.NEVER;
});
