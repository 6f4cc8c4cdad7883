// Controls bound to the entry form that surrounds them.
import { useState, type ReactNode } from 'react';
import { type FieldError as HeldError, get, useController, useFormState } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/Field';
import { FieldError } from '@/components/ui/FieldError';
import { FormField } from '@/components/ui/FormField';
import { Column } from '@/components/ui/Layout';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { plainWords } from '@/domain/catalog/dietWords';
import { useWording } from '@/i18n';
import { fieldLabel, spokenFieldLabel } from '@/i18n/catalogFormat';
import { useLook } from '@/theme/look';

const MOST_OPTIONS_SHOWN = 40;

interface Option {
  value: string;
  label: string;
}

interface TextPartProps extends Omit<FieldProps, 'label' | 'ref'> {
  name: string;
  label?: string;
  /** Stands beside others in a wrapping row, and asks for this width at the default text size. */
  basis?: number;
}

export function TextPart({ name, label = fieldLabel(name), basis, ...rest }: TextPartProps): ReactNode {
  const { textScale } = useLook();
  const style = basis
    ? { flexBasis: basis * textScale, flexGrow: basis, flexShrink: 1, alignSelf: 'flex-start' as const }
    : undefined;
  return <FormField name={name} label={label} aria-label={spokenFieldLabel(name, label)} style={style} {...rest} />;
}

/** The problem with a field that has no box of its own to show it. */
export function PartError({ name }: { name: string }): ReactNode {
  const error = get(useFormState({ name }).errors, name) as HeldError | undefined;
  const message = error?.message ?? error?.root?.message;
  return message ? <FieldError message={message} /> : null;
}

export function ChipsPart({ name, options }: { name: string; options: Option[] }): ReactNode {
  const { value, onChange } = useController({ name }).field;
  return (
    <Column gap="tiny">
      <Text strong aria-hidden>
        {fieldLabel(name)}
      </Text>
      <ChipChoice label={fieldLabel(name)} options={options} value={value} onChange={onChange} />
      <PartError name={name} />
    </Column>
  );
}

export function TickPart({ name, label, detail }: { name: string; label: string; detail: string }): ReactNode {
  const { value, onChange } = useController({ name }).field;
  return <OptionRow label={label} detail={detail} checked={value} onPress={() => onChange(!value)} />;
}

interface Choices {
  values: readonly string[];
  /** Only the chosen value's label is needed until the sheet opens. */
  labelOf: (value: string) => string;
}

interface OptionSheetProps extends Choices {
  title: string;
  value: string;
  onChoose: (value: string) => void;
  onClose: () => void;
}

function OptionSheet({ title, values, labelOf, value, onChoose, onClose }: OptionSheetProps): ReactNode {
  const t = useWording();
  const [typed, setTyped] = useState('');
  const options = values.map((one) => ({ value: one, label: labelOf(one) }));
  const found = options.filter(({ label }) => plainWords(label).includes(plainWords(typed)));
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MOST_OPTIONS_SHOWN && (
        <Field label={t('common.search')} value={typed} onChangeText={setTyped} />
      )}
      <ChipChoice label={title} options={found.slice(0, MOST_OPTIONS_SHOWN)} value={value} onChange={onChoose} />
      {found.length === 0 && <Text color="quiet">{t(typed ? 'catalog.list.noMatch' : 'catalog.noChoices')}</Text>}
      {found.length > MOST_OPTIONS_SHOWN && <Text color="quiet">{t('catalog.moreChoices')}</Text>}
    </Sheet>
  );
}

interface PickerPartProps extends Choices {
  name: string;
  /** What holds until a choice is made. */
  assumed?: string;
  onChosen?: (value: string) => void;
}

/** A choice among many, made in a sheet. Its problem goes in a `PartError` under the row. */
export function PickerPart({ name, values, labelOf, assumed = '', onChosen }: PickerPartProps): ReactNode {
  const t = useWording();
  const { value: picked, onChange } = useController({ name }).field;
  const value = picked || assumed;
  const [open, setOpen] = useState(false);
  const chosen = values.includes(value) ? labelOf(value) : value || t('catalog.choose');
  const label = t('catalog.chosen', { field: fieldLabel(name), value: chosen });
  return (
    <>
      <Button
        pill
        kind="secondary"
        label={label}
        spokenLabel={spokenFieldLabel(name, label)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={spokenFieldLabel(name)}
          values={values}
          labelOf={labelOf}
          value={value}
          onClose={() => setOpen(false)}
          onChoose={(choice) => {
            onChange(choice);
            onChosen?.(choice);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
