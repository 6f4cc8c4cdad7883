import type { Portion } from '@/domain/lookup/lookupReply';
import { NUTRIENT_KEYS, type NutrientKey, type Nutrients, nutrientsFrom } from '@/domain/nutrition/nutrients';

import type { FoodGroup } from './everydayRows';
import type { Sr28Food } from './sr28';

export interface Composition {
  per100g: Nutrients;
  /** Blank in the source, and counted as 0. */
  unknown: NutrientKey[];
}

export interface Food extends Composition {
  name: string;
  /** "other" for an SR28 row outside the everyday table. */
  group: FoodGroup | 'other';
  /** The first is the usual serving. */
  portions: Portion[];
  /** The portion that a bare number counts, as in "12 almonds". */
  counted?: string;
  /** The portion taken when the food goes on or in another, as in "coffee with milk". */
  added?: string;
  /** How many a plural without a number means, as in "eggs". */
  several?: number;
  /** The share of a can's weight that is left once it is drained. */
  drained?: number;
  uncooked?: Food;
  /** The food holds others, each up to this weight, as in "ham sandwich". */
  filling?: { grams: number; usual?: string };
}

export interface Part {
  food: Composition;
  grams: number;
}

/** A blank in a part under this share of a mix changes too little to be worth a warning. */
const MINOR_SHARE = 0.1;

export function compositionOf({ per100g }: Sr28Food): Composition {
  const isKnownZero = (key: NutrientKey): boolean => per100g.carbs_g === 0 && (key === 'sugar_g' || key === 'fiber_g');
  return {
    per100g: nutrientsFrom((key) => per100g[key] ?? 0),
    unknown: NUTRIENT_KEYS.filter((key) => per100g[key] === null && !isKnownZero(key)),
  };
}

export function weightOf(parts: readonly Part[]): number {
  return parts.reduce((total, part) => total + part.grams, 0);
}

export function mixOf(parts: readonly Part[]): Composition {
  const weight = weightOf(parts);
  const major = parts.filter(({ grams }) => grams >= weight * MINOR_SHARE);
  return {
    per100g: nutrientsFrom(
      (key) => parts.reduce((sum, { food, grams }) => sum + food.per100g[key] * grams, 0) / weight,
    ),
    unknown: NUTRIENT_KEYS.filter((key) => major.some(({ food }) => food.unknown.includes(key))),
  };
}

export function portionOf(food: Food, unit: string | undefined): Portion | undefined {
  return food.portions.find((portion) => portion.unit === unit);
}

export function isDrink({ group }: Food): boolean {
  return group === 'drinks' || group === 'alcohol';
}

export function capitalized(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}
