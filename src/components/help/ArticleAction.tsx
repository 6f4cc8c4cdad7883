import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { HELP_SCREENS, isHelpScreen, type Article, type HelpScreen } from '@/domain/help/article';
import { useReader } from '@/hooks/help/reader';
import { useWording } from '@/i18n';
import { SPACE } from '@/theme/tokens';

const TABS: readonly HelpScreen[] = ['today', 'meals', 'workouts'];

/** A tab has no Back button, so Help closes. Any other screen opens over Help, and Back returns to the steps. */
function open(screen: HelpScreen): void {
  if (TABS.includes(screen)) router.dismissTo(HELP_SCREENS[screen]);
  else router.push(HELP_SCREENS[screen]);
}

export function openArticle(topic: string): void {
  router.push({ pathname: '/help/[topic]', params: { topic } });
}

/** The button to the article's screen, for a reader who can open that screen. */
export function ArticleAction({ article: { screen } }: { article: Article }): ReactNode {
  const t = useWording();
  const reader = useReader();
  if (!isHelpScreen(screen) || reader !== (screen === 'code' ? 'signedOut' : 'member')) return null;
  // Narrow sides let "Subscription" stay whole at the largest text size.
  return (
    <Button label={t(`help.open.${screen}`)} style={{ paddingHorizontal: SPACE.tiny }} onPress={() => open(screen)} />
  );
}
