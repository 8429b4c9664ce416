import type { Tier } from '@/domain/fields';

import { createAccount, type Admin } from '../stack/admin';
import { buildSeedRecords } from './records';

export const DEVELOPMENT_PASSWORD = 'evensides';

export const DEVELOPMENT_ACCOUNTS: { email: string; tier: Tier }[] = [
  { email: 'free@example.com', tier: 'free' },
  { email: 'paid@example.com', tier: 'paid' },
];

/** Creates each development account that does not exist, and leaves the others unchanged. */
export async function seedMissingAccounts(admin: Admin): Promise<void> {
  for (const { email, tier } of DEVELOPMENT_ACCOUNTS) {
    const { users } = await admin.auth.getUsers([{ email }]);
    if (users.length > 0) continue;
    await createAccount(admin, {
      email,
      password: DEVELOPMENT_PASSWORD,
      emailVerified: true,
      tier,
      records: buildSeedRecords(tier, Date.now()),
    });
  }
}
