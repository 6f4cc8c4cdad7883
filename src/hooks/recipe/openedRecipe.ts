import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { localDateSchema, type LocalDate } from '@/domain/dates/localDate';
import type { PlannedMeal } from '@/domain/plans/planViews';
import { isPlanned } from '@/domain/plans/readDay';
import type { Recipe } from '@/domain/recipes/recipe';
import { useRecipes } from '@/hooks/catalogData';
import { useDayPlan, useRecipeMark, type PlanStatus } from '@/hooks/plans/planViews';
import { useToday } from '@/hooks/today';

/** Where a recipe stands in the plan. */
export interface PlanPlace {
  date: LocalDate;
  meal: PlannedMeal;
}

interface OpenedRecipe {
  status: PlanStatus;
  reload: () => void;
  recipe: Recipe | undefined;
  place: PlanPlace | undefined;
}

/**
 * The recipe in the screen's address. Opened from a planned meal, it follows that meal through a swap and its Undo.
 * A recipe marked disliked stays on show, though its meal has changed.
 */
export function useOpenedRecipe(): OpenedRecipe {
  const params = useLocalSearchParams<{ id: string; date?: string; meal?: string }>();
  const today = useToday();
  const date = localDateSchema.safeParse(params.date).data;
  const { status, reload, day } = useDayPlan(date ?? today);
  const { byId } = useRecipes();
  const meal = date ? day.meals.filter(isPlanned).find((planned) => planned.meal === params.meal) : undefined;

  const [following, setFollowing] = useState(false);
  const matches = meal?.recipe.id === params.id;
  if (matches && !following) setFollowing(true);
  const disliked = useRecipeMark(params.id) === 'disliked';
  const place = date && meal && (matches || (following && !disliked)) ? { date, meal } : undefined;
  const recipe = place?.meal.recipe ?? byId.get(params.id);

  const shownId = recipe?.id;
  useEffect(() => {
    if (shownId && shownId !== params.id) router.setParams({ id: shownId });
  }, [shownId, params.id]);

  return { status, reload, recipe, place };
}
