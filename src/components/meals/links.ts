import { router } from 'expo-router';

import type { LocalDate } from '@/domain/dates/localDate';
import type { PlannedMeal } from '@/domain/plans/planViews';

export function openPlannedRecipe(date: LocalDate, { recipe, meal }: PlannedMeal): void {
  router.push({ pathname: '/recipe/[id]', params: { id: recipe.id, date, meal } });
}

export function openDislikes(): void {
  router.push('/settings/dislikes');
}
