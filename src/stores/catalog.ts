import { z } from 'zod';
import { create, type StoreApi } from 'zustand';

import { parseJson } from '@/db/storedFormat';
import { recipeSchema } from '@/domain/recipes/recipe';
import { challengeSchema, exerciseSchema } from '@/domain/workouts/exercise';
import { api, failureOf } from '@/services/api';
import { readCached, writeCached } from '@/services/largeCache';

/** With a copy on the device, the status is `ready` whatever the network does. */
export type CatalogStatus = 'loading' | 'ready' | 'offline' | 'error' | 'locked';

export type CatalogState<Item> = {
  items: Item[];
  byId: Map<string, Item>;
  status: CatalogStatus;
  reload(): Promise<void>;
};

export type Catalog<Item> = StoreApi<CatalogState<Item>> & {
  /** Shows the user's stored copy, then asks the server. Undefined empties the catalog. */
  openFor(userId: string | undefined): Promise<void>;
};

const copySchema = z.object({ etag: z.string().optional(), items: z.array(z.unknown()) });
type Copy = z.infer<typeof copySchema>;

const ITEMS_PER_TURN = 100;

/** Leaves out items that only a newer app can read, and lets the screen draw between batches. */
async function parseItems<Item>(schema: z.ZodType<Item>, stored: readonly unknown[]): Promise<Item[]> {
  const items: Item[] = [];
  for (const [at, item] of stored.entries()) {
    if (at > 0 && at % ITEMS_PER_TURN === 0) await new Promise((resume) => setTimeout(resume));
    const parsed = schema.safeParse(item);
    if (parsed.success) items.push(parsed.data);
  }
  return items;
}

function createCatalog<Item extends { id: string }>(name: string, schema: z.ZodType<Item>): Catalog<Item> {
  // A reply counts only while the visit that asked for it lasts.
  type Visit = { file: string; etag?: string; queue: Promise<void>; waiting: boolean };
  let visit: Visit | undefined;

  const store = create<CatalogState<Item>>(() => ({ items: [], byId: new Map(), status: 'loading', reload }));

  function show(items: Item[], status: CatalogStatus): void {
    store.setState({ items, byId: new Map(items.map((item) => [item.id, item])), status });
  }

  async function showCopy(asked: Visit, copy: Copy): Promise<void> {
    const items = await parseItems(schema, copy.items);
    if (visit !== asked) return;
    asked.etag = copy.etag;
    show(items, 'ready');
  }

  async function keep(asked: Visit, copy: Copy | null): Promise<void> {
    // Without room for a copy, the catalog still works while there is a connection.
    if (visit === asked) await writeCached(asked.file, JSON.stringify(copy)).catch(() => {});
  }

  async function fetchCatalog(asked: Visit): Promise<void> {
    try {
      const reply = await api.get(`/${name}`, {
        headers: { 'If-None-Match': asked.etag },
        validateStatus: (status) => status === 200 || status === 304,
      });
      if (reply.status === 304) return;
      const copy = copySchema.parse({ etag: reply.headers.etag, items: reply.data[name] });
      await showCopy(asked, copy);
      await keep(asked, copy);
    } catch (error) {
      if (visit !== asked) return;
      const { kind, code } = failureOf(error);
      if (code === 'subscription_required') {
        asked.etag = undefined;
        if (store.getState().status !== 'locked') show([], 'locked');
        await keep(asked, null);
      } else if (store.getState().status !== 'ready') {
        store.setState({ status: kind === 'offline' ? 'offline' : 'error' });
      }
    }
  }

  /** A call under way may have left before the change that prompts this one, so one more follows it. */
  function reload(): Promise<void> {
    const asked = visit;
    if (!asked) return Promise.resolve();
    if (!asked.waiting) {
      asked.waiting = true;
      asked.queue = asked.queue.then(() => {
        asked.waiting = false;
        return visit === asked ? fetchCatalog(asked) : undefined;
      });
    }
    return asked.queue;
  }

  async function showStored(asked: Visit): Promise<void> {
    const text = await readCached(asked.file).catch(() => null);
    const copy = copySchema.safeParse(parseJson(text ?? '')).data;
    if (copy) await showCopy(asked, copy);
  }

  function openFor(userId: string | undefined): Promise<void> {
    visit = userId ? { file: `${name}-${userId}.json`, queue: Promise.resolve(), waiting: false } : undefined;
    show([], 'loading');
    if (visit) visit.queue = showStored(visit);
    return reload();
  }

  return { ...store, openFor };
}

export const recipeCatalog = createCatalog('recipes', recipeSchema);
export const exerciseCatalog = createCatalog('exercises', exerciseSchema);
export const challengeCatalog = createCatalog('challenges', challengeSchema);

const CATALOGS = [recipeCatalog, exerciseCatalog, challengeCatalog];

export function openCatalogsFor(userId: string | undefined): void {
  for (const catalog of CATALOGS) void catalog.openFor(userId);
}

export async function reloadCatalogs(): Promise<void> {
  await Promise.all(CATALOGS.map((catalog) => catalog.getState().reload()));
}
