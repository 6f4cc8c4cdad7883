import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Layout';
import { OptionList } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { CM_PER_INCH, weightIn } from '@/domain/profile/bodyUnits';
import { UNITS, type Units } from '@/domain/profile/profile';
import {
  heightAsTyped,
  measuresIn,
  readHeightCm,
  readWeightKg,
  type ProfileAnswers,
} from '@/domain/profile/profileAnswers';
import { useWording } from '@/i18n';

import { AnswerField } from './AnswerField';
import { MeasureSlider } from './MeasureSlider';
import { useAnswer } from './useAnswer';

const USUAL_HEIGHT = { metric: [135, 210], imperial: [53, 83] } as const;
const USUAL_WEIGHT = { metric: [40, 160], imperial: [90, 350] } as const;

export function UnitsChoice({ value, onChange }: { value: Units; onChange: (units: Units) => void }): ReactNode {
  const t = useWording();
  const options = UNITS.map((units) => ({ value: units, label: t(`onboarding.units.${units}`) }));
  return <OptionList label={t('onboarding.units.label')} options={options} value={value} onChange={onChange} />;
}

/** Changing the units converts what was already typed. */
export function UnitsField(): ReactNode {
  const { getValues, reset } = useFormContext<ProfileAnswers>();
  const units = useAnswer('units').value;
  const convert = (next: Units): void => {
    if (next !== units) reset({ ...getValues(), ...measuresIn(next, getValues()) }, { keepDefaultValues: true });
  };
  return <UnitsChoice value={units} onChange={convert} />;
}

export function HeightField(): ReactNode {
  const t = useWording();
  const units = useAnswer('units').value;
  const cm = useAnswer('cm');
  const feet = useAnswer('feet');
  const inches = useAnswer('inches');
  const cmPerStep = units === 'metric' ? 1 : CM_PER_INCH;
  const height = readHeightCm({ cm: cm.value, feet: feet.value, inches: inches.value }, units).value;
  const slideTo = (steps: number): void => {
    const typed = heightAsTyped(steps * cmPerStep);
    cm.change(typed.cm);
    feet.change(typed.feet);
    inches.change(typed.inches);
  };
  return (
    <Column gap="tiny">
      {units === 'metric' ? (
        <AnswerField name="cm" label={t('onboarding.height.cm')} inputMode="decimal" />
      ) : (
        <Column gap="tiny" role="group" aria-label={t('onboarding.height.label')}>
          <Text variant="heading" level={2}>
            {t('onboarding.height.label')}
          </Text>
          <Row>
            <AnswerField
              grouped
              name="feet"
              label={t('onboarding.height.feet')}
              inputMode="numeric"
              style={{ flex: 1 }}
            />
            <AnswerField
              grouped
              name="inches"
              label={t('onboarding.height.inches')}
              inputMode="decimal"
              style={{ flex: 1 }}
            />
          </Row>
          {feet.error && <FieldError message={feet.error} />}
        </Column>
      )}
      <MeasureSlider key={units} range={USUAL_HEIGHT[units]} value={height && height / cmPerStep} onChange={slideTo} />
    </Column>
  );
}

export function WeightField({ name }: { name: 'weight' | 'goal' }): ReactNode {
  const t = useWording();
  const units = useAnswer('units').value;
  const { value, change } = useAnswer(name);
  const kg = readWeightKg(value, units).value;
  const label = t(name === 'goal' ? 'onboarding.goalWeight' : 'onboarding.weight', {
    unit: t(`common.weightUnit.${units}`),
  });
  return (
    <Column gap="tiny">
      <AnswerField name={name} label={label} inputMode="decimal" />
      <MeasureSlider
        key={units}
        range={USUAL_WEIGHT[units]}
        value={kg && weightIn(units, kg)}
        onChange={(slid) => change(String(slid))}
      />
    </Column>
  );
}
