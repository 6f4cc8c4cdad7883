import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DayChoice } from '@/components/diary/DayChoice';
import { DayDiary } from '@/components/diary/DayDiary';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading } from '@/components/ui/States';
import type { LocalDate } from '@/domain/dates/localDate';
import { totalNutrients } from '@/domain/nutrition/nutrients';
import { useUnlocked } from '@/hooks/entitlement';
import { useRouteDate } from '@/hooks/routeDate';
import { useRangeComplete, useRowsOn } from '@/hooks/rows';
import { useSyncStatus } from '@/hooks/syncStatus';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';

import { CarbSourcesCard, CarbsToCome, CarbWeekCard } from './CarbBreakdowns';
import { NetCarbs } from './NetCarbs';
import { TargetBars } from './TargetBars';

function DayNotHere(): ReactNode {
  const t = useWording();
  const { failure } = useSyncStatus();
  if (!failure) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('diary.carbs.olderTitle')}
      message={t('diary.carbs.olderMessage')}
    />
  );
}

function DayCarbs({ date }: { date: LocalDate }): ReactNode {
  const t = useWording();
  const logs = useRowsOn('food_log', date);
  const hasPlan = useUnlocked('general');
  return (
    <>
      <Card>
        <NetCarbs logs={logs} />
        {hasPlan && <CarbsToCome date={date} logs={logs} />}
        <Button
          icon="add"
          label={t('diary.add.title')}
          onPress={() => router.push({ pathname: '/add-food', params: { date } })}
        />
      </Card>
      {logs.length === 0 ? (
        <EmptyState icon="book-outline" title={t('diary.carbs.emptyTitle')} message={t('diary.carbs.emptyMessage')} />
      ) : (
        <DayDiary logs={logs} />
      )}
      <BelowFold>
        <CarbSourcesCard logs={logs} />
        <Card title={t('diary.carbs.limits')}>
          <TargetBars eaten={totalNutrients(logs)} nutrients={['sugar_g', 'cholesterol_mg']} />
        </Card>
      </BelowFold>
    </>
  );
}

export function CarbsScreen(): ReactNode {
  const t = useWording();
  const [date] = [useRouteDate(), useToday()].sort();
  const onDevice = useRangeComplete('food_log', date, date);
  return (
    <Screen title={t('diary.carbs.title')}>
      <DayChoice value={date} onChange={(chosen) => router.setParams({ date: chosen })} />
      {onDevice ? <DayCarbs date={date} /> : <DayNotHere />}
      <BelowFold>
        <CarbWeekCard />
      </BelowFold>
    </Screen>
  );
}
