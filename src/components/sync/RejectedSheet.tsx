import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { discardChange, resendRejected, useRejectedChanges, type RejectedChange } from '@/hooks/syncNotices';
import { useWording } from '@/i18n';
import { formatDate } from '@/i18n/format';

const MOST_SHOWN = 20;
const REASONS = ['unknown_kind', 'account_full'] as const;

// A kind's first word names its subject.
const SUBJECTS = [
  'food',
  'water',
  'weight',
  'plan',
  'recipe',
  'shopping',
  'workout',
  'challenge',
  'health',
  'profile',
  'targets',
] as const;

function RejectedCard({ change }: { change: RejectedChange }): ReactNode {
  const t = useWording();
  const subject = t(`sync.subject.${SUBJECTS.find((word) => change.kind.startsWith(word)) ?? 'other'}`);
  const what = change.name ?? subject;
  const title = change.removal ? t('sync.rejected.removal', { what }) : what;
  return (
    <Card>
      <Column gap="tiny">
        <Text strong>{title}</Text>
        {change.date && <Text variant="small">{formatDate(change.date, 'long')}</Text>}
        <Text variant="small" color="quiet">
          {t(`sync.rejected.reason.${REASONS.find((known) => known === change.reason) ?? 'other'}`)}
        </Text>
      </Column>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('sync.rejected.discard')}
        spokenLabel={t('sync.rejected.discardOne', { what: title })}
        onPress={() => discardChange(change)}
      />
    </Card>
  );
}

export function RejectedSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useWording();
  const changes = useRejectedChanges();
  const resend = (): void => {
    onClose();
    void resendRejected();
  };
  return (
    <Sheet
      title={t('sync.rejected.title')}
      onClose={onClose}
      footer={changes.length > 0 && <Button grow label={t('common.retry')} onPress={resend} />}
    >
      <Text>{t(changes.length > 0 ? 'sync.rejected.explanation' : 'sync.rejected.allDone')}</Text>
      {changes.slice(0, MOST_SHOWN).map((change) => (
        <RejectedCard key={`${change.kind}:${change.id}`} change={change} />
      ))}
      {changes.length > MOST_SHOWN && <Text>{t('sync.rejected.more', { count: changes.length - MOST_SHOWN })}</Text>}
    </Sheet>
  );
}
