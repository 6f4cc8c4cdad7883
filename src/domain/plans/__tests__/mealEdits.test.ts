import { describe, expect, it } from 'vitest';

import { MEAL_TYPES } from '@/domain/recipes/recipe';
import { targetsAt } from '@/domain/targets/dailyTargets';

import { copiedDay, restOfToday, servingsStep, withPin, withServings } from '../mealEdits';
import { planOn, withDays, type PlanState } from '../planState';
import { isPlanned, readDay } from '../readDay';
import { generatedCatalog, recipeOf } from './generated';
import {
  afterEating,
  afterOtherFood,
  freshState,
  MONDAY,
  plannedMeal,
  THURSDAY,
  TUESDAY,
  withTastes,
  withWeek,
} from './states';

const PLANNED = withWeek(freshState(generatedCatalog(200, 'edits'), targetsAt(2000)));

describe('changing servings', () => {
  const recipes = MEAL_TYPES.map((meal) => recipeOf(meal, meal, { sugar_g: meal === 'snack' ? 32 : 5 }));
  const slots = recipes.map(({ id, meal_type }) => ({ meal_type, recipe_id: id, servings: 1 }));
  const state = withDays(freshState(recipes, targetsAt(2000)), [{ date: MONDAY, slots }]);

  it('takes a step that keeps the day inside its limits', () => {
    expect(plannedMeal(withDays(state, withServings(state, MONDAY, 'lunch', 1.25)), MONDAY, 'lunch').servings).toBe(
      1.25,
    );
  });

  it('says which limit a step would break, and does not take it', () => {
    expect(servingsStep(state, MONDAY, 'snack', 1.25)).toMatchObject({
      stop: 'limit',
      miss: { limit: 'sugar', by: 5 },
    });
    expect(servingsStep(state, MONDAY, 'lunch', 0.5)).toMatchObject({
      stop: 'limit',
      miss: { limit: 'kcal_low', by: 50 },
    });
    expect(withServings(state, MONDAY, 'snack', 1.25)).toEqual([]);
  });

  it.each([0.25, 4.25, 1.1, NaN])('refuses %d servings', (servings) => {
    expect(servingsStep(state, MONDAY, 'lunch', servings)).toEqual({ allowed: false, stop: 'range' });
  });

  it('lets an "adjust" day come closer, but not go further', () => {
    const hungry = { ...state, targets: targetsAt(3000) };
    expect(servingsStep(hungry, MONDAY, 'lunch', 1.25).allowed).toBe(true);
    expect(servingsStep(hungry, MONDAY, 'lunch', 0.75)).toMatchObject({ stop: 'limit', miss: { limit: 'kcal_low' } });
  });

  it('leaves eaten meals and past days alone', () => {
    expect(servingsStep(afterEating(state, MONDAY, 'lunch'), MONDAY, 'lunch', 1.25)).toMatchObject({ stop: 'locked' });
    expect(servingsStep({ ...state, today: TUESDAY }, MONDAY, 'lunch', 1.25)).toMatchObject({ stop: 'locked' });
  });
});

describe('copying a day', () => {
  it('copies its meals and servings, from a past day too, without its pins', () => {
    const state = { ...withDays(PLANNED, withPin(PLANNED, MONDAY, 'lunch', true)), today: TUESDAY };
    expect(copiedDay(state, MONDAY, THURSDAY)).toEqual({ date: THURSDAY, slots: planOn(PLANNED, MONDAY)?.slots });
  });

  it('changes the servings when only that makes the copy fit', () => {
    const state = { ...PLANNED, targets: targetsAt(1500) };
    const copy = copiedDay(state, MONDAY, THURSDAY);
    if (typeof copy === 'string') throw new Error(copy);
    expect(copy.slots.map(({ recipe_id }) => recipe_id)).toEqual(
      planOn(state, MONDAY)?.slots.map(({ recipe_id }) => recipe_id),
    );
    expect(readDay(withDays(state, [copy]), THURSDAY).verdict.fits).toBe(true);
  });

  it('says why it refuses', () => {
    const disliking = withTastes(PLANNED, { disliked_recipes: [plannedMeal(PLANNED, MONDAY, 'lunch').recipe.id] });
    expect(copiedDay({ ...PLANNED, today: THURSDAY }, MONDAY, TUESDAY)).toBe('past');
    expect(copiedDay(PLANNED, '2027-02-01', TUESDAY)).toBe('not_planned');
    expect(copiedDay(disliking, MONDAY, TUESDAY)).toBe('excluded');
    expect(copiedDay({ ...PLANNED, targets: { ...PLANNED.targets, sugar_g: 1 } }, MONDAY, TUESDAY)).toBe(
      'does_not_fit',
    );
  });
});

