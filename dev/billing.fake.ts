import { PRODUCTS, type Billing, type StoreEntitlement } from '../src/services/billing';
import type { KeyValueStorage } from '../src/services/device';

export const BILLING_OUTCOMES = ['success', 'cancel', 'failure'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const STATUS_BY_OUTCOME = { cancel: 'cancelled', failure: 'failed' } as const;
const PURCHASE_KEY = 'fakeBillingPurchase';

/**
 * A store that charges nothing. Only the dev server accepts its receipts, which have the form
 * `fake:PLAN:PURCHASED_AT_UNIX_MS:RANDOM`.
 */
export function createFakeBilling(
  storage: KeyValueStorage,
  getOutcome: () => BillingOutcome,
): Billing {
  async function readPurchase(): Promise<StoreEntitlement | null> {
    return JSON.parse((await storage.getItem(PURCHASE_KEY)) ?? 'null');
  }

  return {
    isAvailable: true,
    products: async () => PRODUCTS,
    entitlement: readPurchase,

    async purchase(plan) {
      const outcome = getOutcome();
      if (outcome !== 'success') {
        return { status: STATUS_BY_OUTCOME[outcome] };
      }
      const receipt = `fake:${plan}:${Date.now()}:${Math.random().toString(36).slice(2)}`;
      await storage.setItem(PURCHASE_KEY, JSON.stringify({ plan, receipt }));
      return { status: 'purchased', receipt };
    },

    async restore() {
      const outcome = getOutcome();
      if (outcome !== 'success') {
        return { status: STATUS_BY_OUTCOME[outcome] };
      }
      const purchase = await readPurchase();
      return purchase ? { status: 'restored', receipt: purchase.receipt } : { status: 'notFound' };
    },
  };
}
