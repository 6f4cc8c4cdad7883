import { z } from 'zod';

import { DAYS_IN_WEEK, localDateSchema, shiftDate } from '@/domain/dates/localDate';
import { textOrder } from '@/domain/lists/textOrder';
import { MEAL_TYPES, mealTypeSchema } from '@/domain/recipes/recipe';

import { boundsFor } from './dayLimits';
import type { Tastes } from './menu';
import { fillWeek, mendMisfits, replaceExcluded } from './planning';
import type { PlanDay } from './planRows';
import { mergeDays, planOn, withDays, type PlanState } from './planState';
import { weekDatesOf } from './readDay';
import { changesTo } from './writeDay';

const CAUSES = ['targets', 'foods', 'catalog'] as const;

/** Sums up what the plan was last checked against, one text for each thing that can change. */
export const planBasisSchema = z.record(z.enum(CAUSES), z.string());
export type PlanBasis = z.infer<typeof planBasisSchema>;

export const planNoticeSchema = z.object({
  cause: z.enum(CAUSES),
  /** `from` and `to` are titles, equal when only the servings changed. */
  meals: z.array(
    z.object({
      date: localDateSchema,
      meal: mealTypeSchema,
      from: z.string().optional(),
      to: z.string().optional(),
      servings: z.number().optional(),
    }),
  ),
});
export type PlanNotice = z.infer<typeof planNoticeSchema>;

export function basisOf({ targets, menu }: PlanState, tastes: Tastes): PlanBasis {
  // Any added, withdrawn or corrected recipe moves its meal's count or sum.
  const checksums = MEAL_TYPES.map((meal) => [
    menu.allowed[meal].length,
    menu.allowed[meal].reduce(
      (sum, { kcal, carbs_g, sugar_g, cholesterol_mg }) =>
        sum + Math.round(100 * (kcal + 7 * carbs_g + 53 * sugar_g + 379 * cholesterol_mg)),
      0,
    ),
  ]);
  return {
    targets: JSON.stringify(boundsFor(targets)),
    foods: JSON.stringify([tastes.disliked_tags, tastes.disliked_foods, tastes.diet_flags, tastes.disliked_recipes]),
    catalog: JSON.stringify(checksums),
  };
}

/** With this many days of a week left, it is time to shop for the next. */
const DAYS_LEFT_TO_SHOP = 2;

/** This week, and the next too when this one is nearly over or was joined partway. */
function fillAhead(state: PlanState, seed: string): PlanDay[] {
  const thisWeek = fillWeek(state, state.today, seed);
  const past = weekDatesOf(state, state.today).filter((date) => date < state.today);
  const short = DAYS_IN_WEEK - past.length <= DAYS_LEFT_TO_SHOP || past.some((date) => !planOn(state, date));
  const nextWeek = short ? fillWeek(withDays(state, thisWeek), shiftDate(state.today, DAYS_IN_WEEK), seed) : [];
  return [...thisWeek, ...nextWeek];
}

export interface Upkeep {
  days: PlanDay[];
  /** Set when meals that the member may have seen were changed. */
  notice: PlanNotice | undefined;
}

/**
 * Plans what is missing and replaces excluded foods, always. Days that don't fit are mended only when
 * their basis has changed, so a day stays as the member left it, by an Undo or by what they ate.
 */
export function upkeepOf(state: PlanState, basis: PlanBasis, checked: PlanBasis | undefined, seed: string): Upkeep {
  const cause = CAUSES.find((part) => basis[part] !== checked?.[part]);
  const replaced = replaceExcluded(state, seed);
  const mended = cause ? mendMisfits(withDays(state, replaced), seed) : [];
  const changed = mergeDays(replaced, mended);
  const meals = changesTo(state, changed).map(({ date, meal, from, to }) => ({
    date,
    meal,
    from: from?.recipe.title,
    to: to?.recipe.title,
    servings: to?.servings,
  }));
  // A device that has never checked can't tell what changed, except by what it had to do.
  const told = (checked && cause) ?? (replaced.length > 0 ? 'foods' : 'targets');
  return {
    days: [...changed, ...fillAhead(withDays(state, changed), seed)],
    notice: meals.length > 0 ? { cause: told, meals } : undefined,
  };
}

/** One notice for several rounds of changes that the member has not read yet. */
export function mergedNotice(unread: PlanNotice | undefined, latest: PlanNotice): PlanNotice {
  type Meal = PlanNotice['meals'][number];
  const keyOf = ({ date, meal }: Meal): string => `${date}:${MEAL_TYPES.indexOf(meal)}`;
  const meals = new Map(unread?.meals.map((meal) => [keyOf(meal), meal]));
  for (const meal of latest.meals) meals.set(keyOf(meal), { ...meal, from: (meals.get(keyOf(meal)) ?? meal).from });
  return { cause: latest.cause, meals: [...meals.values()].sort((a, b) => textOrder(keyOf(a), keyOf(b))) };
}
