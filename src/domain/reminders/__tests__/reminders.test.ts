import { expect, test } from 'vitest';

import { alarmsFor, HOUR, LAST_TIME, NO_REMINDERS, waterTimes } from '../reminders';

test('water reminders stop at or before their last time', () => {
  const water = { on: true, time: 9.5 * HOUR, everyHours: 4 } as const;
  expect(waterTimes({ ...water, until: 17.5 * HOUR })).toEqual([9.5 * HOUR, 13.5 * HOUR, 17.5 * HOUR]);
  expect(waterTimes({ ...water, until: 13 * HOUR })).toEqual([9.5 * HOUR]);
});

test('the most that can be set fits in the 64 notifications that iOS keeps', () => {
  const on = { on: true, time: 0 };
  const water = { ...on, until: LAST_TIME, everyHours: 1 } as const;
  expect(alarmsFor({ breakfast: on, lunch: on, dinner: on, water, weighIn: { ...on, weekday: null } })).toHaveLength(
    28,
  );
  expect(alarmsFor(NO_REMINDERS)).toEqual([]);
});
