import { DAYS_IN_WEEK } from '@/domain/dates/localDate';
import { multiplyNutrients, totalNutrients } from '@/domain/nutrition/nutrients';
import { MEAL_TYPES, type MealType, type Recipe } from '@/domain/recipes/recipe';
import { DIET_FLAGS, type DietFlag } from '@/domain/recipes/tags';
import { targetsAt, type Targets } from '@/domain/targets/dailyTargets';

import { LIMITED_NUTRIENT, missedLimits, type Limit, type Miss } from './dayLimits';
import { menuFor, NO_TASTES, type Menu } from './menu';
import { SERVINGS } from './planRows';
import { USUAL_SHARE } from './search/dishes';
import { searchDays } from './search/searchDays';
import type { Portions } from './search/searchRequest';
import { MOST_USES_A_WEEK } from './settleWeek';

export const COVERAGE_DIETS: readonly (DietFlag | 'none')[] = ['none', ...DIET_FLAGS];
export const COVERAGE_KCAL: readonly number[] = [1200, 1600, 2000, 2500, 3000, 3500];

export type Coverage =
  | { level: 'served' }
  /** Every day fits, but a recipe of this meal comes more than twice a week. */
  | { level: 'repetitive'; meal: MealType }
  | { level: 'unserved'; meal: MealType; cause: Limit | 'no_recipes' };

function mealWithMost(measure: (meal: MealType) => number): MealType {
  return MEAL_TYPES.reduce((most, meal) => (measure(meal) > measure(most) ? meal : most));
}

/**
 * A day often misses its calories only because more food would break a ceiling. Then the cause is that ceiling: the
 * one that the day would miss most if it were filled up.
 */
function causeOf(day: Portions, misses: readonly Miss[], targets: Targets): Limit {
  const [{ limit, bound, by }] = misses;
  if (limit !== 'kcal_low') return limit;
  const portions = Object.values(day);
  const growth = bound / (bound - by);
  const fuller = portions.map(({ recipe, servings }) =>
    multiplyNutrients(recipe, Math.min(SERVINGS.max, servings * growth)),
  );
  return missedLimits(totalNutrients(fuller), targets).find((miss) => miss.limit !== 'kcal_low')?.limit ?? limit;
}

/** The meal whose best recipe for this limit, at a usual portion, is furthest from that meal's share of it. */
function mealToBlame(menu: Menu, cause: Limit, targets: Targets): MealType {
  const nutrient = LIMITED_NUTRIENT[cause];
  const excessOf = (recipe: Recipe): number => {
    const share = USUAL_SHARE[recipe.meal_type];
    if (cause === 'kcal_low') return share - (recipe.kcal * SERVINGS.max) / targets.kcal;
    const servings = Math.max(SERVINGS.min, (share * targets.kcal) / (recipe.kcal || 1));
    return (recipe[nutrient] * servings) / targets[nutrient] - share;
  };
  return mealWithMost((meal) =>
    menu.allowed[meal].reduce((least, recipe) => Math.min(least, excessOf(recipe)), Infinity),
  );
}

/** What the planner makes of the published catalog for a member with this diet and target, and no dislikes. */
export function coverageOf(recipes: readonly Recipe[], diet: DietFlag | 'none', kcal: number): Coverage {
  const menu = menuFor(recipes, { ...NO_TASTES, diet_flags: diet === 'none' ? [] : [diet] });
  const bare = MEAL_TYPES.find((meal) => menu.allowed[meal].length === 0);
  if (bare) return { level: 'unserved', meal: bare, cause: 'no_recipes' };

  const targets = targetsAt(kcal);
  const openDay = { open: MEAL_TYPES.map((meal) => ({ meal })), closed: {}, settled: totalNutrients([]) };
  const days = Array.from({ length: DAYS_IN_WEEK }, () => openDay);
  const week = searchDays({ menu, targets, days, mostUses: MOST_USES_A_WEEK, seed: 'coverage' });
  for (const day of week) {
    const totals = totalNutrients(
      Object.values(day).map(({ recipe, servings }) => multiplyNutrients(recipe, servings)),
    );
    const misses = missedLimits(totals, targets);
    if (misses.length === 0) continue;
    const cause = causeOf(day, misses, targets);
    return { level: 'unserved', meal: mealToBlame(menu, cause, targets), cause };
  }

  const mostUsesOf = (meal: MealType): number =>
    Math.max(...week.map((day) => week.filter((other) => other[meal]?.recipe === day[meal]?.recipe).length));
  const meal = mealWithMost(mostUsesOf);
  return mostUsesOf(meal) > MOST_USES_A_WEEK ? { level: 'repetitive', meal } : { level: 'served' };
}
