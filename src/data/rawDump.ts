import { sql } from 'kysely';
import type { Db } from './database';
import { columnsOf } from './snapshot';

/** The tables as SQLite holds them, whatever the schema version. */
export interface RawDump {
  schemaVersion: number;
  /** Parents first. */
  tables: { name: string; columns: string[]; rows: unknown[][] }[];
}

export async function schemaVersionOf(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_schema where type = 'table' and name not like 'sqlite%' order by rowid`.execute(
    db,
  );
  return rows.map(({ name }) => name);
}

/** A `RawDump` as JSON text. */
export async function dumpTables(db: Db): Promise<string> {
  const tables: string[] = [];
  for (const name of await tableNames(db)) {
    if (name === 'CatalogModel' || name === 'DeviceState') continue;
    const columns = await columnsOf(db, name);
    const { rows } = await sql<{ packed: string }>`
      select json_group_array(json_array(${sql.join(columns.map((column) => sql.id(column)))})) as packed
      from ${sql.id(name)}`.execute(db);
    tables.push(
      `{"name":${JSON.stringify(name)},"columns":${JSON.stringify(columns)},"rows":${rows[0]?.packed}}`,
    );
  }
  return `{"schemaVersion":${await schemaVersionOf(db)},"tables":[\n${tables.join(',\n')}]}`;
}
