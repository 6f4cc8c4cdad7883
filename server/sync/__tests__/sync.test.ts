import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { food, planDay, PROFILE, removal, shoppingItem, tick, water, weight } from '@/db/__tests__/sampleRows';
import { withoutMarks } from '@/db/storedFormat';
import { localDateOf, shiftDate } from '@/domain/dates/localDate';
import { SYNC_LIMITS, type SyncReply } from '@/domain/sync/syncProtocol';

import { startTestServer, type TestServer } from '../../__tests__/testServer';
import { beginNewEpoch } from '../../db/epoch';
import { memberRows } from '../tables';
import { backUp, Device } from './devices';

const HOUR = 3_600_000;
const TODAY = localDateOf(Date.now());
const LONG_AGO = shiftDate(TODAY, -400);

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function member() {
  const session = await server.signUp();
  const call = (method: 'GET' | 'POST' | 'PUT' | 'DELETE', path: string, body?: object) =>
    server.call(method, path, { token: session.token, body });
  return {
    session,
    call,
    phone: await Device.start(server, session),
    tablet: await Device.start(server, session),
    post: async (rows: unknown[], cursor: string | null = null) =>
      (await call('POST', '/sync', { rows, cursor })).json<SyncReply>(),
    stored: () => server.context.db.select().from(memberRows).where(eq(memberRows.user_id, session.account.id)),
  };
}

async function syncInTurn(...devices: Device[]) {
  for (const device of [...devices, ...devices]) await device.sync();
}

const stamped = (change: object, updated_at = 1, device_id = 'a') => ({ ...change, updated_at, device_id });
const ids = (rows: { id: string }[]) => rows.map(({ id }) => id).sort();
const statuses = ({ results }: SyncReply) => results.map(({ status }) => status);
const kgOn = (device: Device) => device.store.views.one('weight_log', TODAY)?.kg;
const recipeOn = (device: Device) => device.store.views.one('plan_day', TODAY)?.slots[0].recipe_id;

describe('clocks and ties', () => {
  it('lets a slow clock replace a row that it has seen', async () => {
    const { phone, tablet } = await member();
    phone.replica.write([weight(TODAY, 80)]);
    await syncInTurn(phone, tablet);
    tablet.clockSkew = -24 * HOUR;
    tablet.replica.write([weight(TODAY, 79)]);
    await syncInTurn(tablet, phone);
    expect([kgOn(phone), kgOn(tablet)]).toEqual([79, 79]);
  });

  it('rejects a stamp over five minutes ahead, and stores no clamped copy', async () => {
    const { post, stored } = await member();
    const ahead = (minutes: number) => stamped(water(`${minutes}`, TODAY), Date.now() + minutes * 60_000);
    const { results } = await post([ahead(4), ahead(6)]);
    expect(results).toMatchObject([{ status: 'applied' }, { status: 'rejected', reason: 'clock_ahead' }]);
    expect(ids(await stored())).toEqual(['4']);
  });

  it("restamps a fast clock's edit, and learns the time for the next one", async () => {
    const { phone, tablet } = await member();
    phone.clockSkew = 48 * HOUR;
    phone.replica.write([weight(TODAY, 80)]);
    await syncInTurn(phone, tablet);
    expect([kgOn(tablet), phone.replica.rejected()]).toEqual([80, []]);

    await phone.relaunch();
    phone.replica.write([weight(TODAY, 79)]);
    expect(phone.replica.waiting()[0].updated_at).toBeLessThan(Date.now() + HOUR);
  });

  it("applies a fast clock's edit once, though a full disk keeps its old stamp past a relaunch", async () => {
    const { phone, tablet } = await member();
    phone.clockSkew = 48 * HOUR;
    phone.replica.write([weight(TODAY, 80)]);
    await phone.store.save();
    phone.storage.writesLeft = 0;
    phone.replica.write([water('only in memory', TODAY)]);
    await syncInTurn(phone, tablet);
    expect(ids(tablet.store.views.all('water_log'))).toEqual(['only in memory']);
    expect(kgOn(tablet)).toBeUndefined();

    phone.storage.writesLeft = Infinity;
    await phone.launch();
    await syncInTurn(phone, tablet);
    expect(kgOn(tablet)).toBe(80);
    tablet.replica.write([weight(TODAY, 79)]);
    await phone.launch();
    await syncInTurn(tablet, phone);
    expect([kgOn(phone), kgOn(tablet)]).toEqual([79, 79]);
  });

  it('breaks a tie by device id, whichever arrives first', async () => {
    const tied = [stamped(weight(TODAY, 70), 5, 'Z'), stamped(weight(TODAY, 71), 5, 'a')];
    for (const order of [tied, tied.toReversed()]) {
      const { post, stored } = await member();
      for (const row of order) await post([row]);
      expect(await stored()).toMatchObject([{ data: { kg: 71 } }]);
    }
  });
});

