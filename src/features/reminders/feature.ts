import type { Feature } from '@/state/feature';

export const remindersFeature: Feature = {};
