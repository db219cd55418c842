import { backupFeature } from '@/features/backup/feature';
import { entryEditorFeature } from '@/features/entryEditor/feature';
import { importFeature } from '@/features/import/feature';
import { logCheckFeature } from '@/features/logCheck/feature';
import { remindersFeature } from '@/features/reminders/feature';
import { reportFeature } from '@/features/report/feature';
import { sampleFeature } from '@/features/sample/feature';
import { settingsFeature } from '@/features/settings/feature';
import { statisticsFeature } from '@/features/statistics/feature';
import { tariffsFeature } from '@/features/tariffs/feature';
import { timelineFeature } from '@/features/timeline/feature';
import { vehiclesFeature } from '@/features/vehicles/feature';
import type { Feature } from '@/state/feature';

/** Notices show in this order. */
export const features: Feature[] = [
  timelineFeature,
  sampleFeature,
  entryEditorFeature,
  remindersFeature,
  vehiclesFeature,
  statisticsFeature,
  tariffsFeature,
  settingsFeature,
  logCheckFeature,
  importFeature,
  reportFeature,
  backupFeature,
];
