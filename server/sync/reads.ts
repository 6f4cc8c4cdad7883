import { and, asc, between, eq, gt, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/dates/localDate';
import { SYNC_LIMITS, type LogPage, type SyncRow } from '@/domain/sync/syncProtocol';

import type { Database } from '../db/connection';
import { toSyncRow } from './statements';
import { memberRows } from './tables';

export type RowKey = Pick<SyncRow, 'kind' | 'id'>;

export function keyText({ kind, id }: RowKey): string {
  return `${kind}:${id}`;
}

/** Tombstones included, by `keyText`. */
export async function findRows(db: Database, userId: string, keys: readonly RowKey[]): Promise<Map<string, SyncRow>> {
  if (keys.length === 0) return new Map();
  const wanted = JSON.stringify(keys.map(({ kind, id }) => ({ kind, id })));
  const rows = await db
    .select()
    .from(memberRows)
    .where(
      sql`(${memberRows.user_id}, ${memberRows.kind}, ${memberRows.id}) in (
        select ${userId}::uuid, kind, id from jsonb_to_recordset(${wanted}::text::jsonb) as wanted (kind text, id text))`,
    );
  return new Map(rows.map((row) => [keyText(row), toSyncRow(row)]));
}

type LogRange = { kind: string; from: LocalDate; to: LocalDate; after: number };

export async function readLogPage(db: Database, userId: string, range: LogRange): Promise<LogPage> {
  const rows = await db
    .select()
    .from(memberRows)
    .where(
      and(
        eq(memberRows.user_id, userId),
        eq(memberRows.kind, range.kind),
        between(memberRows.date, range.from, range.to),
        gt(memberRows.seq, range.after),
      ),
    )
    .orderBy(asc(memberRows.seq))
    .limit(SYNC_LIMITS.rowsPerPage);
  const full = rows.length === SYNC_LIMITS.rowsPerPage;
  return { rows: rows.map(toSyncRow), next: full ? rows[rows.length - 1].seq : null };
}
