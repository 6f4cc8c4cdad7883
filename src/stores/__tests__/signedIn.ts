import { LocalStore } from '@/db/localStore';
import { setOpenAccount } from '@/db/openAccount';
import { Replica } from '@/db/replica';
import { Syncer } from '@/db/syncer';
import { SyncSchedule } from '@/db/syncSchedule';
import { MemoryStorage } from '@/db/__tests__/memoryStorage';
import type { Account } from '@/domain/accounts/account';
import type { Recipe } from '@/domain/recipes/recipe';
import type { RowChange } from '@/domain/sync/rowKinds';
import type { Challenge, Exercise } from '@/domain/workouts/exercise';

import { challengeCatalog, exerciseCatalog, recipeCatalog, type Catalog } from '../catalog';
import { useConnectionStore } from '../connection';
import { useServerConfigStore } from '../serverConfig';
import { useSessionStore } from '../session';

export const TEST_ACCOUNT: Account = {
  id: '6f1c2a52-7d0e-4b7a-9c55-0d3f5b1e8a11',
  email: 'member@example.com',
  role: 'member',
};

type Setup = {
  rows?: RowChange[];
  recipes?: Recipe[];
  exercises?: Exercise[];
  challenges?: Challenge[];
  account?: Account;
  online?: boolean;
  demo?: boolean;
};

function fill<Item extends { id: string }>(catalog: Catalog<Item>, items: Item[] = []) {
  catalog.setState({ items, byId: new Map(items.map((item) => [item.id, item])), status: 'ready' });
}

/** Signs a user in with fresh storage, these rows and this catalog. It starts no timer and makes no call. */
export function signInForTest({ rows = [], account = TEST_ACCOUNT, online = true, demo = true, ...lists }: Setup = {}) {
  const storage = new MemoryStorage();
  const store = new LocalStore(storage, account.id);
  const replica = new Replica(store, 'test', () => Date.now());
  const noServer = () => Promise.reject(new Error('This test has no server.'));
  const syncer = new Syncer(replica, { sync: noServer, logs: noServer });
  store.progress = { ...store.progress, caught_up: true };
  replica.write(rows);
  replica.receive(replica.waiting());

  const data = { store, replica, syncer, schedule: new SyncSchedule(replica, syncer), refusedWrite: false };
  setOpenAccount(data);
  useSessionStore.setState({ status: 'signedIn', account }, true);
  useConnectionStore.setState({ online });
  useServerConfigStore.setState({ config: { demo, terms_url: null, privacy_url: null } });
  fill(recipeCatalog, lists.recipes);
  fill(exerciseCatalog, lists.exercises);
  fill(challengeCatalog, lists.challenges);
  return { ...data, storage };
}
