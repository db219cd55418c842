import type { FuelFactor } from '@/domain/emissions';
import type { Entry, Receipt } from '@/domain/entry';
import type { RecurringCost } from '@/domain/recurringCost';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';
import type { Tariff } from '@/domain/tariff';
import type { Vehicle, VehiclePhoto } from '@/domain/vehicle';

/** The owner's rows that have an `id`, and leave a tombstone when deleted. */
export interface RecordTables {
  Vehicle: Vehicle;
  VehiclePhoto: VehiclePhoto;
  Entry: Entry;
  Receipt: Receipt;
  Tariff: Tariff;
  Reminder: Reminder;
  RecurringCost: RecurringCost;
}

export interface Tombstone {
  id: string;
  tableName: keyof RecordTables;
  deletedAt: number;
}

export interface CatalogModel {
  makeId: number;
  makeName: string;
  modelId: number;
  modelName: string;
  /** Normalised, since LIKE ignores case only in ASCII. */
  searchText: string;
  rank: number;
}

export interface Tables extends RecordTables {
  FuelFactor: FuelFactor;
  Settings: Settings & { id: 1 };
  Tombstone: Tombstone;
  /** What belongs to this device and is no part of a backup. `value` is JSON. */
  DeviceState: { key: string; value: string };
  CatalogModel: CatalogModel;
}
