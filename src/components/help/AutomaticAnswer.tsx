import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { answerTextOf } from '@/domain/help/article';
import { useArticle, useHelpLibrary } from '@/hooks/help/library';
import { useWording } from '@/i18n';

import { ArticleAction, openArticle } from './ArticleAction';
import { ShortAnswer } from './ArticleText';
import { EmergencyAnswer } from './EmergencyAnswer';
import { OwnFigures } from './OwnFigures';

interface AutomaticAnswerProps {
  /** As the server stored it. */
  text: string;
  /** Null when the answer is unsure. It may be a topic that this version of the app doesn't know. */
  topic: string | null;
  nearest: string[];
}

function NearestArticles({ topics }: { topics: string[] }): ReactNode {
  const t = useWording();
  const { articles } = useHelpLibrary();
  const offered = topics.flatMap((topic) => articles.filter((article) => article.topic === topic));
  if (offered.length === 0) return null;
  return (
    <Column gap="small">
      <Text>{t('help.nearest')}</Text>
      {offered.map(({ topic, title }) => (
        <Button key={topic} kind="secondary" label={title} onPress={() => openArticle(topic)} />
      ))}
    </Column>
  );
}

/** The inside of an automatic answer's bubble in the member's chat. */
export function AutomaticAnswer({ text, topic, nearest }: AutomaticAnswerProps): ReactNode {
  const t = useWording();
  const article = useArticle(topic);
  // Member and agent must read the same words, even after the article was rewritten.
  const unchanged = article && answerTextOf(article) === text;
  return (
    <Column>
      {unchanged ? (
        <ShortAnswer article={article} />
      ) : topic === 'urgent' ? (
        <EmergencyAnswer guidance={text} />
      ) : (
        <Text>{text}</Text>
      )}
      {article ? (
        <>
          <OwnFigures topic={article.topic} />
          <Column gap="tiny">
            <ArticleAction article={article} />
            <Button
              kind="quiet"
              label={t('help.readMore')}
              spokenLabel={t('help.readMoreSpoken', { title: article.title })}
              onPress={() => openArticle(article.topic)}
            />
          </Column>
        </>
      ) : (
        <NearestArticles topics={nearest} />
      )}
    </Column>
  );
}
