import type { Feature } from '@/state/feature';

export const timelineFeature: Feature = {};
