import { setTimeout as sleep } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { type ChannelListener, type Connection, type Database, MIGRATIONS } from './connection';

const SETUP_LOCK = 0x6d65616c;
const RECONNECT_MS = 500;
export const DEFAULT_POOL_SIZE = 10;

function databaseOn(pool: pg.Pool): Database {
  const db = drizzle(pool);
  // Drizzle 0.45 never gives back a connection whose BEGIN failed, so a few outages would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db as unknown as Database;
}

export function openPostgres(url: string, log: FastifyBaseLogger, poolSize = DEFAULT_POOL_SIZE): Connection {
  const options = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const pool = new pg.Pool({ ...options, max: poolSize, statement_timeout: 30_000 });
  const listening = new Set<pg.Client>();
  let closed = false;

  // A broken connection emits 'error' besides failing its query, and an unheard 'error' ends the process.
  const noteBreak = (err: Error): void => log.warn({ err }, 'A database connection broke');
  pool.on('connect', (client) => client.on('error', noteBreak));
  pool.on('error', () => undefined);

  async function connectAlone(): Promise<pg.Client> {
    const client = new pg.Client(options).on('error', noteBreak);
    await client.connect();
    return client;
  }

  async function listen(channel: string, listener: ChannelListener): Promise<void> {
    const client = await connectAlone();
    if (closed) return client.end();
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    listening.add(client);
    client.once('end', () => {
      listening.delete(client);
      void listenAgain(channel, listener);
    });
  }

  async function listenAgain(channel: string, listener: ChannelListener): Promise<void> {
    while (!closed) {
      try {
        await listen(channel, listener);
        return listener.onResume();
      } catch {
        await sleep(RECONNECT_MS);
      }
    }
  }

  return {
    db: databaseOn(pool),
    query: (statement) => pool.query(statement),
    listen,
    async applyMigrations() {
      // Outside the pool, whose statements have a time limit.
      const client = await connectAlone();
      await migrate(drizzle(client), MIGRATIONS).finally(() => client.end());
    },
    async exclusively(work) {
      const holder = await connectAlone();
      try {
        await holder.query('select pg_advisory_lock($1)', [SETUP_LOCK]);
        await work();
      } finally {
        await holder.end();
      }
    },
    async close() {
      closed = true;
      await Promise.all([pool.end(), ...[...listening].map((client) => client.end())]);
    },
  };
}
