import { z } from 'zod';

import { localDateSchema } from '@/domain/dates/localDate';
import { foodCategorySchema } from '@/domain/recipes/recipe';

export const LONGEST_ITEM = 120;
export const LONGEST_FOOD_KEY = 200;

const measureSchema = z.object({ amount: z.number().min(0), unit: z.string().max(60) });

/** Something the member typed. It belongs to whichever week holds its date. */
const itemSchema = z.object({
  date: localDateSchema,
  /** As typed, for editing. */
  text: z.string().min(1).max(LONGEST_ITEM),
  name: z.string().min(1).max(LONGEST_ITEM),
  /** 0 where no amount was typed. */
  qty: z.number().min(0),
  unit: measureSchema.shape.unit,
  category: foodCategorySchema,
});
export type ShoppingItem = z.infer<typeof itemSchema> & { id: string };

/** The row's id is the item's. It is a row of its own, so a tick on one device and an edit on another both survive. */
const itemTickSchema = z.object({ date: localDateSchema });
export type ItemTick = z.infer<typeof itemTickSchema> & { id: string };

/**
 * What was bought of one food for one day's meals. Ticking a line writes one for each of its days, so the ticks hold
 * however the days are later grouped into weeks.
 */
const foodTickSchema = z.object({
  date: localDateSchema,
  food: z.string().min(1).max(LONGEST_FOOD_KEY),
  bought: z.array(measureSchema).max(100),
  bought_on: localDateSchema,
});
export type FoodTick = z.infer<typeof foodTickSchema> & { id: string };

export const shoppingRowSchemas = {
  shopping_item: itemSchema,
  shopping_item_tick: itemTickSchema,
  shopping_tick: foodTickSchema,
  /** "I always have this". The row's id is the food's key. */
  shopping_staple: z.object({ name: z.string().max(LONGEST_ITEM) }),
};
