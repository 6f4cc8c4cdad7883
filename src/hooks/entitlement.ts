import { useEffect } from 'react';

import { isUnlocked, type Subscription } from '@/domain/subscriptions/entitlement';
import { watchForeground } from '@/services/connectivity';
import { useClockStore } from '@/stores/clock';
import { confirmEntitlement, entitlementCache, useEntitlementCheck } from '@/stores/entitlement';

import { useUserValue } from './rows';
import { useOnline } from './syncStatus';
import { useHour } from './today';

export function useUnlocked(subscription: Subscription): boolean {
  const { ends, confirmed_at } = useUserValue(entitlementCache);
  return useClockStore(({ minute }) => isUnlocked(ends[subscription], confirmed_at, Math.max(minute, confirmed_at)));
}

export function useSubscriptionEnd(subscription: Subscription): number | null {
  return useUserValue(entitlementCache).ends[subscription];
}

/** It ran out while the services were out of reach, so it may well have been renewed. */
export function useRenewalUnconfirmed(subscription: Subscription): boolean {
  const { ends, confirmed_at } = useUserValue(entitlementCache);
  return confirmed_at <= (ends[subscription] ?? -1);
}

/** True on a device new to the account, until the first answer or failure. */
export function useEntitlementPending(): boolean {
  const failed = useEntitlementCheck((state) => state.failed);
  return useUserValue(entitlementCache).confirmed_at === 0 && !failed;
}

function confirmQuietly(): void {
  confirmEntitlement().catch(() => {});
}

/** Asks again at launch, on return to the app, on reconnection and every hour. */
export function useEntitlementUpkeep(): void {
  const online = useOnline();
  const hour = useHour();
  useEffect(confirmQuietly, [online, hour]);
  useEffect(() => watchForeground((active) => active && confirmQuietly()), []);
}
