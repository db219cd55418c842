import type { Feature } from '@/state/feature';

export const logCheckFeature: Feature = {};
