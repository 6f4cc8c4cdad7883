import type { LocalDate } from '@/domain/dates/localDate';
import { multiplyNutrients, netCarbs, NUTRIENT_KEYS } from '@/domain/nutrition/nutrients';
import type { DayView, MealView } from '@/domain/plans/planViews';
import type { PrintedPage, PrintedSection } from '@/domain/printing/printedPage';
import type { Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import { t } from '.';
import { formatDate, formatGrams, formatNutrient, formatServings } from './format';
import type { IngredientWords } from './ingredientFormat';
import {
  formatCredit,
  formatDayTotals,
  formatShortfall,
  formatWeekRange,
  joinSentences,
  mealName,
} from './mealsFormat';

function mealLine(meal: MealView): string {
  const name = mealName(meal.meal);
  if (meal.kind === 'empty') return t('meals.print.line', { name, value: t('meals.empty.none') });
  const line = t('meals.week.line', { meal: name, title: meal.recipe.title, servings: formatServings(meal.servings) });
  if (meal.leftover) return t('meals.week.leftover', { line });
  if (meal.cookAhead === 0) return line;
  return `${line}. ${t('meals.note.cookAhead', { servings: formatServings(meal.cookAhead) })}`;
}

function daySection({ date, planned, meals, totals, verdict }: DayView, targets: Targets): PrintedSection {
  const heading = formatDate(date, 'long');
  if (!planned) return { heading, note: t('meals.empty.none'), lines: [] };
  const note = joinSentences([`${formatDayTotals(totals, targets).join(', ')}.`, formatShortfall(verdict)]);
  return { heading, note, lines: meals.map(mealLine) };
}

export function weekPage(start: LocalDate, days: readonly DayView[], targets: Targets): PrintedPage {
  return {
    title: t('meals.week.printTitle', { range: formatWeekRange(start) }),
    sections: days.map((day) => daySection(day, targets)),
  };
}

interface RecipeAmounts {
  /** The servings that are eaten. */
  portion: number;
  /** Says how many servings the ingredients make. */
  note: string;
  ingredients: readonly IngredientWords[];
}

export function recipePage(recipe: Recipe, { portion, note, ingredients }: RecipeAmounts): PrintedPage {
  const nutrients = multiplyNutrients(recipe, portion);
  const figures = [
    ...NUTRIENT_KEYS.map((key) => ({ name: t(`common.nutrient.${key}`), value: formatNutrient(key, nutrients[key]) })),
    { name: t('common.nutrient.netCarbs'), value: formatGrams(netCarbs(nutrients)) },
  ];
  return {
    title: recipe.title,
    note: formatCredit(recipe),
    sections: [
      { heading: t('meals.recipe.ingredients'), note, list: 'boxes', lines: ingredients.map(({ text }) => text) },
      { heading: t('meals.recipe.steps'), list: 'numbers', lines: recipe.steps },
      {
        heading: t('meals.recipe.nutritionFor', { servings: formatServings(portion) }),
        lines: figures.map((figure) => t('meals.print.line', figure)),
      },
    ],
  };
}
