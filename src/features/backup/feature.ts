import type { Feature } from '@/state/feature';
import { BackupPrompt } from './BackupPrompt';
import { StorageNote } from './StorageNote';

export const backupFeature: Feature = {
  screens: {
    Backup: async () => (await import('./BackupScreen')).BackupScreen,
    Restore: async () => (await import('./RestoreScreen')).RestoreScreen,
  },
  vehicleScreens: { CsvExport: async () => (await import('./CsvExportScreen')).CsvExportScreen },
  notices: { Timeline: BackupPrompt, Settings: StorageNote },
  background: async () => (await import('./Housekeeping')).Housekeeping,
};
