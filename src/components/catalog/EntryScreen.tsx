import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { CATALOG_KINDS, type CatalogKind } from '@/domain/catalog/entries';
import { catalogIdSchema } from '@/domain/recipes/recipe';
import { useFreshStaffList } from '@/hooks/catalog/staffLists';
import { useHasUnsavedEdit } from '@/hooks/catalog/unsavedEdits';

import { EntryEditorScreen } from './EntryEditorScreen';
import { LoadFailure } from './LoadFailure';

function EntryLoader({ kind, id }: { kind: CatalogKind; id: string }): ReactNode {
  const { rows, error } = useFreshStaffList(kind);
  const unsaved = useHasUnsavedEdit(kind, id);
  // Unsaved typing can be carried on without a connection.
  if (rows || (error && unsaved))
    return <EntryEditorScreen kind={kind} id={id} stored={rows?.find(({ entry }) => entry.id === id)} />;
  return <Screen>{error ? <LoadFailure kind={kind} /> : <Loading />}</Screen>;
}

/** An id that the catalog does not hold starts a new entry. */
export function EntryScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind: string; id: string }>();
  const kind = CATALOG_KINDS.find((candidate) => candidate === params.kind);
  const id = catalogIdSchema.safeParse(params.id).data;
  return kind && id ? <EntryLoader key={`${kind}/${id}`} kind={kind} id={id} /> : <NotFoundScreen />;
}
