import type { FoodCategory } from '@/domain/recipes/recipe';

import { CUP_WEIGHTS, FOODS_BY_CATEGORY, LIQUID_CUP_WEIGHTS, SOLD_WHOLE } from './foodFacts';
import { foodKey } from './foodNames';
import { ML_IN } from './units';

export interface Density {
  gramsPerMl: number;
  /** Sold by volume. */
  liquid: boolean;
  /** Sold by the bunch or head, which weighs this much. */
  whole?: { unit: string; grams: number };
}

// Words that leave a food's density as it is. "Cooked", "dried" and "puffed" don't.
const VARIETIES = new Set(
  (
    'fresh frozen plain natural organic raw unsweetened unsalted salted light low reduced non nonfat lowfat fat full ' +
    'free part skim semi skimmed whole wheat gluten sodium extra virgin mild smoked baby greek red white green black ' +
    'brown yellow golden rolled shelled pitted liquid smooth crunchy pure'
  ).split(' '),
);

const PACKED_AS = new Map<string, FoodCategory>([
  ['canned', 'pantry'],
  ['dried', 'pantry'],
  ['frozen', 'other'],
]);

function densityTable(): Map<string, Density> {
  const entries = (cupWeights: Record<string, number>, liquid: boolean): [string, Density][] =>
    Object.entries(cupWeights).map(([name, grams]) => [
      foodKey(name),
      { gramsPerMl: grams / ML_IN.cup, liquid, whole: SOLD_WHOLE[name] },
    ]);
  return new Map([...entries(CUP_WEIGHTS, false), ...entries(LIQUID_CUP_WEIGHTS, true)]);
}

function categoryTable(): Map<string, FoodCategory> {
  return new Map(
    FOODS_BY_CATEGORY.flatMap(([category, names]) =>
      names.split(',').map((name) => [foodKey(name), category] as const),
    ),
  );
}

// Built at first use, to keep them out of the app's start.
let densities: Map<string, Density> | undefined;
let categories: Map<string, FoodCategory> | undefined;

/** Only for a food that we know by name, or a variety of one. Nothing is guessed. */
export function densityOf(words: readonly string[]): Density | undefined {
  densities ??= densityTable();
  return densities.get(words.join('')) ?? (VARIETIES.has(words[0]) ? densityOf(words.slice(1)) : undefined);
}

/** By the longest known ending, so that "crunchy peanut butter" is not dairy and "apple juice" is not fruit. */
export function usualCategoryOf(words: readonly string[]): FoodCategory | undefined {
  const table = (categories ??= categoryTable());
  const byPacking = words.map((word) => PACKED_AS.get(word));
  const byEnding = words.map((_, start) => table.get(words.slice(start).join('')));
  return [...byPacking, ...byEnding].find((category) => category !== undefined);
}
