import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { HealthStatus } from '@/domain/health/activity';
import { useHealthStatus } from '@/hooks/health/healthStatus';
import {
  askForHealthAccess,
  checkHealth,
  refuseSampleHealth,
  setHealthSync,
  useHealthSource,
} from '@/hooks/health/healthSync';
import { showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import type { HealthSource } from '@/services/health/healthSource';

import { HealthDataUse } from './HealthDataUse';

interface ConnectionProps {
  source: HealthSource;
  status: Exclude<HealthStatus, 'off'>;
}

function Connection({ source, status }: ConnectionProps): ReactNode {
  const t = useWording();
  const { store } = source;
  const tone = status === 'connected' ? 'good' : status === 'checking' ? 'info' : 'attention';
  const openSettings = (): void => void source.openSettings?.().catch(() => showNotice(t('health.cannotOpen')));
  return (
    <>
      <Banner tone={tone} message={t(`health.status.${status}`)}>
        {status === 'denied' && <Button label={t('health.allow')} onPress={() => askForHealthAccess(source)} />}
        {status === 'needsInstall' && <Button label={t('health.install')} onPress={openSettings} />}
        {status === 'failed' && <Button label={t('common.retry')} onPress={() => checkHealth(source)} />}
      </Banner>
      {store === 'sample' && status === 'connected' && (
        <Button kind="secondary" label={t('health.refuseSample')} onPress={() => refuseSampleHealth(source)} />
      )}
      {store !== 'sample' && status !== 'unavailable' && status !== 'needsInstall' && (
        <Card title={t('health.howTitle')}>
          <Text>{t(`health.${store}.how`)}</Text>
          <Button kind="secondary" icon="open-outline" label={t(`health.${store}.open`)} onPress={openSettings} />
        </Card>
      )}
    </>
  );
}

export function HealthScreen(): ReactNode {
  const t = useWording();
  const source = useHealthSource();
  const status = useHealthStatus();
  const on = status !== 'off';
  return (
    <Screen title={t('settings.health.title')}>
      <OptionRow
        label={t('health.switch')}
        detail={t(source ? `health.${source.store}.from` : 'health.phoneOnly')}
        checked={on}
        onPress={() => setHealthSync(!on, source)}
      />
      {on && source && <Connection source={source} status={status} />}
      <HealthDataUse />
    </Screen>
  );
}
