import { Platform } from 'react-native';

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { HIGH: 6 };

const fresh = () => ({
  /** What the owner will answer, and whether they have. */
  allows: true,
  wasAsked: false,
  channels: [] as string[],
  pending: new Map<string, { content: { title: string; body: string }; trigger: { date: Date } }>(),
  lastTap: null as object | null,
  listeners: new Set<(response: object) => void>(),
});
export const system = fresh();

beforeEach(() => Object.assign(system, fresh()));

export const getPermissionsAsync = async () => ({
  granted: system.wasAsked && system.allows,
  canAskAgain: !system.wasAsked,
});
export const getExactAlarmPermissionsAsync = async () => ({ granted: true });
export const setNotificationChannelAsync = async (id: string) => void system.channels.push(id);

export async function requestPermissionsAsync() {
  if (Platform.OS === 'android' && system.channels.length === 0)
    throw new Error('Android asks only once there is a channel.');
  system.wasAsked = true;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync({ identifier, content, trigger }: any) {
  if (trigger.type !== 'date' || !(trigger.date instanceof Date))
    throw new TypeError('The trigger needs a type and a Date.');
  if (trigger.date.getTime() <= Date.now()) throw new Error('The date has passed.');
  if (Platform.OS === 'android' && !system.channels.includes(trigger.channelId))
    throw new Error('Unknown channel');
  system.pending.set(identifier, { content, trigger });
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () =>
  [...system.pending.keys()].map((identifier) => ({ identifier }));
export const cancelScheduledNotificationAsync = async (id: string) =>
  void system.pending.delete(id);
export const getLastNotificationResponse = () => system.lastTap;
export const clearLastNotificationResponse = () => void (system.lastTap = null);

export function addNotificationResponseReceivedListener(listener: (response: object) => void) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}
