import type { Feature } from '@/state/feature';

export const backupFeature: Feature = {};