describe('edits', () => {
  it('removes "leeks", deleted offline, from every device and blanks its content', async () => {
    const { phone, tablet, stored } = await member();
    const leeks = shoppingItem('item', TODAY, 'leeks');
    phone.replica.write([leeks]);
    const original = withoutMarks(phone.replica.waiting()[0]);
    await syncInTurn(phone, tablet);
    phone.replica.write([removal(leeks)]);
    await phone.sync({ lose: 'request' });
    await syncInTurn(phone, tablet);
    tablet.replica.receive([original]);

    expect([phone, tablet].flatMap(({ store }) => store.views.all('shopping_item'))).toEqual([]);
    expect(JSON.stringify([await stored(), ...tablet.storage.entries.values()])).not.toContain('leeks');
  });

  it('keeps three items ticked while a sync is in flight, and makes one call at a time', async () => {
    const { phone, tablet } = await member();
    const ticks = ['kale', 'milk', 'oats'].map((name) => tick(TODAY, name));
    phone.replica.write(ticks.map(removal));
    await phone.sync({
      meanwhile: () => {
        phone.replica.write(ticks);
        void phone.syncer.sync();
        expect(phone.calls).toBe(1);
      },
    });
    await tablet.sync();
    for (const { store } of [phone, tablet]) expect(ids(store.views.all('shopping_tick'))).toEqual(ids(ticks));
  });

  it('keeps a weight logged offline on one device and a lunch logged on another', async () => {
    const { phone, tablet } = await member();
    phone.replica.write([weight(TODAY, 79.5)]);
    tablet.replica.write([food('lunch', TODAY)]);
    await syncInTurn(tablet, phone);
    for (const device of [phone, tablet])
      expect([kgOn(device), ids(device.store.views.all('food_log'))]).toEqual([79.5, ['lunch']]);
  });

  it('counts each glass once when a reply is lost, and adds up glasses from two devices', async () => {
    const { phone, tablet, stored } = await member();
    phone.replica.write([water('a', TODAY), water('b', TODAY)]);
    tablet.replica.write([water('c', TODAY)]);
    await phone.sync({ lose: 'reply' });
    const afterFirstTry = await stored();
    await phone.sync();
    expect(await stored()).toEqual(afterFirstTry);
    await syncInTurn(tablet, phone);
    expect([ids(phone.store.views.all('water_log')), phone.replica.waiting()]).toEqual([['a', 'b', 'c'], []]);
  });

  it('keeps one weight for a date', async () => {
    const { phone, tablet, post } = await member();
    phone.replica.write([weight(TODAY, 80)]);
    tablet.clockSkew = 1000;
    tablet.replica.write([weight(TODAY, 79)]);
    await syncInTurn(tablet, phone);
    expect(phone.store.views.all('weight_log')).toEqual([{ id: TODAY, date: TODAY, kg: 79 }]);
    expect(statuses(await post([stamped({ ...weight(TODAY, 78), id: 'second' })]))).toEqual(['rejected']);
  });

  it("never puts a generated plan over another device's edit, however often it is generated", async () => {
    const { phone, tablet } = await member();
    phone.replica.write([planDay(TODAY, 'generated')], { automatic: true });
    await syncInTurn(phone, tablet);
    phone.clockSkew = -HOUR;
    phone.replica.write([planDay(TODAY, 'chosen')]);
    for (const recipe of ['second', 'third']) tablet.replica.write([planDay(TODAY, recipe)], { automatic: true });
    await syncInTurn(tablet, phone);
    expect([recipeOn(phone), recipeOn(tablet)]).toEqual(['chosen', 'chosen']);
  });

  it('carries a later automatic write to every device, from either one', async () => {
    const { phone, tablet } = await member();
    for (const [round, device] of [phone, tablet, phone].entries()) {
      device.replica.write([planDay(TODAY, `round${round}`)], { automatic: true });
      await syncInTurn(phone, tablet);
      expect([recipeOn(phone), recipeOn(tablet)]).toEqual([`round${round}`, `round${round}`]);
    }
  });
});

