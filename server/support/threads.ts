import { and, asc, eq, getTableColumns, gt } from 'drizzle-orm';

import type { Account } from '@/domain/accounts/account';
import { type Message, type Side, type Thread, threadSchema } from '@/domain/support/thread';

import { users } from '../accounts/tables';
import type { Database } from '../db/connection';
import { notFound } from '../http/refusals';
import { publishLive } from '../live/liveBus';
import { supportMessages, supportThreads, type ThreadRow } from './tables';

export const THREAD_CHANGED = 'support-thread';

export interface ThreadChange {
  thread_id: string;
  member_id: string;
  /** The messages after this one are new. */
  after_seq: number;
}

export function sideOf(account: Account): Side {
  return account.role === 'agent' ? 'agent' : 'member';
}

function ifAllowed(thread: ThreadRow | undefined, account: Account): ThreadRow {
  if (!thread || (thread.member_id !== account.id && account.role !== 'agent')) throw notFound('This conversation');
  return thread;
}

export async function readThread(db: Database, id: string): Promise<ThreadRow | undefined> {
  const [thread] = await db.select().from(supportThreads).where(eq(supportThreads.id, id));
  return thread;
}

export async function findThread(db: Database, account: Account, id: string): Promise<ThreadRow> {
  return ifAllowed(await readThread(db, id), account);
}

/** Every change takes this lock first, so a thread's messages are numbered in the order in which they commit. */
export async function lockThread(tx: Database, account: Account, id: string): Promise<ThreadRow> {
  const [thread] = await tx.select().from(supportThreads).where(eq(supportThreads.id, id)).for('update');
  return ifAllowed(thread, account);
}

/** Saves a locked thread's changes, and tells every copy of the server once they commit. */
export async function changeThread(tx: Database, thread: ThreadRow, changes: Partial<ThreadRow>): Promise<ThreadRow> {
  const saved = { ...changes, version: thread.version + 1 };
  await tx.update(supportThreads).set(saved).where(eq(supportThreads.id, thread.id));
  const change: ThreadChange = { thread_id: thread.id, member_id: thread.member_id, after_seq: thread.last_seq };
  await publishLive(tx, THREAD_CHANGED, change);
  return { ...thread, ...saved };
}

export function readMessages(db: Database, threadId: string, afterSeq: number): Promise<Message[]> {
  return db
    .select({ ...getTableColumns(supportMessages), author: users.email })
    .from(supportMessages)
    .leftJoin(users, eq(users.id, supportMessages.agent_id))
    .where(and(eq(supportMessages.thread_id, threadId), gt(supportMessages.seq, afterSeq)))
    .orderBy(asc(supportMessages.seq));
}

/** What one side may be told. The schema drops the columns that are the server's own. */
export function threadFor(side: Side, thread: ThreadRow, messages: Message[]): Thread {
  const shown = side === 'agent' ? messages : messages.map((message) => ({ ...message, author: undefined }));
  return threadSchema.parse({ ...thread, messages: shown });
}
