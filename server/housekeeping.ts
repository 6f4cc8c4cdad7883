import { lt } from 'drizzle-orm';

import { deletedAccounts, deletedSessions, oneTimeCodes, sessions } from './accounts/tables';
import type { ServerContext } from './context';
import { rateLimits } from './limits/tables';

export async function forgetExpiredRows({ db, now }: ServerContext): Promise<void> {
  for (const table of [sessions, oneTimeCodes, deletedSessions, deletedAccounts])
    await db.delete(table).where(lt(table.expires_at, new Date(now())));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now()));
}
