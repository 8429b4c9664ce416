import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';

import type { OwnerCollection } from '@/domain/collections';

import { PROJECT_ID, ROOT_DIRECTORY } from '../../dev/stack/settings';
import { STACK } from './emulators';
import { buildFee, buildFixture, buildMatch, buildPlayer, buildSquad } from './factories';

export const OWNER_ID = 'owner';
export const OTHER_ACCOUNT_ID = 'other-account';
export const RECORD_ID = 'record';

const VERSION = { id: RECORD_ID, ownerId: OWNER_ID, updatedAt: 2000, mutationId: 'mutation-m' };
const RECORD_BUILDERS = {
  squads: buildSquad,
  players: buildPlayer,
  fixtures: buildFixture,
  matches: buildMatch,
  fees: buildFee,
};

export function buildRecord(collection: OwnerCollection, fields = {}) {
  return { ...RECORD_BUILDERS[collection](), ...VERSION, ...fields };
}

export function buildTombstone(fields = {}) {
  return { ...VERSION, deleted: true, ...fields };
}

/** Gives the calling test file an emulator project of its own, which is empty in each test. */
export function setUpRulesProject() {
  const projectId = `${PROJECT_ID}-${randomUUID().slice(0, 8)}`;
  const serverApp = initializeApp({ projectId }, projectId);
  const contexts = new Map<string | null, RulesTestContext>();
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied request.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: STACK.host,
        port: STACK.ports.firestore,
        rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8'),
      },
    });
  });
  afterEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  /** `accountId` null is a signed-out client. */
  function getCollection(collection: string, accountId: string | null = OWNER_ID) {
    const context =
      contexts.get(accountId) ??
      (accountId
        ? environment.authenticatedContext(accountId)
        : environment.unauthenticatedContext());
    contexts.set(accountId, context);
    return context.firestore().collection(collection);
  }

  return {
    getCollection,
    getDocument: (collection: string, accountId?: string | null) =>
      getCollection(collection, accountId).doc(RECORD_ID),
    storeAsServer: (collection: string, data: object, id = RECORD_ID) =>
      getFirestore(serverApp).collection(collection).doc(id).set(data),
  };
}
