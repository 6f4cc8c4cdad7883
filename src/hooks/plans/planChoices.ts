import type { LocalDate } from '@/domain/dates/localDate';
import { restOfToday, servingsStep } from '@/domain/plans/mealEdits';
import { SERVINGS } from '@/domain/plans/planRows';
import { planOn } from '@/domain/plans/planState';
import type { RestOfToday, ServingsStep, SwapList, SwapOption } from '@/domain/plans/planViews';
import { slotOf } from '@/domain/plans/readDay';
import { closerOptionsFor, swapsFor } from '@/domain/plans/swaps';
import type { MealType } from '@/domain/recipes/recipe';
import { useToday } from '@/hooks/today';

import { usePlanState } from './planState';

// The first three search the catalog while rendering: call them from a component that exists only while it is shown.

export function useSwaps(date: LocalDate, meal: MealType): SwapList {
  return swapsFor(usePlanState(date), date, meal);
}

export function useCloserOptions(date: LocalDate): SwapOption[] {
  return closerOptionsFor(usePlanState(date), date);
}

export function useRestOfToday(): RestOfToday {
  return restOfToday(usePlanState(useToday()));
}

export function useServingsSteps(date: LocalDate, meal: MealType): { less: ServingsStep; more: ServingsStep } {
  const state = usePlanState(date);
  const servings = slotOf(planOn(state, date), meal)?.servings ?? 1;
  return {
    less: servingsStep(state, date, meal, servings - SERVINGS.step),
    more: servingsStep(state, date, meal, servings + SERVINGS.step),
  };
}
