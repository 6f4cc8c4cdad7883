import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { lacksEmergencyAdvice } from '@/domain/support/conversation';
import { useUnreadReplies } from '@/hooks/support';
import type { Conversation } from '@/hooks/support/conversation';
import { useAskToNotify } from '@/hooks/support/memberThreads';
import { useWording } from '@/i18n';
import { announce } from '@/services/screenReader';
import { enqueue } from '@/stores/support/outbox';
import { useLook } from '@/theme/look';

import { TeamStatus } from './TeamStatus';

interface NextStepsProps {
  threadId: string;
  conversation: Conversation;
  onNewQuestion: () => void;
  onShowEarlier: () => void;
}

function Standing({ status, stalled, incomplete, failure }: Conversation): ReactNode {
  const t = useWording();
  if (stalled) return <Banner tone="attention" icon="cloud-offline-outline" message={t('support.stalled')} />;
  if (incomplete && failure)
    return <Banner tone="attention" icon="cloud-offline-outline" message={t('support.notLoaded')} />;
  if (status === 'closed') return <Banner tone="good" message={t('support.closed')} />;
  return status === 'open' && <TeamStatus waiting />;
}

/** Under the last message: who is waited for, and what the member can do. */
export function NextSteps({ threadId, conversation, onNewQuestion, onShowEarlier }: NextStepsProps): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const unreadElsewhere = useUnreadReplies(threadId);
  const askToNotify = useAskToNotify();
  const { status, lines } = conversation;
  const last = lines.at(-1);
  // Neither emergency guidance nor "I am not sure" solves anything.
  const answered =
    last?.sender === 'agent' || (last?.sender === 'auto' && last.topic !== null && last.topic !== 'urgent');
  const solve = (): void => {
    enqueue(threadId, { kind: 'solved' });
    announce(t('support.closed'));
  };
  return (
    <>
      {answered && status !== 'closed' && (
        <Button kind="secondary" icon="checkmark" label={t('support.solved')} onPress={solve} />
      )}
      {lacksEmergencyAdvice(lines, status) && <Banner icon="call-outline" message={t('support.whomToCall')} />}
      <Standing {...conversation} />
      {status === 'open' && askToNotify && (
        <Button kind="secondary" icon="notifications-outline" label={t('support.notify.ask')} onPress={askToNotify} />
      )}
      {unreadElsewhere > 0 && (
        <Banner
          tone="attention"
          icon="chatbubbles-outline"
          message={t('support.elsewhere', { count: unreadElsewhere })}
        />
      )}
      <Row wrap>
        <Button pill grow kind="quiet" label={t('support.newQuestion')} onPress={onNewQuestion} />
        <Button pill grow kind="quiet" label={t('support.earlier.title')} onPress={onShowEarlier} />
        {cramped && (
          <Button pill grow kind="quiet" label={t('support.articles')} onPress={() => router.push('/help')} />
        )}
      </Row>
    </>
  );
}
