import { z } from 'zod';

import { instantSchema, localDateSchema, weekdaySchema } from '@/domain/dates/localDate';
import { catalogIdSchema } from '@/domain/recipes/recipe';

import { exerciseAmountSchema, focusSchema } from './exercise';

export const SETS_A_DAY = 100;

export const workoutPreferencesSchema = z.object({
  days_per_week: z.int().min(1).max(7),
  minutes: z.int().min(5).max(120),
  focus: z.array(focusSchema).min(1).max(5),
  gentle_only: z.boolean(),
});
export type WorkoutPreferences = z.infer<typeof workoutPreferencesSchema>;

const workoutPlanSchema = workoutPreferencesSchema.extend({
  schedule: z.array(exerciseAmountSchema.extend({ weekday: weekdaySchema })).max(7 * SETS_A_DAY),
});
export type WorkoutPlan = z.infer<typeof workoutPlanSchema>;

const workoutLogSchema = z.object({
  date: localDateSchema,
  at: instantSchema,
  title: z.string().max(200).optional(),
  minutes: z.int().min(0).max(1440),
  kcal: z.int().min(0).max(20_000),
  items: z.array(exerciseAmountSchema).max(900),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;

/** The row's id is the challenge's. */
const enrollmentSchema = z.object({
  challenge_id: catalogIdSchema,
  /** Rises each time the challenge is joined, so that the days of an earlier go don't count. */
  attempt: z.int().min(1),
  started: localDateSchema,
  status: z.enum(['active', 'done', 'left']),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const challengeDayKeySchema = enrollmentSchema
  .pick({ challenge_id: true, attempt: true })
  .extend({ day: z.int().min(1).max(90) });
export type ChallengeDayKey = z.infer<typeof challengeDayKeySchema>;

/** A row for each completed day, so that days done on two devices both survive. A `date` would age off the device. */
const completedDaySchema = challengeDayKeySchema.extend({ done_on: localDateSchema });
export type CompletedDay = z.infer<typeof completedDaySchema>;

export const workoutRowSchemas = {
  workout_plan: workoutPlanSchema,
  workout_log: workoutLogSchema,
  challenge_enrollment: enrollmentSchema,
  challenge_day: completedDaySchema,
};
