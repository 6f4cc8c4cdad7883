import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';

import { HOUR } from '@/domain/reminders/reminders';

import { notifications } from './notifications';
import type { Reminder, ReplaceReminders } from './reminders.types';

const ID_PREFIX = 'reminder:';

const idOf = ({ kind, time }: Reminder): string => `${ID_PREFIX}${kind}:${time}`;

function triggerOf({ time, weekday, channel }: Reminder): SchedulableNotificationTriggerInput {
  const at = { hour: Math.floor(time / HOUR), minute: time % HOUR, channelId: channel.id };
  // Expo counts weekdays from 1.
  return weekday === null
    ? { type: SchedulableTriggerInputTypes.DAILY, ...at }
    : { type: SchedulableTriggerInputTypes.WEEKLY, weekday: weekday + 1, ...at };
}

async function replace(reminders: readonly Reminder[]): Promise<void> {
  const wanted = reminders.map(idOf);
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(ID_PREFIX) && !wanted.includes(identifier)) {
      await cancelScheduledNotificationAsync(identifier);
    }
  }
  // Scheduling an id again replaces it, which also moves an Android alarm to a new time zone.
  for (const reminder of reminders) {
    const { channel, title, body, href } = reminder;
    await notifications.ensureChannel(channel);
    await scheduleNotificationAsync({
      identifier: idOf(reminder),
      content: { title, body, sound: true, data: { href } },
      trigger: triggerOf(reminder),
    });
  }
}

let lastChange: Promise<unknown> = Promise.resolve();

export const replaceReminders: ReplaceReminders = (reminders) => {
  const done = lastChange.then(() => replace(reminders));
  lastChange = done.catch(() => {});
  return done;
};
