import { createFakeServices } from '../fakes/fakeServices';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { buildUser } from './factories';
import { assignOwner, toStoragePairs } from './storagePairs';

export const TEST_ACCOUNT = {
  id: 'account-1',
  email: 'organiser@example.com',
  emailVerified: true,
};

/**
 * Returns fake services whose device holds `records` and `preferences`. With `tier`,
 * `TEST_ACCOUNT` is signed in and the server holds the records too; without it, a guest is.
 */
export function createTestServices({
  records = {},
  preferences,
  tier,
  emailVerified = true,
  functions,
  ...options
} = {}) {
  if (!tier) {
    const storage = createMemoryStorage(toStoragePairs({ records, preferences }));
    return createFakeServices({ storage, firebase: { functions }, ...options });
  }
  const account = { ...TEST_ACCOUNT, emailVerified };
  const ownedRecords = assignOwner({ users: [buildUser({ tier })], ...records }, account.id);
  const storage = createMemoryStorage(
    toStoragePairs({ records: ownedRecords, preferences, ownerId: account.id }),
  );
  return createFakeServices({
    storage,
    firebase: { account, records: ownedRecords, functions },
    ...options,
  });
}
