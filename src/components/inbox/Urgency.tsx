import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { Thread } from '@/domain/support/thread';
import { toggleUrgent } from '@/hooks/inbox/threadActions';
import { useServerAction } from '@/hooks/serverAction';
import { useWording } from '@/i18n';

/** Says that a thread is urgent, and lets an agent overrule the automatic check either way. */
export function Urgency({ thread }: { thread: Thread }): ReactNode {
  const t = useWording();
  const { busy, failure, run } = useServerAction();
  if (thread.status === 'closed') return null;
  const guided = thread.messages.some(({ topic }) => topic === 'urgent');
  return (
    <>
      {thread.urgent && (
        <Banner
          tone="attention"
          title={t('inbox.urgent.mark')}
          message={t(guided ? 'inbox.urgent.note' : 'inbox.urgent.unguided')}
        />
      )}
      <Row>
        <Button
          pill
          kind="secondary"
          icon={thread.urgent ? 'close' : 'alert-circle-outline'}
          label={t(thread.urgent ? 'inbox.urgent.takeOff' : 'inbox.urgent.putOn')}
          busy={busy}
          onPress={() => run(() => toggleUrgent(thread))}
        />
      </Row>
      {failure ? <Banner tone="error" message={failure} /> : null}
    </>
  );
}
