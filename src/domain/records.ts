import type { FuelFactor } from './emissions';
import type { Entry, Receipt } from './entry';
import type { RecurringCost } from './recurringCost';
import type { Reminder } from './reminder';
import type { Settings } from './settings';
import type { Tariff } from './tariff';
import type { Vehicle, VehiclePhoto } from './vehicle';

/** The owner's rows that have an `id`, and leave a tombstone when deleted. */
export interface RecordTables {
  Vehicle: Vehicle;
  Tariff: Tariff;
  VehiclePhoto: VehiclePhoto;
  Entry: Entry;
  Receipt: Receipt;
  Reminder: Reminder;
  RecurringCost: RecurringCost;
}
export type RecordTable = keyof RecordTables;
export type AnyRecord = RecordTables[RecordTable];

/** Parents first. */
export const RECORD_TABLES = [
  'Vehicle',
  'Tariff',
  'VehiclePhoto',
  'Entry',
  'Receipt',
  'Reminder',
  'RecurringCost',
] as const satisfies RecordTable[];

export interface Tombstone {
  id: string;
  tableName: RecordTable;
  deletedAt: number;
  /** The vehicle or tariff that this one turned out to be the same as. */
  mergedInto: string | null;
}

export interface OwnTables extends RecordTables {
  Settings: Settings;
  FuelFactor: FuelFactor;
  Tombstone: Tombstone;
}
export type OwnTable = keyof OwnTables;
export const OWN_TABLES = [
  'Settings',
  'FuelFactor',
  ...RECORD_TABLES,
  'Tombstone',
] as const satisfies OwnTable[];

/** All of the owner's data, as a backup holds it. */
export type Snapshot = { [Table in OwnTable]: OwnTables[Table][] };

export function emptySnapshot(): Snapshot {
  return {
    Settings: [],
    FuelFactor: [],
    Vehicle: [],
    Tariff: [],
    VehiclePhoto: [],
    Entry: [],
    Receipt: [],
    Reminder: [],
    RecurringCost: [],
    Tombstone: [],
  };
}

export function parentIdOf(row: AnyRecord): string | null {
  if ('entryId' in row) return row.entryId;
  return 'vehicleId' in row ? row.vehicleId : null;
}
