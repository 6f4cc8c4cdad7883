import { z } from 'zod';

import { instantSchema, localDateSchema, type LocalDate } from '@/domain/dates/localDate';

export const SYNC_LIMITS = {
  rowsPerPush: 200,
  rowsPerPage: 500,
  bodyBytes: 1024 * 1024,
  clockLeadMs: 5 * 60 * 1000,
};

/** Any text without control characters, such as a date, a UUID or the name of an ingredient. */
export const rowIdSchema = z
  .string()
  .min(1)
  .max(300)
  .regex(/^[^\0-\x1f]*$/, 'Must not hold control characters');

/** A row as it travels. Its kind and data are left open, so that an older app can carry rows that it can't read. */
export const syncRowSchema = z.object({
  kind: z.string().regex(/^[a-z_]{1,40}$/),
  id: rowIdSchema,
  updated_at: instantSchema,
  revision: z.int32().min(0).default(0),
  device_id: z.string().regex(/^[\w-]{1,40}$/),
  /** Null for a deleted row. */
  data: z.record(z.string(), z.unknown()).nullable(),
  /** The date that a deleted row had, which files its tombstone under the same month. */
  deleted_from: localDateSchema.optional(),
});
export type SyncRow = z.infer<typeof syncRowSchema>;

export const REJECTIONS = ['invalid', 'unknown_kind', 'clock_ahead'] as const;
export type Rejection = (typeof REJECTIONS)[number];

export const rowResultSchema = z.object({
  status: z.enum(['applied', 'stale', 'rejected']),
  /** One of `REJECTIONS`, or a reason that a later server adds. */
  reason: z.string().optional(),
  message: z.string().optional(),
  /** The server's version, where it has one and the row was not applied. */
  current: syncRowSchema.optional(),
});
export type RowResult = z.infer<typeof rowResultSchema>;

export const syncRequestSchema = z.object({
  /** From the last reply; null on a device that has none. */
  cursor: z.string().max(200).nullable().default(null),
  /** Checked one by one, so that a bad row doesn't stop the others. */
  rows: z.array(z.unknown()).max(SYNC_LIMITS.rowsPerPush).default([]),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncReplySchema = z.object({
  /** One for each row sent, in the same order. */
  results: z.array(rowResultSchema),
  rows: z.array(syncRowSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor was not one of this database's, as after a restore: the pull began again, and all rows are wanted. */
  restarted: z.boolean(),
  server_time: instantSchema,
  /** Devices need not keep rows dated before this day, and a first pull leaves them out. */
  keep_from: localDateSchema,
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const logPageSchema = z.object({
  rows: z.array(syncRowSchema),
  /** Pass it as `after` for the next page; null on the last. */
  next: z.int().nullable(),
});
export type LogPage = z.infer<typeof logPageSchema>;

const DATE_SHAPE = /^\d{4}-\d\d-\d\d$/;

export function dateOfRow({ data, deleted_from }: Pick<SyncRow, 'data' | 'deleted_from'>): LocalDate | undefined {
  const date = data ? data.date : deleted_from;
  return typeof date === 'string' && DATE_SHAPE.test(date) ? date : undefined;
}
