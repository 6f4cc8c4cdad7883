import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { LocalDate } from '@/domain/dates/localDate';
import type { PlannedMeal } from '@/domain/plans/planViews';
import { logMeal } from '@/hooks/meals/mealEdits';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { mealWord } from '@/i18n/mealsFormat';
import { stylesFrom, useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

interface MealButtonsProps {
  date: LocalDate;
  meal: PlannedMeal;
  onEatenPress: () => void;
  onSwap: () => void;
}

/** From this width, at the default text size, a card's buttons fit one row with their icons. */
const ICONS_FIT_FROM = 385;

/** Log eaten, unless the day is still to come, and Swap, while the meal can change. They go in a row. */
export function MealButtons({ date, meal, onEatenPress, onSwap }: MealButtonsProps): ReactNode {
  const t = useWording();
  const { windowWidth, textScale } = useLook();
  const styles = useStyles();
  const loggable = date <= useToday();
  const icons = windowWidth / textScale >= ICONS_FIT_FROM;
  const word = { meal: mealWord(meal.meal) };
  return (
    <>
      {/* One button in both states: it keeps the focus, and a second tap takes nothing back. */}
      {(loggable || meal.eaten) && (
        <Button
          grow
          kind={meal.eaten ? 'secondary' : 'primary'}
          icon={meal.eaten ? 'checkmark-circle' : icons ? 'checkmark' : undefined}
          label={t(meal.eaten ? 'meals.card.eaten' : 'meals.card.log')}
          spokenLabel={t(meal.eaten ? 'meals.card.eatenMeal' : 'meals.card.logMeal', word)}
          style={[styles.button, meal.eaten && styles.eaten]}
          onPress={meal.eaten ? onEatenPress : () => logMeal(date, meal)}
        />
      )}
      {meal.changeable && (
        <Button
          grow
          kind="secondary"
          icon={icons ? 'swap-horizontal' : undefined}
          label={t('meals.card.swap')}
          spokenLabel={t('meals.card.swapMeal', word)}
          style={styles.button}
          onPress={onSwap}
        />
      )}
    </>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  button: { gap: SPACE.tiny, paddingHorizontal: SPACE.small },
  eaten: { backgroundColor: colors.soft },
}));
