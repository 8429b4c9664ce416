import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { OWNER_COLLECTIONS, SERVER_COLLECTIONS } from '@/domain/collections';

import { buildUser } from '../support/factories';
import { OTHER_ACCOUNT_ID, OWNER_ID, RECORD_ID, setUpRulesProject } from '../support/rules';

const { getCollection, getDocument, storeAsServer } = setUpRulesProject();

const READ_ONLY_COLLECTIONS = [...SERVER_COLLECTIONS, 'reminderJobs'];
const PRIVATE_COLLECTIONS = [
  'accountDeletions',
  'emailQuotas',
  'playerQuotas',
  'purchases',
  'rsvpSlots',
  'other',
];
const ownedDocument = { id: RECORD_ID, ownerId: OWNER_ID };

describe.each([...OWNER_COLLECTIONS, ...READ_ONLY_COLLECTIONS])('read in %s', (name) => {
  beforeEach(() => storeAsServer(name, ownedDocument));

  test('allows the owner', () => assertSucceeds(getDocument(name).get()));

  test('allows a missing document', () => assertSucceeds(getCollection(name).doc('missing').get()));

  test("allows a query on the caller's ownerId", () =>
    assertSucceeds(getCollection(name).where('ownerId', '==', OWNER_ID).get()));

  test('denies a query on the ownerId of another account', () =>
    assertFails(getCollection(name, OTHER_ACCOUNT_ID).where('ownerId', '==', OWNER_ID).get()));

  test('denies an unfiltered query', () =>
    assertFails(getCollection(name, OTHER_ACCOUNT_ID).get()));

  test('denies another account', () => assertFails(getDocument(name, OTHER_ACCOUNT_ID).get()));

  test('denies a signed-out client', () => assertFails(getDocument(name, null).get()));

  test('denies a deleted account', async () => {
    await storeAsServer('accountDeletions', {}, OWNER_ID);
    await assertFails(getDocument(name).get());
  });
});

describe.each(PRIVATE_COLLECTIONS)('read in %s', (name) => {
  test('denies the owner', async () => {
    await storeAsServer(name, ownedDocument);
    await assertFails(getDocument(name).get());
  });
});

describe.each([...READ_ONLY_COLLECTIONS, ...PRIVATE_COLLECTIONS])('the owner in %s', (name) => {
  test('cannot create', () => assertFails(getDocument(name).set(ownedDocument)));

  test('cannot update', async () => {
    await storeAsServer(name, ownedDocument);
    await assertFails(getDocument(name).update({ createdAt: 1 }));
  });

  test('cannot delete', async () => {
    await storeAsServer(name, ownedDocument);
    await assertFails(getDocument(name).delete());
  });
});

describe('a self-written tier', () => {
  const user = buildUser({ id: OWNER_ID, ownerId: OWNER_ID });
  const getUserDocument = () => getCollection('users').doc(OWNER_ID);

  test('is denied in a new user document', () =>
    assertFails(getUserDocument().set({ ...user, tier: 'paid' })));

  test('is denied in an existing user document', async () => {
    await storeAsServer('users', user, OWNER_ID);
    await assertFails(getUserDocument().update({ tier: 'paid' }));
  });
});

test('denies a write to a subcollection of an owned record', () =>
  assertFails(getDocument('squads').collection('notes').doc(RECORD_ID).set(ownedDocument)));
