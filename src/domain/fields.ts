import * as z from 'zod';

import {
  MAX_PITCH_LENGTH,
  MAX_PLAYER_NAME_LENGTH,
  MAX_RATING,
  MAX_SCORE,
  MAX_SQUAD_NAME_LENGTH,
  MAX_TEAM_NAME_LENGTH,
  MAX_TEAM_SIZE,
  MIN_TEAM_SIZE,
  RATING_STEP,
} from './limits';
import { normalizeText } from './text';

function createTextSchema(label: string, maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .max(maxLength, `${label} can be up to ${maxLength} characters.`);
}

function createNameSchema(label: string, maxLength: number) {
  return createTextSchema(label, maxLength).min(1, 'Enter a name.');
}

export const playerNameSchema = createNameSchema('A name', MAX_PLAYER_NAME_LENGTH);
export const squadNameSchema = createNameSchema('A squad name', MAX_SQUAD_NAME_LENGTH);
export const teamNameSchema = createNameSchema('A team name', MAX_TEAM_NAME_LENGTH);
export const pitchSchema = createTextSchema('The pitch', MAX_PITCH_LENGTH);

export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
/** Epoch milliseconds, up to the year 5138. */
export const timestampSchema = z.int().min(0).max(1e14);
export const timeZoneSchema = z.string().min(1).max(64);
export const calendarDateSchema = z.iso.date();
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const colourSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
export const ratingSchema = z.number().min(0).max(MAX_RATING).multipleOf(RATING_STEP);
export const positionSchema = z.enum(['gk', 'outfield', 'any']);
export const teamSizeSchema = z.int().min(MIN_TEAM_SIZE).max(MAX_TEAM_SIZE);
export const scoreSchema = z.int().min(0).max(MAX_SCORE);
export const benchPolicySchema = z.enum(['fewestGames', 'mostGames']);
export const rsvpAnswerSchema = z.enum(['in', 'maybe', 'out']);
export const tierSchema = z.enum(['free', 'paid']);
export const emailAddressSchema = z
  .string()
  .overwrite(normalizeText)
  .toLowerCase()
  .max(254, 'An email address can be up to 254 characters.')
  .regex(z.regexes.email, 'Enter an email address like name@example.com.');

export type Position = z.infer<typeof positionSchema>;
export type BenchPolicy = z.infer<typeof benchPolicySchema>;
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;
export type Tier = z.infer<typeof tierSchema>;
