import { z } from 'zod';

import { instantSchema } from '@/domain/dates/localDate';

export const SUBSCRIPTIONS = ['general', 'workouts'] as const;
export type Subscription = (typeof SUBSCRIPTIONS)[number];

/** When each subscription ends, or null without one. The two are sold apart, so each has its own end. */
export const entitlementSchema = z.object({ general: instantSchema.nullable(), workouts: instantSchema.nullable() });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { general: null, workouts: null };

const GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/**
 * An end that the service confirmed after it had passed is final. Otherwise the subscription may have been renewed
 * out of our sight, and holds for three more days.
 */
export function isUnlocked(expiresAt: number | null, confirmedAt: number, now: number): boolean {
  if (expiresAt === null) return false;
  return now <= expiresAt + (confirmedAt > expiresAt ? 0 : GRACE_MS);
}

/** The server's grants and the store's purchases together: the later end of each. */
export function combineEntitlements(first: Entitlement, second: Entitlement): Entitlement {
  const later = (id: Subscription): number | null => Math.max(first[id] ?? 0, second[id] ?? 0) || null;
  return { general: later('general'), workouts: later('workouts') };
}
