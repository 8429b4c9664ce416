import * as z from 'zod';

import type { KeyValueStorage } from '@/services/services';

import { parseJson } from './storageFormat';

const SESSION_KEY = 'evensides-session';

const storedSessionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('guest') }),
  z.object({
    status: z.literal('signedIn'),
    account: z.object({ id: z.string(), email: z.string(), emailVerified: z.boolean() }),
  }),
  /** Lets the next start finish a sign-out that was interrupted. */
  z.object({ status: z.literal('signingOut'), accountId: z.string(), keepUnsynced: z.boolean() }),
]);

/** A copy of the account, because Firebase Auth reports its own only after a network request. */
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(storage: KeyValueStorage): Promise<StoredSession> {
  const [pair] = await storage.multiGet([SESSION_KEY]);
  return storedSessionSchema.safeParse(parseJson(pair?.[1] ?? null)).data ?? { status: 'guest' };
}

export function writeStoredSession(
  storage: KeyValueStorage,
  session: StoredSession,
): Promise<void> {
  return storage.multiSet([[SESSION_KEY, JSON.stringify(session)]]);
}
