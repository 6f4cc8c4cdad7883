import type { Month } from '@/domain/sync/retention';
import { compareVersions } from '@/domain/sync/rowVersions';

import { decodeShelf, mayHoldId, mayHoldUnsent, placeOfRow, type LocalRow, type ShelfPlace } from './storedFormat';

export type Shelf = ShelfPlace & {
  /** The stored text as last read or written. */
  text: string | null;
  /** Undefined until the text is parsed. */
  rows?: Map<string, LocalRow>;
  /** Rows that moved to another month. They stay stored here until they are safely stored there. */
  movedOut: LocalRow[];
};

type KindIndex = { shelves: Map<Month, Shelf>; shelfOfId: Map<string, Shelf>; changeCount: number };

type TableEvents = {
  onChanged(shelf: Shelf): void;
  onUnreadable(shelf: Shelf, text: string): void;
};

export const keyOf = ({ kind, id }: LocalRow): string => `${kind}:${id}`;

/** One member's rows in memory. A shelf is parsed when first needed, so a long history doesn't slow the start. */
export class RowTable {
  private readonly kinds = new Map<string, KindIndex>();
  private readonly unsentRows = new Map<string, LocalRow>();

  constructor(private readonly events: TableEvents) {}

  load(stored: readonly { place: ShelfPlace; text: string }[]): void {
    for (const { place, text } of stored) this.shelfAt(place).text = text;
    for (const { place, text } of stored) if (mayHoldUnsent(text)) this.open(this.shelfAt(place));
  }

  /** Rises whenever a row of the kind changes. */
  changeCount(kind: string): number {
    return this.indexOf(kind).changeCount;
  }

  shelves(kind?: string): Shelf[] {
    const indexes = kind === undefined ? [...this.kinds.values()] : [this.indexOf(kind)];
    return indexes.flatMap(({ shelves }) => [...shelves.values()]);
  }

  shelfAt({ kind, month }: ShelfPlace): Shelf {
    const { shelves } = this.indexOf(kind);
    const shelf = shelves.get(month) ?? { kind, month, text: null, movedOut: [] };
    shelves.set(month, shelf);
    return shelf;
  }

  rowsOn(shelf: Shelf): LocalRow[] {
    return [...this.open(shelf).values()];
  }

  unsent(): LocalRow[] {
    return [...this.unsentRows.values()];
  }

  find(kind: string, id: string): LocalRow | undefined {
    const { shelves, shelfOfId } = this.indexOf(kind);
    for (const shelf of shelves.values()) {
      if (!shelf.rows && shelf.text !== null && mayHoldId(shelf.text, id)) this.open(shelf);
    }
    return shelfOfId.get(id)?.rows?.get(id);
  }

  /** The unsent rows as storage has them, which is what the next launch would send. */
  storedUnsent(): LocalRow[] {
    return this.shelves().flatMap(({ text }) =>
      text !== null && mayHoldUnsent(text) ? decodeShelf(text).rows.filter((row) => row.unsent) : [],
    );
  }

  /** Replaces the row whatever its version, moving it if its month changed. */
  put(row: LocalRow): void {
    const shelf = this.shelfAt(placeOfRow(row));
    const rows = this.open(shelf);
    const replaced = this.find(row.kind, row.id);
    const { shelfOfId } = this.indexOf(row.kind);
    const oldShelf = shelfOfId.get(row.id);
    if (replaced && oldShelf && oldShelf !== shelf) {
      oldShelf.movedOut.push(replaced);
      this.remove(replaced);
    }
    rows.set(row.id, row);
    shelfOfId.set(row.id, shelf);
    if (row.unsent) this.unsentRows.set(keyOf(row), row);
    else this.unsentRows.delete(keyOf(row));
    this.changed(shelf);
  }

  remove(row: LocalRow): void {
    const { shelfOfId } = this.indexOf(row.kind);
    const shelf = shelfOfId.get(row.id);
    if (!shelf) return;
    shelf.rows?.delete(row.id);
    shelfOfId.delete(row.id);
    this.unsentRows.delete(keyOf(row));
    this.changed(shelf);
  }

  private open(shelf: Shelf): Map<string, LocalRow> {
    if (shelf.rows) return shelf.rows;
    shelf.rows = new Map();
    const { rows, whole } = decodeShelf(shelf.text);
    if (!whole && shelf.text !== null) this.events.onUnreadable(shelf, shelf.text);

    const { shelfOfId } = this.indexOf(shelf.kind);
    for (const row of rows) {
      // A move that was cut short leaves the row on two shelves.
      const twin = shelfOfId.get(row.id)?.rows?.get(row.id);
      if (twin && compareVersions(twin, row) >= 0) {
        this.events.onChanged(shelf);
        continue;
      }
      if (twin) this.remove(twin);
      shelf.rows.set(row.id, row);
      shelfOfId.set(row.id, shelf);
      if (row.unsent) this.unsentRows.set(keyOf(row), row);
    }
    return shelf.rows;
  }

  private changed(shelf: Shelf): void {
    this.indexOf(shelf.kind).changeCount += 1;
    this.events.onChanged(shelf);
  }

  private indexOf(kind: string): KindIndex {
    const index = this.kinds.get(kind) ?? { shelves: new Map(), shelfOfId: new Map(), changeCount: 0 };
    this.kinds.set(kind, index);
    return index;
  }
}
