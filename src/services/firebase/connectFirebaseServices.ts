import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/serverApi';

import type { FirebaseServices } from '../services';
import { createFirebaseAuthService } from './firebaseAuthService';
import { createFirebaseServerApi } from './firebaseServerApi';
import { createFirestoreDatabase } from './firestoreDatabase';

export interface EmulatorAddresses {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export function connectFirebaseServices(
  app: FirebaseApp,
  persistence: Persistence,
  emulators?: EmulatorAddresses,
): FirebaseServices {
  // Unlike getAuth, this installs no popup resolver, which loads a Google iframe in phone browsers.
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return {
    auth: createFirebaseAuthService(auth),
    remoteDatabase: createFirestoreDatabase(firestore),
    serverApi: createFirebaseServerApi(functions),
  };
}
