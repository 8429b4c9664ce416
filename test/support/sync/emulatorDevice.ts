import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { connectFirebaseServices } from '@/services/firebase/connectFirebaseServices';
import { signIn } from '@/store/accountActions';
import { scheduleSystemTimeout } from '@/store/syncTimer';

import { FIREBASE_SETTINGS } from '../emulators';
import { createTestDevice } from './testDevice';

const cleanUpFunctions = [];

const systemClock = {
  get now() {
    return Date.now();
  },
  scheduleTimeout: scheduleSystemTimeout,
};

/** Returns the real Firebase services, connected to the emulators as a device of their own. */
export function connectToEmulators() {
  const app = initializeApp(FIREBASE_SETTINGS.options, randomUUID());
  cleanUpFunctions.push(() => deleteApp(app));
  const services = connectFirebaseServices(app, inMemoryPersistence, FIREBASE_SETTINGS.emulators);
  return { ...services, firebaseApp: app };
}

/** Starts the real session on the real Firebase services, and signs `account` in. */
export async function startEmulatorDevice(account) {
  const device = createTestDevice({ firebase: connectToEmulators(), clock: systemClock });
  cleanUpFunctions.unshift(device.stop);
  await device.start();
  await waitForState(device.session.store, (state) => state.database);
  await signIn(device.app, account);
  await waitForState(device.session.store, (state) => state.pullStatus === 'current');
  return device;
}

export async function disconnectFromEmulators() {
  for (const cleanUp of cleanUpFunctions.splice(0)) await cleanUp();
}

/** Resolves when `predicate` accepts the state of the zustand `store`. */
export function waitForState(store, predicate) {
  return new Promise<void>((resolve) => {
    const checkState = () => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}
