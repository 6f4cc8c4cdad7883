import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { HELP_SCREENS, isHelpScreen, type Article, type HelpScreen } from '@/domain/help/article';
import { useReader } from '@/hooks/help/reader';
import { SPACE } from '@/theme/tokens';

const EMERGENCY_NUMBERS = ['911', '988'];
const TABS: readonly HelpScreen[] = ['today', 'meals', 'workouts'];

/** A tab has no Back button, so Help closes. Any other screen opens over Help, and Back returns to the steps. */
function open(screen: HelpScreen): void {
  if (TABS.includes(screen)) router.dismissTo(HELP_SCREENS[screen]);
  else router.push(HELP_SCREENS[screen]);
}

export function openArticle(topic: string): void {
  router.push({ pathname: '/help/[topic]', params: { topic } });
}

function EmergencyCalls(): ReactNode {
  const { t } = useTranslation();
  const [failed, setFailed] = useState<string>();
  return (
    <Column gap="small">
      {EMERGENCY_NUMBERS.map((number, index) => (
        <Button
          key={number}
          kind={index === 0 ? 'primary' : 'secondary'}
          icon="call"
          label={t('help.call', { number })}
          onPress={() => Linking.openURL(`tel:${number}`).catch(() => setFailed(number))}
        />
      ))}
      {failed && <Banner tone="error" message={t('help.callFailed', { number: failed })} />}
    </Column>
  );
}

/** The button to the article's screen, for a reader who can open that screen. */
export function ArticleAction({ article: { topic, screen } }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const reader = useReader();
  if (topic === 'urgent') return <EmergencyCalls />;
  if (!isHelpScreen(screen) || reader !== (screen === 'code' ? 'signedOut' : 'member')) return null;
  // Narrow sides let "Subscription" stay whole at the largest text size.
  return (
    <Button label={t(`help.open.${screen}`)} style={{ paddingHorizontal: SPACE.tiny }} onPress={() => open(screen)} />
  );
}
