import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Vibration, type ScrollView } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ExerciseSet } from '@/domain/workouts/effort';
import { setsDone, type WorkoutSession } from '@/domain/workouts/session';
import { takeWorkoutStep, useWorkoutTimer } from '@/hooks/workouts/session';
import { useWording } from '@/i18n';
import { formatClock, formatExerciseAmount } from '@/i18n/workoutsFormat';
import { announce } from '@/services/screenReader';

import { EndWorkoutDialog } from './EndWorkoutDialog';
import { ExercisePicture } from './ExercisePicture';

interface RunningSessionProps {
  session: WorkoutSession;
  set: ExerciseSet;
  onFinish: () => void;
  onDiscard: () => void;
}

// Digits of one width, so that a running clock doesn't jitter.
const STEADY_DIGITS = { fontVariant: ['tabular-nums' as const] };

export function RunningSession({ session, set, onFinish, onDiscard }: RunningSessionProps): ReactNode {
  const t = useWording();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const scroller = useRef<ScrollView>(null);
  const [ending, setEnding] = useState(false);
  const { elapsedMs, state, secondsLeft } = useWorkoutTimer(session);
  const { exercise } = set;
  const [number, total] = [session.outcomes.length + 1, session.sets.length];
  const place = t('workouts.session.place', { number, total });
  const amount = formatExerciseAmount(set.amount, exercise.unit);
  const running = state === 'running';
  const timeUp = running && secondsLeft === 0;

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
    announce([place, exercise.name, amount].join('. '));
  }, [place, exercise.name, amount]);

  // The member may be facing away from the phone.
  useEffect(() => {
    if (!timeUp) return;
    Vibration.vibrate();
    announce(t('workouts.session.timeUp'));
  }, [timeUp, t]);

  const pass = (outcome: 'done' | 'skipped'): void => {
    takeWorkoutStep(outcome);
    if (number === total) onFinish();
  };
  const mainButton = !running
    ? { label: t('workouts.session.resume'), onPress: () => takeWorkoutStep('resume') }
    : exercise.unit === 'seconds' && secondsLeft === undefined
      ? { label: t('workouts.session.startTimer'), onPress: () => takeWorkoutStep('countDown') }
      : {
          label: t(number === total ? 'workouts.session.finish' : 'workouts.session.done'),
          onPress: () => pass('done'),
        };
  const countdown = secondsLeft
    ? t('workouts.session.secondsLeft', { time: formatClock(secondsLeft) })
    : t('workouts.session.timeUp');

  return (
    <Screen
      scrollRef={scroller}
      actions={
        running && (
          <Button
            pill
            kind="secondary"
            icon="pause"
            label={t('workouts.session.pause')}
            onPress={() => takeWorkoutStep('pause')}
          />
        )
      }
      footer={
        <>
          <Text variant="title" color="spruce" centered style={STEADY_DIGITS}>
            {secondsLeft === undefined ? amount : countdown}
          </Text>
          <Row>
            <Button
              kind="secondary"
              label={t('workouts.session.skip')}
              spokenLabel={t('workouts.session.skipSpoken')}
              onPress={() => pass('skipped')}
            />
            <Button grow style={{ flexShrink: 1 }} {...mainButton} />
          </Row>
        </>
      }
    >
      <Column gap="small">
        <Row wrap spread style={{ rowGap: 0 }}>
          <Text variant="small" color="quiet">
            {place}
          </Text>
          <Text variant="small" strong style={STEADY_DIGITS}>
            {t(running ? 'workouts.session.elapsed' : 'workouts.session.paused', {
              time: formatClock(Math.floor(elapsedMs / 1000)),
            })}
          </Text>
        </Row>
        <Bar share={(number - 1) / total} />
      </Column>
      {state === 'forgotten' && <Banner message={t('workouts.session.forgotten')} />}
      <Text variant="title" level={1}>
        {exercise.name}
      </Text>
      <ExercisePicture large exercise={exercise} />
      <Text>{exercise.description}</Text>
      <Column gap="small">
        {number > 1 && (
          <Button kind="secondary" label={t('workouts.session.previous')} onPress={() => takeWorkoutStep('previous')} />
        )}
        <Button kind="secondary" label={t('workouts.session.end')} onPress={() => setEnding(true)} />
      </Column>
      {ending && (
        <EndWorkoutDialog
          setsDone={setsDone(session).length}
          onSave={onFinish}
          onDiscard={onDiscard}
          onCancel={() => setEnding(false)}
        />
      )}
    </Screen>
  );
}
