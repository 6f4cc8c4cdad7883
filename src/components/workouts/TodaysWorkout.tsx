import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { datesFrom, DAYS_IN_WEEK, shiftDate, weekdayOf } from '@/domain/dates/localDate';
import { useToday } from '@/hooks/today';
import { useNextChallenge } from '@/hooks/workouts/challenges';
import { useIsPlanDoneToday, useWorkoutPlan } from '@/hooks/workouts/plan';
import { useOpenWorkout } from '@/hooks/workouts/session';
import { useWording } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { formatOutline, formatPlanDayTitle } from '@/i18n/workoutsFormat';

import { showSession, StartButton, StartChallengeDay } from './StartButton';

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

export function PlanInvitation(): ReactNode {
  const t = useWording();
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

/** The one thing to do next: go on with a workout, start today's from the plan or a challenge, or make a plan. */
export function TodaysWorkout(): ReactNode {
  const t = useWording();
  const today = useToday();
  const open = useOpenWorkout();
  const week = useWorkoutPlan()?.week;
  const isPlanDone = useIsPlanDoneToday();
  const joined = useNextChallenge();
  if (open) {
    return (
      <Summary title={t('workouts.home.open')} message={open.title}>
        <Button kind="secondary" icon="play" label={t('workouts.session.continue')} onPress={showSession} />
      </Summary>
    );
  }

  const weekday = weekdayOf(today);
  const sets = week?.get(weekday);
  if (sets && !isPlanDone) {
    return (
      <Summary title={t('workouts.home.today')} message={formatOutline(sets)}>
        <StartButton kind="secondary" workout={{ title: formatPlanDayTitle(weekday), sets }} />
      </Summary>
    );
  }
  if (joined && joined.standing.dueOn <= today) {
    return (
      <Summary title={joined.challenge.title} message={formatOutline(joined.standing.next.sets)}>
        <StartChallengeDay {...joined} kind="secondary" />
      </Summary>
    );
  }

  const next = datesFrom(shiftDate(today, 1), DAYS_IN_WEEK).find((date) => week?.has(weekdayOf(date)));
  const [nextDate] = [next, joined?.standing.dueOn].filter((date) => date !== undefined).sort();
  if (!nextDate) return <PlanInvitation />;
  const isDone = isPlanDone || joined?.standing.lastDoneOn === today;
  return (
    <Summary
      title={t(isDone ? 'workouts.home.doneTitle' : 'workouts.home.restTitle')}
      message={t('workouts.home.next', { date: formatDate(nextDate, 'long') })}
    />
  );
}
