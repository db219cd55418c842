import type { Feature } from '@/state/feature';

export const importFeature: Feature = {
  screens: { Import: async () => (await import('./ImportScreen')).ImportScreen },
};
