import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { shiftDate } from '@/domain/dates/localDate';
import type { RowChange } from '@/domain/sync/rowKinds';
import type { SyncRow } from '@/domain/sync/syncProtocol';

import { eraseUser, keepOnlyUnsent } from '../leftovers';
import { setOpenAccount, type OpenAccount } from '../openAccount';
import { withoutMarks } from '../storedFormat';
import { userValue } from '../userValues';
import format1 from './fixtures/format1.json';
import { acknowledgeAll, launch, logHeavily, NOW, replyWith, TODAY, USER } from './localDevice';
import { MemoryStorage } from './memoryStorage';
import { food, planDay, removal, water, weight } from './sampleRows';

const WATER_KEY = `user:${USER}:rows:water_log:2026-03`;
const ids = (rows: { id: string }[]) => rows.map(({ id }) => id);
const pulled = (change: object): SyncRow =>
  ({ updated_at: NOW, revision: 0, device_id: 'other', ...change }) as SyncRow;

describe('reading and writing', () => {
  it('shows a write at once, and stores it with its place in the queue without being asked', async () => {
    const storage = new MemoryStorage();
    const { replica, views } = await launch(storage);
    replica.write([water('a', TODAY)]);
    expect(views.one('water_log', 'a')).toMatchObject({ id: 'a', ml: 250 });

    await new Promise(setImmediate);
    expect(ids((await launch(storage)).replica.waiting())).toEqual(['a']);
  });

  it('undoes a batch of additions, edits and removals', async () => {
    const { replica, views } = await launch(new MemoryStorage());
    replica.write([water('edited', TODAY), water('removed', TODAY)]);
    const before = views.all('water_log');
    const changes = [water('edited', TODAY, 500), water('edited', TODAY, 750), removal(water('removed', TODAY))];
    replica.write(replica.write([...changes, water('added', TODAY)]));
    expect(views.all('water_log')).toEqual(before);
  });

  it('applies nothing of a batch that holds an invalid row, and names the field', async () => {
    const { replica, views } = await launch(new MemoryStorage());
    expect(() => replica.write([water('a', TODAY), water('b', TODAY, 5)])).toThrow(/water_log.*at ml/s);
    expect(views.all('water_log')).toEqual([]);
  });

  it("keeps a day's result while other days change and while its own rows are acknowledged", async () => {
    const { replica, views } = await launch(new MemoryStorage());
    replica.write([water('a', TODAY)]);
    const today = views.between('water_log', TODAY, TODAY);
    replica.write([water('b', shiftDate(TODAY, -1))]);
    acknowledgeAll(replica);
    expect(views.between('water_log', TODAY, TODAY)).toBe(today);
  });

  it('finds the latest row past a month that holds only a deleted one', async () => {
    const { replica, views } = await launch(new MemoryStorage());
    replica.write([weight('2025-11-03', 81), weight('2025-11-20', 80), weight(TODAY, 79)]);
    replica.write([removal(weight(TODAY, 79))]);
    expect(views.latest('weight_log')?.kg).toBe(80);
  });

  it('ignores an automatic write that changes nothing', async () => {
    const { replica } = await launch(new MemoryStorage());
    replica.write([planDay(TODAY, 'soup')], { automatic: true });
    acknowledgeAll(replica);
    expect(replica.write([planDay(TODAY, 'soup')], { automatic: true })).toEqual([]);
    expect(replica.waiting()).toEqual([]);
  });
});

describe('a crash or a full disk', () => {
  it.each([0, 1, 2, 3, 4])('keeps each of two rows that swap months once, after %i writes', async (writes) => {
    const storage = new MemoryStorage();
    const { replica, store } = await launch(storage);
    replica.write([food('a', '2026-02-28'), food('b', TODAY)]);
    await store.save();
    storage.writesLeft = writes;
    replica.write([food('a', TODAY), food('b', '2026-02-28')]);
    await store.close();

    storage.writesLeft = Infinity;
    expect(ids((await launch(storage)).views.all('food_log')).sort()).toEqual(['a', 'b']);
  });

  it.each([0, 1, 2, 3])('never stores a cursor without its rows, after %i writes', async (writes) => {
    const storage = new MemoryStorage();
    const { replica, store } = await launch(storage);
    storage.writesLeft = writes;
    replica.acceptReply([], replyWith({ rows: [pulled(water('a', TODAY)), pulled(food('b', TODAY))] }));
    await store.close();

    const after = await launch(storage);
    const rows = after.views.all('water_log').length + after.views.all('food_log').length;
    expect({ rows, cursor: after.store.progress.cursor }).toEqual({
      rows: Math.min(writes, 2),
      cursor: writes === 3 ? 'next' : null,
    });
  });

  it('reports a failed save, keeps the row, and stores it once there is room', async () => {
    const storage = new MemoryStorage();
    const { replica, store } = await launch(storage);
    storage.writesLeft = 0;
    replica.write([water('a', TODAY)]);
    await store.save();
    expect(store.saveFailed).toBe(true);

    storage.writesLeft = Infinity;
    await store.save();
    expect(store.saveFailed).toBe(false);
    expect(ids((await launch(storage)).views.all('water_log'))).toEqual(['a']);
  });

  it('writes over nothing after a launch that could not read', async () => {
    const storage = new MemoryStorage();
    const first = await launch(storage);
    first.replica.write([water('a', TODAY)]);
    await first.store.close();

    vi.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('locked'));
    const second = await launch(storage);
    second.replica.write([water('b', TODAY)]);
    await second.store.close();
    expect(ids((await launch(storage)).replica.waiting()).sort()).toEqual(['a', 'b']);
  });
});

