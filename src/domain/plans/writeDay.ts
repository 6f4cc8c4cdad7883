import type { LocalDate } from '@/domain/dates/localDate';
import { MEAL_TYPES, type MealType } from '@/domain/recipes/recipe';
import type { RowChange } from '@/domain/sync/rowKinds';

import { planDaySchema, type PlanDay, type PlanSlot } from './planRows';
import { planOn, type PlanState } from './planState';
import type { MealChange } from './planViews';
import { slotOf } from './readDay';
import type { Portion } from './search/searchRequest';

/** The day's row with these slots put in. */
export function dayWith(state: PlanState, date: LocalDate, slots: readonly PlanSlot[]): PlanDay {
  const old = planOn(state, date);
  return {
    date,
    slots: MEAL_TYPES.flatMap((meal) => slots.find((slot) => slot.meal_type === meal) ?? slotOf(old, meal) ?? []),
    ...(old?.counts_other_food && { counts_other_food: true }),
  };
}

export function dayWithout(state: PlanState, date: LocalDate, meals: readonly { meal: MealType }[]): PlanDay {
  const day = dayWith(state, date, []);
  return { ...day, slots: day.slots.filter((slot) => !meals.some(({ meal }) => meal === slot.meal_type)) };
}

/** A slot that only changes its servings stays pinned, or a leftover. */
export function slotFor(meal: MealType, { recipe, servings }: Portion, old?: PlanSlot): PlanSlot {
  return old?.recipe_id === recipe.id ? { ...old, servings } : { meal_type: meal, recipe_id: recipe.id, servings };
}

export function changesTo(state: PlanState, days: readonly PlanDay[]): MealChange[] {
  const portionOf = (slot: PlanSlot | undefined): Portion | undefined => {
    const recipe = slot && state.recipes.get(slot.recipe_id);
    return recipe && { recipe, servings: slot.servings };
  };
  return days.flatMap((day) =>
    MEAL_TYPES.flatMap((meal) => {
      const [from, to] = [slotOf(planOn(state, day.date), meal), slotOf(day, meal)];
      const same = from?.recipe_id === to?.recipe_id && from?.servings === to?.servings;
      return same ? [] : [{ date: day.date, meal, from: portionOf(from), to: portionOf(to) }];
    }),
  );
}

/** Leaves out the days that are stored like this already. */
export function rowChangesFor(state: PlanState, days: readonly PlanDay[]): RowChange[] {
  const textOf = (day: PlanDay | undefined): string => JSON.stringify(day && planDaySchema.parse(day));
  return days
    .filter((day) => textOf(day) !== textOf(planOn(state, day.date)))
    .map((day) => ({ kind: 'plan_day', id: day.date, data: day }));
}
