import { z } from 'zod';

import { userValue } from '@/db/userValues';
import type { CatalogKind } from '@/domain/catalog/entries';
import { entryValuesSchema } from '@/domain/catalog/entryForms';

import { useAccountState } from '../accountState';
import { useUserValue } from '../rows';

/** `version` is the stored version that the typing started from, or 0 for a new entry. */
const unsavedEditSchema = z.object({ values: entryValuesSchema, version: z.int() });
export type UnsavedEdit = z.infer<typeof unsavedEditSchema>;

/** What was typed and is not on the server. It outlasts leaving the form, a relaunch and signing out. */
const unsavedEdits = userValue('catalog-edits', z.array(unsavedEditSchema), [], { keepAfterSignOut: true });

export function useUnsavedEdits(): UnsavedEdit[] {
  return useUserValue(unsavedEdits);
}

export function readEdit(kind: CatalogKind, id: string): UnsavedEdit | undefined {
  return unsavedEdits.read().find(({ values }) => values.kind === kind && values.id === id);
}

export function useHasUnsavedEdit(kind: CatalogKind, id: string): boolean {
  return useAccountState(() => readEdit(kind, id) !== undefined);
}

export function keepEdit(edit: UnsavedEdit): void {
  const earlier = readEdit(edit.values.kind, edit.values.id);
  unsavedEdits.write([edit, ...unsavedEdits.read().filter((other) => other !== earlier)]);
}

export function forgetEdit(kind: CatalogKind, id: string): void {
  const edit = readEdit(kind, id);
  if (edit) unsavedEdits.write(unsavedEdits.read().filter((other) => other !== edit));
}
