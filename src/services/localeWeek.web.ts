import { DAYS_IN_WEEK } from '@/domain/dates/localDate';

import type * as Phone from './localeWeek';

/** `firstDay` runs from 1 for Monday to 7 for Sunday. */
type WeekInfo = { firstDay: number };
type LocaleWithWeeks = Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo };

// On the web, expo-localization reads only the older `weekInfo`, and passes its numbering on unconverted.
export const localeFirstWeekday: typeof Phone.localeFirstWeekday = () => {
  const locale: LocaleWithWeeks = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? DAYS_IN_WEEK) % DAYS_IN_WEEK;
};
