import { getCalendars } from 'expo-localization';

import type { Weekday } from '@/domain/dates/localDate';

/** The day that the phone's calendar starts its weeks on. expo-localization counts from 1 for Sunday. */
export function localeFirstWeekday(): Weekday {
  return (getCalendars().at(0)?.firstWeekday ?? 1) - 1;
}
