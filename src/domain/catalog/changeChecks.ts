import type { EntryProblem } from './catalogFile';
import { CATALOG_KINDS, type Catalog, type CatalogEntry, entryState, entryTitle } from './entries';
import { publishingProblems } from './publishChecks';

function byId<Entry extends CatalogEntry>(...lists: Entry[][]): Map<string, Entry> {
  return new Map(lists.flat().map((entry) => [entry.id, entry]));
}

/** What stands in the way of saving `changes` into a catalog that holds the `stored` exercises and challenges. */
export function changeProblems(changes: Catalog, stored: Pick<Catalog, 'exercises' | 'challenges'>): EntryProblem[] {
  const exercises = byId(stored.exercises, changes.exercises);
  const changedChallenges = byId(changes.challenges);
  const standingChallenges = stored.challenges.filter(
    (challenge) => entryState(challenge) === 'published' && !changedChallenges.has(challenge.id),
  );

  return CATALOG_KINDS.flatMap((kind) =>
    changes[kind].flatMap((entry, position) => {
      const withdrawn = kind === 'exercises' && entryState(entry) !== 'published';
      const stranded = withdrawn
        ? standingChallenges.filter(({ tasks }) => tasks.some(({ exercise_id }) => exercise_id === entry.id))
        : [];
      return [
        ...publishingProblems(entry, exercises),
        ...stranded.map(({ title }) => ({
          field: 'published',
          message: `The challenge "${title}" uses this exercise. Change or unpublish that challenge first.`,
        })),
      ].map((problem) => ({ ...problem, kind, position, title: entryTitle(entry) }));
    }),
  );
}
