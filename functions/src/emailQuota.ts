import { DAY_MS } from '@/domain/dates';
import { MAX_RECIPIENTS_PER_DAY } from '@/domain/limits';
import { ServerError } from '@/domain/serverApi';

import type { ServerContext } from './serverContext';

/** Gives the reserved recipients back. */
type ReleaseQuota = () => Promise<void>;

function createQuotaError(remainingCount: number): ServerError {
  const advice =
    remainingCount > 0 ? `You have ${remainingCount} left today.` : 'Try again tomorrow.';
  return new ServerError(
    'quotaExceeded',
    `You can email ${MAX_RECIPIENTS_PER_DAY} people a day. ${advice}`,
  );
}

/** Counts `recipientCount` against the account's quota for the UTC day, or throws `quotaExceeded`. */
export async function reserveEmailQuota(
  { firestore, getNow }: ServerContext,
  accountId: string,
  recipientCount: number,
): Promise<ReleaseQuota> {
  const reference = firestore.collection('emailQuotas').doc(accountId);
  const dayIndex = Math.floor(getNow() / DAY_MS);

  const addRecipients = (change: number) =>
    firestore.runTransaction(async (transaction) => {
      const quota = await transaction.get(reference);
      // A request that started before midnight must not reset the count of the new day.
      if (quota.get('dayIndex') > dayIndex) return;
      const usedCount: number = quota.get('dayIndex') === dayIndex ? quota.get('usedCount') : 0;
      if (usedCount + change > MAX_RECIPIENTS_PER_DAY) {
        throw createQuotaError(MAX_RECIPIENTS_PER_DAY - usedCount);
      }
      transaction.set(reference, { ownerId: accountId, dayIndex, usedCount: usedCount + change });
    });

  await addRecipients(recipientCount);
  return () => addRecipients(-recipientCount);
}
