import type { Feature } from '@/state/feature';

export const settingsFeature: Feature = {
  tabs: { Settings: async () => (await import('./SettingsScreen')).SettingsScreen },
};
