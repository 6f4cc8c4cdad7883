import type { LocalStore } from './localStore';
import type { Replica } from './replica';
import type { Syncer } from './syncer';
import type { SyncSchedule } from './syncSchedule';

/** The data of whoever is signed in. */
export type OpenAccount = {
  store: LocalStore;
  replica: Replica;
  syncer: Syncer;
  schedule: SyncSchedule;
  /** A change broke its schema and was not applied. */
  refusedWrite: boolean;
};

const listeners = new Set<() => void>();
let current: OpenAccount | undefined;
let stopListening: (() => void) | undefined;

function announce(): void {
  for (const listener of [...listeners]) listener();
}

export function openAccount(): OpenAccount | undefined {
  return current;
}

export function setOpenAccount(account: OpenAccount | undefined): void {
  stopListening?.();
  current = account;
  stopListening = account?.store.subscribe(announce);
  announce();
}

/** Calls `listener` after any change to rows, values or sync state, and when the account changes. */
export function subscribeToAccount(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
