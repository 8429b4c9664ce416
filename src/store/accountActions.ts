import type { Credentials } from '@/domain/credentials';
import { ServerError } from '@/domain/serverApi';

import type { AppContextValue } from './appContext';
import type { SyncedEntry } from './syncMerge';

export async function signIn(
  app: AppContextValue,
  { email, password }: Credentials,
): Promise<void> {
  await app.session.activateAccount(await app.services.auth.signIn(email, password));
}

/** Resolves with whether the verification email was sent; Settings can send it again. */
export async function signUp(
  { services, session }: AppContextValue,
  { email, password }: Credentials,
): Promise<{ isVerificationSent: boolean }> {
  await session.activateAccount(await services.auth.signUp(email, password));
  const isVerificationSent = await services.auth.sendVerificationEmail().then(
    () => true,
    () => false,
  );
  return { isVerificationSent };
}

/** Deletes the account on the server, then everything that this device stores for it. */
export async function deleteAccount(
  { services, session, database }: AppContextValue,
  password: string,
): Promise<void> {
  await services.auth.reauthenticate(password);
  try {
    await services.serverApi.callFunction('deleteAccount', {});
  } catch (error) {
    // An earlier request succeeded, and its response was lost.
    if (!(error instanceof ServerError && error.reason === 'accountDeleted')) throw error;
  }
  await session.removeAccount(database.ownerId);
}

/** Drops a version that the server refused. The server's own version, if any, replaces it. */
export async function discardRejectedEntry(
  { session, database }: AppContextValue,
  { collection, record }: SyncedEntry,
): Promise<void> {
  await database.commitChanges(() => {
    const isUnchanged = database.getEntry(collection, record.id)?.record === record;
    return isUnchanged ? [{ collection, id: record.id, entry: null }] : [];
  });
  await session.restartSync();
}

/** Removes the stored values that cannot be read. The server's copies, if any, replace them. */
export async function removeDamagedEntries({ session, database }: AppContextValue): Promise<void> {
  await database.removeUnreadableEntries();
  await session.restartSync();
}
