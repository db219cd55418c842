import { sql } from 'kysely';
import {
  emptySnapshot,
  OWN_TABLES,
  type OwnTable,
  type OwnTables,
  type Snapshot,
} from '@/domain/records';
import { decodeRow } from './columns';
import { type Db, started } from './database';

const PAGE_ROWS = 2000;

export async function columnsOf(db: Db, table: string): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from pragma_table_info(${table})`.execute(db);
  return rows.map(({ name }) => name);
}

/** Hands over all rows of a table. A page comes as one JSON text, many times quicker than row by row. */
export async function eachPage<Table extends OwnTable>(
  db: Db,
  table: Table,
  take: (rows: OwnTables[Table][]) => Promise<void> | void,
): Promise<void> {
  const columns = (await columnsOf(db, table)).filter(
    (name) => table !== 'Settings' || name !== 'id',
  );
  const values = sql.join(columns.flatMap((name) => [sql.lit(name), sql.id(name)]));
  const readPage = (after: number) =>
    sql<{ packed: string; last: number; count: number }>`
    select json_group_array(json_object(${values})) as packed, max(position) as last, count(*) as count
    from (select rowid as position, * from ${sql.id(table)} where rowid > ${after}
      order by rowid limit ${PAGE_ROWS})`.execute(db);
  for (let next = readPage(0); ;) {
    const [page] = (await next).rows;
    if (!page?.count) return;
    // SQLite reads the next page while this one is being taken.
    if (page.count === PAGE_ROWS) await started((next = readPage(page.last)));
    const unpacked = (JSON.parse(page.packed) as Record<string, unknown>[]).map(decodeRow);
    await take(unpacked as unknown as OwnTables[Table][]);
    if (unpacked.length < PAGE_ROWS) return;
  }
}

export async function readSnapshot(db: Db): Promise<Snapshot> {
  const snapshot = emptySnapshot();
  for (const table of OWN_TABLES)
    await eachPage(db, table, (rows) => void (snapshot[table] as object[]).push(...rows));
  return snapshot;
}
