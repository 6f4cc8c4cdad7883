import { z } from 'zod';

import { instantSchema, localDateSchema } from '@/domain/dates/localDate';

export const HEALTH_KINDS = ['steps', 'heart_rate', 'active_kcal'] as const;

/** A day's total, or its latest heart rate. The row's id is `source_id`, so a later reading replaces it. */
export const healthSampleSchema = z.object({
  date: localDateSchema,
  kind: z.enum(HEALTH_KINDS),
  value: z.number().min(0).max(1_000_000),
  start: instantSchema,
  end: instantSchema,
  source_id: z.string().max(80),
});
export type HealthSample = z.infer<typeof healthSampleSchema>;
