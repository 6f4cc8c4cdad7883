import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { ChallengeDay } from '@/domain/workouts/challenges';
import { isOffered } from '@/domain/workouts/effort';
import { useToday } from '@/hooks/today';
import { offerUndo } from '@/hooks/undo';
import {
  joinChallenge,
  leaveChallenge,
  useChallengeViews,
  type ActiveChallenge,
  type ChallengeView,
} from '@/hooks/workouts/challenges';
import { useWording } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { formatOutline, formatStanding } from '@/i18n/workoutsFormat';

import { SetList } from './SetList';
import { StartChallengeDay } from './StartButton';
import { NothingHere, WorkoutsGate } from './WorkoutsGate';

function DayWorkout({ day: { day, sets }, children }: { day: ChallengeDay; children?: ReactNode }): ReactNode {
  const t = useWording();
  return (
    <Column>
      <Column gap="none">
        <Text variant="heading" level={2}>
          {t('workouts.challenge.day', { day })}
        </Text>
        <Text color="quiet">{formatOutline(sets)}</Text>
      </Column>
      {children}
      <SetList sets={sets} />
    </Column>
  );
}

function EveryDay({ days }: { days: readonly ChallengeDay[] }): ReactNode {
  const t = useWording();
  return (
    <Card>
      {days.map(({ day, sets, done }) => (
        <Column key={day} accessible gap="none">
          <Row wrap spread>
            <Text strong>{t('workouts.challenge.day', { day })}</Text>
            {done && (
              <Text strong color="spruce">
                {t('workouts.challenge.dayDone')}
              </Text>
            )}
          </Row>
          <Text variant="small" color="quiet">
            {sets.map(({ exercise }) => exercise.name).join(', ') || t('workouts.challenge.rest')}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

function UnderWay({ challenge, standing }: ActiveChallenge): ReactNode {
  const t = useWording();
  const today = useToday();
  const { next, dueOn, lastDoneOn, workouts, workoutsDone } = standing;
  const early = dueOn > today;
  return (
    <>
      <Column gap="small">
        <Text strong>{formatStanding(standing)}</Text>
        <Bar share={workoutsDone / workouts} />
      </Column>
      {early && (
        <Banner
          tone="good"
          title={t(lastDoneOn === today ? 'workouts.home.doneTitle' : 'workouts.home.restTitle')}
          message={t('workouts.challenge.waitMessage', { day: next.day, date: formatDate(dueOn, 'long') })}
        />
      )}
      <DayWorkout day={next}>
        <StartChallengeDay challenge={challenge} standing={standing} kind={early ? 'secondary' : 'primary'} />
      </DayWorkout>
    </>
  );
}

function ChallengeDetail({ challenge, standing }: ChallengeView): ReactNode {
  const t = useWording();
  const { id, title } = challenge;
  const firstDay = standing.days.find(({ sets }) => sets.length > 0);
  const join =
    isOffered(challenge) && firstDay ? (
      <Button
        label={t(standing.status === 'done' ? 'workouts.challenge.joinAgain' : 'workouts.challenge.join')}
        onPress={() => offerUndo(t('workouts.challenge.joined', { title }), joinChallenge(id))}
      />
    ) : (
      <Banner message={t('workouts.challenge.retired')} />
    );
  return (
    <>
      {standing.status === 'active' && <UnderWay challenge={challenge} standing={standing} />}
      {standing.status === 'open' && (
        <>
          <Text>
            {t('workouts.challenge.about', { length: formatStanding(standing), workouts: standing.workouts })}
          </Text>
          {join}
          {firstDay && <DayWorkout day={firstDay} />}
        </>
      )}
      {standing.status === 'done' && (
        <EmptyState
          icon="trophy"
          title={t('workouts.challenge.finishedTitle')}
          message={t('workouts.challenge.finishedMessage')}
        >
          {join}
        </EmptyState>
      )}
      <Disclosure label={t('workouts.challenge.everyDay')}>
        <EveryDay days={standing.days} />
      </Disclosure>
      {standing.status === 'active' && (
        <Button
          kind="secondary"
          label={t('workouts.challenge.leave')}
          onPress={() => offerUndo(t('workouts.challenge.left', { title }), leaveChallenge(id))}
        />
      )}
    </>
  );
}

export function ChallengeScreen(): ReactNode {
  const t = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const view = useChallengeViews().find(({ challenge }) => challenge.id === id);
  return (
    <Screen title={view?.challenge.title ?? t('workouts.challenge.heading')}>
      <WorkoutsGate>{view ? <ChallengeDetail {...view} /> : <NothingHere />}</WorkoutsGate>
    </Screen>
  );
}
