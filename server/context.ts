import type { FastifyBaseLogger } from 'fastify';

import type { Connection, Database } from './db/connection';
import { createJobs, type Jobs } from './jobs/jobs';
import { createRateLimits, type RateLimits } from './limits/rateLimits';
import { createLiveBus, type LiveBus } from './live/liveBus';
import { createMailer, type Deliver, type Mailer } from './mail/mailer';

export interface ServerSettings {
  demo: boolean;
  /** The built web app, or null to serve the API alone. */
  webDir: string | null;
  corsOrigins: (string | RegExp)[];
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  termsUrl: string | null;
  privacyUrl: string | null;
}

/** Everything that routes and jobs reach outside themselves. */
export interface ServerContext {
  db: Database;
  config: ServerSettings;
  /** Milliseconds since 1970. */
  now: () => number;
  log: FastifyBaseLogger;
  mail: Mailer;
  jobs: Jobs;
  live: LiveBus;
  limits: RateLimits;
}

/** The part that an operator's commands have too. */
export type StoreContext = Pick<ServerContext, 'db' | 'now' | 'log'>;

interface ContextParts extends Pick<ServerContext, 'config' | 'now' | 'log'> {
  connection: Connection;
  deliver: Deliver;
}

export async function createContext({ connection, deliver, config, now, log }: ContextParts): Promise<ServerContext> {
  const { db } = connection;
  const jobs = await createJobs(connection, log);
  return {
    db,
    config,
    now,
    log,
    jobs,
    mail: await createMailer(db, jobs, deliver),
    live: await createLiveBus(connection, log),
    limits: createRateLimits(connection, config.demo),
  };
}
