import { eq, ne } from 'drizzle-orm';
import { z } from 'zod';

import { type Account, emailSchema, type Role } from '@/domain/accounts/account';
import { type Subscription, SUBSCRIPTIONS } from '@/domain/subscriptions/entitlement';

import { deleteAccount } from '../accounts/deletion';
import { endAllSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { accountColumns, createAccount, findAccount } from '../accounts/users';
import type { StoreContext } from '../context';
import type { Database } from '../db/connection';
import { OperatorError } from '../operatorError';
import { grantSubscription, readEntitlement, revokeSubscription } from '../subscriptions/entitlements';
import { withDatabase } from './database';

function readEmail(typed: string): string {
  const email = emailSchema.safeParse(typed);
  if (!email.success) throw new OperatorError(`"${typed}" is not an email address.`);
  return email.data;
}

function withAccount(typed: string, work: (context: StoreContext, account: Account) => Promise<void>): Promise<void> {
  const email = readEmail(typed);
  return withDatabase(async (context) => {
    const account = await findAccount(context.db, email);
    if (!account) throw new OperatorError(`No account has the address ${email}.`);
    await work(context, account);
  });
}

async function printAccount(db: Database, { id, email, role }: Account): Promise<void> {
  const entitlement = await readEntitlement(db, id);
  console.log(`${email}\n  id: ${id}\n  role: ${role}`);
  for (const subscription of SUBSCRIPTIONS) {
    const end = entitlement[subscription];
    console.log(`  ${subscription}: ${end === null ? 'none' : `until ${new Date(end).toISOString()}`}`);
  }
}

export function create(typed: string, { role }: { role: Role }): Promise<void> {
  const email = readEmail(typed);
  return withDatabase(async ({ db }) => {
    const account = await createAccount(db, { email, role, password_hash: null });
    if (!account) throw new OperatorError(`${email} already has an account. Change its role with "account role".`);
    await printAccount(db, account);
    console.log('It has no password yet. Its owner asks for a code on the sign-in screen, and can set one there.');
  });
}

export function setRole(email: string, role: Role): Promise<void> {
  return withAccount(email, async ({ db }, account) => {
    await db.transaction(async (tx) => {
      await tx.update(users).set({ role }).where(eq(users.id, account.id));
      await endAllSessions(tx, account.id);
    });
    await printAccount(db, { ...account, role });
  });
}

export function show(email: string): Promise<void> {
  return withAccount(email, ({ db }, account) => printAccount(db, account));
}

export function listStaff(): Promise<void> {
  return withDatabase(async ({ db }) => {
    const staff = await db.select(accountColumns).from(users).where(ne(users.role, 'member')).orderBy(users.email);
    console.log(staff.map(({ email, role }) => `${role}\t${email}`).join('\n') || 'There are no staff accounts.');
  });
}

export function remove(email: string): Promise<void> {
  return withAccount(email, async (context, account) => void (await deleteAccount(context, account.id)));
}

export function grant(email: string, subscription: Subscription, { until }: { until: string }): Promise<void> {
  if (!z.iso.date().safeParse(until).success) throw new OperatorError(`--until must be YYYY-MM-DD, not "${until}".`);
  const end = new Date(`${until}T23:59:59Z`);
  if (end.getTime() < Date.now()) throw new OperatorError(`${until} has passed. To end a subscription, revoke it.`);
  return withAccount(email, async ({ db }, account) => {
    await grantSubscription(db, account.id, subscription, end);
    await printAccount(db, account);
  });
}

export function revoke(email: string, subscription: Subscription): Promise<void> {
  return withAccount(email, async ({ db }, account) => {
    await revokeSubscription(db, account.id, subscription);
    await printAccount(db, account);
  });
}
