import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FoodPicture } from '@/components/ui/FoodPicture';
import { LinkCard } from '@/components/ui/LinkCard';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { type CatalogEntry, type CatalogKind, ENTRY_STATES, entryState, entryTitle } from '@/domain/catalog/entries';
import { searchEntries } from '@/domain/catalog/entrySearch';
import { usePastFirstFrame } from '@/hooks/firstFrame';
import { dismissNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { formatCalories, formatNumber } from '@/i18n/format';

import { Tiles } from './Tiles';

const ENTRIES_A_PAGE = 20;
const FIRST_ENTRIES = 3;
const FILTERS = ['current', ...ENTRY_STATES] as const;
type Filter = (typeof FILTERS)[number];

export function openEntry(kind: CatalogKind, id: string): void {
  // The last entry's "is published" would read as news of this one.
  dismissNotice();
  router.push({ pathname: '/staff/catalog/[kind]/[id]', params: { kind, id } });
}

function passes(entry: CatalogEntry, filter: Filter): boolean {
  return filter === 'current' ? !entry.archived : entryState(entry) === filter;
}

function EntryCard({ kind, entry }: { kind: CatalogKind; entry: CatalogEntry }): ReactNode {
  const t = useWording();
  const card = (what: string): { title: string; detail: string; onPress: () => void } => ({
    title: entryTitle(entry),
    detail: t('catalog.list.detail', { state: t(`catalog.state.${entryState(entry)}`), what }),
    onPress: () => openEntry(kind, entry.id),
  });
  if ('tasks' in entry)
    return <LinkCard icon="trophy-outline" {...card(t('catalog.list.days', { count: entry.days }))} />;
  if ('focus' in entry) return <LinkCard icon="body-outline" {...card(t(`catalog.exercise.focus.${entry.focus}`))} />;
  return (
    <LinkCard
      picture={<FoodPicture name={entry.title} imageUrl={entry.image_url} size={56} />}
      {...card(
        t('catalog.list.recipe', { meal: t(`common.meal.${entry.meal_type}`), calories: formatCalories(entry.kcal) }),
      )}
    />
  );
}

function EntryCards({ kind, entries }: { kind: CatalogKind; entries: readonly CatalogEntry[] }): ReactNode {
  const t = useWording();
  const [most, setMost] = useState(ENTRIES_A_PAGE);
  const drawn = usePastFirstFrame() ? most : FIRST_ENTRIES;
  return (
    <>
      <Tiles>
        {entries.slice(0, drawn).map((entry) => (
          <EntryCard key={entry.id} kind={kind} entry={entry} />
        ))}
      </Tiles>
      <BelowFold>
        {entries.length > most && (
          <Button kind="secondary" label={t('catalog.list.more')} onPress={() => setMost(most + ENTRIES_A_PAGE)} />
        )}
      </BelowFold>
    </>
  );
}

export function EntryList({ kind, entries }: { kind: CatalogKind; entries: CatalogEntry[] }): ReactNode {
  const t = useWording();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<Filter>('current');
  const searched = useDeferredValue(typed);
  const found = searchEntries(entries, searched).filter((entry) => passes(entry, filter));
  if (entries.length === 0)
    return (
      <EmptyState
        icon="book-outline"
        title={t(`catalog.list.empty.${kind}`)}
        message={t(`catalog.list.emptyHint.${kind}`)}
      />
    );

  return (
    <>
      <Field label={t('common.search')} inputMode="search" autoCorrect={false} value={typed} onChangeText={setTyped} />
      <ChipChoice
        label={t('catalog.list.stateChoice')}
        options={FILTERS.map((value) => ({ value, label: t(`catalog.list.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {found.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('catalog.list.noMatch')}
          message={t(searched.trim() ? 'catalog.list.noMatchHint' : `catalog.list.noneIn.${filter}`)}
        />
      ) : (
        <>
          <Text variant="heading" level={2}>
            {t(`catalog.list.count.${kind}`, { count: found.length, amount: formatNumber(found.length) })}
          </Text>
          <EntryCards key={filter} kind={kind} entries={found} />
        </>
      )}
    </>
  );
}
