import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import type { MealType } from '@/domain/recipes/recipe';
import { useNextMeal } from '@/hooks/plans/planViews';
import { useToday } from '@/hooks/today';

/**
 * Today's cards start at the meal that was next when the member came to the day. Logging it moves `next` on but leaves
 * `leading`, so that no other card slides under the finger.
 */
export function useLeadingMeal(date: LocalDate): { next?: MealType; leading?: MealType } {
  const today = useToday();
  const upcoming = useNextMeal()?.meal;
  const next = date === today ? upcoming : undefined;
  const visit = `${date} ${useIsFocused()}`;
  const [held, setHeld] = useState({ visit, leading: next });
  if (held.visit !== visit) setHeld({ visit, leading: next });
  return { next, leading: held.visit === visit ? held.leading : next };
}
