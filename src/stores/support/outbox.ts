import { z } from 'zod';

import { userValue } from '@/db/userValues';
import { type Outgoing, type OutgoingMessage, outgoingSchema } from '@/domain/support/outgoing';
import type { ThreadSummary } from '@/domain/support/thread';
import { failureOf } from '@/services/api';
import { APP_VERSION } from '@/services/appVersion';
import { newId } from '@/services/ids';
import { supportApi } from '@/services/supportApi';

import { discardPhoto, uploadPhoto } from '../photoUploads';
import { createSendQueue, finalRefusal, watchAccount } from '../sendQueue';
import { heldThread, ownSide, useSupportStore } from './state';
import { forgetThreads, receiveThreads } from './threads';

/** Everything that the server has not acknowledged, oldest first. An entry leaves only when it has. */
export const outbox = userValue('support-outbox', z.array(outgoingSchema), [], { keepAfterSignOut: true });

const isQueued = ({ id }: Outgoing): boolean => outbox.read().some((entry) => entry.id === id);
const isRefused = (entry: Outgoing): boolean => entry.kind === 'message' && entry.refusal !== null;

export function removeFromOutbox(id: string): void {
  outbox.write(outbox.read().filter((entry) => entry.id !== id));
}

async function deliverMessage(entry: OutgoingMessage): Promise<ThreadSummary | undefined> {
  const { id, thread_id, text, photo_id } = entry;
  const attachment_url = photo_id && (await uploadPhoto(photo_id));
  // During the upload, the member may have taken the message back, or signed out.
  if (!isQueued(entry)) return undefined;
  const message = { id, text, attachment_url, app_version: APP_VERSION };
  const held = heldThread(thread_id);
  if (!held && ownSide() === 'member') return supportApi.start(thread_id, message);
  try {
    return await supportApi.write(thread_id, message, held?.messages.length ?? 0);
  } catch (error) {
    if (failureOf(error).code !== 'not_found' || ownSide() === 'agent' || !isQueued(entry)) throw error;
    // A server that was restored from a backup may have lost the thread.
    forgetThreads([thread_id]);
    return supportApi.start(thread_id, message);
  }
}

function deliver(entry: Outgoing): Promise<ThreadSummary | undefined> {
  if (entry.kind === 'message') return deliverMessage(entry);
  return supportApi.mark(entry.thread_id, entry.kind, entry.kind === 'seen' ? entry.seq : undefined);
}

function settleRefused(entry: Outgoing, refusal: string): void {
  if (entry.kind !== 'message') return removeFromOutbox(entry.id);
  outbox.write(outbox.read().map((other) => (other.id === entry.id ? { ...entry, refusal } : other)));
}

/** An entry that must wait holds back the rest of its own thread, and no other. */
export const outboxQueue = createSendQueue(async () => {
  const sameUser = watchAccount();
  const waitingThreads = new Set<string>();
  const next = (): Outgoing | undefined =>
    outbox.read().find((entry) => !isRefused(entry) && !waitingThreads.has(entry.thread_id));
  for (let entry; (entry = next());) {
    try {
      const thread = await deliver(entry);
      if (!sameUser()) return 'done';
      if (!thread) continue;
      receiveThreads([thread]);
      removeFromOutbox(entry.id);
      if (entry.kind === 'message' && entry.photo_id) discardPhoto(entry.photo_id);
    } catch (error) {
      if (!sameUser()) return 'done';
      const refusal = finalRefusal(error);
      if (refusal === undefined) waitingThreads.add(entry.thread_id);
      else settleRefused(entry, refusal);
    }
  }
  useSupportStore.setState({ stalled: waitingThreads.size > 0 });
  return waitingThreads.size > 0 ? 'retry' : 'done';
});

type Content =
  Pick<OutgoingMessage, 'kind' | 'text' | 'photo_id' | 'refusal'> | { kind: 'solved' } | { kind: 'seen'; seq: number };

export function enqueue(threadId: string, content: Content): void {
  outbox.write([...outbox.read(), { ...content, id: newId(), thread_id: threadId, written_at: Date.now() }]);
  void outboxQueue.run();
}
