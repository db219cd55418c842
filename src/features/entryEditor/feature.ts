import type { Feature } from '@/state/feature';

import { DraftNotice } from './DraftNotice';

export const entryEditorFeature: Feature = {
  vehicleScreens: {
    EntryEditor: async () => (await import('./EntryEditorScreen')).EntryEditorScreen,
  },
  notices: { Timeline: DraftNotice },
};
