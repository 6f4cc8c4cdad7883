import { useLocalSearchParams } from 'expo-router';

import { daysFrom, localDateSchema, type LocalDate } from '@/domain/dates/localDate';

import { useToday } from './today';

const MOST_DAYS_AWAY = 50 * 365;

/** The route's `date`, or today where it has none, or a broken or absurd one. */
export function useRouteDate(): LocalDate {
  const today = useToday();
  const date = localDateSchema.safeParse(useLocalSearchParams().date).data;
  return date && Math.abs(daysFrom(today, date)) <= MOST_DAYS_AWAY ? date : today;
}
