// All that the first screen does not need, as one chunk. Were there one for each screen, Expo
// would load whatever two of them share before the app starts.
import type { ComponentType } from 'react';
import { BackupScreen } from '@/features/backup/BackupScreen';
import { CsvExportScreen } from '@/features/backup/CsvExportScreen';
import { Housekeeping } from '@/features/backup/Housekeeping';
import { RestoreScreen } from '@/features/backup/RestoreScreen';
import { EntryEditorScreen } from '@/features/entryEditor/EntryEditorScreen';
import { ImportScreen } from '@/features/import/ImportScreen';
import { LogCheckScreen } from '@/features/logCheck/LogCheckScreen';
import { Alarms } from '@/features/reminders/Alarms';
import { BudgetEditorScreen } from '@/features/reminders/BudgetEditorScreen';
import { RecurringEditorScreen } from '@/features/reminders/RecurringEditorScreen';
import { ReminderEditorScreen } from '@/features/reminders/ReminderEditorScreen';
import { RemindersScreen } from '@/features/reminders/RemindersScreen';
import { ReportScreen } from '@/features/report/ReportScreen';
import { StatementScreen } from '@/features/report/StatementScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { CompareScreen } from '@/features/statistics/CompareScreen';
import { PowerScreen } from '@/features/statistics/PowerScreen';
import { StatisticsScreen } from '@/features/statistics/StatisticsScreen';
import { TrendsScreen } from '@/features/statistics/TrendsScreen';
import { WorkingScreen } from '@/features/statistics/WorkingScreen';
import { FuelFactorsScreen } from '@/features/tariffs/FuelFactorsScreen';
import { TariffEditorScreen } from '@/features/tariffs/TariffEditorScreen';
import { TariffsScreen } from '@/features/tariffs/TariffsScreen';
import { CatalogLoader } from '@/features/vehicles/CatalogLoader';
import { VehicleEditorScreen } from '@/features/vehicles/VehicleEditorScreen';
import { VehicleListScreen } from '@/features/vehicles/VehicleListScreen';
import type { RouteProps, Routes, SlotProps, TabRoutes } from '@/state/routes';

type Screens = {
  [Name in Exclude<keyof Routes, 'Home'>]: ComponentType<RouteProps<Name> & SlotProps>;
} & Record<Exclude<keyof TabRoutes, 'Timeline'>, ComponentType<SlotProps>>;

export const screens = {
  Statistics: StatisticsScreen,
  Reminders: RemindersScreen,
  Settings: SettingsScreen,
  VehicleList: VehicleListScreen,
  VehicleEditor: VehicleEditorScreen,
  EntryEditor: EntryEditorScreen,
  Tariffs: TariffsScreen,
  TariffEditor: TariffEditorScreen,
  FuelFactors: FuelFactorsScreen,
  Working: WorkingScreen,
  Trends: TrendsScreen,
  Power: PowerScreen,
  Compare: CompareScreen,
  Report: ReportScreen,
  ChargingStatement: StatementScreen,
  LogCheck: LogCheckScreen,
  ReminderEditor: ReminderEditorScreen,
  RecurringEditor: RecurringEditorScreen,
  BudgetEditor: BudgetEditorScreen,
  Import: ImportScreen,
  CsvExport: CsvExportScreen,
  Backup: BackupScreen,
  Restore: RestoreScreen,
  About: AboutScreen,
} satisfies Screens;

/** These draw nothing, and run for as long as the app does. */
export const backgroundJobs = [Alarms, CatalogLoader, Housekeeping];
