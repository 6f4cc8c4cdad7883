import { startTransition, useOptimistic, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { datesFrom, DAYS_IN_WEEK, daysFrom, shiftDate, type LocalDate } from '@/domain/dates/localDate';
import type { DayView } from '@/domain/plans/planViews';
import { useMealEdits } from '@/hooks/meals/mealEdits';
import { useCookLess } from '@/hooks/plans/planViews';
import { useWeekStart } from '@/hooks/plans/weekStart';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatDate, formatDayFrom } from '@/i18n/format';

interface PlanChangesProps {
  day: DayView;
  /** Brings a day's meals into sight, so that the member sees what the change did. */
  showDay: (date: LocalDate) => void;
}

export function PlanChanges(props: PlanChangesProps): ReactNode {
  const t = useWording();
  return (
    <Card>
      <Disclosure label={t('meals.plan.title')}>
        <PlanButtons {...props} />
      </Disclosure>
    </Card>
  );
}

function PlanButtons({ day: { date, past }, showDay }: PlanChangesProps): ReactNode {
  const t = useWording();
  const edits = useMealEdits();
  const [cookLess, showCookLess] = useOptimistic(useCookLess());
  const toggleCookLess = (): void =>
    startTransition(() => {
      showCookLess(!cookLess);
      return edits.cookLess(!cookLess);
    });
  const nextWeek = shiftDate(useWeekStart(useToday()), DAYS_IN_WEEK);
  const [copying, setCopying] = useState(false);
  const editAndShow = (edit: (date: LocalDate) => void, edited: LocalDate) => (): void => {
    edit(edited);
    showDay(edited);
  };
  return (
    <>
      {!past && (
        <>
          <Text variant="small" color="quiet">
            {t('meals.plan.stays')}
          </Text>
          <Button kind="secondary" label={t('meals.plan.day')} onPress={editAndShow(edits.planDayAgain, date)} />
          <Button
            kind="secondary"
            label={t('meals.plan.restOfWeek')}
            onPress={editAndShow(edits.planRestOfWeek, date)}
          />
        </>
      )}
      <Button kind="secondary" label={t('meals.plan.copy')} onPress={() => setCopying(true)} />
      {date < nextWeek && (
        <Button kind="secondary" label={t('meals.plan.nextWeek')} onPress={editAndShow(edits.planWeek, nextWeek)} />
      )}
      <OptionRow
        label={t('meals.plan.cookLess')}
        detail={t('meals.plan.cookLessDetail')}
        checked={cookLess}
        onPress={toggleCookLess}
      />
      {copying && <CopyDaySheet date={date} onClose={() => setCopying(false)} />}
    </>
  );
}

/** Offers the days from the start of the copied day's week, or from today, to the end of the week after. */
function CopyDaySheet({ date, onClose }: { date: LocalDate; onClose: () => void }): ReactNode {
  const t = useWording();
  const { copyDay } = useMealEdits();
  const today = useToday();
  const weekStart = useWeekStart(date < today ? today : date);
  const passed = Math.max(0, daysFrom(weekStart, today));
  const targets = datesFrom(weekStart, 2 * DAYS_IN_WEEK)
    .slice(passed)
    .filter((target) => target !== date);
  return (
    <Sheet title={t('meals.copy.title', { day: formatDate(date, 'weekday') })} onClose={onClose}>
      <Text variant="small" color="quiet">
        {t('meals.copy.message')}
      </Text>
      {targets.map((target) => (
        <Button
          key={target}
          kind="secondary"
          label={formatDayFrom(today, target)}
          onPress={() => {
            copyDay(date, target);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
