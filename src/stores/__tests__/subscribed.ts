import { SUBSCRIPTIONS, type Subscription } from '@/domain/subscriptions/entitlement';

import { entitlementCache } from '../entitlement';

/** Call after `signInForTest`. */
export function subscribeForTest(held: readonly Subscription[] = SUBSCRIPTIONS) {
  const end = (id: Subscription) => (held.includes(id) ? Date.UTC(2200, 0) : null);
  entitlementCache.write({ ends: { general: end('general'), workouts: end('workouts') }, confirmed_at: 1 });
}
