import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, type ButtonKind } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { WorkoutToStart } from '@/domain/workouts/session';
import { useToday } from '@/hooks/today';
import type { ActiveChallenge } from '@/hooks/workouts/challenges';
import { startWorkout, useOpenWorkout } from '@/hooks/workouts/session';
import { useWording } from '@/i18n';

export function showSession(): void {
  router.navigate('/workout/session');
}

interface StartButtonProps {
  workout: WorkoutToStart;
  label?: string;
  kind?: ButtonKind;
}

/** Never replaces a workout that is under way: it leads back to that one. */
export function StartButton({ workout, label, kind }: StartButtonProps): ReactNode {
  const t = useWording();
  const open = useOpenWorkout();
  const [asking, setAsking] = useState(false);
  const underWay = open?.title === workout.title;
  const start = (): void => {
    if (open && !underWay) return setAsking(true);
    if (!open) startWorkout(workout);
    showSession();
  };
  return (
    <>
      <Button
        icon="play"
        kind={kind}
        label={underWay ? t('workouts.session.continue') : (label ?? t('workouts.session.start'))}
        onPress={start}
      />
      {asking && open && (
        <Dialog
          title={t('workouts.session.otherTitle')}
          message={t('workouts.session.otherMessage', { title: open.title })}
          confirmLabel={t('workouts.session.otherOpen')}
          onConfirm={() => {
            setAsking(false);
            showSession();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function StartChallengeDay({ challenge, standing, kind }: ActiveChallenge & { kind: ButtonKind }): ReactNode {
  const t = useWording();
  const { day, sets } = standing.next;
  const early = standing.dueOn > useToday();
  return (
    <StartButton
      kind={kind}
      label={t(early ? 'workouts.challenge.startEarly' : 'workouts.challenge.start', { day })}
      workout={{
        title: t('workouts.challenge.sessionTitle', { title: challenge.title, day }),
        sets,
        challengeDay: { challenge_id: challenge.id, attempt: standing.attempt, day },
      }}
    />
  );
}
