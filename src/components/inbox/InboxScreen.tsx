import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StaffHeader } from '@/components/shell/StaffHeader';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useWording } from '@/i18n';
import { useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { ThreadList } from './ThreadList';
import { ThreadPane } from './ThreadPane';

const SIDE_BY_SIDE_FROM = 900;

export function InboxScreen(): ReactNode {
  const t = useWording();
  const { windowWidth, textScale } = useLook();
  const { thread } = useLocalSearchParams<{ thread?: string }>();
  const header = <StaffHeader title={t('inbox.title')} />;

  if (windowWidth / textScale < SIDE_BY_SIDE_FROM) {
    return (
      <Screen header={header}>
        <ThreadList onOpen={(id) => router.push(`/staff/inbox/${id}`)} />
      </Screen>
    );
  }
  return (
    <Screen wide scroll={false} header={header}>
      <Row fill gap="wide" style={styles.panes}>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.list} contentContainerStyle={styles.listContent}>
          <ThreadList selectedId={thread} onOpen={(id) => router.setParams({ thread: id })} />
        </ScrollView>
        {thread ? (
          <ThreadPane key={thread} threadId={thread} />
        ) : (
          <Column fill>
            <EmptyState
              icon="chatbubbles-outline"
              title={t('inbox.choose.title')}
              message={t('inbox.choose.message')}
            />
          </Column>
        )}
      </Row>
    </Screen>
  );
}

export function InboxThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen scroll={false} header={null}>
      <ThreadPane key={id} threadId={id} withBack />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'stretch' },
  list: { flexGrow: 0, width: '38%' },
  listContent: { paddingBottom: SPACE.large },
});
