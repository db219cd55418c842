import type { Feature } from '@/state/feature';

export const entryEditorFeature: Feature = {};
