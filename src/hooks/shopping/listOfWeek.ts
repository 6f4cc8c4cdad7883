import { z } from 'zod';

import { readRows } from '@/db/rows';
import { userValue } from '@/db/userValues';
import { DAYS_IN_WEEK, shiftDate, type LocalDate } from '@/domain/dates/localDate';
import {
  buildShoppingList,
  itemsOfWeek,
  mealsToShopFor,
  type ListSources,
  type ShoppingList,
  type ShoppingWeek,
} from '@/domain/shopping/shoppingList';
import type { ShoppingItem } from '@/domain/shopping/shoppingRows';
import { useAccountState } from '@/hooks/accountState';
import { useWeekPlan, type PlanStatus } from '@/hooks/plans/planViews';
import { useUnits } from '@/hooks/profile';
import { useRangeComplete, useRows, useUserValue } from '@/hooks/rows';
import { useToday } from '@/hooks/today';

const fromTodayOnly = userValue('shopping-from-today', z.boolean(), false);

export function useFromToday(): boolean {
  return useUserValue(fromTodayOnly);
}

export function setFromToday(on: boolean): void {
  fromTodayOnly.write(on);
}

/** Which items belong depends on their ticks. Watching only the ids keeps a tick from redrawing the list. */
function useItemsOfWeek(week: ShoppingWeek): ShoppingItem[] {
  const items = useRows('shopping_item');
  const ids = useAccountState(() =>
    itemsOfWeek(week, items, readRows('shopping_item_tick'))
      .map(({ id }) => id)
      .join('\n'),
  );
  const belonging = new Set(ids.split('\n'));
  return items.filter(({ id }) => belonging.has(id));
}

export interface WeekShopping {
  list: ShoppingList;
  /** From today on. */
  unplannedDays: number;
  status: PlanStatus;
  reload: () => void;
}

/** What the list of the week that holds `date` is built from. */
export function useListSources(
  date: LocalDate,
  fromToday: boolean,
): Omit<WeekShopping, 'list'> & { sources: ListSources } {
  const { status, reload, start, days } = useWeekPlan(date);
  const today = useToday();
  const units = useUnits();
  const stapleRows = useRows('shopping_staple');
  const last = shiftDate(start, DAYS_IN_WEEK - 1);
  const week = { first: start, last, today };
  const items = useItemsOfWeek(week);

  // These fetch a week that is older than the device keeps.
  useRangeComplete('shopping_item', start, last);
  useRangeComplete('shopping_item_tick', start, last);
  useRangeComplete('shopping_tick', start, last);

  const meals = mealsToShopFor(days);
  const staples = new Set(stapleRows.map(({ id }) => id));
  const sources = { week, meals, items, staples, units, fromToday };
  return { sources, unplannedDays: days.filter(({ past, planned }) => !past && !planned).length, status, reload };
}

/** The list of the week that holds `date`. Ticks are not part of it. */
export function useShoppingList(date: LocalDate, fromToday: boolean): WeekShopping {
  const { sources, ...rest } = useListSources(date, fromToday);
  return { list: buildShoppingList(sources), ...rest };
}
