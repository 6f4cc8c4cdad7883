import { useEffect, useState } from 'react';

import { openAccount } from '@/db/openAccount';
import type { LocalRow } from '@/db/storedFormat';
import type { LocalDate } from '@/domain/dates/localDate';
import { dateOfRow } from '@/domain/sync/syncProtocol';

import { useAccountState } from './accountState';
import { syncNow, useSyncStatus } from './syncStatus';

export type StorageTrouble = 'saveFailed' | 'refusedWrite' | 'unreadable';

export function useStorageTrouble(): StorageTrouble | undefined {
  return useAccountState(() => {
    const account = openAccount();
    if (account?.store.saveFailed) return 'saveFailed';
    if (account?.refusedWrite) return 'refusedWrite';
    return account?.store.foundUnreadable ? 'unreadable' : undefined;
  });
}

export async function retrySave(): Promise<void> {
  await openAccount()?.store.save();
}

export function dismissTrouble(trouble: Exclude<StorageTrouble, 'saveFailed'>): void {
  const account = openAccount();
  if (!account) return;
  if (trouble === 'refusedWrite') account.refusedWrite = false;
  else account.store.foundUnreadable = false;
  account.store.announce();
}

// On a working connection a change is sent well within this, and the member sees nothing.
const PATIENCE_MS = 5000;

export function useChangesHeldUp(): boolean {
  const { waiting, failure } = useSyncStatus();
  const anyWaiting = waiting > 0;
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!anyWaiting) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [anyWaiting]);
  return anyWaiting && (slow || failure !== undefined);
}

export type RejectedChange = {
  kind: string;
  id: string;
  name?: string;
  date?: LocalDate;
  removal: boolean;
  reason?: string;
};

function describe(row: LocalRow): RejectedChange {
  const name = (row.data ?? row.rejected?.current?.data)?.name;
  return {
    kind: row.kind,
    id: row.id,
    name: typeof name === 'string' ? name : undefined,
    date: dateOfRow(row),
    removal: row.data === null,
    reason: row.rejected?.reason,
  };
}

let listed: LocalRow[] = [];

function readRejected(): LocalRow[] {
  const rows = openAccount()?.replica.rejected() ?? [];
  if (rows.length !== listed.length || rows.some((row, at) => row !== listed[at])) listed = rows;
  return listed;
}

export function useRejectedChanges(): RejectedChange[] {
  return useAccountState(readRejected).map(describe);
}

export function discardChange({ kind, id }: RejectedChange): void {
  openAccount()?.replica.discard(kind, id);
}

export function resendRejected(): Promise<void> {
  openAccount()?.replica.retryRejected();
  return syncNow();
}
