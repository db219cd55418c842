import { sql } from 'kysely';
import type { Db } from './database';
import { columnsOf, eachPackedPage } from './snapshot';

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

/** A `RawDump` as a JSON file. */
export async function dumpTables(db: Db): Promise<Uint8Array<ArrayBuffer>> {
  const parts: Uint8Array[] = [];
  const append = (text: string): void => void parts.push(new TextEncoder().encode(text));
  const names = (await tableNames(db)).filter(
    (name) => name !== 'CatalogModel' && name !== 'DeviceState',
  );
  append(`{"schemaVersion":${await schemaVersionOf(db)},"tables":[`);
  for (const [index, name] of names.entries()) {
    const columns = await columnsOf(db, name);
    append(`${index > 0 ? ',' : ''}\n${JSON.stringify({ name, columns }).slice(0, -1)},"rows":[`);
    let pages = 0;
    await eachPackedPage(db, name, columns, (packed) =>
      append((pages++ > 0 ? ',' : '') + packed.slice(1, -1)),
    );
    append(']}');
  }
  append(']}');
  return joined(parts);
}

function joined(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
