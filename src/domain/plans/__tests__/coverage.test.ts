import { describe, expect, it } from 'vitest';

import { MEAL_TYPES, type MealType, type Recipe } from '@/domain/recipes/recipe';

import { coverageOf } from '../coverage';
import { recipeOf } from './generated';

const CATALOG = MEAL_TYPES.flatMap((meal) => [1, 2, 3, 4].map((number) => recipeOf(`${meal}-${number}`, meal)));
const withAll = (meal: MealType, fields: Partial<Recipe>) =>
  CATALOG.map((recipe) => (recipe.meal_type === meal ? { ...recipe, ...fields } : recipe));

describe('coverage', () => {
  it('calls a varied week that fits served', () => {
    expect(coverageOf(CATALOG, 'vegan', 2000)).toEqual({ level: 'served' });
  });

  it('names the meal that a diet leaves without a recipe', () => {
    expect(coverageOf(withAll('breakfast', { tags: ['egg'] }), 'vegan', 2000)).toEqual({
      level: 'unserved',
      meal: 'breakfast',
      cause: 'no_recipes',
    });
    expect(coverageOf(withAll('dinner', { published: false }), 'none', 2000)).toMatchObject({
      meal: 'dinner',
      cause: 'no_recipes',
    });
  });

  it('names the meal that has too few recipes for a varied week', () => {
    expect(coverageOf(CATALOG.slice(0, -1), 'none', 2000)).toEqual({ level: 'repetitive', meal: 'snack' });
  });

  it.each([
    ['breakfast', 'sugar', { sugar_g: 90 }],
    ['dinner', 'cholesterol', { cholesterol_mg: 500 }],
    ['lunch', 'carbs', { carbs_g: 220 }],
  ] as const)('blames %s and %s', (meal, cause, figures) => {
    expect(coverageOf(withAll(meal, figures), 'none', 2000)).toEqual({ level: 'unserved', meal, cause });
  });

  it('blames calories when even four servings of everything are too few', () => {
    const light = CATALOG.map((recipe) => ({ ...recipe, kcal: 150, carbs_g: 10, sugar_g: 1, cholesterol_mg: 0 }));
    expect(coverageOf(light, 'none', 3500)).toMatchObject({ level: 'unserved', cause: 'kcal_low' });
  });
});
