export type Plan = 'monthly' | 'annual';

export interface Product {
  plan: Plan;
  /** Price of one billing period, in major units of `currency`. */
  price: number;
  /** ISO 4217 code. */
  currency: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'failed' | 'unavailable' };

export type RestoreResult =
  | { status: 'restored'; receipt: string }
  | { status: 'notFound' | 'cancelled' | 'failed' | 'unavailable' };

export interface StoreEntitlement {
  plan: Plan;
  receipt: string;
}

/** The store's side of a subscription. The server grants premium when it accepts a receipt. */
export interface Billing {
  /** False when `purchase` and `restore` can only report `unavailable`. */
  readonly isAvailable: boolean;
  products(): Promise<Product[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Resolves with the subscription that the store holds for this device, or null. */
  entitlement(): Promise<StoreEntitlement | null>;
}

export const PRODUCTS: Product[] = [
  { plan: 'annual', price: 29.99, currency: 'EUR' },
  { plan: 'monthly', price: 3.99, currency: 'EUR' },
];

/** The release has no billing vendor: it lists the plans and sells none. */
export const unavailableBilling: Billing = {
  isAvailable: false,
  products: async () => PRODUCTS,
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  entitlement: async () => null,
};
