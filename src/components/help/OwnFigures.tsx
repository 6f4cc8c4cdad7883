import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { DAYS_IN_WEEK, localDateOf, shiftDate } from '@/domain/dates/localDate';
import { countCarbs } from '@/domain/diary/carbCount';
import type { HelpTopic } from '@/domain/help/topics';
import { FOOD_TAGS } from '@/domain/recipes/tags';
import type { Subscription } from '@/domain/subscriptions/entitlement';
import { useWaterToday } from '@/hooks/diary/water';
import { useEntitlementPending, useSubscriptionEnd, useUnlocked } from '@/hooks/entitlement';
import { useReader } from '@/hooks/help/reader';
import { useWeekPlan } from '@/hooks/plans/planViews';
import { useCurrentWeightKg, useProfile, useTargets, useUnits } from '@/hooks/profile';
import { useRowsOn } from '@/hooks/rows';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import {
  formatBodyWeight,
  formatCalories,
  formatDate,
  formatDayFrom,
  formatGrams,
  formatList,
  formatWater,
} from '@/i18n/format';
import { formatShortfall } from '@/i18n/mealsFormat';
import { explainCalorieTarget } from '@/i18n/targetsFormat';

const MOST_DAYS_NAMED = 3;

function Lines({ lines }: { lines: string[] }): ReactNode {
  const t = useWording();
  return (
    <Card nested testID="own-figures">
      <Column gap="small">
        <Text variant="small" strong color="spruce">
          {t('help.own.title')}
        </Text>
        {lines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        <Text variant="small" color="quiet">
          {t('help.own.private')}
        </Text>
      </Column>
    </Card>
  );
}

function CalorieTarget(): ReactNode {
  const t = useWording();
  const { kcal, basis } = useTargets();
  const steps = explainCalorieTarget(basis, useUnits());
  return <Lines lines={[t('help.own.target', { target: formatCalories(kcal) }), steps.join(' ')]} />;
}

function DaysToAdjust(): ReactNode {
  const t = useWording();
  const today = useToday();
  const sameDayNextWeek = shiftDate(today, DAYS_IN_WEEK);
  const thisWeek = useWeekPlan(today);
  const nextWeek = useWeekPlan(sameDayNextWeek);
  const unlocked = useUnlocked('general');
  const planned = [...thisWeek.days, ...nextWeek.days].filter(
    (day) => day.planned && !day.past && day.date < sameDayNextWeek,
  );
  if (!unlocked || thisWeek.status !== 'ready' || planned.length === 0) return null;

  const misfits = planned.filter(({ verdict }) => !verdict.fits);
  const lines = misfits
    .slice(0, MOST_DAYS_NAMED)
    .map(({ date, verdict }) =>
      t('help.own.day', { day: formatDayFrom(today, date), shortfall: formatShortfall(verdict) }),
    );
  const unnamed = misfits.length - lines.length;
  if (unnamed > 0) lines.push(t('help.own.moreDays', { count: unnamed }));
  return <Lines lines={lines.length > 0 ? lines : [t('help.own.allFit')]} />;
}

function CarbsToday(): ReactNode {
  const t = useWording();
  const logs = useRowsOn('food_log', useToday());
  const limit = formatGrams(useTargets().carbs_g);
  const { carbs, fiber, net } = countCarbs(logs);
  const eaten =
    logs.length === 0
      ? t('help.own.noCarbs')
      : t('help.own.carbs', { carbs: formatGrams(carbs), fiber: formatGrams(fiber), net: formatGrams(net) });
  return <Lines lines={[eaten, t('help.own.carbLimit', { limit })]} />;
}

function WaterToday(): ReactNode {
  const t = useWording();
  const units = useUnits();
  const words = { amount: formatWater(useWaterToday(), units), target: formatWater(useTargets().water_ml, units) };
  return <Lines lines={[t('help.own.water', words)]} />;
}

function LatestWeight(): ReactNode {
  const t = useWording();
  const { units, goal_kg } = useProfile();
  const words = { weight: formatBodyWeight(useCurrentWeightKg(), units), goal: formatBodyWeight(goal_kg, units) };
  return <Lines lines={[t('help.own.weight', words)]} />;
}

function ChosenDiets(): ReactNode {
  const t = useWording();
  const diets = useProfile().diet_flags.map((flag) => t(`common.diet.${flag}`));
  return (
    <Lines lines={[diets.length > 0 ? t('help.own.diets', { diets: formatList(diets) }) : t('help.own.noDiets')]} />
  );
}

function DislikedFoods(): ReactNode {
  const t = useWording();
  const { disliked_tags, disliked_foods } = useProfile();
  const tags = FOOD_TAGS.filter((tag) => disliked_tags.includes(tag));
  const foods = [...tags.map((tag) => t(`common.tag.${tag}`).toLowerCase()), ...disliked_foods];
  return (
    <Lines
      lines={[foods.length > 0 ? t('help.own.dislikes', { foods: formatList(foods) }) : t('help.own.noDislikes')]}
    />
  );
}

function useSubscriptionLine(subscription: Subscription): string {
  const t = useWording();
  const end = useSubscriptionEnd(subscription);
  const name = t(`paywall.${subscription}.name`);
  return useUnlocked(subscription) && end
    ? t('help.own.subscription', { name, date: formatDate(localDateOf(end), 'full') })
    : t('help.own.noSubscription', { name });
}

function Subscriptions(): ReactNode {
  const lines = [useSubscriptionLine('general'), useSubscriptionLine('workouts')];
  return useEntitlementPending() ? null : <Lines lines={lines} />;
}

const FIGURES: Partial<Record<string, ReactNode>> = {
  targets: <CalorieTarget />,
  'adjust-day': <DaysToAdjust />,
  'net-carbs': <CarbsToday />,
  water: <WaterToday />,
  weight: <LatestWeight />,
  diets: <ChosenDiets />,
  dislikes: <DislikedFoods />,
  cancel: <Subscriptions />,
  restore: <Subscriptions />,
} satisfies Partial<Record<HelpTopic, ReactNode>>;

/** Read from this device's rows as it is drawn. None of it is sent, so the thread that agents read has no figures. */
export function OwnFigures({ topic }: { topic: string }): ReactNode {
  return useReader() === 'member' && FIGURES[topic];
}
