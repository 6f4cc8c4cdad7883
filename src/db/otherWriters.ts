import { compareVersions } from '@/domain/sync/rowVersions';

import type { RowTable, Shelf } from './rowTable';
import { decodeShelf } from './storedFormat';

/**
 * Takes in a shelf's text that another tab wrote. Only what changed since we last saw the text counts, so that a row
 * which we have since restamped or discarded doesn't come back.
 */
export function mergeStoredShelf(
  table: RowTable,
  shelf: Shelf,
  text: string | null,
): { readable: boolean; lacksOurRows: boolean } {
  const ours = table.rowsOn(shelf);
  const before = new Map(decodeShelf(shelf.text).rows.map((row) => [row.id, JSON.stringify(row)]));
  const { rows, whole } = decodeShelf(text);
  const theirs = new Map(rows.map((row) => [row.id, row]));
  shelf.text = text;

  for (const row of rows) {
    if (before.get(row.id) === JSON.stringify(row)) continue;
    const held = table.find(row.kind, row.id);
    if (!held || compareVersions(row, held) >= 0) table.put(row);
  }
  for (const row of ours) {
    const stored = theirs.get(row.id);
    const discardedThere = row.rejected && before.has(row.id) && (!stored || compareVersions(stored, row) < 0);
    if (!discardedThere) continue;
    if (stored) table.put(stored);
    else table.remove(row);
  }

  const lacksOurRows = table.rowsOn(shelf).some((row) => {
    const stored = theirs.get(row.id);
    return !stored || compareVersions(stored, row) < 0;
  });
  return { readable: whole, lacksOurRows };
}
