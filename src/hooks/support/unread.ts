import { unreadReplies } from '@/domain/support/conversation';
import { outbox } from '@/stores/support/outbox';
import { useSupportStore } from '@/stores/support/state';

import { useUserValue } from '../rows';

/** Replies that the member has not seen, in all threads but `exceptIn`. */
export function useUnreadReplies(exceptIn?: string): number {
  const queued = useUserValue(outbox);
  return useSupportStore(({ threads }) =>
    Object.values(threads).reduce(
      (sum, thread) => sum + (thread.id === exceptIn ? 0 : unreadReplies(thread, queued)),
      0,
    ),
  );
}
