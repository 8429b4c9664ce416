import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { OWNER_COLLECTIONS } from '@/domain/collections';

import {
  buildRecord,
  buildTombstone,
  OTHER_ACCOUNT_ID,
  OWNER_ID,
  setUpRulesProject,
} from '../support/rules';

const { getDocument, storeAsServer } = setUpRulesProject();

describe.each(OWNER_COLLECTIONS.filter((name) => name !== 'players'))('create in %s', (name) => {
  test('allows the owner', () => assertSucceeds(getDocument(name).set(buildRecord(name))));

  test('denies a signed-out client', () =>
    assertFails(getDocument(name, null).set(buildRecord(name))));

  test('denies the ownerId of another account', () =>
    assertFails(getDocument(name, OTHER_ACCOUNT_ID).set(buildRecord(name))));

  test('denies an id that differs from the document id', () =>
    assertFails(getDocument(name).set(buildRecord(name, { id: 'another-id' }))));

  test('denies a deleted account', async () => {
    await storeAsServer('accountDeletions', {}, OWNER_ID);
    await assertFails(getDocument(name).set(buildRecord(name)));
  });
});

test('denies the direct creation of a live player', () =>
  assertFails(getDocument('players').set(buildRecord('players'))));

describe.each(OWNER_COLLECTIONS)('update in %s', (name) => {
  const buildNewerRecord = (fields = {}) => buildRecord(name, { updatedAt: 2001, ...fields });

  beforeEach(() => storeAsServer(name, buildRecord(name)));

  test('allows a later updatedAt', () => assertSucceeds(getDocument(name).set(buildNewerRecord())));

  test('allows an equal updatedAt with a greater mutationId', () =>
    assertSucceeds(getDocument(name).set(buildRecord(name, { mutationId: 'mutation-z' }))));

  test('denies an equal updatedAt with a lesser mutationId', () =>
    assertFails(getDocument(name).set(buildRecord(name, { mutationId: 'mutation-a' }))));

  test('denies an earlier updatedAt', () =>
    assertFails(
      getDocument(name).set(buildRecord(name, { updatedAt: 1999, mutationId: 'mutation-z' })),
    ));

  test('denies the stored version', () => assertFails(getDocument(name).set(buildRecord(name))));

  test('denies a signed-out client', () =>
    assertFails(getDocument(name, null).set(buildNewerRecord())));

  test('denies a takeover by another account', () =>
    assertFails(
      getDocument(name, OTHER_ACCOUNT_ID).set(buildNewerRecord({ ownerId: OTHER_ACCOUNT_ID })),
    ));

  test('denies a changed ownerId', () =>
    assertFails(getDocument(name).set(buildNewerRecord({ ownerId: OTHER_ACCOUNT_ID }))));

  test('denies a deleted account', async () => {
    await storeAsServer('accountDeletions', {}, OWNER_ID);
    await assertFails(getDocument(name).set(buildNewerRecord()));
  });

  test('denies removal of the document', () => assertFails(getDocument(name).delete()));
});

describe.each(OWNER_COLLECTIONS)('tombstone in %s', (name) => {
  test('may be created for a record that the server never had', () =>
    assertSucceeds(getDocument(name).set(buildTombstone())));

  test('replaces a live record that has a later updatedAt', async () => {
    await storeAsServer(name, buildRecord(name, { updatedAt: 3000 }));
    await assertSucceeds(getDocument(name).set(buildTombstone()));
  });

  test('cannot replace the record of another account', async () => {
    await storeAsServer(name, buildRecord(name, { ownerId: OTHER_ACCOUNT_ID }));
    await assertFails(getDocument(name).set(buildTombstone()));
  });

  test('cannot keep the fields of the record', () =>
    assertFails(getDocument(name).set(buildRecord(name, { deleted: true }))));

  test('cannot be revived', async () => {
    await storeAsServer(name, buildTombstone());
    await assertFails(getDocument(name).set(buildRecord(name, { updatedAt: 3000 })));
  });

  test('cannot be replaced by a later tombstone', async () => {
    await storeAsServer(name, buildTombstone());
    await assertFails(getDocument(name).set(buildTombstone({ updatedAt: 3000 })));
  });
});

describe('a fee', () => {
  test('is allowed for a match of the same account', async () => {
    await storeAsServer('matches', buildRecord('matches'));
    await assertSucceeds(getDocument('fees').set(buildRecord('fees')));
  });

  test('is denied for a match of another account', async () => {
    await storeAsServer('matches', buildRecord('matches', { ownerId: OTHER_ACCOUNT_ID }));
    await assertFails(getDocument('fees').set(buildRecord('fees')));
  });
});
