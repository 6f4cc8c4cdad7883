import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { SignOutButton } from '@/components/auth/SignOutButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading } from '@/components/ui/States';
import { useOptionalProfile } from '@/hooks/profile';
import { useSession } from '@/hooks/session';
import { syncNow, useSyncStatus } from '@/hooks/syncStatus';
import { useWording } from '@/i18n';

import { DAILY_SCREENS } from './dailyScreens';
import { PlainStack } from './PlainStack';
import { Rehearsal } from './Rehearsal';

/** Until the first pull, a missing profile may only be one that this device hasn't fetched. */
function FirstPull(): ReactNode {
  const t = useWording();
  const { failure } = useSyncStatus();
  return (
    <Screen header={null}>
      {failure ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('auth.firstLoad.title')}
          message={t('auth.firstLoad.message')}
        >
          <Button label={t('common.retry')} onPress={syncNow} />
          <SignOutButton />
        </EmptyState>
      ) : (
        <Loading message={t('auth.firstLoad.loading')} />
      )}
    </Screen>
  );
}

export function MemberLayout(): ReactNode {
  const { status, rowsReady } = useSession();
  const profile = useOptionalProfile();
  if (status !== 'signedIn') return null;
  if (!rowsReady) return <FirstPull />;
  if (!profile) return <Redirect href="/onboarding" />;
  return (
    <>
      <PlainStack />
      <Rehearsal screens={DAILY_SCREENS} />
    </>
  );
}
