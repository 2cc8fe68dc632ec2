import type { Services } from '../../../src/services';
import { createFakeBilling } from '../../billing.fake';
import { useSwitches } from '../switches';

/** The fake store, driven by the preview's switches. */
export function createPreviewBilling(storage: Services['keyValueStorage']): Services['billing'] {
  const billing = createFakeBilling(storage, () => useSwitches.getState().billingOutcome);
  return {
    ...billing,
    get isAvailable() {
      return useSwitches.getState().storeStatus !== 'unavailable';
    },
    products() {
      switch (useSwitches.getState().storeStatus) {
        case 'pending':
          return new Promise(() => {});
        case 'error':
          return Promise.reject(new Error('list products: storeStatus=error'));
        default:
          return billing.products();
      }
    },
  };
}
