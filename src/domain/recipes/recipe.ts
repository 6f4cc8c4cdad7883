import { z } from 'zod';

import { nutrientsSchema } from '@/domain/nutrition/nutrients';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const mealTypeSchema = z.enum(MEAL_TYPES);
export type MealType = z.infer<typeof mealTypeSchema>;

export const FOOD_CATEGORIES = ['produce', 'dairy', 'meat_fish', 'grains', 'pantry', 'other'] as const;
export const foodCategorySchema = z.enum(FOOD_CATEGORIES);
export type FoodCategory = z.infer<typeof foodCategorySchema>;

export const catalogIdSchema = z.string().regex(/^[\w-]{1,80}$/);

export const ingredientSchema = z.object({
  /** The food as bought ("red onion"); how to cut it belongs in the steps. */
  name: z.string().min(1).max(120),
  /** For the whole recipe, not for a serving. 0 means "to taste". */
  qty: z.number().min(0).max(100_000),
  /** Empty for things that are counted. */
  unit: z.string().max(30),
  category: foodCategorySchema,
  /** Empty where no tag applies. */
  tag: z.string().max(40),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

/** The nutrients are for one serving. */
export const recipeSchema = nutrientsSchema.extend({
  id: catalogIdSchema,
  title: z.string().min(1).max(160),
  meal_type: mealTypeSchema,
  servings: z.int().min(1).max(100),
  tags: z.array(z.string().max(40)).max(60),
  ingredients: z.array(ingredientSchema).max(60),
  steps: z.array(z.string().min(1).max(2000)).max(40),
  image_url: z.string().max(500).nullable(),
  author: z.string().max(120),
  /** Model-written for the demo, and shown as such. */
  sample: z.boolean(),
  published: z.boolean(),
  /** Deleted by staff: never planned again, but plans that hold it still open. */
  archived: z.boolean(),
});
export type Recipe = z.infer<typeof recipeSchema>;
