import { isDeepStrictEqual } from 'node:util';

import { and, eq, inArray, sql } from 'drizzle-orm';

import { type ImportReport, MOST_ENTRIES_OF_A_KIND } from '@/domain/catalog/catalogFile';
import { CATALOG_KINDS, type Catalog, type CatalogEntry, type CatalogKind, entryState } from '@/domain/catalog/entries';

import type { Database } from '../db/connection';
import { Refused } from '../http/refusals';
import { type Audience, catalogEntries, catalogStamps } from './tables';

export type EntryRow = typeof catalogEntries.$inferSelect;

const ROWS_A_STATEMENT = 500;

/** One change at a time across all copies, since a challenge's checks depend on the exercises. Reads do not wait. */
export function changeCatalog<Result>(db: Database, change: (tx: Database) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${catalogStamps} in exclusive mode`);
    return change(tx);
  });
}

export function readRows(db: Database, kind: CatalogKind, ids: string[]): Promise<EntryRow[]> {
  return db
    .select()
    .from(catalogEntries)
    .where(and(eq(catalogEntries.kind, kind), inArray(catalogEntries.id, ids)));
}

export async function readEntries<Kind extends CatalogKind>(db: Database, kind: Kind): Promise<CatalogEntry<Kind>[]> {
  const rows = await db
    .select({ content: catalogEntries.content })
    .from(catalogEntries)
    .where(eq(catalogEntries.kind, kind))
    .orderBy(catalogEntries.id);
  return rows.map(({ content }) => content as CatalogEntry<Kind>);
}

export async function readWorkouts(db: Database): Promise<Pick<Catalog, 'exercises' | 'challenges'>> {
  return { exercises: await readEntries(db, 'exercises'), challenges: await readEntries(db, 'challenges') };
}

/** A withdrawn entry stays with members as it was last published, so that plans open and drafts do not leak. */
function releaseOf(entry: CatalogEntry, earlier: CatalogEntry | null): CatalogEntry | null {
  if (entryState(entry) === 'published') return entry;
  return earlier && { ...earlier, published: false, archived: true };
}

async function restamp(tx: Database, kind: CatalogKind, audience: Audience): Promise<void> {
  await tx
    .insert(catalogStamps)
    .values({ kind, audience })
    .onConflictDoUpdate({ target: [catalogStamps.kind, catalogStamps.audience], set: { stamp: sql`excluded.stamp` } });
}

async function writeRows(tx: Database, rows: EntryRow[]): Promise<void> {
  for (let first = 0; first < rows.length; first += ROWS_A_STATEMENT)
    await tx
      .insert(catalogEntries)
      .values(rows.slice(first, first + ROWS_A_STATEMENT))
      .onConflictDoUpdate({
        target: [catalogEntries.kind, catalogEntries.id],
        set: { version: sql`excluded.version`, content: sql`excluded.content`, released: sql`excluded.released` },
      });
}

/** Writes checked entries, inside `changeCatalog`. A dry run only counts them. */
export async function storeEntries(tx: Database, changes: Catalog, dryRun = false): Promise<ImportReport> {
  const report = { added: 0, replaced: 0, unchanged: 0 };
  for (const kind of CATALOG_KINDS) {
    const ids = changes[kind].map(({ id }) => id);
    if (ids.length === 0) continue;
    const stored = new Map((await readRows(tx, kind, ids)).map((row) => [row.id, row]));
    const added = ids.length - stored.size;
    if (added > 0 && added + (await tx.$count(catalogEntries, eq(catalogEntries.kind, kind))) > MOST_ENTRIES_OF_A_KIND)
      throw new Refused(409, 'catalog_full', `A catalog holds at most ${MOST_ENTRIES_OF_A_KIND} ${kind}.`);

    const rows = changes[kind].flatMap((content) => {
      const { version = 0, released = null, content: earlier } = stored.get(content.id) ?? {};
      if (isDeepStrictEqual(content, earlier)) return [];
      return { kind, id: content.id, version: version + 1, content, released: releaseOf(content, released) };
    });
    report.added += added;
    report.replaced += rows.length - added;
    report.unchanged += ids.length - rows.length;
    if (dryRun || rows.length === 0) continue;

    await writeRows(tx, rows);
    await restamp(tx, kind, 'staff');
    if (rows.some(({ id, released }) => !isDeepStrictEqual(released, stored.get(id)?.released ?? null)))
      await restamp(tx, kind, 'members');
  }
  return report;
}
