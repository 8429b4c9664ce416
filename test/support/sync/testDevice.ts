import { createSession } from '@/store/session';
import { getSyncStatus, selectSyncQueue } from '@/store/syncStatus';

import { createFakeFirebaseServices } from '../../fakes/fakeFirebaseServices';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { createVirtualClock, flushMicrotasks } from './virtualClock';

export const ACCOUNT = { id: 'account-1', email: 'organiser@example.com', emailVerified: true };
export const OTHER_ACCOUNT = { id: 'account-2', email: 'other@example.com', emailVerified: true };

let idCount = 0;

/** Returns `DatabaseServices` with a fixed time and sequential ids. */
export function createDatabaseServices(storage = createMemoryStorage(), getNow = () => 5000) {
  return { storage, getNow, createId: () => `id-${(idCount += 1)}` };
}

/** A device that runs the real session on `firebase`, which defaults to the in-memory fake. */
export function createTestDevice({
  firebase = createFakeFirebaseServices({ account: ACCOUNT }),
  storage = createMemoryStorage(),
  clock = createVirtualClock(),
} = {}) {
  let isOnline = true;
  let notifyNetwork;
  let notifyForeground;
  let stopSession;

  const services = {
    ...createDatabaseServices(storage, () => clock.now),
    ...firebase,
    network: {
      subscribe(listener) {
        notifyNetwork = listener;
        listener(isOnline);
        return () => (notifyNetwork = undefined);
      },
    },
    foreground: {
      subscribe(listener) {
        notifyForeground = listener;
        return () => (notifyForeground = undefined);
      },
    },
  };

  const device = {
    services,
    storage,
    clock,
    session: null,
    get state() {
      return device.session.store.getState();
    },
    get database() {
      return device.state.database;
    },
    get records() {
      return device.database.getState();
    },
    get app() {
      return { services, session: device.session, database: device.database };
    },
    getSyncStatus: () => getSyncStatus(selectSyncQueue(device.records), device.state),
    /** Starts the app, or restarts it on the same storage. */
    async start() {
      device.stop();
      device.session = createSession(services, clock.scheduleTimeout);
      stopSession = device.session.start();
      await flushMicrotasks();
      return device;
    },
    stop: () => stopSession?.(),
    async setOnline(value) {
      isOnline = value;
      if (firebase.connection) firebase.connection.isReachable = value;
      notifyNetwork?.(value);
      await flushMicrotasks();
    },
    async enterForeground() {
      notifyForeground();
      await flushMicrotasks();
    },
  };
  return Object.assign(device, firebase);
}

/** Starts a device signed in as `ACCOUNT`; `options` go to `createFakeFirebaseServices`. */
export function startSignedInDevice(options = {}) {
  const firebase = createFakeFirebaseServices({ account: ACCOUNT, ...options });
  return createTestDevice({ firebase }).start();
}
