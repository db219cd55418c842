import type { Feature } from '@/state/feature';

export const entryEditorFeature: Feature = {
  vehicleScreens: {
    EntryEditor: async () => (await import('./EntryEditorScreen')).EntryEditorScreen,
  },
};
