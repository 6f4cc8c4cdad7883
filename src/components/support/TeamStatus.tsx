import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useWording } from '@/i18n';
import { formatUsualWait } from '@/i18n/supportFormat';
import { useSupportStore } from '@/stores/support/state';

/** When to expect a person. Without a connection it claims nothing. */
export function TeamStatus({ waiting = false }: { waiting?: boolean }): ReactNode {
  const t = useWording();
  const availability = useSupportStore((state) => state.availability);
  const failed = useSupportStore((state) => state.failure !== undefined);
  if (!availability)
    return failed && <Banner tone="attention" icon="cloud-offline-outline" message={t('support.outOfDate')} />;
  const online = availability.agent_online;
  return (
    <Banner
      icon={online ? 'person-circle-outline' : 'moon-outline'}
      title={t(online ? 'support.team.online' : 'support.team.away')}
      message={[formatUsualWait(availability), ...(waiting ? [t('support.team.willReply')] : [])].join(' ')}
    />
  );
}
