import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { recipeSchema } from '@/domain/recipes/recipe';

import { describeProblem, readCatalogFile } from '../catalogFile';
import { type RecipeValues, BLANK_INGREDIENT, blankValues, readValues, valuesOf } from '../entryForms';
import { ingredientInputSchema } from '../entryInput';
import { searchEntries, sortedByTitle } from '../entrySearch';
import { EXAMPLE_FILE } from '../exampleFile';
import { amountAsTyped } from '../typedFields';
import { recipeOf } from './someEntries';

const qty = ingredientInputSchema.shape.qty;

function read(content: unknown) {
  const file = readCatalogFile(content);
  if (file.outcome === 'unreadable') throw new Error(file.message);
  return { recipes: file.catalog.recipes, problems: file.problems.map(describeProblem) };
}

describe('typed amounts', () => {
  it.each([
    ['1,5', 1.5],
    [' 2 ', 2],
    ['1/2', 0.5],
    ['1 1/3', 1.3333],
    ['1½', 1.5],
    ['', 0],
  ])('reads "%s"', (typed, value) => expect(qty.parse(typed)).toBe(value));

  it.each(['1,250', '2 cups', '1/0', '-1'])('refuses "%s"', (typed) =>
    expect(qty.safeParse(typed).success).toBe(false),
  );

  it('reads back whatever it shows', () => {
    const amounts = fc.tuple(fc.integer({ min: 0, max: 100_000 }), fc.constantFrom(1, 8, 100, 1000, 10_000));
    fc.assert(fc.property(amounts, ([count, per]) => qty.parse(amountAsTyped(count / per)) === count / per));
  });
});

describe('a catalog file', () => {
  it('is read as people write it, with defaults for what is left out', () => {
    const { id: _id, image_url: _image, sample: _sample, archived: _archived, ...short } = recipeOf();
    const written = {
      ...short,
      title: ' Chicken  and\u00a0rice ',
      meal_type: 'Dinner',
      kcal: '500,0',
      tags: ['Bell pepper'],
    };
    expect(read([written])).toEqual({ recipes: [recipeOf({ tags: ['bell_pepper'] })], problems: [] });
  });

  it('names the entry and the field of each problem', () => {
    const [chicken, rice] = recipeOf().ingredients;
    const { problems } = read([
      recipeOf(),
      recipeOf({ title: 'Twin' }),
      { ...recipeOf({ id: 'c' }), fat_g: null, ingredients: [chicken, { ...rice, qty: 'some' }], publised: true },
      recipeOf({ id: 'd', image_url: 'https://example.com/dish.jpg' }),
      7,
    ]);
    expect(problems).toEqual([
      expect.stringMatching(/^Recipe 2, "Twin", id: .* also the id of recipe 1/),
      'Recipe 3, "Chicken and rice", fat_g: Fill this in.',
      expect.stringMatching(/^Recipe 3, .*, ingredients 2, qty: Use a number/),
      expect.stringMatching(/^Recipe 3, .*: There is no field "publised"/),
      expect.stringMatching(/^Recipe 4, .*, image_url: /),
      expect.stringMatching(/^Recipe 5: /),
    ]);
  });

  it('never lets a wrong value through, and never throws', () => {
    const fields = fc.constantFrom(...Object.keys(recipeOf()));
    fc.assert(
      fc.property(fields, fc.jsonValue(), (field, value) => {
        const { recipes, problems } = read([{ ...recipeOf(), [field]: value }]);
        expect(problems.length > 0 || recipeSchema.safeParse(recipes[0]).success).toBe(true);
      }),
    );
  });
});

describe('the recipe form', () => {
  const typed = (changes: Partial<RecipeValues>) =>
    readValues({ ...(valuesOf(recipeOf()) as RecipeValues), ...changes }, new Map());

  it('saves a draft without nutrition, but never takes one empty figure for 0', () => {
    const draft = { ...blankValues('recipes', 'new'), title: 'Soup', meal_type: 'lunch', servings: '4' };
    expect(readValues(draft, new Map()).entry).toMatchObject({ kcal: 0, ingredients: [], published: false });
    expect(typed({ published: false, sugar_g: '' }).problems).toEqual([{ field: 'sugar_g', message: 'Fill this in.' }]);
  });

  it('drops the numbers of pasted steps, and an empty last ingredient', () => {
    const { ingredients } = valuesOf(recipeOf()) as RecipeValues;
    const steps = '1. Simmer the rice.\r\n\r\n2) Fry the chicken.\n';
    expect(typed({ steps, ingredients: [...ingredients, BLANK_INGREDIENT] }).entry).toEqual(recipeOf());
  });
});

describe('search', () => {
  const entries = [recipeOf({ title: 'Tomato soup' }), recipeOf({ title: 'Crème with berries', meal_type: 'snack' })];
  it.each([
    ['', ['Crème with berries', 'Tomato soup']],
    ['CREME berry', ['Crème with berries']],
    ['tomatoes dinner', ['Tomato soup']],
    ['rice snack', ['Crème with berries']],
    ['ice', []],
  ])('for "%s"', (words, titles) => {
    const listed = sortedByTitle(entries.map((entry) => ({ entry, version: 1 }))).map(({ entry }) => entry);
    expect(searchEntries(listed, words).map(({ title }) => title)).toEqual(titles);
  });
});

it('reads the example file', () => {
  expect(read(EXAMPLE_FILE)).toMatchObject({ recipes: [{ published: false }], problems: [] });
});
