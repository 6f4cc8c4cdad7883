import { z } from 'zod';

import { instantSchema, localDateSchema, weekdaySchema } from '@/domain/dates/localDate';
import { catalogIdSchema } from '@/domain/recipes/recipe';

import { exerciseAmountSchema, focusSchema } from './exercise';

export const workoutRowSchemas = {
  workout_plan: z.object({
    days_per_week: z.int().min(1).max(7),
    minutes: z.int().min(5).max(120),
    focus: z.array(focusSchema).min(1).max(5),
    schedule: z.array(exerciseAmountSchema.extend({ weekday: weekdaySchema })).max(700),
  }),
  workout_log: z.object({
    date: localDateSchema,
    at: instantSchema,
    minutes: z.int().min(0).max(1440),
    kcal: z.int().min(0).max(20_000),
    items: z.array(exerciseAmountSchema).max(200),
  }),
  challenge_enrollment: z.object({
    challenge_id: catalogIdSchema,
    started: localDateSchema,
    status: z.enum(['active', 'done', 'left']),
  }),
};
