import { weekStartOf, type LocalDate } from '@/domain/dates/localDate';

import { settleCookingLess } from './cookLess';
import { distanceOf, HAIR } from './dayLimits';
import type { PlanDay } from './planRows';
import { mergeDays, planOn, withDays, type PlanState } from './planState';
import type { DayView } from './planViews';
import { isPlanned, readDay, weekDatesOf } from './readDay';
import type { OpenMeal } from './search/searchRequest';
import { openMealsOf, settleWeek } from './settleWeek';
import { dayWith } from './writeDay';

// Each function here gives the rows to write. None changes a past day, or an eaten meal.

type OpenMealsOf = (state: PlanState, day: DayView) => OpenMeal[];

const anyOther: OpenMealsOf = (state, day) => openMealsOf(state, day, 'replace');
const asFewAsPossible: OpenMealsOf = (state, day) => openMealsOf(state, day, 'keep');
const onlyServings: OpenMealsOf = (state, day) =>
  asFewAsPossible(state, day).map((open) => ({ ...open, held: open.current?.recipe }));

function settle(state: PlanState, dates: readonly LocalDate[], changing: OpenMealsOf, seed: string): PlanDay[] {
  const weekOf = (date: LocalDate): LocalDate => weekStartOf(date, state.firstWeekday);
  const settled: PlanDay[] = [];
  for (const start of new Set(dates.map(weekOf).sort())) {
    const soFar = withDays(state, settled);
    const openDays = dates
      .filter((date) => weekOf(date) === start)
      .map((date) => [date, changing(soFar, readDay(soFar, date))] as const)
      .filter(([, open]) => open.length > 0);
    settled.push(...(state.cookLess ? settleCookingLess : settleWeek)(soFar, new Map(openDays), `${seed}:${start}`));
  }
  return mergeDays(settled, []);
}

/** Fills empty meals and moves servings. Only on a day where that isn't enough do other recipes give way. */
function repair(state: PlanState, dates: readonly LocalDate[], seed: string): PlanDay[] {
  const resized = settle(state, dates, onlyServings, seed);
  const after = withDays(state, resized);
  const fitting = resized.filter(({ date }) => readDay(after, date).verdict.misses.length === 0);
  const others = dates.filter((date) => !fitting.some((day) => day.date === date));
  return mergeDays(fitting, settle(withDays(state, fitting), others, asFewAsPossible, seed));
}

/** New meals for these days, other than the present ones where the limits allow. Pinned meals stay. */
export function planAfresh(state: PlanState, dates: readonly LocalDate[], seed: string): PlanDay[] {
  return settle(state, dates, anyOther, seed);
}

export function fillWeek(state: PlanState, date: LocalDate, seed: string): PlanDay[] {
  const unplanned = weekDatesOf(state, date).filter((day) => day >= state.today && !planOn(state, day));
  return planAfresh(state, unplanned, seed);
}

export function plannedFromToday(state: PlanState): DayView[] {
  const dates = state.days.map(({ date }) => date).filter((date) => date >= state.today);
  return dates.sort().map((date) => readDay(state, date));
}

/** An empty meal weighs as much as missing a limit by all of it. */
function howFarOff({ verdict }: DayView): number {
  return distanceOf(verdict.misses) + verdict.emptyMeals.length;
}

/** Never an excluded food: here even a pin gives way. The rest of each day stays as far as it can. */
export function replaceExcluded(state: PlanState, seed: string): PlanDay[] {
  const cleared = plannedFromToday(state).flatMap(({ date, meals }) => {
    const excluded = meals
      .filter(isPlanned)
      .filter(({ recipe, changeable }) => changeable && state.menu.excludes(recipe));
    return excluded.length > 0
      ? [
          dayWith(
            state,
            date,
            [],
            excluded.map(({ meal }) => meal),
          ),
        ]
      : [];
  });
  return mergeDays(
    cleared,
    repair(
      withDays(state, cleared),
      cleared.map(({ date }) => date),
      seed,
    ),
  );
}

/** Changes as little as it can of the days that don't fit, and only where that brings them closer. */
export function mendMisfits(state: PlanState, seed: string): PlanDay[] {
  const misfits = plannedFromToday(state).filter(({ verdict }) => !verdict.fits);
  const mended = repair(
    state,
    misfits.map(({ date }) => date),
    seed,
  );
  const after = withDays(state, mended);
  return mended.filter(({ date }) => howFarOff(readDay(after, date)) < howFarOff(readDay(state, date)) - HAIR);
}
