import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isOffered } from '@/domain/workouts/effort';
import type { Exercise } from '@/domain/workouts/exercise';
import { useExercises } from '@/hooks/catalogData';
import { useWording } from '@/i18n';
import { formatExerciseAmount, withGentle } from '@/i18n/workoutsFormat';

import { ExercisePicture } from './ExercisePicture';
import { StartButton } from './StartButton';
import { NothingHere, WorkoutsGate } from './WorkoutsGate';

function ExerciseDetail({ exercise }: { exercise: Exercise }): ReactNode {
  const t = useWording();
  const { name, focus, unit, default_amount, description } = exercise;
  return (
    <>
      <ExercisePicture large exercise={exercise} />
      <Column gap="none">
        <Text variant="heading" color="spruce">
          {formatExerciseAmount(default_amount, unit)}
        </Text>
        <Text color="quiet">{withGentle(t(`workouts.focus.${focus}`), exercise)}</Text>
      </Column>
      <Card title={t('workouts.exercises.how')}>
        <Text>{description}</Text>
      </Card>
      {isOffered(exercise) ? (
        <StartButton
          label={t('workouts.exercises.start')}
          workout={{ title: name, sets: [{ exercise, amount: default_amount }] }}
        />
      ) : (
        <Banner message={t('workouts.exercises.retired')} />
      )}
    </>
  );
}

export function ExerciseScreen(): ReactNode {
  const t = useWording();
  const { id } = useLocalSearchParams<{ id: string }>();
  const exercise = useExercises().byId.get(id);
  return (
    <Screen title={exercise?.name ?? t('common.tab.workouts')}>
      <WorkoutsGate>{exercise ? <ExerciseDetail exercise={exercise} /> : <NothingHere />}</WorkoutsGate>
    </Screen>
  );
}
