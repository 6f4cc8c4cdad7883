import { Fragment, useState, type ReactNode } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { Text } from '@/components/ui/Text';
import type { DayView } from '@/domain/plans/planViews';
import type { MealType } from '@/domain/recipes/recipe';
import { useLeadingMeal } from '@/hooks/meals/leadingMeal';
import { useWording } from '@/i18n';
import { SPACE } from '@/theme/tokens';

import { EmptyMealCard, MealCard } from './MealCard';
import { SwapSheet } from './SwapSheets';

const CARDS_IN_SIGHT = 2;

export function DayMeals({ day: { date, meals } }: { day: DayView }): ReactNode {
  const t = useWording();
  const { next, leading } = useLeadingMeal(date);
  const [swapping, setSwapping] = useState<MealType>();
  const start = Math.max(
    0,
    meals.findIndex(({ meal }) => meal === leading),
  );
  const swapped = meals.find(({ meal }) => meal === swapping);
  const cards = [...meals.slice(start), ...meals.slice(0, start)].map((meal, place) => (
    // Another day refills the cards where they stand, which is quicker than moving them.
    <Fragment key={place}>
      {start > 0 && meal === meals[0] && (
        <Text variant="heading" level={2} style={{ marginTop: SPACE.small }}>
          {t('meals.card.earlier')}
        </Text>
      )}
      {meal.kind === 'planned' ? (
        <MealCard date={date} meal={meal} isNext={meal.meal === next} onSwap={setSwapping} />
      ) : (
        <EmptyMealCard meal={meal} onSwap={setSwapping} />
      )}
    </Fragment>
  ));
  return (
    <>
      {cards.slice(0, CARDS_IN_SIGHT)}
      <BelowFold subject={date}>{cards.slice(CARDS_IN_SIGHT)}</BelowFold>
      {swapped && <SwapSheet date={date} meal={swapped} onClose={() => setSwapping(undefined)} />}
    </>
  );
}
