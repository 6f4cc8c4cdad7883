import { shiftDate, type LocalDate } from '@/domain/dates/localDate';
import type { MealType } from '@/domain/recipes/recipe';

import { distanceOf, goodShareOf, HAIR } from './dayLimits';
import type { PlanDay } from './planRows';
import { planOn, withDays, type PlanState } from './planState';
import type { DayView } from './planViews';
import { isMovable, isPlanned, readDay, readWeek, slotOf, totalsWithout } from './readDay';
import { searchDays } from './search/searchDays';
import type { OpenMeal, Portions } from './search/searchRequest';
import { dayWith, slotFor } from './writeDay';

export const MOST_USES_A_WEEK = 2;

/** The meals to settle, by date. All the dates are in one week. */
export type OpenDays = ReadonlyMap<LocalDate, OpenMeal[]>;

/** Around other food, the limits alone would shrink the meals that are left to almost nothing. */
export function leastKcalOf(state: PlanState, day: DayView, meal: MealType): number {
  return day.countsOtherFood ? goodShareOf(meal).min * state.targets.kcal : 0;
}

/** An empty meal weighs as much as missing a limit by all of it. */
function howFarOff({ verdict }: DayView): number {
  return distanceOf(verdict.misses) + verdict.emptyMeals.length;
}

export function bringsCloser(state: PlanState, day: PlanDay): boolean {
  return howFarOff(readDay(withDays(state, [day]), day.date)) < howFarOff(readDay(state, day.date)) - HAIR;
}

/** The meals of a day that the planner may change and has a recipe for. */
export function openMealsOf(state: PlanState, day: DayView, stance: 'keep' | 'replace'): OpenMeal[] {
  return day.meals
    .filter((view) => isMovable(view) && state.menu.allowed[view.meal].length > 0)
    .map((view) => ({
      meal: view.meal,
      current: isPlanned(view) ? { recipe: view.recipe, servings: view.servings, stance } : undefined,
      leastKcal: leastKcalOf(state, day, view.meal),
    }));
}

function portionsOf(day: DayView, apartFrom: readonly MealType[] = []): Portions {
  const meals = day.meals.filter(isPlanned).filter(({ meal }) => !apartFrom.includes(meal));
  return Object.fromEntries(meals.map(({ meal, recipe, servings }) => [meal, { recipe, servings }]));
}

/** Settles the open meals together, with an eye on the rest of their week. Gives the rows of the days it settled. */
export function settleWeek(state: PlanState, openDays: OpenDays, seed: string, mostUses = MOST_USES_A_WEEK): PlanDay[] {
  const [anyDate] = openDays.keys();
  if (anyDate === undefined) return [];
  const week = readWeek(state, anyDate);
  const found = searchDays({
    menu: state.menu,
    targets: state.targets,
    days: week.map((day) => {
      const open = openDays.get(day.date) ?? [];
      const meals = open.map(({ meal }) => meal);
      return { open, closed: portionsOf(day, meals), settled: totalsWithout(day, meals) };
    }),
    dayBefore: portionsOf(readDay(state, shiftDate(week[0].date, -1))),
    dayAfter: portionsOf(readDay(state, shiftDate(week[0].date, week.length))),
    mostUses,
    thrifty: state.cookLess,
    seed,
  });
  return week.flatMap(({ date }, index) => {
    const slots = (openDays.get(date) ?? []).flatMap(({ meal, current }) => {
      const portion = found[index][meal];
      const old = current?.stance === 'keep' ? slotOf(planOn(state, date), meal) : undefined;
      return portion ? [slotFor(meal, portion, old)] : [];
    });
    return slots.length > 0 ? [dayWith(state, date, slots)] : [];
  });
}
