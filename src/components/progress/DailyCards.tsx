import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TargetBars } from '@/components/carbs/TargetBars';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SAMPLE_READER } from '@/domain/health/healthRows';
import { multiplyNutrients, totalNutrients } from '@/domain/nutrition/nutrients';
import { ML_PER_FLUID_OUNCE } from '@/domain/profile/bodyUnits';
import { averageBeforeToday, dailyTotals, type DailyFigures, type Period } from '@/domain/progress/period';
import { useTargets, useUnits } from '@/hooks/profile';
import { useRowsBetween } from '@/hooks/rows';
import { useWording } from '@/i18n';
import { formatCalories, formatNumber, formatWater } from '@/i18n/format';
import type { ColorName } from '@/theme/tokens';

import { Chart } from './Chart';

interface DailyBarsProps {
  period: Period;
  figures: DailyFigures;
  format: (amount: number) => string;
  /** What to say when no day has a figure. */
  empty: string;
  target?: number;
  /** How many of the stored unit make one of the unit on the axis. */
  axisUnit?: number;
  color?: ColorName;
}

function DailyBars({ period, figures, format, empty, target, axisUnit = 1, color }: DailyBarsProps): ReactNode {
  const t = useWording();
  const earlier = averageBeforeToday(figures);
  const today = figures[figures.length - 1];
  if (!earlier && today === null) return <Text color="quiet">{empty}</Text>;
  const sentences = [
    earlier && t('progress.average', { count: earlier.days, amount: format(earlier.average) }),
    today !== null && t('progress.soFar', { amount: format(today) }),
  ];
  return (
    <>
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
      <Chart
        shape="bars"
        color={color ?? 'olive'}
        period={period}
        figures={figures.map((figure) => figure && figure / axisUnit)}
        aim={target ? { value: target / axisUnit, label: t('progress.target', { amount: format(target) }) } : undefined}
      />
    </>
  );
}

export function FoodCard({ period }: { period: Period }): ReactNode {
  const t = useWording();
  const target = useTargets().kcal;
  const logs = useRowsBetween('food_log', period.first, period.last);
  const figures = dailyTotals(logs, period, ({ kcal }) => kcal);
  const earlier = averageBeforeToday(figures);
  const averaged = earlier ? logs.filter(({ date }) => date < period.last) : logs;
  return (
    <Card title={t('progress.calories.title')}>
      <DailyBars {...{ period, figures, target }} format={formatCalories} empty={t('progress.calories.empty')} />
      {logs.length > 0 && (
        <Card nested>
          <Text strong level={3}>
            {t(earlier ? 'progress.macros.average' : 'progress.macros.today')}
          </Text>
          <TargetBars
            eaten={multiplyNutrients(totalNutrients(averaged), 1 / (earlier?.days ?? 1))}
            nutrients={['carbs_g', 'protein_g', 'fat_g', 'sugar_g']}
          />
        </Card>
      )}
    </Card>
  );
}

export function WaterCard({ period }: { period: Period }): ReactNode {
  const t = useWording();
  const units = useUnits();
  const target = useTargets().water_ml;
  const logs = useRowsBetween('water_log', period.first, period.last);
  return (
    <Card title={t('common.nutrient.water')}>
      <DailyBars
        period={period}
        figures={dailyTotals(logs, period, ({ ml }) => ml)}
        format={(ml) => formatWater(ml, units)}
        empty={t('progress.water.empty')}
        target={target}
        axisUnit={units === 'metric' ? 1 : ML_PER_FLUID_OUNCE}
        color="water"
      />
    </Card>
  );
}

export function StepsCard({ period }: { period: Period }): ReactNode {
  const t = useWording();
  const samples = useRowsBetween('health_sample', period.first, period.last).filter(({ kind }) => kind === 'steps');
  return (
    <Card title={t('progress.steps.title')}>
      <DailyBars
        period={period}
        figures={dailyTotals(samples, period, ({ value }) => value)}
        format={(steps) => t('progress.steps.amount', { count: Math.round(steps), amount: formatNumber(steps) })}
        empty={t('progress.steps.empty')}
      />
      {samples.some(({ read_by }) => read_by === SAMPLE_READER) && (
        <Text variant="small" color="quiet">
          {t('health.sampleNote')}
        </Text>
      )}
      {samples.length === 0 && (
        <Button
          kind="secondary"
          icon="heart-outline"
          label={t('progress.steps.connect')}
          onPress={() => router.push('/settings/health')}
        />
      )}
    </Card>
  );
}
