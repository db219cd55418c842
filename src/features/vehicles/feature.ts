import type { Feature } from '@/state/feature';

export const vehiclesFeature: Feature = {
  screens: {
    VehicleList: async () => (await import('./VehicleListScreen')).VehicleListScreen,
    VehicleEditor: async () => (await import('./VehicleEditorScreen')).VehicleEditorScreen,
  },
  background: async () => (await import('./CatalogLoader')).CatalogLoader,
};
