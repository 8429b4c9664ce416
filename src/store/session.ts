import { createStore } from 'zustand/vanilla';

import type { Account } from '@/services/authService';
import { createUnavailableError } from '@/services/serverApi';
import type { FirebaseServices, Services } from '@/services/services';

import { LocalDatabase, type DatabaseServices } from './localDatabase';
import { GUEST_OWNER_ID } from './storageFormat';
import { readStoredSession, writeStoredSession, type StoredSession } from './storedSession';
import { INITIAL_SYNC_STATE, startSyncEngine, type SyncEngine, type SyncState } from './syncEngine';
import { scheduleSystemTimeout, type ScheduleTimeout } from './syncTimer';

export type SessionServices = DatabaseServices &
  FirebaseServices &
  Pick<Services, 'network' | 'foreground'>;

export interface SessionState extends SyncState {
  /** The database of `account`, or of the guest. Null until it has loaded. */
  database: LocalDatabase | null;
  loadFailed: boolean;
  account: Account | null;
  isOnline: boolean;
}

/** A failed background step is repeated by the next start or foreground event. */
function ignoreFailure(): void {}

/** Decides whose database is open, and syncs it while an account is signed in. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    ...INITIAL_SYNC_STATE,
    database: null,
    loadFailed: false,
    account: null,
    isOnline: true,
  }));
  private syncEngine: SyncEngine | null = null;
  private transitionQueue: Promise<unknown> = Promise.resolve();
  private isStarted = false;
  /** Undefined until the auth service has restored its state. */
  private authAccount: Account | null | undefined;
  /** While true, an account that the auth service reports is the one being signed out. */
  private isAuthSignOutPending = false;

  constructor(
    private readonly services: SessionServices,
    private readonly scheduleTimeout: ScheduleTimeout,
  ) {}

  /** Opens the stored account without waiting for the network. Returns the stop function. */
  start = (): (() => void) => {
    const { auth, network, foreground } = this.services;
    this.isStarted = true;
    this.retryLoad();
    const unsubscribeFunctions = [
      auth.subscribe((account) => {
        this.authAccount = account;
        this.enqueueTransition(() => this.followAuthAccount()).catch(ignoreFailure);
      }),
      network.subscribe((isOnline) => {
        const hasReconnected = isOnline && !this.store.getState().isOnline;
        this.store.setState({ isOnline });
        if (hasReconnected) this.resumeSync();
      }),
      foreground.subscribe(() => this.resumeSync()),
    ];
    return () => {
      this.isStarted = false;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.stopSync();
    };
  };

  retryLoad = (): void => {
    this.store.setState({ loadFailed: false });
    this.enqueueTransition(() => this.restoreSession()).catch(ignoreFailure);
  };

  /** Pushes the queue now. Rejects with the reason `unavailable` when it cannot. */
  syncNow = async (): Promise<void> => {
    const isFlushed = this.store.getState().isOnline && (await this.syncEngine?.flush());
    if (!isFlushed) throw createUnavailableError();
  };

  /** Queues rejected entries again, and downloads whatever the device lacks. */
  async restartSync(): Promise<void> {
    await this.syncEngine?.restart();
  }

  /** Resolves once the database of `account`, which has just authenticated, is open. */
  activateAccount(account: Account): Promise<void> {
    this.authAccount = account;
    this.isAuthSignOutPending = false;
    return this.enqueueTransition(() => this.followAuthAccount());
  }

  /** Reloads the account from the server, and resolves once the state reflects it. */
  async refreshAccount(): Promise<void> {
    await this.services.auth.refreshAccount();
    await this.enqueueTransition(() => this.followAuthAccount());
  }

  /** Switches to the guest without waiting for the network. Only unsynced records stay stored. */
  signOut(): Promise<void> {
    return this.enqueueTransition(() => this.signOutLocally(true));
  }

  /** Removes everything stored for a deleted account, and signs it out if it is signed in. */
  removeAccount(accountId: string): Promise<void> {
    return this.enqueueTransition(() =>
      this.store.getState().account?.id === accountId
        ? this.signOutLocally(false)
        : LocalDatabase.clear(accountId, this.services, { keepUnsynced: false }),
    );
  }

  /** Runs transitions one at a time. Each uses only the device's storage. */
  private enqueueTransition(transition: () => Promise<void>): Promise<void> {
    const result = this.transitionQueue.then(transition);
    this.transitionQueue = result.catch(() => {
      this.stopSync();
      this.store.setState({ database: null, loadFailed: true });
    });
    return result;
  }

  private async restoreSession(): Promise<void> {
    const stored = await readStoredSession(this.services.storage);
    if (stored.status === 'signingOut') {
      await this.clearAccount(stored.accountId, stored.keepUnsynced);
      this.signOutOfAuth();
      return this.openDatabase(null);
    }
    const storedAccount = stored.status === 'signedIn' ? stored.account : null;
    await this.openDatabase(storedAccount ?? this.authAccount ?? null);
    await this.followAuthAccount();
  }

  private async followAuthAccount(): Promise<void> {
    const { account, database } = this.store.getState();
    const { authAccount } = this;
    if (!database || authAccount === undefined || this.isAuthSignOutPending) return;
    if (account?.id !== authAccount?.id) {
      if (account) await this.clearAccount(account.id, true);
      await this.openDatabase(authAccount);
    } else if (JSON.stringify(account) !== JSON.stringify(authAccount)) {
      this.store.setState({ account: authAccount });
    }
    if (authAccount) await this.storeSession({ status: 'signedIn', account: authAccount });
    else if (account) await this.storeSession({ status: 'guest' });
  }

  private async signOutLocally(keepUnsynced: boolean): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    await this.storeSession({ status: 'signingOut', accountId: account.id, keepUnsynced });
    await this.clearAccount(account.id, keepUnsynced);
    this.signOutOfAuth();
    await this.openDatabase(null);
  }

  /** Not awaited, because the auth service signs out only after restoring its state. */
  private signOutOfAuth(): void {
    this.isAuthSignOutPending = true;
    const finishSignOut = async () => {
      if (!this.isAuthSignOutPending) return;
      this.isAuthSignOutPending = false;
      this.authAccount = null;
      await this.storeSession({ status: 'guest' });
    };
    this.services.auth
      .signOut()
      .then(() => this.enqueueTransition(finishSignOut))
      .catch(ignoreFailure);
  }

  /** A full device must still open and sign out; the auth service then supplies the account. */
  private storeSession(session: StoredSession): Promise<void> {
    return writeStoredSession(this.services.storage, session).catch(ignoreFailure);
  }

  private async clearAccount(accountId: string, keepUnsynced: boolean): Promise<void> {
    this.stopSync();
    await this.store.getState().database?.close();
    await LocalDatabase.clear(accountId, this.services, { keepUnsynced });
  }

  private async openDatabase(account: Account | null): Promise<void> {
    this.stopSync();
    await this.store.getState().database?.close();
    const database = await LocalDatabase.open(account?.id ?? GUEST_OWNER_ID, this.services);
    this.store.setState({ ...INITIAL_SYNC_STATE, account, database });
    if (!account || !this.isStarted) return;
    this.syncEngine = startSyncEngine({
      database,
      services: this.services,
      scheduleTimeout: this.scheduleTimeout,
      isOnline: () => this.store.getState().isOnline,
      onStateChange: (changes) => this.store.setState(changes),
      onAccountCheckNeeded: () => this.checkAccount(),
      onAccountDeleted: () => void this.removeAccount(account.id).catch(ignoreFailure),
    });
  }

  private stopSync(): void {
    this.syncEngine?.stop();
    this.syncEngine = null;
  }

  private resumeSync(): void {
    void this.syncEngine?.flush();
    this.checkAccount();
  }

  /** Detects an email address verified, or an account deleted, on another device. */
  private checkAccount(): void {
    const { account, isOnline } = this.store.getState();
    if (account && isOnline) this.refreshAccount().catch(ignoreFailure);
  }
}

export function createSession(
  services: SessionServices,
  scheduleTimeout = scheduleSystemTimeout,
): Session {
  return new Session(services, scheduleTimeout);
}
