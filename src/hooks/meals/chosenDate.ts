import { router, useLocalSearchParams } from 'expo-router';

import { localDateSchema, type LocalDate } from '@/domain/dates/localDate';
import { useToday } from '@/hooks/today';

/** The day in the screen's address. With none there, or one that is no date, it follows today past midnight. */
export function useChosenDate(): [date: LocalDate, choose: (date: LocalDate) => void] {
  const today = useToday();
  const { date } = useLocalSearchParams();
  return [
    localDateSchema.safeParse(date).data ?? today,
    (chosen) => router.setParams({ date: chosen === today ? undefined : chosen }),
  ];
}
