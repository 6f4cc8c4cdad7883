import { useState, type ReactNode } from 'react';

import { MealButtons } from '@/components/meals/MealButtons';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { Recipe } from '@/domain/recipes/recipe';
import { logRecipe } from '@/hooks/diary/plannedMeals';
import { unlogMeal } from '@/hooks/meals/mealEdits';
import type { PlanPlace } from '@/hooks/recipe/openedRecipe';
import { offerUndo, useNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { formatServings } from '@/i18n/format';

export function PlannedMealActions({ date, meal, onSwap }: PlanPlace & { onSwap: () => void }): ReactNode {
  const t = useWording();
  const [correcting, setCorrecting] = useState(false);
  const unlog = (): void => {
    setCorrecting(false);
    unlogMeal(date, meal);
  };
  return (
    <Row wrap>
      <MealButtons date={date} meal={meal} onEatenPress={() => setCorrecting(!correcting)} onSwap={onSwap} />
      {meal.eaten && correcting && <Button grow kind="secondary" label={t('meals.card.unlog')} onPress={unlog} />}
    </Row>
  );
}

/** While its notice is in sight, a second tap logs nothing more. */
export function LogRecipeButton({ recipe, servings }: { recipe: Recipe; servings: number }): ReactNode {
  const t = useWording();
  const message = t('meals.recipe.logged', { title: recipe.title, servings: formatServings(servings) });
  const logged = useNotice()?.message === message;
  return (
    <Button
      kind={logged ? 'secondary' : 'primary'}
      icon={logged ? 'checkmark-circle' : 'checkmark'}
      label={t(logged ? 'meals.card.eaten' : 'meals.card.log')}
      onPress={() => (logged ? undefined : offerUndo(message, logRecipe(recipe, servings)))}
    />
  );
}
