import { z } from 'zod';

import { instantSchema, localDateSchema, type LocalDate } from '@/domain/dates/localDate';

export const HEALTH_KINDS = ['steps', 'heart_rate', 'active_kcal'] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

/** The `read_by` of the demo's fixed samples. */
export const SAMPLE_READER = 'sample';

/** A day's total, or its latest heart rate. The row's id is `source_id`, so a later reading replaces it. */
export const healthSampleSchema = z.object({
  date: localDateSchema,
  kind: z.enum(HEALTH_KINDS),
  value: z.number().min(0).max(1_000_000),
  start: instantSchema,
  end: instantSchema,
  source_id: z.string().max(80),
  /** Tells one of the member's phones from another. */
  read_by: z.string().max(40).optional(),
});
export type HealthSample = z.infer<typeof healthSampleSchema>;

/** What a health store reports. */
export type HealthReading = Omit<HealthSample, 'source_id' | 'read_by'>;

export function sampleIdOf(kind: HealthKind, date: LocalDate): string {
  return `${kind}:${date}`;
}
