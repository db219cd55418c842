import type { Feature } from '@/state/feature';
import { TimelineScreen } from './TimelineScreen';

export const timelineFeature: Feature = {
  tabs: { Timeline: () => Promise.resolve(TimelineScreen) },
};
