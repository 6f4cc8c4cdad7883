import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';

import type { Connection, Database } from '../db/connection';

const POLL_MS = 1000;
const BATCH = 20;
/** Eight retries, from 10 seconds apart, cover an outage of about an hour. */
const RETRIES = { retryLimit: 8, retryDelay: 10, retryBackoff: true, expireInMinutes: 2 };

export interface JobOptions {
  /** The job then exists only if this transaction commits. */
  tx?: Database;
}
export type Enqueue<Data> = (data: Data, options?: JobOptions) => Promise<void>;

export interface Jobs {
  /** A stored queue. One copy of the server takes each job, and a job that throws is tried again. */
  queue: <Data extends object>(name: string, work: (data: Data) => Promise<void>) => Promise<Enqueue<Data>>;
  /** Every copy runs `work`, so it must be safe to run twice at once. */
  repeat: (name: string, everyMs: number, work: () => Promise<void>) => void;
  /** Runs each repeated task once, and then each job that is due. */
  runNow: () => Promise<void>;
  start: () => void;
  stop: () => Promise<void>;
}

function inTransaction(tx: Database): PgBoss.Db {
  return {
    executeSql: (text, params) =>
      tx._.session.prepareQuery({ sql: text, params }, undefined, undefined, false).execute() as Promise<{ rows: [] }>,
  };
}

/** Drops the waiting jobs whose data holds the given fields. */
export async function dropJobsWith(tx: Database, fields: Record<string, string>): Promise<void> {
  for (const table of [sql`pgboss.job`, sql`pgboss.archive`])
    await tx.execute(sql`delete from ${table} where data @> ${JSON.stringify(fields)}::text::jsonb`);
}

export async function createJobs(connection: Connection, log: FastifyBaseLogger): Promise<Jobs> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => connection.query({ text, values }) as Promise<{ rows: [] }> },
    schedule: false,
    deleteAfterHours: 12,
  });
  boss.on('error', (err) => log.warn({ err }, 'The job queue could not be tidied'));
  await connection.exclusively(async () => void (await boss.start()));

  const queues = new Map<string, (data: never) => Promise<void>>();
  const repeated: { everyMs: number; run: () => Promise<void> }[] = [];
  const running = new Set<Promise<void>>();
  const timers: NodeJS.Timeout[] = [];

  /** A task that logs its failure, and that joins its own unfinished run instead of starting another. */
  function task(name: string, work: () => Promise<void>): () => Promise<void> {
    let current: Promise<void> | null = null;
    return () => {
      if (current) return current;
      const run: Promise<void> = work()
        .catch((err: unknown) => log.error({ err, task: name }, 'A task failed'))
        .finally(() => {
          running.delete(run);
          current = null;
        });
      running.add(run);
      return (current = run);
    };
  }

  async function runJob(name: string, job: PgBoss.Job<never>): Promise<void> {
    try {
      await queues.get(name)?.(job.data);
    } catch (err) {
      log.error({ err, queue: name }, 'A job failed');
      return boss.fail(name, job.id);
    }
    await boss.deleteJob(name, job.id);
  }

  const runDue = task('jobs', async () => {
    for (let found = true; found;) {
      found = false;
      for (const name of queues.keys()) {
        const jobs = await boss.fetch<never>(name, { batchSize: BATCH });
        await Promise.all(jobs.map((job) => runJob(name, job)));
        found ||= jobs.length > 0;
      }
    }
  });

  return {
    async queue(name, work) {
      await connection.exclusively(() => boss.createQueue(name));
      queues.set(name, work);
      return async (data, { tx } = {}) => {
        await boss.send(name, data, { ...RETRIES, db: tx && inTransaction(tx) });
        if (timers.length > 0 && !tx) void runDue();
      };
    },
    repeat(name, everyMs, work) {
      repeated.push({ everyMs, run: task(name, work) });
    },
    async runNow() {
      for (const { run } of repeated) await run();
      await runDue();
    },
    start() {
      for (const { everyMs, run } of [...repeated, { everyMs: POLL_MS, run: runDue }])
        timers.push(setInterval(() => void run(), everyMs));
    },
    async stop() {
      for (const timer of timers.splice(0)) clearInterval(timer);
      await Promise.all(running);
      await boss.stop({ graceful: false, wait: true });
    },
  };
}
