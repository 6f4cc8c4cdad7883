import { readFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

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

/** A database as an earlier release left it: a format's number is how many migrations it has had. */
async function loadFormat(format: number, empty: Connection): Promise<void> {
  connection = empty;
  const migrations = readMigrationFiles(MIGRATIONS).slice(0, format);
  const steps = migrations.map(
    ({ sql: statements, hash, folderMillis }, index) => `
    ${statements.join('\n')};
    insert into drizzle.__drizzle_migrations (hash, created_at) values ('${hash}', ${folderMillis});
    ${readFileSync(`server/db/__tests__/format-${index + 1}.sql`, 'utf8')}`,
  );
  const text = `
    create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);
    ${steps.join('\n')}`;
  await connection.query({ text });
}

const get = async (path: string) => (await server.call('GET', path, { token })).json();

describe.each([
  { format: 1, photos: 1 },
  { format: 2, photos: 2 },
])('format $format', ({ format, photos }) => {
  beforeAll(async () => {
    server = await startTestServer({ preload: (empty) => loadFormat(format, empty) });
  });
  afterAll(() => server.close());

  test('a member is still signed in, and their password still works', async () => {
    const body = { email: 'member@example.com', password: 'fixture-password' };
    expect((await server.call('POST', '/auth/login', { body })).json().account).toEqual(await get('/account'));
  });

  test("a phone's cursor goes on from where it was", async () => {
    expect((await server.call('POST', '/sync', { token, body: { cursor: `${EPOCH}.1.1` } })).json()).toMatchObject({
      restarted: false,
      rows: [{ data: { kg: 75.5 } }, { data: { ml: 250 } }, { data: { kcal: 286 } }, { id: 'undone', data: null }],
    });
  });

  test('the profile, catalog, threads and photos open', async () => {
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

  test('stored rows count toward the limit, and no photo is swept before its time', async () => {
    await server.advance(31 * DAY_MS);
    const [{ bytes }] = await connection.db.select().from(rowCounters);
    expect(bytes).toBeGreaterThan(5 * 300);
    expect(await connection.db.$count(media)).toBe(photos);
  });

  test("production refuses a demo's database, and one that a newer release wrote", async () => {
    await connection.query({ text: 'update server_state set demo = true' });
    await expect(prepareDatabase(connection, false)).rejects.toThrow('demo accounts');
    await connection.query({
      text: "insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e12)",
    });
    await expect(prepareDatabase(connection, true)).rejects.toThrow('newer release');
  });
});
