import type { ReactNode } from 'react';

import { WeekArrows } from '@/components/meals/WeekArrows';
import { Button } from '@/components/ui/Button';
import { Column, Pinned } from '@/components/ui/Layout';
import type { LocalDate } from '@/domain/dates/localDate';
import { holdsDate, type ShoppingList } from '@/domain/shopping/shoppingList';
import { useWording } from '@/i18n';
import { formatDays } from '@/i18n/format';

import { DaysChoice } from './DaysChoice';

interface WeekChoiceProps {
  date: LocalDate;
  list: ShoppingList;
  /** Leaves only the arrows and the dates. */
  folded: boolean;
  onChoose: (date: LocalDate) => void;
}

/** Which week the list is for and, in the current one, which of its days. */
export function WeekChoice({ date, list: { week, from }, folded, onChoose }: WeekChoiceProps): ReactNode {
  const t = useWording();
  return (
    <Column>
      <Pinned>
        <WeekArrows title={formatDays(from, week.last)} date={date} onChoose={onChoose} />
      </Pinned>
      {folded ? null : holdsDate(week, week.today) ? (
        <DaysChoice />
      ) : (
        <Button pill kind="quiet" label={t('shopping.days.thisWeek')} onPress={() => onChoose(week.today)} />
      )}
    </Column>
  );
}
