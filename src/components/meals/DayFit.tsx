import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { DayView } from '@/domain/plans/planViews';
import { leavesOutOtherFood } from '@/domain/plans/readDay';
import { useRestOfToday } from '@/hooks/plans/planChoices';
import { useTargets } from '@/hooks/profile';
import { useWording } from '@/i18n';
import { formatDayTotals, formatShortfall, formatStanding, joinSentences } from '@/i18n/mealsFormat';

import { RestOfTodaySheet } from './RestOfTodaySheet';
import { CloserSheet } from './SwapSheets';

/** How the day fits the targets and, where it doesn't, what to do about it. */
export function DayFit({ day }: { day: DayView }): ReactNode {
  const [sheet, setSheet] = useState<'closer' | 'rest'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <Verdict day={day} open={setSheet} />
      {sheet === 'closer' && <CloserSheet date={day.date} onClose={close} />}
      {sheet === 'rest' && <RestOfTodaySheet onClose={close} />}
    </>
  );
}

/** Once the member has taken the closest meals, the offer returns only when it has something new. */
function UnlessFitted({ children }: { children: ReactNode }): ReactNode {
  const t = useWording();
  const preview = useRestOfToday();
  return 'changes' in preview && preview.changes.length > 0 ? children : <Banner message={t('meals.rest.unchanged')} />;
}

function Verdict({ day, open }: { day: DayView; open: (sheet: 'closer' | 'rest') => void }): ReactNode {
  const t = useWording();
  const targets = useTargets();
  const { verdict } = day;
  if (day.canFitRest) {
    const offer = (
      <Banner tone="attention" message={t('meals.rest.offer')}>
        <Button label={t('meals.rest.title')} onPress={() => open('rest')} />
      </Banner>
    );
    return day.countsOtherFood ? <UnlessFitted>{offer}</UnlessFitted> : offer;
  }
  if (verdict.fits) {
    const [calories] = formatDayTotals(day.totals, targets);
    const message = leavesOutOtherFood(day) ? t('meals.fit.withoutOtherFood') : calories;
    return <Banner tone="good" title={formatStanding(day)} message={message} />;
  }
  if (!day.meals.some((meal) => meal.changeable)) return <Banner message={formatShortfall(verdict)} />;

  const worst = verdict.misses.at(0);
  const advice = worst && verdict.emptyMeals.length === 0 && t(`meals.fit.help.${worst.limit}`);
  return (
    <Banner tone="attention" title={t('meals.fit.adjust')} message={joinSentences([formatShortfall(verdict), advice])}>
      {worst && <Button label={t('meals.fit.closer')} onPress={() => open('closer')} />}
    </Banner>
  );
}
