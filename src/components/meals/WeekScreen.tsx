import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
import { useWeekPlan } from '@/hooks/plans/planViews';
import { printPage } from '@/hooks/printing';
import { useTargets } from '@/hooks/profile';
import { useToday } from '@/hooks/today';
import { formatDate, formatServings } from '@/i18n/format';
import { formatDayTotals, formatShortfall, formatWeekRange, mealName, mealSentence } from '@/i18n/mealsFormat';
import { weekPage } from '@/i18n/mealsPrint';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { openPlannedRecipe } from './links';
import { RecipesUnavailable, UnplannedDay } from './PlanStates';
import { WeekArrows } from './WeekArrows';

export function WeekScreen(): ReactNode {
  const { t } = useTranslation();
  const [date, choose] = useChosenDate();
  const { status, reload, start, days } = useWeekPlan(date);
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
          days.filter(({ planned }) => planned).map((day) => <DayCard key={day.date} day={day} today={today} />)}
        {status === 'ready' && (open || !hasMeals) && <UnplannedDay date={open?.date ?? start} />}
      </Locked>
    </Screen>
  );
}

function DayCard({ day: { date, meals, totals, verdict }, today }: { day: DayView; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { cramped } = useLook();
  const styles = useStyles();
  const targets = useTargets();
  const name = formatDate(date, 'long');
  const day = date === today ? t('meals.strip.today', { day: name }) : name;
  return (
    <Card testID={`day-${date}`} style={[styles.card, date === today && styles.today]}>
      <Text variant="heading" level={2} style={styles.heading}>
        {day}
      </Text>
      {meals.map((meal) => (
        <MealLine key={meal.meal} date={date} meal={meal} />
      ))}
      <Tappable
        label={[
          ...formatDayTotals(totals, targets),
          verdict.fits ? t('meals.week.fits') : formatShortfall(verdict),
          t('meals.week.openDay', { day: name }),
        ].join(', ')}
        style={[styles.totals, !verdict.fits && styles.outside]}
        onPress={() => router.dismissTo({ pathname: '/meals', params: { date } })}
      >
        <Column fill gap="none">
          <Row>
            {!cramped && verdict.fits && <Icon name="checkmark-circle" size={22} />}
            <Text variant="small" strong color={verdict.fits ? 'spruce' : 'amber'}>
              {verdict.fits ? t('meals.week.fits') : formatShortfall(verdict)}
            </Text>
          </Row>
          <Text variant="small">{formatDayTotals(totals, targets).join('\n')}</Text>
        </Column>
        {!cramped && <Icon name="chevron-forward" size={20} />}
      </Tappable>
    </Card>
  );
}

function MealLine({ date, meal }: { date: LocalDate; meal: MealView }): ReactNode {
  const { t } = useTranslation();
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
      <Text strong>{meal.recipe.title}</Text>
    </Tappable>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  card: { gap: SPACE.tiny },
  today: { borderWidth: 3, borderColor: colors.spruce },
  heading: { marginBottom: SPACE.tiny },
  line: { paddingVertical: 6, borderTopWidth: 1, borderColor: colors.cardOutline },
  totals: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.medium,
    borderRadius: CORNER.control,
    backgroundColor: colors.soft,
  },
  outside: { backgroundColor: colors.amberFill },
}));
