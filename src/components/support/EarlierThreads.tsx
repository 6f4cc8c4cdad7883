import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LinkCard } from '@/components/ui/LinkCard';
import { Sheet } from '@/components/ui/Sheet';
import { useServerAction } from '@/hooks/serverAction';
import { useMemberThreads } from '@/hooks/support/memberThreads';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatDayOf } from '@/i18n/supportFormat';
import { useSupportStore } from '@/stores/support/state';
import { fetchOlderThreads } from '@/stores/support/threads';

interface EarlierThreadsProps {
  onChoose: (threadId: string) => void;
  onClose: () => void;
}

export function EarlierThreads({ onChoose, onClose }: EarlierThreadsProps): ReactNode {
  const t = useWording();
  const today = useToday();
  const threads = useMemberThreads();
  const hasOlder = useSupportStore((state) => Boolean(state.olderThreads));
  const older = useServerAction();
  return (
    <Sheet title={t('support.earlier.title')} onClose={onClose}>
      {threads.map(({ id, subject, status, unread, updated_at }) => (
        <LinkCard
          key={id}
          icon={unread > 0 ? 'mail-unread-outline' : undefined}
          title={subject || t('support.photo.name')}
          detail={t('support.earlier.summary', {
            status: unread > 0 ? t('support.earlier.unread', { count: unread }) : t(`support.earlier.status.${status}`),
            day: formatDayOf(updated_at, today),
          })}
          onPress={() => onChoose(id)}
        />
      ))}
      {older.failure ? <Banner tone="error" message={older.failure} /> : null}
      {hasOlder && (
        <Button
          kind="secondary"
          busy={older.busy}
          label={t('support.earlier.older')}
          onPress={() => older.run(fetchOlderThreads)}
        />
      )}
    </Sheet>
  );
}
