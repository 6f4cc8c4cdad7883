import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NetCarbs } from '@/components/carbs/NetCarbs';
import { TargetBars } from '@/components/carbs/TargetBars';
import { ActivityCard } from '@/components/health/ActivityCard';
import { TabScreen } from '@/components/shell/TabScreen';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { totalNutrients } from '@/domain/nutrition/nutrients';
import { useCurrentWeightKg, useUnits } from '@/hooks/profile';
import { useRowsOn } from '@/hooks/rows';
import { useItemsLeftToBuy } from '@/hooks/shopping/itemsLeft';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatBodyWeight } from '@/i18n/format';

import { CalorieCard } from './CalorieCard';
import { DrinksCard } from './DrinksCard';

function ShoppingLink(): ReactNode {
  const t = useWording();
  const count = useItemsLeftToBuy();
  const detail =
    count === undefined ? undefined : count === 0 ? t('today.shopping.done') : t('today.shopping.left', { count });
  return (
    <LinkCard
      icon="cart-outline"
      title={t('today.shopping.title')}
      detail={detail}
      onPress={() => router.push('/shopping')}
    />
  );
}

function WeightLink(): ReactNode {
  const t = useWording();
  const weight = formatBodyWeight(useCurrentWeightKg(), useUnits());
  return (
    <LinkCard
      icon="scale-outline"
      title={t('today.weight.title')}
      detail={t('today.weight.now', { weight })}
      onPress={() => router.push('/log-weight')}
    />
  );
}

export function TodayScreen(): ReactNode {
  const t = useWording();
  const logs = useRowsOn('food_log', useToday());
  const eaten = totalNutrients(logs);
  return (
    <TabScreen title={t('common.tab.index')}>
      <CalorieCard eaten={eaten.kcal} />
      <Card title={t('diary.carbs.title')}>
        <NetCarbs logs={logs} />
        <Column gap="small">
          <Button icon="add" label={t('diary.add.title')} onPress={() => router.push('/add-food')} />
          <Button
            kind="secondary"
            icon="book-outline"
            label={t('diary.carbs.details')}
            onPress={() => router.push('/carbs')}
          />
        </Column>
      </Card>
      <BelowFold subject={logs}>
        <Card title={t('today.nutrients')}>
          <TargetBars eaten={eaten} nutrients={['carbs_g', 'protein_g', 'fat_g', 'sugar_g']} />
        </Card>
        <DrinksCard />
        <ActivityCard />
        <Column gap="small">
          <ShoppingLink />
          <WeightLink />
        </Column>
      </BelowFold>
    </TabScreen>
  );
}
