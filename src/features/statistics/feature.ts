import type { Feature } from '@/state/feature';

export const statisticsFeature: Feature = {
  tabs: { Statistics: async () => (await import('./StatisticsScreen')).StatisticsScreen },
};
