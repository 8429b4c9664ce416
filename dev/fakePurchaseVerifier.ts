import type { PurchaseVerifier } from '../functions/src/purchaseVerifier';

export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async (receipt) =>
    receipt.startsWith('dev-receipt-') ? { subscriptionId: receipt } : null,
};
