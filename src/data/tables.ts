import type { CatalogRecord } from '@/domain/catalog';
import type { FuelFactor } from '@/domain/emissions';
import type { RecordTables, Tombstone } from '@/domain/records';
import type { Settings } from '@/domain/settings';

export interface CatalogModel extends CatalogRecord {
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
