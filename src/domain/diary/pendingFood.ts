import { z } from 'zod';

import { foodAmountSchema, portionSchema, type FoodAmount, type LookupItem } from '@/domain/lookup/lookupReply';

import { foodFromLookup, isOverLimit, type EatenFood } from './eatenFood';
import { foodLogSchema } from './logRows';

// With the lookup's figures, which have no upper bounds: "900 eggs" waits here to be corrected.
const unsavedFoodSchema = foodLogSchema.omit({ date: true, eaten_at: true, meal_type: true }).extend({
  ...foodAmountSchema.omit({ quantity: true, portion: true, portions: true, unknown: true }).shape,
  grams: z.number().nullable(),
});

/** A food on the Add food screen, between being found and being saved. */
export const pendingFoodSchema = z.object({
  key: z.string(),
  food: unsavedFoodSchema,
  portions: z.array(portionSchema),
  /** Everything that the member's words could have meant, the chosen food too. */
  candidates: z.array(foodAmountSchema),
  assumed: z.boolean(),
  doubtful: z.boolean(),
  /** False while its typed amount can't be read. */
  readable: z.boolean(),
});
export type PendingFood = z.infer<typeof pendingFoodSchema>;

export function pendingFromLookup(key: string, item: LookupItem): PendingFood {
  const { portions, assumed, doubtful } = item;
  return {
    key,
    food: foodFromLookup(item),
    portions,
    candidates: [item, ...item.alternatives],
    assumed,
    doubtful,
    readable: true,
  };
}

export function pendingAsTyped(key: string, food: EatenFood): PendingFood {
  return { key, food, portions: [], candidates: [], assumed: false, doubtful: false, readable: true };
}

export function replacedBy(pending: PendingFood, other: FoodAmount): PendingFood {
  return { ...pending, food: foodFromLookup(other), portions: other.portions, readable: true };
}

/** Doubt ends once the amount is cut to a fraction of what was first read, as when 900 eggs become 2. */
export function withAmount(pending: PendingFood, food: EatenFood, readable: boolean): PendingFood {
  const doubtful = pending.doubtful && (food.grams ?? 0) * 10 > pending.candidates[0].grams;
  return { ...pending, food, readable, doubtful, assumed: false };
}

export function needsChecking({ food, doubtful, readable }: PendingFood): boolean {
  return doubtful || !readable || isOverLimit(food);
}
