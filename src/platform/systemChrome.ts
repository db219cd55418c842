import { Appearance } from 'react-native';

export interface Look {
  theme: 'system' | 'light' | 'dark';
  scheme: 'light' | 'dark';
  background: string;
  language: string;
}

/** Makes what the system draws, such as keyboards and pickers, match the app. */
export function showInSystemChrome({ theme }: Look): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
}
