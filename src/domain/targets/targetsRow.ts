import { z } from 'zod';

import { ageOn, localDateSchema, type LocalDate } from '@/domain/dates/localDate';
import type { Profile } from '@/domain/profile/profile';

import { bodyFiguresSchema, targetsFor, targetsSchema, type BodyFigures } from './dailyTargets';

export const targetsRowSchema = targetsSchema.extend({
  /** The figures that the targets were computed from. */
  basis: bodyFiguresSchema,
  computed_on: localDateSchema,
  reason: z.enum(['first', 'weight', 'profile']),
  previous_kcal: z.int().nullable(),
});
export type TargetsRow = z.infer<typeof targetsRowSchema>;

const RECOMPUTE_AT_KG = 1;
// 80.1 - 79.1 is a hair under 1 in floating point.
const SLACK_KG = 1e-9;

export function bodyFiguresOf(
  {
    sex,
    birth_date,
    height_cm,
    goal_kg,
    activity,
  }: Pick<Profile, 'sex' | 'birth_date' | 'height_cm' | 'goal_kg' | 'activity'>,
  weightKg: number,
  today: LocalDate,
): BodyFigures {
  return { sex, age: ageOn(birth_date, today), height_cm, weight_kg: weightKg, goal_kg, activity };
}

function reasonToRecompute(stored: TargetsRow, profile: Profile, weightKg: number): TargetsRow['reason'] | undefined {
  const { basis } = stored;
  const edited =
    (['sex', 'height_cm', 'goal_kg', 'activity'] as const).some((field) => basis[field] !== profile[field]) ||
    basis.age !== ageOn(profile.birth_date, stored.computed_on);
  if (edited) return 'profile';
  return Math.abs(weightKg - basis.weight_kg) >= RECOMPUTE_AT_KG - SLACK_KG ? 'weight' : undefined;
}

/** Gives `stored` itself back while it still stands. */
export function reviewTargets(
  stored: TargetsRow | undefined,
  profile: Profile,
  weightKg: number,
  today: LocalDate,
): TargetsRow {
  const reason = stored ? reasonToRecompute(stored, profile, weightKg) : 'first';
  if (stored && !reason) return stored;
  const basis = bodyFiguresOf(profile, weightKg, today);
  return {
    ...targetsFor(basis),
    basis,
    computed_on: today,
    reason: reason ?? 'first',
    previous_kcal: stored?.kcal ?? null,
  };
}
