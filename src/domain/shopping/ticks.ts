import type { LocalDate } from '@/domain/dates/localDate';
import { sumMeasures, type Measure } from '@/domain/ingredients/units';
import type { RowChange } from '@/domain/sync/rowKinds';

import { buyAmount, DECIMAL_SLACK, pooled } from './buyAmounts';
import type { FoodUse } from './foodNeeds';
import { filingDate, type FoodLine, type Line, type ShoppingList } from './shoppingList';
import type { FoodTick, ItemTick } from './shoppingRows';

/** The ticks of one week's foods, and of all items. */
export interface Ticks {
  byFood: ReadonlyMap<string, FoodTick[]>;
  itemIds: ReadonlySet<string>;
}

/** `short`: ticked, but the plan has since come to need more. */
export type LineStatus = 'open' | 'done' | 'short';

type Context = Pick<ShoppingList, 'week' | 'units'>;

export function indexTicks(foodTicks: readonly FoodTick[], itemTicks: readonly ItemTick[]): Ticks {
  const byFood = new Map<string, FoodTick[]>();
  for (const tick of foodTicks) byFood.set(tick.food, [...(byFood.get(tick.food) ?? []), tick]);
  return { byFood, itemIds: new Set(itemTicks.map(({ id }) => id)) };
}

const amountIn = (measures: readonly Measure[], unit: string): number =>
  measures.find((measure) => measure.unit === unit)?.amount ?? 0;

function neededFor({ need }: FoodLine, uses: readonly FoodUse[]): Measure[] {
  const measures = uses.map(({ measure }) => measure);
  return pooled(measures, need);
}

function excess(measures: readonly Measure[], over: readonly Measure[]): Measure[] {
  return measures.flatMap(({ amount, unit }) => {
    const left = amount - amountIn(over, unit);
    return left > amount * DECIMAL_SLACK ? [{ amount: left, unit }] : [];
  });
}

const usesFrom = ({ need }: FoodLine, first: LocalDate): FoodUse[] => need.uses.filter(({ day }) => day >= first);

/**
 * How much more to buy of a ticked line. Meals from the day of buying on draw on what was bought, whichever day it was
 * bought for, and no more is asked for than the days to come need.
 */
export function shortfallOf(line: Line, ticks: Ticks, { week, units }: Context): Measure[] {
  const own = line.kind === 'food' && ticks.byFood.get(line.need.key);
  if (!own) return [];
  const [since] = own.map((tick) => tick.bought_on).sort();
  const bought = sumMeasures(own.flatMap((tick) => (tick.date >= since ? tick.bought : [])));
  const missing = excess(neededFor(line, usesFrom(line, since)), bought);
  if (missing.length === 0) return [];
  const ahead = neededFor(line, usesFrom(line, week.today));
  const capped = missing.map(({ amount, unit }) => ({ amount: Math.min(amount, amountIn(ahead, unit)), unit }));
  return buyAmount(capped, line.need, units);
}

export function statusOf(line: Line, ticks: Ticks, context: Context): LineStatus {
  if (line.kind === 'item') return ticks.itemIds.has(line.item.id) ? 'done' : 'open';
  if (!ticks.byFood.has(line.need.key)) return 'open';
  return shortfallOf(line, ticks, context).length > 0 ? 'short' : 'done';
}

function foodTick({ need }: FoodLine, date: LocalDate, bought: Measure[], boughtOn: LocalDate): RowChange {
  const data = { date, food: need.key, bought: sumMeasures(bought), bought_on: boughtOn };
  return { kind: 'shopping_tick', id: `${date} ${need.key}`, data };
}

const daysOf = ({ uses }: FoodLine): LocalDate[] => [...new Set(uses.map(({ day }) => day))].sort();

export function tickChanges(line: Line, { week }: Context): RowChange[] {
  if (line.kind === 'item') return [{ kind: 'shopping_item_tick', id: line.item.id, data: { date: filingDate(week) } }];
  // The rest of the last onion is in the house too, and covers a plan that grows a little.
  const spare = excess(pooled(line.buy, line.need), neededFor(line, line.uses));
  return daysOf(line).map((date, index, days) => {
    const uses = line.uses.filter(({ day }) => day === date);
    return foodTick(line, date, [...neededFor(line, uses), ...(index === days.length - 1 ? spare : [])], week.today);
  });
}

export function untickChanges(line: Line, ticks: Ticks): RowChange[] {
  if (line.kind === 'item') return [{ kind: 'shopping_item_tick', id: line.item.id, data: null }];
  return (ticks.byFood.get(line.need.key) ?? []).map(({ id }) => ({ kind: 'shopping_tick', id, data: null }));
}

/** Records that the shortfall was bought as well. */
export function topUpChanges(line: FoodLine, ticks: Ticks, context: Context): RowChange[] {
  const [date] = daysOf(line).slice(-1);
  const earlier = ticks.byFood.get(line.need.key)?.find((tick) => tick.date === date);
  const bought = [...(earlier?.bought ?? []), ...pooled(shortfallOf(line, ticks, context), line.need)];
  return [foodTick(line, date, bought, earlier?.bought_on ?? context.week.today)];
}
