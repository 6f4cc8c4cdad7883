import { weekStartOf, type LocalDate } from '@/domain/dates/localDate';

import { settleCookingLess } from './cookLess';

import type { PlanDay } from './planRows';
import { datesOf, mergeDays, planOn, withDays, type PlanState } from './planState';
import type { DayView } from './planViews';
import { isPlanned, readDay, weekDatesOf } from './readDay';
import type { OpenMeal } from './search/searchRequest';
import { bringsCloser, openMealsOf, settleWeek } from './settleWeek';
import { dayWithout } from './writeDay';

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
  return settled;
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
  return state.days.filter(({ date }) => date >= state.today).map(({ date }) => readDay(state, date));
}

/** Never an excluded food: here even a pin gives way. The rest of each day stays as far as it can. */
export function replaceExcluded(state: PlanState, seed: string): PlanDay[] {
  const cleared = plannedFromToday(state).flatMap(({ date, meals }) => {
    const excluded = meals.filter((meal) => isPlanned(meal) && meal.changeable && state.menu.excludes(meal.recipe));
    return excluded.length > 0 ? [dayWithout(state, date, excluded)] : [];
  });
  return mergeDays(cleared, repair(withDays(state, cleared), datesOf(cleared), seed));
}

/** Changes as little as it can of the days that don't fit. A day that the member fitted around other food is theirs. */
export function mendMisfits(state: PlanState, seed: string): PlanDay[] {
  const misfits = plannedFromToday(state).filter(({ verdict, countsOtherFood }) => !verdict.fits && !countsOtherFood);
  return repair(state, datesOf(misfits), seed).filter((day) => bringsCloser(state, day));
}
