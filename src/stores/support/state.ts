import { z } from 'zod';
import { create } from 'zustand';

import { openAccount, subscribeToAccount } from '@/db/openAccount';
import { userValue } from '@/db/userValues';
import type { Viewer } from '@/domain/support/inbox';
import { type Availability, type Side, type Thread, threadSchema } from '@/domain/support/thread';
import { fitForStorage } from '@/domain/support/threadCopies';
import type { Failure } from '@/services/api';

import { useSessionStore } from '../session';

/** In characters. AsyncStorage is small on Android, and the member's logs come first. */
const ROOM_FOR_THREADS = 200_000;

const storedThreads = userValue('support-threads', z.array(threadSchema), []);

export interface SupportState {
  threads: Record<string, Thread>;
  /** The cursor for older threads: undefined until the list has loaded, null when there are none. */
  olderThreads?: string | null;
  /** The thread on screen. */
  viewing: string | null;
  /** The socket is connected, so changes arrive by themselves. */
  live: boolean;
  /** Why the last attempt to catch up failed, until one succeeds. */
  failure?: Failure;
  /** Something in the outbox was tried and must wait. */
  stalled: boolean;
  availability?: Availability;
  viewers: Viewer[];
  /** Rises whenever the inbox may have changed. */
  inboxRevision: number;
}

function stateAtSignIn(): SupportState {
  const threads = Object.fromEntries(storedThreads.read().map((thread) => [thread.id, thread]));
  return { threads, viewing: null, live: false, stalled: false, viewers: [], inboxRevision: 0 };
}

export const useSupportStore = create<SupportState>(stateAtSignIn);

let stateOwner = openAccount();
subscribeToAccount(() => {
  if (openAccount() === stateOwner) return;
  stateOwner = openAccount();
  useSupportStore.setState(stateAtSignIn(), true);
});

export function ownSide(): Side {
  return useSessionStore.getState().account?.role === 'agent' ? 'agent' : 'member';
}

export function heldThread(id: string): Thread | undefined {
  return useSupportStore.getState().threads[id];
}

/** A member can read them offline. Members' conversations are not left on an agent's device. */
export function holdThreads(threads: Record<string, Thread>): void {
  useSupportStore.setState({ threads });
  if (ownSide() === 'member') storedThreads.write(fitForStorage(Object.values(threads), ROOM_FOR_THREADS));
}
