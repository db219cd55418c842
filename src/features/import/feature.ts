import type { Feature } from '@/state/feature';

export const importFeature: Feature = {
  vehicleScreens: { Import: async () => (await import('./ImportScreen')).ImportScreen },
};
