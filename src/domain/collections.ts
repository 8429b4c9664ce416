import * as z from 'zod';

import {
  feeSchema,
  fixtureSchema,
  linkSchema,
  matchSchema,
  playerSchema,
  rsvpSchema,
  squadSchema,
  teamStyleSchema,
  tombstoneSchema,
  userSchema,
  type Tombstone,
} from './records';

/** Collections that the owner edits on the device and sync pushes. */
export const OWNER_COLLECTIONS = ['squads', 'players', 'fixtures', 'matches', 'fees'] as const;
/** Collections that only the server writes and the device caches. */
export const SERVER_COLLECTIONS = ['users', 'teamStyles', 'links', 'rsvps'] as const;

export type OwnerCollection = (typeof OWNER_COLLECTIONS)[number];
export type ServerCollection = (typeof SERVER_COLLECTIONS)[number];
export type CollectionName = OwnerCollection | ServerCollection;

const schemas = {
  squads: squadSchema,
  players: playerSchema,
  fixtures: fixtureSchema,
  matches: matchSchema,
  fees: feeSchema,
  users: userSchema,
  teamStyles: teamStyleSchema,
  links: linkSchema,
  rsvps: rsvpSchema,
};

export type RecordTypes = { [Name in CollectionName]: z.infer<(typeof schemas)[Name]> };
/** A live record or a tombstone of an owner-written collection. */
export type SyncedRecord = RecordTypes[OwnerCollection] | Tombstone;

export const recordSchemas: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = schemas;

export function isTombstone(value: unknown): value is Tombstone {
  return typeof value === 'object' && value !== null && 'deleted' in value && !!value.deleted;
}

/** Returns the record or tombstone in `value`, or null when it fails validation. */
export function parseRecord<Name extends CollectionName>(
  collection: Name,
  value: unknown,
): RecordTypes[Name] | Tombstone | null {
  const schema = isTombstone(value) ? tombstoneSchema : recordSchemas[collection];
  return schema.safeParse(value).data ?? null;
}
