export interface LocalNotification {
  id: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

/** `inexact` is granted, but Android may deliver late. */
export type NotificationPermission = 'granted' | 'inexact' | 'undecided' | 'denied';

export interface Notifier {
  ringsWhenClosed: boolean;
  permission: () => Promise<NotificationPermission>;
  /** Shows the system's question, where it may still be asked. */
  requestPermission: (channelName: string) => Promise<void>;
  requestExactAlarms: () => Promise<unknown>;
  /** Android needs a channel before the first notification. */
  prepare: (channelName: string) => Promise<void>;
  pendingIds: () => Promise<string[]>;
  schedule: (notification: LocalNotification) => Promise<string>;
  cancel: (id: string) => Promise<void>;
  /** Also tells of the tap that started the app. Returns how to stop. */
  onTap: (listener: (id: string) => void) => () => void;
}
