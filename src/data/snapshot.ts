import { type QueryResult, sql } from 'kysely';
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

type Page = { packed: string; last: number; count: number };

export async function columnsOf(db: Db, table: string): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from pragma_table_info(${table})`.execute(db);
  return rows.map(({ name }) => name);
}

/** A page is one JSON text, with an array for each row: many times quicker than row by row. */
export async function eachPackedPage(
  db: Db,
  table: string,
  columns: readonly string[],
  take: (packed: string) => Promise<void> | void,
): Promise<void> {
  const values = sql.join(columns.map((name) => sql.id(name)));
  const query = sql`
    select json_group_array(json_array(${values})) as packed, max(position) as last, count(*) as count
    from (select rowid as position, * from ${sql.id(table)} where rowid > ?
      order by rowid limit ?)`.compile(db);
  const readPage = (after: number): Promise<QueryResult<Page>> =>
    db.executeQuery<Page>({ ...query, parameters: [after, PAGE_ROWS] });
  for (let next = readPage(0); ;) {
    const [page] = (await next).rows;
    if (!page?.count) return;
    // SQLite reads the next page while this one is being taken.
    if (page.count === PAGE_ROWS) await started((next = readPage(page.last)));
    await take(page.packed);
    if (page.count < PAGE_ROWS) return;
  }
}

type Take<Row> = (rows: Row[]) => Promise<void> | void;

/** Hands over all rows of a table. Leaving out their empty fields is much quicker. */
export async function eachRowPage(
  db: Db,
  table: OwnTable,
  emptyFields: 'null' | 'leftOut',
  take: Take<object>,
): Promise<void> {
  const columns = (await columnsOf(db, table)).filter(
    (name) => table !== 'Settings' || name !== 'id',
  );
  const blank = Object.fromEntries(columns.map((name) => [name, null]));
  const unpack = (values: unknown[]): object => {
    const row: Record<string, unknown> = emptyFields === 'null' ? { ...blank } : {};
    columns.forEach((name, at) => {
      if (values[at] !== null) row[name] = values[at];
    });
    return decodeRow(row);
  };
  await eachPackedPage(db, table, columns, (packed) =>
    take((JSON.parse(packed) as unknown[][]).map(unpack)),
  );
}

export function eachPage<Table extends OwnTable>(
  db: Db,
  table: Table,
  take: Take<OwnTables[Table]>,
): Promise<void> {
  return eachRowPage(db, table, 'null', take as Take<object>);
}

export async function readSnapshot(db: Db): Promise<Snapshot> {
  const snapshot = emptySnapshot();
  for (const table of OWN_TABLES)
    await eachPage(db, table, (rows) => void (snapshot[table] as object[]).push(...rows));
  return snapshot;
}
