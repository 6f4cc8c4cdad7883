import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { type EntryValues, readValues } from '@/domain/catalog/entryForms';
import { useStaffExercises } from '@/hooks/catalog/staffLists';
import { useWording } from '@/i18n';
import { spokenFieldLabel } from '@/i18n/catalogFormat';

function Problems(): ReactNode {
  const t = useWording();
  const { control } = useFormContext<EntryValues>();
  const values = useWatch({ control }) as EntryValues;
  const { problems } = readValues(values, useStaffExercises());
  if (problems.length === 0) return null;
  const lines = problems.map(({ field, message }) =>
    t('catalog.chosen', { field: spokenFieldLabel(field), value: message }),
  );
  return (
    <Banner tone="error" title={t('catalog.editor.problems', { count: problems.length })} message={lines.join('\n')} />
  );
}

/** The form is several screens long, so after a refused save everything wrong with it is also listed in one place. */
export function ProblemSummary(): ReactNode {
  return useFormState().isSubmitted ? <Problems /> : null;
}
