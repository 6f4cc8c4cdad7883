import type { ReactNode } from 'react';

import { LegalLinks } from '@/components/paywall/LegalLinks';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { HEALTH_KINDS } from '@/domain/health/healthRows';
import { useWording } from '@/i18n';

export function HealthDataUse(): ReactNode {
  const t = useWording();
  return (
    <>
      <Card title={t('health.use.title')}>
        {HEALTH_KINDS.map((kind) => (
          <Column key={kind} accessible gap="none">
            <Text strong>{t(`health.kind.${kind}`)}</Text>
            <Text color="quiet">{t(`health.use.${kind}`)}</Text>
          </Column>
        ))}
      </Card>
      <Card title={t('health.kept.title')}>
        <Text>{t('health.kept.where')}</Text>
        <Text>{t('health.kept.stopping')}</Text>
      </Card>
      <LegalLinks />
    </>
  );
}
