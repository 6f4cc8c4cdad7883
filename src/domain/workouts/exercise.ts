import { z } from 'zod';

import { catalogIdSchema } from '@/domain/recipes/recipe';

export const FOCUS_AREAS = ['full', 'legs', 'core', 'upper', 'cardio'] as const;
export const focusSchema = z.enum(FOCUS_AREAS);
export type Focus = z.infer<typeof focusSchema>;

const amountSchema = z.int().min(1).max(3600);

export const exerciseSchema = z.object({
  id: catalogIdSchema,
  name: z.string().min(1).max(120),
  focus: focusSchema,
  unit: z.enum(['reps', 'seconds']),
  default_amount: amountSchema,
  description: z.string().min(1).max(2000),
  /** Seated or otherwise easy on the joints and on balance. */
  gentle: z.boolean(),
  image_url: z.string().max(500).nullable(),
  published: z.boolean(),
  /** Deleted by staff: never offered again, but plans and logs that hold it still open. */
  archived: z.boolean(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const exerciseAmountSchema = z.object({ exercise_id: catalogIdSchema, amount: amountSchema });
export type ExerciseAmount = z.infer<typeof exerciseAmountSchema>;

export const challengeSchema = z.object({
  id: catalogIdSchema,
  title: z.string().min(1).max(120),
  days: z.int().min(1).max(90),
  /** Days count from 1. A day with no task is a rest day. */
  tasks: z.array(exerciseAmountSchema.extend({ day: z.int().min(1).max(90) })).max(900),
  published: z.boolean(),
  archived: z.boolean(),
});
export type Challenge = z.infer<typeof challengeSchema>;
