import { knownUnit } from '@/domain/ingredients/units';
import { roundToPlaces } from '@/domain/numbers/rounding';
import { type Nutrients, nutrientsFrom, totalNutrients } from '@/domain/nutrition/nutrients';
import type { Ingredient } from '@/domain/recipes/recipe';

/** The text for the food lookup, an ingredient a line. What is added to taste is left out. "T" and "t" are spelled out, since the lookup ignores case. */
export function lookupTextFor(ingredients: readonly Pick<Ingredient, 'name' | 'qty' | 'unit'>[]): string {
  return ingredients
    .filter(({ qty }) => qty > 0)
    .map(({ qty, unit, name }) =>
      [roundToPlaces(qty, 2), unit.length === 1 ? (knownUnit(unit) ?? unit) : unit, name].filter(Boolean).join(' '),
    )
    .join('\n');
}

/** Rounded as on a label: grams to one decimal, calories and milligrams whole. */
export function nutritionOfOneServing(ingredients: readonly Nutrients[], servings: number): Nutrients {
  const total = totalNutrients(ingredients);
  return nutrientsFrom((key) => roundToPlaces(total[key] / servings, key.endsWith('_g') ? 1 : 0));
}
