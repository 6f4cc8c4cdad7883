/** Android lets people silence each channel apart. `name` is what its settings show. */
export interface NotificationChannel {
  id: string;
  name: string;
}

/** `undecided`: asking will show the system's question. `denied`: only the phone's settings can change it. */
export type NotificationPermission = 'granted' | 'undecided' | 'denied' | 'unsupported';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface NotificationService {
  permission(): Promise<NotificationPermission>;
  /** Creates the channel, then asks if the question is still open. */
  requestPermission(channel: NotificationChannel): Promise<NotificationPermission>;
  ensureChannel(channel: NotificationChannel): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Hears taps on any notification whose data has an `href`, the one that launched the app included. */
  onOpened(listener: (href: string) => void): () => void;
}
