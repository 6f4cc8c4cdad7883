import type { ReactNode } from 'react';

import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Layout';
import { OptionList } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { SEXES } from '@/domain/profile/profile';
import { useWording } from '@/i18n';
import { useLook } from '@/theme/look';

import { AnswerField } from './AnswerField';
import { useAnswer } from './useAnswer';

export function IdentityFields(): ReactNode {
  const t = useWording();
  const { textScale } = useLook();
  const sex = useAnswer('sex');
  const birthError = useAnswer('month').error;
  const options = SEXES.map((value) => ({ value, label: t(`onboarding.sex.${value}`) }));
  return (
    <>
      <Column gap="small">
        <Text variant="heading" level={2}>
          {t('onboarding.sex.label')}
        </Text>
        <OptionList
          label={t('onboarding.sex.label')}
          options={options}
          value={sex.value ?? undefined}
          onChange={sex.change}
        />
        {sex.error && <FieldError message={sex.error} />}
      </Column>
      <Column gap="small" role="group" aria-label={t('onboarding.birth.label')}>
        <Text variant="heading" level={2}>
          {t('onboarding.birth.label')}
        </Text>
        <Row wrap>
          {(['month', 'day', 'year'] as const).map((part) => (
            <AnswerField
              key={part}
              grouped
              name={part}
              label={t(`onboarding.birth.${part}`)}
              inputMode="numeric"

              style={{ flexGrow: 1, flexBasis: 80 * textScale }}
            />
          ))}
        </Row>
        {birthError && <FieldError message={birthError} />}
        <Text variant="small" color="quiet">
          {t('onboarding.birth.hint')}
        </Text>
      </Column>
    </>
  );
}
