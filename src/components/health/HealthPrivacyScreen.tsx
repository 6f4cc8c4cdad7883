import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useWording } from '@/i18n';

import { HealthDataUse } from './HealthDataUse';

/** Health Connect opens this from its permission question and its settings, whoever is signed in. */
export function HealthPrivacyScreen(): ReactNode {
  const t = useWording();
  return (
    <Screen title={t('health.privacyTitle')}>
      <HealthDataUse />
    </Screen>
  );
}
