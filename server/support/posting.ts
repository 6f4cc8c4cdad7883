import { randomUUID } from 'node:crypto';

import { and, desc, eq, sum } from 'drizzle-orm';

import type { Account } from '@/domain/accounts/account';
import { excerptOf } from '@/domain/support/messageText';
import { MOST_MESSAGES_IN_THREAD, type NewMessage } from '@/domain/support/thread';
import { afterAgentReplies, afterMemberWrites, shouldAnswerAutomatically } from '@/domain/support/threadRules';

import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { firstAnswer } from '../help/firstAnswer';
import { Refused } from '../http/refusals';
import { ACCOUNT_FULL, STORAGE_LIMITS } from '../limits/storageLimits';
import { keepPhotoOfMember } from '../media/addresses';
import { LONG_WAIT_MS, mailAgentsOfUrgency, UNREAD_REPLY_MS } from './notices';
import { supportMessages, supportThreads, type ThreadRow } from './tables';
import { changeThread, lockThread, sideOf } from './threads';

interface Posting {
  tx: Database;
  thread: ThreadRow;
  message: NewMessage;
  at: number;
}

async function refuseIfUnfit({ tx, thread, message: { text, attachment_url } }: Posting): Promise<void> {
  if (!text && !attachment_url) throw new Refused(400, 'invalid', 'Write a message or add a photo.');
  if (thread.last_seq >= MOST_MESSAGES_IN_THREAD)
    throw new Refused(409, 'thread_full', 'This conversation is full. Please start a new one.');
  if (attachment_url && !(await keepPhotoOfMember(tx, attachment_url, thread.member_id)))
    throw new Refused(400, 'invalid', 'This photo was not found. Please add it again.');
}

/** Agents can still answer a member who has run out of room. */
async function refuseIfAccountFull({ tx, thread }: Posting): Promise<void> {
  const { messages } = STORAGE_LIMITS;
  const [{ held }] = await tx
    .select({ held: sum(supportThreads.last_seq) })
    .from(supportThreads)
    .where(eq(supportThreads.member_id, thread.member_id));
  if (Number(held) < messages) return;
  throw new Refused(
    409,
    ACCOUNT_FULL,
    `Your account already holds ${messages.toLocaleString('en-US')} messages, the most that we can keep. This one was not sent.`,
  );
}

function rowOf({ thread, message, at }: Posting): Omit<typeof supportMessages.$inferInsert, 'sender'> {
  const { id, text, attachment_url } = message;
  return { id, text, attachment_url: attachment_url || null, at, thread_id: thread.id, seq: thread.last_seq + 1 };
}

async function lastAutomaticTopic(tx: Database, thread: ThreadRow): Promise<string | null | undefined> {
  if (thread.last_seq === 0) return undefined;
  const [answer] = await tx
    .select({ topic: supportMessages.topic })
    .from(supportMessages)
    .where(and(eq(supportMessages.thread_id, thread.id), eq(supportMessages.sender, 'auto')))
    .orderBy(desc(supportMessages.seq))
    .limit(1);
  return answer?.topic;
}

/** The question and its automatic answer commit together, so no reader ever has the answer alone. */
async function addQuestion(context: ServerContext, posting: Posting): Promise<Partial<ThreadRow>> {
  const { tx, thread, message, at } = posting;
  await refuseIfAccountFull(posting);
  const answer = firstAnswer(message.text);
  const question = rowOf(posting);
  const rows: (typeof supportMessages.$inferInsert)[] = [{ ...question, sender: 'member' }];
  const setting = { agentJoined: thread.agent_joined, previousTopic: await lastAutomaticTopic(tx, thread) };
  // "Hello?" after an emergency must not push the guidance off the member's screen, nor the emergency out of the inbox.
  const followsEmergency = thread.urgent && thread.status === 'open' && answer.topic !== 'urgent';
  if (shouldAnswerAutomatically(answer.topic, setting) && !(followsEmergency && answer.topic === null))
    rows.push({ ...answer, id: randomUUID(), thread_id: thread.id, seq: question.seq + 1, sender: 'auto', at });
  await tx.insert(supportMessages).values(rows);

  const wasWaiting = thread.status === 'open' && thread.waiting_since !== null;
  let mail_agents_at = wasWaiting ? thread.mail_agents_at : at + LONG_WAIT_MS;
  if (answer.topic === 'urgent' && !(wasWaiting && thread.urgent)) {
    await mailAgentsOfUrgency(context, tx);
    mail_agents_at = null;
  }
  return {
    ...afterMemberWrites(thread, answer.topic === 'urgent', at),
    ...(followsEmergency && { latest_text: thread.latest_text }),
    mail_agents_at,
    last_seq: thread.last_seq + rows.length,
    app_version: message.app_version || thread.app_version,
  };
}

async function addReply(agent: Account, posting: Posting): Promise<Partial<ThreadRow>> {
  const { tx, thread, at } = posting;
  const asked_at = thread.status === 'open' ? thread.waiting_since : null;
  await tx.insert(supportMessages).values({ ...rowOf(posting), sender: 'agent', agent_id: agent.id, asked_at });
  return {
    ...afterAgentReplies(thread),
    agent_joined: true,
    last_seq: thread.last_seq + 1,
    unread: thread.unread + 1,
    mail_agents_at: null,
    // Further replies share the first one's mail until the member has looked.
    mail_member_at: thread.unread === 0 ? at + UNREAD_REPLY_MS : thread.mail_member_at,
  };
}

async function addMessage(
  context: ServerContext,
  tx: Database,
  account: Account,
  threadId: string,
  message: NewMessage,
): Promise<ThreadRow> {
  const thread = await lockThread(tx, account, threadId);
  const sameId = and(eq(supportMessages.thread_id, thread.id), eq(supportMessages.id, message.id));
  if (thread.last_seq > 0 && (await tx.$count(supportMessages, sameId)) > 0) return thread;

  const posting = { tx, thread, message, at: context.now() };
  await refuseIfUnfit(posting);
  const changes = await (sideOf(account) === 'agent' ? addReply(account, posting) : addQuestion(context, posting));
  return changeThread(tx, thread, { latest_text: excerptOf(message.text), ...changes, updated_at: posting.at });
}

/** Posting a message again changes nothing. */
export function postMessage(
  context: ServerContext,
  account: Account,
  threadId: string,
  message: NewMessage,
): Promise<ThreadRow> {
  return context.db.transaction((tx) => addMessage(context, tx, account, threadId, message));
}

/** Where the member already has this thread, the message joins it. */
export function startThread(
  context: ServerContext,
  member: Account,
  threadId: string,
  message: NewMessage,
): Promise<ThreadRow> {
  return context.db.transaction(async (tx) => {
    await tx
      .insert(supportThreads)
      .values({ id: threadId, member_id: member.id, subject: excerptOf(message.text), updated_at: context.now() })
      .onConflictDoNothing();
    return addMessage(context, tx, member, threadId, message);
  });
}
