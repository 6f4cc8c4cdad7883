import type { ReplaceReminders } from './reminders.types';

/** A browser can't raise a notification from a closed tab. The Reminders screen says so. */
export const replaceReminders: ReplaceReminders = () => Promise.resolve();
