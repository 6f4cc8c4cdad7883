import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Locked } from '@/components/paywall/Locked';
import { TabScreen } from '@/components/shell/TabScreen';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { ChipChoice } from '@/components/ui/Chip';
import { FREE_PERIOD_LENGTH, PERIOD_LENGTHS, periodUpTo, type PeriodLength } from '@/domain/progress/period';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';

import { FoodCard, StepsCard, WaterCard } from './DailyCards';
import { WeightCard } from './WeightCard';
import { WorkoutsCard } from './WorkoutsCard';

export function ProgressScreen(): ReactNode {
  const t = useWording();
  const [length, setLength] = useState<PeriodLength>(FREE_PERIOD_LENGTH);
  const today = useToday();
  const period = periodUpTo(today, length);
  const periodBelow = useDeferredValue(period);
  return (
    <TabScreen title={t('common.tab.progress')}>
      <Button icon="scale-outline" label={t('progress.log.title')} onPress={() => router.push('/log-weight')} />
      <ChipChoice
        label={t('progress.period')}
        options={PERIOD_LENGTHS.map((days) => ({ value: days, label: t('progress.days', { days }) }))}
        value={length}
        onChange={setLength}
      />
      <Locked needs="general" free={length === FREE_PERIOD_LENGTH}>
        <WeightCard period={period} />
        <BelowFold>
          <FoodCard period={periodBelow} />
          <WaterCard period={periodBelow} />
          <StepsCard period={periodBelow} />
          <WorkoutsCard period={periodBelow} />
        </BelowFold>
      </Locked>
    </TabScreen>
  );
}
