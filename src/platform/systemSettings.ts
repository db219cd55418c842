import { Linking, Platform } from 'react-native';

/** Null in a browser, whose site settings no page can open. */
export const openSystemSettings =
  Platform.OS === 'web' ? null : (): Promise<void> => Linking.openSettings();
