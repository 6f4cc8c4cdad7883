import { daysFrom, shiftDate, type LocalDate } from '@/domain/dates/localDate';

export const PERIOD_LENGTHS = [7, 30, 90] as const;
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

/** Longer periods need the general subscription. */
export const FREE_PERIOD_LENGTH: PeriodLength = 7;

/** Both ends count, and `last` is today. */
export interface Period {
  first: LocalDate;
  last: LocalDate;
}

/** A figure for each day of a period. Null is a day with no data, which is not the same as 0. */
export type DailyFigures = (number | null)[];

export function periodUpTo(today: LocalDate, days: number): Period {
  return { first: shiftDate(today, 1 - days), last: today };
}

const DAY_MS = 86_400_000;

export function dailyTotals<Row extends { date: LocalDate }>(
  rows: readonly Row[],
  { first, last }: Period,
  amountOf: (row: Row) => number,
): DailyFigures {
  const totals: DailyFigures = Array.from({ length: daysFrom(first, last) + 1 }, () => null);
  // Plain arithmetic, since 90 days can hold thousands of rows.
  const start = Date.parse(first);
  for (const row of rows) {
    const day = (Date.parse(row.date) - start) / DAY_MS;
    if (day >= 0 && day < totals.length) totals[day] = (totals[day] ?? 0) + amountOf(row);
  }
  return totals;
}

export function knownFigures(figures: DailyFigures): number[] {
  return figures.filter((figure) => figure !== null);
}

/** Today is left out, because a day that isn't over would pull the average down. */
export function averageBeforeToday(figures: DailyFigures): { average: number; days: number } | undefined {
  const known = knownFigures(figures.slice(0, -1));
  if (known.length === 0) return undefined;
  return { average: known.reduce((sum, figure) => sum + figure, 0) / known.length, days: known.length };
}
