import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { Units } from '@/domain/profile/profile';
import { formatExactTotal, formatLine, pageAsText, pageOfList } from '@/i18n/shoppingFormat';

import { pooled } from '../buyAmounts';
import { exactAmount, foodNeedsOf } from '../foodNeeds';
import { itemsOfWeek, likelyStaples, type FoodLine, type ShoppingList } from '../shoppingList';
import type { ShoppingItem } from '../shoppingRows';
import { indexTicks } from '../ticks';
import { day, dinner, listOf, recipeOf, weekFrom, type Written } from './examples';

const texts = ({ lines }: Pick<ShoppingList, 'lines'>) => lines.map((line) => formatLine(line).text);
const read = (written: Written[], units: Units = 'metric') =>
  texts(
    listOf(
      written.map((one, offset) => dinner(offset, one)),
      { units },
    ),
  );

describe('one line for each food', () => {
  // prettier-ignore
  test.each<[string, Written[]]>([
    ['oats 400 g', [[200, 'g', 'oats'], [200, 'g', 'oats']]],
    ['oats 70 g', [[30, 'g', 'Oats '], [40, 'g', 'oats']]],
    ['3 limes', [[1, '', 'lime'], [2, '', 'limes']]],
    ['yogurt 140 g', [[100, 'g', 'yogurt', 'dairy'], [2, 'tbsp', 'Yogurt', 'dairy']]],
    ['quark 100 g plus 2 tablespoons', [[100, 'g', 'quark'], [2, 'tbsp', 'quark']]],
    ['potatoes 300 g plus 2 whole', [[300, 'g', 'potatoes'], [2, '', 'potato']]],
    ['potatoes 1.3 kg', [[1, 'kg', 'potatoes'], [300, 'grams', 'potatoes']]],
    ['milk 370 ml', [[100, 'ml', 'milk'], [1, 'cup', 'milk'], [2, 'tbsp', 'milk']]],
    ['cumin 2 tablespoons', [[3, 'tsp', 'cumin'], [1, 'Tbsp', 'cumin']]],
    ['bread crumbs 60 g', [[30, 'g', 'bread crumbs'], [30, 'g', 'breadcrumbs']]],
    ['15 eggs', [[1, 'dozen', 'eggs'], [2, 'large', 'egg'], [1, 'piece', 'egg, beaten']]],
    ['garlic 5 cloves', [[2, '', 'garlic cloves'], [3, 'cloves', 'garlic']]],
    ['salt ½ teaspoon', [[0, '', 'salt'], [1, 'pinch', 'salt'], [0.5, 'tsp', 'salt']]],
    ['salt, a little', [[0, '', 'salt'], [1, 'pinch', 'salt']]],
  ])('%s', (line, written) => expect(read(written)).toEqual([line]));

  test('peppers are not pepper, and tap water is never listed', () => {
    // prettier-ignore
    const written: Written[] = [[2, '', 'peppers'], [0, '', 'pepper', 'pantry'], [1, 'l', 'Boiling water'], [1, 'cup', 'water, for boiling'], [200, 'ml', 'coconut water']];
    expect(read(written)).toEqual(['coconut water 200 ml', '2 peppers', 'pepper, a little']);
  });

  test('a recipe for 4 is scaled once', () => {
    const recipe = recipeOf([[320, 'g', 'rice']], { servings: 4 });
    expect(texts(listOf([{ ...dinner(0), recipe, servings: 1.5 }]))).toEqual(['rice 120 g']);
  });
});

