import { describe, expect, it } from 'vitest';

import { targetsAt } from '@/domain/targets/dailyTargets';

import { NO_TASTES, type Tastes } from '../menu';
import { withDays, type PlanState } from '../planState';
import { readDay, readWeek } from '../readDay';
import { basisOf, mergedNotice, upkeepOf } from '../upkeep';
import { generatedCatalog } from './generated';
import {
  afterEating,
  freshState,
  MONDAY,
  plannedMeal,
  THURSDAY,
  TUESDAY,
  withCatalog,
  withTastes,
  withWeek,
} from './states';

const CATALOG = generatedCatalog(200, 'upkeep');
const FRESH = freshState(CATALOG, targetsAt(2000));
const PLANNED = withWeek(FRESH);
const CHECKED = basisOf(PLANNED, NO_TASTES);

const upkeepAfterChange = (state: PlanState, tastes: Tastes = NO_TASTES) =>
  upkeepOf(state, basisOf(state, tastes), CHECKED, 'user');

describe('the upkeep', () => {
  it('plans the current week without a notice, and then has nothing to do', () => {
    const { days, notice } = upkeepOf(FRESH, CHECKED, undefined, 'user');
    expect([days.length, notice]).toEqual([7, undefined]);
    expect(upkeepAfterChange(withDays(FRESH, days))).toEqual({ days: [], notice: undefined });
  });

  it('plans next week too for a member who joins partway, and for everyone two days before it starts', () => {
    const filled = (state: PlanState, today: string) => upkeepAfterChange({ ...state, today }).days.length;
    expect(filled(FRESH, THURSDAY)).toBe(4 + 7);
    expect(['2027-01-08', '2027-01-09'].map((today) => filled(PLANNED, today))).toEqual([0, 7]);
  });

  it('after new targets, changes only the days that no longer fit, mostly in their servings', () => {
    const state = afterEating({ ...PLANNED, today: TUESDAY, targets: targetsAt(1850) }, TUESDAY, 'breakfast');
    const misfits = readWeek(state, MONDAY).filter(({ past, verdict }) => !past && !verdict.fits);
    const { days, notice } = upkeepAfterChange(state);
    expect(days.map(({ date }) => date)).toEqual(misfits.map(({ date }) => date));
    expect(days.every(({ date }) => readDay(withDays(state, days), date).verdict.fits)).toBe(true);
    expect(notice?.cause).toBe('targets');
    expect(notice?.meals.filter(({ from, to }) => from !== to).length).toBeLessThanOrEqual(1);
    expect(notice?.meals.length).toBeLessThanOrEqual(2 * misfits.length);
  });

  it('after a new dislike, says what it replaced with what', () => {
    const { recipe } = plannedMeal(PLANNED, THURSDAY, 'dinner');
    const tastes = { ...NO_TASTES, disliked_foods: [recipe.title] };
    const state = withTastes(PLANNED, tastes);
    const { days, notice } = upkeepAfterChange(state, tastes);
    const now = plannedMeal(withDays(state, days), THURSDAY, 'dinner');
    expect(notice?.cause).toBe('foods');
    expect(notice?.meals).toContainEqual({
      date: THURSDAY,
      meal: 'dinner',
      from: recipe.title,
      to: now.recipe.title,
      servings: now.servings,
    });
  });

  it('mends a day that a corrected recipe has pushed over a limit, but leaves a withdrawn recipe to the member', () => {
    const { id } = plannedMeal(PLANNED, THURSDAY, 'dinner').recipe;
    const after = (fields: object) =>
      upkeepAfterChange(
        withCatalog(
          PLANNED,
          CATALOG.map((recipe) => (recipe.id === id ? { ...recipe, ...fields } : recipe)),
        ),
      );
    expect(after({ sugar_g: 200 }).notice).toMatchObject({
      cause: 'catalog',
      meals: expect.arrayContaining([expect.objectContaining({ from: id })]),
    });
    expect(after({ archived: true }).days).toEqual([]);
  });

  it('leaves a day as an Undo put it back', () => {
    const state = { ...PLANNED, targets: targetsAt(1500) };
    const basis = basisOf(state, NO_TASTES);
    expect(upkeepOf(state, basis, basis, 'user').days).toEqual([]);
  });

  it('folds a second change into an unread notice', () => {
    const lunch = { date: MONDAY, meal: 'lunch' as const };
    const unread = { cause: 'targets' as const, meals: [{ ...lunch, from: 'Soup', to: 'Stew' }] };
    expect(mergedNotice(unread, { cause: 'foods', meals: [{ ...lunch, from: 'Stew', to: 'Salad' }] })).toEqual({
      cause: 'foods',
      meals: [{ ...lunch, from: 'Soup', to: 'Salad' }],
    });
  });
});
