import { readRow, writeRows } from '@/db/rows';
import { weekStartOf, type LocalDate, type Weekday } from '@/domain/dates/localDate';
import type { RowChange } from '@/domain/sync/rowKinds';
import { useRow } from '@/hooks/rows';
import { localeFirstWeekday } from '@/services/localeWeek';

// Read once, so that the weeks don't shift under an open screen.
const LOCALE_FIRST_WEEKDAY = localeFirstWeekday();

export function useFirstWeekday(): Weekday {
  return useRow('week_start', 'week_start')?.weekday ?? LOCALE_FIRST_WEEKDAY;
}

export function readFirstWeekday(): Weekday {
  return readRow('week_start', 'week_start')?.weekday ?? LOCALE_FIRST_WEEKDAY;
}

export function useWeekStart(date: LocalDate): LocalDate {
  return weekStartOf(date, useFirstWeekday());
}

export function setFirstWeekday(weekday: Weekday): RowChange[] {
  return writeRows([{ kind: 'week_start', id: 'week_start', data: { weekday } }]);
}
