import fc from 'fast-check';
import { expect, it } from 'vitest';

import { datesFrom, shiftDate } from '@/domain/dates/localDate';
import { MEAL_TYPES } from '@/domain/recipes/recipe';
import { FOOD_TAGS, TAGS_RULED_OUT } from '@/domain/recipes/tags';
import { targetsAt } from '@/domain/targets/dailyTargets';

import { copiedDay, restOfToday, withPin, withServings } from '../mealEdits';
import type { Tastes } from '../menu';
import { fillWeek, planAfresh } from '../planning';
import { planDaySchema, type PlanDay } from '../planRows';
import { planOn, withDays, type PlanState } from '../planState';
import { isPlanned, mealOf, readDay, slotOf } from '../readDay';
import { closerOptionsFor, swapsFor } from '../swaps';
import { basisOf, upkeepOf } from '../upkeep';
import { smallestMiss } from './bruteForce';
import { generatedCatalog, generatedMembers } from './generated';
import { afterEating, afterOtherFood, freshState, MONDAY, withTastes } from './states';

const KINDS = [
  ...['swap', 'closer', 'servings', 'pin', 'again', 'week again', 'next week', 'copy', 'fit rest'],
  ...['eat', 'other food', 'dislike', 'dislike tag', 'targets', 'cook less', 'sleep'],
] as const;
const edits = fc.record({
  kind: fc.constantFrom(...KINDS),
  day: fc.nat(2),
  meal: fc.constantFrom(...MEAL_TYPES),
  pick: fc.nat(99),
});
type Edit = typeof edits extends fc.Arbitrary<infer Value> ? Value : never;
type Member = { state: PlanState; tastes: Tastes };

const pickOf = <Item>(items: readonly Item[], pick: number): Item[] => items.slice(pick % items.length).slice(0, 1);

function daysAfter(state: PlanState, { kind, day, meal, pick }: Edit): PlanDay[] {
  const date = shiftDate(state.today, day);
  if (kind === 'swap') return pickOf(swapsFor(state, date, meal).options, pick).map((option) => option.day);
  if (kind === 'closer') return pickOf(closerOptionsFor(state, date), pick).map((option) => option.day);
  if (kind === 'servings')
    return withServings(
      state,
      date,
      meal,
      (slotOf(planOn(state, date), meal)?.servings ?? 1) + (pick % 2 ? 0.25 : -0.25),
    );
  if (kind === 'pin') return withPin(state, date, meal, pick % 4 > 0);
  if (kind === 'again') return planAfresh(state, [date], `${pick}`);
  if (kind === 'week again') return planAfresh(state, datesFrom(MONDAY, 7), `${pick}`);
  if (kind === 'next week') return fillWeek(state, shiftDate(date, 7), `${pick}`);
  if (kind === 'copy')
    return [copiedDay(state, shiftDate(MONDAY, pick % 7), date)].filter((copy) => typeof copy !== 'string');
  return kind === 'fit rest' ? [restOfToday(state)].flatMap((preview) => ('day' in preview ? [preview.day] : [])) : [];
}

function memberAfter({ state, tastes }: Member, edit: Edit): Member {
  const { kind, meal, pick } = edit;
  const view = mealOf(readDay(state, state.today), meal);
  const retasted = (more: Partial<Tastes>) => ({
    state: withTastes(state, { ...tastes, ...more }),
    tastes: { ...tastes, ...more },
  });
  if (kind === 'dislike' && isPlanned(view))
    return retasted({ disliked_recipes: [...tastes.disliked_recipes, view.recipe.id] });
  if (kind === 'dislike tag') return retasted({ disliked_tags: [...tastes.disliked_tags, ...pickOf(FOOD_TAGS, pick)] });
  if (kind === 'eat' && isPlanned(view) && !view.eaten) return { tastes, state: afterEating(state, state.today, meal) };
  if (kind === 'other food')
    return { tastes, state: afterOtherFood(state, meal, { kcal: pick * 9, carbs_g: pick, sugar_g: pick / 4 }) };
  if (kind === 'targets') return { tastes, state: { ...state, targets: targetsAt(1200 + pick * 23) } };
  if (kind === 'cook less') return { tastes, state: { ...state, cookLess: !state.cookLess } };
  if (kind === 'sleep') return { tastes, state: { ...state, today: shiftDate(state.today, 1) } };
  return { tastes, state: withDays(state, daysAfter(state, edit)) };
}

function keptUp({ state, tastes }: Member, before?: Member): Member {
  const { days } = upkeepOf(state, basisOf(state, tastes), before && basisOf(before.state, before.tastes), 'user');
  return { tastes, state: withDays(state, days) };
}

function isExcluded({ state, tastes }: Member, id: string): boolean {
  const ruledOut = [...tastes.disliked_tags, ...tastes.diet_flags.flatMap((flag) => TAGS_RULED_OUT[flag])];
  return (
    tastes.disliked_recipes.includes(id) ||
    !!state.recipes.get(id)?.ingredients.some(({ tag }) => ruledOut.includes(tag))
  );
}

function expectSound(member: Member): void {
  const { state } = member;
  for (const plan of state.days.filter(({ date }) => date >= state.today)) {
    const day = readDay(state, planDaySchema.parse(plan).date);
    const meals = day.meals.filter(isPlanned);
    expect(meals.filter(({ changeable, recipe }) => changeable && isExcluded(member, recipe.id))).toEqual([]);
    if (day.countsOtherFood) continue;
    const miss = smallestMiss(
      meals.map((meal) => [meal]),
      state.targets,
    );
    expect(day.verdict.fits).toBe(meals.length === MEAL_TYPES.length && miss < 1e-9);
  }
}

function expectNothingTaken(before: Member, after: Member, edit: Edit): void {
  const byTheMember = ['swap', 'servings', 'pin'].includes(edit.kind);
  for (const plan of before.state.days) {
    const [was, is] = [readDay(before.state, plan.date), readDay(after.state, plan.date)];
    for (const slot of plan.slots) {
      const asked =
        byTheMember && plan.date === shiftDate(before.state.today, edit.day) && slot.meal_type === edit.meal;
      const pinHolds = slot.pinned && !asked && !isExcluded(after, slot.recipe_id);
      const settled = plan.date < after.state.today || !mealOf(was, slot.meal_type).changeable;
      if (pinHolds || settled) expect(slotOf(planOn(after.state, plan.date), slot.meal_type)).toEqual(slot);
    }
    const ownDoing = ['swap', 'closer', 'servings', 'pin', 'again', 'week again', 'copy'].includes(edit.kind);
    if (ownDoing && was.verdict.fits) expect(is.verdict.fits).toBe(true);
  }
}

it('keeps days honest, excluded foods out, and eaten and pinned meals as they are, through any edits', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 120 }),
      fc.nat(),
      fc.array(edits, { minLength: 8, maxLength: 20 }),
      (size, seed, sequence) => {
        const { targets, tastes } = generatedMembers(7, `${seed}`)[seed % 7];
        let member = keptUp({
          tastes,
          state: { ...freshState(generatedCatalog(size, `${seed}`), targets, tastes), cookLess: seed % 3 === 0 },
        });
        expectSound(member);
        for (const edit of sequence) {
          const next = keptUp(memberAfter(member, edit), member);
          expectSound(next);
          expectNothingTaken(member, next, edit);
          member = next;
        }
      },
    ),
    { numRuns: Number(process.env.PLAN_RUNS ?? 80) },
  );
});
