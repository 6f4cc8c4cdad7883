import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useArticle } from '@/hooks/help/library';
import { useWording } from '@/i18n';

import { ArticleAction } from './ArticleAction';
import { MarkedText, ShortAnswer } from './ArticleText';
import { AskAPerson } from './AskAPerson';
import { OwnFigures } from './OwnFigures';

function MissingArticle(): ReactNode {
  const t = useWording();
  return (
    <Screen title={t('help.title')}>
      <EmptyState icon="help-circle-outline" title={t('help.missing.title')} message={t('help.missing.message')}>
        <Button label={t('help.search.clear')} onPress={() => router.dismissTo('/help')} />
      </EmptyState>
    </Screen>
  );
}

export function ArticleScreen(): ReactNode {
  const article = useArticle(useLocalSearchParams<{ topic: string }>().topic);
  if (!article) return <MissingArticle />;
  return (
    <Screen title={article.title}>
      <Card>
        <ShortAnswer article={article} />
        <OwnFigures topic={article.topic} />
        <ArticleAction article={article} />
      </Card>
      <BelowFold>
        {article.more.map(({ heading, text }) => (
          <Column key={heading} gap="tiny">
            <Text variant="heading" level={2} color="spruce">
              {heading}
            </Text>
            <MarkedText marked={text} />
          </Column>
        ))}
        {/* In an emergency, writing to us is the wrong thing to do first. */}
        {article.topic !== 'urgent' && <AskAPerson />}
      </BelowFold>
    </Screen>
  );
}
