import { readRow, readRows, readRowsBetween } from '@/db/rows';
import { DAYS_IN_WEEK, shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { menuFor, type Menu, type Tastes } from '@/domain/plans/menu';
import type { PlanState } from '@/domain/plans/planState';
import type { Profile } from '@/domain/profile/profile';
import type { Recipe } from '@/domain/recipes/recipe';
import type { RowData, Saved } from '@/domain/sync/rowKinds';
import { useRecipes } from '@/hooks/catalogData';
import { readTargets, useProfile, useTargets } from '@/hooks/profile';
import { useRow, useRows, useRowsBetween } from '@/hooks/rows';
import { useHour, useToday } from '@/hooks/today';
import { recipeCatalog } from '@/stores/catalog';
import { readClock } from '@/stores/clock';

import { readFirstWeekday, useFirstWeekday, useWeekStart } from './weekStart';

export type RecipeMark = RowData<'recipe_mark'>['mark'];

export const LAST_DATE = '9999-12-31';

export function tastesOf(profile: Profile, marks: readonly Saved<'recipe_mark'>[]): Tastes {
  const marked = (wanted: RecipeMark): string[] => marks.filter(({ mark }) => mark === wanted).map(({ id }) => id);
  return {
    disliked_tags: profile.disliked_tags,
    disliked_foods: profile.disliked_foods,
    diet_flags: profile.diet_flags,
    disliked_recipes: marked('disliked'),
    favorite_recipes: marked('favorite'),
  };
}

// Every meal card asks for the menu, and making it reads each ingredient of the catalog.
const menus = new WeakMap<readonly Recipe[], { tastes: string; menu: Menu }>();

export function sharedMenu(recipes: readonly Recipe[], tastes: Tastes): Menu {
  const key = JSON.stringify(tastes);
  const known = menus.get(recipes);
  if (known?.tastes === key) return known.menu;
  const menu = menuFor(recipes, tastes);
  menus.set(recipes, { tastes: key, menu });
  return menu;
}

export function useTastes(): Tastes {
  return tastesOf(useProfile(), useRows('recipe_mark'));
}

export function useCookLess(): boolean {
  return useRow('cook_less', 'cook_less')?.on ?? false;
}

/** For rendering: the week that holds `date`, and a day each side. */
export function usePlanState(date: LocalDate): PlanState {
  const start = useWeekStart(date);
  const [first, last] = [shiftDate(start, -1), shiftDate(start, DAYS_IN_WEEK)];
  const { items, byId } = useRecipes();
  return {
    today: useToday(),
    hour: useHour(),
    firstWeekday: useFirstWeekday(),
    targets: useTargets(),
    recipes: byId,
    menu: sharedMenu(items, useTastes()),
    cookLess: useCookLess(),
    days: useRowsBetween('plan_day', first, last),
    logs: useRowsBetween('food_log', first, last),
  };
}

export function readTastes(): Tastes | undefined {
  const profile = readRow('profile', 'profile');
  return profile && tastesOf(profile, readRows('recipe_mark'));
}

/** For the moment of an action: this week and all after it, and back to `since`. Undefined while there are no recipes. */
export function readPlanState(since?: LocalDate): PlanState | undefined {
  const profile = readRow('profile', 'profile');
  const { items, byId } = recipeCatalog.getState();
  if (!profile || items.length === 0) return undefined;
  const { today, hour } = readClock();
  const first = shiftDate(since !== undefined && since < today ? since : today, -DAYS_IN_WEEK);
  return {
    today,
    hour,
    firstWeekday: readFirstWeekday(),
    targets: readTargets(profile),
    recipes: byId,
    menu: sharedMenu(items, tastesOf(profile, readRows('recipe_mark'))),
    cookLess: readRow('cook_less', 'cook_less')?.on ?? false,
    days: readRowsBetween('plan_day', first, LAST_DATE),
    logs: readRowsBetween('food_log', first, LAST_DATE),
  };
}
