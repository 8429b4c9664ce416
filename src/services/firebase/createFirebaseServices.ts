import { initializeApp, type FirebaseOptions } from 'firebase/app';

import type { FirebaseServices } from '../services';
import { authPersistence } from './authPersistence';
import { connectFirebaseServices, type EmulatorAddresses } from './connectFirebaseServices';

export interface FirebaseSettings {
  options: FirebaseOptions;
  emulators?: EmulatorAddresses;
}

/** Creates the services of the default Firebase app. Sends no request until an account signs in. */
export function createFirebaseServices({ options, emulators }: FirebaseSettings): FirebaseServices {
  return connectFirebaseServices(initializeApp(options), authPersistence, emulators);
}
