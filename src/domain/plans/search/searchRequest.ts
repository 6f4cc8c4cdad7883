import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import type { Menu } from '../menu';

export interface Portion {
  recipe: Recipe;
  servings: number;
}

export type Portions = Partial<Record<MealType, Portion>>;

/** A meal for the search to settle. */
export interface OpenMeal {
  meal: MealType;
  /** What the meal is now, and whether to keep that as far as the day allows or to find something else. */
  current?: Portion & { stance: 'keep' | 'replace' };
  /** The one recipe it may have. Then only its servings are searched. */
  held?: Recipe;
  /** No portion is smaller than this. */
  leastKcal?: number;
}

export interface DayRequest {
  open: OpenMeal[];
  /** Meals that stay as they are. They count for variety only; their nutrients belong in `settled`. */
  closed: Portions;
  /** All that counts toward the day's limits besides the open meals. */
  settled: Nutrients;
}

export interface SearchRequest {
  menu: Menu;
  targets: Targets;
  /** Days that follow one another, a week at most. */
  days: DayRequest[];
  /** The meals just before and after `days`, not to be repeated next to them. */
  dayBefore?: Portions;
  dayAfter?: Portions;
  /** How often a recipe may come in these days. */
  mostUses: number;
  /** Whether to try harder than usual for recipes that have ingredients in common. */
  thrifty?: boolean;
  seed: string;
}
