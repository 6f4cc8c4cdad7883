import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { LONGEST_SEARCH, searchArticles } from '@/domain/help/search';
import { useHelpLibrary } from '@/hooks/help/library';
import { useReader } from '@/hooks/help/reader';
import { announce } from '@/services/screenReader';

import { ArticleLinks } from './ArticleLinks';
import { AskAPerson } from './AskAPerson';

/** Fewer letters match nothing, and "No article found" would greet the first keystroke. */
const SHORTEST_SEARCH = 2;

function Shelves(): ReactNode {
  const { shelves } = useHelpLibrary();
  const signedOut = useReader() === 'signedOut';
  // Whoever comes from the sign-in screen most likely can't get in.
  const leading = shelves.filter(({ articles }) => signedOut && articles.some(({ topic }) => topic === 'sign-in'));
  return [...new Set([...leading, ...shelves])].map((shelf) => <ArticleLinks key={shelf.title} {...shelf} />);
}

export function ArticlesScreen(): ReactNode {
  const { t } = useTranslation();
  const { articles } = useHelpLibrary();
  const [typed, setTyped] = useState('');
  const found = typed.trim().length >= SHORTEST_SEARCH ? searchArticles(articles, typed) : undefined;
  const outcome = found?.length ? t('help.search.found', { count: found.length }) : t('help.search.noneTitle');
  return (
    <Screen title={t('help.title')}>
      <Field
        label={t('help.search.label')}
        hint={t('help.search.hint')}
        value={typed}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={setTyped}
        onSubmitEditing={() => found && announce(outcome)}
      />
      {found ? (
        <>
          {found.length > 0 ? (
            <ArticleLinks title={outcome} articles={found} />
          ) : (
            <EmptyState icon="search-outline" title={outcome} message={t('help.search.noneMessage')} />
          )}
          <Button kind="secondary" label={t('help.search.clear')} onPress={() => setTyped('')} />
        </>
      ) : (
        <Shelves />
      )}
      <AskAPerson />
    </Screen>
  );
}
