import type { Db } from '@/data/database';
import { upsertRows } from '@/data/records';
import type { Tables } from '@/data/tables';

/** Rows by table, parents first. */
export type Seed = { [Table in keyof Tables]?: readonly Tables[Table][] };

export async function seed(db: Db, rows: Seed): Promise<void> {
  for (const table of Object.keys(rows) as (keyof Tables)[]) {
    await upsertRows(db, table, rows[table] ?? []);
  }
}
