import { HEARTBEAT_MS, type ServerFrame } from '@/domain/support/liveFrames';
import type { Thread } from '@/domain/support/thread';
import { lacksMessages } from '@/domain/support/threadCopies';
import { openLiveSocket } from '@/services/liveSocket';

import { outboxQueue } from './outbox';
import { heldThread, ownSide, useSupportStore } from './state';
import { catchUp, receiveThreads } from './threads';

function refresh(): void {
  void catchUp();
  void outboxQueue.run();
}

function hearOfThread(thread: Thread): void {
  const { viewing, inboxRevision } = useSupportStore.getState();
  if (ownSide() === 'agent') {
    useSupportStore.setState({ inboxRevision: inboxRevision + 1 });
    if (thread.id !== viewing) return;
  }
  receiveThreads([thread]);
  if (lacksMessages(heldThread(thread.id) ?? thread)) void catchUp();
}

/** Keeps support current until the result is called: by socket, or by asking where a network lets no socket through. */
export function connectSupport(token: string): () => void {
  const tellViewing = (): void => {
    if (ownSide() === 'agent') socket.send({ type: 'viewing', thread_id: useSupportStore.getState().viewing });
  };

  function onFrame(frame: ServerFrame): void {
    if (frame.type === 'thread') hearOfThread(frame.thread);
    if (frame.type === 'availability') useSupportStore.setState({ availability: frame.availability });
    if (frame.type === 'viewers') useSupportStore.setState({ viewers: frame.viewers });
    if (frame.type !== 'ready') return;
    useSupportStore.setState({ live: true });
    tellViewing();
    refresh();
  }

  function onLost(signedOut: boolean): void {
    const wasLive = useSupportStore.getState().live;
    useSupportStore.setState({ live: false, viewers: [] });
    // The call finds out whether the server is gone too, and its 401 is what ends a session.
    if (wasLive || signedOut) void catchUp();
  }

  const socket = openLiveSocket(token, { onFrame, onLost });
  const stopWatching = useSupportStore.subscribe((state, before) => state.viewing !== before.viewing && tellViewing());
  const asking = setInterval(() => {
    const { live, failure } = useSupportStore.getState();
    if (!live || failure) void catchUp();
  }, HEARTBEAT_MS);
  refresh();

  return () => {
    clearInterval(asking);
    stopWatching();
    socket.close();
    useSupportStore.setState({ live: false, viewers: [] });
  };
}
