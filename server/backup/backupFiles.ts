import { execFile } from 'node:child_process';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import moment from 'moment';

import { BACKUP_DAYS } from '../accounts/deletion';
import { OperatorError } from '../operatorError';

const FILE_NAME = '[meal-planner-]YYYY-MM-DD[T]HH-mm-ss[Z.dump]';
const UNFINISHED = '.partial';

async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  // Arguments are visible to every user of the machine, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  try {
    await promisify(execFile)(tool, ['--no-password', '--dbname', url.href, ...args], { env });
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: string };
    throw new OperatorError(
      code === 'ENOENT' ? `${tool} is not on the PATH. Install PostgreSQL's client programs.` : stderr?.trim(),
    );
  }
}

/** Gives the new file's path. The file has its final name only once it is complete. */
export async function writeBackup(databaseUrl: string, folder: string, now: number): Promise<string> {
  const file = path.resolve(folder, moment.utc(now).format(FILE_NAME));
  try {
    await mkdir(folder, { recursive: true });
    await writeFile(file + UNFINISHED, '', { mode: 0o600 });
  } catch (error) {
    throw new OperatorError(`Cannot write to ${folder}: ${(error as Error).message}`);
  }
  try {
    await runPostgresTool('pg_dump', databaseUrl, ['--format', 'custom', '--file', file + UNFINISHED]);
    await rename(file + UNFINISHED, file);
  } finally {
    await rm(file + UNFINISHED, { force: true });
  }
  return file;
}

/** Removes backups a day early, so that with a daily run no backup passes the age limit. Touches only our own file names. */
export async function removeExpiredBackups(folder: string, now: number): Promise<string[]> {
  const oldestKept = moment.utc(now).subtract(BACKUP_DAYS - 1, 'days');
  const expired = (await readdir(folder))
    .filter((name) => moment.utc(path.basename(name, UNFINISHED), FILE_NAME, true).isBefore(oldestKept))
    .map((name) => path.resolve(folder, name));
  for (const file of expired) await rm(file);
  return expired;
}

export function restoreBackup(databaseUrl: string, file: string): Promise<void> {
  const args = ['--single-transaction', '--no-owner', '--no-privileges', path.resolve(file)];
  return runPostgresTool('pg_restore', databaseUrl, args);
}
