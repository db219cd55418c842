import type { Feature } from '@/state/feature';

import { UnpricedNotice } from './UnpricedNotice';

export const tariffsFeature: Feature = {
  screens: {
    Tariffs: async () => (await import('./TariffsScreen')).TariffsScreen,
    TariffEditor: async () => (await import('./TariffEditorScreen')).TariffEditorScreen,
    FuelFactors: async () => (await import('./FuelFactorsScreen')).FuelFactorsScreen,
  },
  notices: { Statistics: UnpricedNotice, Power: UnpricedNotice, Import: UnpricedNotice },
};
