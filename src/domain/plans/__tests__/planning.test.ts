import { describe, expect, it, vi } from 'vitest';

import { datesFrom, localDateOf } from '@/domain/dates/localDate';
import { multiplyNutrients, totalNutrients } from '@/domain/nutrition/nutrients';
import { MEAL_TYPES } from '@/domain/recipes/recipe';
import { targetsAt } from '@/domain/targets/dailyTargets';

import { distanceOf, isGoodDay, missedLimits } from '../dayLimits';
import { withPin } from '../mealEdits';
import { fillWeek, planAfresh, replaceExcluded } from '../planning';
import { withDays } from '../planState';
import { isPlanned, nextMealOf, readDay, readWeek } from '../readDay';
import { exactDay } from '../search/exactDay';
import { changesTo } from '../writeDay';
import { everyPortionOf, smallestMiss } from './bruteForce';
import { generatedCatalog, generatedMembers, recipeOf } from './generated';
import {
  afterEating,
  afterOtherFood,
  freshState,
  mealsOfWeek,
  MONDAY,
  plannedMeal,
  THURSDAY,
  TUESDAY,
  withCatalog,
  withTastes,
  withWeek,
} from './states';

const CATALOG = generatedCatalog(200, 'catalog');
const FRESH = freshState(CATALOG, targetsAt(1818));
const PLANNED = withWeek(FRESH);

describe('a planned week', () => {
  it('has seven good days, with no recipe over twice or on two days running', () => {
    const meals = mealsOfWeek(PLANNED);
    expect(readWeek(PLANNED, MONDAY).map((day) => isGoodDay(day.meals.filter(isPlanned), FRESH.targets))).toEqual(
      Array(7).fill(true),
    );
    meals.forEach(({ recipe }, at) => {
      expect(meals.filter((other) => other.recipe === recipe).length).toBeLessThanOrEqual(2);
      expect(meals[at + MEAL_TYPES.length]?.recipe).not.toBe(recipe);
    });
  });

  it('serves mostly whole and half servings', () => {
    expect(mealsOfWeek(PLANNED).filter(({ servings }) => servings % 0.5 === 0).length).toBeGreaterThanOrEqual(21);
  });

  it("is the same for the same seed, whatever the catalog's order, and another for another seed", () => {
    expect(withWeek(freshState(CATALOG.toReversed(), FRESH.targets)).days).toEqual(PLANNED.days);
    expect(withWeek(FRESH, 'other').days).not.toEqual(PLANNED.days);
  });

  it("doesn't depend on the catalog's order among recipes with the same figures", () => {
    const twins = CATALOG.flatMap((recipe) => [recipe, { ...recipe, id: `${recipe.id}-twin` }]);
    expect(withWeek(freshState(twins.toReversed(), FRESH.targets)).days).toEqual(
      withWeek(freshState(twins, FRESH.targets)).days,
    );
  });

  it('has no mushroom for a member who dislikes it', () => {
    const mushroomy = CATALOG.map((recipe, at) => (at % 3 === 0 ? { ...recipe, tags: ['mushroom'] } : recipe));
    const meals = mealsOfWeek(withWeek(freshState(mushroomy, FRESH.targets, { disliked_tags: ['mushroom'] })));
    expect(meals).toHaveLength(28);
    expect(meals.flatMap(({ recipe }) => recipe.tags)).not.toContain('mushroom');
  });

  it('serves favorites more often', () => {
    const favorites = CATALOG.slice(0, 12).map(({ id }) => id);
    const timesServed = (favorite_recipes: string[]) =>
      ['a', 'b', 'c', 'd', 'e', 'f']
        .flatMap((seed) => mealsOfWeek(withWeek(withTastes(FRESH, { favorite_recipes }), seed)))
        .filter(({ recipe }) => favorites.includes(recipe.id)).length;
    expect(timesServed(favorites)).toBeGreaterThan(2 * timesServed([]));
  });
});

describe('against trying every day there is', () => {
  const cases = generatedMembers(60, 'tiny').map(({ id, targets }) => {
    const recipes = generatedCatalog(7, id);
    const byMeal = MEAL_TYPES.map((meal) => recipes.filter((recipe) => recipe.meal_type === meal));
    return { recipes, byMeal, targets, smallest: smallestMiss(byMeal.map(everyPortionOf), targets) };
  });

  it('covers members who can be served and members who cannot', () => {
    expect(cases.filter(({ smallest }) => smallest === 0).length).toBeGreaterThan(5);
    expect(cases.filter(({ smallest }) => smallest > 0).length).toBeGreaterThan(5);
  });

  it('plans days that fit where one exists, and the closest day where none does', () => {
    for (const { recipes, targets, smallest } of cases) {
      for (const { verdict } of readWeek(withWeek(freshState(recipes, targets)), MONDAY)) {
        expect(distanceOf(verdict.misses)).toBeCloseTo(smallest, 6);
      }
    }
  });

  it('gets the same from the exact search alone', () => {
    for (const { byMeal, targets, smallest } of cases) {
      const day =
        exactDay(
          byMeal.map((recipes) => ({ recipes, leastKcal: 0 })),
          totalNutrients([]),
          targets,
          smallest + 0.05,
        ) ?? [];
      const totals = totalNutrients(day.map(({ recipe, servings }) => multiplyNutrients(recipe, servings)));
      expect(distanceOf(missedLimits(totals, targets))).toBeCloseTo(smallest, 6);
    }
  });

  it('finds the one day that fits by sitting exactly on two limits', () => {
    const recipes = MEAL_TYPES.map((meal) => recipeOf(meal, meal, { kcal: 300, carbs_g: 30 }));
    expect(readWeek(withWeek(freshState(recipes, targetsAt(1200))), MONDAY).every(({ verdict }) => verdict.fits)).toBe(
      true,
    );
  });
});

