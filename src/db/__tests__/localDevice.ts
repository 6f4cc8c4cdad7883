import type { LocalDate } from '@/domain/dates/localDate';
import { keepFrom } from '@/domain/sync/retention';
import type { SyncReply } from '@/domain/sync/syncProtocol';

import { LocalStore } from '../localStore';
import { Replica } from '../replica';
import { withoutMarks, type KeyValueStorage } from '../storedFormat';
import { daysUpTo, heavyDay } from './sampleRows';

export const USER = '6f1c2a52-7d0e-4b7a-9c55-0d3f5b1e8a11';
export const TODAY = '2026-03-10';
export const NOW = Date.parse(`${TODAY}T12:00Z`);

let launches = 0;

/** The app's storage code at launch, with no server. */
export async function launch(storage: KeyValueStorage, now = () => NOW) {
  const store = new LocalStore(storage, USER);
  await store.load();
  launches += 1;
  return { store, views: store.views, replica: new Replica(store, `device${String(launches).padStart(6, '0')}`, now) };
}

export function replyWith(parts: Partial<SyncReply> = {}): SyncReply {
  const server_time = parts.server_time ?? NOW;
  const rest = { results: [], rows: [], cursor: 'next', more: false, restarted: false };
  return { ...rest, server_time, keep_from: keepFrom(server_time), ...parts };
}

/** Does what the server's acceptance of every waiting row does. */
export function acknowledgeAll(replica: Replica, server_time = NOW) {
  const sent = replica.waiting().map(withoutMarks);
  replica.acceptReply(sent, replyWith({ server_time, results: sent.map(() => ({ status: 'applied' })) }));
}

/** Logs heavily for `days` days up to `last`, syncing every ten. `afterSync` can watch the storage. */
export async function logHeavily(storage: KeyValueStorage, last: LocalDate, days: number, afterSync = () => {}) {
  const dates = daysUpTo(last, days);
  let now = 0;
  const { store, replica } = await launch(storage, () => now);
  for (let first = 0; first < days; first += 10) {
    const stretch = dates.slice(first, first + 10);
    now = Date.parse(stretch[stretch.length - 1]);
    replica.write(stretch.flatMap(heavyDay));
    acknowledgeAll(replica, now);
    await store.save();
    afterSync();
  }
}
