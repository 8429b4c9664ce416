import { parseRecord, type SyncedRecord } from '@/domain/collections';
import { playerSchema } from '@/domain/records';
import { ServerError, type ServerErrorReason } from '@/domain/serverApi';
import type { FirebaseServices } from '@/services/services';

import type { LocalDatabase } from './localDatabase';
import { isLivePlayer, mergeRemoteRecord, type SyncedEntry } from './syncMerge';

export type PushServices = Pick<FirebaseServices, 'remoteDatabase' | 'serverApi'>;

/** These concern the connection or the account, so the record itself may still be accepted. */
const RETRYABLE_REASONS: readonly ServerErrorReason[] = [
  'unavailable',
  'unauthenticated',
  'accountDeleted',
];

/** Resolves with the version that the server holds afterwards. */
async function sendEntry(
  { remoteDatabase, serverApi }: PushServices,
  entry: SyncedEntry,
): Promise<SyncedRecord> {
  const { collection, record } = entry;
  // Only createPlayer can create a player, because it enforces the free tier's limit.
  const canCreate = !isLivePlayer(entry);
  const document =
    (await remoteDatabase.writeRecord(collection, record, { canCreate })) ??
    (await serverApi.callFunction('createPlayer', { player: playerSchema.parse(record) })).player;
  const remote = parseRecord(collection, document);
  if (remote) return remote;
  throw new ServerError(
    'invalidRequest',
    'A newer version of Evensides changed this. Update the app.',
  );
}

/**
 * Pushes `entry` and stores the outcome: the server's version, or the reason for a refusal.
 * Rejects when a retry can succeed. Stores nothing once `isActive` returns false.
 */
export async function pushEntry(
  services: PushServices,
  database: LocalDatabase,
  entry: SyncedEntry,
  isActive: () => boolean,
): Promise<void> {
  const { collection, record } = entry;
  try {
    const remote = await sendEntry(services, entry);
    await database.commitChanges(() =>
      isActive() ? mergeRemoteRecord(database, collection, remote) : [],
    );
  } catch (error) {
    if (!(error instanceof ServerError) || RETRYABLE_REASONS.includes(error.reason)) throw error;
    await database.commitChanges(() => {
      const isUnchanged = database.getEntry(collection, record.id) === entry;
      if (!isActive() || !isUnchanged) return [];
      return [{ collection, id: record.id, entry: { ...entry, rejection: error.message } }];
    });
  }
}
