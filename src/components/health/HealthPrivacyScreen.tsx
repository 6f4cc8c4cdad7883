import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

import { HealthDataUse } from './HealthDataUse';

/** Health Connect opens this from its permission question and its settings, whoever is signed in. */
export function HealthPrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('health.privacyTitle')}>
      <HealthDataUse />
    </Screen>
  );
}
