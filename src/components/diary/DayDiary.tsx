import { useState, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { MEAL_TYPES } from '@/domain/recipes/recipe';
import type { Saved } from '@/domain/sync/rowKinds';
import { useFirstRows } from '@/hooks/firstFrame';
import { useWording } from '@/i18n';
import { formatNetCarbs } from '@/i18n/diaryFormat';

import { EntrySheet } from './EntrySheet';
import { FoodRow } from './FoodRow';

const FIRST_ENTRIES = 1;

/** A day's entries by meal. Each opens to be changed or deleted. */
export function DayDiary({ logs }: { logs: readonly Saved<'food_log'>[] }): ReactNode {
  const t = useWording();
  const [open, setOpen] = useState<Saved<'food_log'> | null>(null);
  const meals = MEAL_TYPES.map((meal) => ({
    meal,
    entries: logs.filter(({ meal_type }) => meal_type === meal).sort((a, b) => a.eaten_at - b.eaten_at),
  })).filter(({ entries }) => entries.length > 0);
  const drawn = useFirstRows(meals, ({ entries }) => entries, FIRST_ENTRIES);
  return (
    <Card title={t('diary.carbs.diary')}>
      {drawn.map(([{ meal, entries }, drawnEntries]) => (
        <Column key={meal} gap="small">
          <Row wrap spread>
            <Text strong level={3}>
              {t(`common.meal.${meal}`)}
            </Text>
            <Text variant="small" color="quiet">
              {t('diary.carbs.mealTotal', { net: formatNetCarbs(entries) })}
            </Text>
          </Row>
          {drawnEntries.map((entry) => (
            <FoodRow
              key={entry.id}
              food={entry}
              action={t('common.edit')}
              icon="create-outline"
              onPress={() => setOpen(entry)}
            />
          ))}
        </Column>
      ))}
      {open && <EntrySheet entry={open} onClose={() => setOpen(null)} />}
    </Card>
  );
}