describe('amounts that a person can buy', () => {
  test.each<[Written, Units, string]>([
    [[17.2, '', 'egg'], 'metric', '18 eggs'],
    [[0.25, '', 'onions'], 'metric', '1 onion'],
    [[0.6667 * 3, '', 'onion'], 'metric', '2 onions'],
    [[1.1, 'tin', 'canned tuna'], 'metric', 'tuna 2 cans'],
    [[335.3, 'g', 'cod'], 'metric', 'cod 340 g'],
    [[335.3, 'g', 'cod'], 'imperial', 'cod 12 oz'],
    [[500, 'g', 'cod'], 'imperial', 'cod 1¼ lb'],
    [[2, 'lb', 'cod'], 'imperial', 'cod 2 lb'],
    [[6, 'cup', 'baby spinach'], 'metric', 'baby spinach 180 g'],
    [[3, 'cup', 'mizuna'], 'metric', 'mizuna 3 cups'],
    [[2, 'tbsp', 'fresh parsley'], 'metric', 'fresh parsley 1 bunch'],
    [[1, 'tsp', 'basil', 'pantry'], 'metric', 'basil 1 teaspoon'],
    [[1200, 'ml', 'milk'], 'metric', 'milk 1.2 liters'],
    [[450, 'ml', 'milk'], 'imperial', 'milk 2 cups'],
  ])('%j, %s', (written, units, line) => expect(read([written], units)).toEqual([line]));

  // prettier-ignore
  test.each<[string, Written[]]>([
    ['1¼ whole plus 84.4 g', [[1.25, '', 'onion'], [84.44, 'g', 'onion']]],
    ['100 g plus 29.6 ml (about 131 g)', [[100, 'g', 'yogurt'], [2, 'tbsp', 'yogurt']]],
    ['1½ cups (about 355 ml)', [[1.5, 'cup', 'milk']]],
    ['1¼ teaspoons', [[1.25, 'tsp', 'olive oil']]],
    ['about ¼', [[0.19, '', 'apple']]],
    ['⅔', [[2 / 3, '', 'lemon']]],
    ['to taste', [[0, '', 'salt']]],
  ])('the exact amount is kept beside it: %s', (exact, written) => {
    expect(formatExactTotal(listOf([dinner(0, ...written)]).lines[0] as FoodLine, 'metric')).toBe(exact);
  });
});

describe('for any plan', () => {
  // The test's own tables, so that it doesn't agree with the code by sharing them.
  const FOODS = [
    ['oats', 'Oats ', 'OAT'],
    ['lime', 'limes'],
    ['yogurt', ' Yogurt'],
    ['soy milk', 'Soy  milk'],
    ['parsley'],
    ['tomato', 'Tomatoes'],
    ['quark'],
  ];
  const UNITS: Record<string, [number, string]> = {
    g: [1, 'g'],
    Kg: [1000, 'g'],
    ounces: [28.349523125, 'g'],
    lbs: [453.59237, 'g'],
    ml: [1, 'ml'],
    litre: [1000, 'ml'],
    tsp: [4.92892159375, 'ml'],
    Tablespoons: [14.78676478125, 'ml'],
    cups: [236.5882365, 'ml'],
    '': [1, ''],
    tins: [1, 'can'],
  };
  const ingredient = fc.tuple(
    fc.integer({ min: 0, max: 40_000 }).map((hundredths) => hundredths / 100),
    fc.constantFrom(...Object.keys(UNITS)),
    fc.constantFrom(...FOODS.flat()),
    fc.constantFrom('produce' as const, 'pantry' as const),
  );
  const meal = fc
    .tuple(
      fc.nat(6),
      fc.array(ingredient, { maxLength: 8 }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 2, max: 16 }),
    )
    .map(([offset, ingredients, servings, quarters]) => ({
      ...dinner(offset),
      recipe: recipeOf(ingredients, { servings }),
      servings: quarters / 4,
    }));
  const plan = fc.array(meal, { maxLength: 28 });
  const foodNamed = (name: string) =>
    FOODS.findIndex((names) =>
      names.some((one) => one.replace(/\s+/g, ' ').trim() === name.replace(/\s+/g, ' ').trim()),
    );

  test('the exact amounts equal the sum of the scaled ingredients', () => {
    fc.assert(
      fc.property(plan, (meals) => {
        const expected = new Map<string, number>();
        for (const { recipe, servings } of meals) {
          for (const { qty, unit, name } of recipe.ingredients.filter(({ qty }) => qty > 0)) {
            const key = `${foodNamed(name)} ${UNITS[unit][1]}`;
            expected.set(key, (expected.get(key) ?? 0) + qty * UNITS[unit][0] * (servings / recipe.servings));
          }
        }
        const sums = foodNeedsOf(meals).flatMap(({ name, uses }) =>
          exactAmount(uses).map(({ amount, unit }) => ({ key: `${foodNamed(name)} ${unit}`, amount })),
        );
        expect(sums.map(({ key }) => key).sort()).toEqual([...expected.keys()].sort());
        for (const { key, amount } of sums) expect(amount / expected.get(key)!).toBeCloseTo(1, 9);
      }),
    );
  });

  test('what is bought is never less than what is needed', () => {
    fc.assert(
      fc.property(plan, fc.constantFrom<Units>('metric', 'imperial'), (meals, units) => {
        for (const { need, buy } of listOf(meals, { units }).lines as FoodLine[]) {
          const bought = pooled(buy, need);
          for (const { amount, unit } of pooled(exactAmount(need.uses), need)) {
            expect(bought.find((one) => one.unit === unit)!.amount).toBeGreaterThanOrEqual(amount * 0.9995);
          }
        }
      }),
    );
  });
});

