import { useEffect, useState } from 'react';

import { threadToResume, unreadReplies, expectedStatus } from '@/domain/support/conversation';
import { excerptOf } from '@/domain/support/messageText';
import type { Outgoing } from '@/domain/support/outgoing';
import type { Thread, ThreadSummary } from '@/domain/support/thread';
import { newId } from '@/services/ids';
import { notifications } from '@/services/notifications';
import { useClockStore } from '@/stores/clock';
import { outbox } from '@/stores/support/outbox';
import { REPLY_CHANNEL } from '@/stores/support/replyCheck';
import { useSupportStore } from '@/stores/support/state';

import { useUserValue } from '../rows';

/** The thread that Help shows, and a way to choose another. Without an id, that starts a new one. */
export function useShownThread(): [string, (threadId?: string) => void] {
  const threads = useSupportStore((state) => state.threads);
  const now = useClockStore((state) => state.minute);
  const resumed = threadToResume(Object.values(threads), useUserValue(outbox), now);
  const [blankId] = useState(newId);
  const [chosen, setChosen] = useState<string>();
  // Once a thread shows, it stays: reading its reply or closing it must not take it off the screen.
  if (chosen === undefined && resumed !== undefined) setChosen(resumed);
  return [chosen ?? resumed ?? blankId, (threadId) => setChosen(threadId ?? newId())];
}

export type ListedThread = Pick<ThreadSummary, 'id' | 'subject' | 'updated_at' | 'unread'> & {
  status: ThreadSummary['status'] | 'unsent';
};

function listThreads(threads: Record<string, Thread>, queued: Outgoing[]): ListedThread[] {
  const listed = new Map<string, ListedThread>();
  for (const thread of Object.values(threads)) {
    const status =
      expectedStatus(
        thread,
        queued.filter(({ thread_id }) => thread_id === thread.id),
      ) ?? thread.status;
    listed.set(thread.id, { ...thread, status, unread: unreadReplies(thread, queued) });
  }
  for (const entry of queued) {
    if (entry.kind !== 'message') continue;
    const unknown = { id: entry.thread_id, subject: excerptOf(entry.text), updated_at: entry.written_at, unread: 0 };
    listed.set(entry.thread_id, { ...(listed.get(entry.thread_id) ?? unknown), status: 'unsent' });
  }
  return [...listed.values()].sort((a, b) => b.updated_at - a.updated_at);
}

/** Newest first, with those that exist only in the outbox. */
export function useMemberThreads(): ListedThread[] {
  return listThreads(
    useSupportStore((state) => state.threads),
    useUserValue(outbox),
  );
}

/** Asks the phone's leave to notify. Undefined where that is settled, or cannot be asked. */
export function useAskToNotify(): (() => void) | undefined {
  const [undecided, setUndecided] = useState(false);
  useEffect(() => {
    notifications.permission().then((permission) => setUndecided(permission === 'undecided'), console.warn);
  }, []);
  if (!undecided) return undefined;
  return () => {
    setUndecided(false);
    notifications.requestPermission(REPLY_CHANNEL).catch(console.warn);
  };
}
