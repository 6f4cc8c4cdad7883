import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { type ChatLine, chatLines, expectedStatus, unseenMessages } from '@/domain/support/conversation';
import type { Side, Thread, ThreadStatus } from '@/domain/support/thread';
import { lacksMessages } from '@/domain/support/threadCopies';
import type { Failure } from '@/services/api';
import { enqueue, outbox } from '@/stores/support/outbox';
import { useSupportStore } from '@/stores/support/state';
import { catchUp } from '@/stores/support/threads';

import { useUrgentAmong } from '../help/urgency';
import { useUserValue } from '../rows';
import { useAppInFront } from './inFront';

export interface Conversation {
  /** Undefined until the server has told of it. */
  thread: Thread | undefined;
  lines: ChatLine[];
  /** For a member: as it will be once the outbox is sent. */
  status: ThreadStatus | undefined;
  /** Some of its messages are not on this device yet. */
  incomplete: boolean;
  /** Why it may be out of date. */
  failure: Failure | undefined;
  /** One of its messages was tried and must wait. */
  stalled: boolean;
}

/** A thread on screen: it is fetched, kept current, and marked as seen while the reader can see it. */
export function useConversation(threadId: string, side: Side): Conversation {
  const thread = useSupportStore(({ threads }): Thread | undefined => threads[threadId]);
  const failure = useSupportStore((state) => state.failure);
  const stalled = useSupportStore((state) => state.stalled);
  const waiting = useUserValue(outbox);
  const focused = useIsFocused();
  const inFront = useAppInFront();
  const queued = useMemo(() => waiting.filter((entry) => entry.thread_id === threadId), [waiting, threadId]);

  useEffect(() => {
    if (!focused) return;
    useSupportStore.setState({ viewing: threadId });
    void catchUp();
    return () => useSupportStore.setState(({ viewing }) => ({ viewing: viewing === threadId ? null : viewing }));
  }, [focused, threadId]);

  const unseenUpTo = thread && unseenMessages(thread, queued, side).at(-1)?.seq;
  useEffect(() => {
    if (focused && inFront && unseenUpTo) enqueue(threadId, { kind: 'seen', seq: unseenUpTo });
  }, [focused, inFront, threadId, unseenUpTo]);

  const unsent = queued.flatMap((entry) => (side === 'member' && entry.kind === 'message' ? [entry.text] : []));
  const urgent = useUrgentAmong(unsent);
  const lines = chatLines(thread, queued, side, urgent);
  return {
    thread,
    lines,
    failure,
    status: expectedStatus(thread, queued),
    incomplete: thread !== undefined && lacksMessages(thread),
    stalled: stalled && lines.some(({ delivery }) => delivery === 'sending'),
  };
}
