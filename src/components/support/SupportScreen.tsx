import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useConversation } from '@/hooks/support/conversation';
import { useShortOfRoom } from '@/hooks/support/keyboard';
import { useShownThread } from '@/hooks/support/memberThreads';
import { useWording } from '@/i18n';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

import { ChatIntro } from './ChatIntro';
import { Composer } from './Composer';
import { EarlierThreads } from './EarlierThreads';
import { MessageList } from './MessageList';
import { NextSteps } from './NextSteps';

function ChatHeader(): ReactNode {
  const t = useWording();
  const { cramped } = useLook();
  const styles = useStyles();
  const shortOfRoom = useShortOfRoom();
  return (
    <Column gap="small" style={styles.header}>
      {!shortOfRoom && (
        <Row wrap spread>
          <BackButton />
          <Text variant="title" level={1}>
            {t('support.title')}
          </Text>
          {/* In large type it would need a row of its own, so it moves under the messages. */}
          {!cramped && (
            <Button pill kind="secondary" label={t('support.articlesShort')} onPress={() => router.push('/help')} />
          )}
        </Row>
      )}
      <Text variant="small" strong centered color="amber" style={styles.emergency}>
        {t('support.emergency')}
      </Text>
    </Column>
  );
}

export function SupportScreen(): ReactNode {
  const t = useWording();
  const [threadId, showThread] = useShownThread();
  const conversation = useConversation(threadId, 'member');
  const [choosing, setChoosing] = useState(false);
  const { lines, incomplete, failure } = conversation;
  const showEarlier = (): void => setChoosing(true);
  const choose = (id: string): void => {
    showThread(id);
    setChoosing(false);
  };
  const nextSteps = (
    <NextSteps
      threadId={threadId}
      conversation={conversation}
      onNewQuestion={() => showThread()}
      onShowEarlier={showEarlier}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<ChatHeader />}
      footer={<Composer threadId={threadId} label={t('support.draft.label')} />}
    >
      {lines.length > 0 ? (
        <MessageList key={threadId} lines={lines} side="member">
          {nextSteps}
        </MessageList>
      ) : incomplete ? (
        <ScrollView>{failure ? <Column>{nextSteps}</Column> : <Loading />}</ScrollView>
      ) : (
        <ChatIntro onShowEarlier={showEarlier} />
      )}
      {choosing && <EarlierThreads onChoose={choose} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  // The messages scroll right up to the emergency line.
  header: { marginBottom: -SPACE.medium },
  emergency: {
    padding: SPACE.tiny,
    borderRadius: CORNER.control,
    overflow: 'hidden',
    backgroundColor: colors.amberFill,
  },
}));
