import type { LocalDate, Weekday } from '@/domain/dates/localDate';
import type { FoodLog } from '@/domain/diary/logRows';
import { textOrder } from '@/domain/lists/textOrder';
import type { Recipe } from '@/domain/recipes/recipe';
import type { Targets } from '@/domain/targets/dailyTargets';

import type { Menu } from './menu';
import type { PlanDay } from './planRows';

/** All that the planner knows of one member. `days` and `logs` must cover the weeks asked about, and a day each side. */
export interface PlanState {
  today: LocalDate;
  /** From 0 to 23. */
  hour: number;
  firstWeekday: Weekday;
  targets: Targets;
  /** The whole catalog by id, withdrawn recipes included. */
  recipes: ReadonlyMap<string, Recipe>;
  menu: Menu;
  cookLess: boolean;
  days: readonly PlanDay[];
  logs: readonly (FoodLog & { id: string })[];
}

export function planOn(state: PlanState, date: LocalDate): PlanDay | undefined {
  return state.days.find((day) => day.date === date);
}

/** In order of date. Where both have a date, the newer day stands. */
export function mergeDays(older: readonly PlanDay[], newer: readonly PlanDay[]): PlanDay[] {
  const byDate = new Map([...older, ...newer].map((day) => [day.date, day]));
  return [...byDate.values()].sort((a, b) => textOrder(a.date, b.date));
}

export function withDays(state: PlanState, days: readonly PlanDay[]): PlanState {
  return { ...state, days: mergeDays(state.days, days) };
}

export function datesOf(days: readonly { date: LocalDate }[]): LocalDate[] {
  return days.map(({ date }) => date);
}
