import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { removal, water, weight } from '@/db/__tests__/sampleRows';
import type { Session } from '@/domain/accounts/account';
import { recipeOf } from '@/domain/catalog/__tests__/someEntries';
import { localDateOf } from '@/domain/dates/localDate';

import { DAY_MS } from '../accounts/sessions';
import { STORAGE_LIMITS } from '../limits/storageLimits';
import { supportThreads } from '../support/tables';
import { Device } from '../sync/__tests__/devices';
import { rowCounters } from '../sync/tables';
import { startTestServer, type TestServer } from './testServer';
import { upload } from './uploads';

const TODAY = localDateOf(Date.now());

let server: TestServer;
let member: Session;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (member = await server.signUp()));

const post = ({ token }: Session, path: string, body: object) => server.call('POST', path, { token, body });
const ask = (more = {}) => post(member, '/support/threads', { id: randomUUID(), text: 'Hello', ...more });

describe("an account's rows", () => {
  const own = () => eq(rowCounters.user_id, member.account.id);
  const counted = async () => (await server.context.db.select().from(rowCounters).where(own()))[0].bytes;
  const fill = () =>
    server.context.db
      .update(rowCounters)
      .set({ bytes: STORAGE_LIMITS.rowMegabytes * 1e6 })
      .where(own());

  test('are counted by what is stored, however often they change', async () => {
    const phone = await Device.start(server, member);
    const glass = water('glass', TODAY);
    for (const changes of [[glass, weight(TODAY, 80)], [weight(TODAY, 79.55)], [removal(glass), water('cup', TODAY)]]) {
      phone.replica.write(changes);
      await phone.sync();
      const { rows } = await server.context.db.execute<{ stored: number }>(
        sql`select sum(member_row_bytes(id, data))::int as stored from member_rows where user_id = ${member.account.id}`,
      );
      expect(await counted()).toBe(rows[0].stored);
    }
  });

  test('stay on the phone while the account is full, and go through once a deletion has made room', async () => {
    const phone = await Device.start(server, member);
    const glass = water('glass', TODAY);
    phone.replica.write([glass, weight(TODAY, 80)]);
    await phone.sync();
    await fill();
    phone.replica.write([weight(TODAY, 79)]);
    phone.replica.resendAll();
    await phone.sync();
    expect(phone.store.table.find('water_log', 'glass')?.rejected).toBeUndefined();
    expect(phone.store.table.find('weight_log', TODAY)).toMatchObject({
      data: { kg: 79 },
      rejected: { reason: 'account_full', current: { data: { kg: 80 } } },
    });
    const plain = await post(member, '/logs/weight_log', { date: TODAY, kg: 78 });
    expect([plain.statusCode, plain.json().message]).toEqual([409, expect.stringContaining('200 MB')]);
    const unknownTombstone = { ...removal(water('never', TODAY)), updated_at: 1, device_id: 'a' };
    expect((await post(member, '/sync', { rows: [unknownTombstone] })).json().results).toMatchObject([
      { reason: 'account_full' },
    ]);

    phone.replica.write([removal(glass)]);
    await phone.sync();
    expect((await post(member, '/logs/weight_log', { date: TODAY, kg: 78 })).statusCode).toBe(200);
  });
});

test('an account that is full of photos can still write, and be sent a photo', async () => {
  await server.context.db.execute(sql`insert into media (member_id, content_type, bytes)
    select ${member.account.id}, 'image/jpeg', '' from generate_series(2, ${STORAGE_LIMITS.photos})`);
  expect((await upload(server, member.token)).statusCode).toBe(200);
  expect((await upload(server, member.token)).json()).toMatchObject({
    code: 'account_full',
    message: expect.stringContaining('1,000 photos'),
  });
  expect((await ask()).statusCode).toBe(200);
  const agent = await server.signUp('agent');
  expect((await upload(server, agent.token, `member_id=${member.account.id}`)).statusCode).toBe(200);
});

test('an account that is full of messages starts no thread, and can still be answered', async () => {
  const [{ id }, long] = [(await ask()).json(), (await ask()).json()];
  await server.context.db
    .update(supportThreads)
    .set({ last_seq: STORAGE_LIMITS.messages })
    .where(eq(supportThreads.id, long.id));
  const write = (who: Session) => post(who, `/support/threads/${id}/messages`, { id: randomUUID(), text: 'More' });
  for (const refused of [await ask(), await write(member)]) expect(refused.json().code).toBe('account_full');
  expect((await server.call('GET', '/support/threads', member)).json().threads).toHaveLength(2);
  expect((await write(await server.signUp('agent'))).statusCode).toBe(200);
});

test('a picture goes 30 days after it was last used, and never while a message, a draft or a release shows it', async () => {
  const uploaded = async (who: Session, query = '') => (await upload(server, who.token, query)).json().url as string;
  const importAsEditor = async (...recipes: object[]) =>
    expect((await post(await server.signUp('editor'), '/catalog/import', { recipes })).statusCode).toBe(200);
  const editor = await server.signUp('editor');
  const pictures = {
    sent: await uploaded(member),
    unsent: await uploaded(member),
    released: '',
    draft: '',
    replaced: '',
    late: '',
    unsaved: '',
  };
  for (const name of ['released', 'draft', 'replaced', 'late', 'unsaved'] as const)
    pictures[name] = await uploaded(editor, 'purpose=catalog');
  async function keptAfter(days: number): Promise<string[]> {
    await server.advance(days * DAY_MS);
    const kept = [];
    for (const [name, url] of Object.entries(pictures))
      if ((await server.call('GET', url.replace('/api', ''), member)).statusCode === 200) kept.push(name);
    return kept;
  }

  await ask({ attachment_url: pictures.sent });
  await importAsEditor(
    recipeOf({ image_url: pictures.released }),
    recipeOf({ id: 'soup', image_url: pictures.replaced }),
  );
  await importAsEditor(recipeOf({ image_url: pictures.draft, published: false }));
  expect(await keptAfter(29)).toEqual(Object.keys(pictures));
  await importAsEditor(recipeOf({ id: 'soup', image_url: pictures.late }));
  expect(await keptAfter(2)).toEqual(['sent', 'released', 'draft', 'replaced', 'late']);
  expect(await keptAfter(31)).toEqual(['sent', 'released', 'draft', 'late']);
});
