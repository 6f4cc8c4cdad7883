import { writeRows } from '@/db/rows';
import { shiftDate, type LocalDate } from '@/domain/dates/localDate';
import type { EatenFood } from '@/domain/diary/eatenFood';
import { plannedLogId, type FoodLog } from '@/domain/diary/logRows';
import { usualFoods } from '@/domain/diary/usualFoods';
import type { MealType } from '@/domain/recipes/recipe';
import type { RowChange, Saved } from '@/domain/sync/rowKinds';
import { useRowsBetween } from '@/hooks/rows';
import { useToday } from '@/hooks/today';
import { newId } from '@/services/ids';

const USUAL_WITHIN_DAYS = 45;

export function logFoods(foods: readonly EatenFood[], date: LocalDate, meal_type: MealType): RowChange[] {
  const now = Date.now();
  // A millisecond apart, so that the diary keeps their order.
  return writeRows(
    foods.map((food, index) => ({
      kind: 'food_log',
      id: newId(),
      data: { ...food, date, meal_type, eaten_at: now + index },
    })),
  );
}

export function deleteEntry({ id }: Saved<'food_log'>): RowChange[] {
  return writeRows([{ kind: 'food_log', id, data: null }]);
}

export function editEntry(entry: Saved<'food_log'>, data: FoodLog): RowChange[] {
  // A planned meal's id marks that slot as eaten, so an entry that leaves the slot needs an id of its own.
  const leavesSlot =
    entry.id === plannedLogId(entry.date, entry.meal_type) && entry.id !== plannedLogId(data.date, data.meal_type);
  if (!leavesSlot) return writeRows([{ kind: 'food_log', id: entry.id, data }]);
  return writeRows([
    { kind: 'food_log', id: entry.id, data: null },
    { kind: 'food_log', id: `${entry.id}:moved:${entry.eaten_at}`, data },
  ]);
}

export function useUsualFoods(): Saved<'food_log'>[] {
  const today = useToday();
  return usualFoods(useRowsBetween('food_log', shiftDate(today, -USUAL_WITHIN_DAYS), today), today);
}
