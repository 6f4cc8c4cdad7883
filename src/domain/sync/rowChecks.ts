import type { z } from 'zod';

import { isRowKind, ROW_SCHEMAS, type RowKind } from './rowKinds';
import { syncRowSchema, type Rejection, type SyncRow } from './syncProtocol';

const SINGLE_ROW_KINDS: readonly RowKind[] = ['profile', 'targets', 'cook_less', 'week_start'];
const ID_FIELDS: Partial<Record<RowKind, string>> = {
  weight_log: 'date',
  plan_day: 'date',
  health_sample: 'source_id',
};

/** The id that a row must have where only one may exist, so that two devices write the same row. */
export function requiredId(kind: RowKind, data: Record<string, unknown>): string | undefined {
  if (SINGLE_ROW_KINDS.includes(kind)) return kind;
  const field = ID_FIELDS[kind];
  return field && String(data[field]);
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export function isStorable(value: unknown): boolean {
  if (typeof value === 'string') return !UNSTORABLE.test(value);
  return (
    typeof value !== 'object' ||
    value === null ||
    Object.entries(value).every(([key, part]) => isStorable(key) && isStorable(part))
  );
}

export type RowCheck = { row: SyncRow } | { reason: Rejection; message: string };

function invalid({ issues: [{ path, message }] }: z.ZodError): RowCheck {
  return { reason: 'invalid', message: `${path.join('.') || 'row'}: ${message}` };
}

/** Gives the row as the server stores it, without any field that its schema doesn't name, or why it can't be. */
export function checkRow(sent: unknown): RowCheck {
  const envelope = syncRowSchema.safeParse(sent);
  if (!envelope.success) return invalid(envelope.error);
  const { kind, id } = envelope.data;
  if (!isRowKind(kind)) return { reason: 'unknown_kind', message: `This server does not store ${kind} rows.` };

  const parsed = envelope.data.data && ROW_SCHEMAS[kind].safeParse(envelope.data.data);
  if (parsed?.error) return invalid(parsed.error);
  const data = parsed?.data ?? null;
  if (!isStorable([id, data]))
    return { reason: 'invalid', message: 'The row holds a character that cannot be stored.' };
  const wantedId = (data && requiredId(kind, data)) ?? id;
  if (id !== wantedId) return { reason: 'invalid', message: `id: Must be "${wantedId}"` };
  return { row: { ...envelope.data, data } };
}
