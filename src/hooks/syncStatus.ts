import { openAccount } from '@/db/openAccount';
import type { Failure } from '@/services/api';
import { useConnectionStore } from '@/stores/connection';

import { useAccountState } from './accountState';

export type SyncStatus = {
  /** Changes that the server doesn't have yet, rejected ones aside. */
  waiting: number;
  /** Changes that the server refused. */
  rejected: number;
  /** Why the last sync failed, until one succeeds. */
  failure: Failure['kind'] | undefined;
};

export function useSyncStatus(): SyncStatus {
  const waiting = useAccountState(() => openAccount()?.replica.waiting().length ?? 0);
  const rejected = useAccountState(() => openAccount()?.replica.rejected().length ?? 0);
  const failure = useAccountState(() => openAccount()?.schedule.failure);
  return { waiting, rejected, failure };
}

/** What the system says of its network. A call can still fail while this is true. */
export function useOnline(): boolean {
  return useConnectionStore((state) => state.online);
}

/** Resolves when the sync has ended, however it went. */
export async function syncNow(): Promise<void> {
  await openAccount()?.schedule.syncNow();
}
