import { useEffect } from 'react';
import { create } from 'zustand';

import { userValue } from '@/db/userValues';
import {
  alarmsFor,
  NO_REMINDERS,
  reminderSettingsSchema,
  type Alarm,
  type ReminderKind,
  type ReminderSettings,
} from '@/domain/reminders/reminders';
import { t } from '@/i18n';
import { notifications } from '@/services/notifications';
import type { NotificationChannel, NotificationPermission } from '@/services/notifications.types';
import { replaceReminders } from '@/services/reminders';
import type { Reminder } from '@/services/reminders.types';

import { useUserValue } from '../rows';
import { useSession } from '../session';
import { useAppInFront } from '../support/inFront';

// Not synced: a member with a phone and a tablet wants only one of them to ring.
const storedSettings = userValue('reminders', reminderSettingsSchema, NO_REMINDERS);

interface Delivery {
  /** Undefined until the phone has answered. */
  permission?: NotificationPermission;
  failed: boolean;
}
const useDeliveryStore = create<Delivery>(() => ({ failed: false }));

const OPENS: Record<ReminderKind, string> = {
  breakfast: '/meals',
  lunch: '/meals',
  dinner: '/meals',
  water: '/',
  weighIn: '/log-weight',
};

const reminderChannel = (): NotificationChannel => ({ id: 'reminders', name: t('settings.reminders.title') });

function reminderAt(alarm: Alarm): Reminder {
  const words = { title: t(`reminders.${alarm.kind}.title`), body: t(`reminders.${alarm.kind}.body`) };
  return { ...alarm, ...words, channel: reminderChannel(), href: OPENS[alarm.kind] };
}

async function applySettings(): Promise<void> {
  try {
    const permission = await notifications.permission();
    useDeliveryStore.setState({ permission });
    await replaceReminders(permission === 'granted' ? alarmsFor(storedSettings.read()).map(reminderAt) : []);
    useDeliveryStore.setState({ failed: false });
  } catch (error) {
    console.warn(error);
    useDeliveryStore.setState({ failed: true });
  }
}

export async function allowReminders(): Promise<void> {
  await notifications.requestPermission(reminderChannel()).catch(console.warn);
  await applySettings();
}

export function editReminder<Kind extends ReminderKind>(kind: Kind, edits: Partial<ReminderSettings[Kind]>): void {
  const settings = storedSettings.read();
  storedSettings.write({ ...settings, [kind]: { ...settings[kind], ...edits } });
  if (edits.on) void allowReminders();
}

export function useReminderSettings(): ReminderSettings {
  return useUserValue(storedSettings);
}

export function useReminderDelivery(): Delivery {
  return useDeliveryStore();
}

/** Mounted once, at the root. With nobody signed in the settings are the defaults, which cancels every reminder. */
export function useReminderUpkeep(): void {
  const settings = useReminderSettings();
  const known = useSession().status !== 'loading';
  // The member may be back from the phone's settings, or from another time zone.
  const inFront = useAppInFront();
  useEffect(() => {
    if (known) void applySettings();
  }, [known, settings, inFront]);
}