describe('stored data', () => {
  it('opens format 1', async () => {
    const entries = Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)] as const);
    const { store, views, replica } = await launch(new MemoryStorage(new Map(entries)));
    expect(views.one('profile', 'profile')?.goal_kg).toBe(70);
    expect(views.latest('weight_log')?.kg).toBe(79.5);
    expect(ids(views.between('water_log', TODAY, TODAY))).toEqual(['rejected', 'sent', 'unsent']);
    expect(ids(replica.waiting())).toEqual(['unsent', 'removed']);
    expect(ids(replica.rejected())).toEqual(['rejected']);
    expect(store.progress).toMatchObject({ caught_up: true, clock_offset: -7000 });
    setOpenAccount({ store } as OpenAccount);
    expect(userValue('draft', z.string(), '').read()).toBe('Hello');
    expect(store.foundUnreadable).toBe(false);
  });

  it("parks a newer app's rows: hidden, kept whole, and safe from automatic writes", async () => {
    const storage = new MemoryStorage();
    const { replica, store, views } = await launch(storage);
    const rows = [
      pulled({ kind: 'sleep_log', id: 'night', data: { date: TODAY, hours: 7 } }),
      pulled({ kind: 'plan_day', id: TODAY, data: { date: TODAY, slots: [{ meal_type: 'brunch' }] } }),
    ];
    replica.receive(rows);
    replica.write([planDay(TODAY, 'soup')], { automatic: true });
    replica.write([planDay(shiftDate(TODAY, 1), 'soup')]);
    expect(views.one('plan_day', TODAY)).toBeUndefined();
    await store.close();

    const { table } = (await launch(storage)).store;
    expect(rows.map(({ kind, id }) => table.find(kind, id))).toEqual(rows);
  });

  it.each([
    ['cut short', '{"format":1,"rows":[{"kind":"water_log","id":"x"', []],
    ['of a later format', '{"format":2,"rows":[]}', []],
    ['with one bad row', JSON.stringify({ format: 1, rows: [7, pulled(water('good', TODAY))] }), ['good']],
  ])('sets aside an entry that is %s, and pulls again', async (_, text, readable) => {
    const storage = new MemoryStorage();
    const first = await launch(storage);
    acknowledgeAll(first.replica);
    await first.store.close();
    storage.entries.set(WATER_KEY, text);

    const { replica, store } = await launch(storage);
    replica.write([water('new', TODAY)]);
    await store.close();
    expect(store.foundUnreadable).toBe(true);
    expect([...storage.entries.values()]).toContain(text);

    const after = await launch(storage);
    expect(ids(after.views.all('water_log'))).toEqual([...readable, 'new']);
    expect(after.store).toMatchObject({ foundUnreadable: false, progress: { cursor: null } });
  });

  it('sets aside a value that no longer fits its schema, once', async () => {
    const text = '{"format":1,"value":7}';
    const storage = new MemoryStorage(new Map([[`user:${USER}:value:draft`, text]]));
    const first = await launch(storage);
    setOpenAccount({ store: first.store } as OpenAccount);
    expect(userValue('draft', z.string(), '').read()).toBe('');
    await first.store.close();
    expect([...storage.entries.values()]).toContain(text);

    const { store } = await launch(storage);
    setOpenAccount({ store } as OpenAccount);
    expect(userValue('draft', z.string(), '').read()).toBe('');
    expect(store.foundUnreadable).toBe(false);
  });

  it('keeps only what is unsent at sign-out, and nothing after deletion', async () => {
    const storage = new MemoryStorage(new Map([['text-size', 'large']]));
    const { replica, store } = await launch(storage);
    setOpenAccount({ store } as OpenAccount);
    replica.write([water('sent', TODAY), weight(TODAY, 80)]);
    acknowledgeAll(replica);
    replica.write([water('unsent', TODAY)]);
    userValue('draft', z.string(), '').write('Hello');
    userValue('outbox', z.string(), '', { keepAfterSignOut: true }).write('Help');
    await store.close();

    await keepOnlyUnsent(storage, USER);
    expect([...storage.entries.keys()].sort()).toEqual(['text-size', `user:${USER}:kept:outbox`, WATER_KEY]);
    expect(ids((await launch(storage)).views.all('water_log'))).toEqual(['unsent']);

    await eraseUser(storage, USER);
    expect([...storage.entries.keys()]).toEqual(['text-size']);
  });
});

