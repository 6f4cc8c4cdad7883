import { writeRows } from '@/db/rows';
import { localDateOf, type LocalDate } from '@/domain/dates/localDate';
import { plannedLogId, type FoodLog } from '@/domain/diary/logRows';
import { multiplyNutrients } from '@/domain/nutrition/nutrients';
import type { PlannedMeal } from '@/domain/plans/planViews';
import type { Recipe } from '@/domain/recipes/recipe';
import type { RowChange } from '@/domain/sync/rowKinds';
import { newId } from '@/services/ids';

function recipeLog(date: LocalDate, recipe: Recipe, servings: number): FoodLog {
  const { id: recipe_id, title: name, meal_type } = recipe;
  const eaten = { date, eaten_at: Date.now(), meal_type, name, recipe_id, servings };
  return { ...multiplyNutrients(recipe, servings), ...eaten, source: 'plan', grams: null };
}

/** `share` is of the planned servings: 0.5 is "I ate half". Logging again replaces the entry. */
export function logPlannedMeal(date: LocalDate, { meal, recipe, servings }: PlannedMeal, share = 1): RowChange[] {
  const data = { ...recipeLog(date, recipe, servings * share), meal_type: meal };
  return writeRows([{ kind: 'food_log', id: plannedLogId(date, meal), data }]);
}

export function unlogPlannedMeal(date: LocalDate, { meal }: PlannedMeal): RowChange[] {
  return writeRows([{ kind: 'food_log', id: plannedLogId(date, meal), data: null }]);
}

/** For a recipe eaten today outside the plan. */
export function logRecipe(recipe: Recipe, servings: number): RowChange[] {
  return writeRows([{ kind: 'food_log', id: newId(), data: recipeLog(localDateOf(Date.now()), recipe, servings) }]);
}
