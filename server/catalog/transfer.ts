import { type EntryProblem, type ImportReport, describeProblem, readCatalogFile } from '@/domain/catalog/catalogFile';
import { changeProblems } from '@/domain/catalog/changeChecks';
import { CATALOG_KINDS, type Catalog } from '@/domain/catalog/entries';
import { withDislikeTags } from '@/domain/catalog/publishChecks';

import type { Database } from '../db/connection';
import { Refused } from '../http/refusals';
import { changeCatalog, readEntries, readWorkouts, storeEntries } from './entryStore';

const MOST_PROBLEMS_LISTED = 100;

function refusalOf(problems: EntryProblem[]): Refused {
  const listed = problems
    .sort((a, b) => CATALOG_KINDS.indexOf(a.kind) - CATALOG_KINDS.indexOf(b.kind) || a.position - b.position)
    .slice(0, MOST_PROBLEMS_LISTED);
  const count = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
  const rest = listed.length < problems.length ? ` The first ${listed.length} are listed.` : '';
  return new Refused(400, 'invalid', `Nothing was imported: the file has ${count}.${rest}`, {
    problems: listed.map((problem) => ({
      path: [problem.kind, String(problem.position), problem.field].filter(Boolean).join('.'),
      message: describeProblem(problem),
    })),
  });
}

/** Adds the entries of a parsed file and replaces those with the same id: all of them, or none. */
export async function importCatalog(db: Database, content: unknown, dryRun = false): Promise<ImportReport> {
  const file = readCatalogFile(content);
  if (file.outcome === 'unreadable') throw new Refused(400, 'invalid', `Nothing was imported. ${file.message}`);
  return changeCatalog(db, async (tx) => {
    // An exercise that could not be read would also show as unknown in each task that names it.
    const exercisesRead = !file.problems.some(({ kind }) => kind === 'exercises');
    const problems = changeProblems(file.catalog, await readWorkouts(tx))
      .filter(({ kind }) => exercisesRead || kind !== 'challenges')
      .concat(file.problems);
    if (problems.length > 0) throw refusalOf(problems);
    return storeEntries(tx, { ...file.catalog, recipes: file.catalog.recipes.map(withDislikeTags) }, dryRun);
  });
}

/** Everything, with drafts and deleted entries, in the form that the import reads. */
export function exportCatalog(db: Database): Promise<Catalog> {
  return db.transaction(async (tx) => ({ recipes: await readEntries(tx, 'recipes'), ...(await readWorkouts(tx)) }), {
    isolationLevel: 'repeatable read',
  });
}
