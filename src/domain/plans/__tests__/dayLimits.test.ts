import { describe, expect, it } from 'vitest';

import { totalNutrients, type Nutrients } from '@/domain/nutrition/nutrients';
import { MEAL_TYPES } from '@/domain/recipes/recipe';
import { targetsAt } from '@/domain/targets/dailyTargets';

import { isGoodDay, judgeDay } from '../dayLimits';

const food = (amounts: Partial<Nutrients>) => ({ ...totalNutrients([]), ...amounts });
const judge = (amounts: Partial<Nutrients>, targets = targetsAt(2000)) => judgeDay(food(amounts), MEAL_TYPES, targets);

describe('judgeDay', () => {
  it.each([1800, 2200])('counts a day of %i kcal that sits on every limit as fitting', (kcal) => {
    expect(judge({ kcal, carbs_g: 200, sugar_g: 50 + (0.1 + 0.2 - 0.3) * 1000, cholesterol_mg: 300 }).fits).toBe(true);
  });

  it('names each missed limit and by how much, the worst first', () => {
    expect(judge({ kcal: 2250, carbs_g: 210, sugar_g: 75, cholesterol_mg: 330 }).misses).toEqual([
      { limit: 'sugar', bound: 50, by: 25 },
      { limit: 'cholesterol', bound: 300, by: 30 },
      { limit: 'carbs', bound: 200, by: 10 },
      { limit: 'kcal_high', bound: 2200, by: 50 },
    ]);
  });

  it('keeps the floor even within 10% of the target', () => {
    expect(judge({ kcal: 1450 }, targetsAt(1550, 1500)).misses).toEqual([{ limit: 'kcal_low', bound: 1500, by: 50 }]);
  });

  it('does not call a day with an empty meal fitting', () => {
    const verdict = judgeDay(food({ kcal: 2000 }), ['breakfast', 'lunch', 'dinner'], targetsAt(2000));
    expect(verdict).toEqual({ fits: false, misses: [], emptyMeals: ['snack'] });
  });
});

describe('isGoodDay', () => {
  it.each([
    ['balanced', [500, 600, 700, 200], 30, true],
    ['short of protein', [500, 600, 700, 200], 28, false],
    ['6% under the target', [500, 600, 580, 200], 30, false],
    ['with a tiny breakfast', [280, 700, 800, 200], 30, false],
    ['with a huge snack', [400, 500, 550, 550], 30, false],
  ])('%s', (_, kcals, protein_g, good) => {
    const meals = MEAL_TYPES.map((meal, at) => ({ meal, nutrients: food({ kcal: kcals[at], protein_g }) }));
    expect(isGoodDay(meals, targetsAt(2000))).toBe(good);
  });
});
