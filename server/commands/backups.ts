import { sql } from 'drizzle-orm';

import { deletedAccounts } from '../accounts/tables';
import { removeExpiredBackups, restoreBackup, writeBackup } from '../backup/backupFiles';
import { finishRestore, readDeletions } from '../backup/restoreStep';
import type { Database } from '../db/connection';
import { createLog } from '../log';
import { OperatorError } from '../operatorError';
import { connect, withDatabase } from './database';
import { databaseSettings, readSettings } from './settings';

/** Unlike `withDatabase`, sets nothing up: these commands must tell an empty database from ours. */
async function lookAtDatabase<Result>(look: (db: Database, isEmpty: boolean) => Promise<Result>): Promise<Result> {
  const { db, close } = await connect(readSettings(databaseSettings).DATABASE_URL, createLog('warn'));
  try {
    const tables = await db.execute(sql`select 1 from pg_tables where schemaname = 'public'`);
    return await look(db, tables.rows.length === 0);
  } finally {
    await close();
  }
}

function refuseEmpty(isEmpty: boolean): void {
  if (isEmpty) throw new OperatorError('The database in DATABASE_URL is empty.');
}

export async function backUp(folder: string): Promise<void> {
  await lookAtDatabase(async (_db, isEmpty) => refuseEmpty(isEmpty));
  console.log(`Wrote ${await writeBackup(readSettings(databaseSettings).DATABASE_URL, folder, Date.now())}`);
  for (const file of await removeExpiredBackups(folder, Date.now())) console.log(`Removed ${file}`);
}

export function printDeletions(): Promise<void> {
  return lookAtDatabase(async (db, isEmpty) => {
    refuseEmpty(isEmpty);
    for (const { id } of await db.select().from(deletedAccounts)) console.log(JSON.stringify({ deleted_account: id }));
  });
}

export async function restore(backup: string | undefined, options: { deletions: string[] }): Promise<void> {
  const deletions = await readDeletions(options.deletions);
  await lookAtDatabase(async (_db, isEmpty) => {
    if (!backup) return refuseEmpty(isEmpty);
    if (!isEmpty) throw new OperatorError('The database in DATABASE_URL is not empty. Restore into a new one.');
  });
  if (backup) await restoreBackup(readSettings(databaseSettings).DATABASE_URL, backup);
  await withDatabase(async (context) => {
    const repeated = await finishRestore(context, deletions);
    console.log(`Restored. Deletions found: ${deletions.size}. Repeated: ${repeated}. Everyone must sign in again.`);
  });
}