describe('a catalog with gaps', () => {
  it('plans nothing from an empty catalog, and says why', () => {
    const empty = freshState([], FRESH.targets);
    expect(fillWeek(empty, MONDAY, 'seed')).toEqual([]);
    expect(readDay(empty, MONDAY).meals).toMatchObject(Array(4).fill({ kind: 'empty', reason: 'no_recipes' }));
  });

  it('leaves a meal empty when every recipe for it is excluded, and feeds the member from the others', () => {
    const recipes = CATALOG.map((recipe) => (recipe.meal_type === 'snack' ? { ...recipe, tags: ['honey'] } : recipe));
    const day = readDay(withWeek(freshState(recipes, FRESH.targets, { disliked_tags: ['honey'] })), MONDAY);
    expect(day.meals[3]).toMatchObject({ kind: 'empty', reason: 'all_excluded' });
    expect(day.verdict).toEqual({ fits: false, misses: [], emptyMeals: ['snack'] });
  });

  it('copes with a recipe of 0 kcal, and with absurd figures', () => {
    const tea = recipeOf('tea', 'snack', totalNutrients([]));
    const typo = recipeOf('typo', 'lunch', { kcal: 100_000, sugar_g: 100_000 });
    const state = withWeek(
      freshState([tea, typo, ...CATALOG.filter(({ meal_type }) => meal_type !== 'snack')], FRESH.targets),
    );
    expect(readWeek(state, MONDAY).every(({ verdict }) => verdict.fits)).toBe(true);
    expect(plannedMeal(state, MONDAY, 'snack')).toMatchObject({ recipe: tea, servings: 1 });
  });
});

describe('planning again', () => {
  it('gives other meals, but keeps the eaten and the pinned', () => {
    const state = afterEating(withDays(PLANNED, withPin(PLANNED, MONDAY, 'dinner', true)), MONDAY, 'breakfast');
    const days = planAfresh(state, [MONDAY], 'again');
    expect(changesTo(state, days).map(({ meal, from, to }) => [meal, from?.recipe === to?.recipe])).toEqual([
      ['lunch', false],
      ['snack', false],
    ]);
    expect(plannedMeal(withDays(state, days), MONDAY, 'dinner').pinned).toBe(true);
    expect(readDay(withDays(state, days), MONDAY).verdict.fits).toBe(true);
  });

  it('replaces the uneaten meals of a disliked recipe, pinned too, and no other recipe', () => {
    for (const { date, meal, recipe } of mealsOfWeek(PLANNED)) {
      const state = withTastes(withDays(PLANNED, withPin(PLANNED, date, meal, true)), {
        disliked_recipes: [recipe.id],
      });
      const days = replaceExcluded(state, 'seed');
      const replaced = changesTo(state, days).filter(({ from, to }) => from?.recipe !== to?.recipe);
      expect(new Set(replaced.map(({ from }) => from?.recipe))).toEqual(new Set([recipe]));
      expect(mealsOfWeek(withDays(state, days)).map((served) => served.recipe)).not.toContain(recipe);
      expect(readDay(withDays(state, days), date).verdict.fits).toBe(true);
    }
  });
});

