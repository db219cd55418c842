import { sql } from 'kysely';
import type { RecordTables } from '@/domain/records';
import { type Db, started } from './database';
import type { Tables } from './tables';

const ROWS_PER_STATEMENT = 2000;

export function* batches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

/** A list as one parameter, so its length meets no limit: `where('id', 'in', listOf(ids))`. */
export function listOf(values: readonly string[]): ReturnType<typeof sql<string>> {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts whole rows, or updates those whose key exists. Never INSERT OR REPLACE, which would
 * delete a vehicle's entries. Rows travel as one JSON parameter, far quicker than binding each value.
 */
export async function upsertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Tables[Table][],
  onBatch?: (rowsLeft: number) => Promise<void>,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const updates = columns.map((name) => sql`${sql.id(name)} = excluded.${sql.id(name)}`);
  let running: Promise<unknown> | undefined;
  let left = rows.length;
  for (const batch of batches(rows)) {
    // Most columns are empty in most logs; leaving them out saves a JSON lookup per row each.
    const filled = columns.filter((name) => batch.some((row) => row[name] !== null));
    const values = JSON.stringify(batch.map((row) => filled.map((name) => row[name])));
    await running;
    running = sql`
      insert into ${sql.id(table)} (${sql.join(filled.map((name) => sql.id(name)))})
      select ${sql.join(filled.map((_, index) => sql`value ->> ${sql.lit(index)}`))}
      from jsonb_each(${values}) where true
      on conflict do update set ${sql.join(updates)}`.execute(db);
    left -= batch.length;
    if (left === 0) break;
    // The next batch is packed while SQLite stores this one.
    await started(running);
    await onBatch?.(left);
  }
  await running;
}

/** Deletes rows and leaves tombstones, so that a merge does not bring them back. */
export async function deleteRecords(
  trx: Db,
  table: keyof RecordTables,
  ids: readonly string[],
  now: number,
): Promise<void> {
  if (ids.length === 0) return;
  // The deletion must be later than the row, even if the other phone's clock runs ahead.
  await sql`
    insert into Tombstone (id, tableName, deletedAt)
    select id, ${table}, max(${now}, updatedAt + 1) from ${sql.id(table)} where id in ${listOf(ids)}
    on conflict do update set deletedAt = excluded.deletedAt`.execute(trx);
  await trx.deleteFrom(table).where('id', 'in', listOf(ids)).execute();
}

/**
 * Stores the owner's edit of rows, new, changed or brought back. Each is stamped later than what
 * it replaces, so it wins a merge even if the clock has gone back.
 */
export async function saveRecords<Table extends keyof RecordTables>(
  trx: Db,
  table: Table,
  rows: readonly Tables[Table][],
  now: number,
): Promise<void> {
  if (rows.length === 0) return;
  const ids = listOf(rows.map(({ id }) => id));
  const { rows: earlier } = await sql<{ latest: number | null }>`
    select max(changedAt) as latest from (
      select updatedAt as changedAt from ${sql.id(table)} where id in ${ids}
      union all select deletedAt from Tombstone where id in ${ids})`.execute(trx);
  const updatedAt = Math.max(now, (earlier[0]?.latest ?? 0) + 1);
  await trx.deleteFrom('Tombstone').where('id', 'in', ids).execute();
  await upsertRows(
    trx,
    table,
    rows.map((row) => ({ ...row, updatedAt })),
  );
}
