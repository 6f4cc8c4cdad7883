import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekArrows } from '@/components/meals/WeekArrows';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { Column, Pinned } from '@/components/ui/Layout';
import type { LocalDate } from '@/domain/dates/localDate';
import { holdsDate, type ShoppingList } from '@/domain/shopping/shoppingList';
import { setFromToday, useFromToday } from '@/hooks/shopping/listOfWeek';
import { formatDays } from '@/i18n/shoppingFormat';

interface WeekChoiceProps {
  date: LocalDate;
  list: ShoppingList;
  onChoose: (date: LocalDate) => void;
}

/** Which week the list is for and, in the current one, which of its days. */
export function WeekChoice({ date, list: { week, from }, onChoose }: WeekChoiceProps): ReactNode {
  const { t } = useTranslation();
  const fromToday = useFromToday();
  return (
    <Column>
      <Pinned>
        <WeekArrows title={formatDays(from, week.last)} date={date} onChoose={onChoose} />
      </Pinned>
      {holdsDate(week, week.today) ? (
        <ChipChoice
          label={t('shopping.days.label')}
          options={[
            { value: 'whole', label: t('shopping.days.whole') },
            { value: 'fromToday', label: t('shopping.days.fromToday') },
          ]}
          value={fromToday ? 'fromToday' : 'whole'}
          onChange={(value) => setFromToday(value === 'fromToday')}
        />
      ) : (
        <Button pill kind="quiet" label={t('shopping.days.thisWeek')} onPress={() => onChoose(week.today)} />
      )}
    </Column>
  );
}
