import { useEffect, useState } from 'react';

import { SUBSCRIPTIONS, type Subscription } from '@/domain/subscriptions/entitlement';
import type { Product, PurchaseOutcome } from '@/services/billing/billingService';
import { billing, confirmEntitlement, entitlementCache } from '@/stores/entitlement';

import { useOnline } from './syncStatus';

interface Offers {
  products: Product[] | 'loading' | 'unreachable';
  reload: () => void;
}

export function useProducts(): Offers {
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [products, setProducts] = useState<Offers['products']>('loading');
  useEffect(() => {
    billing()
      .getProducts()
      .then(setProducts, () => setProducts('unreachable'));
  }, [attempt, online]);
  const reload = (): void => {
    setProducts('loading');
    setAttempt(attempt + 1);
  };
  return { products, reload };
}

export async function buySubscription(id: Subscription): Promise<PurchaseOutcome> {
  const outcome = await billing().purchase(id);
  if (outcome === 'purchased') await confirmEntitlement();
  return outcome;
}

/** Gives the subscriptions that are running afterwards. */
export async function restorePurchases(): Promise<Subscription[]> {
  await billing().restore();
  await confirmEntitlement();
  const { ends } = entitlementCache.read();
  return SUBSCRIPTIONS.filter((id) => (ends[id] ?? 0) > Date.now());
}
