import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { readTypedNumber } from '../typedNumber';

const WEIGHT = { min: 30, max: 300 };
const CALORIES = { min: 0, max: 10_000, whole: true };

describe('a typed number', () => {
  test.each([
    ['68,4', WEIGHT, 68.4],
    ['68.4', WEIGHT, 68.4],
    [' 68 ', WEIGHT, 68],
    ['68.', WEIGHT, 68],
    ['６８．４', WEIGHT, 68.4],
    ['68 1/2', WEIGHT, 68.5],
    ['68¼', WEIGHT, 68.25],
    ['½', CALORIES, 0.5],
    ['79.125', WEIGHT, 79.125],
    ['1,200', CALORIES, 1200],
    ['1.200', CALORIES, 1200],
    ['1 200', CALORIES, 1200],
    ['1.200,5', CALORIES, 1200.5],
    [',5', CALORIES, 0.5],
    ['0.250', CALORIES, 0.25],
  ])('%j is read', (typed, range, value) => expect(readTypedNumber(typed, range)).toEqual({ value }));

  test.each([
    ['  ', 'empty'],
    ['abc', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['6 8', 'notANumber'],
    ['-5', 'outOfRange'],
    ['5001', 'outOfRange'],
    ['1,200', 'ambiguous'],
  ])('%j is refused as %s', (typed, problem) =>
    expect(readTypedNumber(typed, { min: 0, max: 5000 })).toEqual({ problem }),
  );

  test('means the same with either decimal mark', () => {
    fc.assert(
      fc.property(fc.integer({ min: 3000, max: 30_000 }), fc.constantFrom('.', ','), (hundredths, mark) => {
        expect(readTypedNumber(String(hundredths / 100).replace('.', mark), WEIGHT)).toEqual({
          value: hundredths / 100,
        });
      }),
    );
  });

  test('is never outside its range, whatever was typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789., -'e") }), (typed) => {
        const { value, problem } = readTypedNumber(typed, WEIGHT);
        expect(problem !== undefined || (value >= 30 && value <= 300)).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});
