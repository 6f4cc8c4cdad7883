import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { inRounds, type ExerciseSet } from '@/domain/workouts/effort';
import type { Exercise } from '@/domain/workouts/exercise';
import { useWording } from '@/i18n';
import { formatExerciseAmount } from '@/i18n/workoutsFormat';

import { ExercisePicture } from './ExercisePicture';

export function ExerciseLink({ exercise, detail }: { exercise: Exercise; detail: string }): ReactNode {
  return (
    <LinkCard
      picture={<ExercisePicture exercise={exercise} />}
      title={exercise.name}
      detail={detail}
      onPress={() => router.push({ pathname: '/workout/exercise/[id]', params: { id: exercise.id } })}
    />
  );
}

export function SetList({ sets }: { sets: readonly ExerciseSet[] }): ReactNode {
  const t = useWording();
  return (
    <Column gap="small">
      {inRounds(sets).map(({ exercise, amount, rounds }) => {
        const each = formatExerciseAmount(amount, exercise.unit);
        const detail = rounds > 1 ? t('workouts.amount.rounds', { amount: each, count: rounds }) : each;
        return <ExerciseLink key={`${exercise.id}:${amount}`} exercise={exercise} detail={detail} />;
      })}
    </Column>
  );
}
