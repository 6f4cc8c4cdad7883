import { describe, expect, it } from 'vitest';

import type { Recipe } from '@/domain/recipes/recipe';

import { dietTagsNeededBy } from '../dietWords';
import type { CatalogEntry } from '../entries';
import { publishingProblems } from '../publishChecks';
import { challengeOf, exerciseOf, recipeOf } from './someEntries';

const exercises = new Map([exerciseOf(), exerciseOf({ id: 'draft', published: false })].map((one) => [one.id, one]));
const faultyFields = (entry: CatalogEntry) => publishingProblems(entry, exercises).map(({ field }) => field);
const withIngredient = (name: string, tag: string): Partial<Recipe> => ({
  ingredients: [{ name, tag, qty: 1, unit: '', category: 'other' }],
});

describe('diet tags that a name calls for', () => {
  it.each([
    ['Chicken thighs', ['poultry']],
    ['turkey bacon', ['poultry']],
    ['beef stock', ['meat']],
    ['ANCHOVIES', ['fish']],
    ['swordfish steak', ['fish']],
    ['crab meat', ['shellfish']],
    ['egg noodles', ['egg', 'gluten']],
    ['crème fraîche', ['dairy']],
    ['half-and-half', ['dairy']],
    ['almond milk', ['nuts']],
    ['peanut butter', ['peanut']],
    ['butter or almond butter', ['dairy', 'nuts']],
    ['gluten-free egg pasta', ['egg']],
    ['vegan cashew cheese', ['nuts']],
  ])('%s', (name, tags) => expect(dietTagsNeededBy(name)).toEqual(tags));

  it.each([
    'eggplant',
    'butternut squash',
    'butter beans',
    'nutmeg',
    'coconut cream',
    'honeydew melon',
    'buckwheat',
    'corn tortillas',
    'oyster mushrooms',
    'water chestnuts',
    'chickpeas',
  ])('%s needs none', (name) => expect(dietTagsNeededBy(name)).toEqual([]));
});

describe('checks before publishing', () => {
  it.each<[string, Partial<Recipe>, string[]]>([
    ['a sound recipe', {}, []],
    ['calories with a digit missing', { kcal: 50 }, ['kcal']],
    ['kilojoules for calories', { kcal: 2090 }, ['kcal']],
    ['no calories', { kcal: 0 }, ['kcal']],
    ['fiber counted as giving no energy', { kcal: 60, carbs_g: 30, fiber_g: 20, protein_g: 5, fat_g: 0 }, []],
    ['more sugar than carbs', { sugar_g: 45 }, ['sugar_g']],
    ['net carbs for carbs', { sugar_g: 25, fiber_g: 25 }, ['fiber_g']],
    ['too much cholesterol', { cholesterol_mg: 10_000 }, ['cholesterol_mg']],
    ['nothing to cook', { author: '', ingredients: [], steps: [] }, ['author', 'ingredients', 'steps']],
    ['chicken with no tag', withIngredient('chicken', ''), ['ingredients.0.tag']],
    ['chicken with the tag on the recipe', { ...withIngredient('chicken', ''), tags: ['poultry'] }, []],
    ['pork that is not also meat', withIngredient('guanciale', 'pork'), ['ingredients.0.tag']],
    ['a tag that members cannot choose', { tags: ['mushrooms'] }, ['tags']],
    ['a draft', { published: false, kcal: 0, steps: [] }, []],
  ])('%s', (_what, changes, fields) => expect(faultyFields(recipeOf(changes))).toEqual(fields));

  it('holds a challenge to its days and to published exercises', () => {
    const tasks = [
      { day: 8, exercise_id: 'heel-raises', amount: 500 },
      { day: 1, exercise_id: 'unknown', amount: 5 },
      { day: 1, exercise_id: 'draft', amount: 5 },
    ];
    expect(faultyFields(challengeOf({ tasks }))).toEqual([
      'tasks.0.day',
      'tasks.0.amount',
      'tasks.1.exercise_id',
      'tasks.2.exercise_id',
    ]);
    expect(faultyFields(challengeOf({ tasks: [] }))).toEqual(['tasks']);
  });
});
