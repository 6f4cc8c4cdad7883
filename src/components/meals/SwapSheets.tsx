import type { ReactNode } from 'react';

import type { LocalDate } from '@/domain/dates/localDate';
import type { MealView } from '@/domain/plans/planViews';
import { useCloserOptions, useSwaps } from '@/hooks/plans/planChoices';
import { useWording } from '@/i18n';
import { mealWord } from '@/i18n/mealsFormat';
import { useLook } from '@/theme/look';

import { ChoiceSheet } from './ChoiceSheet';

interface SheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** Every recipe that can take a meal's place and leave a day that fits. */
export function SwapSheet({ meal, ...sheet }: SheetProps & { meal: MealView }): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const { options, obstacle = 'no_other_recipe' } = useSwaps(sheet.date, meal.meal);
  return (
    <ChoiceSheet
      {...sheet}
      purpose="swap"
      title={t('meals.card.swapMeal', { meal: mealWord(meal.meal) })}
      intro={
        meal.kind === 'planned' && !cramped
          ? t('meals.swap.intro', { title: meal.recipe.title })
          : t('meals.swap.introShort')
      }
      options={options}
      whenEmpty={{ title: t('meals.swap.none'), message: t(`meals.swap.obstacle.${obstacle}`) }}
    />
  );
}

/** Changes that narrow the miss of a day that doesn't fit. */
export function CloserSheet(sheet: SheetProps): ReactNode {
  const t = useWording();
  const options = useCloserOptions(sheet.date);
  return (
    <ChoiceSheet
      {...sheet}
      purpose="closer"
      title={t('meals.fit.closer')}
      intro={t('meals.closer.intro')}
      options={options}
      whenEmpty={{ title: t('meals.closer.none'), message: t('meals.closer.noneMessage') }}
    />
  );
}
