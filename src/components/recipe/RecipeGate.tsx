import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipesUnavailable } from '@/components/meals/PlanStates';
import { Locked } from '@/components/paywall/Locked';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import type { Recipe } from '@/domain/recipes/recipe';
import { useUnlocked } from '@/hooks/entitlement';
import { useOpenedRecipe, type PlanPlace } from '@/hooks/recipe/openedRecipe';
import { useWording } from '@/i18n';

/** Draws a screen for the recipe in the address, or one that says why there is none to show. */
export function RecipeGate({ draw }: { draw: (recipe: Recipe, place: PlanPlace | undefined) => ReactNode }): ReactNode {
  const t = useWording();
  const { status, reload, recipe, place } = useOpenedRecipe();
  const unlocked = useUnlocked('general');
  if (unlocked && recipe) return draw(recipe, place);
  return (
    <Screen title={t('meals.recipe.title')}>
      <Locked needs="general">
        {status === 'ready' ? (
          <EmptyState
            icon="book-outline"
            title={t('meals.recipe.missingTitle')}
            message={t('meals.recipe.missingMessage')}
          >
            <Button label={t('meals.recipe.toMeals')} onPress={() => router.dismissTo('/meals')} />
          </EmptyState>
        ) : (
          <RecipesUnavailable status={status} reload={reload} />
        )}
      </Locked>
    </Screen>
  );
}
