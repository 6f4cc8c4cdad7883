import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FoodPicture } from '@/components/ui/FoodPicture';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { boundsFor } from '@/domain/plans/dayLimits';
import { useUnlocked } from '@/hooks/entitlement';
import { useNextMeal } from '@/hooks/plans/planViews';
import { useTargets } from '@/hooks/profile';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatCalories, formatNumber } from '@/i18n/format';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { CalorieRing } from './CalorieRing';

function NextMeal(): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const styles = useStyles();
  const date = useToday();
  const unlocked = useUnlocked('general');
  const planned = useNextMeal();
  const next = unlocked ? planned : undefined;
  const lead = next ? t('today.next', { meal: t(`common.meal.${next.meal}`) }) : t('today.noNext');
  const title = next?.recipe.title ?? t(unlocked ? 'today.seeMeals' : 'today.getPlan');
  const open = (): void =>
    next
      ? router.push({ pathname: '/recipe/[id]', params: { id: next.recipe.id, date, meal: next.meal } })
      : router.navigate('/meals');
  return (
    <Tappable label={`${lead}. ${title}`} onPress={open} style={styles.next}>
      {!cramped && <FoodPicture name={next?.recipe.title ?? ''} imageUrl={next?.recipe.image_url ?? null} size={56} />}
      <Column fill gap="none">
        <Text variant="small" color="summaryAccent">
          {lead}
        </Text>
        <Text strong color="onSummary">
          {title}
        </Text>
      </Column>
      {!cramped && <Icon name="chevron-forward" color="onSummary" />}
    </Tappable>
  );
}

export function CalorieCard({ eaten }: { eaten: number }): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const targets = useTargets();
  const target = targets.kcal;
  const left = target - Math.round(eaten);
  // A planned day may end a little over, and eating it must not read as a miss.
  const standing =
    left >= 0 ? 'left' : Math.round(eaten) <= Math.round(boundsFor(targets).kcal_high) ? 'littleOver' : 'over';
  return (
    <SummaryCard>
      <Row accessible>
        <Column fill gap="none">
          <Text variant="figure" color="onSummary" testID="calories-eaten">
            {formatNumber(eaten)}
          </Text>
          <Text variant="small" color="onSummary">
            {t('today.eatenOf', { target: formatCalories(target) })}
          </Text>
          <Text strong color="summaryAccent">
            {t(`today.${standing}`, { amount: formatNumber(Math.abs(left)) })}
          </Text>
        </Column>
        {!cramped && <CalorieRing share={eaten / target} />}
      </Row>
      <NextMeal />
    </SummaryCard>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    padding: SPACE.small + 2,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.summaryFrom,
    backgroundColor: colors.summaryInset,
  },
}));
