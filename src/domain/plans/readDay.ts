import { datesFrom, DAYS_IN_WEEK, shiftDate, weekStartOf, type LocalDate } from '@/domain/dates/localDate';
import { plannedLogId } from '@/domain/diary/logRows';
import { roundToPlaces } from '@/domain/numbers/rounding';
import { multiplyNutrients, nutrientsFrom, totalNutrients, type Nutrients } from '@/domain/nutrition/nutrients';
import { MEAL_TYPES, type MealType } from '@/domain/recipes/recipe';

import { GOOD_DAY, judgeDay } from './dayLimits';
import { isOnOffer } from './menu';
import type { PlanDay, PlanSlot } from './planRows';
import { planOn, type PlanState } from './planState';
import type { DayView, EmptyMeal, MealView, PlannedMeal } from './planViews';

type Logs = PlanState['logs'];

/** The hour from which an unlogged meal is no longer to come. The snack is there for any time. */
const OVER_AT_HOUR: Record<MealType, number> = { breakfast: 11, lunch: 16, dinner: 22, snack: 24 };

/** What the meals of one day are read from. */
interface DayRows {
  date: LocalDate;
  plan: PlanDay | undefined;
  before: PlanDay | undefined;
  after: PlanDay | undefined;
  mealLogs: Logs;
  otherLogs: Logs;
}

export function slotOf(day: PlanDay | undefined, meal: MealType): PlanSlot | undefined {
  return day?.slots.find((slot) => slot.meal_type === meal);
}

export function isPlanned(meal: MealView): meal is PlannedMeal {
  return meal.kind === 'planned';
}

export function mealOf(day: DayView, meal: MealType): MealView {
  return day.meals[MEAL_TYPES.indexOf(meal)];
}

/** Whether the planner may touch it unasked. */
export function isMovable(meal: MealView): boolean {
  return meal.changeable && !(isPlanned(meal) && meal.pinned);
}

/** The meals that the planner may suggest changing. Advice about this morning's breakfast is of no use. */
export function movableAhead(day: DayView): MealView[] {
  return day.meals.filter((view) => isMovable(view) && day.mealsToCome.includes(view.meal));
}

function isLeftoverOf(slot: PlanSlot | undefined, cooked: PlanSlot | undefined): boolean {
  return !!slot?.leftover && cooked?.recipe_id === slot.recipe_id;
}

function whyEmpty(state: PlanState, meal: MealType, slot: PlanSlot | undefined): EmptyMeal['reason'] {
  if (slot) return 'recipe_gone';
  if (state.menu.allowed[meal].length > 0) return 'not_planned';
  const offered = [...state.recipes.values()].some((recipe) => recipe.meal_type === meal && isOnOffer(recipe));
  return offered ? 'all_excluded' : 'no_recipes';
}

/** A pizza logged as lunch was lunch; an apple logged as lunch was not. */
function tookItsPlace(state: PlanState, meal: MealType, otherLogs: Logs): boolean {
  const kcal = otherLogs.reduce((sum, log) => sum + (log.meal_type === meal ? log.kcal : 0), 0);
  return meal !== 'snack' && kcal >= state.targets.kcal * GOOD_DAY.mainMeal.min;
}

function readMeal(state: PlanState, rows: DayRows, meal: MealType, countsOtherFood: boolean): MealView {
  const slot = slotOf(rows.plan, meal);
  const log = rows.mealLogs.find(({ id }) => id === plannedLogId(rows.date, meal));
  // The log comes first: another device may have changed the slot since.
  const recipe = state.recipes.get(log?.recipe_id ?? slot?.recipe_id ?? '');
  const ateInstead = !log && countsOtherFood && tookItsPlace(state, meal, rows.otherLogs);
  const changeable = !log && !ateInstead && rows.date >= state.today;
  if (!recipe) return { kind: 'empty', meal, reason: whyEmpty(state, meal, slot), changeable };

  const servings = log?.servings ?? slot?.servings ?? 1;
  const next = slotOf(rows.after, meal);
  return {
    kind: 'planned',
    meal,
    recipe,
    servings,
    nutrients: log ? multiplyNutrients(log, 1) : multiplyNutrients(recipe, servings),
    eaten: !!log,
    ateInstead,
    pinned: !!slot?.pinned,
    leftover: isLeftoverOf(slot, slotOf(rows.before, meal)),
    cookAhead: next && isLeftoverOf(next, slot) ? next.servings : 0,
    withdrawn: !isOnOffer(recipe),
    changeable,
  };
}

