import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { currentToken } from '@/services/api';
import { notifications } from '@/services/notifications';
import { photoQueue } from '@/stores/photoUploads';
import { connectSupport } from '@/stores/support/connection';
import { outbox } from '@/stores/support/outbox';
import { REPLY_NOTIFICATION, replyCheck } from '@/stores/support/replyCheck';
import { useSupportStore } from '@/stores/support/state';

import { useUserValue } from '../rows';
import { useSession } from '../session';
import { useOnline } from '../syncStatus';
import { useAppInFront } from './inFront';
import { useUnreadReplies } from './unread';

/** The phone is woken only while a reply may come or a message waits. */
function useReplyCheck(): void {
  const { status, account } = useSession();
  const talking = useSupportStore(({ threads }) => Object.values(threads).some((thread) => thread.status !== 'closed'));
  const sending = useUserValue(outbox).length > 0;
  const allRead = useUnreadReplies() === 0;
  const known = status !== 'loading';
  const wanted = account?.role === 'member' && (talking || sending);

  useEffect(() => {
    if (known) (wanted ? replyCheck.schedule() : replyCheck.cancel()).catch(console.warn);
  }, [known, wanted]);

  useEffect(() => {
    if (known && allRead) notifications.dismiss(REPLY_NOTIFICATION).catch(console.warn);
  }, [known, allRead]);
}

/** Mounted once, at the root: keeps replies arriving and queues sending, and opens the screen of a tapped notification. */
export function useSupportLifecycle(): void {
  const { account, rowsReady } = useSession();
  const inFront = useAppInFront();
  const online = useOnline();
  useReplyCheck();

  // `online` is only a hint, so it doesn't gate the connection. Its changes start a fresh attempt at once.
  useEffect(() => {
    const token = currentToken();
    if (!account || !token || !inFront) return;
    void photoQueue.run();
    return account.role === 'editor' ? undefined : connectSupport(token);
  }, [account, inFront, online]);

  const canNavigate = account !== undefined && rowsReady;
  useEffect(
    () => (canNavigate ? notifications.onOpened((href) => router.navigate(href as Href)) : undefined),
    [canNavigate],
  );
}
