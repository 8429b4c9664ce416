import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { Tier } from '@/domain/fields';

import { createUserRecord, getUserReference } from '../../functions/src/accounts';
import { PROJECT_ID, type StackSettings } from './settings';

export interface Admin {
  auth: Auth;
  firestore: Firestore;
}

/** Documents by collection name. */
export type RecordLists = Record<string, readonly { id: string }[]>;

export interface AccountOptions {
  email: string;
  password: string;
  emailVerified: boolean;
  /** Without a tier the account has no user document, like one that has just signed up. */
  tier?: Tier;
  records?: RecordLists;
}

/** Connects the Admin SDK of this process to the stack's emulators. */
export function connectAdmin({ host, ports }: StackSettings): Admin {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

/** Writes `records` with their `ownerId` replaced. */
export async function writeRecords(firestore: Firestore, ownerId: string, records: RecordLists) {
  const batch = firestore.batch();
  for (const [collection, list] of Object.entries(records)) {
    for (const record of list) {
      batch.set(firestore.collection(collection).doc(record.id), { ...record, ownerId });
    }
  }
  await batch.commit();
}

/** Returns the id of the new account. */
export async function createAccount(
  { auth, firestore }: Admin,
  { tier, records, ...credentials }: AccountOptions,
): Promise<string> {
  const { uid } = await auth.createUser(credentials);
  if (tier) {
    const user = createUserRecord({ id: uid, email: credentials.email }, tier, Date.now());
    await getUserReference(firestore, uid).set(user);
  }
  if (records) await writeRecords(firestore, uid, records);
  return uid;
}
