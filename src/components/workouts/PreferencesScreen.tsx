import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ageOn } from '@/domain/dates/localDate';
import { toggled } from '@/domain/lists/toggled';
import { FOCUS_AREAS } from '@/domain/workouts/exercise';
import { firstPreferences } from '@/domain/workouts/schedule';
import { workoutPreferencesSchema, type WorkoutPreferences } from '@/domain/workouts/workoutRows';
import { useProfile } from '@/hooks/profile';
import { useToday } from '@/hooks/today';
import { offerUndo } from '@/hooks/undo';
import { saveWorkoutPlan, useWorkoutPlan } from '@/hooks/workouts/plan';
import { useWording } from '@/i18n';

import { WorkoutsGate } from './WorkoutsGate';

const NUMBER_QUESTIONS = [
  { name: 'days_per_week', question: 'workouts.plan.days', choices: [1, 2, 3, 4, 5, 6, 7] },
  { name: 'minutes', question: 'workouts.plan.minutes', choices: [5, 10, 15, 20, 30, 45, 60] },
] as const;

function PreferencesForm(): ReactNode {
  const t = useWording();
  const { birth_date, activity } = useProfile();
  const suggested = firstPreferences(ageOn(birth_date, useToday()), activity);
  const { control, handleSubmit, setError } = useForm<WorkoutPreferences>({
    resolver: zodResolver(workoutPreferencesSchema),
    defaultValues: workoutPreferencesSchema.parse(useWorkoutPlan()?.plan ?? suggested),
  });
  const save = (preferences: WorkoutPreferences): void => {
    const undo = saveWorkoutPlan(preferences);
    if (!undo) return setError('focus', { type: 'noMatch' });
    offerUndo(t('workouts.plan.saved'), undo);
    router.dismissTo('/workout/plan');
  };
  return (
    <>
      {NUMBER_QUESTIONS.map(({ name, question, choices }) => (
        <Card key={name} title={t(question)}>
          <Controller
            control={control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <ChipChoice
                label={t(question)}
                options={choices.map((choice) => ({ value: choice, label: String(choice) }))}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </Card>
      ))}
      <Controller
        control={control}
        name="focus"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <Column gap="small">
            <Text variant="heading" level={2}>
              {t('workouts.plan.focus')}
            </Text>
            <Text color="quiet">{t('workouts.plan.focusHint')}</Text>
            {FOCUS_AREAS.map((area) => (
              <OptionRow
                key={area}
                label={t(`workouts.focus.${area}`)}
                checked={value.includes(area)}
                onPress={() => onChange(toggled(value, area))}
              />
            ))}
            {error && (
              <FieldError message={t(error.type === 'noMatch' ? 'workouts.plan.noMatch' : 'workouts.plan.noFocus')} />
            )}
          </Column>
        )}
      />
      <Column gap="small">
        <Text variant="heading" level={2}>
          {t('workouts.plan.pace')}
        </Text>
        <Controller
          control={control}
          name="gentle_only"
          render={({ field: { value, onChange } }) => (
            <OptionRow
              label={t('workouts.exercises.gentleOnly')}
              detail={t('workouts.exercises.gentleDetail')}
              checked={value}
              onPress={() => onChange(!value)}
            />
          )}
        />
      </Column>
      <Button label={t('workouts.plan.save')} onPress={() => void handleSubmit(save)()} />
    </>
  );
}

export function PreferencesScreen(): ReactNode {
  const t = useWording();
  return (
    <Screen title={t(useWorkoutPlan() ? 'workouts.plan.change' : 'workouts.home.makePlan')}>
      <WorkoutsGate>
        <PreferencesForm />
      </WorkoutsGate>
    </Screen>
  );
}
