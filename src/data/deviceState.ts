import type { Db } from './database';
import { upsertRows } from './records';

/** A typed value that stays on this device and is no part of a backup. */
export interface DeviceValue<Value> {
  read: (db: Db) => Promise<Value | null>;
  write: (db: Db, value: Value) => Promise<void>;
  clear: (db: Db) => Promise<void>;
}

export function deviceValue<Value>(key: string): DeviceValue<Value> {
  return {
    async read(db) {
      const row = await db
        .selectFrom('DeviceState')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      return row ? (JSON.parse(row.value) as Value) : null;
    },
    write: (db, value) => upsertRows(db, 'DeviceState', [{ key, value: JSON.stringify(value) }]),
    async clear(db) {
      await db.deleteFrom('DeviceState').where('key', '=', key).execute();
    },
  };
}
