import fc from 'fast-check';
import { expect, test } from 'vitest';

import { weightIn } from '../bodyUnits';
import { lowestGoalKg } from '../goalWeight';
import { UNITS, weightKgSchema } from '../profile';
import { heightAsTyped, readBirthDate, readHeightCm, readTypedDislikes, readWeightKg } from '../profileAnswers';

const TODAY = '2027-01-06';

test.each([
  ['3', '10'],
  ['03', ' 10 '],
  ['March', '10th'],
  ['mar.', '10'],
])('month %j and day %j are 10 March', (month, day) => {
  expect(readBirthDate({ month, day, year: '1954' }, TODAY)).toEqual({ value: '1954-03-10' });
});

test.each([
  [['', '1', '1954'], 'incomplete'],
  [['3', '1', '54'], 'shortYear'],
  [['2', '30', '1954'], 'noSuchDate'],
  [['27', '3', '1954'], 'noSuchDate'],
  [['1', '7', '2011'], 'age'],
  [['1', '6', '1926'], 'age'],
])('the birth date %j is refused as %s', ([month, day, year], problem) => {
  expect(readBirthDate({ month, day, year }, TODAY)).toEqual({ problem });
});

test('every weight that can be typed is valid, and reads the same when shown again', () => {
  fc.assert(
    fc.property(fc.constantFrom(...UNITS), fc.integer({ min: 200, max: 7000 }), (units, tenths) => {
      const { value } = readWeightKg(String(tenths / 10), units);
      fc.pre(value !== undefined);
      expect(weightKgSchema.safeParse(value).success).toBe(true);
      expect(weightIn(units, value)).toBe(tenths / 10);
    }),
    { numRuns: 1000 },
  );
});

test('a measure left as it was shown is saved unchanged', () => {
  expect(readWeightKg('176.4', 'imperial', [80])).toEqual({ value: 80 });
  expect(readHeightCm(heightAsTyped(165), 'imperial', 165)).toEqual({ value: 165 });
});

test('feet take whole numbers, and inches may be left out', () => {
  expect(readHeightCm({ cm: '', feet: '6', inches: '' }, 'imperial').value).toBeCloseTo(182.88);
  expect(readHeightCm({ cm: '', feet: '5.6', inches: '' }, 'imperial')).toEqual({ problem: 'outOfRange' });
});

test.each([
  ["5'", '3"'],
  ['5’', '3”'],
  ['5 ft.', '3 in.'],
  ['5 Feet', '3 inches '],
])('a height may be typed with its units: %s %s', (feet, inches) => {
  expect(readHeightCm({ cm: '', feet, inches }, 'imperial').value).toBeCloseTo(160.02);
});

test("a weight may be typed with the field's unit, and with no other", () => {
  for (const typed of ['171 lb', '171lbs.', '171 Pounds'])
    expect(readWeightKg(typed, 'imperial').value).toBeCloseTo(77.56);
  for (const typed of ['68,4 KG', '68.4 kilos']) expect(readWeightKg(typed, 'metric').value).toBe(68.4);
  expect(readWeightKg('171 pounds', 'metric')).toEqual({ problem: 'notANumber' });
});

test('the lowest goal is at a BMI of 18.5, and is itself accepted when typed', () => {
  expect(lowestGoalKg(165, 80, 'metric')).toBe(50.4);
  expect(lowestGoalKg(165, 48, 'metric')).toBe(48);
  fc.assert(
    fc.property(fc.constantFrom(...UNITS), fc.integer({ min: 130, max: 250 }), (units, cm) => {
      const lowest = lowestGoalKg(cm, 300, units);
      expect(readWeightKg(String(weightIn(units, lowest)), units).value).toBeGreaterThanOrEqual(lowest);
      expect(lowest / (cm / 100) ** 2).toBeGreaterThan(18.4999);
    }),
  );
});

test('typed dislikes split on any separator, once each', () => {
  expect(readTypedDislikes(' Liver,blue  cheese; okra and LIVER.\n')).toEqual(['liver', 'blue cheese', 'okra']);
});
