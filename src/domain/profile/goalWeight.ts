import type { BodyFigures } from '@/domain/targets/dailyTargets';

import { weightAsKg } from './bodyUnits';
import type { Units } from './profile';

// The World Health Organization's bound for underweight.
const LEAST_HEALTHY_BMI = 18.5;

/** The lowest goal accepted, on a tenth of the member's unit. Keeping the present weight is always accepted. */
export function lowestGoalKg(heightCm: number, weightKg: number, units: Units): number {
  const healthyKg = LEAST_HEALTHY_BMI * (heightCm / 100) ** 2;
  const tenths = Math.ceil((healthyKg / weightAsKg(units, 1)) * 10 - 1e-9);
  return Math.min(weightKg, weightAsKg(units, tenths / 10));
}

export function shouldAskDoctor({ age, goal_kg, weight_kg }: BodyFigures): boolean {
  return goal_kg < weight_kg && (age < 18 || age >= 65);
}
