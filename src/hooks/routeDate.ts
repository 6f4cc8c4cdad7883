import { useLocalSearchParams } from 'expo-router';

import { localDateSchema, type LocalDate } from '@/domain/dates/localDate';

import { useToday } from './today';

/** The route's `date`, or today where it has none or a broken one. */
export function useRouteDate(): LocalDate {
  const today = useToday();
  return localDateSchema.safeParse(useLocalSearchParams().date).data ?? today;
}
