import type { ReactNode } from 'react';

import { CarbsScreen } from '@/components/carbs/CarbsScreen';
import { AddFoodScreen } from '@/components/diary/AddFoodScreen';
import { ArticlesScreen } from '@/components/help/ArticlesScreen';
import { ChoiceRow } from '@/components/meals/ChoiceRow';
import { MealsScreen } from '@/components/meals/MealsScreen';
import { WeekScreen } from '@/components/meals/WeekScreen';
import { LogWeightScreen } from '@/components/progress/LogWeightScreen';
import { ProgressScreen } from '@/components/progress/ProgressScreen';
import { RecipePage } from '@/components/recipe/RecipeScreen';
import { ProfileScreen } from '@/components/settings/ProfileScreen';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { ShoppingScreen } from '@/components/shopping/ShoppingScreen';
import { SupportScreen } from '@/components/support/SupportScreen';
import { ExercisesScreen } from '@/components/workouts/ExercisesScreen';
import { WorkoutsScreen } from '@/components/workouts/WorkoutsScreen';
import { useSwaps } from '@/hooks/plans/planChoices';
import { useNextMeal } from '@/hooks/plans/planViews';
import { useToday } from '@/hooks/today';

function PlannedRecipe(): ReactNode {
  const date = useToday();
  const meal = useNextMeal();
  return meal && <RecipePage recipe={meal.recipe} place={{ date, meal }} />;
}

function FirstSwap(): ReactNode {
  const [option] = useSwaps(useToday(), 'dinner').options;
  return option && <ChoiceRow option={option} purpose="swap" onPress={() => {}} />;
}

/** What members open most, likeliest first. Each is a function, so that its module loads at its turn and not at the start. */
export const DAILY_SCREENS: readonly (() => ReactNode)[] = [
  () => <MealsScreen />,
  () => <AddFoodScreen />,
  PlannedRecipe,
  FirstSwap,
  () => <CarbsScreen />,
  () => <ShoppingScreen />,
  () => <WeekScreen />,
  () => <LogWeightScreen />,
  () => <ProgressScreen />,
  () => <WorkoutsScreen />,
  () => <SupportScreen />,
  () => <SettingsScreen />,
  () => <ExercisesScreen />,
  () => <ArticlesScreen />,
  () => <ProfileScreen />,
];
