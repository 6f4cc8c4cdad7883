import { isDeepStrictEqual } from 'node:util';

import { changeProblems } from '@/domain/catalog/changeChecks';
import {
  type Catalog,
  type CatalogEntry,
  type CatalogKind,
  KIND_NOUNS,
  type Versioned,
} from '@/domain/catalog/entries';

import type { Database } from '../db/connection';
import { Refused, notFound } from '../http/refusals';
import { changeCatalog, readRows, readWorkouts, storeEntries } from './entryStore';

async function checkAndStore(tx: Database, kind: CatalogKind, entry: CatalogEntry): Promise<Versioned<CatalogEntry>> {
  const changes: Catalog = { recipes: [], exercises: [], challenges: [], [kind]: [entry] };
  const problems = changeProblems(changes, kind === 'recipes' ? changes : await readWorkouts(tx));
  if (problems.length > 0)
    throw new Refused(400, 'not_publishable', problems[0].message, {
      problems: problems.map(({ field, message }) => ({ path: field, message })),
    });
  await storeEntries(tx, changes);
  const [{ version }] = await readRows(tx, kind, [entry.id]);
  return { entry, version };
}

/** `seenVersion` is the version that the editor started from, or 0 for a new entry. Repeating a save does no harm. */
export function saveEntry(
  db: Database,
  kind: CatalogKind,
  entry: CatalogEntry,
  seenVersion: number,
): Promise<Versioned<CatalogEntry>> {
  return changeCatalog(db, async (tx) => {
    const [stored] = await readRows(tx, kind, [entry.id]);
    if (stored && stored.version !== seenVersion && !isDeepStrictEqual(stored.content, entry))
      throw new Refused(409, 'changed_meanwhile', `This ${KIND_NOUNS[kind]} was changed after you opened it.`);
    return checkAndStore(tx, kind, entry);
  });
}

export function archiveEntry(db: Database, kind: CatalogKind, id: string): Promise<Versioned<CatalogEntry>> {
  return changeCatalog(db, async (tx) => {
    const [stored] = await readRows(tx, kind, [id]);
    if (!stored) throw notFound(`This ${KIND_NOUNS[kind]}`);
    return checkAndStore(tx, kind, { ...stored.content, published: false, archived: true });
  });
}
