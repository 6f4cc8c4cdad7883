import type { NotificationService } from './notifications.types';

/** A closed browser tab cannot raise a notification without a push service, so the web build offers none. */
export const notifications: NotificationService = {
  permission: () => Promise.resolve('unsupported'),
  requestPermission: () => Promise.resolve('unsupported'),
  ensureChannel: () => Promise.resolve(),
  show: () => Promise.resolve(),
  dismiss: () => Promise.resolve(),
  onOpened: () => () => undefined,
};
