import { sql } from 'kysely';
import { loadedCatalog } from './catalog';
import { MIGRATIONS, runMigrations } from './migrations/migrate';
import { type RawDump, tableNames } from './rawDump';
import { batches, upsertRows } from './records';
import { catchUpNeedsConsent } from './recurringCosts';
import { type SafetyCopy, withSafetyCopy } from './safetyCopies';
import type { Store } from './store';

/** Rebuilds the schema that the copy was taken in, fills it, and migrates it to today's. */
export async function returnToCopy(
  store: Store,
  copy: SafetyCopy,
  migrations = MIGRATIONS,
): Promise<void> {
  const dump = JSON.parse(new TextDecoder().decode(await store.files.read(copy.dump))) as RawDump;
  await withSafetyCopy(store, 'return', async (trx) => {
    const deviceState = await trx.selectFrom('DeviceState').selectAll().execute();
    await sql`pragma defer_foreign_keys = on`.execute(trx);
    for (const name of (await tableNames(trx)).reverse())
      await sql`drop table ${sql.id(name)}`.execute(trx);
    await runMigrations(trx, migrations.slice(0, dump.schemaVersion), 0);
    for (const { name, columns, rows } of dump.tables) {
      for (const batch of batches(rows)) {
        await sql`
          insert into ${sql.id(name)} (${sql.join(columns.map((column) => sql.id(column)))})
          select ${sql.join(columns.map((_, index) => sql`value ->> ${sql.lit(index)}`))}
          from jsonb_each(${JSON.stringify(batch)})`.execute(trx);
      }
    }
    await runMigrations(trx, migrations, dump.schemaVersion);
    await upsertRows(trx, 'DeviceState', deviceState);
    await loadedCatalog.clear(trx);
    await catchUpNeedsConsent.write(trx, true);
  });
}
