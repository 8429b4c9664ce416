import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { PROJECT_ID } from '../../dev/stack/settings';
import { createTestAccount, readOwnedDocuments } from '../support/emulators';
import { buildPlayer } from '../support/factories';

/** `process.env` holds the emulator addresses, which test/support/emulators.ts has set. */
function runSetTier(email: string, tier: string) {
  const args = ['--import', 'tsx', 'scripts/setTier.ts', PROJECT_ID, email, tier];
  return promisify(execFile)(process.execPath, args, { env: process.env });
}

test('sets the tier of an account without a user document, ignoring the case of the address', async () => {
  const account = await createTestAccount();

  await runSetTier(account.email.toUpperCase(), 'paid');

  expect(await readOwnedDocuments(account, 'users')).toMatchObject([{ tier: 'paid' }]);
});

test('a change to the free tier deletes no player', async () => {
  const players = Array.from({ length: 26 }, () => buildPlayer({ id: randomUUID() }));
  const account = await createTestAccount({ tier: 'paid', records: { players } });

  await runSetTier(account.email, 'free');

  expect(await readOwnedDocuments(account, 'users')).toMatchObject([{ tier: 'free' }]);
  expect(await readOwnedDocuments(account, 'players')).toHaveLength(26);
});

test('names an address that has no account', async () => {
  await expect(runSetTier('unknown@example.com', 'paid')).rejects.toThrow(
    'no account for unknown@example.com',
  );
});

test('prints the usage for an unknown tier', async () => {
  await expect(runSetTier('unknown@example.com', 'gold')).rejects.toThrow('Usage:');
});
