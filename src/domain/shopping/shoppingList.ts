import { shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { foodKey } from '@/domain/ingredients/foodNames';
import { DABS, type Measure } from '@/domain/ingredients/units';
import { textOrder } from '@/domain/lists/textOrder';
import type { DayView } from '@/domain/plans/planViews';
import type { Units } from '@/domain/profile/profile';
import { FOOD_CATEGORIES, type FoodCategory } from '@/domain/recipes/recipe';

import { buyAmount } from './buyAmounts';
import { foodNeedsOf, type FoodNeed, type FoodUse, type MealToShopFor } from './foodNeeds';
import type { ItemTick, ShoppingItem } from './shoppingRows';

export interface ShoppingWeek {
  first: LocalDate;
  last: LocalDate;
  today: LocalDate;
}

interface LineBase {
  id: string;
  name: string;
  category: FoodCategory;
  /** More than one where weight, volume and pieces can't be added up. */
  buy: Measure[];
}

export interface FoodLine extends LineBase {
  kind: 'food';
  /** For the whole week, whichever days are shown. */
  need: FoodNeed;
  /** On the days shown. */
  uses: FoodUse[];
  staple: boolean;
}

export interface ItemLine extends LineBase {
  kind: 'item';
  item: ShoppingItem;
}

export type Line = FoodLine | ItemLine;

export interface ShoppingList {
  week: ShoppingWeek;
  /** The first day whose meals are on the list. */
  from: LocalDate;
  units: Units;
  /** By category, then name. */
  lines: Line[];
  /** Foods that the member always has. */
  cupboard: FoodLine[];
}

export interface ListSources {
  week: ShoppingWeek;
  meals: readonly MealToShopFor[];
  items: readonly ShoppingItem[];
  staples: ReadonlySet<string>;
  units: Units;
  /** Leaves out the days already gone. It applies to the current week only. */
  fromToday: boolean;
}

export function holdsDate({ first, last }: ShoppingWeek, date: LocalDate): boolean {
  return date >= first && date <= last;
}

/** The day to file something under: one that stays in this week when its first day moves a little. */
export function filingDate(week: ShoppingWeek): LocalDate {
  return holdsDate(week, week.today) ? week.today : shiftDate(week.first, 3);
}

export function mealsToShopFor(days: readonly DayView[]): MealToShopFor[] {
  return days.flatMap(({ date, meals }, index) =>
    meals
      .filter((view) => view.kind === 'planned')
      .filter(({ ateInstead }) => !ateInstead)
      .map(({ meal, recipe, servings, leftover }) => ({
        date,
        meal,
        recipe,
        servings,
        cookedOn: leftover ? days[index - 1]?.date : undefined,
      })),
  );
}

/** The week's own items, and earlier ones that were not bought: those wait on the current list and on later ones. */
export function itemsOfWeek(
  week: ShoppingWeek,
  items: readonly ShoppingItem[],
  ticks: readonly ItemTick[],
): ShoppingItem[] {
  const tickedOn = new Map(ticks.map(({ id, date }) => [id, date]));
  const carriedHere = (id: string): boolean => {
    const boughtOn = tickedOn.get(id);
    return boughtOn ? holdsDate(week, boughtOn) : week.last >= week.today;
  };
  return items.filter(({ id, date }) => holdsDate(week, date) || (date < week.first && carriedHere(id)));
}

function inShopOrder<Kind extends Line>(lines: readonly Kind[]): Kind[] {
  return lines
    .map((line) => {
      const name = line.kind === 'food' ? line.need.key : foodKey(line.name);
      return { line, order: `${FOOD_CATEGORIES.indexOf(line.category)} ${name} ${line.id}` };
    })
    .sort((a, b) => textOrder(a.order, b.order))
    .map(({ line }) => line);
}

export function itemLine(item: ShoppingItem): ItemLine {
  const { id, name, category, qty, unit } = item;
  return { kind: 'item', id: `item ${id}`, name, category, buy: qty > 0 ? [{ amount: qty, unit }] : [], item };
}

export function buildShoppingList({ week, meals, items, staples, units, fromToday }: ListSources): ShoppingList {
  const from = fromToday && holdsDate(week, week.today) ? week.today : week.first;
  const foods = foodNeedsOf(meals).flatMap((need): FoodLine[] => {
    const uses = need.uses.filter(({ day }) => day >= from);
    if (uses.length === 0) return [];
    const { key, name, category } = need;
    const measures = uses.map(({ measure }) => measure);
    const buy = buyAmount(measures, need, units);
    return [{ kind: 'food', id: `food ${key}`, name, category, buy, need, uses, staple: staples.has(key) }];
  });
  return {
    week,
    from,
    units,
    lines: inShopOrder([...foods.filter(({ staple }) => !staple), ...items.map(itemLine)]),
    cupboard: inShopOrder(foods.filter(({ staple }) => staple)),
  };
}

export function byCategory(lines: readonly Line[]): { category: FoodCategory; lines: Line[] }[] {
  return FOOD_CATEGORIES.map((category) => ({
    category,
    lines: lines.filter((line) => line.category === category),
  })).filter((group) => group.lines.length > 0);
}

const SEASONING = /\b(salt|oil|vinegar)$/i;
const BY_THE_PINCH = ['tsp', ...DABS];

/** Pantry lines that most kitchens keep in stock: salt, oils, vinegars and whatever is needed by the teaspoon. */
export function likelyStaples({ lines }: ShoppingList): FoodLine[] {
  return lines
    .filter((line) => line.kind === 'food')
    .filter(
      ({ category, name, uses }) =>
        category === 'pantry' &&
        (SEASONING.test(name) ||
          uses.every(({ measure }) => measure.amount === 0 || BY_THE_PINCH.includes(measure.unit))),
    );
}
