import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { ageOn, daysFrom, localDateOf, shiftDate, weekdayOf, weekStartOf } from '../localDate';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Pacific/Honolulu', '2027-03-11T09:30:00Z'],
  ['Pacific/Auckland', '2027-03-09T11:30:00Z'],
  ['Asia/Tokyo', '2027-03-09T22:00:00Z'],
])('in %s, %s is on 10 March', (zone, instant) => {
  vi.stubEnv('TZ', zone);
  expect(localDateOf(Date.parse(instant))).toBe('2027-03-10');
  expect(weekdayOf('2027-03-10')).toBe(3);
});

test('a week holds its date and starts on the chosen day, across clock changes too', () => {
  vi.stubEnv('TZ', 'America/New_York');
  fc.assert(
    fc.property(fc.integer({ min: -800, max: 800 }), fc.integer({ min: 0, max: 6 }), (offset, firstWeekday) => {
      const date = shiftDate('2027-03-14', offset);
      const start = weekStartOf(date, firstWeekday);
      expect(daysFrom('2027-03-14', date)).toBe(offset);
      expect(weekdayOf(start)).toBe(firstWeekday);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(daysFrom(start, date));
    }),
  );
});

test('age rises on the birthday', () => {
  expect([ageOn('1954-03-27', '2027-03-26'), ageOn('1954-03-27', '2027-03-27')]).toEqual([72, 73]);
});
