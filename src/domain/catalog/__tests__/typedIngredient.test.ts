import { describe, expect, it } from 'vitest';

import { readValues, valuesOf, type RecipeValues } from '../entryForms';
import { lookupTextFor } from '../recipeNutrition';
import { sortedIngredient } from '../typedIngredient';
import { recipeOf } from './someEntries';

const blank = { name: '', qty: '', unit: '', category: '', tag: '' };
const read = (changes: Partial<RecipeValues>) =>
  readValues({ ...(valuesOf(recipeOf({})) as RecipeValues), published: false, ...changes }, new Map());

describe('an ingredient as an editor types it', () => {
  it.each([
    ['2 Tbsp. olive oil', '', ['2', 'tbsp', 'olive oil']],
    ['1 1/2 cups of milk', '', ['1 1/2', 'cup', 'milk']],
    ['1½ fl oz cream', '', ['1½', 'floz', 'cream']],
    ['200g oats', '', ['200', 'g', 'oats']],
    ['3 eggs', '', ['3', '', 'eggs']],
    ['4 cloves', '', ['4', '', 'cloves']],
    ['cheddar', '200g', ['200', 'g', 'cheddar']],
    ['salt', 'a pinch', ['1', 'pinch', 'salt']],
    ['salt', 'To taste', ['', '', 'salt']],
    ['2% milk', '', ['', '', '2% milk']],
    ['5 spice powder', '', ['', '', '5 spice powder']],
    ['anchovies', '', ['', '', 'anchovies']],
    ['2-3 cherry tomatoes', '', ['2-3', '', 'cherry tomatoes']],
    ['1 to 2 tbsp oil', '', ['1 to 2', 'tbsp', 'oil']],
    ['2 tomatoes', '', ['2', '', 'tomatoes']],
    ['1 (14 oz) can diced tomatoes', '', ['1', 'can', 'diced tomatoes (14 oz)']],
    ['salt and pepper, to taste', '', ['', '', 'salt and pepper']],
    ['garlic', '2-3', ['2-3', '', 'garlic']],
  ])('reads the name %j with the amount %j', (name, qty, boxes) => {
    const line = sortedIngredient({ ...blank, name, qty });
    expect([line.qty, line.unit, line.name]).toEqual(boxes);
  });

  it('gets its usual aisle, unless one was chosen', () => {
    expect(sortedIngredient({ ...blank, name: '1 large onion, chopped' }).category).toBe('produce');
    expect(sortedIngredient({ ...blank, name: '30g feta, crumbled' }).category).toBe('dairy');
    expect(sortedIngredient({ ...blank, name: 'onion', category: 'other' }).category).toBe('other');
  });

  it('is asked for an aisle without the keywords of a file', () => {
    expect(read({ ingredients: [{ ...blank, name: 'zzyzx' }] }).problems).toEqual([
      { field: 'ingredients.0.category', message: 'Choose one.' },
    ]);
  });

  it('is asked for one number in place of a range', () => {
    expect(read({ ingredients: [{ ...blank, name: 'garlic', qty: '2-3' }] }).problems).toEqual([
      { field: 'ingredients.0.qty', message: 'Use one number, not a range.' },
    ]);
  });

  it.each([
    ['juice of 1 lemon', '', true],
    ['zest of ½ orange', '', true],
    ['juice of 1 lemon', 'to taste', false],
    ['milk, 1.5% fat', '', false],
    ['5 spice powder', '', false],
    ['Chinese 5-spice', '', false],
  ])('is asked for the amount in %j with %j before publishing: %j', (name, qty, asked) => {
    const { problems } = read({ published: true, ingredients: [{ ...blank, name, qty, category: 'other' }] });
    expect(problems.map(({ field }) => field)).toEqual(asked ? ['ingredients.0.qty'] : []);
  });

  it.each([
    ['8 oz mushrooms, sliced', ['mushroom']],
    ['bacon', ['meat', 'pork']],
    ['turkey bacon', ['poultry']],
    ['Jalapeños', ['spicy']],
    ['olive oil', []],
    ['green beans', []],
    ['red pepper flakes', ['spicy']],
  ])('gives a published recipe the tags that %j shows', (name, tags) => {
    expect(read({ published: true, ingredients: [{ ...blank, name, category: 'other' }] }).entry).toMatchObject({
      tags,
    });
  });

  it('is looked up with a capital T as a tablespoon', () => {
    const spoons = ['T', 't'].map((unit) => ({ name: 'butter', qty: 1, unit }));
    expect(lookupTextFor(spoons)).toBe('1 tbsp butter\n1 tsp butter');
  });
});

it('takes the numbering off steps, and nothing else', () => {
  const { entry } = read({
    steps: 'Step 1: Boil.\n2.Mix.\n3 - Bake.\n4) Cool.\n1.5 hours later, serve.\n2-3 minutes is enough.',
  });
  expect(entry).toMatchObject({
    steps: ['Boil.', 'Mix.', 'Bake.', 'Cool.', '1.5 hours later, serve.', '2-3 minutes is enough.'],
  });
});
