import { z } from 'zod';

import { plainWords } from './dietWords';
import { CATALOG_KINDS, type Catalog, type CatalogKind, type FieldProblem, KIND_NOUNS } from './entries';
import { entryInputSchemas } from './entryInput';
import { typedRecord } from './typedFields';

export const MOST_ENTRIES_OF_A_KIND = 10_000;
export const LARGEST_CATALOG_FILE_MB = 32;

/** A problem with one entry of a file or a save. `position` counts from 0 within its kind. */
export interface EntryProblem extends FieldProblem {
  kind: CatalogKind;
  position: number;
  title: string;
}

export const importReportSchema = z.object({ added: z.int(), replaced: z.int(), unchanged: z.int() });
export type ImportReport = z.infer<typeof importReportSchema>;

const listSchema = z
  .array(z.unknown(), 'Each of "recipes", "exercises" and "challenges" must be a list in square brackets.')
  .max(MOST_ENTRIES_OF_A_KIND, `A catalog holds at most ${MOST_ENTRIES_OF_A_KIND} entries of a kind.`)
  .default([]);
const outlineSchema = typedRecord({ recipes: listSchema, exercises: listSchema, challenges: listSchema });
const namesSchema = z.looseObject({ title: z.string().catch(''), name: z.string().catch('') });

/** The same title always gives the same id, so importing a file twice adds nothing. */
export function idFromTitle(title: string): string {
  // Titles in other scripts would shrink to the same few digits, so those entries need an id of their own.
  if (/[\u0370-\u1dff\u3040-\ud7af]/.test(title)) return '';
  return plainWords(title)
    .replace(/[^a-z\d]+/g, '-')
    .replace(/^-|-$/g, '')
    .slice(0, 80);
}

export type CatalogFileReading =
  | { outcome: 'unreadable'; message: string }
  /** `catalog` has a gap in place of each entry that could not be read, so that positions hold. */
  | { outcome: 'read'; catalog: Catalog; problems: EntryProblem[] };

/** Checks the parsed content of a file for shape. The checks before publishing need the stored catalog, and come after. */
export function readCatalogFile(content: unknown): CatalogFileReading {
  const outline = outlineSchema.safeParse(Array.isArray(content) ? { recipes: content } : content);
  if (!outline.success) return { outcome: 'unreadable', message: outline.error.issues[0].message };
  if (CATALOG_KINDS.every((kind) => outline.data[kind].length === 0))
    return { outcome: 'unreadable', message: 'The file holds no recipes, exercises or challenges.' };

  const catalog: Catalog = { recipes: [], exercises: [], challenges: [] };
  const problems: EntryProblem[] = [];
  for (const kind of CATALOG_KINDS) {
    const firstWithId = new Map<string, number>();
    outline.data[kind].forEach((written, position) => {
      const names = namesSchema.safeParse(written).data;
      const title = (names?.title || names?.name || '').trim().slice(0, 160);
      const report = (field: string, message: string): void =>
        void problems.push({ kind, position, title, field, message });

      const entry = entryInputSchemas[kind].safeParse(
        names ? { ...(written as object), id: names.id ?? idFromTitle(title) } : written,
      );
      for (const { path, message } of entry.error?.issues ?? []) report(path.join('.'), message);
      if (!entry.success) return;
      const first = firstWithId.get(entry.data.id);
      if (first === undefined) firstWithId.set(entry.data.id, position);
      else report('id', `"${entry.data.id}" is also the id of ${KIND_NOUNS[kind]} ${first + 1}. Give each its own.`);
      catalog[kind][position] = entry.data;
    });
  }
  return { outcome: 'read', catalog, problems };
}

/** `Recipe 3, "Lentil soup", ingredients 2, qty: Fill this in.` People count from 1. */
export function describeProblem({ kind, position, title, field, message }: EntryProblem): string {
  const noun = KIND_NOUNS[kind];
  const place = [
    `${noun[0].toUpperCase()}${noun.slice(1)} ${position + 1}`,
    title && `"${title}"`,
    field.replace(/\.(\d+)/g, (_, index) => ` ${Number(index) + 1}`).replaceAll('.', ', '),
  ];
  return `${place.filter(Boolean).join(', ')}: ${message}`;
}
