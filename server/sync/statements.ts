import { eq, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/dates/localDate';
import { KINDS_KEPT_WHOLE } from '@/domain/sync/retention';
import type { SyncRow } from '@/domain/sync/syncProtocol';

import { preparedOnce } from '../db/preparedOnce';
import { serverState } from '../db/tables';
import { STORAGE_LIMITS } from '../limits/storageLimits';
import { rowCounters, type memberRows } from './tables';

export type StoredRow = typeof memberRows.$inferSelect;

export function toSyncRow({ kind, id, data, date, updated_at, revision, device_id }: StoredRow): SyncRow {
  return { kind, id, data, updated_at, revision, device_id, ...(!data && date && { deleted_from: date }) };
}

type Prepared<Values, Result> = { execute(values: Values): Promise<Result[]> };

const value = sql.placeholder;

type Upsert = Prepared<
  /** `rows` is a JSON array of distinct rows, whose `place` counts from 1. */
  { user: string; count: number; rows: string },
  { before: number; isFull: boolean; appliedPlaces: number[] }
>;

/**
 * One statement, and so one transaction: it takes the user's counter, which locks it, and then writes each row that is
 * later than the stored one. The comparison is `compareVersions`. A full account can only delete rows that it has.
 */
export const upsertRows = preparedOnce((db): Upsert => {
  const counter = db.$with('counter', {}).as(sql`
    insert into row_counters (user_id, seq) values (${value('user')}, ${value('count')})
    on conflict (user_id) do update set seq = row_counters.seq + excluded.seq
    returning user_id, seq - ${value('count')} as before, bytes >= ${STORAGE_LIMITS.rowMegabytes * 1e6} as is_full`);
  const written = db.$with('written', {}).as(sql`
    insert into member_rows as old (user_id, kind, id, date, data, updated_at, revision, device_id, seq)
    select user_id, kind, id, date, data, updated_at, revision, device_id, before + place
    from counter, jsonb_to_recordset(${value('rows')}::text::jsonb) as sent (
      place int, kind text, id text, date text, data jsonb, updated_at bigint, revision int, device_id text)
    where not is_full or (data is null and exists (
      select from member_rows held where (held.user_id, held.kind, held.id) = (counter.user_id, sent.kind, sent.id)))
    on conflict (user_id, kind, id) do update
    set date = coalesce(excluded.date, old.date), data = excluded.data, seq = excluded.seq,
      updated_at = excluded.updated_at, revision = excluded.revision, device_id = excluded.device_id
    where (excluded.updated_at, excluded.revision, excluded.device_id collate "C")
      > (old.updated_at, old.revision, old.device_id)
    returning seq`);
  return db
    .with(counter, written)
    .select({
      before: sql`before`.mapWith(Number),
      isFull: sql<boolean>`is_full`,
      appliedPlaces: sql<number[]>`(select coalesce(json_agg(seq - before), '[]') from written)`,
    })
    .from(sql`counter`)
    .prepare('upsert_member_rows');
});

type Page = Prepared<
  {
    user: string;
    after: number;
    /** The caller's own write, which it needs no copy of. */
    ownFirst: number;
    ownLast: number;
    /** Up to this sequence number, rows dated before `keepFrom` are left out. */
    recentOnlyUpTo: number;
    keepFrom: LocalDate;
    limit: number;
  },
  { epoch: string; head: number | null; rows: StoredRow[] }
>;

/** The counter and the rows come from one snapshot, so no row at or under `head` can still appear. */
export const pageOfChanges = preparedOnce((db): Page =>
  db
    .select({
      epoch: serverState.epoch,
      head: rowCounters.seq,
      rows: sql<StoredRow[]>`(
          select coalesce(json_agg(page order by page.seq), '[]') from (
            select * from member_rows m
            where m.user_id = ${value('user')} and m.seq > ${value('after')}
              and m.seq not between ${value('ownFirst')} and ${value('ownLast')}
              and (m.seq > ${value('recentOnlyUpTo')} or m.date is null or m.date >= ${value('keepFrom')}
                or m.kind in ${KINDS_KEPT_WHOLE})
            order by m.seq limit ${value('limit')}
          ) page)`,
    })
    .from(serverState)
    .leftJoin(rowCounters, eq(rowCounters.user_id, value('user')))
    .prepare('page_of_member_rows'),
);
