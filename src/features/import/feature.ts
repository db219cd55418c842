import type { Feature } from '@/state/feature';

export const importFeature: Feature = {};
