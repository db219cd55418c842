import type { Feature } from '@/state/feature';

export const statisticsFeature: Feature = {
  tabs: { Statistics: async () => (await import('./chartScreens')).StatisticsScreen },
  vehicleScreens: {
    Working: async () => (await import('./WorkingScreen')).WorkingScreen,
    Trends: async () => (await import('./chartScreens')).TrendsScreen,
    Power: async () => (await import('./PowerScreen')).PowerScreen,
    Compare: async () => (await import('./CompareScreen')).CompareScreen,
  },
};
