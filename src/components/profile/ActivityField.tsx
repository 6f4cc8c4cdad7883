import type { ReactNode } from 'react';

import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Layout';
import { OptionList } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { ACTIVITIES } from '@/domain/profile/profile';
import { useWording } from '@/i18n';

import { useAnswer } from './useAnswer';

export function ActivityField(): ReactNode {
  const t = useWording();
  const { value, change, error } = useAnswer('activity');
  const options = ACTIVITIES.map((activity) => ({
    value: activity,
    label: t(`onboarding.activity.${activity}.name`),
    detail: t(`onboarding.activity.${activity}.detail`),
  }));
  return (
    <Column gap="small">
      <Text variant="heading" level={2}>
        {t('onboarding.activity.label')}
      </Text>
      {error && <FieldError message={error} />}
      <OptionList
        label={t('onboarding.activity.label')}
        options={options}
        value={value ?? undefined}
        onChange={change}
      />
    </Column>
  );
}
