import { useDeferredValue, useEffect, useState } from 'react';

import { foodWords } from '@/domain/ingredients/foodNames';
import type { SwapOption } from '@/domain/plans/planViews';
import type { Recipe } from '@/domain/recipes/recipe';
import { t } from '@/i18n';
import { announce } from '@/services/screenReader';

const OPENING_ROWS = 1;
const FIRST_ROWS = 6;
const MORE_ROWS = 10;
const SEARCH_FROM = 8;
const TYPING_PAUSE_MS = 800;

const searchTexts = new WeakMap<Recipe, string>();
const wordsOfNames = new Map<string, string>();

/** Each word follows a space. It is kept both as written and without its plural, to match half-typed words too. */
function searchableName(name: string): string {
  if (!wordsOfNames.has(name)) wordsOfNames.set(name, ` ${foodWords(name).join(' ')} ${name.toLowerCase()}`);
  return wordsOfNames.get(name)!;
}

function searchTextOf(recipe: Recipe): string {
  if (!searchTexts.has(recipe)) {
    const names = [...recipe.title.split(' '), ...recipe.ingredients.map(({ name }) => name)];
    searchTexts.set(recipe, names.map(searchableName).join(''));
  }
  return searchTexts.get(recipe)!;
}

/** Every word typed must begin a word of the title or of an ingredient. The order stays best first. */
function matching(options: readonly SwapOption[], query: string): readonly SwapOption[] {
  const words = foodWords(query).map((word) => ` ${word}`);
  if (words.length === 0) return options;
  return options.filter(({ recipe }) => words.every((word) => searchTextOf(recipe).includes(word)));
}

interface ChoiceList {
  shown: readonly SwapOption[];
  left: number;
  showMore: () => void;
  searchable: boolean;
  query: string;
  search: (query: string) => void;
  /** How the search went, in words. */
  outcome: string | undefined;
}

/** A list of any length, searched, and drawn a few rows at a time. */
export function useChoiceList(options: readonly SwapOption[]): ChoiceList {
  const [query, setQuery] = useState('');
  const [rows, setRows] = useState(FIRST_ROWS);
  // The sheet slides in with its first row, and the rest follow a frame later.
  const drawnRows = useDeferredValue(rows, OPENING_ROWS);
  const found = matching(options, query);
  const count = found.length;
  const outcome = query.trim() ? t(count > 0 ? 'meals.swap.found' : 'meals.swap.noMatch', { count }) : undefined;

  useEffect(() => {
    if (!outcome) return undefined;
    const timer = setTimeout(() => announce(outcome), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return {
    shown: found.slice(0, drawnRows),
    left: Math.max(0, count - drawnRows),
    showMore: () => setRows(rows + MORE_ROWS),
    searchable: options.length >= SEARCH_FROM || query !== '',
    query,
    search: (typed) => {
      setQuery(typed);
      setRows(FIRST_ROWS);
    },
    outcome,
  };
}
