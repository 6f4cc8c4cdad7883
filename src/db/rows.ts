import type { LocalDate } from '@/domain/dates/localDate';
import type { DatedKind, RowChange, RowKind, Saved } from '@/domain/sync/rowKinds';

import { openAccount } from './openAccount';
import type { WriteOptions } from './replica';

const NO_ROWS: never[] = [];

export function readRow<Kind extends RowKind>(kind: Kind, id: string): Saved<Kind> | undefined {
  return openAccount()?.store.views.one(kind, id);
}

/** By date, then id. Of a dated kind, only the months on this device: the recent ones, and every weight. */
export function readRows<Kind extends RowKind>(kind: Kind): Saved<Kind>[] {
  return openAccount()?.store.views.all(kind) ?? NO_ROWS;
}

/** Both ends count. */
export function readRowsBetween<Kind extends DatedKind>(kind: Kind, first: LocalDate, last: LocalDate): Saved<Kind>[] {
  return openAccount()?.store.views.between(kind, first, last) ?? NO_ROWS;
}

export function readRowsOn<Kind extends DatedKind>(kind: Kind, date: LocalDate): Saved<Kind>[] {
  return readRowsBetween(kind, date, date);
}

/** The row with the latest date, found without reading the earlier months. */
export function readLatestRow<Kind extends DatedKind>(kind: Kind): Saved<Kind> | undefined {
  return openAccount()?.store.views.latest(kind);
}

/**
 * Applies the changes at once, then saves and syncs them. Gives the changes that undo it. If one of them breaks its
 * schema, none is applied and the member is told.
 */
export function writeRows(changes: readonly RowChange[], options?: WriteOptions): RowChange[] {
  const account = openAccount();
  if (!account) return [];
  try {
    const undo = account.replica.write(changes, options);
    if (undo.length > 0) account.schedule.afterWrite();
    return undo;
  } catch (error) {
    console.error(error);
    account.refusedWrite = true;
    account.store.announce();
    return [];
  }
}
