import { getTableName, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { rateLimits } from '../limits/tables';
import { OperatorError } from '../operatorError';
import { type Connection, type Database, MIGRATIONS } from './connection';
import { serverState } from './tables';

/** The stored format's version is the list of migrations applied to it. */
async function refuseUnknownFormat(db: Database): Promise<void> {
  const journal = await db.execute<{ found: boolean }>(
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as found`,
  );
  if (!journal.rows[0].found) return;
  const known = new Set(readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis));
  const applied = await db.execute<{ created_at: string }>(sql`select created_at from drizzle.__drizzle_migrations`);
  if (applied.rows.some(({ created_at }) => !known.has(Number(created_at))))
    throw new OperatorError('This database was written by a newer release of Meal Planner. Run that release.');
}

/** Every call writes a counter, and none is worth a disk flush. Drizzle's schema can't say so. */
async function unlogRateLimits(db: Database): Promise<void> {
  // Asking first matters: the ALTER would wait behind a running backup, and every call behind the ALTER.
  const logged = await db.execute(
    sql`select 1 from pg_class where oid = to_regclass(${getTableName(rateLimits)}) and relpersistence = 'p'`,
  );
  if (logged.rows.length > 0) await db.execute(sql`alter table ${rateLimits} set unlogged`);
}

/** Brings the database to this release's format. Copies that start together take turns. */
export async function prepareDatabase(connection: Connection, demo: boolean): Promise<void> {
  const { db } = connection;
  await connection.exclusively(async () => {
    await refuseUnknownFormat(db);
    await connection.applyMigrations();
    await unlogRateLimits(db);
    await db.insert(serverState).values({ demo }).onConflictDoNothing();
  });
  const [state] = await db.select().from(serverState);
  if (state.demo && !demo) throw new OperatorError('This database holds the demo accounts. Use an empty database.');
}
