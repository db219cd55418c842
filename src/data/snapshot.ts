import { type QueryResult, type RawBuilder, sql } from 'kysely';
import type { Entry } from '@/domain/entry';
import {
  emptySnapshot,
  OWN_TABLES,
  type OwnTable,
  type OwnTables,
  type Snapshot,
} from '@/domain/records';
import { decodeRow } from './columns';
import { type Db, started } from './database';
import { batches, listOf } from './records';

const PAGE_ROWS = 2000;

type Page = { packed: string; last: number; count: number };

export async function columnsOf(db: Db, table: string): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from pragma_table_info(${table})`.execute(db);
  return rows.map(({ name }) => name);
}

/** One JSON text, with an array for each row: many times quicker than row by row. */
function packedRows(columns: readonly string[]): RawBuilder<string> {
  return sql`json_group_array(json_array(${sql.join(columns.map((name) => sql.id(name)))}))`;
}

export async function eachPackedPage(
  db: Db,
  table: string,
  columns: readonly string[],
  take: (packed: string) => Promise<void> | void,
): Promise<void> {
  const query = sql`
    select ${packedRows(columns)} as packed, max(position) as last, count(*) as count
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

function unpacker(
  columns: string[],
  emptyFields: 'null' | 'leftOut',
): (packed: string) => object[] {
  const blank = Object.fromEntries(columns.map((name) => [name, null]));
  const unpack = (values: unknown[]): object => {
    const row: Record<string, unknown> = emptyFields === 'null' ? { ...blank } : {};
    columns.forEach((name, at) => {
      if (values[at] !== null) row[name] = values[at];
    });
    return decodeRow(row);
  };
  return (packed) => (JSON.parse(packed) as unknown[][]).map(unpack);
}

export async function readEntries(db: Db, ids: readonly string[]): Promise<Entry[]> {
  const columns = await columnsOf(db, 'Entry');
  const unpack = unpacker(columns, 'null');
  const entries: object[] = [];
  for (const some of batches(ids)) {
    const { packed } = await db
      .selectFrom('Entry')
      .select(packedRows(columns).as('packed'))
      .where('id', 'in', listOf(some))
      .executeTakeFirstOrThrow();
    entries.push(...unpack(packed));
  }
  return entries as Entry[];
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
  const unpack = unpacker(columns, emptyFields);
  await eachPackedPage(db, table, columns, (packed) => take(unpack(packed)));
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
