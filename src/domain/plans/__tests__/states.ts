import type { LocalDate } from '@/domain/dates/localDate';
import { plannedLogId } from '@/domain/diary/logRows';
import { nutrientsFrom, type Nutrients } from '@/domain/nutrition/nutrients';
import type { MealType, Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import { menuFor, NO_TASTES, type Tastes } from '../menu';
import { fillWeek } from '../planning';
import { withDays, type PlanState } from '../planState';
import type { PlannedMeal } from '../planViews';
import { isPlanned, mealOf, readDay, readWeek } from '../readDay';

export const MONDAY = '2027-01-04';
export const TUESDAY = '2027-01-05';
export const THURSDAY = '2027-01-07';

/** A member with nothing planned or eaten, on the first day of a week. */
export function freshState(recipes: readonly Recipe[], targets: Targets, tastes: Partial<Tastes> = {}): PlanState {
  return {
    today: MONDAY,
    hour: 7,
    firstWeekday: 1,
    targets,
    recipes: new Map(recipes.map((recipe) => [recipe.id, recipe])),
    menu: menuFor(recipes, { ...NO_TASTES, ...tastes }),
    cookLess: false,
    days: [],
    logs: [],
  };
}

export function withWeek(state: PlanState, seed = 'seed'): PlanState {
  return withDays(state, fillWeek(state, state.today, seed));
}

export function withCatalog(state: PlanState, recipes: readonly Recipe[], tastes: Partial<Tastes> = {}): PlanState {
  const fresh = freshState(recipes, state.targets, tastes);
  return { ...state, recipes: fresh.recipes, menu: fresh.menu };
}

export function withTastes(state: PlanState, tastes: Partial<Tastes>): PlanState {
  return withCatalog(state, [...state.recipes.values()], tastes);
}

export function plannedMeal(state: PlanState, date: LocalDate, meal: MealType): PlannedMeal {
  const view = mealOf(readDay(state, date), meal);
  if (!isPlanned(view)) throw new Error(`No ${meal} on ${date}.`);
  return view;
}

export function mealsOfWeek(state: PlanState): (PlannedMeal & { date: LocalDate })[] {
  return readWeek(state, state.today).flatMap(({ date, meals }) =>
    meals.filter(isPlanned).map((meal) => ({ ...meal, date })),
  );
}

export function afterEating(state: PlanState, date: LocalDate, meal: MealType): PlanState {
  const { recipe, servings, nutrients } = plannedMeal(state, date, meal);
  const log = {
    ...nutrients,
    date,
    eaten_at: 0,
    meal_type: meal,
    name: recipe.title,
    grams: null,
    recipe_id: recipe.id,
    servings,
  };
  return { ...state, logs: [...state.logs, { ...log, id: plannedLogId(date, meal), source: 'plan' }] };
}

export function afterOtherFood(state: PlanState, meal: MealType, food: Partial<Nutrients>): PlanState {
  const log = {
    ...nutrientsFrom((key) => food[key] ?? 0),
    date: state.today,
    eaten_at: 0,
    meal_type: meal,
    name: 'Other food',
    grams: null,
  };
  return { ...state, logs: [...state.logs, { ...log, id: `other-${state.logs.length}`, source: 'manual' }] };
}
