import { expect, test } from 'vitest';

import { combineEntitlements, isUnlocked } from '../entitlement';

const DAY = 86_400_000;
const END = 100 * DAY;

test('out of reach of the service, a subscription holds for exactly three more days', () => {
  expect(isUnlocked(END, END - DAY, END + 3 * DAY)).toBe(true);
  expect(isUnlocked(END, END - DAY, END + 3 * DAY + 1)).toBe(false);
});

test('an end that the service has confirmed gets no more days', () => {
  expect(isUnlocked(END, END + 1, END + 2)).toBe(false);
  expect(isUnlocked(null, 0, 0)).toBe(false);
});

test('each subscription takes its later end', () => {
  expect(combineEntitlements({ general: 5, workouts: null }, { general: 9, workouts: null })).toEqual({
    general: 9,
    workouts: null,
  });
});
