import { z } from 'zod';

import { localDateSchema } from '@/domain/dates/localDate';
import { NUTRIENT_KEYS } from '@/domain/nutrition/nutrients';
import { mealTypeSchema } from '@/domain/recipes/recipe';

import { typedLabelSchema } from './labelEntry';
import { pendingFoodSchema } from './pendingFood';

/** What the Add food screen holds before it is saved. */
export const foodDraftSchema = z.object({
  date: localDateSchema,
  meal: mealTypeSchema,
  text: z.string(),
  list: z.array(pendingFoodSchema),
  /** Null while the manual form is closed. */
  label: typedLabelSchema.nullable(),
});
export type FoodDraft = z.infer<typeof foodDraftSchema>;

export function holdsAnything({ text, list, label }: FoodDraft): boolean {
  const figures = label ? [label.name, ...NUTRIENT_KEYS.map((key) => label[key])] : [];
  return list.length > 0 || [text, ...figures].some((typed) => typed.trim() !== '');
}
