import moment from 'moment';

import type { LocalDate } from '@/domain/dates/localDate';

import type { RowKind } from './rowKinds';

/** YYYY-MM. */
export type Month = string;

/** Dated kinds that every device keeps whole. */
export const KINDS_KEPT_WHOLE: readonly string[] = ['weight_log'] satisfies RowKind[];

// The 90-day charts must work offline, in any time zone.
const RECENT_DAYS = 92;

/** The first day of the oldest month that devices keep. */
export function keepFrom(now: number): LocalDate {
  return moment.utc(now).subtract(RECENT_DAYS, 'days').format('YYYY-MM-01');
}

export function monthOf(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function isMonthKept(kind: string, month: Month, keptFrom: LocalDate | null): boolean {
  return keptFrom === null || month >= monthOf(keptFrom) || KINDS_KEPT_WHOLE.includes(kind);
}

export function monthsBetween(first: LocalDate, last: LocalDate): Month[] {
  const months: Month[] = [];
  const end = moment.utc(last);
  for (const day = moment.utc(first).startOf('month'); day <= end; day.add(1, 'month')) {
    months.push(day.format('YYYY-MM'));
  }
  return months;
}

export function lastDayOf(month: Month): LocalDate {
  return moment.utc(month).endOf('month').format('YYYY-MM-DD');
}
