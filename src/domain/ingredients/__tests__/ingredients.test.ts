import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { Units } from '@/domain/profile/profile';
import { formatIngredient } from '@/i18n/ingredientFormat';

import { scaleIngredient } from '../cookAmounts';
import { foodKey, foodWords, nameAsBought, nameForCount } from '../foodNames';
import { densityOf } from '../knownFoods';
import { GRAMS_IN, inBaseUnit, measureOf, ML_IN } from '../units';

const scaled = (qty: number, unit: string, name: string, factor = 1, units: Units = 'metric') =>
  scaleIngredient({ qty, unit, name, category: 'other', tag: '' }, factor, units);

describe('an ingredient for the planned servings', () => {
  test.each<[number, string, string, number, Units, string]>([
    [1, 'cup', 'rice', 3, 'metric', '3 cups rice'],
    [1, '', 'pear', 3, 'metric', '3 pears'],
    [4, '', 'tomatoes', 0.25, 'metric', '1 tomato'],
    [320, 'g', 'rice', 1.5 / 4, 'metric', '120 g rice'],
    [600, 'grams', 'potatoes', 2, 'metric', '1.2 kg potatoes'],
    [1, 'lb', 'beef', 0.5, 'metric', '225 g beef'],
    [450, 'g', 'beef', 1, 'imperial', '1 lb beef'],
    [100, 'g', 'feta', 1, 'imperial', '3½ oz feta'],
    [120, 'ml', 'milk', 1, 'imperial', '½ cup milk'],
    [1, 'pint', 'milk', 1, 'metric', '475 ml milk'],
    [1, 'tsp', 'oil', 3, 'metric', '1 tablespoon oil'],
    [2, 'Tbsp.', 'oil', 2, 'imperial', '¼ cup oil'],
    [0.3333, 'cup', 'peas', 2, 'imperial', '⅔ cup peas'],
    [0.25, 'tsp', 'cumin', 0.125, 'metric', '1 pinch cumin'],
    [1, 'tin', 'canned tuna', 1.5, 'metric', '1½ cans tuna'],
    [1, 'large', 'egg, beaten', 2, 'metric', '2 large eggs, beaten'],
    [1, 'can (15 oz)', 'beans', 2, 'metric', '2 cans (15 oz) beans'],
    [0, '', 'salt', 2, 'metric', 'salt, to taste'],
  ])('%s %s %s times %s, %s', (qty, unit, name, factor, units, text) => {
    expect(formatIngredient(scaled(qty, unit, name, factor, units)).text).toBe(text);
  });

  test('cups come with grams or milliliters for a metric cook only', () => {
    expect(formatIngredient(scaled(1, 'cup', 'brown rice')).equivalent).toBe('about 185 g');
    expect(formatIngredient(scaled(1, 'cup', 'milk')).equivalent).toBe('about 235 ml');
    expect(scaled(1, 'cup', 'rice', 1, 'imperial').equivalent).toBeUndefined();
  });

  test('rounding moves a measurable weight or volume by a sixth at most', () => {
    const unit = fc.constantFrom(...Object.keys(GRAMS_IN), ...Object.keys(ML_IN));
    const base = fc.double({ min: 5, max: 5000, noNaN: true });
    fc.assert(
      fc.property(base, unit, fc.constantFrom<Units>('metric', 'imperial'), (exact, unit, units) => {
        const qty = exact / inBaseUnit({ amount: 1, unit }).amount;
        const shown = inBaseUnit(scaled(qty, unit, 'food', 1, units).measure!).amount;
        expect(Math.abs(shown - exact) / exact).toBeLessThanOrEqual(1 / 6);
      }),
      { numRuns: 2000 },
    );
  });
});

test.each([
  ['g', ['G', 'gr', 'Grams', ' grammes ', 'gms']],
  ['lb', ['lbs', 'LB.', 'pounds']],
  ['tbsp', ['T', 'Tbs', 'tbsps', 'Table spoons', 'tablespoon(s)']],
  ['tsp', ['t', 'TSP', 'teaspoons']],
  ['floz', ['fl oz', 'fl. oz.', 'fluid ounces']],
  ['l', ['L', 'litres', 'Liter']],
  ['can', ['tins', 'Cans']],
  ['', ['', 'pcs', 'each', 'Whole', 'pieces']],
  ['leaf', ['leaves']],
  ['ladle', ['Ladles']],
])('the spellings of the unit "%s"', (unit, spellings) => {
  expect(spellings.map((spelling) => measureOf(2, spelling))).toEqual(spellings.map(() => ({ amount: 2, unit })));
});

test.each([
  ['bay leaf', 'bay leaves'],
  ['sweet potato', 'sweet potatoes'],
  ['red chili', 'red chilies'],
  ['oat cookie', 'oat cookies'],
  ['zucchini', 'zucchini'],
  ['ear of corn', 'ears of corn'],
  ['English muffin', 'English muffins'],
  ['jalapeño', 'jalapeños'],
])('%s and %s are one food', (one, many) => {
  expect([nameForCount(one, 2), nameForCount(many, 1)]).toEqual([many, one]);
  expect(foodKey(` ${many.toUpperCase()} `)).toBe(foodKey(one));
});

test('a kitchen note is not part of the food, but how it is sold is', () => {
  expect(['onion, finely chopped', 'parsley (optional)', 'tomatoes, canned'].map(nameAsBought)).toEqual([
    'onion',
    'parsley',
    'tomatoes, canned',
  ]);
});

test('a density holds for a variety of a food, and not for another food with the same ending', () => {
  const known = (name: string) => densityOf(foodWords(name)) !== undefined;
  expect(['low-fat Greek yoghurt', 'Rolled oats'].map(known)).toEqual([true, true]);
  expect(['cooked rice', 'ice cream', 'dried basil'].map(known)).toEqual([false, false, false]);
});
