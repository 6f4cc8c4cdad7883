import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Locked } from '@/components/paywall/Locked';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Pinned, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import type { DayView, MealView } from '@/domain/plans/planViews';
import { useUnlocked } from '@/hooks/entitlement';
import { useChosenDate } from '@/hooks/meals/chosenDate';
import { usePastFirstFrame } from '@/hooks/firstFrame';
import { useWeekPlan } from '@/hooks/plans/planViews';
import { printPage } from '@/hooks/printing';
import { useTargets } from '@/hooks/profile';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatDate, formatServings } from '@/i18n/format';
import { formatDayTotals, formatStanding, formatWeekRange, mealName, mealSentence } from '@/i18n/mealsFormat';
import { weekPage } from '@/i18n/mealsPrint';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { openPlannedRecipe } from './links';
import { RecipesUnavailable, UnplannedDay } from './PlanStates';
import { WeekArrows } from './WeekArrows';

export function WeekScreen(): ReactNode {
  const t = useWording();
  const { date, drawnDate, choose } = useChosenDate();
  const whole = usePastFirstFrame();
  const { status, reload, start, days } = useWeekPlan(drawnDate);
  const targets = useTargets();
  const today = useToday();
  const unlocked = useUnlocked('general');
  const hasMeals = status === 'ready' && days.some(({ planned }) => planned);
  const open = days.find((day) => !day.planned && !day.past);
  const print = (): void => printPage(weekPage(start, days, targets));
  return (
    <Screen
      title={t('meals.week.title')}
      actions={
        unlocked &&
        hasMeals && <Button pill kind="secondary" icon="print-outline" label={t('common.print')} onPress={print} />
      }
    >
      <Locked needs="general">
        <Pinned>
          <WeekArrows title={formatWeekRange(start)} date={date} onChoose={choose} />
        </Pinned>
        {status !== 'ready' && <RecipesUnavailable status={status} reload={reload} />}
        {hasMeals &&
          days
            .filter(({ planned }) => planned)
            .slice(0, whole ? undefined : 1)
            .map((day) => <DayCard key={day.date} day={day} isToday={day.date === today} />)}
        {status === 'ready' && (open || !hasMeals) && <UnplannedDay date={open?.date ?? start} />}
      </Locked>
    </Screen>
  );
}

function DayCard({ day, isToday }: { day: DayView; isToday: boolean }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const { date } = day;
  const name = formatDate(date, 'long');
  const dayOfMonth = formatDate(date, 'dayOfMonth');
  const ink = isToday ? 'onSpruce' : 'spruce';
  return (
    <Card testID={`day-${date}`} style={styles.card}>
      <Row
        wrap
        spread
        accessible
        gap="none"
        role="heading"
        aria-level={2}
        aria-label={isToday ? t('meals.strip.today', { day: name }) : name}
        style={[styles.band, isToday && styles.today]}
      >
        <Text variant="heading" color={ink} style={styles.weekday}>
          {isToday ? t('common.day.today') : formatDate(date, 'weekday')}
        </Text>
        <Text variant="small" strong color={ink}>
          {dayOfMonth}
        </Text>
      </Row>
      {day.meals.map((meal) => (
        <MealLine key={meal.meal} date={date} meal={meal} />
      ))}
      <TotalsLine day={day} />
    </Card>
  );
}

/** Also the way to that day on Meals, where it can be changed. */
function TotalsLine({ day }: { day: DayView }): ReactNode {
  const { date, totals, verdict } = day;
  const t = useWording();
  const { cramped } = useLook();
  const styles = useStyles();
  const figures = formatDayTotals(totals, useTargets());
  const standing = formatStanding(day);
  return (
    <Tappable
      label={[standing, ...figures, t('meals.week.openDay', { day: formatDate(date, 'long') })].join(', ')}
      style={[styles.totals, !verdict.fits && styles.outside]}
      onPress={() => router.dismissTo({ pathname: '/meals', params: { date } })}
    >
      {!cramped && (
        <Icon
          name={verdict.fits ? 'checkmark-circle' : 'alert-circle-outline'}
          color={verdict.fits ? 'spruce' : 'amber'}
        />
      )}
      <Column fill gap="none">
        <Text variant="small" strong color={verdict.fits ? 'spruce' : 'amber'}>
          {standing}
        </Text>
        <Text variant="small">{figures.join('\n')}</Text>
      </Column>
      {!cramped && <Icon name="chevron-forward" size={20} />}
    </Tappable>
  );
}

function MealLine({ date, meal }: { date: LocalDate; meal: MealView }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  if (meal.kind === 'empty') {
    return (
      <Column accessible gap="none" style={styles.line}>
        <Text variant="small" color="quiet">
          {mealName(meal.meal)}
        </Text>
        <Text>{t('meals.empty.none')}</Text>
      </Column>
    );
  }
  const line = t('meals.week.mealAndServings', { meal: mealName(meal.meal), servings: formatServings(meal.servings) });
  return (
    <Tappable
      label={mealSentence(meal)}
      accessibilityHint={t('meals.card.opensRecipe')}
      style={styles.line}
      onPress={() => openPlannedRecipe(date, meal)}
    >
      <Text variant="small" color="quiet">
        {meal.leftover ? t('meals.week.leftover', { line }) : line}
      </Text>
      <Text variant="heading">{meal.recipe.title}</Text>
    </Tappable>
  );
}

const useStyles = stylesFrom(({ colors, cramped }) => {
  const inset = { paddingHorizontal: cramped ? SPACE.medium : SPACE.large, paddingVertical: SPACE.small + 2 };
  // Rounded themselves, since clipping the card would cut off the keyboard's focus ring.
  const inner = CORNER.card - 1;
  return {
    card: { gap: 0, padding: 0 },
    band: { ...inset, borderTopLeftRadius: inner, borderTopRightRadius: inner, backgroundColor: colors.soft },
    today: { backgroundColor: colors.spruce },
    weekday: { marginRight: SPACE.small },
    line: { ...inset, borderBottomWidth: 1, borderColor: colors.cardOutline },
    totals: {
      ...inset,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.medium,
      borderBottomLeftRadius: inner,
      borderBottomRightRadius: inner,
      backgroundColor: colors.nested,
    },
    outside: { backgroundColor: colors.amberFill },
  };
});
