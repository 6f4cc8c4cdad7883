import { useEffect, useEffectEvent, useState } from 'react';
import { type FieldErrors, type ResolverResult, set, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { userValue } from '@/db/userValues';
import type { CatalogEntry, CatalogKind, Versioned } from '@/domain/catalog/entries';
import {
  type EntryValues,
  blankValues,
  entryValuesSchema,
  queuedPhotoOf,
  readValues,
  valuesOf,
} from '@/domain/catalog/entryForms';
import type { Exercise } from '@/domain/workouts/exercise';
import { failureOf } from '@/services/api';
import { discardPhoto, uploadPhoto } from '@/stores/photoUploads';
import {
  archiveStaffEntry,
  loadStaffList,
  saveStaffEntry,
  type StaffList,
  useStaffCatalogStore,
} from '@/stores/staffCatalog';

import { failureMessage } from '../serverAction';
import { useStaffExercises } from './staffLists';
import { forgetEdit, keepEdit, readEdit } from './unsavedEdits';

type Exercises = ReadonlyMap<string, Exercise>;
export type EditorAction = 'publish' | 'draft' | 'delete';
export type SaveOutcome = 'saved' | 'savedWithoutPhoto' | 'notSaved';

export interface EntryEditor {
  form: UseFormReturn<EntryValues, Exercises, CatalogEntry>;
  busy?: EditorAction;
  /** `conflict`: someone else changed the entry meanwhile. */
  failure?: { message: string; conflict: boolean };
  /** `overwrite` saves over a change that someone else made meanwhile. */
  save: (published: boolean, overwrite?: boolean) => Promise<SaveOutcome>;
  archive: () => Promise<boolean>;
  /** Drops what was typed, and shows the stored entry. */
  revert: () => void;
}

/** The author of the last recipe that this editor added, which the next one starts with. */
const lastAuthor = userValue('catalog-author', z.string(), '');

function resolve(values: EntryValues, exercises: Exercises = new Map()): ResolverResult<EntryValues, CatalogEntry> {
  const { entry, problems } = readValues(values, exercises);
  if (entry) return { values: entry, errors: {} };
  const errors: FieldErrors<EntryValues> = {};
  for (const { field, message } of problems.reverse()) set(errors, field, { type: 'check', message });
  return { values: {}, errors };
}

/** Parsing puts the fields in one order, and copies them out of the form, which changes its values in place. */
function typedText(values: EntryValues): string {
  return JSON.stringify(entryValuesSchema.parse({ ...values, published: false }));
}

/** A photo that cannot be sent stays queued, and does not hold back the rest of the entry. */
async function withPhoto(entry: CatalogEntry, photoId: string | null): Promise<{ entry: CatalogEntry; sent: boolean }> {
  const image_url = photoId && (await uploadPhoto(photoId).catch(() => null));
  return image_url ? { entry: { ...entry, image_url }, sent: true } : { entry, sent: photoId === null };
}

export function useEntryEditor(kind: CatalogKind, id: string, stored?: Versioned<CatalogEntry>): EntryEditor {
  const startingPoint = (row?: Versioned<CatalogEntry>): { values: EntryValues; version: number } => ({
    values: row ? valuesOf(row.entry) : blankValues(kind, id, lastAuthor.read()),
    version: row?.version ?? 0,
  });
  const [opened] = useState(() => readEdit(kind, id) ?? startingPoint(stored));
  const [base, setBase] = useState(() => ({ text: typedText(startingPoint(stored).values), version: opened.version }));
  const [busy, setBusy] = useState<EditorAction>();
  const [failure, setFailure] = useState<EntryEditor['failure']>();
  const form = useForm<EntryValues, Exercises, CatalogEntry>({
    defaultValues: opened.values,
    context: useStaffExercises(),
    resolver: resolve,
    shouldFocusError: false,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, isSubmitted }) => {
          if (typedText(values) === base.text) forgetEdit(kind, id);
          else keepEdit({ values: entryValuesSchema.parse(values), version: base.version });
          // Fixing one field can settle a problem shown at another.
          if (isSubmitted) void form.trigger();
        },
      }),
    [form, kind, id, base],
  );

  function dropEdit(photoId: string | null): void {
    forgetEdit(kind, id);
    if (photoId) discardPhoto(photoId);
  }

  async function attempt<Result>(action: EditorAction, work: () => Promise<Result>): Promise<Result | undefined> {
    setBusy(action);
    const result = await work().catch(async (error: unknown) => {
      const conflict = failureOf(error).code === 'changed_meanwhile';
      if (conflict) await loadStaffList(kind);
      setFailure({ message: failureMessage(error), conflict });
      return undefined;
    });
    setBusy(undefined);
    return result;
  }

  async function send(checked: CatalogEntry, version: number): Promise<SaveOutcome> {
    const values = entryValuesSchema.parse(form.getValues());
    const { entry, sent } = await withPhoto(checked, queuedPhotoOf(values));
    const savedVersion = await saveStaffEntry(kind, entry, version);
    if (version === 0 && 'author' in entry) lastAuthor.write(entry.author);
    setBase({ text: typedText(valuesOf(entry)), version: savedVersion });
    const typedSince = typedText(form.getValues()) !== typedText(values);
    if (sent && !typedSince) dropEdit(queuedPhotoOf(values));
    else keepEdit({ values: entryValuesSchema.parse(form.getValues()), version: savedVersion });
    return sent ? 'saved' : 'savedWithoutPhoto';
  }

  function startOver(row?: Versioned<CatalogEntry>): void {
    const { values, version } = startingPoint(row);
    const photoId = queuedPhotoOf(form.getValues());
    form.reset(values);
    dropEdit(photoId);
    setBase({ text: typedText(values), version });
    setFailure(undefined);
  }

  // The form opens from the list that the device held, which the server's answer can outdate a moment later.
  const followStored = useEffectEvent(({ rows }: StaffList) => {
    const row = rows?.find(({ entry }) => entry.id === id);
    if (row && row.version > base.version && !busy && !readEdit(kind, id)) startOver(row);
  });
  useEffect(() => useStaffCatalogStore.subscribe((lists) => followStored(lists[kind])), [kind]);

  return {
    form,
    busy,
    failure,
    async save(published, overwrite) {
      if (busy) return 'notSaved';
      const version = overwrite && stored ? stored.version : base.version;
      let outcome: SaveOutcome | undefined;
      setFailure(undefined);
      form.setValue('published', published);
      await form.handleSubmit(async (entry) => {
        outcome = await attempt(published ? 'publish' : 'draft', () => send(entry, version));
      })();
      return outcome ?? 'notSaved';
    },
    async archive() {
      setFailure(undefined);
      const archived = await attempt('delete', () => archiveStaffEntry(kind, id).then(() => true));
      if (archived) dropEdit(queuedPhotoOf(form.getValues()));
      return archived ?? false;
    },
    revert: () => startOver(stored),
  };
}
