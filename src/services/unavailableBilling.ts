import { UserFacingError } from '@/domain/errors';

import type { Billing } from './billing';

function rejectPurchase(): Promise<never> {
  return Promise.reject(new UserFacingError('Subscriptions are not on sale in this build.'));
}

/** The billing of a build without an app store adapter. */
export const unavailableBilling: Billing = {
  getOffer: () => Promise.resolve(null),
  getTier: () => Promise.resolve('free'),
  purchase: rejectPurchase,
  restore: rejectPurchase,
};
