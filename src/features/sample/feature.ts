import type { Feature } from '@/state/feature';
import { SampleBanner, SampleOffer } from './SampleNotices';

export const sampleFeature: Feature = {
  notices: {
    Onboarding: SampleOffer,
    Timeline: SampleBanner,
    Statistics: SampleBanner,
    Settings: SampleBanner,
  },
};
