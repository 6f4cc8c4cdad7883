import { readRows, readRowsBetween } from '@/db/rows';
import type { Line, ShoppingList } from '@/domain/shopping/shoppingList';
import type { FoodTick, ItemTick } from '@/domain/shopping/shoppingRows';
import { indexTicks, shortfallOf, statusOf, type LineStatus, type Ticks } from '@/domain/shopping/ticks';
import { useAccountState } from '@/hooks/accountState';
import { formatAmounts } from '@/i18n/shoppingFormat';

export interface TickCount {
  total: number;
  /** Short lines included. */
  ticked: number;
  short: number;
}

interface TickState {
  foodTicks: FoodTick[];
  itemTicks: ItemTick[];
  ticks: Ticks;
  statuses: ReadonlyMap<string, LineStatus>;
  count: TickCount;
}

// Every row asks after every write, so the answer is worked out once for them all.
const states = new WeakMap<ShoppingList, TickState>();

export function readTickState(list: ShoppingList): TickState {
  const foodTicks = readRowsBetween('shopping_tick', list.week.first, list.week.last);
  const itemTicks = readRows('shopping_item_tick');
  const known = states.get(list);
  if (known?.foodTicks === foodTicks && known.itemTicks === itemTicks) return known;

  const ticks = indexTicks(foodTicks, itemTicks);
  const statuses = new Map([...list.lines, ...list.cupboard].map((line) => [line.id, statusOf(line, ticks, list)]));
  const countOf = (status: LineStatus): number => list.lines.filter(({ id }) => statuses.get(id) === status).length;
  const total = list.lines.length;
  const count = { total, ticked: total - countOf('open'), short: countOf('short') };
  const state = { foodTicks, itemTicks, ticks, statuses, count };
  states.set(list, state);
  return state;
}

export function useLineTicked(list: ShoppingList, line: Line): boolean {
  return useAccountState(() => readTickState(list).statuses.get(line.id) !== 'open');
}

/** How much more to buy of a ticked line, in words. */
export function useShortfall(list: ShoppingList, line: Line): string | undefined {
  return useAccountState(() => {
    const { statuses, ticks } = readTickState(list);
    return statuses.get(line.id) === 'short' ? formatAmounts(shortfallOf(line, ticks, list)) : undefined;
  });
}

/** The cupboard is not counted. */
export function useTickCount(list: ShoppingList): TickCount {
  return useAccountState(() => readTickState(list).count);
}
