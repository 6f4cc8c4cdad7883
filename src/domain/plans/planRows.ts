import { z } from 'zod';

import { localDateSchema, weekdaySchema } from '@/domain/dates/localDate';
import { catalogIdSchema, MEAL_TYPES, mealTypeSchema } from '@/domain/recipes/recipe';

export const SERVINGS = { min: 0.5, max: 4, step: 0.25 };

export const planSlotSchema = z.object({
  meal_type: mealTypeSchema,
  recipe_id: catalogIdSchema,
  servings: z.number().min(SERVINGS.min).max(SERVINGS.max).multipleOf(SERVINGS.step),
  /** "Keep this meal": planning again leaves it alone. */
  pinned: z.boolean().optional(),
  /** Cooked the day before. It holds only while that day has the same recipe for this meal. */
  leftover: z.boolean().optional(),
});
export type PlanSlot = z.infer<typeof planSlotSchema>;

/** The row's id is its date. A meal type with no allowed recipe has no slot. */
export const planDaySchema = z.object({
  date: localDateSchema,
  slots: z.array(planSlotSchema).max(MEAL_TYPES.length),
  /** Set by "Fit the rest of today": food logged off the plan counts toward this day's limits. */
  counts_other_food: z.boolean().optional(),
});
export type PlanDay = z.infer<typeof planDaySchema>;

/** The row's id is the recipe's. */
export const recipeMarkSchema = z.object({ mark: z.enum(['favorite', 'disliked']) });

/** The row's id is "cook_less". */
export const cookLessSchema = z.object({ on: z.boolean() });

/** The row's id is "week_start". Without it, the week starts as the phone's locale says. */
export const weekStartSchema = z.object({ weekday: weekdaySchema });
