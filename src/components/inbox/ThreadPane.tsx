import { useState, type ReactNode } from 'react';

import { Composer } from '@/components/support/Composer';
import { MessageList } from '@/components/support/MessageList';
import { BackButton } from '@/components/ui/BackButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Pinned, Row } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { Thread } from '@/domain/support/thread';
import { useMemberDetails, useOtherViewers } from '@/hooks/inbox/inbox';
import { useStanding } from '@/hooks/inbox/standing';
import { toggleClosed } from '@/hooks/inbox/threadActions';
import { useServerAction } from '@/hooks/serverAction';
import { useConversation } from '@/hooks/support/conversation';
import { useShortOfRoom } from '@/hooks/support/keyboard';
import { useWording } from '@/i18n';
import { formatList } from '@/i18n/format';
import type { Failure } from '@/services/api';
import { catchUp } from '@/stores/support/threads';
import { stylesFrom } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { MemberFacts } from './MemberFacts';
import { SavedReplyPicker } from './SavedReplyPicker';
import { Urgency } from './Urgency';

function ThreadHeader({ thread, withBack }: { thread: Thread; withBack: boolean }): ReactNode {
  const t = useWording();
  const standing = useStanding(thread);
  const others = useOtherViewers(thread.id);
  const closing = useServerAction();
  const styles = useStyles();
  const closed = thread.status === 'closed';
  const status = (
    <Text variant="small" strong level={withBack ? 1 : 2}>
      {standing}
    </Text>
  );
  return (
    <Column gap="small" style={styles.header}>
      <Row wrap spread>
        {withBack ? <BackButton /> : status}
        <Button
          pill
          kind="secondary"
          icon={closed ? 'arrow-undo-outline' : 'checkmark'}
          label={t(closed ? 'inbox.reopen' : 'inbox.close')}
          spokenLabel={closed ? undefined : t('inbox.closeSpoken')}
          busy={closing.busy}
          onPress={() => closing.run(() => toggleClosed(thread))}
        />
      </Row>
      {withBack && status}
      {closing.failure ? <Banner tone="error" message={closing.failure} /> : null}
      {others.length > 0 && (
        <Banner
          tone="attention"
          icon="eye-outline"
          message={t('inbox.viewers', { who: formatList(others), count: others.length })}
        />
      )}
    </Column>
  );
}

function FailureNotice({ failure }: { failure: Failure }): ReactNode {
  const t = useWording();
  if (failure.kind === 'refused' && failure.code !== 'too_many_tries')
    return <Banner tone="error" message={t('inbox.gone')} />;
  return (
    <Banner
      tone="error"
      message={t(failure.kind === 'offline' ? 'common.failure.offline' : 'common.failure.unavailable')}
    >
      <Button pill kind="secondary" label={t('common.retry')} onPress={catchUp} />
    </Banner>
  );
}

function MemberCard({ threadId }: { threadId: string }): ReactNode {
  const member = useMemberDetails(threadId).data;
  return (
    member && (
      <Card nested>
        <MemberFacts {...member} />
      </Card>
    )
  );
}

/** A conversation as an agent works on it: a whole screen on a phone, and beside the list on a wide one. */
export function ThreadPane({ threadId, withBack = false }: { threadId: string; withBack?: boolean }): ReactNode {
  const t = useWording();
  const { thread, lines, failure, stalled } = useConversation(threadId, 'agent');
  const shortOfRoom = useShortOfRoom();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);

  if (!thread || lines.length === 0) {
    return (
      <Column fill>
        {withBack && (
          <Row>
            <BackButton />
          </Row>
        )}
        {failure ? <FailureNotice failure={failure} /> : <Loading />}
      </Column>
    );
  }
  return (
    <Column fill gap="none">
      <Pinned>{!shortOfRoom && <ThreadHeader thread={thread} withBack={withBack} />}</Pinned>
      <MessageList lines={lines} side="agent">
        <Urgency thread={thread} />
        {stalled ? (
          <Banner tone="attention" icon="cloud-offline-outline" message={t('inbox.stalled')} />
        ) : (
          failure && <FailureNotice failure={failure} />
        )}
        <MemberCard threadId={threadId} />
      </MessageList>
      <Pinned>
        <Column style={styles.composer}>
          <Composer threadId={threadId} label={t('inbox.reply')}>
            <Button
              pill
              kind="secondary"
              label={t(withBack ? 'inbox.saved.short' : 'inbox.saved.title')}
              spokenLabel={t('inbox.saved.title')}
              onPress={() => setPicking(true)}
            />
          </Composer>
        </Column>
      </Pinned>
      {picking && <SavedReplyPicker threadId={threadId} onClose={() => setPicking(false)} />}
    </Column>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  header: { paddingBottom: SPACE.small, borderBottomWidth: 1, borderColor: colors.controlOutline },
  composer: { paddingVertical: SPACE.small, borderTopWidth: 1, borderColor: colors.controlOutline },
}));
