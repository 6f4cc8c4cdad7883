import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { weightIn } from '@/domain/profile/bodyUnits';
import { dailyTotals, type Period } from '@/domain/progress/period';
import { weightTrend } from '@/domain/progress/weightTrend';
import { useProfile } from '@/hooks/profile';
import { useRowsBetween } from '@/hooks/rows';
import { useWording } from '@/i18n';
import { formatBodyWeight, formatDate, formatNumber } from '@/i18n/format';

import { Chart } from './Chart';

export function WeightCard({ period }: { period: Period }): ReactNode {
  const t = useWording();
  const { units, goal_kg } = useProfile();
  const weights = useRowsBetween('weight_log', period.first, period.last);
  const trend = weightTrend(weights, units);
  const goal = t('progress.weight.goal', { amount: formatBodyWeight(goal_kg, units) });
  return (
    <Card title={t('progress.weight.title')}>
      {trend ? (
        <>
          <Text>
            {t(`progress.weight.${trend.direction}`, {
              change: t(`common.amount.weight.${units}`, { amount: formatNumber(trend.change, 1) }),
              earliest: formatBodyWeight(trend.earliest.kg, units),
              earliestDay: formatDate(trend.earliest.date, 'dayOfMonth'),
              latest: formatBodyWeight(trend.latest.kg, units),
              latestDay: formatDate(trend.latest.date, 'dayOfMonth'),
            })}
          </Text>
          <Chart
            shape="line"
            color="olive"
            period={period}
            figures={dailyTotals(weights, period, ({ kg }) => weightIn(units, kg))}
            aim={{ value: weightIn(units, goal_kg), label: goal }}
          />
        </>
      ) : (
        <Text color="quiet">{t('progress.weight.empty')}</Text>
      )}
    </Card>
  );
}
