import type { LocalDate } from '@/domain/dates/localDate';
import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { MealType, Recipe } from '@/domain/recipes/recipe';

import type { Limit, Miss, Verdict } from './dayLimits';
import type { PlanDay } from './planRows';

export interface PlannedMeal {
  kind: 'planned';
  meal: MealType;
  recipe: Recipe;
  servings: number;
  /** For `servings`. Once eaten, the log's own figures. */
  nutrients: Nutrients;
  eaten: boolean;
  /** Other food took this meal's place, and the day was fitted around that food. */
  ateInstead: boolean;
  pinned: boolean;
  /** Cooked the day before. */
  leftover: boolean;
  /** Servings to cook on top of `servings`, for the next day's leftovers. */
  cookAhead: number;
  /** Staff have taken the recipe out of the catalog. It still opens. */
  withdrawn: boolean;
  /** False once eaten, and on past days. */
  changeable: boolean;
}

export interface EmptyMeal {
  kind: 'empty';
  meal: MealType;
  /**
   * `no_recipes`: the catalog has none for this meal. `all_excluded`: the member's dislikes and diets rule them all out.
   * `recipe_gone`: the planned recipe is no longer in the catalog. `not_planned`: nothing was chosen.
   */
  reason: 'no_recipes' | 'all_excluded' | 'recipe_gone' | 'not_planned';
  changeable: boolean;
}

export type MealView = PlannedMeal | EmptyMeal;

export interface DayView {
  date: LocalDate;
  past: boolean;
  planned: boolean;
  /** Always four, in the order of MEAL_TYPES. */
  meals: MealView[];
  /** What the verdict judges: the meals, and the other food too once the day was fitted around it. */
  totals: Nutrients;
  verdict: Verdict;
  /** Food logged that day that is not a planned meal. */
  otherFood: Nutrients | undefined;
  countsOtherFood: boolean;
  /** The planned meals that were neither eaten nor replaced by other food. */
  stillToEat: Nutrients[];
  /** The meals that lie ahead: not one that was logged, whose place other food took, or whose time is over. */
  mealsToCome: MealType[];
  /** Today, when other food or a part portion takes the day outside its limits and meals remain to be eaten. */
  canFitRest: boolean;
}

export interface ServingsMove {
  meal: MealType;
  from: number;
  to: number;
}

export interface SwapOption {
  meal: MealType;
  recipe: Recipe;
  servings: number;
  /** To the whole day, `moves` included. */
  change: { kcal: number; netCarbs: number };
  /** Other meals whose servings change. Empty for those that come first in the list. */
  moves: ServingsMove[];
  /** Empty for a swap. For "Get closer", what the day would still miss. */
  misses: Miss[];
  day: PlanDay;
}

export interface SwapList {
  options: SwapOption[];
  /** Set when there are no options. `empty_meal`: another meal has no recipe, so no swap can make the day fit. */
  obstacle: Limit | 'no_other_recipe' | 'empty_meal' | undefined;
}

export type ServingsStep =
  | { allowed: true; servings: number }
  | { allowed: false; stop: 'range' | 'locked' }
  | { allowed: false; stop: 'limit'; servings: number; miss: Miss };

export interface MealChange {
  date: LocalDate;
  meal: MealType;
  from: { recipe: Recipe; servings: number } | undefined;
  to: { recipe: Recipe; servings: number } | undefined;
}

export type RestOfToday =
  | { outcome: 'already_fits' | 'nothing_left' }
  /** `closest`: no meals fit what was eaten, and these, none of them skimped, come nearest. */
  | {
      outcome: 'fits' | 'closest';
      changes: MealChange[];
      totals: Nutrients;
      misses: Miss[];
      day: PlanDay;
      /** Unlogged meals whose time is over. They count as planned. */
      takenAsEaten: MealType[];
    };
