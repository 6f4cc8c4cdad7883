import { scaleIngredient } from '@/domain/ingredients/cookAmounts';
import type { Recipe } from '@/domain/recipes/recipe';
import { useUnits } from '@/hooks/profile';
import { formatIngredient, type IngredientWords } from '@/i18n/ingredientFormat';

export function useIngredientWords(recipe: Recipe, servings: number): IngredientWords[] {
  const units = useUnits();
  const factor = servings / recipe.servings;
  return recipe.ingredients.map((ingredient) => formatIngredient(scaleIngredient(ingredient, factor, units)));
}
