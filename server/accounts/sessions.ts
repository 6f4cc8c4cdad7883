import { createHash, randomBytes } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import type { Account, Role, Session } from '@/domain/accounts/account';

import type { StoreContext } from '../context';
import type { Database } from '../db/connection';
import { preparedOnce } from '../db/preparedOnce';
import { Refused } from '../http/refusals';
import { publishLive } from '../live/liveBus';
import { deletedSessions, sessions, users } from './tables';
import { accountColumns } from './users';

export const DAY_MS = 24 * 60 * 60 * 1000;
/** A session ends after this many days without a call. */
const IDLE_DAYS: Record<Role, number> = { member: 90, editor: 14, agent: 14 };

/** A live topic, with `{ user_id }`: that account's open sockets must authenticate again. */
export const SESSIONS_ENDED = 'sessions-ended';

const sessionQuery = preparedOnce((db) =>
  db
    .select({ account: accountColumns, expires_at: sessions.expires_at })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .where(eq(sessions.token_hash, sql.placeholder('hash')))
    .prepare('session_by_token'),
);

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

function expiryFor(role: Role, now: number): Date {
  return new Date(now + IDLE_DAYS[role] * DAY_MS);
}

export async function openSession({ db, now }: StoreContext, account: Account): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ token_hash: hashSecret(token), user_id: account.id, expires_at: expiryFor(account.role, now()) });
  return { token, account };
}

/** Gives the token's account, or refuses with 401. */
export async function authenticate({ db, now }: StoreContext, token: string): Promise<Account> {
  const hash = hashSecret(token);
  const [session] = await sessionQuery(db).execute({ hash });
  if (!session || session.expires_at.getTime() <= now()) {
    if (await db.$count(deletedSessions, eq(deletedSessions.token_hash, hash)))
      throw new Refused(401, 'account_deleted', 'This account was deleted.');
    throw new Refused(401, 'signed_out', 'Please sign in.');
  }
  const expires_at = expiryFor(session.account.role, now());
  if (expires_at.getTime() - session.expires_at.getTime() > DAY_MS)
    await db.update(sessions).set({ expires_at }).where(eq(sessions.token_hash, hash));
  return session.account;
}

export async function endSession(db: Database, token: string): Promise<void> {
  const [ended] = await db
    .delete(sessions)
    .where(eq(sessions.token_hash, hashSecret(token)))
    .returning({ user_id: sessions.user_id });
  if (ended) await publishLive(db, SESSIONS_ENDED, ended);
}

/** Gives the hashes of the tokens that it ended. */
export async function endAllSessions(db: Database, userId: string): Promise<string[]> {
  const ended = await db.delete(sessions).where(eq(sessions.user_id, userId)).returning();
  await publishLive(db, SESSIONS_ENDED, { user_id: userId });
  return ended.map(({ token_hash }) => token_hash);
}
