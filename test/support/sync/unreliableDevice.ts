import { createUnavailableError } from '@/services/serverApi';
import { createSession } from '@/store/session';

import { createFakeFirebaseServices } from '../../fakes/fakeFirebaseServices';
import { createMemoryStorage } from '../../fakes/memoryStorage';

const MAX_STORAGE_DELAY_MS = 20;
const MAX_NETWORK_DELAY_MS = 1500;
const MAX_CLOCK_SKEW_MS = 3_600_000;

/**
 * A device that runs the real session with delayed storage, a skewed clock and a network that
 * delays, reorders and loses requests and responses. `restart` kills the process at any point.
 */
export function createUnreliableDevice({ name, account, server, clock, random }) {
  const storage = createMemoryStorage();
  const firebase = createFakeFirebaseServices({ account, server });
  const waitUpTo = (maxDelayMs) => clock.delay(Math.floor(random() * maxDelayMs));
  let idCount = 0;
  let process = null;

  /** A killed process never resumes. */
  const resumeIfAlive = (owner) => (owner.isAlive ? undefined : new Promise(() => {}));

  function wrapStorageCall(owner, call) {
    return async (argument) => {
      await waitUpTo(MAX_STORAGE_DELAY_MS);
      await resumeIfAlive(owner);
      const result = await call(argument);
      await waitUpTo(MAX_STORAGE_DELAY_MS);
      await resumeIfAlive(owner);
      return result;
    };
  }

  /** A request that has left still reaches the server after a kill or an account switch. */
  async function sendRequest(owner, handleRequest) {
    const accountId = firebase.auth.currentAccount?.id;
    if (!device.isOnline || random() < device.lossRate) throw createUnavailableError();
    await waitUpTo(MAX_NETWORK_DELAY_MS);
    const [response] = await Promise.allSettled([(async () => handleRequest(accountId))()]);
    await waitUpTo(MAX_NETWORK_DELAY_MS);
    await resumeIfAlive(owner);
    if (!device.isOnline || random() < device.lossRate) throw createUnavailableError();
    if (response.status === 'rejected') throw response.reason;
    return response.value;
  }

  /** Snapshots arrive late and in order; a lost one ends the subscription. */
  function subscribe(collection, ownerId, observer) {
    let isActive = true;
    let deliveryAt = clock.now;
    const unsubscribe = firebase.remoteDatabase.subscribe(collection, ownerId, {
      onSnapshot(snapshot) {
        deliveryAt = Math.max(deliveryAt, clock.now + Math.floor(random() * MAX_NETWORK_DELAY_MS));
        clock.scheduleTimeout(() => {
          if (!isActive) return;
          if (device.isOnline && random() >= device.lossRate / 4) observer.onSnapshot(snapshot);
          else observer.onError(createUnavailableError());
        }, deliveryAt - clock.now);
      },
    });
    return () => {
      isActive = false;
      unsubscribe();
    };
  }

  function createServices(owner) {
    return {
      storage: {
        getAllKeys: wrapStorageCall(owner, storage.getAllKeys),
        multiGet: wrapStorageCall(owner, storage.multiGet),
        multiSet: wrapStorageCall(owner, storage.multiSet),
        multiRemove: wrapStorageCall(owner, storage.multiRemove),
      },
      getNow: () => clock.now + device.clockSkewMs,
      createId: () => `${name}-${(idCount += 1)}`,
      network: {
        subscribe(listener) {
          owner.notifyNetwork = listener;
          listener(device.isOnline);
          return () => {};
        },
      },
      foreground: { subscribe: () => () => {} },
      auth: firebase.auth,
      remoteDatabase: {
        subscribe,
        writeRecord: (...parameters) =>
          sendRequest(owner, (accountId) => server.writeRecord(accountId, ...parameters)),
      },
      serverApi: {
        callFunction: (functionName, request) =>
          sendRequest(owner, (accountId) => server[functionName](accountId, request)),
      },
    };
  }

  const device = {
    auth: firebase.auth,
    session: null,
    isOnline: true,
    lossRate: 0.25,
    clockSkewMs: 0,
    skewClock() {
      device.clockSkewMs = Math.round((random() * 2 - 1) * MAX_CLOCK_SKEW_MS);
    },
    setOnline(isOnline) {
      device.isOnline = isOnline;
      process.notifyNetwork(isOnline);
    },
    restart() {
      if (process) {
        process.isAlive = false;
        process.stop();
      }
      process = { isAlive: true };
      device.session = createSession(createServices(process), clock.scheduleTimeout);
      process.stop = device.session.start();
    },
  };
  device.restart();
  return device;
}
