import { and, asc, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { INBOX_PAGE_SIZE, type InboxList, type InboxPage } from '@/domain/support/inbox';
import type { ThreadList } from '@/domain/support/thread';

import { users } from '../accounts/tables';
import type { Database } from '../db/connection';
import { supportMessages, supportThreads, type ThreadRow } from './tables';

const MEMBER_PAGE_SIZE = 50;
const THREADS_READ_THROUGH = 8 * INBOX_PAGE_SIZE;

/** The sort time and id of the previous page's last thread. A page then costs the same however deep it is. */
export const cursorSchema = z.string().regex(/^\d{1,14}_[0-9a-f-]{36}$/, 'Pass the `next` of the page before.');

type Order = 'longestWaiting' | 'newest';

// Written out, not as parameters, so that the planner can match them to the partial indexes.
const IN_LIST: Record<InboxList, SQL> = {
  open: sql`${supportThreads.status} = 'open'`,
  urgent: sql`${supportThreads.status} = 'open' and ${supportThreads.urgent}`,
  answered: sql`${supportThreads.status} = 'answered'`,
  closed: sql`${supportThreads.status} = 'closed'`,
};

async function readPage(
  db: Database,
  filter: SQL,
  order: Order,
  size: number,
  cursor: string | undefined,
): Promise<{ threads: (ThreadRow & { member_email: string })[]; next: string | null }> {
  const { id, member_id } = supportThreads;
  const [field, direction, beyond] =
    order === 'newest' ? (['updated_at', desc, sql`<`] as const) : (['waiting_since', asc, sql`>`] as const);
  const time = supportThreads[field];
  const [lastTime, lastId] = cursor?.split('_') ?? [];
  const afterCursor = cursor
    ? sql`(${time}, ${id}) ${beyond} (${sql.param(Number(lastTime), time)}, ${lastId})`
    : undefined;
  const rows = await db
    .select({ ...getTableColumns(supportThreads), member_email: users.email })
    .from(supportThreads)
    .innerJoin(users, eq(users.id, member_id))
    .where(and(filter, afterCursor))
    .orderBy(direction(time), direction(id))
    .limit(size + 1);
  const last = rows[size - 1];
  return { threads: rows.slice(0, size), next: rows.length > size ? `${last[field]}_${last.id}` : null };
}

export function listMemberThreads(db: Database, memberId: string, cursor?: string): Promise<ThreadList> {
  return readPage(db, eq(supportThreads.member_id, memberId), 'newest', MEMBER_PAGE_SIZE, cursor);
}

/** The last word may still be being typed, so it matches as a prefix. */
function wordsOf(search: string): SQL {
  return sql`(nullif(plainto_tsquery('english', ${search})::text, '') || ':*')::tsquery`;
}

/** Threads with part of `search` in the member's address, or with a person's message that holds all of its words. */
function matching(search: string): SQL {
  return sql`${supportThreads.id} in (
    select thread_id from ${supportMessages} where sender <> 'auto' and to_tsvector('english', "text") @@ ${wordsOf(search)}
    union all
    select t.id from ${supportThreads} t join ${users} u on u.id = t.member_id where strpos(u.email, ${search.toLowerCase()}) > 0
  )`;
}

/** As `matching`, among the next few threads only. `is true` keeps the planner off the index of words. */
function matchingNearby(search: string, cursor: string | undefined): SQL {
  const { id, updated_at } = supportThreads;
  const fromCursor = cursor ? sql`where updated_at <= ${sql.param(Number(cursor.split('_')[0]), updated_at)}` : sql``;
  return sql`${updated_at} >= (
    select min(updated_at) from (
      select updated_at from ${supportThreads} ${fromCursor} order by updated_at desc limit ${THREADS_READ_THROUGH}) nearby
  ) and (strpos(${users.email}, ${search.toLowerCase()}) > 0 or (
    select true from ${supportMessages}
    where thread_id = ${id} and sender <> 'auto' and (to_tsvector('english', "text") @@ (select ${wordsOf(search)})) is true
    limit 1
  ))`;
}

/** The index must gather every match before it can sort. A common word fills a page sooner from the newest threads. */
async function searchPage(db: Database, search: string, cursor: string | undefined): ReturnType<typeof readPage> {
  const nearby = await readPage(db, matchingNearby(search, cursor), 'newest', INBOX_PAGE_SIZE, cursor);
  return nearby.next ? nearby : readPage(db, matching(search), 'newest', INBOX_PAGE_SIZE, cursor);
}

export interface InboxQuery {
  list: InboxList;
  /** Searches every list, newest first. */
  search?: string;
  cursor?: string;
}

export async function listInbox(db: Database, { list, search, cursor }: InboxQuery): Promise<InboxPage> {
  const order = list === 'open' || list === 'urgent' ? 'longestWaiting' : 'newest';
  const [page, open, urgent] = await Promise.all([
    search ? searchPage(db, search, cursor) : readPage(db, IN_LIST[list], order, INBOX_PAGE_SIZE, cursor),
    db.$count(supportThreads, IN_LIST.open),
    db.$count(supportThreads, IN_LIST.urgent),
  ]);
  return { ...page, counts: { open, urgent } };
}
