import type { ThreadStatus } from './thread';

/** The part of a thread that decides who is waited for. */
export interface Standing {
  status: ThreadStatus;
  urgent: boolean;
  waiting_since: number | null;
}

/** Writing reopens a thread. Writing again while waiting keeps the member's place in the queue. */
export function afterMemberWrites(thread: Standing, urgent: boolean, now: number): Standing {
  return {
    status: 'open',
    // Closing settles an emergency, so a later question about recipes does not inherit the mark.
    urgent: urgent || (thread.urgent && thread.status !== 'closed'),
    waiting_since: thread.status === 'open' ? (thread.waiting_since ?? now) : now,
  };
}

export function afterAgentReplies(thread: Standing): Standing {
  return { status: 'answered', urgent: thread.urgent, waiting_since: null };
}

/** Undoes a close: an unanswered thread returns to its old place in the queue. */
export function afterReopening(thread: Standing): Standing {
  const { urgent, waiting_since } = thread;
  return { status: waiting_since === null ? 'answered' : 'open', urgent, waiting_since };
}

interface AnswerSetting {
  agentJoined: boolean;
  /** The topic of the last automatic answer: null if it was unsure, undefined if there was none. */
  previousTopic: string | null | undefined;
}

/** Emergency guidance always goes out. Other answers give way to an agent, and are not said twice in a row. */
export function shouldAnswerAutomatically(
  topic: string | null,
  { agentJoined, previousTopic }: AnswerSetting,
): boolean {
  return topic === 'urgent' || (!agentJoined && topic !== previousTopic);
}
