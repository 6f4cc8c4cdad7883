import { DABS, GRAMS_IN, inBaseUnit, ML_IN, SIZES, sumMeasures, type Measure } from '@/domain/ingredients/units';
import { roundToPlaces } from '@/domain/numbers/rounding';
import type { Units } from '@/domain/profile/profile';

import type { FoodNeed } from './foodNeeds';

type Food = Pick<FoodNeed, 'category' | 'density' | 'spooned'>;

/** Recipes hold thirds as decimals, and three times 0.6667 onion must not buy a third onion. */
export const DECIMAL_SLACK = 5e-4;
const FLOAT_SLACK = 1e-9;

/** Up to here, spoons say better than grams whether the jar at home will do. */
const FEW_SPOONS_ML = 4.01 * ML_IN.tbsp;

function upTo(amount: number, step: number, slack = FLOAT_SLACK): number {
  return roundToPlaces(Math.max(1, Math.ceil((amount / step) * (1 - slack))) * step, 3);
}

function inShopUnit(measure: Measure, { density, category }: Food): Measure {
  const { amount, unit } = inBaseUnit(measure);
  if (SIZES.includes(unit)) return { amount, unit: '' };
  if (!density || (unit !== 'g' && unit !== 'ml')) return { amount, unit };
  if (density.liquid) return { amount: unit === 'ml' ? amount : amount / density.gramsPerMl, unit: 'ml' };
  const grams = unit === 'g' ? amount : amount * density.gramsPerMl;
  // "Basil" in the pantry is the dried kind.
  const whole = category === 'produce' ? density.whole : undefined;
  return whole ? { amount: grams / whole.grams, unit: whole.unit } : { amount: grams, unit: 'g' };
}

/** Adds up whatever can be added, unrounded, in the units that the food is sold in. Pinches are left out. */
export function pooled(measures: readonly Measure[], food: Food): Measure[] {
  return sumMeasures(measures.filter(({ unit }) => !DABS.includes(unit)).map((measure) => inShopUnit(measure, food)));
}

function metricUp(amount: number, unit: string, thousand: string): Measure {
  const rounded = upTo(amount, amount <= 100 ? 5 : amount <= 1000 ? 10 : 50);
  return rounded < 1000 ? { amount: rounded, unit } : { amount: rounded / 1000, unit: thousand };
}

function weightUp(grams: number, units: Units): Measure {
  if (units === 'metric') return metricUp(grams, 'g', 'kg');
  const ounces = upTo(grams / GRAMS_IN.oz, 1);
  return ounces < 16 ? { amount: ounces, unit: 'oz' } : { amount: upTo(ounces / 16, 0.25), unit: 'lb' };
}

function spoonsUp(ml: number): Measure {
  const teaspoons = upTo(ml / ML_IN.tsp, ml < ML_IN.tsp ? 0.25 : 0.5, DECIMAL_SLACK);
  if (teaspoons < 3) return { amount: teaspoons, unit: 'tsp' };
  const tablespoons = upTo(ml / ML_IN.tbsp, ml < FEW_SPOONS_ML ? 0.5 : 1, DECIMAL_SLACK);
  if (tablespoons < 8) return { amount: tablespoons, unit: 'tbsp' };
  return { amount: upTo(ml / ML_IN.cup, ml < 2 * ML_IN.cup ? 0.25 : 0.5, DECIMAL_SLACK), unit: 'cup' };
}

function roundedUp({ amount, unit }: Measure, { category, density, spooned }: Food, units: Units): Measure {
  if (unit === 'g') {
    const ml = category === 'pantry' && spooned && density ? amount / density.gramsPerMl : Infinity;
    return ml <= FEW_SPOONS_ML ? spoonsUp(ml) : weightUp(amount, units);
  }
  if (unit !== 'ml') return { amount: upTo(amount, 1, DECIMAL_SLACK), unit };
  // Cups of a food that we don't know may well be leaves, which nobody buys in milliliters.
  const keepsSpoons = units === 'imperial' || (spooned && (!density || amount <= FEW_SPOONS_ML));
  return keepsSpoons ? spoonsUp(amount) : metricUp(amount, 'ml', 'l');
}

/** What to take from the shelf: never less than is needed. Empty where only a pinch is. */
export function buyAmount(measures: readonly Measure[], food: Food, units: Units): Measure[] {
  return pooled(measures, food).map((measure) => roundedUp(measure, food, units));
}

/** A sum from `exactAmount`, in the unit that the member would measure it in. */
export function inMembersUnit({ amount, unit }: Measure, { spooned }: Food, units: Units): Measure {
  if (unit === 'g' && units === 'imperial') return { amount: amount / GRAMS_IN.oz, unit: 'oz' };
  if (unit !== 'ml' || (units === 'metric' && !spooned)) return { amount, unit };
  const spoon = amount >= ML_IN.cup / 2 ? 'cup' : amount >= ML_IN.tbsp ? 'tbsp' : 'tsp';
  return { amount: amount / ML_IN[spoon], unit: spoon };
}
