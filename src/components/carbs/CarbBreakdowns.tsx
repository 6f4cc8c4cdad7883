import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureBar } from '@/components/ui/FigureBar';
import { datesFrom, DAYS_IN_WEEK, shiftDate, type LocalDate } from '@/domain/dates/localDate';
import { carbSources, countCarbs } from '@/domain/diary/carbCount';
import type { FoodLog } from '@/domain/diary/logRows';
import { useDayPlan } from '@/hooks/plans/planViews';
import { useTargets } from '@/hooks/profile';
import { useRowsBetween } from '@/hooks/rows';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatNetCarbs } from '@/i18n/diaryFormat';
import { formatDate, formatGrams } from '@/i18n/format';

export function CarbsToCome({ date, logs }: { date: LocalDate; logs: readonly FoodLog[] }): ReactNode {
  const t = useWording();
  const target = useTargets().carbs_g;
  const { day } = useDayPlan(date);
  const uneaten = day.stillToEat;
  if (day.past || uneaten.length === 0) return null;
  const { carbs, net } = countCarbs(uneaten);
  const total = countCarbs([...logs, ...uneaten]).carbs;
  const words = {
    carbs: formatGrams(carbs),
    net: formatGrams(net),
    total: formatGrams(total),
    target: formatGrams(target),
  };
  return (
    <Banner
      tone={total > target ? 'attention' : 'info'}
      icon="restaurant-outline"
      message={t(total > target ? 'diary.carbs.toComeOver' : 'diary.carbs.toCome', {
        ...words,
        over: formatGrams(total - target),
      })}
    >
      {total > target && (
        <Button kind="secondary" label={t('diary.carbs.changeMeals')} onPress={() => router.dismissTo('/meals')} />
      )}
    </Banner>
  );
}

export function CarbSourcesCard({ logs }: { logs: readonly FoodLog[] }): ReactNode {
  const t = useWording();
  const sources = carbSources(logs);
  if (sources.length === 0) return null;
  return (
    <Card title={t('diary.carbs.sources')}>
      {sources.map(({ name, net }) => (
        <FigureBar key={name} name={name} amount={formatGrams(net)} share={net / sources[0].net} />
      ))}
    </Card>
  );
}

export function CarbWeekCard(): ReactNode {
  const t = useWording();
  const today = useToday();
  const target = useTargets().carbs_g;
  const first = shiftDate(today, 1 - DAYS_IN_WEEK);
  const logs = useRowsBetween('food_log', first, today);
  const days = datesFrom(first, DAYS_IN_WEEK)
    .reverse()
    .map((date) => {
      const entries = logs.filter((log) => log.date === date);
      return { date, entries, net: countCarbs(entries).net };
    });
  const longest = Math.max(target, ...days.map(({ net }) => net));
  return (
    <Card title={t('diary.carbs.week')}>
      {days.map(({ date, entries, net }) => (
        <FigureBar
          key={date}
          name={date === today ? t('common.day.today') : formatDate(date, 'weekday')}
          amount={entries.length === 0 ? t('diary.carbs.noDay') : formatNetCarbs(entries)}
          share={net / longest}
        />
      ))}
    </Card>
  );
}
