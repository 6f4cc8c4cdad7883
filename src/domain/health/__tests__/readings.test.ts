import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SAMPLE_READER, type HealthSample } from '../healthRows';
import { dayTotal, replaces, samplesFrom } from '../readings';

const steps = (value: number, reader: string) => samplesFrom([dayTotal('steps', '2027-01-06', value)], reader)[0];

test('phones that read again and again settle on the largest total, then write nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 1, maxLength: 4 }), (totals) => {
      const readings = totals.map((total, phone) => steps(total, `phone ${phone}`));
      const held = readings.reduce<HealthSample | undefined>((row, one) => (replaces(one, row) ? one : row), undefined);
      expect(held?.value).toBe(Math.max(...totals));
      expect(readings.filter((one) => replaces(one, held))).toEqual([]);
    }),
  );
});

test('a phone may lower its own total, and its figures always beat the samples', () => {
  expect(replaces(steps(900, 'phone'), steps(90_000, 'phone'))).toBe(true);
  expect(replaces(steps(10, 'phone'), steps(6000, SAMPLE_READER))).toBe(true);
  expect(replaces(steps(6000, SAMPLE_READER), steps(10, 'phone'))).toBe(false);
});

test.each([0, -5, NaN, 2e6])('a total of %d gives no row', (value) => {
  expect(steps(value, 'phone')).toBeUndefined();
});
