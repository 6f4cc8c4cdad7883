import { totalNutrients, type NutrientKey, type Nutrients } from '@/domain/nutrition/nutrients';
import { MEAL_TYPES, type MealType } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

export const LIMITS = ['kcal_low', 'kcal_high', 'carbs', 'sugar', 'cholesterol'] as const;
export type Limit = (typeof LIMITS)[number];

export const LIMITED_NUTRIENT = {
  kcal_low: 'kcal',
  kcal_high: 'kcal',
  carbs: 'carbs_g',
  sugar: 'sugar_g',
  cholesterol: 'cholesterol_mg',
} as const satisfies Record<Limit, NutrientKey>;

/** `bound` and `by` are in the nutrient's own unit, unrounded. */
export interface Miss {
  limit: Limit;
  bound: number;
  by: number;
}

export interface Verdict {
  fits: boolean;
  /** The largest relative miss first. */
  misses: Miss[];
  emptyMeals: MealType[];
}

const FITTING_KCAL_BAND = 0.1;

/** What a good day has on top of fitting, as shares of the targets. */
export const GOOD_DAY = {
  kcalBand: 0.05,
  protein: 0.9,
  mainMeal: { min: 0.15, max: 0.45 },
  snack: { min: 0, max: 0.25 },
};

/** Limits are inclusive, and sums of decimals land a hair off in floating point. */
export const HAIR = 1e-7;

export function boundsFor(targets: Targets): Record<Limit, number> {
  return {
    kcal_low: Math.max(targets.floor_kcal, targets.kcal * (1 - FITTING_KCAL_BAND)),
    kcal_high: targets.kcal * (1 + FITTING_KCAL_BAND),
    carbs: targets.carbs_g,
    sugar: targets.sugar_g,
    cholesterol: targets.cholesterol_mg,
  };
}

export function missedLimits(totals: Nutrients, targets: Targets): Miss[] {
  const bounds = boundsFor(targets);
  return LIMITS.map((limit) => {
    const over = totals[LIMITED_NUTRIENT[limit]] - bounds[limit];
    return { limit, bound: bounds[limit], by: limit === 'kcal_low' ? -over : over };
  })
    .filter(({ by }) => by > HAIR)
    .sort((a, b) => b.by / b.bound - a.by / a.bound);
}

/** The sum of relative misses: the closest day has the smallest. */
export function distanceOf(misses: readonly Miss[]): number {
  return misses.reduce((sum, { by, bound }) => sum + by / bound, 0);
}

/** The one judge of whether a day fits. */
export function judgeDay(totals: Nutrients, served: readonly MealType[], targets: Targets): Verdict {
  const misses = missedLimits(totals, targets);
  const emptyMeals = MEAL_TYPES.filter((meal) => !served.includes(meal));
  return { fits: misses.length === 0 && emptyMeals.length === 0, misses, emptyMeals };
}

export function goodShareOf(meal: MealType): { min: number; max: number } {
  return meal === 'snack' ? GOOD_DAY.snack : GOOD_DAY.mainMeal;
}

export function isGoodDay(meals: readonly { meal: MealType; nutrients: Nutrients }[], targets: Targets): boolean {
  const totals = totalNutrients(meals.map(({ nutrients }) => nutrients));
  const served = meals.map(({ meal }) => meal);
  return (
    judgeDay(totals, served, targets).fits &&
    Math.abs(totals.kcal - targets.kcal) <= targets.kcal * GOOD_DAY.kcalBand + HAIR &&
    totals.protein_g >= targets.protein_g * GOOD_DAY.protein - HAIR &&
    meals.every(({ meal, nutrients: { kcal } }) => {
      const { min, max } = goodShareOf(meal);
      return kcal >= targets.kcal * min - HAIR && kcal <= targets.kcal * max + HAIR;
    })
  );
}
