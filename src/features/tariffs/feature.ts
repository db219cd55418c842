import type { Feature } from '@/state/feature';

export const tariffsFeature: Feature = {};
