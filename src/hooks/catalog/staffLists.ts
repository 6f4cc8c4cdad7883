import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { CatalogKind } from '@/domain/catalog/entries';
import type { Exercise } from '@/domain/workouts/exercise';
import { loadStaffList, type StaffList, useStaffCatalogStore } from '@/stores/staffCatalog';

export { loadStaffList };

/** What the device holds, without asking the server. */
export function useStaffList<Kind extends CatalogKind>(kind: Kind): StaffList<Kind> {
  return useStaffCatalogStore((lists) => lists[kind] as StaffList<Kind>);
}

/** As `useStaffList`, and asks the server each time the screen comes to the front. */
export function useFreshStaffList<Kind extends CatalogKind>(kind: Kind): StaffList<Kind> {
  useFocusEffect(useCallback(() => void loadStaffList(kind), [kind]));
  return useStaffList(kind);
}

export function useStaffExercises(): ReadonlyMap<string, Exercise> {
  const { rows } = useStaffList('exercises');
  return new Map(rows?.map(({ entry }) => [entry.id, entry]));
}
