import { randomUUID } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import type { Account } from '@/domain/accounts/account';

import type { Database } from '../db/connection';
import { endAllSessions } from './sessions';
import { users } from './tables';
import { accountColumns } from './users';

let decoyHash: Promise<string> | undefined;

/** Keyboards encode accented letters in different ways. */
function normalized(password: string): string {
  return password.normalize('NFKC');
}

/** The library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

/** Takes as long for an unknown address as for a wrong password. */
export async function accountWithPassword(db: Database, email: string, password: string): Promise<Account | undefined> {
  const [user] = await db
    .select({ account: accountColumns, hash: users.password_hash })
    .from(users)
    .where(eq(users.email, email));
  decoyHash ??= hashPassword(randomUUID());
  return (await verify(user?.hash ?? (await decoyHash), normalized(password))) ? user?.account : undefined;
}

/** Also signs the account out everywhere, since the old password may be known to someone else. */
export async function replacePassword(db: Database, userId: string, password: string): Promise<void> {
  const password_hash = await hashPassword(password);
  await db.transaction(async (tx) => {
    await tx.update(users).set({ password_hash }).where(eq(users.id, userId));
    await endAllSessions(tx, userId);
  });
}
