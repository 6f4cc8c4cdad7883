import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { food, removal } from '@/db/__tests__/sampleRows';
import type { LocalRow } from '@/db/storedFormat';
import { localDateOf, shiftDate } from '@/domain/dates/localDate';
import type { SyncRow } from '@/domain/sync/syncProtocol';

import { startTestServer, type TestServer } from '../../__tests__/testServer';
import { beginNewEpoch } from '../../db/epoch';
import { backUp, Device } from './devices';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 80);
const MINUTE = 60_000;
const TODAY = localDateOf(Date.now());
const DATES = { today: TODAY, lastMonth: shiftDate(TODAY, -35), longAgo: shiftDate(TODAY, -400) };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const device = fc.nat(2);
const edit = fc.record({
  // Shared ids make conflicts; a row of its own must simply survive.
  id: fc.constantFrom('a', 'b', 'own'),
  how: fc.constantFrom('edit', 'edit', 'automatic', 'delete'),
  when: fc.constantFrom('today', 'today', 'lastMonth', 'longAgo'),
});
type Edit = typeof edit extends fc.Arbitrary<infer Value> ? Value : never;

const step = <Name extends string, Parts>(
  name: Name,
  weight: number,
  parts: { [K in keyof Parts]: fc.Arbitrary<Parts[K]> },
) => ({
  weight,
  arbitrary: fc.record<Parts>(parts).map((values) => ({ name, ...values })),
});
const steps = fc.array(
  fc.oneof(
    step('write', 8, { device, edit }),
    step('sync', 8, {
      device,
      lose: fc.constantFrom(undefined, undefined, 'request', 'reply'),
      during: fc.option(edit, { freq: 2 }),
    }),
    step('relaunch', 2, { device }),
    step('crash', 2, { device, edit, writesLeft: fc.nat(3) }),
    step('skew', 2, { device, minutes: fc.constantFrom(-1440, -3, 0, 4, 6, 1440) }),
    step('backUp', 1, {}),
    step('restore', 1, {}),
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

/** What the test knows of a write, without reference to stamps. */
type Write = { id: string; label: string; parent?: Write; byMember: boolean; deletes: boolean; saved: boolean };

function lineOf(write: Write | undefined): Write[] {
  return write ? [write, ...lineOf(write.parent)] : [];
}

it(
  'brings three devices to the same rows, and loses nothing that was saved',
  { timeout: HISTORIES * 2000 },
  async () => {
    const property = fc.asyncProperty(steps, fc.boolean(), async (history, withRestores) => {
      const session = await server.signUp();
      const devices = await Promise.all([0, 1, 2].map(() => Device.start(server, session)));
      const writes: Write[] = [];
      let restore = await backUp(server, session);

      const writeShown = (row: LocalRow | undefined) => writes.find(({ label }) => label === row?.data?.name);

      async function write({ store, replica }: Device, { id: shared, how, when }: Edit): Promise<void> {
        const label = `write ${writes.length}`;
        const id = shared === 'own' ? label : shared;
        // A restore can't bring back what no device keeps, so a history has either restores or old months.
        const change = food(id, DATES[withRestores && when === 'longAgo' ? 'today' : when], label);
        const deletes = how === 'delete' && shared !== 'own';
        const parent = writeShown(store.table.find('food_log', id));
        const made = { id, label, parent, byMember: how !== 'automatic', deletes, saved: false };
        writes.push(made);
        replica.write([deletes ? removal(change) : change], { automatic: !made.byMember });
        await store.save();
        made.saved = !store.saveFailed;
      }

      for (const next of history) {
        if (next.name === 'backUp') restore = await backUp(server, session);
        else if (next.name === 'restore') {
          if (withRestores) await restore().then(() => beginNewEpoch(server.context.db));
        } else {
          const on = devices[next.device];
          if (next.name === 'write') await write(on, next.edit);
          if (next.name === 'sync') await on.sync({ ...next, meanwhile: () => next.during && write(on, next.during) });
          if (next.name === 'relaunch') await on.relaunch();
          if (next.name === 'skew') on.clockSkew = next.minutes * MINUTE;
          if (next.name === 'crash') {
            on.storage.writesLeft = next.writesLeft;
            await write(on, next.edit);
            await on.sync();
            on.store.abandon();
            on.storage.writesLeft = Infinity;
            await on.launch();
          }
        }
      }

      for (const on of [...devices, ...devices]) await on.sync();
      const reply = await server.call('GET', '/logs/food_log', { token: session.token });
      const live = reply.json<{ rows: SyncRow[] }>().rows.filter(({ data }) => data);
      const onServer = Object.fromEntries(live.map(({ id, data }) => [id, { id, ...data }]));

      for (const on of devices) {
        await on.relaunch();
        await on.syncer.fetchOlder('food_log', DATES.longAgo, DATES.longAgo);
        expect(on.store.table.unsent()).toEqual([]);
        expect(Object.fromEntries(on.store.views.all('food_log').map((row) => [row.id, row]))).toEqual(onServer);
      }

      for (const saved of writes.filter((made) => made.saved)) {
        const rivals = writes.filter(({ id }) => id === saved.id);
        const winner = writeShown(live.find(({ id }) => id === saved.id));
        // A row is gone only if somebody deleted it.
        if (!winner) expect(rivals.some(({ deletes }) => deletes)).toBe(true);
        // No write loses to one that it replaced.
        else expect(lineOf(saved.parent)).not.toContain(winner);
        // No edit loses to automatic writes alone. A write over a tombstone has a parent that the test can't see.
        if (winner && saved.byMember && !rivals.some(({ deletes }) => deletes))
          expect(lineOf(winner).some(({ byMember }) => byMember)).toBe(true);
      }
    });
    await fc.assert(property, { numRuns: HISTORIES });
  },
);
