import { z } from 'zod';

import { instantSchema, localDateSchema, type LocalDate } from '@/domain/dates/localDate';
import { portionSchema } from '@/domain/lookup/lookupReply';
import { nutrientsSchema } from '@/domain/nutrition/nutrients';
import { weightKgSchema } from '@/domain/profile/profile';
import { catalogIdSchema, mealTypeSchema, type MealType } from '@/domain/recipes/recipe';

export const FOOD_NAME_LENGTH = 200;
export const GLASS_ML = 250;
export const WATER_ENTRY_ML = { min: 50, max: 2000, whole: true };

/** Keeps its own copy of name and nutrients, for the whole amount eaten. */
export const foodLogSchema = nutrientsSchema.extend({
  date: localDateSchema,
  eaten_at: instantSchema,
  meal_type: mealTypeSchema,
  source: z.enum(['plan', 'lookup', 'manual']),
  name: z.string().min(1).max(FOOD_NAME_LENGTH),
  /** Null where the weight is unknown, as for a recipe's serving. */
  grams: z.number().min(0).max(100_000).nullable(),
  /** The household measure that the amount is shown in. */
  portion: portionSchema.optional(),
  /** Nutrients with no figure, which count as 0. */
  unknown: z.array(nutrientsSchema.keyof()).max(10).optional(),
  /** Set when the food is one of the catalog's recipes. */
  recipe_id: catalogIdSchema.optional(),
  /** The amount, where the weight is unknown. */
  servings: z.number().positive().max(100).optional(),
});
export type FoodLog = z.infer<typeof foodLogSchema>;

/** A planned meal's log has a derived id, so that two taps or two devices write the same row. */
export function plannedLogId(date: LocalDate, meal: MealType): string {
  return `${date}:${meal}`;
}

/** One row a tap, never a counter. */
export const waterLogSchema = z.object({
  date: localDateSchema,
  at: instantSchema,
  ml: z.int().min(WATER_ENTRY_ML.min).max(WATER_ENTRY_ML.max),
});

/** The row's id is its date, so a new entry replaces the old one. */
export const weightLogSchema = z.object({ date: localDateSchema, kg: weightKgSchema });
export type WeightLog = z.infer<typeof weightLogSchema>;
