import { describe, expect, it } from 'vitest';

import { generatedMembers } from '@/domain/plans/__tests__/generated';
import { freshState, mealsOfWeek, MONDAY, withWeek } from '@/domain/plans/__tests__/states';
import { COVERAGE_DIETS, COVERAGE_KCAL, coverageOf } from '@/domain/plans/coverage';
import { isGoodDay } from '@/domain/plans/dayLimits';
import type { PlanState } from '@/domain/plans/planState';
import { isPlanned, readWeek } from '@/domain/plans/readDay';
import { foodNeedsOf } from '@/domain/shopping/foodNeeds';

import { sampleRecipes } from '../recipes';

// TEST_SEED draws other members. The figures in docs/targets-and-plans.md are the ones printed here.
const MEMBERS = generatedMembers(700, process.env.TEST_SEED ?? 'samples');
const RECIPES = sampleRecipes();

const weeksOf = (members: typeof MEMBERS, cookLess: boolean) =>
  members.map(({ id, targets, tastes }) => withWeek({ ...freshState(RECIPES, targets, tastes), cookLess }, id));
const meanOf = (weeks: PlanState[], measure: (week: PlanState) => number | boolean) =>
  weeks.reduce((sum, week) => sum + Number(measure(week)), 0) / weeks.length;
const percent = (share: number) => `${(100 * share).toFixed(1)}%`;

const fitsAllWeek = (week: PlanState) => readWeek(week, MONDAY).every(({ verdict }) => verdict.fits);
const goodShare = (week: PlanState) =>
  readWeek(week, MONDAY).filter(({ meals }) => isGoodDay(meals.filter(isPlanned), week.targets)).length / 7;
const isVaried = (week: PlanState) =>
  mealsOfWeek(week).every(({ recipe }, _, meals) => meals.filter((other) => other.recipe === recipe).length <= 2);

describe('the sample catalog', () => {
  const weeks = weeksOf(MEMBERS, false);

  it('gives seven fitting days to 98% of members', () => {
    const [fitting, good, varied] = [fitsAllWeek, goodShare, isVaried].map((measure) => meanOf(weeks, measure));
    console.info(`Fitting weeks ${percent(fitting)}, good days ${percent(good)}, varied weeks ${percent(varied)}`);
    expect(fitting).toBeGreaterThanOrEqual(0.98);
  });

  it('serves every diet at every calorie level of the coverage report', () => {
    const cells = COVERAGE_DIETS.flatMap((diet) =>
      COVERAGE_KCAL.map((kcal) => ({ diet, kcal, ...coverageOf(RECIPES, diet, kcal) })),
    );
    expect(cells.filter(({ level }) => level !== 'served')).toEqual([]);
  });

  it('with Cook less, has 35% fewer lunches and dinners to cook and 25% fewer shopping lines, and fits as often', () => {
    const [usual, less] = [weeks.slice(0, 140), weeksOf(MEMBERS.slice(0, 140), true)];
    const saved = (measure: (week: PlanState) => number) => 1 - meanOf(less, measure) / meanOf(usual, measure);
    const toCook = (week: PlanState) => mealsOfWeek(week).filter(({ leftover }) => !leftover);
    const cooked = saved((week) => toCook(week).filter(({ meal }) => meal === 'lunch' || meal === 'dinner').length);
    const prepared = saved((week) => toCook(week).length);
    const recipes = saved((week) => new Set(mealsOfWeek(week).map(({ recipe }) => recipe)).size);
    const linesOf = (week: PlanState) => foodNeedsOf(mealsOfWeek(week)).length;
    const lines = saved(linesOf);
    console.info(
      `Cook less saves ${percent(cooked)} of lunches and dinners, ${percent(prepared)} of all meals, ` +
        `${percent(recipes)} of recipes and ${percent(lines)} of ${meanOf(usual, linesOf).toFixed(0)} shopping lines; good days ${percent(meanOf(less, goodShare))}`,
    );
    expect(cooked).toBeGreaterThanOrEqual(0.35);
    expect(lines).toBeGreaterThanOrEqual(0.25);
    expect(meanOf(less, fitsAllWeek)).toBe(meanOf(usual, fitsAllWeek));
  });
});
