import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TargetsSummary } from '@/components/profile/TargetsSummary';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTargets, useUnits } from '@/hooks/profile';
import { useWording } from '@/i18n';

export function TargetsScreen(): ReactNode {
  const t = useWording();
  const targets = useTargets();
  const units = useUnits();
  return (
    <Screen title={t('settings.targets.title')}>
      <TargetsSummary body={targets.basis} units={units} />
      <Text>{t('settings.targets.note')}</Text>
      <Button
        kind="secondary"
        icon="person-outline"
        label={t('settings.targets.edit')}
        onPress={() => router.push('/settings/profile')}
      />
    </Screen>
  );
}
