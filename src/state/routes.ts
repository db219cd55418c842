import type { ReactNode } from 'react';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { EntryType } from '@/domain/entry';
import type { RangeChoice } from '@/domain/figures/range';
import type { FigureName } from '@/i18n/figureCards';

export type TabRoutes = Record<'Timeline' | 'Statistics' | 'Reminders' | 'Settings', undefined>;
type OverRange = { range?: RangeChoice } | undefined;

/** Parameters are strings, so that an address can hold them. */
export interface Routes {
  /** The tabs, or onboarding while there is no vehicle. */
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  VehicleList: undefined;
  VehicleEditor: { vehicleId?: string } | undefined;
  /** `entryId` edits an entry or resumes its draft. Otherwise it is a new one, by default for the active vehicle. */
  EntryEditor:
    | {
        entryId?: string;
        vehicleId?: string;
        type?: EntryType;
        note?: string;
        /** The reminder that follows the one whose cost this is. */
        nextReminderId?: string;
        preset?: 'replacedOdometer';
      }
    | undefined;
  Tariffs: undefined;
  FuelFactors: undefined;
  TariffEditor: { tariffId?: string } | undefined;
  Working: { figure?: FigureName; range?: RangeChoice } | undefined;
  Trends: OverRange;
  Power: OverRange;
  Compare: OverRange;
  Report: OverRange;
  ChargingStatement: undefined;
  LogCheck: undefined;
  ReminderEditor: { reminderId?: string } | undefined;
  RecurringEditor: { costId?: string } | undefined;
  BudgetEditor: undefined;
  Import: undefined;
  CsvExport: undefined;
  Backup: undefined;
  Restore: undefined;
  About: undefined;
}

export type RouteList = { [Name in keyof Routes]: Routes[Name] };
export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<RouteList, Name>;

export function useNavigate(): NativeStackNavigationProp<RouteList> {
  return useNavigation<NativeStackNavigationProp<RouteList>>();
}

/** The lines that other features add to a screen. The shell passes them in. */
export interface SlotProps {
  notices: ReactNode;
}
