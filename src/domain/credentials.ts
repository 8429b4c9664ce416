import * as z from 'zod';

import { emailAddressSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 8;
export const DELETE_CONFIRMATION_WORD = 'DELETE';

const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const signInSchema = z.object({
  email: emailAddressSchema,
  password: currentPasswordSchema,
});

export const signUpSchema = z.object({
  email: emailAddressSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const resetPasswordSchema = z.object({ email: emailAddressSchema });

export const deleteAccountSchema = z.object({
  // Phone keyboards append a space to a suggested word.
  confirmation: z
    .string()
    .refine(
      (text) => text.trim().toUpperCase() === DELETE_CONFIRMATION_WORD,
      `Type ${DELETE_CONFIRMATION_WORD} to confirm.`,
    ),
  password: currentPasswordSchema,
});

export type Credentials = z.infer<typeof signInSchema>;
