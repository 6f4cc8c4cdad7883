import { z } from 'zod';

import { instantSchema, localDateSchema } from '@/domain/dates/localDate';
import { DIET_FLAGS } from '@/domain/recipes/tags';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const ACTIVITIES = ['sedentary', 'light', 'moderate', 'active'] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const WEIGHT_KG = { min: 30, max: 300 };
export const HEIGHT_CM = { min: 100, max: 250 };
export const AGE_YEARS = { min: 16, max: 100 };
export const TYPED_DISLIKES = { most: 100, longest: 60 };

export const weightKgSchema = z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max);

export const profileSchema = z.object({
  sex: z.enum(SEXES),
  birth_date: localDateSchema,
  height_cm: z.number().min(HEIGHT_CM.min).max(HEIGHT_CM.max),
  weight_start_kg: weightKgSchema,
  goal_kg: weightKgSchema,
  activity: z.enum(ACTIVITIES),
  units: z.enum(UNITS),
  disliked_tags: z.array(z.string().max(40)).max(100),
  /** Dislikes in the member's own words, one food each. */
  disliked_foods: z.array(z.string().min(1).max(TYPED_DISLIKES.longest)).max(TYPED_DISLIKES.most).default([]),
  diet_flags: z.array(z.enum(DIET_FLAGS)).max(DIET_FLAGS.length),
  health_sync: z.boolean(),
  created_at: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
