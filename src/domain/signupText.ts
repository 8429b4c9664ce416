import * as z from 'zod';

import { MAX_PASTED_TEXT_LENGTH, MAX_POOL_SIZE } from './limits';
import { parseSignupList } from './signupList';

export const pastedTextSchema = z
  .string()
  .max(
    MAX_PASTED_TEXT_LENGTH,
    `A list can be up to ${MAX_PASTED_TEXT_LENGTH.toLocaleString('en-GB')} characters. Copy just the message with the names.`,
  );

/** Returns why `text` cannot be previewed, or undefined. Text over the limit is never parsed. */
export function findSignupTextError(text: string): string | undefined {
  const { error } = pastedTextSchema.safeParse(text);
  if (error) return error.issues[0]?.message;
  const nameCount = parseSignupList(text).length;
  if (nameCount === 0) return 'No names found. Put each name on its own line.';
  return nameCount > MAX_POOL_SIZE
    ? `A list can have up to ${MAX_POOL_SIZE} names, and this one has ${nameCount}.`
    : undefined;
}
