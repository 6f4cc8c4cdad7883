import { readFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../__tests__/testServer';
import { DAY_MS } from '../../accounts/sessions';
import { media } from '../../media/tables';
import { rowCounters } from '../../sync/tables';
import { type Connection, MIGRATIONS } from '../connection';
import { prepareDatabase } from '../prepare';

const token = 'fixture-token';
const EPOCH = '4b78c757-7728-43fd-aded-7400fcd48871';

let server: TestServer;
let connection: Connection;

/** A database as the first release left it: its one migration, and its rows. */
async function loadFirstFormat(empty: Connection): Promise<void> {
  connection = empty;
  const [{ sql: statements, hash, folderMillis }] = readMigrationFiles(MIGRATIONS);
  const text = `
    ${statements.join('\n')};
    create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
    insert into drizzle.__drizzle_migrations (hash, created_at) values ('${hash}', ${folderMillis});
    ${readFileSync('server/db/__tests__/format-1.sql', 'utf8')}`;
  await connection.query({ text });
}

beforeAll(async () => {
  server = await startTestServer({ preload: loadFirstFormat });
});
afterAll(() => server.close());

const get = async (path: string) => (await server.call('GET', path, { token })).json();

test('format 1: a member is still signed in, and their password still works', async () => {
  const body = { email: 'member@example.com', password: 'fixture-password' };
  expect((await server.call('POST', '/auth/login', { body })).json().account).toEqual(await get('/account'));
});

test("format 1: a phone's cursor goes on from where it was", async () => {
  expect((await server.call('POST', '/sync', { token, body: { cursor: `${EPOCH}.1.1` } })).json()).toMatchObject({
    restarted: false,
    rows: [{ data: { kg: 75.5 } }, { data: { ml: 250 } }, { data: { kcal: 286 } }, { id: 'undone', data: null }],
  });
});

test('format 1: the profile, catalog, threads and photos open', async () => {
  expect(await get('/profile')).toMatchObject({ birth_date: '1953-04-12', goal_kg: 68 });
  expect(await get('/recipes')).toMatchObject({ recipes: [{ title: 'Chicken and rice' }] });
  const { messages } = await get(`/support/threads/${(await get('/support/threads')).threads[0].id}`);
  expect(messages).toMatchObject([{ sender: 'member' }, { sender: 'auto' }, { text: 'Hello, Ann.' }]);
  const photo = await server.app.inject({
    url: messages[0].attachment_url,
    headers: { authorization: `Bearer ${token}` },
  });
  expect(photo.headers['content-type']).toBe('image/jpeg');
});

test('format 1: stored rows count toward the limit, and a sent photo is never swept', async () => {
  await server.advance(31 * DAY_MS);
  const [{ bytes }] = await connection.db.select().from(rowCounters);
  expect(bytes).toBeGreaterThan(5 * 300);
  expect(await connection.db.$count(media)).toBe(1);
});

test("production refuses a demo's database, and one that a newer release wrote", async () => {
  await connection.query({ text: 'update server_state set demo = true' });
  await expect(prepareDatabase(connection, false)).rejects.toThrow('demo accounts');
  await connection.query({
    text: "insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e12)",
  });
  await expect(prepareDatabase(connection, true)).rejects.toThrow('newer release');
});
