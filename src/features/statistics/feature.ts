import type { Feature } from '@/state/feature';

export const statisticsFeature: Feature = {};
