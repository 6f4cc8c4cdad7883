import { z } from 'zod';

import { roundToStep } from '@/domain/numbers/rounding';
import { ACTIVITIES, SEXES, type Activity, type Sex } from '@/domain/profile/profile';

export const bodyFiguresSchema = z.object({
  sex: z.enum(SEXES),
  age: z.number(),
  height_cm: z.number(),
  weight_kg: z.number(),
  goal_kg: z.number(),
  activity: z.enum(ACTIVITIES),
});
export type BodyFigures = z.infer<typeof bodyFiguresSchema>;

const target = z.int().min(0).max(100_000);

export const targetsSchema = z.object({
  kcal: target,
  /** No planned day goes under this, even within 10% of `kcal`. */
  floor_kcal: target,
  carbs_g: target,
  protein_g: target,
  fat_g: target,
  sugar_g: target,
  cholesterol_mg: target,
  water_ml: target,
});
export type Targets = z.infer<typeof targetsSchema>;

const ACTIVITY_FACTOR: Record<Activity, number> = { sedentary: 1.2, light: 1.375, moderate: 1.55, active: 1.725 };
const FLOOR_KCAL: Record<Sex, number> = { female: 1200, male: 1500 };
const DEFICIT_KCAL = 500;

export interface EnergySteps {
  resting: number;
  activityFactor: number;
  spent: number;
  deficit: number;
  floor: number;
}

/** Resting energy is by Mifflin and St Jeor, Am J Clin Nutr 1990;51:241-7. */
export function energySteps({ sex, age, height_cm, weight_kg, goal_kg, activity }: BodyFigures): EnergySteps {
  const resting = 10 * weight_kg + 6.25 * height_cm - 5 * age + (sex === 'male' ? 5 : -161);
  const activityFactor = ACTIVITY_FACTOR[activity];
  const deficit = goal_kg < weight_kg ? DEFICIT_KCAL : 0;
  return { resting, activityFactor, spent: resting * activityFactor, deficit, floor: FLOOR_KCAL[sex] };
}

export function targetsFor(body: BodyFigures): Targets {
  const { spent, deficit, floor } = energySteps(body);
  return targetsAt(Math.round(Math.max(floor, spent - deficit)), floor, body.weight_kg);
}

/** The targets that go with a calorie level. The weight counts only for water. */
export function targetsAt(kcal: number, floor = FLOOR_KCAL.female, weightKg = 70): Targets {
  const grams = (shareOfKcal: number, kcalPerGram: number): number => Math.round((kcal * shareOfKcal) / kcalPerGram);
  return {
    kcal,
    floor_kcal: floor,
    carbs_g: grams(0.4, 4),
    protein_g: grams(0.25, 4),
    fat_g: grams(0.35, 9),
    sugar_g: grams(0.1, 4),
    cholesterol_mg: 300,
    water_ml: roundToStep(35 * weightKg, 250),
  };
}