describe('less to read', () => {
  const meals = [
    dinner(0, [100, 'g', 'oats', 'grains'], [1, '', 'lime'], [0, '', 'salt', 'pantry']),
    dinner(3, [50, 'g', 'oats', 'grains'], [2, 'tbsp', 'olive oil', 'pantry'], [1, 'can', 'tuna', 'pantry']),
  ];

  test('"from today" leaves out the days gone, in the current week only', () => {
    expect(texts(listOf(meals, { week: weekFrom(0, 2), fromToday: true }))).toEqual([
      'oats 50 g',
      'olive oil 2 tablespoons',
      'tuna 1 can',
    ]);
    expect(listOf(meals, { week: weekFrom(0, 9), fromToday: true }).lines).toHaveLength(5);
  });

  test("today's leftovers were cooked yesterday", () => {
    const leftover = { ...dinner(2, [1, '', 'leek']), cookedOn: day(1) };
    expect(listOf([leftover], { week: weekFrom(0, 2), fromToday: true }).lines).toEqual([]);
  });

  test('staples go to the cupboard, which comes last when shared', () => {
    expect(likelyStaples(listOf(meals)).map(({ name }) => name)).toEqual(['olive oil', 'salt']);
    const list = listOf(meals, { staples: new Set(['salt', 'oliveoil']) });
    expect(pageAsText(pageOfList(list, indexTicks([], [])))).toBe(
      'Shopping list\nJanuary\u00a04 to\u00a010\n\nFruit and vegetables\n- 1 lime\n\nGrains\n- oats 150 g\n\n' +
        'Pantry\n- tuna 1 can\n\nCheck the cupboard\n- olive oil 2 tablespoons\n- salt, a little',
    );
  });
});

describe("the member's own items", () => {
  const soap: ShoppingItem = {
    id: 'a',
    date: day(-1),
    text: 'soap',
    name: 'soap',
    qty: 0,
    unit: '',
    category: 'other',
  };

  test('one that was not bought waits on the current list, and on the next, for a Saturday shop', () => {
    expect(itemsOfWeek(weekFrom(0), [soap], [])).toEqual([soap]);
    expect(itemsOfWeek(weekFrom(7), [soap], [])).toEqual([soap]);
    expect(itemsOfWeek(weekFrom(7), [soap], [{ id: 'a', date: day(0) }])).toEqual([]);
  });

  test('a ticked one stays on the list of the week in which it was bought', () => {
    expect(itemsOfWeek(weekFrom(0), [soap], [{ id: 'a', date: day(-1) }])).toEqual([]);
    expect(itemsOfWeek(weekFrom(0), [soap], [{ id: 'a', date: day(0) }])).toEqual([soap]);
  });
});
