import { useState, type ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { nameOrder } from '@/domain/lists/textOrder';
import { isOffered } from '@/domain/workouts/effort';
import { FOCUS_AREAS } from '@/domain/workouts/exercise';
import { useExercises } from '@/hooks/catalogData';
import { useFirstRows } from '@/hooks/firstFrame';
import { useWording } from '@/i18n';
import { formatExerciseAmount, withGentle } from '@/i18n/workoutsFormat';

import { ExerciseLink } from './SetList';
import { WorkoutsGate } from './WorkoutsGate';

const FIRST_EXERCISES = 5;

export function ExercisesScreen(): ReactNode {
  const t = useWording();
  const [gentleOnly, setGentleOnly] = useState(false);
  const listed = useExercises()
    .items.filter((exercise) => isOffered(exercise) && (exercise.gentle || !gentleOnly))
    .sort((a, b) => Number(b.gentle) - Number(a.gentle) || nameOrder(a.name, b.name));
  const areas = FOCUS_AREAS.map((area) => ({ area, exercises: listed.filter(({ focus }) => focus === area) })).filter(
    ({ exercises }) => exercises.length > 0,
  );
  const drawn = useFirstRows(areas, ({ exercises }) => exercises, FIRST_EXERCISES);
  return (
    <Screen title={t('workouts.exercises.title')}>
      <WorkoutsGate>
        <OptionRow
          label={t('workouts.exercises.gentleOnly')}
          detail={t('workouts.exercises.gentleDetail')}
          checked={gentleOnly}
          onPress={() => setGentleOnly(!gentleOnly)}
        />
        {listed.length === 0 && (
          <Text color="quiet">{t(gentleOnly ? 'workouts.exercises.noneGentle' : 'workouts.status.empty.message')}</Text>
        )}
        {drawn.map(([{ area }, exercises]) => (
          <Column key={area} gap="small">
            <Text variant="heading" level={2}>
              {t(`workouts.focus.${area}`)}
            </Text>
            {exercises.map((exercise) => (
              <ExerciseLink
                key={exercise.id}
                exercise={exercise}
                detail={withGentle(formatExerciseAmount(exercise.default_amount, exercise.unit), exercise)}
              />
            ))}
          </Column>
        ))}
      </WorkoutsGate>
    </Screen>
  );
}