describe('two tabs of one browser', () => {
  async function twoTabs() {
    const storage = new MemoryStorage();
    return { storage, left: await launch(storage), right: await launch(storage) };
  }

  it("keep each other's unsent rows", async () => {
    const { storage, left, right } = await twoTabs();
    left.replica.write([water('left', TODAY)]);
    await left.store.save();
    right.replica.write([water('right', TODAY)]);
    await right.store.save();
    expect(ids((await launch(storage)).replica.waiting()).sort()).toEqual(['left', 'right']);
  });

  it('repair a write that both made at the same instant, then fall silent', async () => {
    const { storage, left, right } = await twoTabs();
    left.replica.write([water('left', TODAY)]);
    right.replica.write([water('right', TODAY)]);
    await Promise.all([left.store.save(), right.store.save()]);
    for (const { store } of [left, right]) await store.refresh(WATER_KEY).then(() => store.save());
    expect(ids((await launch(storage)).replica.waiting()).sort()).toEqual(['left', 'right']);

    const writes = vi.spyOn(storage, 'multiSet');
    for (const { store } of [left, right]) await store.refresh(WATER_KEY).then(() => store.save());
    expect(writes).not.toHaveBeenCalled();
  });

  it.each([
    ['signs out', keepOnlyUnsent],
    ['deletes the account', eraseUser],
  ])('put nothing back when one hears of a shelf after the other %s', async (_, clear) => {
    const { storage, left, right } = await twoTabs();
    right.replica.write([water('sent', TODAY)]);
    acknowledgeAll(right.replica);
    right.replica.write([water('unsent', TODAY)]);
    await right.store.save();
    await left.store.close();
    await clear(storage, USER);

    const cleared = new Map(storage.entries);
    await right.store.refresh(WATER_KEY).then(() => right.store.save());
    expect(storage.entries).toEqual(cleared);
  });

  it('both drop a rejected row that one discards', async () => {
    const { left, right } = await twoTabs();
    left.replica.write([water('a', TODAY)]);
    const results = [{ status: 'rejected', reason: 'invalid' } as const];
    left.replica.acceptReply(left.replica.waiting().map(withoutMarks), replyWith({ results }));
    await left.store.save();
    await right.store.refresh(WATER_KEY);
    expect(ids(right.replica.rejected())).toEqual(['a']);

    left.replica.discard('water_log', 'a');
    await left.store.save();
    await right.store.refresh(WATER_KEY);
    expect(right.views.all('water_log')).toEqual([]);
  });
});

describe('storage limits', () => {
  it("stays under Android's 6 MB, and 2 MB an entry, through two years of heavy logging", async () => {
    const storage = new MemoryStorage();
    const peak = { total: 0, entry: 0 };
    await logHeavily(storage, TODAY, 730, () => {
      const sizes = storage.sizes();
      peak.total = Math.max(
        peak.total,
        sizes.reduce((sum, size) => sum + size),
      );
      peak.entry = Math.max(peak.entry, ...sizes);
    });
    // Well under each limit, which leaves room for SQLite's own pages and for unsent rows.
    expect(peak.total).toBeLessThan(4e6);
    expect(peak.entry).toBeLessThan(1e6);

    const { views, store } = await launch(storage);
    views.between('food_log', TODAY, TODAY);
    views.latest('weight_log');
    const parsed = store.table.shelves().filter((shelf) => shelf.rows);
    expect(parsed.map(({ month }) => month)).toEqual(['2026-03', '2026-03']);
    expect(views.all('weight_log')).toHaveLength(730);
    expect(views.between('food_log', shiftDate(TODAY, -89), TODAY)).toHaveLength(90 * 20);
  });

  it('keeps an unsent row however old its date is, and lets it go once it is sent', async () => {
    const storage = new MemoryStorage();
    const first = await launch(storage);
    acknowledgeAll(first.replica);
    const old: RowChange = water('old', '2020-01-01');
    first.replica.write([old]);
    await first.store.close();

    const { replica, store } = await launch(storage);
    expect(ids(replica.waiting())).toEqual(['old']);
    acknowledgeAll(replica);
    await store.close();
    expect([...storage.entries.keys()]).toEqual([`user:${USER}:sync`]);
  });
});