function stillToEat(meals: readonly MealView[]): Nutrients[] {
  return meals.filter(isPlanned).flatMap(({ eaten, ateInstead, nutrients }) => (eaten || ateInstead ? [] : nutrients));
}

function judged(
  state: PlanState,
  rows: DayRows,
  countsOtherFood: boolean,
): Pick<DayView, 'meals' | 'totals' | 'verdict'> {
  const meals = MEAL_TYPES.map((meal) => readMeal(state, rows, meal, countsOtherFood));
  const eaten = countsOtherFood ? [...rows.mealLogs, ...rows.otherLogs] : rows.mealLogs;
  const totals = totalNutrients([...eaten, ...stillToEat(meals)]);
  const served = meals
    .filter((view) => isPlanned(view) || (!view.changeable && rows.date >= state.today))
    .map(({ meal }) => meal);
  return { meals, totals, verdict: judgeDay(totals, served, state.targets) };
}

export function readDay(state: PlanState, date: LocalDate): DayView {
  const mealIds = MEAL_TYPES.map((meal) => plannedLogId(date, meal));
  const logs = state.logs.filter((log) => log.date === date);
  const rows: DayRows = {
    date,
    plan: planOn(state, date),
    before: planOn(state, shiftDate(date, -1)),
    after: planOn(state, shiftDate(date, 1)),
    mealLogs: logs.filter(({ id }) => mealIds.includes(id)),
    otherLogs: logs.filter(({ id }) => !mealIds.includes(id)),
  };
  const countsOtherFood = !!rows.plan?.counts_other_food;
  const hasOtherFood = rows.otherLogs.length > 0;
  const atePart = rows.mealLogs.some(({ servings, meal_type }) => servings !== slotOf(rows.plan, meal_type)?.servings);
  const shown = judged(state, rows, countsOtherFood);
  const asEaten = hasOtherFood && !countsOtherFood ? judged(state, rows, true) : shown;
  const leftThePlan = date === state.today && !!rows.plan && (hasOtherFood || countsOtherFood || atePart);
  const toCome = asEaten.meals.filter(
    ({ meal, changeable }) => changeable && (date > state.today || state.hour < OVER_AT_HOUR[meal]),
  );
  return {
    date,
    past: date < state.today,
    planned: !!rows.plan,
    ...shown,
    stillToEat: stillToEat(asEaten.meals),
    mealsToCome: toCome.map(({ meal }) => meal),
    otherFood: hasOtherFood ? totalNutrients(rows.otherLogs) : undefined,
    countsOtherFood,
    canFitRest: leftThePlan && asEaten.verdict.misses.length > 0 && toCome.some(isMovable),
  };
}

export function weekDatesOf(state: PlanState, date: LocalDate): LocalDate[] {
  return datesFrom(weekStartOf(date, state.firstWeekday), DAYS_IN_WEEK);
}

export function readWeek(state: PlanState, date: LocalDate): DayView[] {
  return weekDatesOf(state, date).map((day) => readDay(state, day));
}

/** The day's totals apart from some of its uneaten meals. */
export function totalsWithout(day: DayView, meals: readonly MealType[]): Nutrients {
  const left = totalNutrients(
    day.meals
      .filter(isPlanned)
      .filter(({ meal }) => meals.includes(meal))
      .map((meal) => meal.nutrients),
  );
  return nutrientsFrom((key) => Math.max(0, roundToPlaces(day.totals[key] - left[key], 9)));
}

export function nextMealOf(day: DayView): PlannedMeal | undefined {
  return day.meals.filter(isPlanned).find(({ meal }) => day.mealsToCome.includes(meal));
}

/** Then the day's totals and verdict say nothing of how the day really went. */
export function leavesOutOtherFood(day: DayView): boolean {
  return day.otherFood !== undefined && !day.countsOtherFood;
}
