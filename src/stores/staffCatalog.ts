import { create } from 'zustand';

import type { CatalogEntry, CatalogKind, Versioned } from '@/domain/catalog/entries';
import { sortedByTitle } from '@/domain/catalog/entrySearch';
import { api } from '@/services/api';

import { useSessionStore } from './session';

export interface StaffList<Kind extends CatalogKind = CatalogKind> {
  /** By title. Undefined until the server has answered once. */
  rows?: Versioned<CatalogEntry<Kind>>[];
  etag?: string;
  /** Why the last load failed. */
  error?: unknown;
}

/** The catalog with its drafts. It is kept in memory only, since editing needs a connection anyway. */
export const useStaffCatalogStore = create<Record<CatalogKind, StaffList>>(() => ({
  recipes: {},
  exercises: {},
  challenges: {},
}));

useSessionStore.subscribe((now, before) => {
  if (now.account?.id !== before.account?.id) useStaffCatalogStore.setState(useStaffCatalogStore.getInitialState());
});

const latestLoads: Partial<Record<CatalogKind, symbol>> = {};

function update(kind: CatalogKind, changes: StaffList): void {
  useStaffCatalogStore.setState((lists) => ({ [kind]: { ...lists[kind], ...changes } }));
}

export async function loadStaffList(kind: CatalogKind): Promise<void> {
  const load = (latestLoads[kind] = Symbol(kind));
  try {
    const { status, headers, data } = await api.get(`/catalog/${kind}`, {
      headers: { 'If-None-Match': useStaffCatalogStore.getState()[kind].etag },
      validateStatus: (code) => code === 200 || code === 304,
    });
    if (status === 200 && !Array.isArray(data[kind])) throw new Error('The reply is not a list of entries.');
    if (latestLoads[kind] !== load) return;
    if (status === 200) update(kind, { error: undefined, rows: sortedByTitle(data[kind]), etag: headers.etag });
    else if (useStaffCatalogStore.getState()[kind].error) update(kind, { error: undefined });
  } catch (error) {
    if (latestLoads[kind] === load) update(kind, { error });
  }
}

function showSaved(kind: CatalogKind, saved: Versioned<CatalogEntry>): void {
  const { rows } = useStaffCatalogStore.getState()[kind];
  if (!rows) return;
  // A load that left before the save would bring back the older entry.
  latestLoads[kind] = undefined;
  update(kind, { rows: sortedByTitle([...rows.filter(({ entry }) => entry.id !== saved.entry.id), saved]) });
}

/** Gives the entry's new version. Rejects with the api's error. */
export async function saveStaffEntry(kind: CatalogKind, entry: CatalogEntry, version: number): Promise<number> {
  const { data } = await api.put<Versioned<CatalogEntry>>(`/catalog/${kind}/${entry.id}`, entry, {
    params: { version },
  });
  showSaved(kind, data);
  return data.version;
}

export async function archiveStaffEntry(kind: CatalogKind, id: string): Promise<void> {
  showSaved(kind, (await api.delete<Versioned<CatalogEntry>>(`/catalog/${kind}/${id}`)).data);
}
