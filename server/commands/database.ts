import type { FastifyBaseLogger } from 'fastify';

import type { Connection } from '../db/connection';
import { rootCause } from '../db/errors';
import { openPostgres } from '../db/postgres';
import { prepareDatabase } from '../db/prepare';
import type { StoreContext } from '../context';
import { createJobs } from '../jobs/jobs';
import { createLog } from '../log';
import { OperatorError } from '../operatorError';
import { databaseSettings, readSettings } from './settings';

export async function connect(url: string, log: FastifyBaseLogger, poolSize?: number): Promise<Connection> {
  const connection = openPostgres(url, log, poolSize);
  try {
    await connection.query({ text: 'select 1' });
    return connection;
  } catch (error) {
    const { message, code } = rootCause(error) as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot reach the database in DATABASE_URL: ${message || code}.`);
  }
}

/** Runs an operator's command on the database in DATABASE_URL, which it sets up if no server has yet. */
export async function withDatabase(work: (context: StoreContext) => Promise<void>): Promise<void> {
  const log = createLog('warn');
  const connection = await connect(readSettings(databaseSettings).DATABASE_URL, log);
  try {
    await prepareDatabase(connection, false);
    const jobs = await createJobs(connection, log);
    await work({ db: connection.db, now: Date.now, log }).finally(jobs.stop);
  } finally {
    await connection.close();
  }
}
