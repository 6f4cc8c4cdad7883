import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { StaffHeader } from '@/components/shell/StaffHeader';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { CATALOG_KINDS, type CatalogKind } from '@/domain/catalog/entries';
import { valuesTitle } from '@/domain/catalog/entryForms';
import { useFreshStaffList } from '@/hooks/catalog/staffLists';
import { useUnsavedEdits } from '@/hooks/catalog/unsavedEdits';
import { useWording } from '@/i18n';
import { newId } from '@/services/ids';

import { EntryList, openEntry } from './EntryList';
import { LoadFailure } from './LoadFailure';
import { Tiles } from './Tiles';

function UnsavedEdits(): ReactNode {
  const t = useWording();
  const edits = useUnsavedEdits();
  if (edits.length === 0) return null;
  return (
    <Column>
      <Text variant="heading" level={2}>
        {t('catalog.list.unsaved')}
      </Text>
      <Tiles>
        {edits.map(({ values }) => (
          <LinkCard
            key={`${values.kind}/${values.id}`}
            icon="create-outline"
            title={valuesTitle(values) || t('catalog.untitled')}
            detail={t(`catalog.list.unsavedDetail.${values.kind}`)}
            onPress={() => openEntry(values.kind, values.id)}
          />
        ))}
      </Tiles>
    </Column>
  );
}

export function CatalogScreen(): ReactNode {
  const t = useWording();
  const [kind, setKind] = useState<CatalogKind>('recipes');
  const { rows, error } = useFreshStaffList(kind);
  return (
    <Screen wide header={<StaffHeader title={t('catalog.title')} />}>
      <UnsavedEdits />
      <ChipChoice
        label={t('catalog.kindChoice')}
        options={CATALOG_KINDS.map((value) => ({ value, label: t(`catalog.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Row wrap>
        <Button
          grow
          icon="add"
          label={t(`catalog.new.${kind}`)}
          disabled={!rows}
          onPress={() => openEntry(kind, newId())}
        />
        <Button
          grow
          kind="secondary"
          icon="pie-chart-outline"
          label={t('catalog.coverage.title')}
          onPress={() => router.push('/staff/catalog/coverage')}
        />
        <Button
          grow
          kind="secondary"
          icon="swap-vertical"
          label={t('catalog.transfer')}
          onPress={() => router.push('/staff/catalog/transfer')}
        />
      </Row>
      <LoadFailure kind={kind} />
      {rows ? <EntryList key={kind} kind={kind} entries={rows.map(({ entry }) => entry)} /> : !error && <Loading />}
    </Screen>
  );
}
