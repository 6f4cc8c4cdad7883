import type { LocalDate } from '@/domain/dates/localDate';
import { multiplyNutrients, totalNutrients } from '@/domain/nutrition/nutrients';
import type { MealType } from '@/domain/recipes/recipe';

import { distanceOf, HAIR, missedLimits } from './dayLimits';
import { planSlotSchema, type PlanDay } from './planRows';
import { planOn, withDays, type PlanState } from './planState';
import type { RestOfToday, ServingsStep } from './planViews';
import { isMovable, isPlanned, mealOf, readDay, slotOf, totalsWithout } from './readDay';
import type { OpenMeal } from './search/searchRequest';
import { bringsCloser, openMealsOf, settleWeek } from './settleWeek';
import { changesTo, dayWith, slotFor } from './writeDay';

/** A day that fits must go on fitting. One that doesn't may come closer, without breaking another limit. */
export function servingsStep(state: PlanState, date: LocalDate, meal: MealType, servings: number): ServingsStep {
  const day = readDay(state, date);
  const view = mealOf(day, meal);
  if (!isPlanned(view) || !view.changeable) return { allowed: false, stop: 'locked' };
  if (!planSlotSchema.shape.servings.safeParse(servings).success) return { allowed: false, stop: 'range' };

  const before = day.verdict.misses;
  const totals = totalNutrients([totalsWithout(day, [meal]), multiplyNutrients(view.recipe, servings)]);
  const after = missedLimits(totals, state.targets);
  const broken = after.find(({ limit }) => !before.some((old) => old.limit === limit));
  const widened =
    distanceOf(after) > distanceOf(before) + HAIR &&
    after.find(({ limit, by }) => before.some((old) => old.limit === limit && old.by < by));
  const miss = broken ?? widened;
  return miss ? { allowed: false, stop: 'limit', servings, miss } : { allowed: true, servings };
}

export function withServings(state: PlanState, date: LocalDate, meal: MealType, servings: number): PlanDay[] {
  const slot = slotOf(planOn(state, date), meal);
  if (!slot || slot.servings === servings || !servingsStep(state, date, meal, servings).allowed) return [];
  return [dayWith(state, date, [{ ...slot, servings }])];
}

export function withPin(state: PlanState, date: LocalDate, meal: MealType, pinned: boolean): PlanDay[] {
  const slot = slotOf(planOn(state, date), meal);
  if (!slot || !mealOf(readDay(state, date), meal).changeable) return [];
  const { pinned: wasPinned = false, ...unpinned } = slot;
  return wasPinned === pinned ? [] : [dayWith(state, date, [pinned ? { ...unpinned, pinned } : unpinned])];
}

export type CopyRefusal = 'past' | 'not_planned' | 'excluded' | 'does_not_fit';

/** The target keeps its eaten and pinned meals. Servings are copied too, unless the day fits only with others. */
export function copiedDay(state: PlanState, from: LocalDate, to: LocalDate): PlanDay | CopyRefusal {
  const [source, target] = [readDay(state, from), readDay(state, to)];
  if (target.past) return 'past';
  if (!source.planned) return 'not_planned';
  const copies = source.meals.filter(isPlanned).filter(({ meal }) => isMovable(mealOf(target, meal)));
  if (copies.some(({ recipe, withdrawn }) => withdrawn || state.menu.excludes(recipe))) return 'excluded';

  const fits = (day: PlanDay | undefined): day is PlanDay => !!day && readDay(withDays(state, [day]), to).verdict.fits;
  // What was eaten can be any amount, so the servings come from the plan.
  const portions = copies.map(({ meal, recipe }) => ({
    meal,
    recipe,
    servings: slotOf(planOn(state, from), meal)?.servings ?? 1,
  }));
  const slots = portions.map((portion) => slotFor(portion.meal, portion));
  const exact = dayWith(state, to, slots);
  if (fits(exact)) return exact;
  const held = portions.map(({ meal, ...portion }): OpenMeal => ({
    meal,
    held: portion.recipe,
    current: { ...portion, stance: 'keep' },
  }));
  const [resized] = settleWeek(state, new Map([[to, held]]), from);
  return fits(resized) ? resized : 'does_not_fit';
}

/** Plans the meals to come around all that was eaten, changing as few as it can. */
export function restOfToday(state: PlanState): RestOfToday {
  const { today } = state;
  if (!planOn(state, today)) return { outcome: 'nothing_left' };
  const unchanged = { ...dayWith(state, today, []), counts_other_food: true };
  const asEaten = withDays(state, [unchanged]);
  const before = readDay(asEaten, today);
  if (before.verdict.fits) return { outcome: 'already_fits' };
  const open = openMealsOf(asEaten, before, 'keep').filter(({ meal }) => before.mealsToCome.includes(meal));
  if (open.length === 0) return { outcome: 'nothing_left' };

  const day =
    settleWeek(asEaten, new Map([[today, open]]), today).find((found) => bringsCloser(asEaten, found)) ?? unchanged;
  const { totals, verdict } = readDay(withDays(state, [day]), today);
  const outcome = verdict.misses.length === 0 ? 'fits' : 'closest';
  const takenAsEaten = before.meals
    .filter((view) => isPlanned(view) && view.changeable && !before.mealsToCome.includes(view.meal))
    .map(({ meal }) => meal);
  return { outcome, changes: changesTo(state, [day]), totals, misses: verdict.misses, day, takenAsEaten };
}
