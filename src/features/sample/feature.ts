import type { Feature } from '@/state/feature';

export const sampleFeature: Feature = {};
