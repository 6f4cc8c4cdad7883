import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FigureRow } from '@/components/ui/FigureRow';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { weekdayOf, type Weekday } from '@/domain/dates/localDate';
import type { ExerciseSet } from '@/domain/workouts/effort';
import { weekdaysFrom } from '@/domain/workouts/schedule';
import { useToday } from '@/hooks/today';
import { useIsPlanDoneToday, useWorkoutPlan } from '@/hooks/workouts/plan';
import { useWording } from '@/i18n';
import { formatWeekday } from '@/i18n/format';
import { formatOutline, formatPlanDayTitle, formatPlanSummary } from '@/i18n/workoutsFormat';

import { SetList } from './SetList';
import { StartButton } from './StartButton';
import { PlanInvitation } from './TodaysWorkout';
import { WorkoutsGate } from './WorkoutsGate';

function PlanDay({ weekday, sets, isToday }: { weekday: Weekday; sets?: ExerciseSet[]; isToday: boolean }): ReactNode {
  const t = useWording();
  const isDone = useIsPlanDoneToday() && isToday;
  const name = formatWeekday(weekday);
  const heading = isToday ? t('workouts.plan.today', { weekday: name }) : name;
  if (!sets) {
    return (
      <Card nested>
        <FigureRow name={heading} amount={t('workouts.plan.rest')} />
      </Card>
    );
  }
  const start = <StartButton workout={{ title: formatPlanDayTitle(weekday), sets }} />;
  return (
    <Card title={heading}>
      <Text color="quiet">{formatOutline(sets)}</Text>
      {isDone && <Banner tone="good" message={t('workouts.home.doneTitle')} />}
      {isToday && !isDone && start}
      <Disclosure label={t('workouts.plan.see')} spokenLabel={t('workouts.plan.seeSpoken', { weekday: name })}>
        <SetList sets={sets} />
        {(!isToday || isDone) && start}
      </Disclosure>
    </Card>
  );
}

function PlanWeek(): ReactNode {
  const t = useWording();
  const today = weekdayOf(useToday());
  const saved = useWorkoutPlan();
  if (!saved) return <PlanInvitation />;
  const { plan, week } = saved;
  return (
    <>
      <Column gap="tiny">
        <Text strong>{formatPlanSummary(plan)}</Text>
        <Text color="quiet">{plan.focus.map((area) => t(`workouts.focus.${area}`)).join(', ')}</Text>
        {plan.gentle_only && <Text color="quiet">{t('workouts.exercises.gentleOnly')}</Text>}
      </Column>
      <Button
        kind="secondary"
        icon="options-outline"
        label={t('workouts.plan.change')}
        onPress={() => router.push('/workout/preferences')}
      />
      {week.size === 0 ? (
        <Banner tone="attention" title={t('workouts.plan.emptyTitle')} message={t('workouts.plan.emptyMessage')} />
      ) : (
        <Column gap="small">
          {weekdaysFrom(today).map((weekday) => (
            <PlanDay key={weekday} weekday={weekday} sets={week.get(weekday)} isToday={weekday === today} />
          ))}
        </Column>
      )}
    </>
  );
}

export function PlanScreen(): ReactNode {
  const t = useWording();
  return (
    <Screen title={t('workouts.plan.title')}>
      <WorkoutsGate>
        <PlanWeek />
      </WorkoutsGate>
    </Screen>
  );
}
