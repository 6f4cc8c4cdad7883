import { useStore } from 'zustand';

import type { Recipe } from '@/domain/recipes/recipe';
import type { Challenge, Exercise } from '@/domain/workouts/exercise';
import { challengeCatalog, exerciseCatalog, recipeCatalog, type CatalogState } from '@/stores/catalog';

export { reloadCatalogs, type CatalogState, type CatalogStatus } from '@/stores/catalog';

// Each includes archived items, so that old plans and logs still open.

export function useRecipes(): CatalogState<Recipe> {
  return useStore(recipeCatalog);
}

export function useExercises(): CatalogState<Exercise> {
  return useStore(exerciseCatalog);
}

export function useChallenges(): CatalogState<Challenge> {
  return useStore(challengeCatalog);
}
