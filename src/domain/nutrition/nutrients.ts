import { z } from 'zod';

const amount = z.number().min(0).max(100_000);

/** `carbs_g` always includes fiber, as on a US label. */
export const nutrientsSchema = z.object({
  kcal: amount,
  carbs_g: amount,
  protein_g: amount,
  fat_g: amount,
  sugar_g: amount,
  fiber_g: amount,
  cholesterol_mg: amount,
});
export type Nutrients = z.infer<typeof nutrientsSchema>;
export type NutrientKey = keyof Nutrients;

export const NUTRIENT_KEYS = nutrientsSchema.keyof().options;

export function nutrientsFrom(amountOf: (key: NutrientKey) => number): Nutrients {
  return Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, amountOf(key)])) as Nutrients;
}

export function multiplyNutrients(food: Nutrients, factor: number): Nutrients {
  return nutrientsFrom((key) => food[key] * factor);
}

export function totalNutrients(foods: readonly Nutrients[]): Nutrients {
  return nutrientsFrom((key) => foods.reduce((total, food) => total + food[key], 0));
}

/** Of one entry. A day's figure is the sum of its entries', since each stops at 0. */
export function netCarbs({ carbs_g, fiber_g }: Pick<Nutrients, 'carbs_g' | 'fiber_g'>): number {
  return Math.max(0, carbs_g - fiber_g);
}
