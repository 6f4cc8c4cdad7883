import pluralize from 'pluralize';

import { countCarbs } from '@/domain/diary/carbCount';
import { quantityOf, type EatenFood } from '@/domain/diary/eatenFood';
import { netCarbs, type Nutrients } from '@/domain/nutrition/nutrients';

import { t } from '.';
import { formatCalories, formatFraction, formatGrams, formatServings } from './format';

// "2 large" and "3 oz", but "2 large slices".
const NEVER_PLURAL =
  /\b(small|medium|large|jumbo|mini|regular|whole|each|oz|lb|ml|tsp|tbsp|tall|grande|venti)$|[^a-z ]/i;

/** "2 slices (56 g)", "180 g" or "1¼ servings". */
export function formatEatenAmount(food: EatenFood): string {
  const quantity = quantityOf(food);
  if (food.grams === null) return formatServings(quantity);
  const grams = food.grams < 1 ? t('diary.underAGram') : formatGrams(food.grams);
  if (!food.portion) return grams;
  const { unit } = food.portion;
  const measure = quantity > 1.001 && !NEVER_PLURAL.test(unit) ? pluralize(unit) : unit;
  return t(unit === 'each' ? 'diary.countedAmount' : 'diary.measuredAmount', {
    quantity: formatFraction(quantity),
    measure,
    grams,
  });
}

/** "43 g", or "at least 43 g" when some of the foods have no carb figure. */
export function formatNetCarbs(foods: readonly EatenFood[]): string {
  const amount = formatGrams(countCarbs(foods).net);
  return foods.some(({ unknown }) => unknown?.includes('carbs_g')) ? t('diary.atLeast', { amount }) : amount;
}

/** "95 calories, 21 g net carbs". */
export function formatFoodFigures(food: Nutrients & Pick<EatenFood, 'unknown'>): string {
  const key = food.unknown?.includes('carbs_g') ? 'diary.figuresWithoutCarbs' : 'diary.figures';
  return t(key, { calories: formatCalories(food.kcal), net: formatGrams(netCarbs(food)) });
}
