import type { LocalDate } from '@/domain/dates/localDate';
import { nameOrder } from '@/domain/lists/textOrder';
import { isOnOffer } from '@/domain/plans/menu';
import type { DayView, PlannedMeal } from '@/domain/plans/planViews';
import { nextMealOf, readDay, readWeek } from '@/domain/plans/readDay';
import type { Recipe } from '@/domain/recipes/recipe';
import { useRecipes, type CatalogStatus } from '@/hooks/catalogData';
import { useRow, useRows } from '@/hooks/rows';
import { useToday } from '@/hooks/today';

import { usePlanState, type RecipeMark } from './planState';
import { useWeekStart } from './weekStart';

export { useCookLess, type RecipeMark } from './planState';

export type PlanStatus = CatalogStatus | 'empty_catalog';

interface CatalogStanding {
  status: PlanStatus;
  reload: () => void;
}

function useCatalogStanding(): CatalogStanding {
  const { items, status, reload } = useRecipes();
  return {
    status: status === 'ready' && !items.some(isOnOffer) ? 'empty_catalog' : status,
    reload: () => void reload(),
  };
}

export function useDayPlan(date: LocalDate): CatalogStanding & { day: DayView } {
  const day = readDay(usePlanState(date), date);
  return { ...useCatalogStanding(), day };
}

export function useWeekPlan(date: LocalDate): CatalogStanding & { start: LocalDate; days: DayView[] } {
  const start = useWeekStart(date);
  const days = readWeek(usePlanState(start), start);
  return { ...useCatalogStanding(), start, days };
}

export function useNextMeal(): PlannedMeal | undefined {
  return nextMealOf(useDayPlan(useToday()).day);
}

export function useRecipeMark(recipeId: string): RecipeMark | undefined {
  return useRow('recipe_mark', recipeId)?.mark;
}

export function useMarkedRecipes(mark: RecipeMark): Recipe[] {
  const { byId } = useRecipes();
  return useRows('recipe_mark')
    .flatMap((row) => (row.mark === mark && byId.get(row.id)) || [])
    .sort((a, b) => nameOrder(a.title, b.title));
}
