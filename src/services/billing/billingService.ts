import type { Entitlement, Subscription } from '@/domain/subscriptions/entitlement';

export interface Product {
  id: Subscription;
  /** As the store writes it, with its currency. */
  price: string;
  period: 'month' | 'year';
  /** No money changes hands. */
  test: boolean;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'refused';

/** What the app needs from a store's billing. Each call rejects when the store can't be reached. */
export interface BillingService {
  /** Empty where nothing is on sale. */
  getProducts(): Promise<Product[]>;
  purchase(id: Subscription): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
