export interface VerifiedPurchase {
  /** The store's identifier of the subscription; identical in every receipt for it. */
  subscriptionId: string;
}

export interface PurchaseVerifier {
  /** Resolves with null unless `receipt` proves an active subscription. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** No app store adapter exists, so no receipt can be proven in production. */
export const rejectingPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async () => null,
};