describe('bad rows', () => {
  it('keeps two good rows, and shows the invalid one as rejected until it is discarded', async () => {
    const { phone, stored } = await member();
    phone.replica.write([food('bad', TODAY, 'Soup')]);
    await phone.sync();
    phone.replica.write([water('a', TODAY), food('bad', TODAY, 'So\0up'), water('b', TODAY)]);
    await phone.sync();
    await phone.relaunch();
    expect(ids(await stored())).toEqual(['a', 'b', 'bad']);
    expect([ids(phone.replica.rejected()), phone.replica.waiting()]).toEqual([['bad'], []]);

    phone.replica.discard('food_log', 'bad');
    expect([phone.store.views.one('food_log', 'bad')?.name, phone.replica.rejected()]).toEqual(['Soup', []]);
  });

  it('answers for each row, whatever it is', async () => {
    const { post } = await member();
    const bad = [
      null,
      'row',
      stamped(water('a\0', TODAY)),
      stamped(water('\ud83d', TODAY)),
      stamped(food('half', TODAY, 'Apple \ud83c')),
      stamped(water('small', TODAY, 5)),
      stamped(water('day', '2026-02-30')),
      stamped({ kind: 'entitlement', id: 'a', data: { general: true } }),
    ];
    const reply = await post([...bad, stamped(food('good', TODAY, 'Apple 🍎 \\u0000'))]);
    expect(statuses(reply)).toEqual([...bad.map(() => 'rejected'), 'applied']);
    expect(reply.results[5].message).toMatch(/^ml: /);
  });

  it('keeps the latest of repeated ids', async () => {
    const { post, stored } = await member();
    const reply = await post([2, 3, 1, 3].map((stamp) => stamped(weight(TODAY, 70 + stamp), stamp)));
    expect(statuses(reply)).toEqual(['stale', 'applied', 'stale', 'stale']);
    expect(await stored()).toMatchObject([{ data: { kg: 73 } }]);
  });

  it('refuses a push past its limit', async () => {
    const { call } = await member();
    const rows = Array.from({ length: SYNC_LIMITS.rowsPerPush + 1 }, (_, n) => stamped(water(`${n}`, TODAY)));
    expect((await call('POST', '/sync', { rows })).json()).toMatchObject({ code: 'invalid' });
  });
});

describe('cursors', () => {
  it('skips no row while many writes run at once', async () => {
    const { phone, post } = await member();
    const writers = Array.from({ length: 8 }, async (_, writer) => {
      for (let n = 0; n < 10; n += 1) await post([stamped(water(`${writer}-${n}`, TODAY))]);
    });
    let writing = true;
    const done = Promise.all(writers).finally(() => (writing = false));
    for (let n = 0; writing; n += 1) {
      phone.replica.write([food(`${n}`, TODAY)]);
      await phone.sync();
    }
    await done;
    await phone.sync();
    expect(phone.store.views.all('water_log')).toHaveLength(80);
  });

  it('pushes and pulls in pages, and is caught up only after the last', async () => {
    const { phone, tablet } = await member();
    phone.replica.write(Array.from({ length: 1100 }, (_, n) => water(`${n}`, TODAY)));
    await phone.sync();
    const seen = new Set<string>();
    tablet.store.subscribe(() =>
      seen.add(`${tablet.store.views.all('water_log').length} ${tablet.store.progress.caught_up}`),
    );
    await tablet.sync();
    expect([...seen]).toEqual(['500 false', '1000 false', '1100 true']);
  });

  it.each([
    ['with a new epoch', true],
    ['without one', false],
  ])('gives a restored server its lost rows back, %s', async (_, newEpoch) => {
    const { phone, tablet, session, stored } = await member();
    phone.replica.write([water('backed up', TODAY)]);
    await syncInTurn(phone, tablet);
    const restore = await backUp(server, session);
    phone.replica.write([water('lost', TODAY)]);
    await phone.sync();
    await restore();
    if (newEpoch) {
      await beginNewEpoch(server.context.db);
      tablet.replica.write([water('new', TODAY)]);
      await tablet.sync();
    }
    await syncInTurn(phone, tablet);
    const all = ['backed up', 'lost', ...(newEpoch ? ['new'] : [])];
    expect([ids(await stored()), ids(phone.store.views.all('water_log'))]).toEqual([all, all]);
    expect(ids(tablet.store.views.all('water_log'))).toEqual(all);
  });
});

