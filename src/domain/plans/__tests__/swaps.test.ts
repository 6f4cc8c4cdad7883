import { describe, expect, it } from 'vitest';

import { netCarbs } from '@/domain/nutrition/nutrients';
import { MEAL_TYPES } from '@/domain/recipes/recipe';
import { targetsAt } from '@/domain/targets/dailyTargets';

import { distanceOf } from '../dayLimits';
import { withPin } from '../mealEdits';
import { withDays, type PlanState } from '../planState';
import { isPlanned, readDay } from '../readDay';
import { closerOptionsFor, swapsFor } from '../swaps';
import { everyPortionOf, smallestMiss } from './bruteForce';
import { generatedCatalog, generatedMembers, recipeOf } from './generated';
import { afterEating, freshState, MONDAY, plannedMeal, THURSDAY, withCatalog, withWeek } from './states';

const CATALOG = generatedCatalog(100, 'swaps');
const PLANNED = withWeek(freshState(CATALOG, targetsAt(1818)));
const PLAIN = MEAL_TYPES.map((meal) => recipeOf(meal, meal));
const netCarbsOn = (state: PlanState) =>
  readDay(state, MONDAY)
    .meals.filter(isPlanned)
    .reduce((sum, { nutrients }) => sum + netCarbs(nutrients), 0);

describe('swaps', () => {
  it('make no room by resizing a meal whose time is over', () => {
    const states = generatedMembers(24, 'late').map(({ id, targets }) => withWeek(freshState(CATALOG, targets), id));
    const movedAt = (hour: number) =>
      new Set(
        states
          .flatMap((state) => swapsFor({ ...state, hour }, MONDAY, 'dinner').options)
          .flatMap(({ moves }) => moves.map(({ meal }) => meal)),
      );
    expect([...movedAt(7)]).toEqual(expect.arrayContaining(['breakfast', 'lunch']));
    expect([...movedAt(17)]).toEqual(['snack']);
  });

  it('are exactly the recipes that fit with other meals moved by half a serving at most', () => {
    let offered = 0;
    for (const [at, { id, targets }] of generatedMembers(24, 'swappers').entries()) {
      const state = withWeek(freshState(CATALOG, targets), id);
      const meal = MEAL_TYPES[at % MEAL_TYPES.length];
      const others = MEAL_TYPES.filter((other) => other !== meal).map((other) => {
        const { recipe, servings } = plannedMeal(state, MONDAY, other);
        return everyPortionOf([recipe]).filter((choice) => Math.abs(choice.servings - servings) <= 0.5);
      });
      const fitting = state.menu.allowed[meal]
        .filter((recipe) => recipe !== plannedMeal(state, MONDAY, meal).recipe)
        .filter((recipe) => smallestMiss([...others, everyPortionOf([recipe])], targets) < 1e-9);
      const { options } = swapsFor(state, MONDAY, meal);
      expect(new Set(options.map(({ recipe }) => recipe))).toEqual(new Set(fitting));
      offered += options.length;
    }
    expect(offered).toBeGreaterThan(100);
  });

  it('say truly what they change, and put those that need no other change first', () => {
    const { options } = swapsFor(PLANNED, MONDAY, 'lunch');
    const moving = options.map(({ moves }) => moves.length > 0);
    expect(new Set(moving).size).toBe(2);
    expect(moving).toEqual(moving.toSorted());
    for (const { day, change, moves } of options) {
      const after = withDays(PLANNED, [day]);
      expect(readDay(after, MONDAY).verdict.fits).toBe(true);
      expect(change.kcal).toBeCloseTo(readDay(after, MONDAY).totals.kcal - readDay(PLANNED, MONDAY).totals.kcal);
      expect(change.netCarbs).toBeCloseTo(netCarbsOn(after) - netCarbsOn(PLANNED));
      for (const { meal, to } of moves) expect(plannedMeal(after, MONDAY, meal).servings).toBe(to);
    }
  });

  it('move no eaten or pinned meal, and are not offered for an eaten one', () => {
    const state = afterEating(withDays(PLANNED, withPin(PLANNED, MONDAY, 'dinner', true)), MONDAY, 'breakfast');
    const moved = swapsFor(state, MONDAY, 'lunch').options.flatMap(({ moves }) => moves.map(({ meal }) => meal));
    expect(moved.filter((meal) => meal !== 'snack')).toEqual([]);
    expect(swapsFor(state, MONDAY, 'breakfast').options).toEqual([]);
  });

  it("are offered for Thursday's dinner after staff delete it", () => {
    const { id } = plannedMeal(PLANNED, THURSDAY, 'dinner').recipe;
    const state = withCatalog(
      PLANNED,
      CATALOG.map((recipe) => ({ ...recipe, archived: recipe.id === id })),
    );
    expect(plannedMeal(state, THURSDAY, 'dinner').withdrawn).toBe(true);
    expect(swapsFor(state, THURSDAY, 'dinner').options.length).toBeGreaterThan(0);
  });

  it.each([
    ['sugar', { sugar_g: 90 }],
    ['cholesterol', { cholesterol_mg: 600 }],
    ['carbs', { carbs_g: 250 }],
    ['kcal_high', { kcal: 4000 }],
  ])('name %s when that is in the way', (limit, figures) => {
    const state = withCatalog(withWeek(freshState(PLAIN, targetsAt(2000))), [
      ...PLAIN,
      recipeOf('other', 'lunch', figures),
    ]);
    expect(swapsFor(state, MONDAY, 'lunch')).toEqual({ options: [], obstacle: limit });
    expect(swapsFor(state, MONDAY, 'dinner').obstacle).toBe('no_other_recipe');
  });
});

describe('on an "adjust" day', () => {
  const sweet = PLAIN.map((recipe) => (recipe.id === 'lunch' ? { ...recipe, sugar_g: 150 } : recipe));
  const slots = sweet.map(({ id, meal_type }) => ({ meal_type, recipe_id: id, servings: 1 }));
  const lunches = [recipeOf('less-sweet', 'lunch', { sugar_g: 110 }), recipeOf('savory', 'lunch')];
  const state = withDays(freshState([...sweet, ...lunches], targetsAt(2000)), [{ date: MONDAY, slots }]);

  it('Swap offers only what makes it fit', () => {
    expect(swapsFor(state, MONDAY, 'lunch').options.map(({ recipe }) => recipe.id)).toEqual(['savory']);
  });

  it('Get closer offers what narrows the miss, the closest first', () => {
    const options = closerOptionsFor(state, MONDAY);
    expect(options.slice(0, 3).map(({ recipe }) => recipe.id)).toEqual(['savory', 'less-sweet', 'lunch']);
    for (const { day, misses } of options) {
      expect(readDay(withDays(state, [day]), MONDAY).verdict.misses).toEqual(misses);
      expect(distanceOf(misses)).toBeLessThan(distanceOf(readDay(state, MONDAY).verdict.misses));
    }
  });

  it('Get closer leaves out the meals whose time is over', () => {
    const mealsAt = (hour: number) => closerOptionsFor({ ...state, hour }, MONDAY).map(({ meal }) => meal);
    expect(mealsAt(7)).toContain('lunch');
    expect(mealsAt(17)).toEqual(mealsAt(7).filter((meal) => meal === 'dinner' || meal === 'snack'));
  });

  it('and only then does Get closer offer anything', () => {
    expect(closerOptionsFor(PLANNED, MONDAY)).toEqual([]);
  });
});
