import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FoodPicture } from '@/components/ui/FoodPicture';
import { LinkCard } from '@/components/ui/LinkCard';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { type CatalogEntry, type CatalogKind, ENTRY_STATES, entryState, entryTitle } from '@/domain/catalog/entries';
import { searchEntries } from '@/domain/catalog/entrySearch';
import { formatCalories } from '@/i18n/format';

import { Tiles } from './Tiles';

const ENTRIES_A_PAGE = 30;
const FILTERS = ['current', ...ENTRY_STATES] as const;
type Filter = (typeof FILTERS)[number];

export function openEntry(kind: CatalogKind, id: string): void {
  router.push({ pathname: '/staff/catalog/[kind]/[id]', params: { kind, id } });
}

function passes(entry: CatalogEntry, filter: Filter): boolean {
  return filter === 'current' ? !entry.archived : entryState(entry) === filter;
}

function EntryCard({ kind, entry }: { kind: CatalogKind; entry: CatalogEntry }): ReactNode {
  const { t } = useTranslation();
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

export function EntryList({ kind, entries }: { kind: CatalogKind; entries: CatalogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState({ typed: '', filter: 'current' as Filter, most: ENTRIES_A_PAGE });
  const typed = useDeferredValue(view.typed);
  if (entries.length === 0)
    return (
      <EmptyState icon="book-outline" title={t(`catalog.list.empty.${kind}`)} message={t('catalog.list.emptyHint')} />
    );

  const found = searchEntries(entries, typed).filter((entry) => passes(entry, view.filter));
  return (
    <>
      <Field
        label={t('common.search')}
        inputMode="search"
        autoCorrect={false}
        value={view.typed}
        onChangeText={(text) => setView({ ...view, typed: text, most: ENTRIES_A_PAGE })}
      />
      <ChipChoice
        label={t('catalog.list.stateChoice')}
        options={FILTERS.map((value) => ({ value, label: t(`catalog.list.filter.${value}`) }))}
        value={view.filter}
        onChange={(filter) => setView({ ...view, filter, most: ENTRIES_A_PAGE })}
      />
      {found.length === 0 ? (
        <EmptyState icon="search" title={t('catalog.list.noMatch')} message={t('catalog.list.noMatchHint')} />
      ) : (
        <Text variant="heading" level={2}>
          {t(`catalog.list.count.${kind}`, { count: found.length })}
        </Text>
      )}
      <Tiles>
        {found.slice(0, view.most).map((entry) => (
          <EntryCard key={entry.id} kind={kind} entry={entry} />
        ))}
      </Tiles>
      {found.length > view.most && (
        <Button
          kind="secondary"
          label={t('catalog.list.more')}
          onPress={() => setView({ ...view, most: view.most + ENTRIES_A_PAGE })}
        />
      )}
    </>
  );
}
