import * as z from 'zod';

import {
  benchPolicySchema,
  calendarDateSchema,
  colourSchema,
  emailAddressSchema,
  idSchema,
  pitchSchema,
  playerNameSchema,
  positionSchema,
  ratingSchema,
  rsvpAnswerSchema,
  scoreSchema,
  squadNameSchema,
  teamNameSchema,
  teamSizeSchema,
  tierSchema,
  timeOfDaySchema,
  timestampSchema,
  timeZoneSchema,
} from './fields';
import {
  MAX_FEE_PENCE,
  MAX_POOL_SIZE,
  MAX_RECIPIENTS_PER_EMAIL,
  MAX_REMINDER_MINUTES,
  MAX_SKIPPED_DATE_COUNT,
  MAX_SQUADS_PER_PLAYER,
} from './limits';

const versionFields = {
  id: idSchema,
  ownerId: idSchema,
  updatedAt: timestampSchema,
  mutationId: idSchema,
};
const syncFields = { ...versionFields, createdAt: timestampSchema, deleted: z.literal(false) };
const serverFields = { id: idSchema, ownerId: idSchema, createdAt: timestampSchema };

export const tombstoneSchema = z.object({ ...versionFields, deleted: z.literal(true) });

export const squadSchema = z.object({
  ...syncFields,
  name: squadNameSchema,
  benchPolicy: benchPolicySchema,
  emailRecipients: z.array(emailAddressSchema).max(MAX_RECIPIENTS_PER_EMAIL),
});

export const playerSchema = z.object({
  ...syncFields,
  name: playerNameSchema,
  rating: ratingSchema,
  position: positionSchema,
  /** May hold ids of deleted squads. */
  squadIds: z.array(idSchema).max(MAX_SQUADS_PER_PLAYER),
});

export const fixtureSchema = z.object({
  ...syncFields,
  squadId: idSchema,
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  kickoffTime: timeOfDaySchema,
  timeZone: timeZoneSchema,
  pitch: pitchSchema,
  size: teamSizeSchema,
  teamAStyleId: idSchema,
  teamBStyleId: idSchema,
  /** Minutes before kick-off; null disables both reminders. */
  reminderMinutes: z.int().min(0).max(MAX_REMINDER_MINUTES).nullable(),
  emailReminders: z.boolean(),
  skippedDates: z.array(calendarDateSchema).max(MAX_SKIPPED_DATE_COUNT),
});

export const lineupPlayerSchema = playerSchema.pick({
  id: true,
  name: true,
  rating: true,
  position: true,
});

const lineupPlayersSchema = z.array(lineupPlayerSchema).max(MAX_POOL_SIZE);

export const lineupSchema = z.object({
  teamA: lineupPlayersSchema,
  teamB: lineupPlayersSchema,
  bench: lineupPlayersSchema,
});

export const matchSchema = z.object({
  ...syncFields,
  squadId: idSchema,
  fixtureId: idSchema.nullable(),
  /** The fixture occurrence that this match replaces; unchanged when `kickoff` is edited. */
  fixtureDate: calendarDateSchema.nullable(),
  kickoff: timestampSchema,
  timeZone: timeZoneSchema,
  pitch: pitchSchema,
  size: teamSizeSchema,
  lineup: lineupSchema,
  teamAStyleId: idSchema,
  teamBStyleId: idSchema,
  scoreA: scoreSchema.nullable(),
  scoreB: scoreSchema.nullable(),
  /** A `draft` has no line-up yet. Only a `played` match counts in stats. */
  status: z.enum(['draft', 'saved', 'played', 'cancelled']),
});

const payerSchema = playerSchema.pick({ id: true, name: true });
const penceSchema = z.int().min(0).max(MAX_FEE_PENCE);

/**
 * `id` is the match id. Payers are derived (both teams, minus `exemptPlayerIds`, plus
 * `extraPayers`), so they follow a line-up edit without a second write.
 */
export const feeSchema = z.object({
  ...syncFields,
  totalPence: penceSchema,
  exemptPlayerIds: z.array(idSchema).max(MAX_POOL_SIZE),
  extraPayers: z.array(payerSchema).max(MAX_POOL_SIZE),
  /** `id` is the player id; `amountPence` is the share at the time of payment. */
  payments: z.array(payerSchema.extend({ amountPence: penceSchema })).max(MAX_POOL_SIZE),
});

/** `id` and `ownerId` are both the Firebase Auth uid. */
export const userSchema = z.object({ ...serverFields, email: z.string(), tier: tierSchema });

export const teamStyleSchema = z.object({
  ...serverFields,
  name: teamNameSchema,
  colour: colourSchema,
});

export const slugSchema = z.string().regex(/^[A-Za-z0-9]{10}$/);

/** `id` is the match id. Revoking a link deletes the document. */
export const linkSchema = z.object({ ...serverFields, slug: slugSchema });

export const rsvpSchema = z.object({
  ...serverFields,
  matchId: idSchema,
  displayName: playerNameSchema,
  answer: rsvpAnswerSchema,
  updatedAt: timestampSchema,
});

export type Tombstone = z.infer<typeof tombstoneSchema>;
export type Squad = z.infer<typeof squadSchema>;
export type Player = z.infer<typeof playerSchema>;
export type Fixture = z.infer<typeof fixtureSchema>;
export type LineupPlayer = z.infer<typeof lineupPlayerSchema>;
export type Lineup = z.infer<typeof lineupSchema>;
export type Match = z.infer<typeof matchSchema>;
export type Fee = z.infer<typeof feeSchema>;
export type User = z.infer<typeof userSchema>;
export type TeamStyle = z.infer<typeof teamStyleSchema>;
export type Link = z.infer<typeof linkSchema>;
export type Rsvp = z.infer<typeof rsvpSchema>;

/** A record without the fields that the local database assigns on every write. */
export type RecordInput<Value> = Omit<Value, Exclude<keyof typeof syncFields, 'id'>>;
export type MatchInput = RecordInput<Match>;
