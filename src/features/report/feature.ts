import type { Feature } from '@/state/feature';

export const reportFeature: Feature = {};
