import { UserFacingError } from '@/domain/errors';
import { ServerError } from '@/domain/serverApi';

import type { AppContextValue } from './appContext';
import { cacheServerRecord } from './recordActions';

async function verifyReceipt(
  { services, database, session }: AppContextValue,
  receipt: string,
): Promise<void> {
  const { tier } = await services.serverApi.callFunction('verifyPurchase', { receipt });
  const { ownerId } = database;
  const user = database.getState().users.get(ownerId) ?? {
    id: ownerId,
    ownerId,
    email: session.store.getState().account?.email ?? '',
    createdAt: services.getNow(),
  };
  await cacheServerRecord(database, 'users', ownerId, { ...user, tier });
}

/** Resolves with false when the user cancels the purchase. */
export async function purchaseSubscription(app: AppContextValue): Promise<boolean> {
  const receipt = await app.services.billing.purchase();
  if (receipt === null) return false;
  try {
    await verifyReceipt(app, receipt);
    return true;
  } catch (error) {
    if (!(error instanceof ServerError) || error.reason !== 'unavailable') throw error;
    throw new UserFacingError(
      'Your purchase went through, but we couldn’t confirm it yet. Tap Restore purchase when you’re connected; you won’t pay twice.',
    );
  }
}

export async function restoreSubscription(app: AppContextValue): Promise<void> {
  const receipt = await app.services.billing.restore();
  if (receipt === null)
    throw new UserFacingError('Your store account has no subscription to restore.');
  await verifyReceipt(app, receipt);
}
