import { expect, test } from 'vitest';

import { nutrientsFrom } from '@/domain/nutrition/nutrients';
import { targetsAt } from '@/domain/targets/dailyTargets';

import { formatDayTotals, formatWeekRange } from '../mealsFormat';

test.each([
  [1500, '1,500 of 1,600 calories planned'],
  [1600.4, '1,600 of 1,600 calories planned'],
  [1695, '1,695 calories planned, close to your 1,600'],
  [1761, '1,761 of 1,600 calories planned'],
])('a day of %d calories reads as a miss only when it is one', (kcal, words) => {
  expect(formatDayTotals({ ...nutrientsFrom(() => 0), kcal }, targetsAt(1600))[0]).toBe(words);
});

test('a week names its second month only when it has one', () => {
  const plain = (start: string) => formatWeekRange(start).replaceAll('\u00a0', ' ');
  expect(plain('2027-01-04')).toBe('January 4 to 10');
  expect(plain('2027-03-29')).toBe('Mar 29 to Apr 4');
});
