import { eq } from 'drizzle-orm';

import type { Account, Role } from '@/domain/accounts/account';

import type { Database } from '../db/connection';
import { users } from './tables';

export const accountColumns = { id: users.id, email: users.email, role: users.role };

export async function findAccount(db: Database, email: string): Promise<Account | undefined> {
  const [account] = await db.select(accountColumns).from(users).where(eq(users.email, email));
  return account;
}

/** Gives undefined when the address is taken. */
export async function createAccount(
  db: Database,
  user: { email: string; password_hash: string | null; role?: Role },
): Promise<Account | undefined> {
  const [account] = await db.insert(users).values(user).onConflictDoNothing().returning(accountColumns);
  return account;
}
