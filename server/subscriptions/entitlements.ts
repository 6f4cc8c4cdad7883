import { and, eq } from 'drizzle-orm';

import type { Account } from '@/domain/accounts/account';
import { type Entitlement, isUnlocked, NO_ENTITLEMENT, type Subscription } from '@/domain/subscriptions/entitlement';

import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { Refused } from '../http/refusals';
import { entitlements } from './tables';

export async function readEntitlement(db: Database, userId: string): Promise<Entitlement> {
  const rows = await db.select().from(entitlements).where(eq(entitlements.user_id, userId));
  return { ...NO_ENTITLEMENT, ...Object.fromEntries(rows.map((row) => [row.subscription, row.expires_at.getTime()])) };
}

export async function grantSubscription(
  db: Database,
  userId: string,
  subscription: Subscription,
  until: Date,
): Promise<void> {
  await db
    .insert(entitlements)
    .values({ user_id: userId, subscription, expires_at: until })
    .onConflictDoUpdate({ target: [entitlements.user_id, entitlements.subscription], set: { expires_at: until } });
}

export async function revokeSubscription(db: Database, userId: string, subscription: Subscription): Promise<void> {
  await db
    .delete(entitlements)
    .where(and(eq(entitlements.user_id, userId), eq(entitlements.subscription, subscription)));
}

/** Editors need no subscription to the catalogs that they write, and a demo sells on the phone alone. */
export async function requireSubscription(
  { db, config, now }: ServerContext,
  account: Account,
  subscription: Subscription,
): Promise<void> {
  if (config.demo || account.role === 'editor') return;
  const entitlement = await readEntitlement(db, account.id);
  if (!isUnlocked(entitlement[subscription], now(), now()))
    throw new Refused(403, 'subscription_required', `This needs the ${subscription} subscription.`);
}
