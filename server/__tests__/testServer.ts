import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';

import type { Role, Session } from '@/domain/accounts/account';
import type { Subscription } from '@/domain/subscriptions/entitlement';

import { openSession } from '../accounts/sessions';
import { createAccount } from '../accounts/users';
import { buildApp } from '../app';
import { createContext, type ServerContext, type ServerSettings } from '../context';
import type { Connection } from '../db/connection';
import { openPglite } from '../db/pglite';
import { openPostgres } from '../db/postgres';
import { prepareDatabase } from '../db/prepare';
import { createLog } from '../log';
import type { Deliver, Mail } from '../mail/mailer';
import { grantSubscription } from '../subscriptions/entitlements';
import { createScratchDatabase } from './scratchPostgres';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export interface CallOptions extends Pick<InjectOptions, 'headers' | 'remoteAddress'> {
  token?: string;
  body?: InjectOptions['payload'];
}

export interface TestServerOptions extends Partial<ServerSettings> {
  /** An existing PostgreSQL database, in place of a new one. */
  databaseUrl?: string;
  deliver?: Deliver;
  /** Fills the database before the server first sees it. */
  preload?: (connection: Connection) => Promise<void>;
}

export interface TestServer {
  app: FastifyInstance;
  context: ServerContext;
  /** Every API route, as "METHOD /path" without /api. */
  routes: string[];
  sentMail: Mail[];
  logLines: string[];
  /** `path` leaves out /api. */
  call: (method: Method, path: string, options?: CallOptions) => Promise<LightMyRequestResponse>;
  /** A new account, without a password, and its token. */
  signUp: (role?: Role, subscriptions?: Subscription[]) => Promise<Session>;
  /** Moves the server's clock, its waiting jobs and its rate limits forward, then runs what has come due. */
  advance: (ms: number) => Promise<void>;
  /** Listens on a free loopback port, for sockets and real clients. Gives http://127.0.0.1:PORT. */
  listen: () => Promise<string>;
  /** Another copy of the server, on the same database and clock. It closes with this one. */
  startCopy: () => Promise<TestServer>;
  close: () => Promise<void>;
}

interface Shared {
  options: TestServerOptions;
  clock: { ahead: number };
  sentMail: Mail[];
  /** Absent on PostgreSQL, where each copy has connections of its own. */
  embedded?: Connection;
}

async function startCopy(shared: Shared): Promise<TestServer> {
  const { clock, sentMail, embedded } = shared;
  const { databaseUrl = '', preload, deliver = async (mail) => void sentMail.push(mail), ...settings } = shared.options;
  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (line.startsWith('{"level":50')) console.error(line);
    },
  });
  const connection = embedded ?? openPostgres(databaseUrl, log);
  const config = { demo: false, webDir: null, corsOrigins: [], trustedProxies: [], termsUrl: null, privacyUrl: null };
  await preload?.(connection);
  await prepareDatabase(connection, false);
  const context = await createContext({
    connection,
    log,
    deliver,
    now: () => Date.now() + clock.ahead,
    config: { ...config, ...settings },
  });

  const routes: string[] = [];
  const app = await buildApp(context, ({ method, url }) => {
    for (const verb of [method].flat()) if (verb !== 'HEAD') routes.push(`${verb} ${url.slice('/api'.length)}`);
  });
  await app.ready();

  const copies: TestServer[] = [];
  return {
    app,
    context,
    routes,
    sentMail,
    logLines,
    call: (method, path, { token, body, headers, remoteAddress } = {}) =>
      app.inject({
        method,
        url: `/api${path}`,
        payload: body,
        remoteAddress,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      }),
    async signUp(role = 'member', subscriptions = []) {
      const email = `${role}-${randomUUID()}@example.com`;
      const account = (await createAccount(context.db, { email, role, password_hash: null }))!;
      for (const subscription of subscriptions)
        await grantSubscription(context.db, account.id, subscription, new Date('2099-01-01'));
      return openSession(context, account);
    },
    async advance(ms) {
      clock.ahead += ms;
      await context.db.execute(sql`update pgboss.job set start_after = start_after - ${`${ms} ms`}::interval`);
      await context.db.execute(sql`update rate_limits set expire = expire - ${ms}`);
      await context.jobs.runNow();
    },
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async startCopy() {
      const copy = await startCopy({ ...shared, options: { ...shared.options, preload: undefined } });
      copies.push(copy);
      return copy;
    },
    async close() {
      for (const copy of copies) await copy.close();
      await app.close();
      await context.jobs.stop();
      if (!embedded) await connection.close();
    },
  };
}

/** The real app under production's rules, on a new database: PostgreSQL if TEST_DATABASE_URL is set, else PGlite. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const cluster = process.env.TEST_DATABASE_URL;
  const databaseUrl = options.databaseUrl ?? (cluster && (await createScratchDatabase(cluster)));
  const embedded = databaseUrl ? undefined : await openPglite();
  const server = await startCopy({ options: { ...options, databaseUrl }, clock: { ahead: 0 }, sentMail: [], embedded });
  return {
    ...server,
    async close() {
      await server.close();
      await embedded?.close();
    },
  };
}
