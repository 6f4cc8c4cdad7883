import { getCalendars } from 'expo-localization';

import { readRow, writeRows } from '@/db/rows';
import { weekStartOf, type LocalDate, type Weekday } from '@/domain/dates/localDate';
import type { RowChange } from '@/domain/sync/rowKinds';
import { useRow } from '@/hooks/rows';

const SUNDAY = 0;

// Read once, so that the weeks don't shift under an open screen. expo-localization counts from 1 for Sunday.
const localeFirstWeekday: Weekday = (getCalendars().at(0)?.firstWeekday ?? SUNDAY + 1) - 1;

export function useFirstWeekday(): Weekday {
  return useRow('week_start', 'week_start')?.weekday ?? localeFirstWeekday;
}

export function readFirstWeekday(): Weekday {
  return readRow('week_start', 'week_start')?.weekday ?? localeFirstWeekday;
}

export function useWeekStart(date: LocalDate): LocalDate {
  return weekStartOf(date, useFirstWeekday());
}

export function setFirstWeekday(weekday: Weekday): RowChange[] {
  return writeRows([{ kind: 'week_start', id: 'week_start', data: { weekday } }]);
}
