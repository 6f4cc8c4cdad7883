import { roundToPlaces, roundToStep } from '@/domain/numbers/rounding';
import type { Units } from '@/domain/profile/profile';
import type { Ingredient } from '@/domain/recipes/recipe';

import { foodWords, nameInUnit, tidyName } from './foodNames';
import { densityOf } from './knownFoods';
import { GRAMS_IN, isVolumeUnit, isWeightUnit, type Measure, measureOf, ML_IN, SPOONS_AND_CUPS } from './units';

export interface CookIngredient {
  name: string;
  /** Undefined for "to taste". */
  measure: Measure | undefined;
  /** Cups as grams or milliliters, for a metric cook who owns no measuring cups. */
  equivalent: Measure | undefined;
}

const CUP_FRACTIONS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];

/** How far a rounder measure may be from the true amount. */
const TOLERANCE = 0.07;

const isNear = (rounded: number, exact: number): boolean => Math.abs(rounded - exact) <= exact * TOLERANCE;
const inSteps = (amount: number, step: number): number => Math.max(step, roundToStep(amount, step));

function nearestFraction(amount: number): number {
  const part = amount % 1;
  const nearest = CUP_FRACTIONS.reduce((best, next) => (Math.abs(next - part) < Math.abs(best - part) ? next : best));
  return Math.floor(amount) + nearest;
}

function metricMeasure(amount: number, unit: string, thousand: string): Measure {
  const rounded = roundToPlaces(inSteps(amount, amount < 2 ? 0.1 : amount < 50 ? 1 : amount < 1000 ? 5 : 10), 1);
  return rounded < 1000 ? { amount: rounded, unit } : { amount: rounded / 1000, unit: thousand };
}

function weightMeasure(grams: number, units: Units): Measure {
  const ounces = grams / GRAMS_IN.oz;
  if (units === 'metric' || ounces < 0.4) return metricMeasure(grams, 'g', 'kg');
  const pounds = roundToStep(ounces / 16, 0.25);
  if (pounds >= 1 && isNear(pounds, ounces / 16)) return { amount: pounds, unit: 'lb' };
  return { amount: inSteps(ounces, ounces < 0.7 ? 0.125 : ounces < 4 ? 0.25 : 0.5), unit: 'oz' };
}

/** The largest of cup, tablespoon and teaspoon that measures it well. */
function spoonMeasure(ml: number): Measure {
  const [cups, tablespoons, teaspoons] = [ml / ML_IN.cup, ml / ML_IN.tbsp, ml / ML_IN.tsp];
  if (cups > 0.6 || isNear(nearestFraction(cups), cups)) return { amount: nearestFraction(cups), unit: 'cup' };
  const halves = roundToStep(tablespoons, 0.5);
  if (tablespoons > 2 || (halves >= 1 && isNear(halves, tablespoons))) return { amount: halves, unit: 'tbsp' };
  if (teaspoons < 0.09) return { amount: 1, unit: 'pinch' };
  return { amount: inSteps(teaspoons, teaspoons < 0.19 ? 0.125 : teaspoons < 3 ? 0.25 : 0.5), unit: 'tsp' };
}

function countedAmount(count: number, whole: boolean): number {
  if (whole || count >= 5) return inSteps(count, 1);
  if (count < 0.19) return 0.125;
  return count < 1 ? nearestFraction(count) : roundToStep(count, count < 2 ? 0.25 : 0.5);
}

function cupEquivalent(ml: number, name: string): Measure {
  const density = densityOf(foodWords(name));
  return density?.liquid === false ? metricMeasure(ml * density.gramsPerMl, 'g', 'kg') : metricMeasure(ml, 'ml', 'l');
}

/**
 * An ingredient as a cook measures it. `factor` is the servings wanted over the recipe's servings. Weights follow the
 * member's units; spoons and cups stay spoons and cups.
 */
export function scaleIngredient(ingredient: Ingredient, factor: number, units: Units): CookIngredient {
  const { amount, unit } = measureOf(ingredient.qty * factor, ingredient.unit);
  const name = nameInUnit(tidyName(ingredient.name), amount > 0 ? unit : '');
  const measured = (measure?: Measure, equivalent?: Measure): CookIngredient => ({ name, measure, equivalent });

  if (amount === 0) return measured();
  if (isWeightUnit(unit)) return measured(weightMeasure(amount * GRAMS_IN[unit], units));
  if (!isVolumeUnit(unit))
    return measured({ amount: countedAmount(amount, unit === 'pinch' || unit === 'dash'), unit });

  const ml = amount * ML_IN[unit];
  if (units === 'metric' && !SPOONS_AND_CUPS.includes(unit)) return measured(metricMeasure(ml, 'ml', 'l'));
  const measure = spoonMeasure(ml);
  return measured(measure, units === 'metric' && measure.unit === 'cup' ? cupEquivalent(ml, name) : undefined);
}
