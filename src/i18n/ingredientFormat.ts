import { scaleIngredient, type CookIngredient } from '@/domain/ingredients/cookAmounts';
import { nameForCount } from '@/domain/ingredients/foodNames';
import { isVolumeUnit, isWeightUnit, type Measure, SIZES } from '@/domain/ingredients/units';
import type { Units } from '@/domain/profile/profile';
import type { Recipe } from '@/domain/recipes/recipe';

import { t } from '.';
import { formatFraction, formatNumber } from './format';

const DECIMAL_UNITS: readonly string[] = ['mg', 'g', 'kg', 'ml', 'cl', 'dl', 'l'];

const countsTheFood = ({ unit }: Measure): boolean => unit === '' || SIZES.includes(unit);

/** "400 g", "1½ cups", "2 cans" or "3". */
export function formatMeasure(measure: Measure): string {
  const { amount, unit } = measure;
  const figure = DECIMAL_UNITS.includes(unit) ? formatNumber(amount, 3) : formatFraction(amount);
  if (isWeightUnit(unit) || isVolumeUnit(unit)) {
    return t(`shopping.unit.${unit}`, { count: Math.ceil(amount), amount: figure });
  }
  return `${figure} ${countsTheFood(measure) ? unit : nameForCount(unit, amount)}`.trim();
}

export interface IngredientWords {
  /** "3 cups", "3" or "to taste". */
  amount: string;
  /** "rice", or "pears" after a count. */
  name: string;
  /** "about 555 g", beside cups for a metric member. */
  equivalent: string | undefined;
  /** "3 cups rice", "3 pears" or "salt, to taste". */
  text: string;
}

export function formatIngredient({ name: written, measure, equivalent }: CookIngredient): IngredientWords {
  const amount = measure ? formatMeasure(measure) : t('shopping.ingredient.toTaste');
  const name = measure && countsTheFood(measure) ? nameForCount(written, measure.amount) : written;
  return {
    amount,
    name,
    equivalent: equivalent && t('shopping.ingredient.about', { amount: formatMeasure(equivalent) }),
    text: t(measure ? 'shopping.ingredient.measured' : 'shopping.ingredient.unmeasured', { amount, name }),
  };
}

export function formatIngredients(recipe: Recipe, servings: number, units: Units): IngredientWords[] {
  const factor = servings / recipe.servings;
  return recipe.ingredients.map((ingredient) => formatIngredient(scaleIngredient(ingredient, factor, units)));
}
