import { eq } from 'drizzle-orm';

import type { StoreContext } from '../context';
import { dropJobsWith } from '../jobs/jobs';
import { DAY_MS, endAllSessions } from './sessions';
import { deletedAccounts, deletedSessions, oneTimeCodes, users } from './tables';

export const BACKUP_DAYS = 30;
/** How long a phone that stays switched off can still learn of the deletion. */
const WIPE_NOTICE_DAYS = 365;

/** Removes the account and, by cascade, all of its data. Gives whether it existed. */
export async function deleteAccount({ db, now, log }: StoreContext, userId: string): Promise<boolean> {
  const inDays = (days: number): Date => new Date(now() + days * DAY_MS);
  const existed = await db.transaction(async (tx) => {
    const [user] = await tx.select({ email: users.email }).from(users).where(eq(users.id, userId)).for('update');
    await tx
      .insert(deletedAccounts)
      .values({ id: userId, expires_at: inDays(BACKUP_DAYS + 1) })
      .onConflictDoNothing();
    if (!user) return false;

    const ended = (await endAllSessions(tx, userId)).map((token_hash) => ({
      token_hash,
      expires_at: inDays(WIPE_NOTICE_DAYS),
    }));
    if (ended.length > 0) await tx.insert(deletedSessions).values(ended);
    await tx.delete(oneTimeCodes).where(eq(oneTimeCodes.email, user.email));
    await dropJobsWith(tx, { email: user.email });
    await dropJobsWith(tx, { user_id: userId });
    await tx.delete(users).where(eq(users.id, userId));
    return true;
  });
  // The log outlives the database: `restore --deletions` reads this line. No log level hides it.
  if (existed) log.child({}, { level: 'info' }).info({ deleted_account: userId }, 'An account was deleted');
  return existed;
}
