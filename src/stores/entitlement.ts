import { z } from 'zod';
import { create } from 'zustand';

import { userValue } from '@/db/userValues';
import { serverConfigSchema } from '@/domain/accounts/account';
import { combineEntitlements, entitlementSchema, NO_ENTITLEMENT } from '@/domain/subscriptions/entitlement';
import { api } from '@/services/api';
import type { BillingService } from '@/services/billing/billingService';
import { localBilling } from '@/services/billing/localBilling';

import { reloadCatalogs } from './catalog';
import { useSessionStore } from './session';

/** `confirmed_at` is 0 until the services have answered once. */
export const entitlementCache = userValue(
  'entitlement',
  z.object({ ends: entitlementSchema, confirmed_at: z.number() }),
  { ends: NO_ENTITLEMENT, confirmed_at: 0 },
);

export const useEntitlementCheck = create(() => ({ failed: false }));

const signedInId = (): string | undefined => useSessionStore.getState().account?.id;

// Asked afresh each time: only the server's own word lets a test purchase through.
const serverIsDemo = async (): Promise<boolean> => serverConfigSchema.parse((await api.get('/config')).data).demo;

/** A store's adapter takes the local version's place here. */
export function billing(): BillingService {
  return localBilling(signedInId() ?? '', serverIsDemo);
}

let latestCheck = 0;

/** Rejects when a service can't be reached, and the cache then stands. */
export async function confirmEntitlement(): Promise<void> {
  const [userId, check] = [signedInId(), ++latestCheck];
  try {
    const [granted, bought] = await Promise.all([api.get('/entitlement'), billing().getEntitlement()]);
    // An answer from before a purchase, or for the previous user, must not land.
    if (userId !== signedInId() || check !== latestCheck) return;
    const ends = combineEntitlements(entitlementSchema.parse(granted.data), bought);
    const before = entitlementCache.read();
    entitlementCache.write({ ends, confirmed_at: Date.now() });
    useEntitlementCheck.setState({ failed: false });
    if (before.confirmed_at > 0 && JSON.stringify(ends) !== JSON.stringify(before.ends)) void reloadCatalogs();
  } catch (error) {
    useEntitlementCheck.setState({ failed: true });
    throw error;
  }
}
