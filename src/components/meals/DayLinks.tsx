import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import { plannedLogId } from '@/domain/diary/logRows';
import { MEAL_TYPES } from '@/domain/recipes/recipe';
import { useRowsOn } from '@/hooks/rows';
import { useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatCalories } from '@/i18n/format';

const MOST_FOODS_LISTED = 3;

/** What else was eaten that day, and the screens that belong with it. */
export function DayLinks({ date }: { date: LocalDate }): ReactNode {
  const t = useWording();
  const loggable = date <= useToday();
  const params = { date };
  return (
    <Column>
      <OtherFood date={date} />
      {loggable && (
        <Button
          icon="add"
          label={t('meals.other.add')}
          onPress={() => router.push({ pathname: '/add-food', params })}
        />
      )}
      <Button
        kind="secondary"
        icon="cart-outline"
        label={t('meals.shopping')}
        onPress={() => router.push({ pathname: '/shopping', params })}
      />
      <Button
        kind="secondary"
        icon="calendar-outline"
        label={t('meals.week.title')}
        onPress={() => router.push({ pathname: '/week', params })}
      />
    </Column>
  );
}

function OtherFood({ date }: { date: LocalDate }): ReactNode {
  const t = useWording();
  const plannedIds = MEAL_TYPES.map((meal) => plannedLogId(date, meal));
  const foods = useRowsOn('food_log', date)
    .filter(({ id }) => !plannedIds.includes(id))
    .sort((a, b) => a.eaten_at - b.eaten_at);
  if (foods.length === 0) return null;
  return (
    <Card title={t('meals.other.title')}>
      {foods.slice(0, MOST_FOODS_LISTED).map(({ id, name, kcal }) => (
        <FigureRow key={id} name={name} amount={formatCalories(kcal)} />
      ))}
      {foods.length > MOST_FOODS_LISTED && (
        <Text color="quiet">{t('meals.other.andMore', { count: foods.length - MOST_FOODS_LISTED })}</Text>
      )}
      <Button
        kind="secondary"
        label={t('meals.other.diary')}
        onPress={() => router.push({ pathname: '/carbs', params: { date } })}
      />
    </Card>
  );
}
