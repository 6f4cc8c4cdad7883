import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { ACTIVITIES, SEXES, type Profile } from '@/domain/profile/profile';

import { targetsFor } from '../dailyTargets';
import { reviewTargets } from '../targetsRow';

const HER = { sex: 'female', age: 35, height_cm: 165, weight_kg: 80, goal_kg: 70, activity: 'moderate' } as const;

describe('targets', () => {
  test('follow Mifflin-St Jeor', () => {
    expect(targetsFor(HER)).toEqual({
      kcal: 1818,
      floor_kcal: 1200,
      carbs_g: 182,
      protein_g: 114,
      fat_g: 71,
      sugar_g: 45,
      cholesterol_mg: 300,
      water_ml: 2750,
    });
    // (900 + 1,125 - 200 + 5) x 1.725, with nothing taken off
    expect(
      targetsFor({ sex: 'male', age: 40, height_cm: 180, weight_kg: 90, goal_kg: 90, activity: 'active' }).kcal,
    ).toBe(3157);
  });

  test('never go under the floor, and the macros add up to the calories', () => {
    const kg = fc.integer({ min: 30, max: 300 });
    const bodies = fc.record({
      sex: fc.constantFrom(...SEXES),
      age: fc.integer({ min: 16, max: 100 }),
      height_cm: fc.integer({ min: 100, max: 250 }),
      weight_kg: kg,
      goal_kg: kg,
      activity: fc.constantFrom(...ACTIVITIES),
    });
    fc.assert(
      fc.property(bodies, (body) => {
        const { kcal, carbs_g, protein_g, fat_g, water_ml } = targetsFor(body);
        expect(kcal).toBeGreaterThanOrEqual(body.sex === 'male' ? 1500 : 1200);
        expect(Math.abs(4 * carbs_g + 4 * protein_g + 9 * fat_g - kcal)).toBeLessThanOrEqual(8.5);
        expect(water_ml % 250).toBe(0);
      }),
    );
  });
});

describe('stored targets', () => {
  const profile = {
    sex: 'female',
    birth_date: '1991-06-01',
    height_cm: 165,
    goal_kg: 70,
    activity: 'moderate',
  } as Profile;
  const stored = reviewTargets(undefined, profile, 80.1, '2027-01-06');

  test('stand while the weight is within 1 kg, through a birthday and a change of units', () => {
    expect(reviewTargets(stored, { ...profile, units: 'imperial' }, 79.2, '2027-07-01')).toBe(stored);
  });

  test.each([79.1, 81.1])('are recomputed at %d kg', (kg) => {
    expect(reviewTargets(stored, profile, kg, '2027-02-01')).toMatchObject({
      reason: 'weight',
      computed_on: '2027-02-01',
      previous_kcal: stored.kcal,
      basis: { weight_kg: kg },
    });
  });

  test.each([
    { activity: 'light' },
    { birth_date: '1961-06-01' },
    { goal_kg: 85 },
    { height_cm: 170 },
    { sex: 'male' },
  ] as const)('are recomputed for %j', (edit) => {
    const next = reviewTargets(stored, { ...profile, ...edit }, 80.1, '2027-02-01');
    expect(next.reason).toBe('profile');
    expect(next.kcal).not.toBe(stored.kcal);
    expect(reviewTargets(next, { ...profile, ...edit }, 80.1, '2027-02-02')).toBe(next);
  });
});
