import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { MealNotes } from '@/components/meals/MealCard';
import { MealServings, RecipeMarks } from '@/components/meals/MealOptions';
import { SwapSheet } from '@/components/meals/SwapSheets';
import { Banner } from '@/components/ui/Banner';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Chip';
import { FoodPicture } from '@/components/ui/FoodPicture';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { multiplyNutrients } from '@/domain/nutrition/nutrients';
import { SERVINGS } from '@/domain/plans/planRows';
import type { Recipe } from '@/domain/recipes/recipe';
import { useRecipeMark } from '@/hooks/plans/planViews';
import { printPage } from '@/hooks/printing';
import { useUnits } from '@/hooks/profile';
import type { PlanPlace } from '@/hooks/recipe/openedRecipe';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatDayFrom, formatServings } from '@/i18n/format';
import { formatIngredients } from '@/i18n/ingredientFormat';
import { formatCredit, mealName } from '@/i18n/mealsFormat';
import { recipePage } from '@/i18n/mealsPrint';

import { IngredientList } from './IngredientList';
import { HeadlineFigures, NutritionCard } from './NutritionCard';
import { LogRecipeButton, PlannedMealActions } from './RecipeActions';
import { RecipeGate } from './RecipeGate';
import { StepList } from './StepList';

interface RecipePageProps {
  recipe: Recipe;
  place: PlanPlace | undefined;
}

export function RecipeScreen(): ReactNode {
  return <RecipeGate draw={(recipe, place) => <RecipePage recipe={recipe} place={place} />} />;
}

export function RecipePage({ recipe, place }: RecipePageProps): ReactNode {
  const t = useWording();
  const page = useRef<ScrollView>(null);
  // A swap shows its new recipe from the top.
  useEffect(() => () => page.current?.scrollTo({ y: 0, animated: false }), [recipe.id]);

  const [swapping, setSwapping] = useState(false);
  const [ownPortion, setOwnPortion] = useState(1);
  const [batch, setBatch] = useState<'myPortion' | 'whole'>('myPortion');
  const portion = place?.meal.servings ?? ownPortion;
  const nutrients = place?.meal.nutrients ?? multiplyNutrients(recipe, portion);
  const forLater = place?.meal.cookAhead ?? 0;
  const cooked = batch === 'whole' ? recipe.servings : portion + forLater;
  const units = useUnits();
  const amounts = { servings: formatServings(cooked), now: formatServings(portion), later: formatServings(forLater) };
  const withLeftovers = batch === 'myPortion' && forLater > 0;
  const note = t(withLeftovers ? 'meals.recipe.amountsWithLeftovers' : 'meals.recipe.amountsFor', amounts);
  const credit = formatCredit(recipe);

  const print = (): void =>
    printPage(recipePage(recipe, { portion, note, ingredients: formatIngredients(recipe, cooked, units) }));
  const cook = (): void => router.push({ pathname: '/cook/[id]', params: { id: recipe.id, servings: cooked } });
  return (
    <Screen
      scrollRef={page}
      actions={<Button pill kind="secondary" icon="print-outline" label={t('common.print')} onPress={print} />}
      footer={
        place ? (
          <PlannedMealActions {...place} onSwap={() => setSwapping(true)} />
        ) : (
          <LogRecipeButton recipe={recipe} servings={portion} />
        )
      }
    >
      <RecipeHeading recipe={recipe} place={place} />
      <Card aria-label={t('meals.recipe.portion')} role="group">
        {!place && <FreeServings servings={ownPortion} onChange={setOwnPortion} />}
        {place?.meal.changeable && <MealServings {...place} />}
        {place && !place.meal.changeable && (
          <Text variant="heading" centered>
            {formatServings(portion)}
          </Text>
        )}
        <HeadlineFigures nutrients={nutrients} />
      </Card>
      {recipe.steps.length > 0 && (
        <Button kind="secondary" icon="flame-outline" label={t('meals.recipe.cook')} onPress={cook} />
      )}
      <BelowFold>
        <Column gap="small">
          <Text variant="heading" level={2}>
            {t('meals.recipe.ingredients')}
          </Text>
          {recipe.servings !== portion + forLater && (
            <ChipChoice
              label={t('meals.recipe.amounts')}
              options={(['myPortion', 'whole'] as const).map((value) => ({ value, label: t(`meals.recipe.${value}`) }))}
              value={batch}
              onChange={setBatch}
            />
          )}
          <Text color="quiet">{note}</Text>
          <IngredientList recipe={recipe} servings={cooked} />
        </Column>
        <StepList steps={recipe.steps} />
        <NutritionCard recipe={recipe} servings={portion} nutrients={nutrients} />
        {credit && (
          <Text variant="small" color="quiet">
            {credit}
          </Text>
        )}
      </BelowFold>
      {swapping && place && <SwapSheet {...place} onClose={() => setSwapping(false)} />}
    </Screen>
  );
}

function RecipeHeading({ recipe, place }: RecipePageProps): ReactNode {
  const t = useWording();
  const today = useToday();
  const disliked = useRecipeMark(recipe.id) === 'disliked';
  const meal = mealName(place?.meal.meal ?? recipe.meal_type);
  return (
    <Column>
      <FoodPicture banner name={recipe.title} imageUrl={recipe.image_url} size={recipe.image_url ? 220 : 140} />
      <Column gap="none">
        <Text variant="title" level={1}>
          {recipe.title}
        </Text>
        <Text color="quiet">
          {place ? t('meals.recipe.when', { meal, day: formatDayFrom(today, place.date) }) : meal}
        </Text>
      </Column>
      {place && <MealNotes meal={place.meal} />}
      {disliked && <Banner message={t('meals.recipe.disliked')} />}
      <RecipeMarks recipe={recipe} />
    </Column>
  );
}

/** For a recipe outside the plan, where no day's limits apply. */
function FreeServings({ servings, onChange }: { servings: number; onChange: (servings: number) => void }): ReactNode {
  const t = useWording();
  return (
    <Stepper
      label={t('meals.recipe.servings')}
      value={formatServings(servings)}
      words={{ less: t('meals.servings.less'), more: t('meals.servings.more') }}
      onLess={servings > SERVINGS.min ? () => onChange(servings - SERVINGS.step) : undefined}
      onMore={servings < SERVINGS.max ? () => onChange(servings + SERVINGS.step) : undefined}
    />
  );
}
