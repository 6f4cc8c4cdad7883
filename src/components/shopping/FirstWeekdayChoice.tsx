import type { ReactNode } from 'react';

import { ChipChoice } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { DAYS_IN_WEEK } from '@/domain/dates/localDate';
import { setFirstWeekday, useFirstWeekday } from '@/hooks/plans/weekStart';
import { useWording } from '@/i18n';
import { formatWeekday } from '@/i18n/format';

export function FirstWeekdayChoice(): ReactNode {
  const t = useWording();
  const firstWeekday = useFirstWeekday();
  const options = Array.from({ length: DAYS_IN_WEEK }, (_, value) => ({ value, label: formatWeekday(value) }));
  return (
    <Column gap="small">
      <Text strong>{t('shopping.options.firstWeekday')}</Text>
      <ChipChoice
        label={t('shopping.options.firstWeekday')}
        options={options}
        value={firstWeekday}
        onChange={setFirstWeekday}
      />
      <Text variant="small" color="quiet">
        {t('shopping.options.firstWeekdayHint')}
      </Text>
    </Column>
  );
}
