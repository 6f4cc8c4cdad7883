import { and, eq, gt } from 'drizzle-orm';

import type { Account } from '@/domain/accounts/account';
import { afterReopening } from '@/domain/support/threadRules';

import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { Refused } from '../http/refusals';
import { mailAgentsOfUrgency } from './notices';
import { supportMessages, type ThreadRow } from './tables';
import { changeThread, lockThread, sideOf } from './threads';

function countAfter(tx: Database, thread: ThreadRow, sender: 'member' | 'agent', seq: number): Promise<number> {
  const { thread_id } = supportMessages;
  return tx.$count(
    supportMessages,
    and(eq(thread_id, thread.id), eq(supportMessages.sender, sender), gt(supportMessages.seq, seq)),
  );
}

async function refuseIfUnread(tx: Database, thread: ThreadRow, readUpTo: number | undefined): Promise<void> {
  if (readUpTo !== undefined && (await countAfter(tx, thread, 'member', readUpTo)) > 0)
    throw new Refused(409, 'new_message', 'The member has just written again. Read their message first.');
}

/** A mark only moves forward, and never past the last message. */
export function markSeen({ db }: ServerContext, account: Account, threadId: string, upTo: number): Promise<ThreadRow> {
  return db.transaction(async (tx) => {
    const thread = await lockThread(tx, account, threadId);
    const side = sideOf(account);
    const seq = Math.min(upTo, thread.last_seq);
    if (seq <= thread[`${side}_seen_seq`]) return thread;
    if (side === 'agent') return changeThread(tx, thread, { agent_seen_seq: seq });
    const unread = await countAfter(tx, thread, 'agent', seq);
    return changeThread(tx, thread, {
      member_seen_seq: seq,
      unread,
      mail_member_at: unread > 0 ? thread.mail_member_at : null,
    });
  });
}

/** With `readUpTo`, it refuses to close over a member's message that arrived after that one. */
export function closeThread(
  { db, now }: ServerContext,
  account: Account,
  threadId: string,
  readUpTo?: number,
): Promise<ThreadRow> {
  return db.transaction(async (tx) => {
    const thread = await lockThread(tx, account, threadId);
    if (thread.status === 'closed') return thread;
    await refuseIfUnread(tx, thread, readUpTo);
    return changeThread(tx, thread, { status: 'closed', mail_agents_at: null, updated_at: now() });
  });
}

export function reopenThread({ db, now }: ServerContext, agent: Account, threadId: string): Promise<ThreadRow> {
  return db.transaction(async (tx) => {
    const thread = await lockThread(tx, agent, threadId);
    if (thread.status !== 'closed') return thread;
    return changeThread(tx, thread, { ...afterReopening(thread), updated_at: now() });
  });
}

/** An agent's judgment, over the automatic check's. The mark stays on over a message that came after `readUpTo`. */
export function markUrgent(
  context: ServerContext,
  agent: Account,
  threadId: string,
  urgent: boolean,
  readUpTo?: number,
): Promise<ThreadRow> {
  return context.db.transaction(async (tx) => {
    const thread = await lockThread(tx, agent, threadId);
    if (thread.urgent === urgent) return thread;
    if (!urgent) {
      await refuseIfUnread(tx, thread, readUpTo);
      return changeThread(tx, thread, { urgent });
    }
    if (thread.status === 'closed') throw new Refused(409, 'conflict', 'This conversation is closed. Reopen it first.');
    if (thread.status === 'open') await mailAgentsOfUrgency(context, tx, agent.id);
    return changeThread(tx, thread, { urgent, mail_agents_at: null });
  });
}
