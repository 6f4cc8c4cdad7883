import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Box } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import { netCarbs } from '@/domain/nutrition/nutrients';
import type { EmptyMeal, PlannedMeal } from '@/domain/plans/planViews';
import type { MealType } from '@/domain/recipes/recipe';
import { useWording } from '@/i18n';
import { formatCalories, formatNumber, formatServings } from '@/i18n/format';
import { mealName, mealNotes, mealSentence, mealWord } from '@/i18n/mealsFormat';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { DishPicture } from './DishPicture';
import { openDislikes, openPlannedRecipe } from './links';
import { MealButtons } from './MealButtons';
import { MealOptions } from './MealOptions';

interface MealCardProps {
  date: LocalDate;
  meal: PlannedMeal;
  isNext: boolean;
  onSwap: (meal: MealType) => void;
}

export function MealCard({ date, meal, isNext, onSwap }: MealCardProps): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const slot = `${date} ${meal.meal}`;
  const [unfoldedSlot, setUnfoldedSlot] = useState<string>();
  const unfolded = unfoldedSlot === slot;
  const toggle = (): void => setUnfoldedSlot(unfolded ? undefined : slot);
  const word = { meal: mealWord(meal.meal) };
  return (
    <Card testID={`meal-${meal.meal}`} style={styles.card}>
      <MealSummary date={date} meal={meal} isNext={isNext} />
      <Row wrap style={styles.actions}>
        <MealButtons date={date} meal={meal} onEatenPress={toggle} onSwap={() => onSwap(meal.meal)} />
        <Tappable
          label={t(unfolded ? 'meals.card.hideFor' : 'meals.card.moreFor', word)}
          aria-expanded={unfolded}
          style={styles.more}
          onPress={toggle}
        >
          <Text variant="small" strong color="spruce">
            {t(unfolded ? 'meals.card.hide' : 'meals.card.more')}
          </Text>
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Tappable>
      </Row>
      {unfolded && (
        <Column style={styles.options}>
          <MealOptions date={date} meal={meal} />
        </Column>
      )}
    </Card>
  );
}

function MealSummary({ date, meal, isNext }: Omit<MealCardProps, 'onSwap'>): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const styles = useStyles();
  const { recipe, nutrients } = meal;
  const sentence = mealSentence(meal);
  const recipeLink = (
    <Row gap="none">
      <Text variant="small" strong color="spruce">
        {t('meals.recipe.title')}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Row>
  );
  return (
    <Tappable
      label={isNext ? t('meals.card.nextSentence', { sentence }) : sentence}
      accessibilityHint={t('meals.card.opensRecipe')}
      style={styles.summary}
      onPress={() => openPlannedRecipe(date, meal)}
    >
      <Row gap="medium">
        <DishPicture recipe={recipe} />
        <Column fill gap="none">
          <Box style={styles.words}>
            <Text variant="small" strong color="spruce">
              {mealName(meal.meal)}
            </Text>
            {isNext && (
              <Box style={styles.badge}>
                <Text variant="small" strong color="onSpruce">
                  {t('meals.card.nextMeal')}
                </Text>
              </Box>
            )}
          </Box>
          <Text variant="heading">{recipe.title}</Text>
        </Column>
      </Row>
      <Box>
        <Box style={[styles.words, styles.spread]}>
          <Text strong>{formatServings(meal.servings)}</Text>
          {!cramped && recipeLink}
        </Box>
        <Box style={[styles.words, styles.figures]}>
          <Text color="quiet">{formatCalories(nutrients.kcal)}</Text>
          <Text color="quiet">{t('meals.card.netCarbs', { amount: formatNumber(netCarbs(nutrients)) })}</Text>
        </Box>
        {cramped && recipeLink}
      </Box>
      <MealNotes meal={meal} />
    </Tappable>
  );
}

export function MealNotes({ meal }: { meal: PlannedMeal }): ReactNode {
  const styles = useStyles();
  return mealNotes(meal).map((note) => (
    <Box key={note} style={styles.note}>
      <Text variant="small">{note}</Text>
    </Box>
  ));
}

export function EmptyMealCard({ meal, onSwap }: Pick<MealCardProps, 'onSwap'> & { meal: EmptyMeal }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const choosable = meal.reason === 'recipe_gone' || meal.reason === 'not_planned';
  return (
    <Card testID={`meal-${meal.meal}`} style={styles.empty}>
      <Column accessible gap="none">
        <Text variant="small" strong color="spruce">
          {mealName(meal.meal)}
        </Text>
        <Text>{t(`meals.empty.${meal.reason}`)}</Text>
      </Column>
      {meal.changeable && choosable && (
        <Button
          kind="secondary"
          label={t('meals.empty.choose')}
          spokenLabel={t('meals.empty.chooseMeal', { meal: mealWord(meal.meal) })}
          onPress={() => onSwap(meal.meal)}
        />
      )}
      {meal.changeable && meal.reason === 'all_excluded' && (
        <Button kind="secondary" label={t('meals.empty.dislikes')} onPress={openDislikes} />
      )}
    </Card>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  card: { padding: SPACE.medium, borderLeftWidth: 5, borderLeftColor: colors.spruce },
  empty: { borderStyle: 'dashed', borderColor: colors.controlOutline },
  summary: { gap: SPACE.small },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.small },
  spread: { justifyContent: 'space-between' },
  figures: { columnGap: SPACE.large },
  badge: { flexShrink: 1, paddingHorizontal: 10, borderRadius: CORNER.control, backgroundColor: colors.spruce },
  note: {
    paddingVertical: SPACE.tiny,
    paddingHorizontal: SPACE.medium,
    borderRadius: CORNER.control,
    backgroundColor: colors.soft,
  },
  actions: { alignItems: 'stretch', justifyContent: 'center' },
  more: { minWidth: 54, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.tiny },
  options: { paddingTop: SPACE.medium, borderTopWidth: 1, borderColor: colors.cardOutline },
}));
