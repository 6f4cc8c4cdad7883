import { useDeferredValue, useState, type ReactNode } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { LONGEST_SEARCH, searchArticles } from '@/domain/help/search';
import { useFirstRows } from '@/hooks/firstFrame';
import { useHelpLibrary } from '@/hooks/help/library';
import { useReader } from '@/hooks/help/reader';
import { useUrgentAmong } from '@/hooks/help/urgency';
import { useWording } from '@/i18n';
import { announce } from '@/services/screenReader';

import { ArticleLinks } from './ArticleLinks';
import { AskAPerson } from './AskAPerson';

/** Fewer letters match nothing, and "No article found" would greet the first keystroke. */
const SHORTEST_SEARCH = 2;
const LINKS_IN_SIGHT = 6;

function Shelves(): ReactNode {
  const { shelves } = useHelpLibrary();
  const signedOut = useReader() === 'signedOut';
  // Whoever comes from the sign-in screen most likely can't get in.
  const leading = shelves.filter(({ articles }) => signedOut && articles.some(({ topic }) => topic === 'sign-in'));
  const drawn = useFirstRows([...new Set([...leading, ...shelves])], ({ articles }) => articles, LINKS_IN_SIGHT);
  return drawn.map(([{ title }, articles]) => <ArticleLinks key={title} title={title} articles={articles} />);
}

export function ArticlesScreen(): ReactNode {
  const t = useWording();
  const { articles } = useHelpLibrary();
  const [typed, setTyped] = useState('');
  // The first search builds an index, which must not hold up the letter.
  const query = useDeferredValue(typed);
  const searching = query.trim().length >= SHORTEST_SEARCH;
  const urgent = useUrgentAmong(searching ? [query] : []).length > 0;
  const found = searching ? searchArticles(articles, query, urgent) : undefined;
  const outcome = found?.length ? t('help.search.found', { count: found.length }) : t('help.search.noneTitle');
  return (
    <Screen title={t('help.title')}>
      <Field
        label={t('help.search.label')}
        // With the keyboard open, the results need its room.
        hint={found ? undefined : t('help.search.hint')}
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
      <BelowFold>
        <AskAPerson />
      </BelowFold>
    </Screen>
  );
}