describe('Cook less', () => {
  const state = withWeek({ ...FRESH, cookLess: true });

  it('eats lunch and dinner on two days running, and says what to cook ahead', () => {
    const leftovers = mealsOfWeek(state).filter(({ leftover }) => leftover);
    expect(leftovers.map(({ date, meal }) => `${date.slice(-2)} ${meal}`)).toEqual([
      '05 lunch',
      '05 dinner',
      '07 lunch',
      '07 dinner',
      '09 lunch',
      '09 dinner',
    ]);
    const { recipe, servings } = plannedMeal(state, TUESDAY, 'dinner');
    expect(plannedMeal(state, MONDAY, 'dinner')).toMatchObject({ recipe, cookAhead: servings });
  });

  it('stops calling a meal a leftover once the day before has something else', () => {
    expect(plannedMeal(withDays(state, planAfresh(state, [MONDAY], 'again')), TUESDAY, 'dinner').leftover).toBe(false);
  });

  it('serves no leftover of a meal that was eaten and then disliked', () => {
    const disliked_recipes = (['lunch', 'dinner'] as const).map((meal) => plannedMeal(state, MONDAY, meal).recipe.id);
    const disliking = withTastes(afterEating(state, MONDAY, 'lunch'), { disliked_recipes });
    const after = withDays(disliking, replaceExcluded(disliking, 'seed'));
    expect(disliked_recipes).not.toContain(plannedMeal(after, TUESDAY, 'lunch').recipe.id);
  });

  it('replaces a disliked dish and its leftover with a new pair', () => {
    const disliking = withTastes(state, { disliked_recipes: [plannedMeal(state, MONDAY, 'dinner').recipe.id] });
    const after = withDays(disliking, replaceExcluded(disliking, 'seed'));
    expect(plannedMeal(after, TUESDAY, 'dinner')).toMatchObject({
      leftover: true,
      recipe: plannedMeal(after, MONDAY, 'dinner').recipe,
    });
    expect(plannedMeal(after, TUESDAY, 'lunch').leftover).toBe(true);
  });
});

describe('recipes that staff change', () => {
  const edited = (id: string, fields: object) =>
    CATALOG.map((recipe) => (recipe.id === id ? { ...recipe, ...fields } : recipe));

  it('gives the figures of the planned servings, not of the whole recipe', () => {
    const slots = [{ meal_type: 'lunch' as const, recipe_id: 'rice', servings: 1.25 }];
    const state = withDays(freshState([recipeOf('rice', 'lunch', { servings: 4, kcal: 400 })], FRESH.targets), [
      { date: MONDAY, slots },
    ]);
    expect(plannedMeal(state, MONDAY, 'lunch').nutrients.kcal).toBe(500);
  });

  it("keeps an eaten meal's figures when its recipe is edited", () => {
    const { recipe, nutrients } = plannedMeal(PLANNED, MONDAY, 'lunch');
    const state = withCatalog(afterEating(PLANNED, MONDAY, 'lunch'), edited(recipe.id, { kcal: 999 }));
    expect(plannedMeal(state, MONDAY, 'lunch').nutrients).toEqual(nutrients);
  });

  it('still reads a week whose recipe has gone from the catalog altogether', () => {
    const { id } = plannedMeal(PLANNED, THURSDAY, 'dinner').recipe;
    const state = withCatalog(
      PLANNED,
      CATALOG.filter((recipe) => recipe.id !== id),
    );
    expect(readDay(state, THURSDAY).meals[2]).toEqual({
      kind: 'empty',
      meal: 'dinner',
      reason: 'recipe_gone',
      changeable: true,
    });
  });
});

describe('dates', () => {
  it('never fills or changes a past day', () => {
    expect(fillWeek({ ...FRESH, today: THURSDAY }, MONDAY, 'seed').map(({ date }) => date)).toEqual(
      datesFrom(THURSDAY, 4),
    );
    expect(planAfresh({ ...PLANNED, today: THURSDAY }, [MONDAY, THURSDAY], 'seed').map(({ date }) => date)).toEqual([
      THURSDAY,
    ]);
  });

  it("loses nothing when the week's first day changes", () => {
    expect(
      fillWeek({ ...PLANNED, today: THURSDAY, firstWeekday: 3 }, THURSDAY, 'seed').map(({ date }) => date),
    ).toEqual(['2027-01-11', '2027-01-12']);
  });

  it.each([
    ['Asia/Tokyo', '2027-03-08T22:00Z', '2027-03-09'],
    ['Pacific/Honolulu', '2027-03-11T09:00Z', '2027-03-10'],
    ['Pacific/Auckland', '2027-03-09T11:30Z', '2027-03-10'],
    ['America/New_York', '2027-03-13T17:00Z', '2027-03-13'],
  ])("plans from the member's own today in %s", (zone, instant, today) => {
    vi.stubEnv('TZ', zone);
    const days = fillWeek({ ...FRESH, today: localDateOf(Date.parse(instant)) }, today, 'seed');
    vi.unstubAllEnvs();
    expect([days[0].date, days.at(-1)?.date]).toEqual([today, '2027-03-14']);
  });

  it('moves on to the next meal when one is eaten or its time has passed', () => {
    const next = (state: typeof PLANNED, hour: number) => nextMealOf(readDay({ ...state, hour }, MONDAY))?.meal;
    expect([7, 12, 18, 23].map((hour) => next(PLANNED, hour))).toEqual(MEAL_TYPES);
    expect(next(afterEating(PLANNED, MONDAY, 'breakfast'), 7)).toBe('lunch');
    expect(next(afterOtherFood(PLANNED, 'breakfast', { kcal: 350 }), 7)).toBe('lunch');
    expect(next(afterOtherFood(PLANNED, 'breakfast', { kcal: 80 }), 7)).toBe('breakfast');
  });
});
