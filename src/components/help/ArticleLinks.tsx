import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Text } from '@/components/ui/Text';
import type { Article } from '@/domain/help/article';
import type { HelpTopic } from '@/domain/help/topics';

import { openArticle } from './ArticleAction';

const ICONS: Partial<Record<string, IconName>> = {
  targets: 'flag-outline',
  'adjust-day': 'options-outline',
  swap: 'swap-horizontal',
  dislikes: 'thumbs-down-outline',
  diets: 'leaf-outline',
  servings: 'pie-chart-outline',
  'net-carbs': 'calculator-outline',
  'log-food': 'restaurant-outline',
  'fix-log': 'create-outline',
  'shopping-list': 'cart-outline',
  water: 'water-outline',
  weight: 'scale-outline',
  units: 'speedometer-outline',
  'text-size': 'text-outline',
  'health-sync': 'heart-outline',
  offline: 'cloud-offline-outline',
  'sign-in': 'key-outline',
  cancel: 'close-circle-outline',
  restore: 'lock-open-outline',
  refund: 'card-outline',
  workouts: 'barbell-outline',
  reminders: 'alarm-outline',
  'delete-account': 'trash-outline',
  privacy: 'shield-checkmark-outline',
  medical: 'medkit-outline',
  urgent: 'call-outline',
} satisfies Record<HelpTopic, IconName>;

export function ArticleLinks({ title, articles }: { title: string; articles: readonly Article[] }): ReactNode {
  return (
    <Column gap="small">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {articles.map((article) => (
        <LinkCard
          key={article.topic}
          icon={ICONS[article.topic] ?? 'document-text-outline'}
          title={article.title}
          onPress={() => openArticle(article.topic)}
        />
      ))}
    </Column>
  );
}
