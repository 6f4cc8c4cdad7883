import type { Alarm } from '@/domain/reminders/reminders';

import type { LocalNotification } from './notifications.types';

export type Reminder = Alarm & Omit<LocalNotification, 'id'>;

/** Leaves the phone with these reminders and no others. Calls take effect in the order they were made. */
export type ReplaceReminders = (reminders: readonly Reminder[]) => Promise<void>;
