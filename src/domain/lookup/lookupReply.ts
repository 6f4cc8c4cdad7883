import { z } from 'zod';

import { NUTRIENT_KEYS, type NutrientKey, nutrientsSchema } from '@/domain/nutrition/nutrients';

export const LOOKUP_TEXT_LIMIT = 4000;

export const lookupRequestSchema = z.object({
  text: z.string().max(LOOKUP_TEXT_LIMIT, `The text is over ${LOOKUP_TEXT_LIMIT} characters. Send it in parts.`),
  /** A recipe's rice, pasta and pulses are dry and its meat raw. Left out, the text itself decides. */
  as: z.enum(['diary', 'recipe']).optional(),
});

/** A household measure of one food: `unit` is singular ("slice", "medium", "cup") and `grams` is for one of it. */
export const portionSchema = z.object({ unit: z.string().max(80), grams: z.number().positive() });
export type Portion = z.infer<typeof portionSchema>;

// Without a log's upper bounds: "900 eggs" is answered, as doubtful.
const figures = Object.fromEntries(NUTRIENT_KEYS.map((key) => [key, z.number().min(0)]));

/** A food and an amount of it. The nutrients are for that amount. */
export const foodAmountSchema = z.object({
  ...(figures as Record<NutrientKey, z.ZodNumber>),
  name: z.string(),
  grams: z.number(),
  /** How many of `portion`; equal to `grams` when that is null. */
  quantity: z.number(),
  portion: portionSchema.nullable(),
  /** Every household measure known for the food. */
  portions: z.array(portionSchema),
  /** Nutrients that the source leaves blank. They count as 0 in the figures. */
  unknown: z.array(nutrientsSchema.keyof()),
});
export type FoodAmount = z.infer<typeof foodAmountSchema>;

export const lookupItemSchema = foodAmountSchema.extend({
  /** The member's words that gave this item. */
  text: z.string(),
  /** No amount was given, so a usual serving was taken. */
  assumed: z.boolean(),
  /** More than anyone eats at once: ask before saving it. */
  doubtful: z.boolean(),
  alternatives: z.array(foodAmountSchema),
});
export type LookupItem = z.infer<typeof lookupItemSchema>;

export const lookupReplySchema = z.object({ items: z.array(lookupItemSchema), unmatched: z.array(z.string()) });
export type LookupReply = z.infer<typeof lookupReplySchema>;
