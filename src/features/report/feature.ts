import type { Feature } from '@/state/feature';

export const reportFeature: Feature = {
  vehicleScreens: {
    Report: async () => (await import('./ReportScreen')).ReportScreen,
    ChargingStatement: async () => (await import('./StatementScreen')).StatementScreen,
  },
};
