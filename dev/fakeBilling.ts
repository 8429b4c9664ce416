import type { Billing } from '@/services/billing';
import type { DeviceServices } from '@/services/services';

const RECEIPT_KEY = 'development:receipt';

/** A store that sells without payment. The development `PurchaseVerifier` accepts its receipts. */
export function createFakeBilling({
  storage,
  createId,
}: Pick<DeviceServices, 'storage' | 'createId'>): Billing {
  async function readReceipt() {
    const [pair] = await storage.multiGet([RECEIPT_KEY]);
    return pair?.[1] ?? null;
  }
  return {
    getOffer: async () => ({ priceLabel: '£1.99 a month' }),
    getTier: async () => ((await readReceipt()) ? 'paid' : 'free'),
    async purchase() {
      const receipt = `dev-receipt-${createId()}`;
      await storage.multiSet([[RECEIPT_KEY, receipt]]);
      return receipt;
    },
    restore: readReceipt,
  };
}
