import type { FoodAmount, Portion } from '@/domain/lookup/lookupReply';
import type { NumberRange } from '@/domain/numbers/typedNumber';
import { multiplyNutrients } from '@/domain/nutrition/nutrients';
import type { MealType } from '@/domain/recipes/recipe';

import { FOOD_NAME_LENGTH, type FoodLog } from './logRows';

/** An amount of a food, before it has a day and a meal. */
export type EatenFood = Omit<FoodLog, 'date' | 'eaten_at' | 'meal_type'>;

/** The most that one entry may hold: several days' food. */
export const ENTRY_LIMIT = { kcal: 10_000, grams: 10_000, servings: 100 };

export function foodFromLookup(found: FoodAmount): EatenFood {
  const { name, grams, portion, unknown } = found;
  return {
    ...multiplyNutrients(found, 1),
    source: 'lookup',
    name: name.slice(0, FOOD_NAME_LENGTH),
    grams,
    portion: portion ?? undefined,
    unknown,
  };
}

/** In the food's own measure: its portion, grams or servings. */
export function quantityOf({ grams, portion, servings }: EatenFood): number {
  return grams === null ? (servings ?? 1) : grams / (portion?.grams ?? 1);
}

export function withQuantity<Food extends EatenFood>(food: Food, quantity: number): Food {
  const factor = quantity / (quantityOf(food) || Infinity);
  const amount = food.grams === null ? { servings: quantity } : { grams: quantity * (food.portion?.grams ?? 1) };
  return { ...food, ...multiplyNutrients(food, factor), ...amount };
}

/** One of another household measure, or the same weight in grams. */
export function inMeasure<Food extends EatenFood>(food: Food, portion: Portion | undefined): Food {
  return withQuantity({ ...food, portion }, portion ? 1 : Math.max(1, Math.round(food.grams ?? 0)));
}

const inGrams = (food: EatenFood): boolean => food.grams !== null && !food.portion;

export function quantityRange(food: EatenFood): NumberRange {
  const one = withQuantity(food, 1);
  const byAmount = one.grams === null ? ENTRY_LIMIT.servings : ENTRY_LIMIT.grams / one.grams;
  const max = Math.max(1, Math.floor(Math.min(byAmount, ENTRY_LIMIT.kcal / one.kcal)));
  return inGrams(food) ? { min: 1, max, whole: true } : { min: 0.1, max };
}

export function isOverLimit(food: EatenFood): boolean {
  return quantityOf(food) > quantityRange(food).max;
}

/** The next round amount, or undefined at the end of the range. Steps grow with the amount. */
export function steppedQuantity(food: EatenFood, direction: 1 | -1): number | undefined {
  const from = quantityOf(food) + direction * 1e-6;
  const [fine, middle, coarse] = inGrams(food) ? [5, 10, 25] : [0.25, 0.5, 1];
  const [small, large] = inGrams(food) ? [50, 200] : [food.grams === null ? 4 : 1, food.grams === null ? 4 : 2];
  const step = from < small ? fine : from < large ? middle : coarse;
  const next = (direction > 0 ? Math.ceil(from / step) : Math.floor(from / step)) * step;
  const { min, max } = quantityRange(food);
  if (direction < 0 && next > max) return max;
  return next >= min && next <= max ? next : undefined;
}

/** The meal that food eaten at this hour most likely belongs to. */
export function mealAtHour(hour: number): MealType {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  return hour >= 17 && hour < 21 ? 'dinner' : 'snack';
}