describe('older months', () => {
  it('leaves them out of a first pull, weights aside, and fetches each once on demand', async () => {
    const { phone, tablet } = await member();
    phone.replica.write([...Array.from({ length: 600 }, (_, n) => water(`${n}`, LONG_AGO)), weight(LONG_AGO, 85)]);
    await syncInTurn(phone, tablet);
    expect([tablet.store.views.all('water_log'), tablet.store.views.latest('weight_log')?.kg]).toEqual([[], 85]);
    expect(tablet.syncer.holds('water_log', LONG_AGO, LONG_AGO)).toBe(false);

    tablet.calls = 0;
    await Promise.all([1, 2].map(() => tablet.syncer.fetchOlder('water_log', LONG_AGO, LONG_AGO)));
    expect([tablet.store.views.all('water_log').length, tablet.calls]).toEqual([600, 2]);
    expect(tablet.syncer.holds('water_log', LONG_AGO, LONG_AGO)).toBe(true);
  });

  it('takes a row off today on every device when it moves to one', async () => {
    const { phone, tablet } = await member();
    phone.replica.write([food('a', TODAY)]);
    await syncInTurn(phone, tablet);
    phone.replica.write([food('a', LONG_AGO)]);
    await syncInTurn(phone, tablet);
    await tablet.relaunch();
    expect(tablet.store.views.between('food_log', TODAY, TODAY)).toEqual([]);
  });
});

describe('accounts', () => {
  it("keeps two members' rows apart, though they share an id and a cursor", async () => {
    const [ann, bob] = [await member(), await member()];
    const { cursor } = await ann.post([]);
    await ann.post([stamped(weight(TODAY, 60))]);
    expect((await bob.post([stamped(weight(TODAY, 90), 2)], cursor)).rows).toEqual([]);
    expect(await ann.stored()).toMatchObject([{ data: { kg: 60 } }]);
  });

  it('drops a reply that arrives after its user has left', async () => {
    const { phone, post } = await member();
    await post([stamped(weight(TODAY, 60))]);
    await phone.sync({ meanwhile: () => phone.syncer.stop() });
    expect([...phone.storage.entries]).toEqual([]);
  });

  it('never recreates a deleted account', async () => {
    const { phone, call, stored } = await member();
    phone.replica.write([weight(TODAY, 80)]);
    await phone.sync();
    await call('DELETE', '/account');
    phone.replica.write([weight(TODAY, 79)]);
    await expect(phone.sync()).rejects.toThrow(/401.*account_deleted/);
    expect(await stored()).toEqual([]);
  });
});

describe('the plain routes', () => {
  it('write the profile on the path that sync reads, without a role and without undoing a later edit', async () => {
    const { call, phone } = await member();
    expect((await call('GET', '/profile')).statusCode).toBe(404);
    await call('PUT', '/profile', { ...PROFILE, role: 'editor' });
    await call('PUT', '/profile', { ...PROFILE, goal_kg: 60, updated_at: 1 });
    expect((await call('GET', '/profile')).json()).toEqual({ ...PROFILE, updated_at: expect.any(Number) });
    await phone.sync();
    expect(phone.store.table.find('profile', 'profile')?.data).toEqual(PROFILE);
  });

  it('refuse a profile under 16, and keep one that has passed 100', async () => {
    const { call } = await member();
    const bornDaysAgo = (days: number) => call('PUT', '/profile', { ...PROFILE, birth_date: shiftDate(TODAY, -days) });
    expect((await bornDaysAgo(15 * 366)).json().message).toBe('birth_date: Members must be at least 16');
    expect((await bornDaysAgo(102 * 366)).statusCode).toBe(200);
  });

  it("replace a date's weight, and name a field that is wrong", async () => {
    const { call } = await member();
    for (const kg of [80, 79.5]) await call('POST', '/logs/weight_log', { date: TODAY, kg });
    expect((await call('GET', '/logs/weight_log')).json().rows).toMatchObject([{ id: TODAY, data: { kg: 79.5 } }]);
    const refused = await call('POST', '/logs/weight_log', { date: TODAY, kg: 301 });
    expect([refused.statusCode, refused.json().message]).toEqual([400, expect.stringMatching(/^kg: /)]);
  });
});
