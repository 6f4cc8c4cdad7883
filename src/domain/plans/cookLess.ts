import { shiftDate, type LocalDate } from '@/domain/dates/localDate';
import type { MealType, Recipe } from '@/domain/recipes/recipe';

import type { Menu } from './menu';
import type { PlanDay } from './planRows';
import { mergeDays, withDays, type PlanState } from './planState';
import { isMovable, isPlanned, mealOf, readDay, readWeek } from './readDay';
import type { OpenMeal } from './search/searchRequest';
import { bringsCloser, settleWeek, type OpenDays } from './settleWeek';
import { dayWithout } from './writeDay';

const COOKED_AHEAD: readonly MealType[] = ['lunch', 'dinner'];
/** With fewer to choose from, breakfasts and snacks would have to come on two days running. */
const FEWEST_TO_REUSE = 3;

function isLeftover(state: PlanState, date: LocalDate, meal: MealType): boolean {
  const view = mealOf(readDay(state, date), meal);
  return isPlanned(view) && view.leftover;
}

/** A meal that was eaten and then disliked, or one that staff have withdrawn, is not served again. */
function isBarred(state: PlanState, date: LocalDate, meal: MealType): boolean {
  const view = mealOf(readDay(state, date), meal);
  return isPlanned(view) && !isMovable(view) && (view.withdrawn || state.menu.excludes(view.recipe));
}

/** For each day that will eat leftovers, which of its meals. The day before it is a cooking day. */
function leftoverMeals(state: PlanState, openDays: OpenDays): Map<LocalDate, MealType[]> {
  const leftovers = new Map<LocalDate, MealType[]>();
  for (const date of [...openDays.keys()].sort()) {
    const cookingDay = shiftDate(date, -1);
    const cooking = openDays.get(cookingDay);
    if (!cooking || leftovers.has(cookingDay)) continue;
    const isFresh = (meal: MealType): boolean =>
      cooking.some((open) => open.meal === meal && open.current?.stance !== 'keep') ||
      !isLeftover(state, cookingDay, meal);
    const meals = (openDays.get(date) ?? [])
      .filter(({ meal, current }) => current?.stance !== 'keep' || isLeftover(state, date, meal))
      .map(({ meal }) => meal)
      .filter((meal) => COOKED_AHEAD.includes(meal) && isFresh(meal) && !isBarred(state, cookingDay, meal));
    if (meals.length > 0) leftovers.set(date, meals);
  }
  return leftovers;
}

/** Breakfasts and snacks come from those already in the week, so that they add nothing to the shopping. */
function menuOfTheWeek(state: PlanState, date: LocalDate): Menu {
  const served = new Set(
    readWeek(state, date).flatMap((day) => day.meals.filter(isPlanned).map(({ recipe }) => recipe)),
  );
  const narrowed = (recipes: Recipe[]): Recipe[] => {
    const again = recipes.filter((recipe) => served.has(recipe));
    return again.length >= FEWEST_TO_REUSE ? again : recipes;
  };
  const { allowed } = state.menu;
  return {
    ...state.menu,
    allowed: { ...allowed, breakfast: narrowed(allowed.breakfast), snack: narrowed(allowed.snack) },
  };
}

function holdingLeftovers(
  state: PlanState,
  date: LocalDate,
  open: readonly OpenMeal[],
  meals: readonly MealType[] = [],
): OpenMeal[] {
  const cookingDay = readDay(state, shiftDate(date, -1));
  return open.map((openMeal) => {
    const { meal, current } = openMeal;
    const cooked = mealOf(cookingDay, meal);
    if (!meals.includes(meal) || !isPlanned(cooked)) return openMeal;
    return {
      meal,
      held: cooked.recipe,
      current: current?.stance === 'keep' && current.recipe === cooked.recipe ? current : undefined,
    };
  });
}

function markLeftovers(day: PlanDay, meals: readonly MealType[] = []): PlanDay {
  return {
    ...day,
    slots: day.slots.map((slot) => (meals.includes(slot.meal_type) ? { ...slot, leftover: true } : slot)),
  };
}

/**
 * Plans the cooking days first, each with recipes of its own, then the days after them around their lunch and dinner.
 * Fitting comes before cooking less: a day that leftovers would keep from fitting is planned without them.
 */
export function settleCookingLess(state: PlanState, openDays: OpenDays, seed: string): PlanDay[] {
  const leftovers = leftoverMeals(state, openDays);
  const [anyDate] = leftovers.keys();
  if (anyDate === undefined) return settleWeek(state, openDays, seed);
  const cookingDays = [...openDays].filter(([date]) => !leftovers.has(date));
  const leftoverDays = [...openDays].filter(([date]) => leftovers.has(date));

  const blanks = leftoverDays.map(([date, open]) => dayWithout(state, date, open));
  const cleared = withDays(state, blanks);
  const cooking = settleWeek(cleared, new Map(cookingDays), seed, 1);
  const cooked = withDays(cleared, cooking);

  const holding = new Map(
    leftoverDays.map(([date, open]) => [date, holdingLeftovers(cooked, date, open, leftovers.get(date))]),
  );
  const eating = settleWeek({ ...cooked, menu: menuOfTheWeek(cooked, anyDate) }, holding, seed).map((day) =>
    markLeftovers(day, leftovers.get(day.date)),
  );

  const planned = withDays(cooked, eating);
  const misfits = leftoverDays.filter(([date]) => readDay(planned, date).verdict.misses.length > 0);
  const afresh = settleWeek(planned, new Map(misfits), seed).filter((day) => bringsCloser(planned, day));
  return mergeDays([...cooking, ...eating], afresh);
}
