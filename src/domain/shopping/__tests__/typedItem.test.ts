import fc from 'fast-check';
import { expect, test } from 'vitest';

import { shoppingRowSchemas } from '../shoppingRows';
import { catalogCategories, categoryOfItem, problemOfTyped, readTypedItem } from '../typedItem';
import { MONDAY, recipeOf } from './examples';

test.each([
  ['2 lb carrots', 2, 'lb', 'carrots'],
  ['  2LBS.  of Carrots ', 2, 'lb', 'Carrots'],
  ['500g mince', 500, 'g', 'mince'],
  ['1,000 g flour', 1000, 'g', 'flour'],
  ['1,5 kg potatoes', 1.5, 'kg', 'potatoes'],
  ['1.250 kg beef', 1.25, 'kg', 'beef'],
  ['1 1/2 lb cod', 1.5, 'lb', 'cod'],
  ['1½ lb cod', 1.5, 'lb', 'cod'],
  ['½ gallon milk', 0.5, 'gallon', 'milk'],
  ['half a pound of ham', 0.5, 'lb', 'ham'],
  ['a dozen eggs', 12, '', 'eggs'],
  ['half a dozen eggs', 6, '', 'eggs'],
  ['a loaf of bread', 1, 'loaf', 'bread'],
  ['three tins tomatoes', 3, 'can', 'tomatoes'],
  ['16 fl oz cream', 16, 'floz', 'cream'],
  ['6 large eggs', 6, '', 'large eggs'],
  ['2x milk', 2, '', 'milk'],
  ['milk x2', 2, '', 'milk'],
  ['eggs, 12', 12, '', 'eggs'],
  ['carrots 2 lb', 2, 'lb', 'carrots'],
  ['butter (250 g)', 250, 'g', 'butter'],
  ['6 rolls', 6, '', 'rolls'],
  ['2 fillet steaks', 2, '', 'fillet steaks'],
  ['2 T bone steaks', 2, '', 'T bone steaks'],
  ['2 cheese pizzas', 2, '', 'cheese pizzas'],
  ['1 jar 5 spice powder', 1, 'jar', '5 spice powder'],
])('"%s" has an amount', (typed, qty, unit, name) => {
  expect(readTypedItem(typed)).toMatchObject({ qty, unit, name });
});

test.each([
  'toilet paper',
  '5 spice powder',
  'five spice',
  '5-spice powder',
  '7 up',
  '7up',
  '2% milk',
  '00 flour',
  '3 bean salad',
  '1000 island dressing',
  '60 watt bulbs',
  'half and half',
  'omega 3',
  'vitamin B12',
  'a birthday card',
  '2-3 apples',
  '1/0 kg nothing',
  '12',
  '豆腐',
])('"%s" is all name', (typed) => {
  expect(readTypedItem(typed)).toEqual({ text: typed, name: typed, qty: 0, unit: '' });
});

test.each([
  ['2 lb carrots', 'produce'],
  ['red peppers', 'produce'],
  ['peppers', 'produce'],
  ['black pepper', 'pantry'],
  ['5 spice powder', 'pantry'],
  ['crunchy peanut butter', 'pantry'],
  ['orange juice', 'pantry'],
  ['2 cans of tomatoes', 'pantry'],
  ['2% milk', 'dairy'],
  ['chicken thighs', 'meat_fish'],
  ['Tempeh', 'dairy'],
  ['frozen peas', 'other'],
  ['ice cream', 'other'],
  ['toilet paper', 'other'],
  ['toothpaste', 'other'],
])('"%s" goes under %s', (typed, category) => {
  const catalog = catalogCategories([recipeOf([[1, '', 'tempeh', 'dairy']])]);
  expect(categoryOfItem(readTypedItem(typed), catalog)).toBe(category);
});

test('whatever is accepted can be stored', () => {
  const piece = fc.oneof(
    fc.constantFrom(' ', '1', '0', '½', '/', ',', '.', 'x', 'kg', 'of', 'a ', '\n'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
      const typed = pieces.join('');
      fc.pre(problemOfTyped(typed) === undefined);
      const row = { ...readTypedItem(typed), date: MONDAY, category: 'other' };
      expect(shoppingRowSchemas.shopping_item.safeParse(row).error).toBeUndefined();
    }),
    { numRuns: 2000 },
  );
  expect([' \n', 'a'.repeat(121)].map(problemOfTyped)).toEqual(['empty', 'tooLong']);
});
