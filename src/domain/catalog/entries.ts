import { z } from 'zod';

import { recipeSchema } from '@/domain/recipes/recipe';
import { challengeSchema, exerciseSchema } from '@/domain/workouts/exercise';

export const CATALOG_KINDS = ['recipes', 'exercises', 'challenges'] as const;
export type CatalogKind = (typeof CATALOG_KINDS)[number];

export const entrySchemas = { recipes: recipeSchema, exercises: exerciseSchema, challenges: challengeSchema };
export type CatalogEntry<Kind extends CatalogKind = CatalogKind> = z.infer<(typeof entrySchemas)[Kind]>;
export type Catalog = { [Kind in CatalogKind]: CatalogEntry<Kind>[] };

export const KIND_NOUNS: Record<CatalogKind, string> = {
  recipes: 'recipe',
  exercises: 'exercise',
  challenges: 'challenge',
};

export const ENTRY_STATES = ['published', 'draft', 'deleted'] as const;
export type EntryState = (typeof ENTRY_STATES)[number];

export function entryState({ published, archived }: Pick<CatalogEntry, 'published' | 'archived'>): EntryState {
  if (archived) return 'deleted';
  return published ? 'published' : 'draft';
}

export function entryTitle(entry: CatalogEntry): string {
  return 'title' in entry ? entry.title : entry.name;
}

/** `field` is a dotted path into the entry, such as "ingredients.2.qty". */
export interface FieldProblem {
  field: string;
  message: string;
}

/** An entry as staff get it. They send the version back with a change. */
export interface Versioned<Entry extends CatalogEntry> {
  entry: Entry;
  version: number;
}

export function versionedSchema<Kind extends CatalogKind>(kind: Kind): z.ZodType<Versioned<CatalogEntry<Kind>>> {
  return z.object({ entry: entrySchemas[kind] as z.ZodType as z.ZodType<CatalogEntry<Kind>>, version: z.int() });
}
