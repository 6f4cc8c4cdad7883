import type { Thread } from '@/domain/support/thread';
import { t } from '@/i18n';
import { announce } from '@/services/screenReader';
import { supportApi } from '@/services/supportApi';
import { watchAccount } from '@/stores/sendQueue';
import { outboxQueue } from '@/stores/support/outbox';
import { receiveThreads } from '@/stores/support/threads';

/** Closes an open or answered thread, and reopens a closed one. */
export async function toggleClosed({ id, status, messages }: Thread): Promise<void> {
  const sameUser = watchAccount();
  const action = status === 'closed' ? 'reopen' : 'close';
  // A last reply that arrived after the close would undo it.
  await outboxQueue.run();
  const changed = await supportApi.mark(id, action, messages.length);
  if (!sameUser()) return;
  receiveThreads([changed]);
  announce(t(`inbox.status.${changed.status}`));
}

export async function toggleUrgent({ id, urgent, messages }: Thread): Promise<void> {
  const sameUser = watchAccount();
  const changed = await supportApi.markUrgent(id, !urgent, messages.length);
  if (!sameUser()) return;
  receiveThreads([changed]);
  announce(t(urgent ? 'inbox.urgent.unmarked' : 'inbox.urgent.marked'));
}
