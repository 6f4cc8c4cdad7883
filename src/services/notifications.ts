import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationChannel, NotificationPermission, NotificationService } from './notifications.types';

// Without a handler, a notification that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

function permissionFrom({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

async function permission(): Promise<NotificationPermission> {
  return permissionFrom(await Notifications.getPermissionsAsync());
}

async function ensureChannel({ id, name }: NotificationChannel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.DEFAULT });
}

export const notifications: NotificationService = {
  permission,
  ensureChannel,

  async requestPermission(channel) {
    // Android shows its question only once the app has a channel.
    await ensureChannel(channel);
    const current = await permission();
    return current === 'undecided' ? permissionFrom(await Notifications.requestPermissionsAsync()) : current;
  },

  async show({ id, channel, title, body, href }) {
    await ensureChannel(channel);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { href } },
      trigger: Platform.OS === 'android' ? { channelId: channel.id } : null,
    });
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const href = response?.notification.request.content.data?.href;
      if (typeof href !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(href);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
