import type { ReactNode } from 'react';

import { ChipChoice } from '@/components/ui/Chip';
import { setFromToday, useFromToday } from '@/hooks/shopping/listOfWeek';
import { useWording } from '@/i18n';

/** Which days of the current week the list is for. */
export function DaysChoice(): ReactNode {
  const t = useWording();
  const fromToday = useFromToday();
  return (
    <ChipChoice
      label={t('shopping.days.label')}
      options={[
        { value: 'whole', label: t('shopping.days.whole') },
        { value: 'fromToday', label: t('shopping.days.fromToday') },
      ]}
      value={fromToday ? 'fromToday' : 'whole'}
      onChange={(value) => setFromToday(value === 'fromToday')}
    />
  );
}
