import type { Feature } from '@/state/feature';

export const aboutFeature: Feature = {};