describe('fitting the rest of today', () => {
  const breakfasted = afterEating(PLANNED, MONDAY, 'breakfast');

  function applied(state: PlanState) {
    const preview = restOfToday(state);
    if (!('day' in preview)) throw new Error(preview.outcome);
    return { preview, day: readDay(withDays(state, [preview.day]), MONDAY) };
  }

  it('plans the uneaten meals around what was eaten', () => {
    const state = afterOtherFood(breakfasted, 'snack', { kcal: 420, carbs_g: 45, sugar_g: 18 });
    expect(readDay(state, MONDAY)).toMatchObject({ canFitRest: true, verdict: { fits: true } });
    const { preview, day } = applied(state);
    expect(preview).toMatchObject({ outcome: 'fits', totals: day.totals });
    expect(preview.changes.map(({ meal }) => meal)).not.toContain('breakfast');
    expect(day).toMatchObject({ canFitRest: false, countsOtherFood: true, verdict: { fits: true } });
  });

  it('changes no meal whose time is over, logged or not', () => {
    const state = { ...afterOtherFood(PLANNED, 'snack', { kcal: 600, carbs_g: 70, sugar_g: 30 }), hour: 17 };
    const { preview } = applied(state);
    expect(preview.takenAsEaten).toEqual(['breakfast', 'lunch']);
    expect(preview.changes.map(({ meal }) => meal)).toEqual(['dinner', 'snack']);

    const late = { ...afterEating(state, MONDAY, 'snack'), hour: 22 };
    expect(readDay(late, MONDAY).canFitRest).toBe(false);
    expect(restOfToday(late)).toEqual({ outcome: 'nothing_left' });
  });

  it('has nothing more to offer once its closest meals are taken', () => {
    for (const kcal of [700, 900, 1200, 1600]) {
      const state = afterOtherFood(breakfasted, 'snack', { kcal, carbs_g: kcal / 6, sugar_g: kcal / 10 });
      const { preview } = applied(state);
      expect(restOfToday(withDays(state, [preview.day]))).toMatchObject({ outcome: 'closest', changes: [] });
    }
  });

  it('takes a meal eaten out as that meal', () => {
    const { day } = applied(afterOtherFood(breakfasted, 'lunch', { kcal: 900, carbs_g: 70, sugar_g: 8 }));
    expect(day.meals[1]).toMatchObject({ ateInstead: true, changeable: false });
    expect(day.verdict.fits).toBe(true);
  });

  it('no longer expects a meal that was eaten out, even before the day is fitted', () => {
    const stillToEat = (kcal: number) => readDay(afterOtherFood(breakfasted, 'dinner', { kcal }), MONDAY).stillToEat;
    expect([stillToEat(90).length, stillToEat(900).length]).toEqual([3, 2]);
  });

  it('never skips or skimps a meal, even when nothing can fit', () => {
    const { preview, day } = applied(afterOtherFood(breakfasted, 'snack', { kcal: 2500, carbs_g: 300, sugar_g: 200 }));
    expect(preview.outcome).toBe('closest');
    const [, lunch, dinner, snack] = day.meals.filter(isPlanned);
    expect(Math.min(lunch.nutrients.kcal, dinner.nutrients.kcal)).toBeGreaterThanOrEqual(300);
    expect(snack.servings).toBeGreaterThanOrEqual(0.5);
  });

  it('has nothing to do after a small bite, or after the last meal', () => {
    expect(restOfToday(afterOtherFood(breakfasted, 'snack', { kcal: 20 })).outcome).toBe('already_fits');
    const done = MEAL_TYPES.reduce((state, meal) => afterEating(state, MONDAY, meal), PLANNED);
    expect(restOfToday(afterOtherFood(done, 'snack', { kcal: 900 })).outcome).toBe('nothing_left');
  });
});
