import { EMERGENCY_GUIDANCE } from '@/domain/help/urgent';

import type { Outgoing, OutgoingMessage } from './outgoing';
import type { Message, Side, Thread, ThreadStatus } from './thread';
import { newestFirst } from './threadCopies';

/** After this long, an answered thread is over: a new question deserves a new thread, and so an automatic answer. */
const STILL_TALKING_MS = 2 * 24 * 60 * 60 * 1000;

export type Delivery = 'sending' | 'sent' | 'seen' | 'refused';

/** A message as the chat shows it, whether the server has it yet or not. */
export interface ChatLine extends Omit<Message, 'seq'> {
  /** Only on the reader's own side. */
  delivery?: Delivery;
  unsent?: OutgoingMessage;
}

const OTHER_SIDE: Record<Side, Side> = { member: 'agent', agent: 'member' };

function linesOfUnsent(unsent: OutgoingMessage, side: Side, urgentTexts: readonly string[]): ChatLine[] {
  const { id, text, written_at, refusal } = unsent;
  const blank = { attachment_url: null, topic: null, nearest: [], at: written_at };
  const line: ChatLine = {
    ...blank,
    id,
    text,
    unsent,
    sender: side,
    delivery: refusal === null ? 'sending' : 'refused',
  };
  if (!urgentTexts.includes(text)) return [line];
  return [line, { ...blank, id: `${id}-guidance`, sender: 'auto', topic: 'urgent', text: EMERGENCY_GUIDANCE }];
}

/**
 * Oldest first: what the server has, in its order, then what waits in `queued`, which is this thread's part of the outbox.
 * An unsent message with one of `urgentTexts` is followed by the guidance that the server would give.
 */
export function chatLines(
  thread: Thread | undefined,
  queued: readonly Outgoing[],
  side: Side,
  urgentTexts: readonly string[] = [],
): ChatLine[] {
  const messages = thread?.messages ?? [];
  const seenUpTo = thread?.[`${OTHER_SIDE[side]}_seen_seq`] ?? 0;
  const lines = messages.map((message): ChatLine => {
    return message.sender === side ? { ...message, delivery: message.seq <= seenUpTo ? 'seen' : 'sent' } : message;
  });
  for (const entry of queued)
    if (entry.kind === 'message' && !messages.some(({ id }) => id === entry.id))
      lines.push(...linesOfUnsent(entry, side, urgentTexts));
  // A message written offline, or by a slow clock, must not date itself before the one above it.
  let latest = 0;
  return lines.map((line) => ({ ...line, at: (latest = Math.max(latest, line.at)) }));
}

/** The status that the member's thread will have once its queue is sent. Undefined before the first message. */
export function expectedStatus(thread: Thread | undefined, queued: readonly Outgoing[]): ThreadStatus | undefined {
  return queued.reduce((status, entry) => {
    if (entry.kind === 'solved') return 'closed';
    return entry.kind === 'message' && entry.refusal === null ? 'open' : status;
  }, thread?.status);
}

/** Any message may be an emergency that was missed. So while no person has replied, the chat ends by saying whom to call. */
export function lacksEmergencyAdvice(lines: readonly ChatLine[], status: ThreadStatus | undefined): boolean {
  const last = lines.at(-1);
  if (last?.sender === 'auto' && last.text.includes('911')) return false;
  return status === 'open' || last?.delivery === 'refused';
}

/** The other side's messages that are on this device and not yet marked as seen, here or on the server. */
export function unseenMessages(thread: Thread, outbox: readonly Outgoing[], side: Side): Message[] {
  const marks = outbox.map((entry) => (entry.kind === 'seen' && entry.thread_id === thread.id ? entry.seq : 0));
  const seenUpTo = Math.max(thread[`${side}_seen_seq`], ...marks);
  return thread.messages.filter(({ sender, seq }) => sender === OTHER_SIDE[side] && seq > seenUpTo);
}

/** The server's count, less the replies read here that it has not heard of yet. */
export function unreadReplies(thread: Thread, outbox: readonly Outgoing[]): number {
  if (thread.unread === 0) return 0;
  const readHere = unseenMessages(thread, [], 'member').length - unseenMessages(thread, outbox, 'member').length;
  return Math.max(0, thread.unread - readHere);
}

/** Where Help opens: at an unread reply, an unsent message or the talk in progress. Undefined means a new thread. */
export function threadToResume(
  threads: readonly Thread[],
  outbox: readonly Outgoing[],
  now: number,
): string | undefined {
  const newest = newestFirst(threads);
  const inProgress = (thread: Thread): boolean => {
    const status = expectedStatus(
      thread,
      outbox.filter(({ thread_id }) => thread_id === thread.id),
    );
    return status === 'open' || (status === 'answered' && now - thread.updated_at < STILL_TALKING_MS);
  };
  return (
    newest.find((thread) => unreadReplies(thread, outbox) > 0)?.id ??
    outbox.filter(({ kind }) => kind === 'message').at(-1)?.thread_id ??
    newest.slice(0, 1).find(inProgress)?.id
  );
}
