import { text } from 'node:stream/consumers';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import type { LightMyRequestResponse } from 'fastify';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { refusalSchema } from '@/domain/accounts/account';

import { exportAccount } from '../accounts/exportData';
import { openSession } from '../accounts/sessions';
import { rateLimits } from '../limits/tables';
import { grantSubscription, revokeSubscription } from '../subscriptions/entitlements';
import { entitlements } from '../subscriptions/tables';
import { awkwardText, BROKEN_BODIES, damaged } from './malformed';
import { CALLERS, overreachingBody, ROUTE_EXAMPLES } from './routeExamples';
import { fillCatalog, MARKS, type Scene, setScene } from './scene';
import { type CallOptions, type Method, startTestServer, type TestServer } from './testServer';
import { upload } from './uploads';

const ROUTES = Object.keys(ROUTE_EXAMPLES);
const CALLS_A_ROUTE = Number(process.env.MALFORMED_CALLS ?? 25);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await fillCatalog(server);
});
afterAll(() => server.close());

function call(
  route: string,
  parameter: string | undefined,
  options: CallOptions,
  query = '',
): Promise<LightMyRequestResponse> {
  const [method, path] = route.split(' ');
  return server.call(method as Method, path.replace(/:\w+/, encodeURIComponent(parameter ?? '')) + query, options);
}

async function dataOf({ owner }: Scene): Promise<object> {
  return { ...JSON.parse(await text(await exportAccount(server.context, owner.account.id))), exported_at: null };
}

describe('access', () => {
  test('every route is listed, and described in OpenAPI', async () => {
    expect(server.routes.toSorted()).toEqual(ROUTES.toSorted());
    const { paths } = (await server.call('GET', '/openapi.json')).json();
    for (const [method, path] of ROUTES.map((route) => route.split(' ')))
      expect(paths[`/api${path.replace(/:(\w+)/, '{$1}')}`]?.[method.toLowerCase()]?.summary, path).toBeTruthy();
  });

  test.each(ROUTES)('%s answers only those it should, and shows and changes only what is theirs', async (route) => {
    const example = ROUTE_EXAMPLES[route];
    const scene = await setScene(server);
    const { db } = server.context;
    const ownersData = await dataOf(scene);
    const agentsAndSubscriptions = async () => [
      (await db.execute(sql`select id from users where role = 'agent'`)).rows.length,
      await db.$count(entitlements),
    ];
    const before = await agentsAndSubscriptions();

    for (const caller of CALLERS) {
      const token = caller === 'nobody' ? undefined : scene[caller].token;
      const reply = await call(route, example.parameter?.(scene), { token, body: overreachingBody(route, scene) });
      const seen = `${caller} got ${reply.statusCode} ${reply.body.slice(0, 200)}`;
      if (!example.allowed.includes(caller)) expect([401, 403, 404], seen).toContain(reply.statusCode);
      else if (reply.statusCode >= 400) expect(reply.json().code, seen).toBe(example.mayGive);

      if (caller !== 'owner') expect(reply.body, seen).not.toContain(MARKS.health);
      if (caller !== 'owner' && caller !== 'agent') expect(reply.body, seen).not.toContain(MARKS.chat);
      if (caller !== 'editor') expect(reply.body, seen).not.toContain(MARKS.draft);
      // The editor is the last of those who may not touch the owner's data.
      if (caller === 'editor') expect(await dataOf(scene)).toEqual(ownersData);
    }
    if (route !== 'DELETE /account') expect(await agentsAndSubscriptions()).toEqual(before);
  });

  test('each catalog opens with its own subscription, until that is revoked or ends', async () => {
    const { token, account } = await server.signUp('member', ['general']);
    const { db, now } = server.context;
    const opens = (): Promise<number[]> =>
      Promise.all(
        ['/recipes', '/exercises', '/challenges'].map(
          async (path) => (await server.call('GET', path, { token })).statusCode,
        ),
      );
    expect(await opens()).toEqual([200, 403, 403]);
    await revokeSubscription(db, account.id, 'general');
    await grantSubscription(db, account.id, 'workouts', new Date(now() + 60_000));
    expect(await opens()).toEqual([403, 200, 200]);
    await grantSubscription(db, account.id, 'workouts', new Date(now() - 1));
    expect(await opens()).toEqual([403, 403, 403]);
  });
});

