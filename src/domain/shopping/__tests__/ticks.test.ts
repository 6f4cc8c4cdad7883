import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Units } from '@/domain/profile/profile';
import { ROW_SCHEMAS, type RowChange } from '@/domain/sync/rowKinds';
import { formatAmounts } from '@/i18n/shoppingFormat';

import { holdsDate, type FoodLine, type ShoppingList } from '../shoppingList';
import type { FoodTick } from '../shoppingRows';
import { indexTicks, shortfallOf, statusOf, tickChanges, topUpChanges, untickChanges } from '../ticks';
import { dinner, listOf, weekFrom } from './examples';

/** Holds the ticks of lists that have one line. */
class Shopper {
  private rows = new Map<string, FoodTick>();

  private ticks({ week }: ShoppingList) {
    return indexTicks(
      [...this.rows.values()].filter(({ date }) => holdsDate(week, date)),
      [],
    );
  }

  private write(changes: RowChange[]) {
    for (const { id, data } of changes) {
      if (data) this.rows.set(id, { ...ROW_SCHEMAS.shopping_tick.parse(data), id });
      else this.rows.delete(id);
    }
    return this;
  }

  tick = (list: ShoppingList) => this.write(tickChanges(list.lines[0], list));
  untick = (list: ShoppingList) => this.write(untickChanges(list.lines[0], this.ticks(list)));
  topUp = (list: ShoppingList) => this.write(topUpChanges(list.lines[0] as FoodLine, this.ticks(list), list));

  sees(list: ShoppingList) {
    const status = statusOf(list.lines[0], this.ticks(list), list);
    return status === 'short' ? `${formatAmounts(shortfallOf(list.lines[0], this.ticks(list), list))} more` : status;
  }
}

const cod = (offset: number, grams: number) => dinner(offset, [grams, 'g', 'cod']);
const onions = (offset: number, count: number) => dinner(offset, [count, '', 'onion']);

test('a ticked line that grows stays ticked and says how much more to buy', () => {
  const shopper = new Shopper().tick(listOf([cod(1, 200)]));
  const grown = listOf([cod(1, 200), cod(4, 145)]);
  expect(shopper.sees(grown)).toBe('150 g more');
  expect(shopper.topUp(grown).sees(grown)).toBe('done');
  expect(shopper.untick(grown).sees(grown)).toBe('open');
});

test('the rest of a whole onion covers a little growth', () => {
  const shopper = new Shopper().tick(listOf([onions(1, 2.25)]));
  expect(shopper.sees(listOf([onions(1, 3)]))).toBe('done');
  expect(shopper.sees(listOf([onions(1, 3.25)]))).toBe('1 more');
});

test('what was bought for one day serves another after a swap', () => {
  const shopper = new Shopper().tick(listOf([cod(1, 200)]));
  expect(shopper.sees(listOf([cod(5, 200)]))).toBe('done');
  expect(shopper.sees(listOf([cod(5, 200)], { week: weekFrom(0, 3), fromToday: true }))).toBe('done');
});

test('what has been eaten since is gone', () => {
  const shopper = new Shopper().tick(listOf([cod(1, 200)]));
  const later = listOf([cod(1, 200), cod(5, 120)], { week: weekFrom(0, 3), fromToday: true });
  expect(shopper.sees(later)).toBe('120 g more');
});

test('nothing more is asked for days that are gone', () => {
  const meals = [cod(0, 200), cod(5, 100)];
  const shopper = new Shopper().tick(listOf(meals, { week: weekFrom(0, 3), fromToday: true }));
  expect(shopper.sees(listOf(meals, { week: weekFrom(0, 3) }))).toBe('done');
  expect(shopper.sees(listOf([cod(0, 200), cod(5, 300)], { week: weekFrom(0, 6) }))).toBe('done');
});

test("ticks follow their days when the week's first day changes", () => {
  const meals = [cod(2, 200), cod(6, 100), cod(8, 50)];
  const shopper = new Shopper().tick(listOf(meals));
  expect(shopper.sees(listOf(meals, { week: weekFrom(-1) }))).toBe('done');
  expect(shopper.sees(listOf(meals, { week: weekFrom(6) }))).toBe('50 g more');
  expect(shopper.sees(listOf(meals, { week: weekFrom(7) }))).toBe('open');
});

test('a tick, or a top-up, always settles its line, in either units and for either choice of days', () => {
  const use = fc.tuple(
    fc.nat(6),
    fc.integer({ min: 0, max: 5000 }),
    fc.constantFrom('g', 'tbsp', 'cup', 'ml', '', 'pinch'),
  );
  const uses = fc.array(use, { minLength: 1, maxLength: 8 });
  const food = fc.constantFrom('oats', 'milk', 'parsley', 'quark');
  const units = fc.constantFrom<Units>('metric', 'imperial');
  fc.assert(
    fc.property(
      uses,
      uses,
      food,
      units,
      units,
      fc.nat(6),
      fc.boolean(),
      (before, after, name, units, later, today, fromToday) => {
        const mealsOf = (all: typeof before) =>
          [...all, [6, 1, 'g'] as const].map(([offset, qty, unit]) => dinner(offset, [qty / 12, unit, name]));
        const week = weekFrom(0, today);
        const shopper = new Shopper().tick(listOf(mealsOf(before), { week, units, fromToday }));
        expect(shopper.sees(listOf(mealsOf(before), { week, units: later, fromToday: !fromToday }))).toBe('done');
        const changed = listOf(mealsOf(after), { week, units: later, fromToday });
        expect(shopper.topUp(changed).sees(changed)).toBe('done');
      },
    ),
    { numRuns: 500 },
  );
});
