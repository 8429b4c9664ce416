import type { Tier } from '@/domain/fields';

/** A subscription that the app store has on sale. */
export interface SubscriptionOffer {
  /** The store's localised price and period, such as "£1.99 a month". */
  priceLabel: string;
}

/** The app stores' billing. A receipt grants nothing until `verifyPurchase` has checked it. */
export interface Billing {
  /** Null when no subscription is on sale in this build. */
  getOffer(): Promise<SubscriptionOffer | null>;
  /** The tier according to the store account; the server's user document is authoritative. */
  getTier(): Promise<Tier>;
  /** Resolves with the store receipt, or with null when the user cancels. */
  purchase(): Promise<string | null>;
  /** Resolves with the receipt of an active subscription, or with null when there is none. */
  restore(): Promise<string | null>;
}