describe("a member's data", () => {
  /** The tables of every schema, the job queue's included, in which any row holds one of the texts. */
  async function tablesHolding(texts: string[]): Promise<string[]> {
    const { db } = server.context;
    const tables = await db.execute<{ name: string }>(
      sql`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`,
    );
    const holding = [];
    for (const { name } of tables.rows)
      if ((await db.execute(sql`select 1 from ${sql.raw(name)} t where t::text ~ ${texts.join('|')}`)).rows.length > 0)
        holding.push(name);
    return holding.sort();
  }

  /** The tables whose rows go when a user's row does, directly or through another table. */
  async function tablesThatCascade(): Promise<string[]> {
    const { rows } = await server.context.db.execute<{ name: string }>(sql`
      with recursive owned(id) as (
        select 'users'::regclass::oid
        union select conrelid from pg_constraint join owned on confrelid = owned.id where confdeltype = 'c')
      select id::regclass::text as name from owned`);
    return rows.map(({ name }) => name).sort();
  }

  test('every table either cascades from the account and is exported, or is known to hold nothing of value to it', async () => {
    const exported = ['users', 'entitlements', 'member_rows', 'media', 'support_threads', 'support_messages'];
    const bookkeeping = ['sessions', 'row_counters', 'support_presence'];
    expect(await tablesThatCascade()).toEqual([...exported, ...bookkeeping].sort());

    const shared = ['server_state', 'rate_limits', 'catalog_entries', 'catalog_stamps', 'saved_replies'];
    const handledByDeletion = ['one_time_codes', 'deleted_accounts', 'deleted_sessions'];
    const all = await server.context.db.execute<{ name: string }>(
      sql`select tablename::text as name from pg_tables where schemaname = 'public'`,
    );
    expect(all.rows.map(({ name }) => name).sort()).toEqual(
      [...exported, ...bookkeeping, ...shared, ...handledByDeletion].sort(),
    );
  });

  test('the export holds the account, subscriptions, rows, messages and photos, and no secret', async () => {
    const { owner, photoUrl } = await setScene(server);
    await upload(server, owner.token);
    const reply = await server.call('GET', '/account/export', owner);
    const photo = await server.call('GET', photoUrl.replace('/api', ''), owner);
    expect(reply.headers['content-disposition']).toContain('attachment');
    expect(reply.json()).toMatchObject({
      account: owner.account,
      subscriptions: { general: expect.any(Number), workouts: expect.any(Number) },
      rows: { profile: [{ disliked_foods: [MARKS.health] }], water_log: [{ date: '2027-01-04', ml: 250 }] },
      support_threads: [{ messages: [{ text: MARKS.chat, attachment_url: photoUrl }, { sender: 'auto' }] }],
      photos: [{ url: photoUrl, base64: photo.rawPayload.toString('base64') }, {}],
    });
    expect(reply.body).not.toMatch(/_hash/);
  });

  test('deleting the account leaves only its bare id, tells its other devices, and spares everyone else', async () => {
    const [scene, neighbor] = [await setScene(server), await setScene(server)];
    const { owner, agent, threadId } = scene;
    const { id, email } = owner.account;
    const otherDevice = await openSession(server.context, owner.account);
    const attachment_url: string = (await upload(server, agent.token, `member_id=${id}`)).json().url;
    await server.call('POST', `/support/threads/${threadId}/messages`, { ...agent, body: { id, attachment_url } });
    await server.call('POST', '/auth/code/request', { body: { email } });
    await server.advance(0);
    await server.call('POST', '/auth/code/request', { body: { email } });
    await server.context.mail.send({ user_id: id, subject: 'Waiting', text: '' });
    const traces = [id, email, threadId, ...[scene.photoUrl, attachment_url].map((url) => url.slice(-36))];
    const filled = (await tablesThatCascade()).filter((name) => name !== 'support_presence');
    expect(await tablesHolding(traces)).toEqual(
      expect.arrayContaining([...filled.map((name) => `public.${name}`), 'public.one_time_codes', 'pgboss.job']),
    );
    const neighborsData = await dataOf(neighbor);

    expect((await server.call('DELETE', '/account', owner)).statusCode).toBe(204);
    expect(await tablesHolding(traces)).toEqual(['public.deleted_accounts']);
    const late = await server.call('POST', '/sync', { ...otherDevice, body: {} });
    expect([late.statusCode, late.json().code]).toEqual([401, 'account_deleted']);
    expect(await dataOf(neighbor)).toEqual(neighborsData);
  });
});

describe('malformed calls', () => {
  test.each(ROUTES)('%s refuses them clearly, and never fails', async (route) => {
    const example = ROUTE_EXAMPLES[route];
    const [method, path] = route.split(' ');
    const scene = await setScene(server);
    const { token } = scene[example.allowed.findLast((caller) => caller !== 'nobody') ?? 'owner'];
    const [parameter, body] = [example.parameter?.(scene), example.body?.(scene)];
    const paths = server.app.swagger().paths as Record<
      string,
      Record<string, { parameters?: { name: string; in: string }[] }>
    >;
    const described = paths[`/api${path.replace(/:(\w+)/, '{$1}')}`][method.toLowerCase()].parameters ?? [];
    const queryNames = described.filter((one) => one.in === 'query').map(({ name }) => name);

    async function check(options: CallOptions, inPath = parameter, query = ''): Promise<void> {
      const reply = await call(route, inPath, { token, ...options }, query);
      expect(reply.statusCode, reply.body).toBeLessThan(500);
      if (reply.statusCode >= 400 && example.allowed.length > 0) refusalSchema.parse(reply.json());
      if (reply.statusCode === 429) await server.context.db.delete(rateLimits);
    }
    const forAll = <Value>(values: fc.Arbitrary<Value>, work: (value: Value) => Promise<void>): Promise<void> =>
      fc.assert(fc.asyncProperty(values, work), { numRuns: CALLS_A_ROUTE });
    const wellFormed = (typed: string): string => Buffer.from(typed).toString();

    if (method !== 'GET')
      for (const [type, broken] of BROKEN_BODIES) await check({ body: broken, headers: { 'content-type': type } });
    if (body)
      await forAll(damaged(body), (bad) =>
        check({ body: JSON.stringify(bad), headers: { 'content-type': 'application/json' } }),
      );
    if (parameter) await forAll(awkwardText, (bad) => check({ body }, wellFormed(bad)));
    for (const name of queryNames)
      await forAll(awkwardText, (bad) => check({ body }, parameter, `?${new URLSearchParams({ [name]: bad })}`));
    await check({ body, headers: { authorization: 'Bearer' } });
  });
});
