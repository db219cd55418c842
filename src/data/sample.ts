import { sql } from 'kysely';
import { RECORD_TABLES, type Snapshot } from '@/domain/records';
import { SAMPLE } from '@/domain/sample';
import type { Db } from './database';
import { dropDrafts } from './drafts';
import { upsertRows } from './records';
import type { Store } from './store';
import { removeUnusedFiles } from './storedFiles';
import { listVehicles, readBelongings } from './vehicles';

const OF_SAMPLE = `${SAMPLE}%`;

export async function addSample({ db }: Store, rows: Snapshot): Promise<void> {
  await db.transaction().execute(async (trx) => {
    for (const table of RECORD_TABLES) await upsertRows(trx, table, rows[table]);
    await trx
      .insertInto('FuelFactor')
      .values(rows.FuelFactor)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

/** Whether the owner has changed the example or added to it. Its own rows have no time stamp. */
export async function isSampleChanged(db: Db): Promise<boolean> {
  const ofVehicles = ['Entry', 'VehiclePhoto', 'Reminder', 'RecurringCost'].map(
    (table) => sql`select vehicleId, updatedAt from ${sql.id(table)}`,
  );
  const { rows } = await sql`
    select 1 from (
      select id, updatedAt from Vehicle union all select id, updatedAt from Tariff
      union all ${sql.join(ofVehicles, sql` union all `)})
    where id like ${OF_SAMPLE} and updatedAt > 0 limit 1`.execute(db);
  return rows.length > 0;
}

/** It leaves no tombstones, so nothing of it reaches a backup. */
export async function removeSample(store: Store): Promise<void> {
  const unused = await store.db.transaction().execute(async (trx) => {
    const files = await dropDrafts(trx, ({ vehicleId }) => vehicleId.startsWith(SAMPLE));
    for (const { id } of await listVehicles(trx))
      if (id.startsWith(SAMPLE)) files.push(...(await readBelongings(trx, id)).files);
    for (const table of ['Vehicle', 'Tariff', 'Tombstone'] as const)
      await trx.deleteFrom(table).where('id', 'like', OF_SAMPLE).execute();
    await trx.deleteFrom('FuelFactor').where('updatedAt', '=', 0).execute();
    return files;
  });
  await removeUnusedFiles(store, unused);
}
