import type { LocalDate } from '@/domain/dates/localDate';
import { textOrder } from '@/domain/lists/textOrder';
import { monthOf } from '@/domain/sync/retention';
import { isRowKind, ROW_SCHEMAS, type DatedKind, type RowKind, type Saved } from '@/domain/sync/rowKinds';
import { dateOfRow } from '@/domain/sync/syncProtocol';

import type { RowTable } from './rowTable';
import type { LocalRow } from './storedFormat';

// Keyed by the row's data, which keeps its identity while only the row's marks change.
const parsedRows = new WeakMap<object, object | undefined>();

/** The row as screens see it: undefined if it is deleted, or if this version of the app can't read it. */
export function viewOf<Kind extends RowKind>(row: LocalRow | undefined): Saved<Kind> | undefined {
  if (!row?.data || !isRowKind(row.kind)) return undefined;
  if (!parsedRows.has(row.data)) {
    const parsed = ROW_SCHEMAS[row.kind].safeParse(row.data).data;
    parsedRows.set(row.data, parsed && { ...parsed, id: row.id });
  }
  return parsedRows.get(row.data) as Saved<Kind> | undefined;
}

function inOrder<Kind extends RowKind>(rows: readonly LocalRow[]): Saved<Kind>[] {
  return rows
    .map((row) => ({ row, order: `${dateOfRow(row) ?? ''} ${row.id}` }))
    .sort((a, b) => textOrder(a.order, b.order))
    .flatMap<Saved<Kind>>(({ row }) => viewOf<Kind>(row) ?? []);
}

/** Typed reads. A result keeps its identity until one of its own rows changes, so React can skip the rest. */
export class RowViews {
  private readonly lists = new Map<string, { changeCount: number; rows: unknown[] }>();

  constructor(private readonly table: RowTable) {}

  one<Kind extends RowKind>(kind: Kind, id: string): Saved<Kind> | undefined {
    return this.remembered(kind, `id ${id}`, () => {
      const view = viewOf<Kind>(this.table.find(kind, id));
      return view ? [view] : [];
    })[0];
  }

  all<Kind extends RowKind>(kind: Kind): Saved<Kind>[] {
    return this.remembered(kind, 'all', () =>
      inOrder<Kind>(this.table.shelves(kind).flatMap((shelf) => this.table.rowsOn(shelf))),
    );
  }

  between<Kind extends DatedKind>(kind: Kind, first: LocalDate, last: LocalDate): Saved<Kind>[] {
    const inRange = ({ data }: LocalRow): boolean =>
      typeof data?.date === 'string' && data.date >= first && data.date <= last;
    return this.remembered(kind, `${first} to ${last}`, () =>
      inOrder<Kind>(
        this.table
          .shelves(kind)
          .filter(({ month }) => month >= monthOf(first) && month <= monthOf(last))
          .flatMap((shelf) => this.table.rowsOn(shelf).filter(inRange)),
      ),
    );
  }

  latest<Kind extends DatedKind>(kind: Kind): Saved<Kind> | undefined {
    return this.remembered(kind, 'latest', () => {
      for (const shelf of this.table.shelves(kind).sort((a, b) => (a.month < b.month ? 1 : -1))) {
        const rows = inOrder<Kind>(this.table.rowsOn(shelf));
        if (rows.length > 0) return rows.slice(-1);
      }
      return [];
    })[0];
  }

  private remembered<Row>(kind: string, query: string, select: () => Row[]): Row[] {
    const key = `${kind} ${query}`;
    const known = this.lists.get(key);
    if (known?.changeCount === this.table.changeCount(kind)) return known.rows as Row[];
    const fresh = select();
    const same = known?.rows.length === fresh.length && fresh.every((row, at) => row === known.rows[at]);
    const rows = same ? (known.rows as Row[]) : fresh;
    this.lists.set(key, { changeCount: this.table.changeCount(kind), rows });
    return rows;
  }
}
