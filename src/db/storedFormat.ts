import { z } from 'zod';

import { localDateSchema } from '@/domain/dates/localDate';
import { monthOf, type Month } from '@/domain/sync/retention';
import { dateOfRow, type SyncRow } from '@/domain/sync/syncProtocol';

/** The part of AsyncStorage that we use. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

const FORMAT = 1;
export const UNDATED = 'undated';

export type LocalRow = SyncRow & {
  /** The queue: a row carries this mark until the server has it. */
  unsent?: true;
  /** Set on an unsent row that the server refused. `current` is what discarding it brings back. */
  rejected?: { reason: string; current?: SyncRow };
};

// Checked by hand, since a month holds thousands of rows and Today needs one day's. Each row's data goes through its
// kind's schema when it is first shown.
function isLocalRow(stored: unknown): stored is LocalRow {
  const { kind, id, updated_at, revision, device_id, data, rejected } = (stored ?? {}) as Partial<LocalRow>;
  return (
    typeof kind === 'string' &&
    typeof id === 'string' &&
    typeof updated_at === 'number' &&
    typeof revision === 'number' &&
    typeof device_id === 'string' &&
    typeof data === 'object' &&
    (rejected?.current === undefined || isLocalRow(rejected.current))
  );
}

const shelfSchema = z.object({ format: z.literal(FORMAT), rows: z.custom<unknown[]>(Array.isArray) });

const progressSchema = z.object({
  cursor: z.string().nullable(),
  /** A pull has reached its end at least once on this device. */
  caught_up: z.boolean(),
  /** The server's clock minus this device's. */
  clock_offset: z.int(),
  keep_from: localDateSchema.nullable(),
});
export type SyncProgress = z.infer<typeof progressSchema>;
export const NO_PROGRESS: SyncProgress = { cursor: null, caught_up: false, clock_offset: 0, keep_from: null };

export function userPrefix(userId: string): string {
  return `user:${userId}:`;
}

export function userOfKey(key: string): string | undefined {
  return /^user:([^:]+):/.exec(key)?.[1];
}

// The names below follow the user's prefix.
export const PROGRESS_NAME = 'sync';
export const SET_ASIDE_PREFIX = 'unreadable:';
export const VALUE_PREFIX = 'value:';
export const KEPT_VALUE_PREFIX = 'kept:';

/** A shelf is one stored entry: the rows of one kind and month. */
export type ShelfPlace = { kind: string; month: Month };

export function placeOfRow(row: SyncRow): ShelfPlace {
  const date = dateOfRow(row);
  return { kind: row.kind, month: date ? monthOf(date) : UNDATED };
}

export function shelfName({ kind, month }: ShelfPlace): string {
  return `rows:${kind}:${month}`;
}

export function placeOfName(name: string): ShelfPlace | undefined {
  const [area, kind, month] = name.split(':');
  return area === 'rows' ? { kind, month } : undefined;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null for no rows, which removes the entry. */
export function encodeShelf(rows: readonly LocalRow[]): string | null {
  return rows.length === 0 ? null : JSON.stringify({ format: FORMAT, rows });
}

/** Gives the rows that can be read, and whether that was all of them. */
export function decodeShelf(text: string | null): { rows: LocalRow[]; whole: boolean } {
  if (text === null) return { rows: [], whole: true };
  const stored = shelfSchema.safeParse(parseJson(text)).data?.rows;
  const rows = (stored ?? []).filter(isLocalRow);
  return { rows, whole: rows.length === stored?.length };
}

// These two look into a shelf without parsing it. They may say yes wrongly, which costs a parse, but never no.
// They leave out the opening quote: a search for so common a character is slow.
export function mayHoldUnsent(text: string): boolean {
  return text.includes('unsent"');
}

export function mayHoldId(text: string, id: string): boolean {
  return text.includes(`id":${JSON.stringify(id)}`);
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

const valueSchema = z.object({ format: z.literal(FORMAT), value: z.unknown().optional() });

export function decodeValue<Value>(text: string, schema: z.ZodType<Value>): { value: Value } | undefined {
  const stored = valueSchema.safeParse(parseJson(text)).data;
  const parsed = stored && schema.safeParse(stored.value);
  return parsed?.success ? { value: parsed.data } : undefined;
}

/** Progress that can't be read is only lost time: the next sync starts over. */
export function decodeProgress(text: string | undefined): SyncProgress {
  return (text !== undefined && decodeValue(text, progressSchema)?.value) || NO_PROGRESS;
}

export function withoutMarks({ unsent: _unsent, rejected: _rejected, ...row }: LocalRow): SyncRow {
  return row;
}
