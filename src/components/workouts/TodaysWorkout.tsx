import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { weekdayOf } from '@/domain/dates/localDate';
import { weekdaysFrom } from '@/domain/workouts/schedule';
import { useRowsOn } from '@/hooks/rows';
import { useToday } from '@/hooks/today';
import { useWorkoutPlan } from '@/hooks/workouts/plan';
import { useOpenWorkout } from '@/hooks/workouts/session';
import { formatWeekday } from '@/i18n/format';
import { formatOutline, formatPlanDayTitle } from '@/i18n/workoutsFormat';

import { showSession, StartButton } from './StartButton';

function Summary({ title, message, children }: { title: string; message: string; children?: ReactNode }): ReactNode {
  return (
    <SummaryCard>
      <Column gap="tiny">
        <Text variant="heading" level={2} color="onSummary">
          {title}
        </Text>
        <Text color="onSummary">{message}</Text>
      </Column>
      {children}
    </SummaryCard>
  );
}

/** The one thing to do next: go on with a workout, start today's, or make a plan. */
export function TodaysWorkout(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const open = useOpenWorkout();
  const week = useWorkoutPlan()?.week;
  const logs = useRowsOn('workout_log', today);
  if (open) {
    return (
      <Summary title={t('workouts.home.open')} message={open.title}>
        <Button kind="secondary" icon="play" label={t('workouts.session.continue')} onPress={showSession} />
      </Summary>
    );
  }

  const weekday = weekdayOf(today);
  const next = weekdaysFrom(weekday + 1).find((day) => week?.has(day));
  if (!week || next === undefined) {
    return (
      <Summary title={t('workouts.home.noPlanTitle')} message={t('workouts.home.noPlanMessage')}>
        <Button
          kind="secondary"
          label={t('workouts.home.makePlan')}
          onPress={() => router.push('/workout/preferences')}
        />
      </Summary>
    );
  }

  const sets = week.get(weekday);
  const title = formatPlanDayTitle(weekday);
  if (sets && !logs.some((log) => log.title === title)) {
    return (
      <Summary title={t('workouts.home.today')} message={formatOutline(sets)}>
        <StartButton kind="secondary" workout={{ title, sets }} />
      </Summary>
    );
  }
  return (
    <Summary
      title={t(sets ? 'workouts.home.doneTitle' : 'workouts.home.restTitle')}
      message={t('workouts.home.next', { weekday: formatWeekday(next) })}
    />
  );
}
