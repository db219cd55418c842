import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './notifications.types';

const channelId = 'reminders';

export const notifier: Notifier = {
  ringsWhenClosed: true,
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'undecided' : 'denied';
    return (await Notifications.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
  },
  async requestPermission(channelName) {
    if ((await notifier.permission()) !== 'undecided') return;
    await notifier.prepare(channelName);
    await Notifications.requestPermissionsAsync();
  },
  requestExactAlarms: () => Notifications.requestExactAlarmPermissionsAsync(),
  async prepare(name) {
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(channelId, { name, importance });
  },
  pendingIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  schedule: ({ id, at, title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId,
      },
    }),
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  onTap(listener) {
    const handle = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
