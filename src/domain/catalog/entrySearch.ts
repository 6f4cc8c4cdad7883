import { plainWords } from './dietWords';
import { type CatalogEntry, entryTitle } from './entries';

const searchTexts = new WeakMap<CatalogEntry, { title: string; words: string }>();

function wordsBesideTitle(entry: CatalogEntry): string[] {
  if ('tasks' in entry) return [];
  if ('focus' in entry) return [entry.focus];
  return [entry.meal_type, entry.author, ...entry.tags, ...entry.ingredients.flatMap(({ name, tag }) => [name, tag])];
}

function searchTextOf(entry: CatalogEntry): { title: string; words: string } {
  let texts = searchTexts.get(entry);
  if (!texts) {
    const title = plainWords(entryTitle(entry));
    texts = { title, words: ` ${title} ${plainWords(wordsBesideTitle(entry).join(' '))}` };
    searchTexts.set(entry, texts);
  }
  return texts;
}

/** Entries in which each typed word starts a word, by title. Case, accents and a plural's ending do not count. */
export function searchEntries<Entry extends CatalogEntry>(entries: readonly Entry[], typed: string): Entry[] {
  const wanted = plainWords(typed)
    .split(' ')
    .map((word) => ` ${word.replace(/^(.{3,}?)(ies|es|s|y)$/, '$1')}`);
  return entries
    .map((entry) => ({ entry, ...searchTextOf(entry) }))
    .filter(({ words }) => wanted.every((word) => words.includes(word)))
    .sort((a, b) => (a.title < b.title ? -1 : Number(a.title > b.title)))
    .map(({ entry }) => entry);
}
