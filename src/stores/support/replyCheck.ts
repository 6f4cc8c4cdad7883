import { z } from 'zod';

import { openAccount } from '@/db/openAccount';
import { userValue } from '@/db/userValues';
import { unreadReplies } from '@/domain/support/conversation';
import { t } from '@/i18n';
import { defineBackgroundWork } from '@/services/backgroundWork';
import { notifications } from '@/services/notifications';
import type { NotificationChannel } from '@/services/notifications.types';

import { restoreSession, useSessionStore } from '../session';
import { outbox, outboxQueue } from './outbox';
import { useSupportStore } from './state';
import { catchUp } from './threads';

export const REPLY_NOTIFICATION = 'support-reply';
export const REPLY_CHANNEL: NotificationChannel = { id: 'support-replies', name: t('support.notify.channel') };

/** A thread and how far it was read. Like the mail, a notification comes once until the member has looked. */
const announced = userValue('support-announced', z.array(z.string()), []);

/** Sends what is queued, and tells of new replies. The lock screen shows none of their words. */
export async function checkForReplies(): Promise<void> {
  await restoreSession();
  if (useSessionStore.getState().account?.role !== 'member') return;
  await outboxQueue.run();
  await catchUp();

  const unread = Object.values(useSupportStore.getState().threads)
    .filter((thread) => unreadReplies(thread, outbox.read()) > 0)
    .map(({ id, member_seen_seq }) => `${id}:${member_seen_seq}`);
  if (unread.some((mark) => !announced.read().includes(mark)) && (await notifications.permission()) === 'granted') {
    const words = { title: t('support.notify.title'), body: t('support.notify.body') };
    await notifications.show({ ...words, id: REPLY_NOTIFICATION, channel: REPLY_CHANNEL, href: '/support' });
    announced.write(unread);
  }
  await openAccount()?.store.save();
}

export const replyCheck = defineBackgroundWork('support-reply-check', checkForReplies);
