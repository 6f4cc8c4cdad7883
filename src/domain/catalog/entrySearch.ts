import { plainWords } from './dietWords';
import { type CatalogEntry, type Versioned, entryTitle } from './entries';

function oncePerEntry(textOf: (entry: CatalogEntry) => string): (entry: CatalogEntry) => string {
  const texts = new WeakMap<CatalogEntry, string>();
  return (entry) => {
    if (!texts.has(entry)) texts.set(entry, textOf(entry));
    return texts.get(entry)!;
  };
}

function wordsBesideTitle(entry: CatalogEntry): string[] {
  if ('tasks' in entry) return [];
  if ('focus' in entry) return [entry.focus];
  return [entry.meal_type, entry.author, ...entry.tags, ...entry.ingredients.flatMap(({ name, tag }) => [name, tag])];
}

const plainTitleOf = oncePerEntry((entry) => plainWords(entryTitle(entry)));
const searchTextOf = oncePerEntry(
  (entry) => ` ${plainTitleOf(entry)} ${plainWords(wordsBesideTitle(entry).join(' '))}`,
);

export function sortedByTitle<Entry extends CatalogEntry>(rows: readonly Versioned<Entry>[]): Versioned<Entry>[] {
  return rows
    .map((row) => ({ row, title: plainTitleOf(row.entry) }))
    .sort((a, b) => (a.title < b.title ? -1 : Number(a.title > b.title)))
    .map(({ row }) => row);
}

/** Entries in which each typed word starts a word. Case, accents and a plural's ending do not count. */
export function searchEntries<Entry extends CatalogEntry>(entries: readonly Entry[], typed: string): readonly Entry[] {
  const words = plainWords(typed);
  if (words === '') return entries;
  const wanted = words.split(' ').map((word) => ` ${word.replace(/^(.{3,}?)(ies|es|s|y)$/, '$1')}`);
  return entries.filter((entry) => wanted.every((word) => searchTextOf(entry).includes(word)));
}
