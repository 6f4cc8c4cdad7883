import type { Message, Sender, Thread } from '../thread';

export function exampleId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** A thread with one message from each of `senders`, whose texts are "member 1", "auto 2" and so on. */
export function exampleThread(senders: Sender[], fields: Partial<Thread> = {}): Thread {
  const messages = senders.map((sender, index): Message => ({
    id: exampleId(1000 + index),
    seq: index + 1,
    sender,
    text: `${sender} ${index + 1}`,
    attachment_url: null,
    topic: null,
    nearest: [],
    at: 1_800_000_000_000 + index,
  }));
  return {
    id: exampleId(1),
    member_id: exampleId(2),
    version: senders.length,
    status: 'open',
    urgent: false,
    subject: 'member 1',
    last_seq: senders.length,
    member_seen_seq: 0,
    agent_seen_seq: 0,
    unread: 0,
    waiting_since: null,
    updated_at: 1_800_000_000_000,
    messages,
    ...fields,
  };
}
