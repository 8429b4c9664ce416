import * as z from 'zod';

import {
  parseRecord,
  recordSchemas,
  type CollectionName,
  type RecordTypes,
} from '@/domain/collections';
import type { Tombstone } from '@/domain/records';

const SCHEMA_VERSION = 1;
export const GUEST_OWNER_ID = 'guest';
export const PREFERENCES_SEGMENT = 'preferences';

export interface StoredEntry {
  collection: CollectionName;
  record: RecordTypes[CollectionName] | Tombstone;
  /** True until the server has this version or a newer one. */
  pending: boolean;
  /** The user-facing reason for which the server refused this version. */
  rejection?: string;
}

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  record: z.unknown(),
  pending: z.boolean(),
  rejection: z.string().optional(),
});

export function getKeyPrefix(ownerId: string): string {
  return `evensides:${ownerId}:`;
}

/** Returns the key of a record or preference, relative to `getKeyPrefix`. */
export function getEntryKey(
  segment: CollectionName | typeof PREFERENCES_SEGMENT,
  id: string,
): string {
  return `${segment}:${id}`;
}

export function serializeEntry({ record, pending, rejection }: StoredEntry): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, record, pending, rejection });
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(recordSchemas, name);
}

/** Returns null when `text` is corrupt or has an unknown schema version. */
export function parseEntry(entryKey: string, text: string | null): StoredEntry | null {
  const [collection = '', id] = entryKey.split(':');
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope || !isCollectionName(collection)) return null;
  const record = parseRecord(collection, envelope.record);
  if (!record || record.id !== id) return null;
  return { collection, record, pending: envelope.pending, rejection: envelope.rejection };
}
