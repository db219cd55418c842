import type { Feature } from '@/state/feature';
import { LogCheckNotice } from './LogCheckNotice';

export const logCheckFeature: Feature = {
  vehicleScreens: { LogCheck: async () => (await import('./LogCheckScreen')).LogCheckScreen },
  notices: { Timeline: LogCheckNotice, Statistics: LogCheckNotice, Import: LogCheckNotice },
};
