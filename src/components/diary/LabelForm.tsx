import { useEffect, type ReactNode } from 'react';
import { Controller, useForm, useWatch, type FieldErrors, type Resolver } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/Layout';
import { OptionList } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import type { EatenFood } from '@/domain/diary/eatenFood';
import { labelRange, readLabel, type LabelProblem, type TypedLabel } from '@/domain/diary/labelEntry';
import { FOOD_NAME_LENGTH } from '@/domain/diary/logRows';
import type { NutrientKey } from '@/domain/nutrition/nutrients';
import { t as translate, useWording } from '@/i18n';
import { formatNumberProblem } from '@/i18n/format';
import { useLook } from '@/theme/look';

function messageFor(field: string, problem: LabelProblem): string {
  const ours = problem === 'noName' || problem === 'whichLabel' || problem === 'overCarbs';
  return ours ? translate(`diary.label.${problem}`) : formatNumberProblem(problem, labelRange(field as NutrientKey));
}

const resolver: Resolver<TypedLabel, unknown, EatenFood> = (typed) => {
  const { food, problems } = readLabel(typed);
  if (food) return { values: food, errors: {} };
  const errors = Object.entries(problems).map(([field, problem]) => [
    field,
    { type: problem, message: messageFor(field, problem) },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<TypedLabel> };
};

interface LabelFormProps {
  /** What the form opens with. */
  typed: TypedLabel;
  onChange: (typed: TypedLabel) => void;
  submitLabel: string;
  onSubmit: (food: EatenFood) => void;
  onCancel: () => void;
}

export function LabelForm({ typed, onChange, submitLabel, onSubmit, onCancel }: LabelFormProps): ReactNode {
  const t = useWording();
  const { textScale } = useLook();
  const { control, handleSubmit, subscribe } = useForm({ resolver, defaultValues: typed });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange({ ...values }) }),
    [subscribe, onChange],
  );
  const hasFiber = useWatch({ control, name: 'fiber_g' }).trim() !== '';
  const figures = (keys: NutrientKey[]): ReactNode => (
    <Row wrap style={{ alignItems: 'flex-start' }}>
      {keys.map((key) => (
        <FormField
          key={key}
          control={control}
          name={key}
          label={t(`diary.label.${key}`)}
          inputMode="decimal"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: (key === 'cholesterol_mg' ? 200 : 130) * textScale }}
        />
      ))}
    </Row>
  );
  const labelKinds = (['included', 'apart'] as const).map((value) => ({
    value,
    label: t(`diary.label.${value}`),
    detail: t(`diary.label.${value}Detail`),
  }));
  return (
    <Card title={t('diary.label.title')}>
      <Text variant="small" color="quiet">
        {t('diary.label.lead')}
      </Text>
      <FormField control={control} name="name" label={t('diary.label.name')} maxLength={FOOD_NAME_LENGTH} />
      {figures(['kcal'])}
      {figures(['carbs_g', 'fiber_g'])}
      {hasFiber && (
        <Controller
          control={control}
          name="fiberIs"
          render={({ field, fieldState: { error } }) => (
            <Column gap="small">
              <Text strong>{t('diary.label.fiberIs')}</Text>
              <OptionList
                label={t('diary.label.fiberIs')}
                options={labelKinds}
                value={field.value ?? undefined}
                onChange={field.onChange}
              />
              {error?.message && <FieldError message={error.message} />}
            </Column>
          )}
        />
      )}
      {figures(['sugar_g', 'protein_g', 'fat_g', 'cholesterol_mg'])}
      <Button label={submitLabel} onPress={handleSubmit(onSubmit)} />
      <Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}
