import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { datesFrom, shiftDate } from '@/domain/dates/localDate';
import { weightAsKg } from '@/domain/profile/bodyUnits';

import { barScale, lineScale } from '../chartScale';
import { averageBeforeToday, dailyTotals, PERIOD_LENGTHS, periodUpTo } from '../period';
import { weightTrend } from '../weightTrend';

// The period holds a change to summer time.
const TODAY = '2026-03-31';

describe('daily figures', () => {
  it('are the sum of each day, and null only where a day has no row', () => {
    const anyRow = fc.record({
      date: fc.integer({ min: -100, max: 2 }).map((days) => shiftDate(TODAY, days)),
      amount: fc.nat(3),
    });
    fc.assert(
      fc.property(fc.array(anyRow, { size: 'medium' }), fc.constantFrom(...PERIOD_LENGTHS), (rows, days) => {
        const expected = datesFrom(shiftDate(TODAY, 1 - days), days)
          .map((day) => rows.filter(({ date }) => date === day))
          .map((ofDay) => (ofDay.length === 0 ? null : ofDay.reduce((sum, { amount }) => sum + amount, 0)));
        expect(dailyTotals(rows, periodUpTo(TODAY, days), ({ amount }) => amount)).toEqual(expected);
      }),
    );
  });

  it('are averaged without gaps and without today', () => {
    expect(averageBeforeToday([1800, null, 0, 1500, 200])).toEqual({ average: 1100, days: 3 });
    expect(averageBeforeToday([null, null, 200])).toBeUndefined();
  });
});

describe('an axis', () => {
  const anyValues = (min: number, max: number) => fc.array(fc.double({ min, max, noNaN: true }), { minLength: 1 });

  it('for bars starts at 0 and holds the tallest in at most four whole steps', () => {
    fc.assert(
      fc.property(anyValues(0, 1e6), (values) => {
        const { low, step, sections } = barScale(values);
        expect([low, Number.isInteger(step), sections >= 1 && sections <= 4]).toEqual([0, true, true]);
        expect(step * sections).toBeGreaterThanOrEqual(Math.max(...values));
      }),
    );
  });

  it('for weights leaves none on an edge', () => {
    expect(lineScale([79.5, 80, 78.2])).toEqual({ low: 77, step: 1, sections: 4 });
    fc.assert(
      fc.property(anyValues(30, 662), (values) => {
        const { low, step, sections } = lineScale(values);
        expect(values.every((value) => value > low && value < low + step * sections)).toBe(true);
      }),
    );
  });
});

it.each([
  [[171], 'single', 0],
  [[171, 180, 171.04], 'same', 0],
  [[171.04, 169.96], 'down', 1],
  [[171.04, 171.16], 'up', 0.2],
])('the trend of %j lb is %s, by the figures as shown', (pounds, direction, change) => {
  const weights = pounds.map((shown, day) => ({ date: shiftDate(TODAY, day), kg: weightAsKg('imperial', shown) }));
  expect(weightTrend(weights, 'imperial')).toMatchObject({ direction, change });
});
