import * as z from 'zod';

import { MAX_SCORE } from './limits';
import type { Score } from './matchState';
import { normalizeText } from './text';

/** Returns null unless `text` is an integer from 0 to `MAX_SCORE`. */
export function parseScoreText(text: string): number | null {
  // NFKC converts the full-width digits of East Asian keyboards.
  const digits = normalizeText(text).normalize('NFKC');
  return /^\d+$/.test(digits) && Number(digits) <= MAX_SCORE ? Number(digits) : null;
}

/** Parses both typed scores. The output is null when both are blank. */
export const scoreTextsSchema = z
  .object({ scoreA: z.string(), scoreB: z.string() })
  .transform((texts, context): Score | null => {
    const blankCount = Object.values(texts).filter((text) => normalizeText(text) === '').length;
    if (blankCount === 2) return null;
    const scoreA = parseScoreText(texts.scoreA);
    const scoreB = parseScoreText(texts.scoreB);
    if (scoreA !== null && scoreB !== null) return { scoreA, scoreB };
    context.addIssue(
      blankCount === 1
        ? 'Enter a score for both teams.'
        : `A score is a whole number from 0 to ${MAX_SCORE}.`,
    );
    return z.NEVER;
  });

export type ScoreTexts = z.input<typeof scoreTextsSchema>;
