import type { LocalNotification, Notifier } from './notifications.types';

/** Timers stand still while a computer sleeps, so the clock is looked at again this often. */
const LONGEST_WAIT_MS = 30_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const listeners = new Set<(id: string) => void>();
// Safari on an iPhone has notifications only for installed apps.
const isSupported = (): boolean => 'Notification' in window;

function show({ id, title, body }: LocalNotification): void {
  try {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      for (const listener of listeners) listener(id);
    };
  } catch {
    // Browsers on phones show them only through the service worker.
    void navigator.serviceWorker.ready.then((worker) =>
      worker.showNotification(title, { body, tag: id }),
    );
  }
}

function wait(notification: LocalNotification): void {
  const left = notification.at - Date.now();
  timers.delete(notification.id);
  if (left <= 0) return show(notification);
  timers.set(
    notification.id,
    setTimeout(() => wait(notification), Math.min(left, LONGEST_WAIT_MS)),
  );
}

export const notifier: Notifier = {
  ringsWhenClosed: false,
  permission() {
    const state = isSupported() ? Notification.permission : 'denied';
    return Promise.resolve(state === 'default' ? 'undecided' : state);
  },
  async requestPermission() {
    if (isSupported()) await Notification.requestPermission();
  },
  requestExactAlarms: () => Promise.resolve(),
  prepare: () => Promise.resolve(),
  pendingIds: () => Promise.resolve([...timers.keys()]),
  schedule(notification) {
    clearTimeout(timers.get(notification.id));
    wait(notification);
    return Promise.resolve(notification.id);
  },
  cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    return Promise.resolve();
  },
  onTap(listener) {
    const fromWorker = ({ data }: MessageEvent<{ tapped?: string }>): void => {
      if (data.tapped) listener(data.tapped);
    };
    listeners.add(listener);
    navigator.serviceWorker?.addEventListener('message', fromWorker);
    return () => {
      listeners.delete(listener);
      navigator.serviceWorker?.removeEventListener('message', fromWorker);
    };
  },
};
