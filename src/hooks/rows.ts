import { useEffect } from 'react';

import { openAccount } from '@/db/openAccount';
import { readLatestRow, readRow, readRows, readRowsBetween } from '@/db/rows';
import type { UserValue } from '@/db/userValues';
import type { LocalDate } from '@/domain/dates/localDate';
import type { DatedKind, RowKind, Saved } from '@/domain/sync/rowKinds';

import { useAccountState } from './accountState';

export function useRow<Kind extends RowKind>(kind: Kind, id: string): Saved<Kind> | undefined {
  return useAccountState(() => readRow(kind, id));
}

/** By date, then id. Of a dated kind, only the months on this device: the recent ones, and every weight. */
export function useRows<Kind extends RowKind>(kind: Kind): Saved<Kind>[] {
  return useAccountState(() => readRows(kind));
}

export function useLatestRow<Kind extends DatedKind>(kind: Kind): Saved<Kind> | undefined {
  return useAccountState(() => readLatestRow(kind));
}

/** False while part of the range is older than this device keeps, and has not been fetched yet. */
export function useRangeComplete(kind: DatedKind, first: LocalDate, last: LocalDate): boolean {
  const complete = useAccountState(() => openAccount()?.syncer.holds(kind, first, last) ?? true);
  useEffect(
    () => (complete ? undefined : openAccount()?.schedule.want(kind, first, last)),
    [complete, kind, first, last],
  );
  return complete;
}

/** Both ends count. Months that this device doesn't keep are fetched, and appear when they arrive. */
export function useRowsBetween<Kind extends DatedKind>(kind: Kind, first: LocalDate, last: LocalDate): Saved<Kind>[] {
  useRangeComplete(kind, first, last);
  return useAccountState(() => readRowsBetween(kind, first, last));
}

export function useRowsOn<Kind extends DatedKind>(kind: Kind, date: LocalDate): Saved<Kind>[] {
  return useRowsBetween(kind, date, date);
}

export function useUserValue<Value>(value: UserValue<Value>): Value {
  return useAccountState(value.read);
}
