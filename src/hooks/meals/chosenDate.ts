import { router } from 'expo-router';

import type { LocalDate } from '@/domain/dates/localDate';
import { useRouteDate } from '@/hooks/routeDate';
import { useToday } from '@/hooks/today';

/** The day in the screen's address. Today is left out of the address, so that the screen follows it past midnight. */
export function useChosenDate(): [date: LocalDate, choose: (date: LocalDate) => void] {
  const today = useToday();
  return [useRouteDate(), (chosen) => router.setParams({ date: chosen === today ? undefined : chosen })];
}
