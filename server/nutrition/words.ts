import pluralize from 'pluralize';

import lists from './data/words.json';

/** Words that describe a food. Unless one is part of a food's name, it changes nothing. */
export const DESCRIPTIONS: ReadonlySet<string> = new Set(lists.descriptions);
/** The rest of a diary sentence: "I", "breakfast", "about". */
export const FILLERS: ReadonlySet<string> = new Set(lists.fillers);
/** Common words that are no food, and no slip of the finger for one. */
export const NOT_FOODS: ReadonlySet<string> = new Set(lists.notFoods);

/** How a clause hangs on the one before it. An aside gives a time or a place. */
export type Link = 'start' | 'comma' | 'and' | 'with' | 'on' | 'or' | 'without' | 'aside' | 'bracket';

const LINK_WORDS: [Link, string][] = [
  ['start', 'then had have ate eat drank drink but . ; : ! ?'],
  ['comma', ', /'],
  ['and', 'and plus'],
  ['with', 'with'],
  ['on', 'on onto'],
  ['or', 'or'],
  ['without', 'no not without minus skipped never'],
  ['aside', 'at from for in into to after before during while when because since by'],
];
export const LINKS: ReadonlyMap<string, Link> = new Map(
  LINK_WORDS.flatMap(([link, words]) => words.split(' ').map((word) => [word, link])),
);

// pluralize would give "cooky", and takes "puris" and "rutabagas" for singular.
pluralize.addSingularRule(/(cookie|brownie|toastie|crunchie|brie|puri|rutabaga)s$/i, '$1');

const REMEMBERED_WORDS = 20_000;
const singulars = new Map<string, string>();

/** Remembered, since pluralize tries dozens of patterns on each word. */
export function singularOf(word: string): string {
  let singular = singulars.get(word);
  if (singular === undefined) {
    if (singulars.size >= REMEMBERED_WORDS) singulars.clear();
    singular = word.length > 2 && word.endsWith('s') ? pluralize.singular(word) : word;
    singulars.set(word, singular);
  }
  return singular;
}

export function withoutAccents(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’‘`]/gu, '');
}
