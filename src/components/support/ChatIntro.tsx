import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BelowFold } from '@/components/ui/BelowFold';
import { LinkCard } from '@/components/ui/LinkCard';
import { Text } from '@/components/ui/Text';
import { useMemberThreads } from '@/hooks/support/memberThreads';
import { useWording } from '@/i18n';
import { SPACE } from '@/theme/tokens';

import { TeamStatus } from './TeamStatus';

/** Stands where the messages will be. */
export function ChatIntro({ onShowEarlier }: { onShowEarlier: () => void }): ReactNode {
  const t = useWording();
  const hasEarlier = useMemberThreads().length > 0;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Text variant="heading" level={2}>
        {t('support.intro.title')}
      </Text>
      <Text>{t('support.intro.message')}</Text>
      <BelowFold>
        <TeamStatus />
        <LinkCard
          icon="book-outline"
          title={t('support.articles')}
          detail={t('support.intro.articlesDetail')}
          onPress={() => router.push('/help')}
        />
        {hasEarlier && (
          <LinkCard
            icon="chatbubbles-outline"
            title={t('support.earlier.title')}
            detail={t('support.earlier.detail')}
            onPress={onShowEarlier}
          />
        )}
      </BelowFold>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.medium, paddingVertical: SPACE.medium } });
