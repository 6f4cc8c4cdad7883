import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Locked } from '@/components/paywall/Locked';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/States';
import { reloadCatalogs, useChallenges, useExercises } from '@/hooks/catalogData';
import { useWording } from '@/i18n';

const ICONS = {
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
  locked: 'lock-closed-outline',
  empty: 'walk-outline',
} as const;

function Loaded({ children }: { children: ReactNode }): ReactNode {
  const t = useWording();
  const exercises = useExercises();
  const challenges = useChallenges();
  const loaded = exercises.status === 'ready' ? challenges.status : exercises.status;
  const status = loaded === 'ready' && exercises.items.length === 0 ? 'empty' : loaded;
  if (status === 'ready') return children;
  if (status === 'loading') return <Loading message={t('workouts.status.loading')} />;
  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(`workouts.status.${status}.title`)}
      message={t(`workouts.status.${status}.message`)}
    >
      <Button label={t('common.retry')} onPress={reloadCatalogs} />
    </EmptyState>
  );
}

/** Shows its children to a subscriber whose device has the exercises and challenges. */
export function WorkoutsGate({ children }: { children: ReactNode }): ReactNode {
  return (
    <Locked needs="workouts">
      <Loaded>{children}</Loaded>
    </Locked>
  );
}

/** Stands in for what a link leads to, when that doesn't exist. */
export function NothingHere({ title, message }: { title?: string; message?: string }): ReactNode {
  const t = useWording();
  return (
    <EmptyState
      icon="walk-outline"
      title={title ?? t('workouts.status.missingTitle')}
      message={message ?? t('workouts.status.missingMessage')}
    >
      <Button label={t('workouts.status.toWorkouts')} onPress={() => router.dismissTo('/workouts')} />
    </EmptyState>
  );
}
