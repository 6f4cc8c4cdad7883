import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/shell/TabScreen';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Text } from '@/components/ui/Text';
import { isOffered } from '@/domain/workouts/effort';
import { useExercises } from '@/hooks/catalogData';
import { useChallengeViews, useNextChallenge } from '@/hooks/workouts/challenges';
import { useWorkoutPlan } from '@/hooks/workouts/plan';
import { useWording } from '@/i18n';
import { formatPlanSummary, formatStanding } from '@/i18n/workoutsFormat';

import { TodaysWorkout } from './TodaysWorkout';
import { WorkoutsGate } from './WorkoutsGate';

const STATUS_ORDER = ['active', 'open', 'done'];
const STATUS_ICONS = { active: 'flag', open: 'flag-outline', done: 'trophy' } as const;

function Challenges(): ReactNode {
  const t = useWording();
  const listed = useChallengeViews()
    .filter(({ challenge, standing }) => standing.status === 'active' || (isOffered(challenge) && standing.workouts))
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.standing.status) - STATUS_ORDER.indexOf(b.standing.status) ||
        a.challenge.days - b.challenge.days,
    );
  return (
    <Column gap="small">
      <Text variant="heading" level={2}>
        {t('workouts.challenge.heading')}
      </Text>
      {listed.length === 0 && <Text color="quiet">{t('workouts.challenge.none')}</Text>}
      {listed.map(({ challenge: { id, title }, standing }) => (
        <LinkCard
          key={id}
          icon={STATUS_ICONS[standing.status]}
          title={title}
          detail={formatStanding(standing)}
          onPress={() => router.push({ pathname: '/workout/challenge/[id]', params: { id } })}
        />
      ))}
    </Column>
  );
}

export function WorkoutsScreen(): ReactNode {
  const t = useWording();
  const plan = useWorkoutPlan()?.plan;
  // A challenge takes the top card, which otherwise offers to make a plan.
  const offersPlan = useNextChallenge() !== undefined && !plan;
  const count = useExercises().items.filter(isOffered).length;
  return (
    <TabScreen title={t('common.tab.workouts')}>
      <WorkoutsGate>
        <TodaysWorkout />
        <Column gap="small">
          {plan && (
            <LinkCard
              icon="calendar-outline"
              title={t('workouts.plan.title')}
              detail={formatPlanSummary(plan)}
              onPress={() => router.push('/workout/plan')}
            />
          )}
          {offersPlan && (
            <LinkCard
              icon="calendar-outline"
              title={t('workouts.home.makePlan')}
              detail={t('workouts.home.noPlanTitle')}
              onPress={() => router.push('/workout/preferences')}
            />
          )}
          <LinkCard
            icon="body-outline"
            title={t('workouts.exercises.title')}
            detail={t('workouts.exercises.count', { count })}
            onPress={() => router.push('/workout/exercises')}
          />
        </Column>
        <Challenges />
        <Banner message={t('workouts.safety')} />
      </WorkoutsGate>
    </TabScreen>
  );
}
