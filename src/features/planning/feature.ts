import type { Feature } from '@/state/feature';

export const planningFeature: Feature = {};
