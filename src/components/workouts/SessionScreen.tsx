import { useState, type ReactNode } from 'react';

import { Locked } from '@/components/paywall/Locked';
import { goBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { currentSet } from '@/domain/workouts/session';
import type { WorkoutLog } from '@/domain/workouts/workoutRows';
import { useUnlocked } from '@/hooks/entitlement';
import { useCurrentWeightKg } from '@/hooks/profile';
import { showNotice } from '@/hooks/undo';
import { discardWorkout, finishWorkout, useOpenWorkout } from '@/hooks/workouts/session';
import { useWording } from '@/i18n';
import { formatEffort } from '@/i18n/workoutsFormat';
import { announce } from '@/services/screenReader';

import { RunningSession } from './RunningSession';
import { NothingHere } from './WorkoutsGate';

export function SessionScreen(): ReactNode {
  const t = useWording();
  const session = useOpenWorkout();
  const unlocked = useUnlocked('workouts');
  const weightKg = useCurrentWeightKg();
  const [saved, setSaved] = useState<WorkoutLog>();
  const savedWords = (log: WorkoutLog): string => t('workouts.session.saved', { effort: formatEffort(log) });

  const discard = (): void => {
    discardWorkout();
    showNotice(t('workouts.session.nothingSaved'));
    goBack();
  };
  const finish = (): void => {
    const log = finishWorkout(weightKg);
    if (!log) return discard();
    setSaved(log);
    announce(savedWords(log));
  };

  const set = session && currentSet(session);
  if (unlocked && session && set) {
    return <RunningSession session={session} set={set} onFinish={finish} onDiscard={discard} />;
  }
  return (
    <Screen title={saved?.title ?? t('workouts.session.title')}>
      <Locked needs="workouts">
        {saved ? (
          <>
            <EmptyState icon="checkmark" title={t('workouts.session.savedTitle')} message={savedWords(saved)}>
              <Button label={t('common.done')} onPress={goBack} />
            </EmptyState>
            <Text variant="small" color="quiet">
              {t('workouts.session.estimate')}
            </Text>
          </>
        ) : (
          <NothingHere title={t('workouts.session.noneTitle')} message={t('workouts.session.noneMessage')} />
        )}
      </Locked>
    </Screen>
  );
}
