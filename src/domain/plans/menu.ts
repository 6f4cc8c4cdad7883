import pluralize from 'pluralize';

import type { Profile } from '@/domain/profile/profile';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import { TAGS_RULED_OUT } from '@/domain/recipes/tags';

export interface Tastes extends Pick<Profile, 'disliked_tags' | 'disliked_foods' | 'diet_flags'> {
  disliked_recipes: readonly string[];
  favorite_recipes: readonly string[];
}

export const NO_TASTES: Tastes = {
  disliked_tags: [],
  disliked_foods: [],
  diet_flags: [],
  disliked_recipes: [],
  favorite_recipes: [],
};

/** The part of the catalog that one member may be served. */
export interface Menu {
  allowed: Record<MealType, Recipe[]>;
  favorites: ReadonlySet<string>;
  excludes: (recipe: Recipe) => boolean;
}

export function isOnOffer(recipe: Recipe): boolean {
  return recipe.published && !recipe.archived;
}

function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9\u00df-\u1fff\u3040-\ud7ff]+/)
    .filter(Boolean);
}

/** Both ways, since no rule knows every word: "chilies" is the plural of "chili" and of "chily". */
function formsOf(word: string): Set<string> {
  const singular = pluralize.singular(word);
  const regular = [`${word}s`, `${word}es`, `${singular}s`, word.replace(/([^s])s$/, '$1'), word.replace(/ies$/, 'i')];
  return new Set([word, singular, pluralize.plural(word), pluralize.plural(singular), ...regular]);
}

/** Whole words in a row, so "egg" leaves eggplant alone and "green beans" leaves black beans. */
function mentionOf(foods: readonly string[]): (text: string) => boolean {
  const phrases = foods
    .flatMap((food) => food.split(/[,;\n]/))
    .map(wordsOf)
    // "Chick peas" are chickpeas too.
    .flatMap((words) => (words.length > 1 ? [words, [words.join('')]] : [words]))
    .map((words) => words.map(formsOf))
    .filter((phrase) => phrase.length > 0);
  const firstWords = new Set(phrases.flatMap(([first]) => [...first]));
  const answers = new Map<string, boolean>();
  const startsPhrase = (word: string, at: number, words: string[]): boolean =>
    firstWords.has(word) && phrases.some((phrase) => phrase.every((forms, offset) => forms.has(words[at + offset])));
  return (text) => {
    let answer = answers.get(text);
    if (answer === undefined) answers.set(text, (answer = wordsOf(text).some(startsPhrase)));
    return answer;
  };
}

function exclusionOf(tastes: Tastes): Menu['excludes'] {
  const tags = new Set([...tastes.disliked_tags, ...tastes.diet_flags.flatMap((flag) => TAGS_RULED_OUT[flag])]);
  // Beef and pork are meat, whether or not the recipe says so as well.
  if (tags.has('meat')) tags.add('beef').add('pork');
  const marked = new Set(tastes.disliked_recipes);
  const mentions = tastes.disliked_foods.length > 0 ? mentionOf(tastes.disliked_foods) : undefined;
  // Made once: a large catalog calls them tens of thousands of times.
  const isRuledOut = (tag: string): boolean => tags.has(tag);
  const isUnwanted = ({ tag, name }: Recipe['ingredients'][number]): boolean =>
    tags.has(tag) || (mentions !== undefined && mentions(name));
  return (recipe) =>
    recipe.tags.some(isRuledOut) ||
    marked.has(recipe.id) ||
    recipe.ingredients.some(isUnwanted) ||
    (mentions !== undefined && mentions(recipe.title));
}

/** The typed dislikes that rule nothing out, as a misspelt one doesn't. */
export function idleDislikes(recipes: readonly Recipe[], foods: readonly string[]): string[] {
  return foods.filter((food) => !recipes.some(exclusionOf({ ...NO_TASTES, disliked_foods: [food] })));
}

export function menuFor(recipes: readonly Recipe[], tastes: Tastes): Menu {
  const excludes = exclusionOf(tastes);
  const allowed: Menu['allowed'] = { breakfast: [], lunch: [], dinner: [], snack: [] };
  for (const recipe of recipes) {
    if (isOnOffer(recipe) && !excludes(recipe)) allowed[recipe.meal_type].push(recipe);
  }
  return { allowed, favorites: new Set(tastes.favorite_recipes), excludes };
}
