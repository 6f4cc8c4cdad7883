import { describe, expect, it } from 'vitest';

import { changeProblems } from '@/domain/catalog/changeChecks';
import { readValues, valuesOf } from '@/domain/catalog/entryForms';
import { totalNutrients } from '@/domain/nutrition/nutrients';
import { MEAL_TYPES, type Recipe } from '@/domain/recipes/recipe';
import { TAGS_RULED_OUT } from '@/domain/recipes/tags';

import pantry from '../data/pantry.json';
import { sampleRecipes } from '../recipes';
import { sampleChallenges, sampleExercises } from '../workouts';

const recipes = sampleRecipes();
const USUAL_KCAL = { breakfast: 400, lunch: 500, dinner: 550, snack: 200 };

const without = (tags: readonly string[]) => (recipe: Recipe) => !recipe.tags.some((tag) => tags.includes(tag));

describe.each(MEAL_TYPES)('the sample %s recipes', (meal) => {
  const ofMeal = recipes.filter(({ meal_type }) => meal_type === meal);

  it('leave a choice to members who avoid much', () => {
    expect(ofMeal.length).toBeGreaterThanOrEqual(24);
    expect(ofMeal.filter(without(TAGS_RULED_OUT.vegan)).length).toBeGreaterThanOrEqual(ofMeal.length / 3);
    expect(ofMeal.filter(without(['gluten', 'onion', 'garlic', 'tomato'])).length).toBeGreaterThanOrEqual(
      ofMeal.length / 2,
    );
    expect(ofMeal.filter(({ tags }) => tags.length === 0).length).toBeGreaterThanOrEqual(3);
  });

  it('are of a usual size, and under the carb and sugar shares on average', () => {
    for (const { title, kcal } of ofMeal) expect(Math.abs(kcal / USUAL_KCAL[meal] - 1), title).toBeLessThan(0.2);
    const { kcal, carbs_g, sugar_g, protein_g } = totalNutrients(ofMeal);
    expect((4 * carbs_g) / kcal).toBeLessThan(0.38);
    expect((4 * sugar_g) / kcal).toBeLessThan(0.1);
    expect((4 * protein_g) / kcal).toBeGreaterThan(0.23);
  });
});

describe('the samples', () => {
  const catalog = { recipes, exercises: sampleExercises(), challenges: sampleChallenges() };

  it('get their nutrition from the food table', () => {
    // SR28: 121 kcal in 100 g of edamame and 22 in lemon juice. A cup is 155 g, and a quarter of a lemon gives 12 g.
    const edamame = recipes.find(({ title }) => title.startsWith('Warm edamame'));
    expect(edamame?.kcal).toBe(Math.round(1.55 * 121 + 0.12 * 22));
  });

  it('pass the checks before publishing', () => {
    expect(changeProblems(catalog, { exercises: [], challenges: [] })).toEqual([]);
  });

  it('come back from the staff forms unchanged', () => {
    const exercises = new Map(catalog.exercises.map((exercise) => [exercise.id, exercise]));
    for (const entry of Object.values(catalog).flat())
      expect(readValues(valuesOf(entry), exercises).entry).toEqual(entry);
  });

  it('use every food of the pantry', () => {
    const used = new Set(recipes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)));
    expect([...used].sort()).toEqual(Object.keys(pantry).sort());
  });

  it('share few enough foods for a short shopping list', () => {
    expect(Object.keys(pantry).length).toBeLessThanOrEqual(85);
  });

  it('lean on no single nut or seed, even for vegans', () => {
    const vegan = recipes.filter(without(TAGS_RULED_OUT.vegan));
    for (const food of Object.keys(pantry).filter((name) => /seeds|hemp|almonds|peanut|tahini/.test(name))) {
      const holding = vegan.filter(({ ingredients }) => ingredients.some(({ name }) => name === food));
      expect(holding.length / vegan.length, food).toBeLessThan(0.2);
    }
  });

  it('call only for gluten-free oats', () => {
    expect(Object.keys(pantry).filter((name) => name.includes('oats'))).toEqual(['gluten-free oats']);
  });

  it('give each temperature in both scales, and no amount in a step', () => {
    for (const step of recipes.flatMap(({ steps }) => steps)) {
      expect(step).not.toMatch(/\d ?(g|ml|cups?|tsp|tbsp|teaspoons?|tablespoons?)\b/);
      for (const [, fahrenheit, celsius] of step.matchAll(/(\d+)°F(?: \((\d+)°C\))?/g))
        expect(Math.abs((Number(fahrenheit) - 32) / 1.8 - Number(celsius)), step).toBeLessThan(5);
    }
  });
});
