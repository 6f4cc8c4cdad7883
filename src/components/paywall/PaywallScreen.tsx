import type { ReactNode } from 'react';

import { goBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/i18n';

import { PlanOffers } from './PlanOffers';

export function PaywallScreen(): ReactNode {
  const t = useWording();
  const header = (
    <Column gap="small">
      <Text variant="title" level={1}>
        {t('paywall.title')}
      </Text>
      <Text color="quiet">{t('paywall.lead')}</Text>
    </Column>
  );
  return (
    <Screen header={header} footer={<Button kind="secondary" label={t('paywall.notNow')} onPress={goBack} />}>
      <PlanOffers onUnlocked={goBack} />
    </Screen>
  );
}
