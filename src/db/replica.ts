import { z } from 'zod';

import { ROW_SCHEMAS, type RowChange } from '@/domain/sync/rowKinds';
import { automaticVersion, compareVersions, editedVersion } from '@/domain/sync/rowVersions';
import { dateOfRow, rowIdSchema, type RowResult, type SyncReply, type SyncRow } from '@/domain/sync/syncProtocol';

import type { LocalStore } from './localStore';
import { keyOf } from './rowTable';
import { viewOf } from './rowViews';
import { withoutMarks, type LocalRow } from './storedFormat';

export type WriteOptions = {
  /** The app's own doing, such as a generated plan: it never beats an edit made on another device. */
  automatic?: boolean;
};

// Past this many rows, parsing their kinds' shelves once is cheaper than searching the texts for each id.
const MANY_ROWS = 50;

function checked({ kind, id, data }: RowChange): RowChange {
  const parsed = data === null ? undefined : ROW_SCHEMAS[kind].safeParse(data);
  const error = rowIdSchema.safeParse(id).error ?? parsed?.error;
  if (error) throw new Error(`Invalid ${kind} row: ${z.prettifyError(error)}`);
  return { kind, id, data: parsed?.data ?? null } as RowChange;
}

function changeBackTo({ kind, id }: RowChange, held: LocalRow | undefined): RowChange {
  return { kind, id, data: viewOf(held) ? held?.data : null } as RowChange;
}

/** The sync rules on a device: how its edits are stamped, and what the server's answers do to its rows. */
export class Replica {
  constructor(
    readonly store: LocalStore,
    private readonly deviceId: string,
    private readonly now: () => number,
  ) {}

  /** Applies all of the changes or, if one breaks its schema, throws and applies none. Gives the changes that undo it. */
  write(changes: readonly RowChange[], { automatic = false }: WriteOptions = {}): RowChange[] {
    const { table, progress } = this.store;
    const undo: RowChange[] = [];
    for (const change of changes.map(checked)) {
      const held = table.find(change.kind, change.id);
      if (automatic && this.shouldLeaveAlone(held, change)) continue;
      const version = automatic
        ? automaticVersion(held, this.deviceId)
        : editedVersion(held, this.now() + progress.clock_offset, this.deviceId);
      const deletedFrom = change.data === null && held ? dateOfRow(held) : undefined;
      table.put({ ...change, ...version, ...(deletedFrom && { deleted_from: deletedFrom }), unsent: true });
      undo.unshift(changeBackTo(change, held));
    }
    if (undo.length > 0) this.store.announce();
    return undo;
  }

  waiting(): LocalRow[] {
    return this.store.table.unsent().filter((row) => !row.rejected);
  }

  /**
   * A restamped row waits until storage has its new stamp. Otherwise the next launch would find the old one, put it
   * right again, and so apply the edit a second time, over later ones.
   */
  readyToSend(): LocalRow[] {
    if (!this.store.saveFailed) return this.waiting();
    const stored = new Map(this.store.table.storedUnsent().map((row) => [keyOf(row), row]));
    return this.waiting().filter((row) => compareVersions(stored.get(keyOf(row)) ?? row, row) <= 0);
  }

  rejected(): LocalRow[] {
    return this.store.table.unsent().filter((row) => row.rejected);
  }

  /** Gives up a rejected change, and brings back the server's version of the row. */
  discard(kind: string, id: string): void {
    const { table } = this.store;
    const row = table.find(kind, id);
    if (!row?.rejected) return;
    if (row.rejected.current) table.put(row.rejected.current);
    else table.remove(row);
    this.store.announce();
  }

  retryRejected(): void {
    for (const row of this.rejected()) this.store.table.put({ ...withoutMarks(row), unsent: true });
    this.store.announce();
  }

  /** Queues every row, for a server that may have lost some. */
  resendAll(): void {
    const { table } = this.store;
    for (const row of table.shelves().flatMap((shelf) => table.rowsOn(shelf))) {
      if (!row.unsent) table.put({ ...row, unsent: true });
    }
  }

  acceptReply(sent: readonly SyncRow[], reply: SyncReply): void {
    const { store } = this;
    if (reply.restarted) this.resendAll();
    sent.forEach((row, at) => this.acknowledge(row, reply.results[at], reply.server_time));
    this.receive(reply.rows);

    // An offset of a few seconds is mostly the time that the reply took to arrive.
    const offset = reply.server_time - this.now();
    const clock_offset = Math.abs(offset - store.progress.clock_offset) > 5000 ? offset : store.progress.clock_offset;
    const caught_up = store.progress.caught_up || !reply.more;
    const next = { cursor: reply.cursor, caught_up, clock_offset, keep_from: reply.keep_from };
    if (JSON.stringify(next) !== JSON.stringify(store.progress)) store.setProgress(next);
    store.announce();
  }

  /** Takes in rows from the server, each unless we hold a later version. */
  receive(rows: readonly SyncRow[]): void {
    const { table } = this.store;
    if (rows.length > MANY_ROWS) {
      for (const kind of new Set(rows.map((row) => row.kind))) table.shelves(kind).forEach((s) => table.rowsOn(s));
    }
    for (const row of rows) {
      const held = table.find(row.kind, row.id);
      const order = held ? compareVersions(row, held) : 1;
      if (order > 0) table.put(row);
      else if (order === 0 && held?.unsent) table.put(withoutMarks(held));
      else if (held?.rejected) table.put({ ...held, rejected: { ...held.rejected, current: row } });
    }
  }

  private acknowledge(sent: SyncRow, { status, reason = 'invalid', current }: RowResult, serverTime: number): void {
    const { table } = this.store;
    const held = table.find(sent.kind, sent.id);
    // An edit made while the call was under way stays in the queue.
    if (held?.unsent && compareVersions(held, sent) === 0) {
      if (status === 'applied') table.put(withoutMarks(held));
      else if (reason === 'clock_ahead') table.put({ ...held, ...editedVersion(current, serverTime, this.deviceId) });
      else if (status === 'rejected') table.put({ ...held, rejected: { reason, current } });
    }
    if (status === 'stale' && current) this.receive([current]);
  }

  /** An automatic write changes nothing that is already so, nor a row that only a newer app can read. */
  private shouldLeaveAlone(held: LocalRow | undefined, { id, data }: RowChange): boolean {
    if (!held?.data) return data === null;
    const view = viewOf(held);
    return !view || JSON.stringify(view) === JSON.stringify(data && { ...data, id });
  }
}
