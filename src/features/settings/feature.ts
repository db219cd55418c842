import type { Feature } from '@/state/feature';
import { UpdateNotice } from './UpdateNotice';

export const settingsFeature: Feature = {
  tabs: { Settings: async () => (await import('./SettingsScreen')).SettingsScreen },
  screens: { About: async () => (await import('./AboutScreen')).AboutScreen },
  notices: { Timeline: UpdateNotice, Settings: UpdateNotice, Onboarding: UpdateNotice },
};
