import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { Stepper } from '@/components/ui/Stepper';
import type { LocalDate } from '@/domain/dates/localDate';
import type { PlannedMeal, ServingsStep } from '@/domain/plans/planViews';
import type { Recipe } from '@/domain/recipes/recipe';
import { logHalfOfMeal, unlogMeal, useMealEdits } from '@/hooks/meals/mealEdits';
import { useServingsSteps } from '@/hooks/plans/planChoices';
import { useRecipeMark } from '@/hooks/plans/planViews';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatServings } from '@/i18n/format';
import { formatMiss, mealWord } from '@/i18n/mealsFormat';
import { announce } from '@/services/screenReader';

interface MealProps {
  date: LocalDate;
  meal: PlannedMeal;
}

/** The rarer things to do with a meal, folded away on its card. */
export function MealOptions({ date, meal }: MealProps): ReactNode {
  const t = useWording();
  const { keep } = useMealEdits();
  const loggable = date <= useToday();
  return (
    <>
      {meal.changeable && <MealServings date={date} meal={meal} />}
      {meal.changeable && (
        <OptionRow
          label={t('meals.card.keep')}
          detail={t('meals.card.keepDetail')}
          checked={meal.pinned}
          onPress={() => keep(date, meal.meal, !meal.pinned)}
        />
      )}
      {loggable && (
        <Button
          kind="secondary"
          label={t(meal.eaten ? 'meals.card.unlog' : 'meals.card.half')}
          onPress={() => (meal.eaten ? unlogMeal : logHalfOfMeal)(date, meal)}
        />
      )}
      <RecipeMarks recipe={meal.recipe} />
    </>
  );
}

/** A step past a limit stays pressable, and answers with the limit that it would break. */
export function MealServings({ date, meal }: MealProps): ReactNode {
  const t = useWording();
  const { resize } = useMealEdits();
  const steps = useServingsSteps(date, meal.meal);
  const [tried, setTried] = useState<{ direction: 'less' | 'more'; from: number }>();

  const refusalOf = (step: ServingsStep): string | undefined =>
    !step.allowed && step.stop === 'limit'
      ? t('meals.servings.refused', { servings: formatServings(step.servings), miss: formatMiss(step.miss) })
      : undefined;

  const handlerFor = (direction: 'less' | 'more'): (() => void) | undefined => {
    const step = steps[direction];
    if (step.allowed) {
      return () => {
        setTried(undefined);
        resize(date, meal.meal, step.servings);
      };
    }
    const refusal = refusalOf(step);
    if (!refusal) return undefined;
    return () => {
      setTried({ direction, from: meal.servings });
      announce(refusal);
    };
  };

  const refusal = tried?.from === meal.servings ? refusalOf(steps[tried.direction]) : undefined;
  return (
    <>
      <Stepper
        label={t('meals.servings.label', { meal: mealWord(meal.meal) })}
        value={formatServings(meal.servings)}
        words={{ less: t('meals.servings.less'), more: t('meals.servings.more') }}
        onLess={handlerFor('less')}
        onMore={handlerFor('more')}
      />
      {refusal && <Banner tone="attention" message={refusal} />}
    </>
  );
}

export function RecipeMarks({ recipe }: { recipe: Recipe }): ReactNode {
  const t = useWording();
  const { mark } = useMealEdits();
  const marked = useRecipeMark(recipe.id);
  const favorite = marked === 'favorite';
  const disliked = marked === 'disliked';
  return (
    <Row wrap>
      <Button
        pill
        grow
        role="checkbox"
        aria-checked={favorite}
        kind={favorite ? 'primary' : 'secondary'}
        icon={favorite ? 'heart' : 'heart-outline'}
        label={t('meals.recipe.favorite')}
        onPress={() => mark(recipe, favorite ? null : 'favorite')}
      />
      <Button
        pill
        grow
        kind="secondary"
        icon={disliked ? 'arrow-undo-outline' : 'thumbs-down-outline'}
        label={t(disliked ? 'meals.recipe.undislike' : 'meals.recipe.dislike')}
        onPress={() => mark(recipe, disliked ? null : 'disliked')}
      />
    </Row>
  );
}
