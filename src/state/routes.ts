import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { EntryType } from '@/domain/entry';

export type TabRoutes = Record<'Timeline' | 'Statistics' | 'Reminders' | 'Settings', undefined>;

/** Parameters are strings, so that an address can hold them. */
export interface Routes {
  /** The tabs, or onboarding while there is no vehicle. */
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  VehicleList: undefined;
  VehicleEditor: { vehicleId?: string } | undefined;
  /** `entryId` edits. Otherwise it is a new entry, for the active vehicle. */
  EntryEditor: {
    entryId?: string;
    type?: EntryType;
    preset?: 'replacedOdometer';
  };
  Tariffs: undefined;
  FuelFactors: undefined;
  TariffEditor: { tariffId?: string } | undefined;
  LogCheck: undefined;
  Import: undefined;
}

export type RouteList = { [Name in keyof Routes]: Routes[Name] };
export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<RouteList, Name>;

export function useNavigate(): NativeStackNavigationProp<RouteList> {
  return useNavigation<NativeStackNavigationProp<RouteList>>();
}
