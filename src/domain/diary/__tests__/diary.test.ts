import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { netCarbs, nutrientsFrom } from '@/domain/nutrition/nutrients';

import { carbSources, countCarbs } from '../carbCount';
import { inMeasure, isOverLimit, quantityOf, steppedQuantity, withQuantity } from '../eatenFood';
import { readLabel, type TypedLabel } from '../labelEntry';
import { foodLogSchema, type FoodLog } from '../logRows';
import { readWaterMl } from '../typedWater';
import { usualFoods } from '../usualFoods';

const log = (fields: Partial<FoodLog>): FoodLog => ({
  ...nutrientsFrom(() => 0),
  date: '2027-01-06',
  eaten_at: 0,
  meal_type: 'lunch',
  source: 'lookup',
  name: 'Food',
  grams: 100,
  ...fields,
});

describe('the carb count', () => {
  test('stops each entry at 0', () => {
    const logs = [log({ carbs_g: 2, fiber_g: 9 }), log({ carbs_g: 20, fiber_g: 4 })];
    expect(logs.map(netCarbs)).toEqual([0, 16]);
    expect(countCarbs(logs)).toEqual({ carbs: 22, fiber: 6, net: 16 });
  });

  test('always adds up as shown', () => {
    const grams = fc.double({ min: 0, max: 200, noNaN: true });
    fc.assert(
      fc.property(fc.array(fc.record({ carbs_g: grams, fiber_g: grams })), (entries) => {
        const { carbs, fiber, net } = countCarbs(entries.map(log));
        expect(carbs - fiber).toBe(net);
        expect(Math.min(fiber, net)).toBeGreaterThanOrEqual(0);
        expect(net).toBe(Math.round(entries.reduce((sum, entry) => sum + netCarbs(entry), 0)));
      }),
    );
  });

  test('lists the biggest sources first, one line a food', () => {
    const logs = [
      log({ name: 'Rice', carbs_g: 30 }),
      log({ name: 'Toast', carbs_g: 20 }),
      log({ name: 'toast', carbs_g: 20 }),
      log({ name: 'Tea' }),
    ];
    expect(carbSources(logs)).toEqual([
      { name: 'Toast', net: 40 },
      { name: 'Rice', net: 30 },
    ]);
  });
});

describe('a typed label', () => {
  const label = (fields: Partial<TypedLabel>) =>
    readLabel({
      name: 'Biscuit',
      kcal: '90',
      carbs_g: '',
      fiber_g: '',
      sugar_g: '',
      protein_g: '',
      fat_g: '',
      cholesterol_mg: '',
      fiberIs: null,
      ...fields,
    });

  test('needs only a name and calories, and marks the rest unknown', () => {
    expect(label({ kcal: '1,200 kcal' }).food).toMatchObject({
      kcal: 1200,
      carbs_g: 0,
      unknown: expect.arrayContaining(['carbs_g']),
    });
    expect(label({ name: ' ', kcal: '' }).problems).toEqual({ name: 'noName', kcal: 'empty' });
  });

  test('gives net 7 from a US label and 12 from a UK one, and asks which', () => {
    const figures = { carbs_g: '12', fiber_g: '5,0 g' };
    expect(netCarbs(label({ ...figures, fiberIs: 'included' }).food!)).toBe(7);
    expect(netCarbs(label({ ...figures, fiberIs: 'apart' }).food!)).toBe(12);
    expect(label(figures).problems).toEqual({ fiberIs: 'whichLabel' });
  });

  test('refuses a part that is larger than the carbs', () => {
    expect(label({ carbs_g: '2', fiber_g: '9', sugar_g: '3', fiberIs: 'included' }).problems).toEqual({
      fiber_g: 'overCarbs',
      sugar_g: 'overCarbs',
    });
  });
});

describe('an amount', () => {
  const eggs = log({ grams: 100, kcal: 144, cholesterol_mg: 372, portion: { unit: 'egg', grams: 50 } });

  test('scales its figures, and changes measure', () => {
    expect(withQuantity(eggs, 3)).toMatchObject({ grams: 150, kcal: 216 });
    expect(inMeasure(eggs, { unit: 'cup', grams: 200 })).toMatchObject({ grams: 200, kcal: 288 });
    expect(quantityOf(inMeasure(eggs, undefined))).toBe(100);
    expect(withQuantity(log({ grams: null, servings: 1.5, kcal: 600 }), 0.75)).toMatchObject({
      servings: 0.75,
      kcal: 300,
    });
  });

  test('of 900 eggs is over the limit, and one step down is inside it', () => {
    const absurd = withQuantity(eggs, 900);
    expect(isOverLimit(absurd)).toBe(true);
    expect(isOverLimit(withQuantity(absurd, steppedQuantity(absurd, -1)!))).toBe(false);
  });

  test('moves the way it is stepped, and can always be saved', () => {
    const foods = fc.constantFrom(eggs, inMeasure(eggs, undefined), log({ grams: null, servings: 0.625, kcal: 300 }));
    fc.assert(
      fc.property(foods, fc.array(fc.constantFrom(1, -1), { maxLength: 60, size: 'max' }), (start, directions) => {
        directions.reduce((food, direction) => {
          const next = steppedQuantity(food, direction);
          if (next === undefined) return food;
          expect(Math.sign(next - quantityOf(food))).toBe(direction);
          return foodLogSchema.parse(withQuantity(food, next));
        }, start);
      }),
    );
  });
});

test('usual foods rank the daily one first and the long-ago one last, at their latest amounts', () => {
  const tea = ['2027-01-03', '2027-01-04', '2027-01-05'].map((date, day) =>
    log({ name: 'Tea', date, eaten_at: day, grams: 200 + day }),
  );
  const others = [
    log({ name: 'Cake', date: '2026-12-01' }),
    log({ name: 'Pear' }),
    log({ name: 'Planned stew', source: 'plan' }),
  ];
  expect(usualFoods([...others, ...tea], '2027-01-06').map(({ name, grams }) => [name, grams])).toEqual([
    ['Tea', 202],
    ['Pear', 100],
    ['Cake', 100],
  ]);
});

test('typed water is 50 to 2,000 ml, in either unit', () => {
  expect([readWaterMl('330 ml', 'metric'), readWaterMl('16,9 fl oz', 'imperial')]).toEqual([
    { value: 330 },
    { value: 500 },
  ]);
  expect([readWaterMl('49', 'metric').problem, readWaterMl('68', 'imperial').problem]).toEqual([
    'outOfRange',
    'outOfRange',
  ]);
});
