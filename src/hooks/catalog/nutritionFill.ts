import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { z } from 'zod';

import type { FieldProblem } from '@/domain/catalog/entries';
import { type RecipeValues, filledIngredients, nutrientsAsTyped } from '@/domain/catalog/entryForms';
import { entryInputSchemas, ingredientInputSchema } from '@/domain/catalog/entryInput';
import { lookupTextFor, nutritionOfOneServing } from '@/domain/catalog/recipeNutrition';
import { type LookupReply, lookupReplySchema } from '@/domain/lookup/lookupReply';
import { NUTRIENT_KEYS, type NutrientKey } from '@/domain/nutrition/nutrients';
import { t } from '@/i18n';
import { api } from '@/services/api';

import { failureMessage } from '../serverAction';
import { showNotice } from '../undo';

export type NutritionFill =
  | { state: 'idle' | 'busy' }
  | { state: 'incomplete'; problems: FieldProblem[] }
  | { state: 'failed'; message: string }
  | { state: 'answered'; reply: LookupReply; toTaste: string[] };

const amountsSchema = z.object({
  servings: entryInputSchemas.recipes.shape.servings,
  ingredients: z.array(ingredientInputSchema.pick({ name: true, qty: true, unit: true }).strip()),
});

export function useNutritionFill(): [NutritionFill, () => Promise<void>] {
  const { getValues, setValue } = useFormContext<RecipeValues>();
  const [fill, setFill] = useState<NutritionFill>({ state: 'idle' });

  function enter(figures: Record<NutrientKey, string>): void {
    for (const key of NUTRIENT_KEYS) setValue(key, figures[key]);
  }

  function take(reply: LookupReply, { servings, ingredients }: z.infer<typeof amountsSchema>): void {
    setFill({ state: 'answered', reply, toTaste: ingredients.filter(({ qty }) => qty === 0).map(({ name }) => name) });
    if (reply.items.length === 0) return;
    const before = { ...getValues() };
    enter(nutrientsAsTyped(nutritionOfOneServing(reply.items, servings)));
    if (NUTRIENT_KEYS.some((key) => before[key] !== '')) showNotice(t('catalog.fill.replaced'), () => enter(before));
  }

  async function fillIn(): Promise<void> {
    const { servings, ingredients } = getValues();
    const { data: amounts, error } = amountsSchema.safeParse({ servings, ingredients: filledIngredients(ingredients) });
    const text = lookupTextFor(amounts?.ingredients ?? []);
    const problems = error?.issues.map(({ path, message }) => ({ field: path.join('.'), message })) ?? [];
    if (!amounts || text === '') return setFill({ state: 'incomplete', problems });
    setFill({ state: 'busy' });
    await api
      .post('/nutrition/lookup', { text, as: 'recipe' })
      .then(({ data }) => take(lookupReplySchema.parse(data), amounts))
      .catch((error: unknown) => setFill({ state: 'failed', message: failureMessage(error) }));
  }

  return [fill, fillIn];
}
